import { and, desc, eq, exists, isNotNull, lte, or, sql } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { inspections, users, violations } from '../../database/schema'
import { isAnyOf } from '../../database/sqlHelpers'
import { isUncorrectedViolation } from '../inspections/conditions'
import type { PastInspectionBody } from './schemas'

const HISTORY_LENGTH_PER_TYPE = 10

export const violationColumns = {
  id: violations.id,
  inspectionId: violations.inspectionId,
  libraryItemId: violations.libraryItemId,
  code: violations.code,
  title: violations.title,
  category: violations.category,
  points: violations.points,
  citation: violations.citation,
  severity: violations.severity,
  status: violations.status,
  comment: violations.comment,
  correctiveAction: violations.correctiveAction,
  correctBy: violations.correctBy,
  isRepeat: violations.isRepeat
}

/** Returns each site's submitted inspections, newest first: the latest of each type, and any with an open violation. */
export async function loadSiteHistories(
  executor: Executor,
  siteIds: string[]
): Promise<Map<string, PastInspectionBody[]>> {
  const ranked = executor
    .select({
      id: inspections.id,
      rank: sql<number>`row_number() over (partition by ${inspections.siteId}, ${inspections.typeId} order by ${inspections.inspectedOn} desc, ${inspections.submittedAt} desc)`.as(
        'rank'
      )
    })
    .from(inspections)
    .where(and(isAnyOf(inspections.siteId, siteIds), isNotNull(inspections.inspectedOn)))
    .as('ranked')
  const openViolations = executor
    .select({ id: violations.id })
    .from(violations)
    .where(and(eq(violations.inspectionId, ranked.id), isUncorrectedViolation))

  const pastInspections = await executor
    .select({
      id: inspections.id,
      siteId: inspections.siteId,
      typeId: inspections.typeId,
      purpose: inspections.purpose,
      inspectedOn: sql<string>`${inspections.inspectedOn}`,
      inspectorName: users.displayName,
      score: inspections.score
    })
    .from(ranked)
    .innerJoin(inspections, eq(inspections.id, ranked.id))
    .innerJoin(users, eq(users.id, inspections.assignedUserId))
    .where(or(lte(ranked.rank, HISTORY_LENGTH_PER_TYPE), exists(openViolations)))
    .orderBy(desc(inspections.inspectedOn), desc(inspections.submittedAt))

  const pastViolations = await executor
    .select({ ...violationColumns, correctedOn: violations.correctedOn })
    .from(violations)
    .where(
      isAnyOf(
        violations.inspectionId,
        pastInspections.map(inspection => inspection.id)
      )
    )
    .orderBy(violations.code)
  const violationsByInspectionId = Map.groupBy(pastViolations, violation => violation.inspectionId)

  const histories = new Map<string, PastInspectionBody[]>(siteIds.map(siteId => [siteId, []]))
  for (const { siteId, ...inspection } of pastInspections) {
    histories.get(siteId)?.push({ ...inspection, violations: violationsByInspectionId.get(inspection.id) ?? [] })
  }
  return histories
}
