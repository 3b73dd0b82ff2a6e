import { MAX_MAP_FEATURE_COUNT, type Bounds } from '@placard/core'
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm'
import type { Database } from '../../database/connection'
import { addressPoints, parcels, sites } from '../../database/schema'
import { ApiError } from '../../errors'
import type { AddressPointFeature, ParcelFeature } from './schemas'

/** Six decimal places are about 10 cm. */
const COORDINATE_PRECISION = 6

function overlapsBounds(column: Column, [west, south, east, north]: Bounds): SQL {
  return sql`${column} && ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326)`
}

function selectGeoJson<Geometry>(column: Column): SQL<Geometry> {
  return sql<Geometry>`ST_AsGeoJSON(${column}, ${COORDINATE_PRECISION})::json`
}

/** The queries select one row past the limit, so that a partial layer is refused without counting the rest. */
function assertWithinLimit(rowCount: number, bounds: Bounds): void {
  if (rowCount > MAX_MAP_FEATURE_COUNT) {
    throw new ApiError('area_too_large', `bbox ${bounds.join(',')} holds more than ${MAX_MAP_FEATURE_COUNT} features`)
  }
}

export async function listParcelFeatures(
  database: Database,
  agencyId: string,
  bounds: Bounds
): Promise<ParcelFeature[]> {
  const linkedSites = database
    .select({ list: sql`json_agg(json_build_object('id', ${sites.id}, 'name', ${sites.name}) order by ${sites.name})` })
    .from(sites)
    .where(and(eq(sites.parcelId, parcels.id), eq(sites.agencyId, agencyId), eq(sites.active, true)))
  const rows = await database
    .select({
      id: parcels.id,
      apn: parcels.apn,
      address: parcels.address,
      geometry: selectGeoJson<ParcelFeature['geometry']>(parcels.geometry),
      sites: sql<ParcelFeature['properties']['sites'] | null>`${linkedSites}`
    })
    .from(parcels)
    .where(and(eq(parcels.agencyId, agencyId), overlapsBounds(parcels.geometry, bounds)))
    .limit(MAX_MAP_FEATURE_COUNT + 1)
  assertWithinLimit(rows.length, bounds)

  return rows.map(({ geometry, ...row }) => ({
    type: 'Feature',
    geometry,
    properties: { ...row, sites: row.sites ?? [] }
  }))
}

export async function listAddressPointFeatures(
  database: Database,
  agencyId: string,
  bounds: Bounds
): Promise<AddressPointFeature[]> {
  const rows = await database
    .select({
      address: addressPoints.address,
      geometry: selectGeoJson<AddressPointFeature['geometry']>(addressPoints.location)
    })
    .from(addressPoints)
    .where(and(eq(addressPoints.agencyId, agencyId), overlapsBounds(addressPoints.location, bounds)))
    .limit(MAX_MAP_FEATURE_COUNT + 1)
  assertWithinLimit(rows.length, bounds)

  return rows.map(({ address, geometry }) => ({
    type: 'Feature',
    geometry,
    properties: { number: /^\d\S*/.exec(address)?.[0] ?? '' }
  }))
}
