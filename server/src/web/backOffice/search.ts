import { MAX_SHORT_TEXT_LENGTH } from '@placard/core'
import { and, type Column, ilike, or, type SQL } from 'drizzle-orm'
import { createContainsPattern } from '../../database/sqlHelpers'

const MAX_SEARCH_TOKEN_COUNT = 8

/** A condition that holds when each word of `searchText` occurs in one of `columns`. Undefined for a blank search. */
export function matchSearchText(searchText: string | undefined, columns: Column[]): SQL | undefined {
  const tokens = searchText?.slice(0, MAX_SHORT_TEXT_LENGTH).match(/[^\s\0]+/g) ?? []
  const patterns = tokens.slice(0, MAX_SEARCH_TOKEN_COUNT).map(createContainsPattern)
  return and(...patterns.map(pattern => or(...columns.map(column => ilike(column, pattern)))))
}
