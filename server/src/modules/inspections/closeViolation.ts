import type { CorrectionSource } from '@placard/core'
import { and, eq, inArray, lte } from 'drizzle-orm'
import type { Transaction } from '../../database/connection'
import { inspections, violations } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import { submittedInspectionDate } from '../reports/submittedInspections'
import { isUncorrectedViolation } from './conditions'

type Closure = { violationId: string; correctedOn: string; source: CorrectionSource }

/**
 * Records the return to compliance of a submitted inspection's violation, and of earlier citations of the same library
 * item at the site. A violation that already has a date keeps it, and no date precedes the citation.
 */
export async function closeViolation(
  transaction: Transaction,
  { violationId, correctedOn, source }: Closure
): Promise<void> {
  const citation = getFirstRow(
    await transaction
      .select({
        libraryItemId: violations.libraryItemId,
        siteId: inspections.siteId,
        inspectedOn: submittedInspectionDate
      })
      .from(violations)
      .innerJoin(inspections, eq(inspections.id, violations.inspectionId))
      .where(eq(violations.id, violationId))
  )
  const inspectionIds = transaction
    .select({ id: inspections.id })
    .from(inspections)
    .where(and(eq(inspections.siteId, citation.siteId), lte(inspections.inspectedOn, citation.inspectedOn)))
  await transaction
    .update(violations)
    .set({
      correctedOn: correctedOn < citation.inspectedOn ? citation.inspectedOn : correctedOn,
      correctionSource: source
    })
    .where(
      and(
        inArray(violations.inspectionId, inspectionIds),
        eq(violations.libraryItemId, citation.libraryItemId),
        isUncorrectedViolation
      )
    )
}
