import { and, eq, type SQL } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { sites } from '../../database/schema'
import { matchSearchText } from '../../database/sqlHelpers'
import { siteSummaryColumns } from './loadSites'
import type { SiteSummary } from './schemas'

const MAX_RESULT_COUNT = 50

/** Matches sites that have every word of `query` in their name, business name, address, city or identifiers. */
export function matchSiteText(query: string): SQL | undefined {
  return matchSearchText(
    query,
    [sites.name, sites.businessName, sites.address, sites.city],
    [sites.cersId, sites.facilityId]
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
