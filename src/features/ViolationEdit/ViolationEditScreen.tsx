import { useLocalSearchParams } from 'expo-router'
import BookX from 'lucide-react-native/icons/book-x'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'

import { EmptyState, ErrorState } from '@/components/EmptyState'
import { SkeletonList } from '@/components/Skeleton'
import { getLibraryItem } from '@/database/queries/libraryItems'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import type { ViolationDraft } from '@/domain/entities/violationDraft'
import { InspectionLoader, type InspectionProps } from '@/features/InspectionDetail/InspectionLoader'
import { PlaceholderScreen } from '@/features/InspectionDetail/PlaceholderScreen'
import type { EditorMode } from '@/features/InspectionDetail/routes'
import { useDraft } from '@/hooks/useDraft'
import { useGoBack } from '@/hooks/useGoBack'
import { useLocalQuery } from '@/hooks/useLocalQuery'

import { ViolationEditor } from './ViolationEditor'

const TITLE = 'Violation'

export function ViolationEditScreen(): ReactElement {
  const { libraryItemId } = useLocalSearchParams<{ libraryItemId: string }>()

  return <InspectionLoader key={libraryItemId} title={TITLE} Content={ViolationLoader} />
}

function ViolationLoader({ detail, isEditable }: InspectionProps): ReactElement {
  const { libraryItemId, mode } = useLocalSearchParams<{ libraryItemId: string; mode?: EditorMode }>()
  const backAction = { label: 'Go back', onPress: useGoBack() }
  const {
    data: libraryItem,
    isError,
    refetch
  } = useLocalQuery(['libraryItem', libraryItemId], database => getLibraryItem(database, libraryItemId))
  const { draft, isLoading, setDraft } = useDraft<ViolationDraft>(
    DRAFT_KEYS.violation(detail.inspection.id, libraryItemId)
  )

  if (isEditable && libraryItem && !isLoading) {
    return (
      <ViolationEditor
        detail={detail}
        libraryItem={libraryItem}
        mode={mode}
        draft={draft ?? {}}
        updateDraft={update => setDraft(current => update(current ?? {}))}
      />
    )
  }

  function renderState(): ReactElement {
    if (isError) return <ErrorState title="This violation didn’t open" onRetry={() => void refetch()} />
    if (!isEditable)
      return (
        <EmptyState
          icon={Lock}
          title="This inspection is read-only"
          message="Its violations can no longer be changed on this phone."
          action={backAction}
        />
      )
    if (libraryItem === null)
      return (
        <EmptyState
          icon={BookX}
          title="Not in the library"
          message="Your agency’s library doesn’t have this violation."
          action={backAction}
        />
      )

    return <SkeletonList />
  }

  return <PlaceholderScreen title={TITLE}>{renderState()}</PlaceholderScreen>
}
