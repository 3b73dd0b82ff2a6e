import type { InspectionFields } from '@placard/core'
import { eq, or } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { fieldDefinitions, fieldValues, violations, type Inspection, type Violation } from '../../database/schema'

/** Loads the input of core's formulas and completion check. */
export async function loadInspectionFields(
  executor: Executor,
  inspection: Inspection
): Promise<Omit<InspectionFields, 'violations'> & { violations: Violation[] }> {
  return {
    inspectionId: inspection.id,
    siteId: inspection.siteId,
    inspectionTypeId: inspection.typeId,
    definitions: await executor
      .select()
      .from(fieldDefinitions)
      .where(eq(fieldDefinitions.agencyId, inspection.agencyId))
      .orderBy(fieldDefinitions.label),
    values: await executor
      .select()
      .from(fieldValues)
      .where(or(eq(fieldValues.inspectionId, inspection.id), eq(fieldValues.siteId, inspection.siteId))),
    violations: await executor
      .select()
      .from(violations)
      .where(eq(violations.inspectionId, inspection.id))
      .orderBy(violations.createdAt)
  }
}
