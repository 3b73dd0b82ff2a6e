import { createFakeServices, SAMPLE_IMAGE_URI } from '@dev/fakes/createFakeServices'
import { createSignedInPhone, type SignedInPhone } from '@dev/fakes/createSignedInPhone'
import { buildInspection, INSPECTION_ID, USER_ID } from '@dev/fakes/recordFactories'

import { getInspectionDetail, type LocalPhoto } from '@/database/queries/inspectionDetail'

import { capturePhotos, type PhotoSource } from '../capturePhotos'
import { locatePhoto } from '../locatePhoto'

const POSITION = { lat: 38.5, lon: -121.5 }

function capture({ dependencies }: SignedInPhone, source: PhotoSource = 'camera') {
  return capturePhotos(dependencies, { inspectionId: INSPECTION_ID, source })
}

async function listPhotos({ dependencies }: SignedInPhone): Promise<LocalPhoto[]> {
  return (await getInspectionDetail(dependencies.database, INSPECTION_ID))?.inspection.photos ?? []
}

function createPhoneWithPhotos(photoCount: number): Promise<SignedInPhone> {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index}`,
    inspectionId: INSPECTION_ID,
    authorId: USER_ID,
    remoteKey: `key-${index}`,
    caption: null,
    takenAt: '2027-01-11T17:00:00.000Z',
    lat: null,
    lon: null
  }))

  return createSignedInPhone({ inspections: [buildInspection({ photos })] })
}

describe('capturePhotos', () => {
  test.each(['camera', 'gallery'] as const)('stores the compressed image of a %s picture', async source => {
    const services = createFakeServices()
    services.imageCompressor.compressImage = async () => ({
      uri: 'data:image/jpeg;base64,AAAA',
      width: 2048,
      height: 1536,
      byteCount: 3
    })
    const phone = await createSignedInPhone({}, services)

    await capture(phone, source)

    const [photo] = await listPhotos(phone)
    expect(await services.fileStore.getSizeInBytes(photo?.localUri ?? '')).toBe(3)
  })

  test('refuses to open the camera when the inspection has 50 photos', async () => {
    const phone = await createPhoneWithPhotos(50)

    await expect(capture(phone)).rejects.toMatchObject({ code: 'photo_limit_reached' })
  })

  test('limits a gallery selection to the photos that still fit', async () => {
    const phone = await createPhoneWithPhotos(48)
    phone.services.device.setState({ nextImageUris: Array(5).fill(SAMPLE_IMAGE_URI) })

    expect(await capture(phone, 'gallery')).toMatchObject({ errors: [] })
    expect(await listPhotos(phone)).toHaveLength(50)
  })

  test('refuses a photo with under 200 MB free', async () => {
    const phone = await createSignedInPhone()
    phone.services.device.setState({ freeBytes: 199_999_999 })

    await expect(capture(phone)).rejects.toMatchObject({ code: 'storage_low' })
  })

  test('reports denied camera access', async () => {
    const phone = await createSignedInPhone()
    phone.services.device.setState({ cameraPermission: 'denied' })

    expect(await capture(phone)).toEqual({ kind: 'camera_denied' })
  })

  test('adds the other pictures of a selection when one is not an image', async () => {
    const phone = await createSignedInPhone()
    phone.services.device.setState({ nextImageUris: [SAMPLE_IMAGE_URI, 'file:///broken', SAMPLE_IMAGE_URI] })

    expect(await capture(phone, 'gallery')).toMatchObject({ errors: [{ code: 'unreadable_image' }] })
    expect(await listPhotos(phone)).toHaveLength(2)
  })

  test("gives a camera photo the phone's position", async () => {
    const phone = await createSignedInPhone()
    phone.services.device.setState({ position: POSITION })

    await capture(phone)

    expect(await listPhotos(phone)).toMatchObject([POSITION])
  })

  test("does not give a gallery picture the phone's position", async () => {
    const phone = await createSignedInPhone()

    await capture(phone, 'gallery')

    expect(await listPhotos(phone)).toMatchObject([{ lat: null, lon: null }])
  })

  test('stores no coordinates when location is denied', async () => {
    const phone = await createSignedInPhone()
    phone.services.device.setState({ locationPermission: 'denied' })

    await capture(phone)

    expect(await listPhotos(phone)).toMatchObject([{ lat: null, lon: null }])
  })

  test('saves the photo without waiting for a GPS fix', async () => {
    const phone = await createSignedInPhone()
    phone.services.device.setState({ isPositionStalled: true })

    expect(await capture(phone)).toMatchObject({ needsPosition: true, photoIds: [expect.any(String)] })
  })
})

describe('locatePhoto', () => {
  test.each([
    [5_000, POSITION],
    [120_000, { lat: null, lon: null }]
  ])('a fix that takes %d ms leaves the photo with %j', async (clockOffsetMs, expected) => {
    const phone = await createPhoneWithPhotos(1)
    phone.services.location.getCurrentPosition = async () => {
      phone.services.device.setState({ clockOffsetMs })

      return POSITION
    }

    await locatePhoto(phone.dependencies, { inspectionId: INSPECTION_ID, photoId: 'photo-0' })

    expect(await listPhotos(phone)).toMatchObject([expected])
  })
})
