import type { InspectionSummary } from '@/database/queries/inspectionSummaries'
import type { Coordinates } from '@/domain/ports/LocationProvider'
import { foldCaseAndAccents } from '@/utils/createSearchPredicate'
import { getDistanceMeters } from '@/utils/getDistanceMeters'

import { getDateRange, type InspectionFilter, type ListCriteria, type SortKey } from './listCriteria'

/** `distanceMeters` is null when the phone or the site has no position. */
export type VisibleInspection = InspectionSummary & { distanceMeters: number | null }

/** Work that is under way comes first, and finished work last. */
export const STATUS_SORT_ORDER = ['in_progress', 'completed', 'assigned', 'reassigned', 'submitted'] as const

const SORT_VALUE_GETTERS: Record<SortKey, (inspection: VisibleInspection) => string | number> = {
  date: inspection => inspection.scheduledDate,
  distance: inspection => inspection.distanceMeters ?? Infinity,
  site_name: inspection => foldCaseAndAccents(inspection.site.name),
  status: inspection => STATUS_SORT_ORDER.indexOf(inspection.status)
}

/** Filters and sorts the inspections. Both the list and the map show its result. */
export function selectInspections(
  inspections: InspectionSummary[],
  { sortKey, filter }: ListCriteria,
  { today, position }: { today: string; position: Coordinates | null }
): VisibleInspection[] {
  const visibleInspections = filterInspections(inspections, filter, today).map(inspection => {
    const { lat, lon } = inspection.site
    const distanceMeters = position && lat !== null && lon !== null ? getDistanceMeters(position, { lat, lon }) : null
    return { ...inspection, distanceMeters }
  })
  return visibleInspections
    .map(inspection => ({ inspection, sortValue: SORT_VALUE_GETTERS[sortKey](inspection) }))
    .sort(
      (first, second) =>
        compareValues(first.sortValue, second.sortValue) ||
        compareValues(first.inspection.scheduledDate, second.inspection.scheduledDate) ||
        compareValues(first.inspection.site.name, second.inspection.site.name) ||
        compareValues(first.inspection.id, second.inspection.id)
    )
    .map(({ inspection }) => inspection)
}

function compareValues(first: string | number, second: string | number): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}

export function filterInspections(
  inspections: InspectionSummary[],
  filter: InspectionFilter,
  today: string
): InspectionSummary[] {
  const { from, to } = getDateRange(filter, today)
  return inspections.filter(
    inspection =>
      isAllowed(filter.statuses, inspection.status) &&
      isAllowed(filter.typeIds, inspection.typeId) &&
      isAllowed(filter.assigneeIds, inspection.assignedUserId) &&
      (from === null || inspection.scheduledDate >= from) &&
      (to === null || inspection.scheduledDate <= to)
  )
}

function isAllowed(allowedValues: string[], value: string): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value)
}
