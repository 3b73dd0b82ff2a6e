import { getPreviouslyCitedItemIds, isCitedViolation } from '@placard/core'
import uniqBy from 'lodash/uniqBy'

import type { Inspection, PastInspection, PastViolation, Violation } from './records'

export type OpenViolation = PastViolation & { citedOn: string }

/** `history` is newest first, and contains the inspection itself once its submission has synced. */
export function getEarlierInspections(history: PastInspection[], inspectionId: string): PastInspection[] {
  return history.slice(history.findIndex(inspection => inspection.id === inspectionId) + 1)
}

/** Returns the newest uncorrected citation of each library item. */
export function getOpenViolations(history: PastInspection[]): OpenViolation[] {
  const citations = history.flatMap(inspection =>
    inspection.violations
      .filter(violation => violation.status === 'out' && violation.correctedOn === null)
      .map(violation => ({ ...violation, citedOn: inspection.inspectedOn }))
  )

  return uniqBy(citations, citation => citation.libraryItemId)
}

/** True when the site's previous inspection of the same type cited the same item. The server freezes this at submission. */
export function isRepeatViolation(
  violation: Pick<Violation, 'libraryItemId' | 'status' | 'isRepeat'>,
  inspection: Pick<Inspection, 'id' | 'typeId'>,
  history: PastInspection[]
): boolean {
  if (history.some(({ id }) => id === inspection.id)) return violation.isRepeat

  return isCitedViolation(violation) && getPreviouslyCitedItemIds(inspection, history).has(violation.libraryItemId)
}

/** Returns the earliest due date of the violations that are Out, but no day before `today`. Null when none is Out. */
export function getFollowUpDate(violations: Pick<Violation, 'status' | 'correctBy'>[], today: string): string | null {
  const outViolations = violations.filter(violation => violation.status === 'out')
  if (outViolations.length === 0) return null
  const [earliestDate = today] = outViolations.flatMap(violation => violation.correctBy ?? []).sort()

  return earliestDate > today ? earliestDate : today
}
