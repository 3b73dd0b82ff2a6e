import type { AssignmentSource } from '@placard/core'
import { getTableColumns, is, SQL, sql } from 'drizzle-orm'
import type { Transaction } from '../../database/connection'
import { assignments, inspections, type Inspection } from '../../database/schema'
import { isAnyOf } from '../../database/sqlHelpers'

export type NewInspection = typeof inspections.$inferInsert

/**
 * Selects every column of `inspections` from one JSON parameter, with the column's default for a missing value.
 * Drizzle's `values()` takes about 8 s to build the SQL for 20,000 rows.
 */
function selectNewRows(newInspections: NewInspection[]): SQL {
  const columns = Object.entries(getTableColumns(inspections))
  const definitions = columns.map(([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`)
  const values = columns.map(([key, column]) => {
    const defaultValue = is(column.default, SQL) ? column.default : sql.param(column.default ?? null, column)
    return sql`coalesce(${sql.identifier(key)}, ${defaultValue})`
  })
  return sql`select ${sql.join(values, sql`, `)}
    from json_to_recordset(${JSON.stringify(newInspections)}) as input(${sql.join(definitions, sql`, `)})`
}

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
    .select(selectNewRows(newInspections))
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
