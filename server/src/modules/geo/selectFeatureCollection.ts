import { MAX_MAP_FEATURE_COUNT, type Bounds } from '@placard/core'
import { sql, type Column, type SQL } from 'drizzle-orm'
import type { Database } from '../../database/connection'
import { addressPoints, parcels, sites } from '../../database/schema'
import { ApiError } from '../../errors'

/** Six decimal places are about 10 cm. */
const COORDINATE_PRECISION = 6

/** `properties` is the JSON text of a row's properties. */
export type FeatureLayer = { table: typeof parcels | typeof addressPoints; geometry: Column; properties: SQL }

export const PARCEL_LAYER: FeatureLayer = {
  table: parcels,
  geometry: parcels.geometry,
  properties: sql`json_build_object('id', ${parcels.id}, 'apn', ${parcels.apn}, 'address', ${parcels.address}, 'sites', (
    select coalesce(json_agg(json_build_object('id', ${sites.id}, 'name', ${sites.name}) order by ${sites.name}), '[]')
    from ${sites}
    where ${sites.parcelId} = ${parcels.id} and ${sites.agencyId} = ${parcels.agencyId} and ${sites.active}))`
}

export const ADDRESS_POINT_LAYER: FeatureLayer = {
  table: addressPoints,
  geometry: addressPoints.location,
  properties: sql`json_build_object('number', coalesce(substring(${addressPoints.address} from '^[0-9][^ ]*'), ''))`
}

/**
 * Returns the GeoJSON text of the layer's features in `bounds`. PostgreSQL writes it, because parsing and serializing
 * the coordinates again would double the response time.
 */
export async function selectFeatureCollection(
  database: Database,
  { table, geometry, properties }: FeatureLayer,
  agencyId: string,
  bounds: Bounds
): Promise<string> {
  const [west, south, east, north] = bounds
  // One row past the limit is enough to refuse the area, without counting the rest.
  const { rows } = await database.execute<{ geometry: string; properties: string }>(sql`
    select ST_AsGeoJSON(${geometry}, ${COORDINATE_PRECISION}) as geometry, ${properties}::text as properties
    from ${table}
    where ${table.agencyId} = ${agencyId} and ${geometry} && ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326)
    limit ${MAX_MAP_FEATURE_COUNT + 1}`)
  if (rows.length > MAX_MAP_FEATURE_COUNT) {
    throw new ApiError('area_too_large', `bbox ${bounds.join(',')} holds more than ${MAX_MAP_FEATURE_COUNT} features`)
  }

  const features = rows.map(row => `{"type":"Feature","geometry":${row.geometry},"properties":${row.properties}}`)
  return `{"type":"FeatureCollection","features":[${features.join(',')}]}`
}
