import { DrizzleQueryError, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm'
import { DatabaseError } from 'pg'

/** Like `inArray`, with one parameter however long `values` is. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`
}

/** The values of a prepared INSERT: a placeholder for each column, with the column's name. */
export function createPlaceholders<Name extends string>(...names: Name[]): Record<Name, Placeholder<Name>> {
  return Object.fromEntries(names.map(name => [name, sql.placeholder(name)])) as Record<Name, Placeholder<Name>>
}

/** A LIKE pattern that matches `text` literally, anywhere in the value. */
export function createContainsPattern(text: string): string {
  return `%${text.replaceAll(/[\\%_]/g, '\\$&')}%`
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof DrizzleQueryError && error.cause instanceof DatabaseError && error.cause.code === '23505'
}

/** For a statement that always returns a row, such as `INSERT … RETURNING`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined) throw new Error('Expected the statement to return a row')
  return row
}
