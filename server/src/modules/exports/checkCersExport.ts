import { and, eq, inArray, isNull } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { inspections, inspectionTypes } from '../../database/schema'
import { isSubmittedInspection } from '../reports/submittedInspections'
import { convertToCers, type CersProblem } from './convertToCers'
import { matchInspectedInRange, readCersInspections, type ExportRange } from './readInspections'

export type CersCheck = {
  inspectionCount: number
  violationCount: number
  problems: CersProblem[]
  /** Types with inspections in the range and no CERS program element. CERS does not cover them. */
  excludedTypeNames: string[]
}

async function listExcludedTypeNames(executor: Executor, range: ExportRange): Promise<string[]> {
  const inspectedTypeIds = executor
    .select({ id: inspections.typeId })
    .from(inspections)
    .where(and(eq(inspections.agencyId, range.agencyId), isSubmittedInspection, matchInspectedInRange(range)))
  const types = await executor
    .select({ name: inspectionTypes.name })
    .from(inspectionTypes)
    .where(and(isNull(inspectionTypes.cersProgramElement), inArray(inspectionTypes.id, inspectedTypeIds)))
    .orderBy(inspectionTypes.name)
  return types.map(type => type.name)
}

/** Counts what the CERS export of `range` would hold, and lists everything that it would omit or shorten. */
export async function checkCersExport(executor: Executor, range: ExportRange): Promise<CersCheck> {
  const check: CersCheck = {
    inspectionCount: 0,
    violationCount: 0,
    problems: [],
    excludedTypeNames: await listExcludedTypeNames(executor, range)
  }
  for await (const batch of readCersInspections(executor, range)) {
    for (const records of batch.map(convertToCers)) {
      check.inspectionCount += records.inspections.length
      check.violationCount += records.violations.length
      check.problems.push(...records.problems)
    }
  }
  return check
}
