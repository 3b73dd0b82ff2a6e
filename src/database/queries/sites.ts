import { and, eq, isNull, lt, notInArray, or } from 'drizzle-orm'

import type { Site, SiteSummary } from '@/domain/entities/records'

import type { Database } from '../Database'
import { inspections, sites } from '../schema'
import { replaceRows } from './replaceRows'

export async function getSite(database: Database, id: string): Promise<Site | null> {
  return (await database.select().from(sites).where(eq(sites.id, id)).get()) ?? null
}

/** Lists every site on the phone, by name. */
export async function listSiteSummaries(database: Database): Promise<SiteSummary[]> {
  const { id, name, businessName, address, city, cersId } = sites

  return database.select({ id, name, businessName, address, city, cersId }).from(sites).orderBy(name)
}

export async function saveSites(database: Database, records: (Site & { keepUntil?: string })[]): Promise<void> {
  await replaceRows(database, sites, records)
}

export async function deleteUnusedSites(database: Database, now: Date): Promise<void> {
  const usedSiteIds = database.select({ siteId: inspections.siteId }).from(inspections)
  const isExpired = or(isNull(sites.keepUntil), lt(sites.keepUntil, now.toISOString()))
  await database.delete(sites).where(and(notInArray(sites.id, usedSiteIds), isExpired))
}
