import { existsSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { createApiClient } from '../../../test/apiClient'
import { insertAgency, insertUser } from '../../../test/factories'
import { buildBasemapArchive, writeBasemapFile } from '../../../test/geoFactories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { getAgency } from '../agencies/agencies'
import { importBasemap } from './importBasemap'

const server = await setUpTestServer()
const { database } = server

async function setUpAgency(overrides?: Parameters<typeof insertAgency>[1]) {
  const agency = await insertAgency(database, overrides)
  return {
    client: await createApiClient(server, await insertUser(database, agency)),
    readAgency: () => getAgency(database, agency.id),
    importArchive: async (content?: Buffer, isDryRun = false) => {
      const filePath = await writeBasemapFile(server.config.mediaDirectory, content)
      await importBasemap(server, { agencyId: agency.id, filePath, isDryRun })
      return (await getAgency(database, agency.id)).basemapKey ?? ''
    }
  }
}

describe('importBasemap', () => {
  it("sets a missing default area to the archive's bounds", async () => {
    const { importArchive, readAgency } = await setUpAgency()

    await importArchive()

    expect((await readAgency()).defaultBounds).toEqual([-122, 38, -121, 39])
  })

  it('keeps an existing default area', async () => {
    const { importArchive, readAgency } = await setUpAgency({ defaultBounds: [1, 2, 3, 4] })

    await importArchive()

    expect((await readAgency()).defaultBounds).toEqual([1, 2, 3, 4])
  })

  it('reaches a phone at its next sync', async () => {
    const { client, importArchive } = await setUpAgency()
    const { cursor } = await client.downloadPage()

    const key = await importArchive()

    expect((await client.downloadPage(cursor)).settings?.agency.basemap).toEqual({
      key,
      byteCount: buildBasemapArchive().length
    })
  })

  it("stores the archive's attribution as plain text", async () => {
    const { importArchive, readAgency } = await setUpAgency()

    await importArchive(buildBasemapArchive({ attribution: '<a href="/copyright">&copy; OpenStreetMap</a>' }))

    expect((await readAgency()).basemapAttribution).toBe('© OpenStreetMap contributors')
  })

  it('deletes the archive that it replaces', async () => {
    const { importArchive } = await setUpAgency()

    const keys = [await importArchive(), await importArchive()]

    expect(keys.map(key => existsSync(server.mediaStore.getPath(key)))).toEqual([false, true])
  })

  it('stores nothing in a dry run', async () => {
    const { importArchive } = await setUpAgency()

    expect(await importArchive(undefined, true)).toBe('')
  })

  it.each([
    ['an empty file', Buffer.alloc(0), 'not a PMTiles version 3 archive'],
    ['a CSV file', Buffer.from('apn,address\n'.repeat(50)), 'not a PMTiles version 3 archive'],
    ['a truncated archive', buildBasemapArchive().subarray(0, -1), 'is truncated'],
    ['raster tiles', buildBasemapArchive({ tileType: 2 }), 'expected vector (MVT) tiles'],
    ['another schema', buildBasemapArchive({ layerIds: ['transportation'] }), 'not in the Protomaps schema']
  ])('rejects %s and keeps the current basemap', async (_title, content, expectedMessage) => {
    const { importArchive, readAgency } = await setUpAgency()
    const key = await importArchive()

    await expect(importArchive(content)).rejects.toThrow(expectedMessage)

    expect((await readAgency()).basemapKey).toBe(key)
  })
})

describe('GET /basemap', () => {
  it('returns the imported bytes', async () => {
    const { client, importArchive } = await setUpAgency()

    const response = await client.get(`/basemap?key=${await importArchive()}`)

    expect(Buffer.from(await response.arrayBuffer())).toEqual(buildBasemapArchive())
  })

  it('answers 404 to a key that has been replaced', async () => {
    const { client, importArchive } = await setUpAgency()
    const previousKey = await importArchive()
    await importArchive()

    expect((await client.get(`/basemap?key=${previousKey}`)).status).toBe(404)
  })

  it("answers 404 to another agency's key", async () => {
    const otherKey = await (await setUpAgency()).importArchive()
    const { client } = await setUpAgency()

    expect((await client.get(`/basemap?key=${otherKey}`)).status).toBe(404)
  })
})
