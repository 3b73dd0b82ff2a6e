import { and, desc, eq, gt, notExists, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Executor } from '../../database/connection'
import { inspections, inspectionTypes, sites, type Site } from '../../database/schema'
import { isSubmittedInspection, submittedInspectionDate } from '../../modules/reports/submittedInspections'
import { matchSiteText } from '../../modules/sites/searchSites'
import { loadPage, type Page } from '../components'

export const MAX_QUERY_LENGTH = 200

export type SiteResult = Pick<Site, 'id' | 'name' | 'address' | 'city'> & {
  typeName: string
  date: string
  score: number | null
}

type SiteSearch = { agencyId: string; query: string; url: string }

const laterInspections = alias(inspections, 'later_inspections')

/** Returns sites with their latest submitted inspection: matches by name, or the most recent for an empty `query`. */
export function searchPublicSites(executor: Executor, { agencyId, query, url }: SiteSearch): Promise<Page<SiteResult>> {
  const laterSubmissions = executor
    .select({ id: laterInspections.id })
    .from(laterInspections)
    .where(
      and(
        eq(laterInspections.siteId, inspections.siteId),
        eq(laterInspections.status, 'submitted'),
        gt(
          sql`(${laterInspections.inspectedOn}, ${laterInspections.submittedAt}, ${laterInspections.id})`,
          sql`(${inspections.inspectedOn}, ${inspections.submittedAt}, ${inspections.id})`
        )
      )
    )
  const results = executor
    .select({
      id: sites.id,
      name: sites.name,
      address: sites.address,
      city: sites.city,
      typeName: inspectionTypes.name,
      date: submittedInspectionDate,
      score: inspections.score
    })
    .from(inspections)
    .innerJoin(sites, eq(sites.id, inspections.siteId))
    .innerJoin(inspectionTypes, eq(inspectionTypes.id, inspections.typeId))
    .where(
      and(
        eq(inspections.agencyId, agencyId),
        eq(sites.agencyId, agencyId),
        isSubmittedInspection,
        sql`${inspections.inspectedOn} is not null`,
        notExists(laterSubmissions),
        matchSiteText(query)
      )
    )
    .orderBy(query === '' ? desc(inspections.inspectedOn) : sites.name, sites.id)
  return loadPage(url, results)
}
