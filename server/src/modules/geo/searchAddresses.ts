import { normalizeAddress } from '@placard/core'
import { and, eq, like, or, sql, type Column, type SQL } from 'drizzle-orm'
import type { Database } from '../../database/connection'
import { addressPoints, parcels } from '../../database/schema'
import type { AddressMatch } from './schemas'

export const MIN_QUERY_LENGTH = 3
const MAX_MATCH_COUNT = 10
/** Bounds the cost of ranking a vague query, such as a street type, which matches much of the table. */
const MAX_CANDIDATE_COUNT = 200
/** Low enough for two swapped letters in a street name of average length. */
const MIN_STREET_SIMILARITY = 0.4

/** Builds a condition on a `searchText` column. Normalized text holds no LIKE wildcard. */
type Matcher = (searchText: Column) => SQL | undefined

function hasWordStartingWith(searchText: Column, prefix: string): SQL | undefined {
  return or(like(searchText, `${prefix}%`), like(searchText, `% ${prefix}%`))
}

function hasWord(searchText: Column, word: string): SQL | undefined {
  return or(like(searchText, `${word} %`), like(searchText, `% ${word} %`), like(searchText, `% ${word}`))
}

/** From the fastest and most exact to the slowest. Every one can use the trigram index. */
function createMatchers(query: string): Matcher[] {
  const words = query.split(' ')
  const [, houseNumber, street = query] = /^(\d+) (.+)$/.exec(query) ?? []

  const matchWords: Matcher = column =>
    and(
      ...words.map((word, index) =>
        index === words.length - 1 ? hasWordStartingWith(column, word) : hasWord(column, word)
      )
    )
  const matchNumberOnSimilarStreet: Matcher = column =>
    and(like(column, `${houseNumber} %`), sql`word_similarity(${street}, ${column}) >= ${MIN_STREET_SIMILARITY}`)
  const matchSimilarStreet: Matcher = column => sql`${street} <% ${column}`

  return houseNumber ? [matchWords, matchNumberOnSimilarStreet, matchSimilarStreet] : [matchWords, matchSimilarStreet]
}

async function findMatches(
  database: Database,
  agencyId: string,
  text: string,
  matcher: Matcher
): Promise<AddressMatch[]> {
  // An agency may have only one of the two layers. Where both hold an address, the point is the more exact.
  const { rows } = await database.execute<AddressMatch>(sql`
    with candidates as (
      (select address, city, search_text, location as geometry, 0 as priority from ${addressPoints}
        where ${and(eq(addressPoints.agencyId, agencyId), matcher(addressPoints.searchText))} limit ${MAX_CANDIDATE_COUNT})
      union all
      (select address, null, search_text, geometry, 1 from ${parcels}
        where ${and(eq(parcels.agencyId, agencyId), matcher(parcels.searchText))} limit ${MAX_CANDIDATE_COUNT})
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

  for (const matcher of createMatchers(query)) {
    const matches = await findMatches(database, agencyId, text, matcher)
    if (matches.length > 0) return matches
  }
  return []
}
