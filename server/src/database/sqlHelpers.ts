import { MAX_SHORT_TEXT_LENGTH } from '@placard/core'
import { and, DrizzleQueryError, eq, ilike, or, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm'
import { DatabaseError } from 'pg'

const MAX_SEARCH_WORD_COUNT = 10

/** Like `inArray`, with one parameter however long `values` is. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`
}

/** The values of a prepared INSERT: a placeholder for each column, with the column's name. */
export function createPlaceholders<Name extends string>(...names: Name[]): Record<Name, Placeholder<Name>> {
  return Object.fromEntries(names.map(name => [name, sql.placeholder(name)])) as Record<Name, Placeholder<Name>>
}

/** A LIKE pattern that matches `text` literally, anywhere in the value. */
function createContainsPattern(text: string): string {
  return `%${text.replaceAll(/[\\%_]/g, '\\$&')}%`
}

/** Holds when each word of `searchText` occurs in one of `columns` or equals one of `exactColumns`. Undefined for a blank search. */
export function matchSearchText(
  searchText: string | undefined,
  columns: Column[],
  exactColumns: Column[] = []
): SQL | undefined {
  const words = searchText?.slice(0, MAX_SHORT_TEXT_LENGTH).match(/[^\s,\0]+/g) ?? []
  const matchWord = (word: string) =>
    or(
      ...columns.map(column => ilike(column, createContainsPattern(word))),
      ...exactColumns.map(column => eq(column, word))
    )
  return and(...words.slice(0, MAX_SEARCH_WORD_COUNT).map(matchWord))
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
