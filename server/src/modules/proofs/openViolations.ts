import { and, count, eq, lt, notExists, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Executor } from '../../database/connection'
import { inspections, proofs, violations } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import { isUncorrectedViolation } from '../inspections/conditions'
import { isSubmittedInspection } from '../reports/submittedInspections'

export type ViolationSummary = { openCount: number; overdueCount: number; pendingProofCount: number }

const laterInspections = alias(inspections, 'later_inspections')
const laterViolations = alias(violations, 'later_violations')

/** For a query that joins `violations` to `inspections`. Of an item cited again at a site, only the newest matches. */
export function matchOpenViolations(executor: Executor, agencyId: string): SQL | undefined {
  const laterCitations = executor
    .select({ id: laterViolations.id })
    .from(laterViolations)
    .innerJoin(laterInspections, eq(laterInspections.id, laterViolations.inspectionId))
    .where(
      and(
        eq(laterInspections.siteId, inspections.siteId),
        eq(laterViolations.libraryItemId, violations.libraryItemId),
        sql`${laterViolations.status} = 'out' and ${laterViolations.correctedOn} is null`,
        sql`(${laterInspections.inspectedOn}, ${laterInspections.submittedAt}) > (${inspections.inspectedOn}, ${inspections.submittedAt})`
      )
    )
  return and(
    eq(inspections.agencyId, agencyId),
    isSubmittedInspection,
    isUncorrectedViolation,
    notExists(laterCitations)
  )
}

export async function getViolationSummary(
  executor: Executor,
  agencyId: string,
  today: string
): Promise<ViolationSummary> {
  const counts = await executor
    .select({
      openCount: count(),
      overdueCount: sql`count(*) filter (where ${lt(violations.correctBy, today)})`.mapWith(Number)
    })
    .from(violations)
    .innerJoin(inspections, eq(inspections.id, violations.inspectionId))
    .where(matchOpenViolations(executor, agencyId))
  const pendingProofCount = await executor.$count(
    proofs,
    and(eq(proofs.agencyId, agencyId), eq(proofs.status, 'pending'))
  )
  return { ...getFirstRow(counts), pendingProofCount }
}
