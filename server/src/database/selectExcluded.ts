import { sql, type SQL } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'

/** The `set` of a prepared upsert: each of the columns takes the value of the row that was to be inserted. */
export function selectExcluded<Name extends string>(...names: Name[]): Record<Name, SQL> {
  const entries = names.map(name => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`])
  return Object.fromEntries(entries) as Record<Name, SQL>
}
