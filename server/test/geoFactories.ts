import { mkdtemp, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { normalizeAddress } from '@placard/core'
import type { Database } from '../src/database/connection'
import { addressPoints, parcels, type Agency } from '../src/database/schema'

type Location = { address: string; lon?: number; lat?: number }

/** Half the side of a parcel, in degrees. */
const PARCEL_RADIUS = 0.0002

/** Square parcels, each centered on its `lon` and `lat`. */
export async function insertParcels(database: Database, agency: Agency, values: (Location & { apn: string })[]) {
  const rows = values.map(({ apn, address, lon = -121.5, lat = 38.5 }) => {
    const [west, south, east, north] = [
      lon - PARCEL_RADIUS,
      lat - PARCEL_RADIUS,
      lon + PARCEL_RADIUS,
      lat + PARCEL_RADIUS
    ]
    const ring = `${west} ${south},${east} ${south},${east} ${north},${west} ${north},${west} ${south}`
    return {
      agencyId: agency.id,
      apn,
      address,
      searchText: normalizeAddress(address),
      geometry: `SRID=4326;MULTIPOLYGON(((${ring})))`
    }
  })
  return database.insert(parcels).values(rows).returning({ id: parcels.id })
}

export async function insertAddressPoints(
  database: Database,
  agency: Agency,
  values: (Location & { city?: string })[]
) {
  const rows = values.map(({ address, city = 'Alder Falls', lon = -121.5, lat = 38.5 }, index) => ({
    agencyId: agency.id,
    importKey: `${address} ${index}`,
    address,
    city,
    searchText: normalizeAddress(address),
    location: `SRID=4326;POINT(${lon} ${lat})`
  }))
  await database.insert(addressPoints).values(rows)
}

/** An uncompressed PMTiles 3 archive with the bounds -122, 38, -121, 39 and one tile, which has no features. */
export function buildBasemapArchive({ layerIds = ['earth', 'roads'], tileType = 1, attribution = '' } = {}): Buffer {
  const tile = Buffer.from([0x1a, 0x08, 0x78, 0x02, 0x0a, 0x04, ...Buffer.from('none')])
  const directory = Buffer.from([1, 0, 1, tile.length, 1])
  const metadata = Buffer.from(JSON.stringify({ attribution, vector_layers: layerIds.map(id => ({ id })) }))
  const header = Buffer.alloc(127)
  const metadataOffset = header.length + directory.length
  const tileOffset = metadataOffset + metadata.length

  header.write('PMTiles\x03')
  const sections = [
    header.length,
    directory.length,
    metadataOffset,
    metadata.length,
    tileOffset,
    0,
    tileOffset,
    tile.length
  ]
  sections.forEach((value, index) => header.writeBigUInt64LE(BigInt(value), 8 + index * 8))
  header.set([1, 1, 1, tileType], 96)
  for (const [index, degrees] of [-122, 38, -121, 39].entries()) header.writeInt32LE(degrees * 1e7, 102 + index * 4)
  return Buffer.concat([header, directory, metadata, tile])
}

/** Writes `content` to a new file under `parentDirectory`, and returns its path. */
export async function writeBasemapFile(parentDirectory: string, content: Buffer = buildBasemapArchive()) {
  const filePath = join(await mkdtemp(join(parentDirectory, 'upload-')), 'basemap.pmtiles')
  await writeFile(filePath, content)
  return filePath
}
