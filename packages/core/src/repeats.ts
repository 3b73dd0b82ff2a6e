import type { ViolationStatus } from './enums'
import { isCitedViolation } from './fields'

type PastInspection = {
  id: string
  typeId: string
  violations: readonly { libraryItemId: string; status: ViolationStatus }[]
}

/**
 * Returns the ids of the library items cited at the site's previous inspection of the same type. Citing one of them
 * again is a repeat. `history` holds the site's submitted inspections, newest first.
 */
export function getPreviouslyCitedItemIds(
  inspection: { id: string; typeId: string },
  history: readonly PastInspection[]
): Set<string> {
  const previousInspection = history.find(past => past.typeId === inspection.typeId && past.id !== inspection.id)
  return new Set(previousInspection?.violations.filter(isCitedViolation).map(violation => violation.libraryItemId))
}
