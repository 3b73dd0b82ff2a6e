import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { insertAgency, insertSite } from '../../../../test/factories'
import { insertAddressPoints, insertParcels } from '../../../../test/geoFactories'
import { createParcelFeature, importContent, importFeatures } from '../../../../test/importFixtures'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { type Agency, parcels, type Site, sites } from '../../../database/schema'
import { linkSitesToParcels } from './linkSitesToParcels'

const server = await setUpTestServer()
const { database } = server
let agency: Agency

beforeEach(async () => {
  agency = await insertAgency(database)
})

// A site is at -121.5, 38.5 by default. One parcel is around it, and one is about 90 m to the east.
const AROUND_SITE = { apn: 'around', address: '1 Other Rd' }
const TO_THE_EAST = { apn: 'east', address: '418 Foundry Street', lon: -121.499 }
const NO_COORDINATES = { lat: null, lon: null }

async function getLink() {
  const [link] = await database
    .select({ apn: parcels.apn, lat: sites.lat, lon: sites.lon })
    .from(sites)
    .leftJoin(parcels, eq(parcels.id, sites.parcelId))
    .where(eq(sites.agencyId, agency.id))
  return link
}

async function linkSite(overrides: Partial<Site> = {}) {
  const site = await insertSite(database, agency, overrides)
  await database.transaction(transaction => linkSitesToParcels(transaction, agency.id, [site.id]))
  return getLink()
}

describe('linkSitesToParcels', () => {
  it.each(['418 Foundry St', '418 FOUNDRY ST, 2ND FLOOR', '418 Foundry St Suite 5', '418 #B Foundry St'])(
    'prefers the parcel with the address to the one at the location, for %s',
    async address => {
      await insertParcels(database, agency, [AROUND_SITE, TO_THE_EAST])
      expect(await linkSite({ address })).toEqual({ apn: 'east', lat: 38.5, lon: -121.5 })
    }
  )

  it.each([
    ['418 Foundry St', 'east'],
    ['417 Foundry St', null],
    ['422 Foundry St', null]
  ])('links %s to the range 410-420 only on its side of the street', async (address, apn) => {
    await insertParcels(database, agency, [{ ...TO_THE_EAST, address: '410-420 Foundry St' }])
    expect(await linkSite({ address })).toMatchObject({ apn })
  })

  it('links a site in the street to the nearest parcel', async () => {
    await insertParcels(database, agency, [
      { ...AROUND_SITE, apn: 'near', lat: 38.5003 },
      { ...AROUND_SITE, apn: 'far', lat: 38.4996 }
    ])
    expect(await linkSite()).toMatchObject({ apn: 'near' })
  })

  it('ignores the same address in another town', async () => {
    await insertParcels(database, agency, [{ ...TO_THE_EAST, lon: -121.3 }])
    expect(await linkSite()).toMatchObject({ apn: null })
  })

  it('does not choose between two towns for a site without coordinates', async () => {
    await insertParcels(database, agency, [TO_THE_EAST, { ...TO_THE_EAST, apn: 'other town', lon: -121.3 }])
    expect(await linkSite(NO_COORDINATES)).toEqual({ apn: null, ...NO_COORDINATES })
  })

  it('ignores the parcels of another agency', async () => {
    await insertParcels(database, await insertAgency(database), [AROUND_SITE, TO_THE_EAST])
    expect(await linkSite()).toMatchObject({ apn: null })
  })

  it('keeps a parcel that was chosen by hand', async () => {
    const [chosenParcel] = await insertParcels(database, agency, [AROUND_SITE, TO_THE_EAST])
    expect(await linkSite({ ...NO_COORDINATES, parcelId: chosenParcel?.id })).toMatchObject({ apn: 'around' })
  })

  it.each([NO_COORDINATES, { lat: 0, lon: 0 }])(
    'takes the coordinates of the parcel for a site at %j',
    async coordinates => {
      await insertParcels(database, agency, [TO_THE_EAST])
      expect(await linkSite(coordinates)).toEqual({
        apn: 'east',
        lat: expect.closeTo(38.5, 6),
        lon: expect.closeTo(-121.499, 6)
      })
    }
  )

  it('takes the coordinates and the parcel of the address point in the site’s city', async () => {
    await insertParcels(database, agency, [AROUND_SITE])
    await insertAddressPoints(database, agency, [
      { address: '418 Foundry St', lat: 38.5001 },
      { address: '418 Foundry St', city: 'Northgate', lat: 39 }
    ])
    expect(await linkSite(NO_COORDINATES)).toEqual({ apn: 'around', lat: 38.5001, lon: -121.5 })
  })
})

describe('linking during imports', () => {
  const features = [
    createParcelFeature({ APN: '001-10', SITUS: '12 Mill St' }),
    createParcelFeature({ APN: '001-20' }, [-121.499, 38.5])
  ]

  it('prefers the parcel number to the address, when the parcels are imported after the sites', async () => {
    await importContent(server, agency, 'sites', 'name,address,apn\nMill Bakery,12 Mill St,00120')
    await importFeatures(server, agency, 'parcels', features)
    expect(await getLink()).toMatchObject({ apn: '001-20' })
  })

  it('replaces a link by location once an address point matches', async () => {
    await insertSite(database, agency)
    await importFeatures(server, agency, 'parcels', features)
    await importContent(server, agency, 'addresses', 'address,lat,lon\n418 Foundry St,38.5002,-121.4988')
    expect(await getLink()).toMatchObject({ apn: '001-20' })
  })

  it('links by address when many sites are linked at once', async () => {
    await importFeatures(server, agency, 'parcels', features)
    const rows = Array.from({ length: 60 }, (_, index) => `Stall ${index},12 Mill St`)
    await importContent(server, agency, 'sites', ['name,address', ...rows].join('\n'))
    expect(await getLink()).toMatchObject({ apn: '001-10' })
  })

  it('links a site again when its parcel number changes', async () => {
    await importFeatures(server, agency, 'parcels', features)
    await importContent(server, agency, 'sites', 'id,name,apn\n7,Mill Bakery,001-10')
    await importContent(server, agency, 'sites', 'id,apn\n7,001-20')
    expect(await getLink()).toMatchObject({ apn: '001-20' })
  })
})
