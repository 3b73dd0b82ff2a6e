import { describe, expect, it } from 'vitest'
import { createApiClient } from '../../../test/apiClient'
import { insertAgency, insertUser } from '../../../test/factories'
import { insertAddressPoints, insertParcels } from '../../../test/geoFactories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { AddressMatchSchema } from './schemas'

const server = await setUpTestServer()
const { database } = server

async function setUpAgency(addresses: string[] = []) {
  const agency = await insertAgency(database)
  const client = await createApiClient(server, await insertUser(database, agency))
  if (addresses.length > 0)
    await insertAddressPoints(
      database,
      agency,
      addresses.map(address => ({ address }))
    )
  const search = async (query: string) =>
    AddressMatchSchema.array().parse(await (await client.get(`/addresses?q=${encodeURIComponent(query)}`)).json())
  return { agency, client, search }
}

describe('GET /addresses', () => {
  it.each([
    ['the exact address', '418 Foundry St'],
    ['"Street" for "St"', '418 foundry street'],
    ['an unfinished word', '418 Fou'],
    ['a missing letter', '418 Foundy St'],
    ['two swapped letters', '418 Fuondry Street'],
    ['a city after a comma', '418 Foundry St, Alder Falls, CA'],
    ['a city without a comma', '418 Foundry St Alder Falls'],
    ['a nearby house number that does not exist', '419 Foundry St']
  ])('ranks the address first given %s', async (_condition, query) => {
    const { search } = await setUpAgency(['22 Foundry St', '418 Market St', '418 Foundry St', '1418 Foundry St'])

    expect((await search(query))[0]?.address).toBe('418 Foundry St')
  })

  it('finds a street by a misspelled name without a house number', async () => {
    const { search } = await setUpAgency(['418 Foundry St', '418 Market St'])

    expect((await search('foundy')).map(match => match.address)).toEqual(['418 Foundry St'])
  })

  it('keeps to the named street when the house number does not exist', async () => {
    const { search } = await setUpAgency(['418 Foundry St', '7 Foundryview St'])

    expect((await search('9999 foundryview st')).map(match => match.address)).toEqual(['7 Foundryview St'])
  })

  it('finds house number 1 among hundreds that start with 1', async () => {
    const { search } = await setUpAgency([
      ...Array.from({ length: 500 }, (_value, index) => `${1000 + index} Main St`),
      '1 Main St'
    ])

    expect((await search('1 main st')).map(match => match.address)).toEqual(['1 Main St'])
  })

  it("returns a parcel's address, at a point inside the parcel, when there is no address point", async () => {
    const { agency, search } = await setUpAgency()
    await insertParcels(database, agency, [{ apn: '1', address: '77 Market St' }])

    expect(await search('77 market')).toEqual([
      { address: '77 Market St', city: null, lat: expect.closeTo(38.5, 4), lon: expect.closeTo(-121.5, 4) }
    ])
  })

  it('returns only the address point when a parcel has the same address', async () => {
    const { agency, search } = await setUpAgency(['77 Market St'])
    await insertParcels(database, agency, [{ apn: '1', address: '77 MARKET STREET' }])

    expect(await search('77 market')).toEqual([
      { address: '77 Market St', city: 'Alder Falls', lat: 38.5, lon: -121.5 }
    ])
  })

  it('returns one address in two cities twice, with the named city first', async () => {
    const { agency, search } = await setUpAgency(['77 Market St'])
    await insertAddressPoints(database, agency, [{ address: '77 Market Street', city: 'Birch Grove' }])

    expect((await search('77 market st, birch grove')).map(match => match.city)).toEqual(['Birch Grove', 'Alder Falls'])
  })

  it('returns at most 10 matches', async () => {
    const { search } = await setUpAgency(Array.from({ length: 11 }, (_value, index) => `${index} Main St`))

    expect(await search('main')).toHaveLength(10)
  })

  it.each(['418 Zebra St', '%%%', '___', 'a\0b'])('returns nothing for %j', async query => {
    const { search } = await setUpAgency(['418 Foundry St'])

    expect(await search(query)).toEqual([])
  })

  it("omits another agency's addresses", async () => {
    await setUpAgency(['418 Foundry St'])
    const { search } = await setUpAgency()

    expect(await search('418 foundry')).toEqual([])
  })

  it('answers 400 to a query of two characters', async () => {
    const { client } = await setUpAgency()

    expect((await client.get('/addresses?q=41')).status).toBe(400)
  })
})
