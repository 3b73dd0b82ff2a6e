import { formatCount, INSPECTION_PURPOSE_LABELS, isCitedViolation } from '@placard/core'

import { getTypeName } from '@/domain/entities/describeInspection'
import type { PastInspection, Settings } from '@/domain/entities/records'
import { joinParts } from '@/utils/format'

/** "Hazardous waste · Routine" */
export function formatInspectionKind({ typeId, purpose }: PastInspection, settings: Settings): string {
  return joinParts(getTypeName(settings, typeId), INSPECTION_PURPOSE_LABELS[purpose])
}

/** "2 violations". An item recorded as Not observed is not one. */
export function formatViolationCount({ violations }: PastInspection): string {
  const citedCount = violations.filter(isCitedViolation).length

  return citedCount === 0 ? 'No violations' : formatCount(citedCount, 'violation')
}
