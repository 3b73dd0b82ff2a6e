import type { AssignmentSource } from '@placard/core'
import type { Transaction } from '../../database/connection'
import { assignments, inspections, type Inspection } from '../../database/schema'

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_STATEMENT = 2000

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
  const createdInspections: Inspection[] = []
  for (let offset = 0; offset < newInspections.length; offset += ROWS_PER_STATEMENT) {
    const rows = await transaction
      .insert(inspections)
      .values(newInspections.slice(offset, offset + ROWS_PER_STATEMENT))
      .onConflictDoNothing()
      .returning()
    if (rows.length === 0) continue
    await transaction
      .insert(assignments)
      .values(rows.map(row => ({ id: row.assignmentId, inspectionId: row.id, toUserId: row.assignedUserId, source })))
    createdInspections.push(...rows)
  }
  return createdInspections
}
