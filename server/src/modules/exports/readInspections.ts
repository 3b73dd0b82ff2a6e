import { and, between, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { inspections, inspectionTypes, libraryItems, sites, users, violations } from '../../database/schema'
import { isAnyOf } from '../../database/sqlHelpers'
import { isSubmittedInspection, submittedInspectionDate } from '../reports/submittedInspections'
import { VIOLATION_TYPE_PATTERN } from './convertToCers'
import type { ExportInspection } from './exportRecords'

const BATCH_SIZE = 2000

/** Both dates are included. */
export type ExportRange = { agencyId: string; from: string; to: string }

export function matchInspectedInRange({ from, to }: ExportRange): SQL {
  return between(inspections.inspectedOn, from, to)
}

async function loadBatch(executor: Executor, inspectionIds: string[]): Promise<ExportInspection[]> {
  const { id, facilityId, name, businessName, address, city, state, postalCode, lat, lon, cersId } = sites
  const rows = await executor
    .select({
      id: inspections.id,
      site: { id, facilityId, name, businessName, address, city, state, postalCode, lat, lon, cersId },
      typeName: inspectionTypes.name,
      cersProgramElement: inspectionTypes.cersProgramElement,
      purpose: inspections.purpose,
      inspectorName: users.displayName,
      inspectedOn: submittedInspectionDate,
      score: inspections.score
    })
    .from(inspections)
    .innerJoin(sites, eq(sites.id, inspections.siteId))
    .innerJoin(inspectionTypes, eq(inspectionTypes.id, inspections.typeId))
    .innerJoin(users, eq(users.id, inspections.assignedUserId))
    .where(isAnyOf(inspections.id, inspectionIds))
    .orderBy(inspections.inspectedOn, inspections.id)

  const violationRows = await executor
    .select({
      id: violations.id,
      inspectionId: violations.inspectionId,
      libraryItemId: violations.libraryItemId,
      code: violations.code,
      title: violations.title,
      severity: violations.severity,
      status: violations.status,
      points: violations.points,
      isRepeat: violations.isRepeat,
      comment: violations.comment,
      correctiveAction: violations.correctiveAction,
      correctBy: violations.correctBy,
      correctedOn: violations.correctedOn,
      correctionSource: violations.correctionSource,
      // A submitted violation cannot be edited, so a missing or malformed type is repaired in the library.
      cersViolationType: sql<string | null>`case when ${violations.cersViolationType} ~ ${VIOLATION_TYPE_PATTERN.source}
        then ${violations.cersViolationType} else ${libraryItems.cersViolationType} end`
    })
    .from(violations)
    .innerJoin(libraryItems, eq(libraryItems.id, violations.libraryItemId))
    .where(isAnyOf(violations.inspectionId, inspectionIds))
    .orderBy(violations.code)
  const violationsByInspectionId = Map.groupBy(violationRows, violation => violation.inspectionId)

  return rows.map(row => ({ ...row, violations: violationsByInspectionId.get(row.id) ?? [] }))
}

async function* readBatches(
  executor: Executor,
  agencyId: string,
  condition: SQL | undefined
): AsyncGenerator<ExportInspection[]> {
  const rows = await executor
    .select({ id: inspections.id })
    .from(inspections)
    .where(and(eq(inspections.agencyId, agencyId), isSubmittedInspection, condition))
    .orderBy(inspections.inspectedOn, inspections.id)
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    yield await loadBatch(
      executor,
      rows.slice(startIndex, startIndex + BATCH_SIZE).map(row => row.id)
    )
  }
}

/** Yields the submitted inspections of `range`, oldest first. */
export function readInspections(executor: Executor, range: ExportRange): AsyncGenerator<ExportInspection[]> {
  return readBatches(executor, range.agencyId, matchInspectedInRange(range))
}

/**
 * Yields the inspections of `range` that belong to a CERS program, and earlier ones with a violation corrected in
 * `range`, so that each return to compliance is reported in the period when it happened.
 */
export function readCersInspections(executor: Executor, range: ExportRange): AsyncGenerator<ExportInspection[]> {
  const cersTypeIds = executor
    .select({ id: inspectionTypes.id })
    .from(inspectionTypes)
    .where(isNotNull(inspectionTypes.cersProgramElement))
  const inspectedIds = executor
    .select({ id: inspections.id })
    .from(inspections)
    .where(and(eq(inspections.agencyId, range.agencyId), matchInspectedInRange(range)))
  const correctedIds = executor
    .select({ id: violations.inspectionId })
    .from(violations)
    .where(between(violations.correctedOn, range.from, range.to))
  return readBatches(
    executor,
    range.agencyId,
    and(inArray(inspections.typeId, cersTypeIds), inArray(inspections.id, inspectedIds.union(correctedIds)))
  )
}
