import { useMemo } from 'react'

import type { InspectionSummary } from '@/database/queries/inspectionSummaries'
import { useInspectionSummaries } from '@/hooks/useInspectionSummaries'
import { useToday } from '@/hooks/useToday'
import { useUserLocation } from '@/hooks/useUserLocation'

import { countActiveFilters, type SortKey } from './listCriteria'
import { useListCriteria } from './ListCriteriaProvider'
import { selectInspections, type VisibleInspection } from './selectInspections'

type VisibleInspections = {
  /** Undefined while loading. */
  inspections: VisibleInspection[] | undefined
  /** Every inspection on the phone, before filtering. */
  allInspections: InspectionSummary[] | undefined
  /** The sort in effect: the date replaces the distance while there is no location permission. */
  sortKey: SortKey
  activeFilterCount: number
  error: Error | null
  refetch: () => void
}

/** The inspections that match the user's filter, in the user's sort order. */
export function useVisibleInspections(): VisibleInspections {
  const { data: allInspections, error, refetch } = useInspectionSummaries()
  const { sortKey: chosenSortKey, filter } = useListCriteria()
  const { permission, position } = useUserLocation()
  const today = useToday()
  const sortKey = chosenSortKey === 'distance' && permission !== 'granted' ? 'date' : chosenSortKey

  const inspections = useMemo(
    () => allInspections && selectInspections(allInspections, { sortKey, filter }, { today, position }),
    [allInspections, sortKey, filter, today, position]
  )

  return {
    inspections,
    allInspections,
    sortKey,
    activeFilterCount: countActiveFilters(filter),
    error,
    refetch: () => void refetch()
  }
}
