import { and, eq, ilike, or, type SQL } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { sites } from '../../database/schema'
import { createContainsPattern } from '../../database/sqlHelpers'
import { siteSummaryColumns } from './loadSites'
import type { SiteSummary } from './schemas'

const MAX_RESULT_COUNT = 50
const MAX_WORD_COUNT = 10

/** Matches sites that have every word of `query` in their name, business name, address, city or identifiers. */
export function matchSiteText(query: string): SQL | undefined {
  const words = query
    .replaceAll('\0', '')
    .split(/[\s,]+/)
    .filter(Boolean)
    .slice(0, MAX_WORD_COUNT)
  return and(
    ...words.map(word => {
      const pattern = createContainsPattern(word)
      return or(
        ilike(sites.name, pattern),
        ilike(sites.businessName, pattern),
        ilike(sites.address, pattern),
        ilike(sites.city, pattern),
        eq(sites.cersId, word),
        eq(sites.facilityId, word)
      )
    })
  )
}

export function searchSites(executor: Executor, agencyId: string, query: string): Promise<SiteSummary[]> {
  return executor
    .select(siteSummaryColumns)
    .from(sites)
    .where(and(eq(sites.agencyId, agencyId), eq(sites.active, true), matchSiteText(query)))
    .orderBy(sites.name)
    .limit(MAX_RESULT_COUNT)
}
