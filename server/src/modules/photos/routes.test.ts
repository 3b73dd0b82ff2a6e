import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'
import { buildViolation, startEditScenario } from '../../../test/editScenario'
import { createJpeg } from '../../../test/factories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { photos } from '../../database/schema'

const server = await setUpTestServer()
const jpeg = await createJpeg(800, 600)

async function startPhotoScenario(bytes = jpeg) {
  const scenario = await startEditScenario(server)
  const photoId = randomUUID()
  const { remoteKey } = await (await scenario.client.uploadPhoto(scenario.inspection, bytes, { id: photoId })).json()
  return { ...scenario, photoId, remoteKey }
}

async function readImageMetadata(response: Response) {
  return sharp(await response.bytes()).metadata()
}

describe('POST /photos', () => {
  test('stores the file unchanged', async () => {
    const { remoteKey } = await startPhotoScenario()

    expect(await server.mediaStore.read(remoteKey)).toEqual(jpeg)
  })

  test('stores the caption and coordinates', async () => {
    const { client, inspection } = await startEditScenario(server)

    await client.uploadPhoto(inspection, jpeg, { caption: 'Open drums', lat: '38.5', lon: '-121.5' })

    expect((await client.downloadPage()).inspections[0]?.photos).toMatchObject([
      { caption: 'Open drums', lat: 38.5, lon: -121.5 }
    ])
  })

  test('stores one photo when its id is sent twice', async () => {
    const { client, inspection, photoId, remoteKey } = await startPhotoScenario()

    const response = await client.uploadPhoto(inspection, jpeg, { id: photoId })

    expect(await response.json()).toEqual({ remoteKey })
    expect((await client.downloadPage()).inspections[0]?.photos).toHaveLength(1)
  })

  test('turns a photo with EXIF orientation 6 upright and removes its metadata', async () => {
    const { client, photoId } = await startPhotoScenario(await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer())

    const { width, height, exif } = await readImageMetadata(await client.get(`/photos/${photoId}`))

    expect({ width, height, exif }).toEqual({ width: 600, height: 800, exif: undefined })
  })

  test.each([
    ['text', async () => Buffer.from('not an image')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => jpeg.subarray(0, 1000)],
    ['a long edge of 2,049 px', () => createJpeg(2049, 10)]
  ])('refuses %s', async (_name, createBytes) => {
    const { client, inspection } = await startEditScenario(server)

    expect(await (await client.uploadPhoto(inspection, await createBytes())).json()).toMatchObject({
      code: 'invalid_photo'
    })
  })

  test('refuses a file over 1.5 MB with 413', async () => {
    const { client, inspection } = await startEditScenario(server)

    expect((await client.uploadPhoto(inspection, Buffer.alloc(1_500_001))).status).toBe(413)
  })

  test('refuses the 51st photo', async () => {
    const { client, inspection, inspector } = await startEditScenario(server)
    const row = {
      inspectionId: inspection.id,
      authorId: inspector.id,
      remoteKey: 'photos/unused.jpg',
      takenAt: new Date()
    }
    await server.database.insert(photos).values(Array.from({ length: 50 }, () => row))

    expect(await (await client.uploadPhoto(inspection, jpeg)).json()).toMatchObject({ code: 'photo_limit_reached' })
  })

  test('refuses an unassigned inspector', async () => {
    const { inspection, addColleague } = await startEditScenario(server)

    expect((await (await addColleague()).client.uploadPhoto(inspection, jpeg)).status).toBe(403)
  })
})

describe('GET /photos/{id}', () => {
  test('serves a thumbnail of at most 480 px', async () => {
    const { client, photoId } = await startPhotoScenario()

    expect(await readImageMetadata(await client.get(`/photos/${photoId}/thumbnail`))).toMatchObject({
      width: 480,
      height: 360
    })
  })

  test.each([
    ['supervisor', 200],
    ['inspector', 404]
  ] as const)('answers another %s of the agency with %i', async (role, expectedStatus) => {
    const { photoId, addColleague } = await startPhotoScenario()

    expect((await (await addColleague({ role })).client.get(`/photos/${photoId}`)).status).toBe(expectedStatus)
  })

  test("answers another agency's supervisor with 404", async () => {
    const { photoId } = await startPhotoScenario()
    const { client } = await (await startEditScenario(server)).addColleague({ role: 'supervisor' })

    expect((await client.get(`/photos/${photoId}/thumbnail`)).status).toBe(404)
  })
})

describe('delete_photo', () => {
  test('removes the file', async () => {
    const { client, inspection, photoId, remoteKey } = await startPhotoScenario()

    await client.sendEdit(inspection, 'delete_photo', { photoId })

    expect(existsSync(server.mediaStore.getPath(remoteKey))).toBe(false)
  })

  test('unlinks the photo from violations', async () => {
    const { client, inspection, libraryItem, photoId } = await startPhotoScenario()
    await client.sendEdit(inspection, 'save_violation', { ...buildViolation(libraryItem.id), photoIds: [photoId] })

    await client.sendEdit(inspection, 'delete_photo', { photoId })

    expect((await client.downloadPage()).inspections).toMatchObject([{ photos: [], violations: [{ photoIds: [] }] }])
  })
})
