import type { ReactElement, ReactNode } from 'react'

import { Screen, ScreenScrollView } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useGoBack } from '@/hooks/useGoBack'

/** The frame of a loading, error or not-found state, each of which has its own padding. */
export function PlaceholderScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} onBack={useGoBack()} />
      <ScreenScrollView contentContainerStyle={{ paddingHorizontal: 0, paddingTop: 0 }}>{children}</ScreenScrollView>
    </Screen>
  )
}
