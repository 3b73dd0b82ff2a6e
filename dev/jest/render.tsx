import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { render, type RenderResult } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import type { ComponentType, PropsWithChildren, ReactElement } from 'react'

import { ServicesContext, type Services } from '@/services'

import { createFakeServices } from '../fakes/createFakeServices'

function createServicesWrapper(services: Services): ComponentType<PropsWithChildren> {
  return function ServicesWrapper({ children }) {
    return <ServicesContext value={services}>{children}</ServicesContext>
  }
}

/** Renders one component with the services and a query client. */
export function renderWithServices(element: ReactElement, services: Services = createFakeServices()): RenderResult {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } })
  const ServicesWrapper = createServicesWrapper(services)

  return render(element, {
    wrapper: ({ children }) => (
      <ServicesWrapper>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesWrapper>
    )
  })
}

/** Renders the whole app at `initialUrl`. Expo Router turns on Jest's fake timers. */
export function renderApp(services: Services, initialUrl = '/'): ReturnType<typeof renderRouter> {
  return renderRouter('./src/app', { initialUrl, wrapper: createServicesWrapper(services) })
}
