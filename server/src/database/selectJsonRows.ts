import { getTableColumns, is, SQL, sql } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'

/**
 * For `insert(table).select()`: selects every column of `table` from one JSON parameter, with the column's default for a
 * missing value. Drizzle's `values()` takes about 8 s to build the SQL for 20,000 rows.
 */
export function selectJsonRows<Table extends PgTable>(table: Table, rows: Table['$inferInsert'][]): SQL {
  const columns = Object.entries(getTableColumns<PgTable>(table))
  const definitions = columns.map(([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`)
  const values = columns.map(([key, column]) => {
    const defaultValue = is(column.default, SQL) ? column.default : sql.param(column.default ?? null, column)
    return sql`coalesce(${sql.identifier(key)}, ${defaultValue})`
  })
  return sql`select ${sql.join(values, sql`, `)}
    from json_to_recordset(${JSON.stringify(rows)}) as input(${sql.join(definitions, sql`, `)})`
}
