import { formatCount, INSPECTION_PURPOSE_LABELS, isCitedViolation } from '@placard/core'

import type { InspectionType, PastInspection } from '@/domain/entities/records'
import { joinParts } from '@/utils/format'

/** "Hazardous waste · Routine" */
export function formatInspectionKind({ typeId, purpose }: PastInspection, types: InspectionType[]): string {
  return joinParts(types.find(({ id }) => id === typeId)?.name, INSPECTION_PURPOSE_LABELS[purpose])
}

/** "2 violations". An item recorded as Not observed is not one. */
export function formatViolationCount({ violations }: PastInspection): string {
  const citedCount = violations.filter(isCitedViolation).length

  return citedCount === 0 ? 'No violations' : formatCount(citedCount, 'violation')
}
