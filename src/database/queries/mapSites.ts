import type { Site } from '@/domain/entities/records'

import type { Database } from '../Database'
import { sites } from '../schema'

export type MapSite = Pick<Site, 'id' | 'name' | 'businessName' | 'address' | 'lat' | 'lon' | 'parcel'>

/** Every site on the phone with its parcel, by name. */
export async function listMapSites(database: Database): Promise<MapSite[]> {
  const { id, name, businessName, address, lat, lon, parcel } = sites

  return database.select({ id, name, businessName, address, lat, lon, parcel }).from(sites).orderBy(name)
}
