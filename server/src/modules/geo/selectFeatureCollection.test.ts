import { describe, expect, it } from 'vitest'
import { createApiClient } from '../../../test/apiClient'
import { insertAgency, insertSite, insertUser } from '../../../test/factories'
import { insertAddressPoints, insertParcels } from '../../../test/geoFactories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { AddressPointCollectionSchema, ParcelCollectionSchema } from './schemas'

const server = await setUpTestServer()
const { database } = server
const BBOX = '-121.51,38.49,-121.49,38.51'

async function setUpAgency() {
  const agency = await insertAgency(database)
  const client = await createApiClient(server, await insertUser(database, agency))
  return {
    agency,
    client,
    listParcels: async () =>
      ParcelCollectionSchema.parse(await (await client.get(`/parcels?bbox=${BBOX}`)).json()).features,
    listPoints: async () =>
      AddressPointCollectionSchema.parse(await (await client.get(`/address-points?bbox=${BBOX}`)).json()).features
  }
}

function buildLocations(count: number) {
  return Array.from({ length: count }, (_value, index) => ({ apn: String(index), address: `${index} Foundry St` }))
}

describe('GET /parcels', () => {
  it('returns a parcel as a GeoJSON feature with its number and address', async () => {
    const { agency, listParcels } = await setUpAgency()
    const [parcel] = await insertParcels(database, agency, [{ apn: '012-340-07', address: '418 Foundry St' }])

    const ring = [
      [-121.5002, 38.4998],
      [-121.4998, 38.4998],
      [-121.4998, 38.5002],
      [-121.5002, 38.5002],
      [-121.5002, 38.4998]
    ]
    expect(await listParcels()).toEqual([
      {
        type: 'Feature',
        geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
        properties: { id: parcel?.id, apn: '012-340-07', address: '418 Foundry St', sites: [] }
      }
    ])
  })

  it('returns a parcel that crosses the edge of the bbox, and none outside it', async () => {
    const { agency, listParcels } = await setUpAgency()
    await insertParcels(database, agency, [
      { apn: 'edge', address: '', lon: -121.4899 },
      { apn: 'outside', address: '', lon: -121.48 }
    ])

    expect((await listParcels()).map(({ properties }) => properties.apn)).toEqual(['edge'])
  })

  it("lists each parcel's own active sites by name", async () => {
    const { agency, listParcels } = await setUpAgency()
    const [parcel] = await insertParcels(database, agency, buildLocations(2))
    await insertSite(database, agency, { name: 'Zephyr Cleaners', parcelId: parcel?.id })
    await insertSite(database, agency, { name: 'Alder Deli', parcelId: parcel?.id })
    await insertSite(database, agency, { name: 'Closed Diner', parcelId: parcel?.id, active: false })

    const entries = (await listParcels()).map(({ properties }) => [
      properties.apn,
      properties.sites.map(site => site.name)
    ])

    expect(Object.fromEntries(entries)).toEqual({ 0: ['Alder Deli', 'Zephyr Cleaners'], 1: [] })
  })

  it("omits another agency's parcels", async () => {
    const { listParcels } = await setUpAgency()
    await insertParcels(database, await insertAgency(database), buildLocations(1))

    expect(await listParcels()).toEqual([])
  })

  it('returns all of 2,000 parcels', async () => {
    const { agency, listParcels } = await setUpAgency()
    await insertParcels(database, agency, buildLocations(2000))

    expect(await listParcels()).toHaveLength(2000)
  })

  it('refuses an area with 2,001 parcels', async () => {
    const { agency, client } = await setUpAgency()
    await insertParcels(database, agency, buildLocations(2001))

    const response = await client.get(`/parcels?bbox=${BBOX}`)

    expect([response.status, await response.json()]).toMatchObject([422, { code: 'area_too_large' }])
  })

  it.each(['', '1,2,3', '1,,3,4', 'a,b,c,d', '3,2,1,4', '1,2,3,91'])('answers 400 to bbox=%s', async bbox => {
    const { client } = await setUpAgency()

    expect((await client.get(`/parcels?bbox=${bbox}`)).status).toBe(400)
  })
})

describe('GET /address-points', () => {
  it('returns the points in the bbox with their house numbers', async () => {
    const { agency, listPoints } = await setUpAgency()
    await insertAddressPoints(database, agency, [{ address: '418B Foundry St' }, { address: '9 Far Rd', lat: 39 }])

    expect(await listPoints()).toEqual([
      { type: 'Feature', geometry: { type: 'Point', coordinates: [-121.5, 38.5] }, properties: { number: '418B' } }
    ])
  })

  it("omits another agency's points", async () => {
    const { listPoints } = await setUpAgency()
    await insertAddressPoints(database, await insertAgency(database), buildLocations(1))

    expect(await listPoints()).toEqual([])
  })

  it('refuses an area with 2,001 points', async () => {
    const { agency, client } = await setUpAgency()
    await insertAddressPoints(database, agency, buildLocations(2001))

    expect((await client.get(`/address-points?bbox=${BBOX}`)).status).toBe(422)
  })
})

it.each([`/parcels?bbox=${BBOX}`, `/address-points?bbox=${BBOX}`, '/addresses?q=foundry', '/basemap?key=a'])(
  'GET %s answers 401 without a token',
  async path => {
    expect((await server.app.request(path)).status).toBe(401)
  }
)
