import type { AssignmentSource } from '@placard/core'
import { sql } from 'drizzle-orm'
import type { Transaction } from '../../database/connection'
import { assignments, inspections, type Inspection } from '../../database/schema'
import { selectJsonRows } from '../../database/selectJsonRows'
import { isAnyOf } from '../../database/sqlHelpers'

export type NewInspection = typeof inspections.$inferInsert

/**
 * Inserts each inspection with its first Assignment, and skips one whose id or import key exists. The caller has checked
 * that the site, type and assignee belong to the agency.
 */
export async function createInspections(
  transaction: Transaction,
  newInspections: NewInspection[],
  source: AssignmentSource
): Promise<Inspection[]> {
  const createdInspections = await transaction
    .insert(inspections)
    .select(selectJsonRows(inspections, newInspections))
    .onConflictDoNothing()
    .returning()
  await transaction.execute(sql`
    insert into ${assignments} (id, inspection_id, to_user_id, source)
    select assignment_id, id, assigned_user_id, ${source} from ${inspections}
    where ${isAnyOf(
      inspections.id,
      createdInspections.map(inspection => inspection.id)
    )}`)
  return createdInspections
}
