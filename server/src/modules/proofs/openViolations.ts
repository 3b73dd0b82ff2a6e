import { and, count, desc, eq, lt, sql } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { inspections, proofs, violations } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import { isUncorrectedViolation } from '../inspections/conditions'
import { isSubmittedInspection, submittedInspectionDate } from '../reports/submittedInspections'

export type ViolationSummary = { openCount: number; overdueCount: number; pendingProofCount: number }

/** A subquery of the agency's open violations. Of an item cited again at a site, it holds only the newest citation. */
// oxlint-disable-next-line typescript/explicit-module-boundary-types -- Drizzle infers the columns from the builder.
export function selectOpenViolations(executor: Executor, agencyId: string) {
  return executor
    .selectDistinctOn([inspections.siteId, violations.libraryItemId], {
      id: violations.id,
      inspectionId: violations.inspectionId,
      code: violations.code,
      title: violations.title,
      severity: violations.severity,
      isRepeat: violations.isRepeat,
      correctBy: violations.correctBy,
      siteId: inspections.siteId,
      citedOn: submittedInspectionDate.as('cited_on')
    })
    .from(violations)
    .innerJoin(inspections, eq(inspections.id, violations.inspectionId))
    .where(and(eq(inspections.agencyId, agencyId), isSubmittedInspection, isUncorrectedViolation))
    .orderBy(inspections.siteId, violations.libraryItemId, desc(inspections.inspectedOn), desc(inspections.submittedAt))
    .as('open_violations')
}

export async function getViolationSummary(
  executor: Executor,
  agencyId: string,
  today: string
): Promise<ViolationSummary> {
  const openViolations = selectOpenViolations(executor, agencyId)
  const counts = await executor
    .select({
      openCount: count(),
      overdueCount: sql`count(*) filter (where ${lt(openViolations.correctBy, today)})`.mapWith(Number)
    })
    .from(openViolations)
  const pendingProofCount = await executor.$count(
    proofs,
    and(eq(proofs.agencyId, agencyId), eq(proofs.status, 'pending'))
  )
  return { ...getFirstRow(counts), pendingProofCount }
}
