import { SEVERITIES, VIOLATION_STATUSES, type Severity, type ViolationStatus } from '../enums'

type SortKey = { status: ViolationStatus; severity: Severity; code: string }

/** Orders by status (Out first), then severity (critical first), then code, so that every copy numbers them alike. */
export function sortViolations<Violation extends SortKey>(violations: Violation[]): Violation[] {
  return [...violations].sort(
    (first, second) =>
      VIOLATION_STATUSES.indexOf(first.status) - VIOLATION_STATUSES.indexOf(second.status) ||
      SEVERITIES.indexOf(second.severity) - SEVERITIES.indexOf(first.severity) ||
      first.code.localeCompare(second.code, 'en')
  )
}
