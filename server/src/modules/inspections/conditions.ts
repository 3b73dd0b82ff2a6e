import { and, eq, isNull, sql, type SQL } from 'drizzle-orm'
import { inspections, violations } from '../../database/schema'
import type { AppUser } from '../auth/appUser'

/** Matches the partial index `inspections_open_index`. */
export const isOpenInspection = and(isNull(inspections.submittedAt), isNull(inspections.cancelledAt))

/** Matches the partial index `violations_open_index`. The violation is open once its inspection is submitted. */
export const isUncorrectedViolation = sql`${violations.status} = 'out' and ${violations.correctedOn} is null`

/** An inspector sees their own inspections, and a supervisor the agency's. */
export function matchVisibleInspections(user: AppUser): SQL | undefined {
  return and(
    eq(inspections.agencyId, user.agencyId),
    user.role === 'supervisor' ? undefined : eq(inspections.assignedUserId, user.id)
  )
}
