import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import { getEarlierInspections, getOpenViolations, type OpenViolation } from '@/domain/entities/violationHistory'

/** An earlier violation, and what this inspection has recorded about it. */
export type OpenViolationCheck = { violation: OpenViolation; correctedOn: string | null; isCitedAgain: boolean }

export function getOpenViolationChecks({ inspection, site }: InspectionDetail): OpenViolationCheck[] {
  return getOpenViolations(getEarlierInspections(site.history, inspection.id)).map(violation => ({
    violation,
    correctedOn: inspection.corrections.find(({ violationId }) => violationId === violation.id)?.correctedOn ?? null,
    isCitedAgain: inspection.violations.some(
      ({ libraryItemId, status }) => libraryItemId === violation.libraryItemId && status === 'out'
    )
  }))
}
