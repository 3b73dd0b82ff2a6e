import { normalizeAddress } from '@placard/core'
import { and, eq, like, or, sql, type Column, type SQL } from 'drizzle-orm'
import type { Database, Executor } from '../../database/connection'
import { addressPoints, parcels } from '../../database/schema'
import type { AddressMatch } from './schemas'

export const MIN_QUERY_LENGTH = 3
const MAX_MATCH_COUNT = 10
/** Low enough for two swapped letters in a street name of average length. */
const MIN_SIMILARITY_WITH_NUMBER = 0.4
const MIN_SIMILARITY_WITHOUT_NUMBER = 0.5
/** Shorter words, such as street types, are in so many rows that reading their index entries costs more than it saves. */
const MIN_INDEXED_WORD_LENGTH = 4

type Matcher = {
  /** Builds a condition on a `searchText` column. Normalized text holds no LIKE wildcard. */
  createCondition: (searchText: Column) => SQL | undefined
  /** Bounds the cost of ranking a vague query, which can match much of the table. */
  maxCandidateCount: number
}

/** Matches every word of `street` whole, but the last, which may be unfinished. */
function createWordMatcher(street: string, houseNumber?: string): Matcher {
  const words = street.split(' ')
  const longWords = words.filter(word => word.length >= MIN_INDEXED_WORD_LENGTH)
  // A word of one or two letters has a trigram only together with its start.
  const indexedShortWords = longWords.length > 0 || houseNumber ? [] : words
  const patterns = words.map((word, index) => (index === words.length - 1 ? `% ${word}%` : `% ${word} %`))

  return {
    createCondition: column =>
      and(
        houseNumber ? like(column, `${houseNumber} %`) : undefined,
        ...longWords.map(word => like(column, `%${word}%`)),
        ...indexedShortWords.map(word => or(like(column, `${word}%`), like(column, `% ${word}%`))),
        ...patterns.map(pattern => sql`' ' || ${column} || ' ' like ${pattern}`)
      ),
    maxCandidateCount: 200
  }
}

/** From the most exact to the loosest. */
function createMatchers(query: string): Matcher[] {
  const [, houseNumber, street = query] = /^(\d+) (.+)$/.exec(query) ?? []
  const streetMatchers: Matcher[] = [
    createWordMatcher(street),
    { createCondition: column => sql`${street} <% ${column}`, maxCandidateCount: 2000 }
  ]
  if (!houseNumber) return streetMatchers

  const similarStreetMatcher: Matcher = {
    createCondition: column =>
      and(
        like(column, `${houseNumber} %`),
        sql`word_similarity(${street}, ${column}) >= ${MIN_SIMILARITY_WITH_NUMBER}`
      ),
    maxCandidateCount: 2000
  }
  return [createWordMatcher(street, houseNumber), similarStreetMatcher, ...streetMatchers]
}

async function findMatches(
  executor: Executor,
  agencyId: string,
  text: string,
  matcher: Matcher
): Promise<AddressMatch[]> {
  // An agency may have only one of the two layers. Where both hold an address, the point is the more exact.
  const { rows } = await executor.execute<AddressMatch>(sql`
    with candidates as (
      (select address, city, search_text, location as geometry, 0 as priority from ${addressPoints}
        where ${and(eq(addressPoints.agencyId, agencyId), matcher.createCondition(addressPoints.searchText))} limit ${matcher.maxCandidateCount})
      union all
      (select address, null, search_text, geometry, 1 from ${parcels}
        where ${and(eq(parcels.agencyId, agencyId), matcher.createCondition(parcels.searchText))} limit ${matcher.maxCandidateCount})
    ), matches as (
      select distinct on (search_text, city) address, city, search_text, geometry
      from (select *, min(priority) over (partition by search_text) as best_priority from candidates) as ranked
      where priority = best_priority
    )
    select address, city, ST_Y(ST_PointOnSurface(geometry)) as lat, ST_X(ST_PointOnSurface(geometry)) as lon
    from matches
    order by similarity(concat_ws(' ', search_text, city), ${normalizeAddress(text)}) desc, length(search_text), search_text, city
    limit ${MAX_MATCH_COUNT}`)

  return rows
}

/** Returns the best matches of the first matcher that has any. What follows a comma, such as the city, only ranks. */
export async function searchAddresses(database: Database, agencyId: string, text: string): Promise<AddressMatch[]> {
  const query = normalizeAddress(text.split(',')[0] ?? '')
  if (query.length < MIN_QUERY_LENGTH) return []

  return database.transaction(async transaction => {
    // The `<%` operator takes its threshold from this setting.
    await transaction.execute(
      sql`select set_config('pg_trgm.word_similarity_threshold', ${MIN_SIMILARITY_WITHOUT_NUMBER}, true)`
    )
    for (const matcher of createMatchers(query)) {
      const matches = await findMatches(transaction, agencyId, text, matcher)
      if (matches.length > 0) return matches
    }
    return []
  })
}
