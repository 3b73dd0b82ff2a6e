import { useLocalSearchParams, useRouter } from 'expo-router'
import ClipboardX from 'lucide-react-native/icons/clipboard-x'
import type { ComponentType, ReactElement } from 'react'

import { EmptyState, ErrorState } from '@/components/EmptyState'
import { SkeletonList } from '@/components/Skeleton'
import { getInspectionDetail, type InspectionDetail } from '@/database/queries/inspectionDetail'
import { canEditInspection } from '@/domain/entities/inspectionRules'
import { useLocalQuery } from '@/hooks/useLocalQuery'

import { PlaceholderScreen } from './PlaceholderScreen'

export type InspectionProps = { detail: InspectionDetail; isEditable: boolean }

type InspectionLoaderProps = { title: string; Content: ComponentType<InspectionProps> }

/** Reads the inspection that the route names, and renders `Content` with it. `title` heads the other states. */
export function InspectionLoader({ title, Content }: InspectionLoaderProps): ReactElement {
  const router = useRouter()
  const { id } = useLocalSearchParams<{ id: string }>()
  const {
    data: detail,
    isError,
    refetch
  } = useLocalQuery(['inspection', id], database => getInspectionDetail(database, id))

  if (detail)
    return (
      <Content key={id} detail={detail} isEditable={canEditInspection(detail.inspection, detail.settings.user.id)} />
    )

  return (
    <PlaceholderScreen title={title}>
      {isError ? (
        <ErrorState title="This inspection didn’t open" onRetry={() => void refetch()} />
      ) : detail === undefined ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon={ClipboardX}
          title="No longer on this phone"
          message="This inspection was reassigned or cancelled, or was submitted more than 30 days ago."
          action={{ label: 'Go to inspections', onPress: () => router.dismissTo('/') }}
        />
      )}
    </PlaceholderScreen>
  )
}
