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
  // The limit makes PostgreSQL look up each violation's inspection. It overestimates the open violations tenfold, and
  // for a plain join would read every inspection.
  const citation = executor
    .select({
      siteId: inspections.siteId,
      citedOn: submittedInspectionDate.as('cited_on'),
      submittedAt: inspections.submittedAt
    })
    .from(inspections)
    .where(and(eq(inspections.id, violations.inspectionId), eq(inspections.agencyId, agencyId), isSubmittedInspection))
    .limit(1)
    .as('citation')

  return executor
    .selectDistinctOn([citation.siteId, violations.libraryItemId], {
      id: violations.id,
      inspectionId: violations.inspectionId,
      code: violations.code,
      title: violations.title,
      severity: violations.severity,
      isRepeat: violations.isRepeat,
      correctBy: violations.correctBy,
      siteId: citation.siteId,
      citedOn: citation.citedOn
    })
    .from(violations)
    .crossJoinLateral(citation)
    .where(isUncorrectedViolation)
    .orderBy(citation.siteId, violations.libraryItemId, desc(citation.citedOn), desc(citation.submittedAt))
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
