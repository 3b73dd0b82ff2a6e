import { and, eq, sql } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { contacts, fieldValues, parcels, sites } from '../../database/schema'
import { isAnyOf } from '../../database/sqlHelpers'
import { loadSiteHistories } from './loadSiteHistories'
import type { ParcelBody, SiteBody } from './schemas'

export const siteSummaryColumns = {
  id: sites.id,
  name: sites.name,
  businessName: sites.businessName,
  address: sites.address,
  city: sites.city,
  cersId: sites.cersId
}

/** Loads sites with everything that a phone shows of them offline. */
export async function loadSites(executor: Executor, agencyId: string, siteIds: string[]): Promise<SiteBody[]> {
  if (siteIds.length === 0) return []

  const rows = await executor
    .select({
      ...siteSummaryColumns,
      facilityId: sites.facilityId,
      state: sites.state,
      postalCode: sites.postalCode,
      lat: sites.lat,
      lon: sites.lon,
      cersFacilityType: sites.cersFacilityType,
      updatedAt: sites.updatedAt,
      parcel: { id: parcels.id, apn: parcels.apn, address: parcels.address },
      geometry: sql<ParcelBody['geometry']>`ST_AsGeoJSON(${parcels.geometry}, 6)::json`,
      ownerContact: { id: contacts.id, name: contacts.name, email: contacts.email, phone: contacts.phone }
    })
    .from(sites)
    .leftJoin(parcels, eq(parcels.id, sites.parcelId))
    .leftJoin(contacts, eq(contacts.id, sites.ownerContactId))
    .where(and(eq(sites.agencyId, agencyId), isAnyOf(sites.id, siteIds)))
  const values = await executor
    .select({ defId: fieldValues.defId, recordId: fieldValues.recordId, value: fieldValues.value })
    .from(fieldValues)
    .where(isAnyOf(fieldValues.siteId, siteIds))
  const valuesBySiteId = Map.groupBy(values, value => value.recordId)
  const histories = await loadSiteHistories(executor, siteIds)

  return rows.map(({ geometry, ...site }) => ({
    ...site,
    updatedAt: site.updatedAt.toISOString(),
    parcel: site.parcel && { ...site.parcel, geometry },
    fieldValues: valuesBySiteId.get(site.id) ?? [],
    history: histories.get(site.id) ?? []
  }))
}
