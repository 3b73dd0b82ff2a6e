import { describe, expect, it } from 'vitest'
import { readFormErrors, setUpBackOffice } from '../../../../test/backOfficeClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { buildBasemapArchive, insertParcels } from '../../../../test/geoFactories'
import { getAgency } from '../../../modules/agencies/agencies'

const server = await setUpTestServer()
const { database } = server

function buildUpload(content: Buffer, fileName = 'county.pmtiles'): FormData {
  const body = new FormData()
  body.set('file', new File([new Uint8Array(content)], fileName))
  return body
}

describe('basemap upload', () => {
  it('stores an archive larger than the limit of other forms', async () => {
    const { agency, client } = await setUpBackOffice(server)
    await client.post('/admin/map/basemap', buildUpload(Buffer.concat([buildBasemapArchive()], 2_000_000)))
    expect(await getAgency(database, agency.id)).toMatchObject({ basemapByteCount: 2_000_000 })
  })

  it('says why another kind of file is refused', async () => {
    const { client } = await setUpBackOffice(server)
    expect(
      await readFormErrors(await client.post('/admin/map/basemap', buildUpload(Buffer.from('name,address'))))
    ).toEqual({ file: 'The basemap is not a PMTiles version 3 archive.' })
  })

  it('asks for a file when none was chosen', async () => {
    const { client } = await setUpBackOffice(server)
    expect(await readFormErrors(await client.post('/admin/map/basemap', buildUpload(Buffer.alloc(0), '')))).toEqual({
      file: 'Choose a basemap file.'
    })
  })
})

describe('default map area', () => {
  it('fits the sites with a margin', async () => {
    const { agency, client } = await setUpBackOffice(server)
    await client.post('/admin/map/area', { intent: 'fit' })
    expect((await getAgency(database, agency.id)).defaultBounds).toEqual([-121.505, 38.495, -121.495, 38.505])
  })

  it('refuses swapped edges', async () => {
    const { client } = await setUpBackOffice(server)
    expect(
      await readFormErrors(
        await client.post('/admin/map/area', { west: '-121', east: '-122', south: '38', north: '39' })
      )
    ).toEqual({ east: 'The east edge must be greater than the west edge.' })
  })
})

describe('parcel list', () => {
  it.each(['12 mill street', '001-020'])('finds one parcel by %j', async searchText => {
    const { agency, readPage } = await setUpBackOffice(server)
    await insertParcels(database, agency, [
      { apn: '001-020', address: '12 Mill St' },
      { apn: '001-021', address: '9 Cedar Ave' }
    ])
    expect((await readPage(`/admin/map?q=${searchText}`)).match(/12 Mill St|9 Cedar Ave/g)).toEqual(['12 Mill St'])
  })
})
