import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'

import { EmptyState, ErrorState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SkeletonList } from '@/components/Skeleton'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import { useGoBack } from '@/hooks/useGoBack'

import type { SiteState } from './useSite'

type Props = { title: string; state: Exclude<SiteState, { kind: 'loaded' }> }

/** The whole screen, while there is no site to show. */
export function SiteFallback({ title, state }: Props): ReactElement {
  const goBack = useGoBack()

  return (
    <Screen>
      <ScreenHeader title={title} onBack={goBack} />
      {state.kind === 'loading' ? <SkeletonList /> : null}
      {state.kind === 'offline' ? (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="This site isn’t on your phone"
          message="It will open when you’re back online."
          action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
        />
      ) : null}
      {state.kind === 'failed' ? (
        <ErrorState title="The site couldn’t be opened" message={getErrorMessage(state.error)} onRetry={state.retry} />
      ) : null}
    </Screen>
  )
}
