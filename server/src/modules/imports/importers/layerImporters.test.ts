import { eq, sql } from 'drizzle-orm'
import { strToU8, zipSync } from 'fflate'
import { beforeEach, describe, expect, it } from 'vitest'
import { insertAgency } from '../../../../test/factories'
import {
  buildShapefile,
  createParcelFeature,
  createSquareRing,
  importContent,
  importFeatures
} from '../../../../test/importFixtures'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { addressPoints, type Agency, parcels } from '../../../database/schema'

const server = await setUpTestServer()
const { database } = server
let agency: Agency

beforeEach(async () => {
  agency = await insertAgency(database)
})

/** California State Plane zone III in US feet, whose false origin is at longitude -120.5 and latitude 36.5. */
const STATE_PLANE_ORIGIN: [number, number] = [6561666.667, 1640416.667]
const STATE_PLANE_PRJ = `PROJCS["CA_III",GEOGCS["NAD83",DATUM["D_North_American_1983",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Lambert_Conformal_Conic"],PARAMETER["False_Easting",6561666.667],PARAMETER["False_Northing",1640416.667],PARAMETER["Central_Meridian",-120.5],PARAMETER["Standard_Parallel_1",37.0666667],PARAMETER["Standard_Parallel_2",38.4333333],PARAMETER["Latitude_Of_Origin",36.5],UNIT["Foot_US",0.3048006096012192]]`
const UNQUOTED_PRJ =
  'GEOGCS[GCS_WGS_1984,DATUM[D_WGS_1984,SPHEROID[WGS_1984,6378137.0,298.257223563]],PRIMEM[Greenwich,0.0],UNIT[Degree,0.0174532925199433]]'
const PARCEL_AT_ORIGIN = { apn: '1-2', west: expect.closeTo(-120.5, 5), south: expect.closeTo(36.5, 5) }

function listParcels() {
  return database
    .select({
      apn: parcels.apn,
      address: parcels.address,
      west: sql<number>`ST_XMin(geometry)`,
      south: sql<number>`ST_YMin(geometry)`,
      partCount: sql<number>`ST_NumGeometries(geometry)`
    })
    .from(parcels)
    .where(eq(parcels.agencyId, agency.id))
}

function importParcels(...features: Parameters<typeof importFeatures>[3]) {
  return importFeatures(server, agency, 'parcels', features)
}

function importZip(files: Record<string, Uint8Array>) {
  return importContent(server, agency, 'parcels', zipSync(files), { fileName: 'lots.zip' })
}

describe('the parcels import', () => {
  it.each([
    ['State Plane feet', STATE_PLANE_PRJ, createSquareRing(STATE_PLANE_ORIGIN, 100)],
    ['a .prj with unquoted names', UNQUOTED_PRJ, createSquareRing([-120.5, 36.5], 0.001)]
  ])('places a shapefile in %s', async (_, prj, ring) => {
    await importZip({ ...buildShapefile('1-2', ring), 'lots.prj': strToU8(prj) })
    expect(await listParcels()).toMatchObject([PARCEL_AT_ORIGIN])
  })

  it('places GeoJSON that names its coordinate system', async () => {
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::2227' } }
    await importFeatures(server, agency, 'parcels', [createParcelFeature({ APN: '1-2' }, STATE_PLANE_ORIGIN, 100)], {
      crs
    })
    expect(await listParcels()).toMatchObject([PARCEL_AT_ORIGIN])
  })

  it('rejects projected coordinates when the .prj is missing', async () => {
    const { rejectedRows } = await importZip(buildShapefile('1-2', createSquareRing(STATE_PLANE_ORIGIN, 100)))
    expect(rejectedRows).toEqual([{ rowNumber: 1, reason: expect.stringContaining('with its .prj file') }])
  })

  it('fails on a ZIP file without a shapefile', async () => {
    await expect(importZip({ 'readme.txt': strToU8('') })).rejects.toThrow('The ZIP file holds no shapefile (.shp).')
  })

  it('fails on a ZIP file whose content differs from its checksum', async () => {
    const archive = Buffer.from(zipSync(buildShapefile('1-2', createSquareRing([-120.5, 36.5], 0.001)), { level: 0 }))
    archive.write('9-9', archive.indexOf('1-2'))
    await expect(importContent(server, agency, 'parcels', archive, { fileName: 'lots.zip' })).rejects.toThrow(
      'The ZIP file is damaged.'
    )
  })

  it('saves nothing from truncated GeoJSON', async () => {
    const features = Array.from({ length: 3000 }, (_, index) => createParcelFeature({ APN: index }))
    const content = JSON.stringify({ features }).slice(0, -30)
    await expect(importContent(server, agency, 'parcels', content, { fileName: 'lots.json' })).rejects.toThrow(
      'The file cannot be read as GeoJSON'
    )
    expect(await listParcels()).toEqual([])
  })

  it('merges the features of one parcel number', async () => {
    await importParcels(createParcelFeature({ APN: '1' }), createParcelFeature({ APN: '1' }, [-121.6, 38.5]))
    expect(await listParcels()).toMatchObject([{ apn: '1', partCount: 2 }])
  })

  it('repairs an outline that crosses itself', async () => {
    await importParcels({
      properties: { APN: '1' },
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [1, 1],
            [2, 2],
            [2, 1],
            [1, 2],
            [1, 1]
          ]
        ]
      }
    })
    expect(await listParcels()).toMatchObject([{ partCount: 2 }])
  })

  it.each([
    [null, 'The shape is missing.'],
    [{ type: 'Point', coordinates: [1, 1] }, 'The shape is not a polygon.'],
    [
      {
        type: 'Polygon',
        coordinates: [
          [
            [1, 1],
            [2, 2],
            [3, 3],
            [1, 1]
          ]
        ]
      },
      'The outline encloses no area.'
    ]
  ])('rejects the geometry %j', async (geometry, reason) => {
    expect((await importParcels({ properties: { APN: '1' }, geometry })).rejectedRows).toEqual([
      { rowNumber: 1, reason }
    ])
  })

  it.each([
    [{ FROM_ST: '830', TO_ST: '834', STREET: 'BAY', ST_TYPE: 'ST' }, '830-834 BAY ST'],
    [{ FROM_ST: '830', TO_ST: '830', STREET: 'BAY', ST_TYPE: null }, '830 BAY'],
    [{ FROM_ST: '0', TO_ST: '0', STREET: 'UNKNOWN' }, '']
  ])('builds the address from %j', async (properties, address) => {
    await importParcels(createParcelFeature({ APN: '1', ...properties }))
    expect(await listParcels()).toMatchObject([{ address }])
  })

  it('counts new, changed and unchanged parcels', async () => {
    await importParcels(createParcelFeature({ APN: '1' }), createParcelFeature({ APN: '2' }))
    expect(
      await importParcels(
        createParcelFeature({ APN: '1' }),
        createParcelFeature({ APN: '2' }, [-121.6, 38.5]),
        createParcelFeature({ APN: '3' })
      )
    ).toMatchObject({ createdCount: 1, updatedCount: 1, unchangedCount: 1 })
  })

  it('keeps the address when a later layer has none', async () => {
    await importParcels(createParcelFeature({ APN: '1', SITUS: '12 Mill St' }))
    await importParcels(createParcelFeature({ APN: '1' }, [-121.6, 38.5]))
    expect(await listParcels()).toMatchObject([{ address: '12 Mill St', west: -121.6 }])
  })
})

describe('the addresses import', () => {
  const CSV = 'LON,LAT,NUMBER,STREET,UNIT,APN\n-121.5,38.5,12,Mill Street,A,1\n-121.5,38.5,12,Mill Street,B,1'

  function importAddresses(csv: string) {
    return importContent(server, agency, 'addresses', csv)
  }

  it('stores a GeoJSON point with its search text', async () => {
    const geometry = { type: 'Point', coordinates: [-121.5, 38.5, 0] }
    await importFeatures(server, agency, 'addresses', [{ properties: { ADDRESS: '12 Mill Street' }, geometry }])
    const rows = await database
      .select({ searchText: addressPoints.searchText, location: sql`ST_AsText(location)` })
      .from(addressPoints)
      .where(eq(addressPoints.agencyId, agency.id))
    expect(rows).toEqual([{ searchText: '12 mill st', location: 'POINT(-121.5 38.5)' }])
  })

  it('updates a moved point instead of adding one', async () => {
    await importAddresses(CSV)
    expect(await importAddresses(CSV.replace('38.5', '38.5001'))).toMatchObject({
      createdCount: 0,
      updatedCount: 1,
      unchangedCount: 1
    })
  })

  it('rejects a row without coordinates', async () => {
    expect((await importAddresses(`${CSV}\n,,9,Cedar Ave,,`)).rejectedRows).toEqual([
      { rowNumber: 4, reason: 'The coordinates are missing.' }
    ])
  })

  it('gives a parcel without an address the address of its points', async () => {
    await importParcels(createParcelFeature({ APN: '1' }))
    await importAddresses(CSV)
    expect(await listParcels()).toMatchObject([{ address: '12 Mill Street' }])
  })
})
