import { type ReactElement, useDeferredValue, useState } from 'react'

import { ErrorState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { SkeletonList } from '@/components/Skeleton'
import { SyncBanner } from '@/features/SyncQueue/SyncBanner'

import { CriteriaBar } from './CriteriaBar'
import { InspectionList } from './InspectionList'
import { ListHeader } from './ListHeader'
import { useVisibleInspections } from './useVisibleInspections'

export function InspectionListScreen(): ReactElement {
  const { inspections, allInspections = [], sortKey, activeFilterCount, error, refetch } = useVisibleInspections()
  const [query, setQuery] = useState('')
  const deferredQuery = useDeferredValue(query.trim())

  return (
    <Screen>
      <ListHeader allInspections={allInspections} query={query} onChangeQuery={setQuery} />
      <SyncBanner />
      {allInspections.length > 0 || activeFilterCount > 0 ? <CriteriaBar sortKey={sortKey} /> : null}
      {inspections ? <InspectionList inspections={inspections} sortKey={sortKey} query={deferredQuery} /> : null}
      {!inspections && error ? <ErrorState title="Your inspections didn’t load" onRetry={refetch} /> : null}
      {!inspections && !error ? <SkeletonList /> : null}
    </Screen>
  )
}
