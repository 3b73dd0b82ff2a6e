import { createFakeServices } from '@dev/fakes/createFakeServices'
import { createSignedInPhone } from '@dev/fakes/createSignedInPhone'
import { INSPECTION_ID } from '@dev/fakes/recordFactories'
import { renderApp } from '@dev/jest/render'
import { fireEvent, screen } from '@testing-library/react-native'

import { startInspection } from '@/domain/useCases/inspections/startInspection'

describe('the root layout', () => {
  it.each(['/', '/sync', '/sites/search', '/inspections/inspection-1'])(
    'redirects %s to sign-in while signed out',
    async url => {
      renderApp(createFakeServices(), url)

      expect(await screen.findByRole('button', { name: 'Sign in with your agency' })).toBeOnTheScreen()
    }
  )

  it('offers the list on an unknown route', async () => {
    renderApp((await createSignedInPhone()).services, '/unknown')

    fireEvent.press(await screen.findByRole('button', { name: 'Go to inspections' }))

    expect(await screen.findByText('Alder Plating Works')).toBeOnTheScreen()
  })

  it('recovers from a render error with the outbox intact', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation()
    const { services, dependencies } = await createSignedInPhone()
    await startInspection(dependencies, { inspectionId: INSPECTION_ID })
    const now = jest.spyOn(services.clock, 'now').mockImplementation(() => {
      throw new Error('Injected clock failure')
    })
    renderApp(services)
    await screen.findByRole('heading', { name: 'Something went wrong' })
    now.mockRestore()

    fireEvent.press(screen.getByRole('button', { name: 'Reopen Placard' }))

    expect(await screen.findByRole('tab', { name: 'Sync, 1 change waiting' })).toBeOnTheScreen()
    consoleError.mockRestore()
  })
})
