import { buildInspection, buildSyncPage, COLLEAGUE_ID, INSPECTION_ID } from '@dev/fakes/recordFactories'
import { setUpSyncTest, type SyncTest } from '@dev/jest/setUpSyncTest'

import { DownloadError } from '@/domain/ports/FileStore'

import { deletePhoto } from '../../photos/deletePhoto'

const PHOTO_DIRECTORY = 'users/user-dana/photos'

const SERVER_PHOTO = {
  id: 'photo-1',
  inspectionId: INSPECTION_ID,
  authorId: COLLEAGUE_ID,
  remoteKey: 'key',
  caption: null,
  takenAt: '2027-01-04T16:00:00.000Z',
  lat: null,
  lon: null
}

function listFileNames(phone: SyncTest): Promise<string[]> {
  return phone.services.fileStore.listFileNames(PHOTO_DIRECTORY)
}

test('a queued photo’s localUri is relative, so it survives a move of the documents directory', async () => {
  const phone = await setUpSyncTest()

  await phone.addPhoto('photo-1')

  expect(await phone.getInspection()).toMatchObject({ photos: [{ localUri: 'users/user-dana/photos/photo-1.jpg' }] })
})

test('a photo upload times out at 60 seconds', async () => {
  const phone = await setUpSyncTest()
  await phone.addPhoto('photo-1')

  await phone.runCycle()

  expect(phone.api.listRequests('POST /photos')).toMatchObject([{ config: { timeout: 60_000 } }])
})

test('an upload reports its progress and then clears it', async () => {
  const phone = await setUpSyncTest()
  await phone.addPhoto('photo-1')
  phone.api.enqueueResponses('POST /photos', ({ config }) => {
    config.onUploadProgress?.({ progress: 0.62, loaded: 62, bytes: 62, lengthComputable: true })
    return { status: 200, body: {} }
  })
  const fractions = new Set<number | undefined>()
  phone.syncStore.subscribe(({ activeUpload }) => fractions.add(activeUpload?.fraction))

  await phone.runCycle()

  expect([...fractions]).toEqual([undefined, 0, 0.62])
  expect(phone.syncStore.getState().activeUpload).toBeNull()
})

test('a photo whose file is gone shows as error instead of retrying forever', async () => {
  const phone = await setUpSyncTest()
  await phone.addPhoto('photo-1')
  await phone.services.fileStore.remove(PHOTO_DIRECTORY)

  await phone.runCycle()

  expect(await phone.listQueue()).toMatchObject([
    {
      syncState: 'error',
      errorMessage: 'The photo’s file is no longer on this phone. Discard it to send the rest of this inspection.'
    }
  ])
})

test('an uploaded photo’s file stays while its inspection is on the phone', async () => {
  const phone = await setUpSyncTest()
  await phone.addPhoto('photo-1')

  await phone.runCycle()

  expect(await listFileNames(phone)).toEqual(['photo-1.jpg'])
})

test('an inspection that leaves the scope takes its photo files with it', async () => {
  const phone = await setUpSyncTest()
  await phone.addPhoto('photo-1')
  phone.api.enqueueResponses('GET /sync', { status: 200, body: buildSyncPage({ inspectionIds: [] }) })

  await phone.runCycle()

  expect(await listFileNames(phone)).toEqual([])
})

test.each([
  ['keeps its file while its upload waits', ['timeout' as const], ['photo-1.jpg']],
  ['loses its file once the deletion is uploaded', [], []]
])('a deleted photo %s', async (_name, responses, expectedFileNames) => {
  const phone = await setUpSyncTest()
  await phone.addPhoto('photo-1')
  await deletePhoto(phone.dependencies, { inspectionId: INSPECTION_ID, photoId: 'photo-1' })
  phone.api.enqueueResponses('POST /photos', ...responses)

  await phone.runCycle()

  expect(await listFileNames(phone)).toEqual(expectedFileNames)
})

test.each([
  ['fetches the photos of the user’s open inspection', {}, ['photo-1.jpg']],
  ['skips the photos of a submitted inspection', { status: 'submitted' as const }, []],
  ['skips the photos of a colleague’s inspection', { assignedUserId: COLLEAGUE_ID }, []]
])('a cycle %s', async (_name, overrides, expectedFileNames) => {
  const phone = await setUpSyncTest({ inspections: [buildInspection({ photos: [SERVER_PHOTO], ...overrides })] })

  await phone.runCycle()

  expect(await listFileNames(phone)).toEqual(expectedFileNames)
})

test('a photo that the server lacks does not stop the others', async () => {
  const phone = await setUpSyncTest({
    inspections: [buildInspection({ photos: [SERVER_PHOTO, { ...SERVER_PHOTO, id: 'photo-2' }] })]
  })
  jest.mocked(phone.services.fileStore.download).mockRejectedValueOnce(new DownloadError('/photos/photo-1', 404))

  await phone.runCycle()

  expect(await listFileNames(phone)).toEqual(['photo-2.jpg'])
})

test('no photo is fetched with under 200 MB free', async () => {
  const phone = await setUpSyncTest({ inspections: [buildInspection({ photos: [SERVER_PHOTO] })] })
  phone.services.device.setState({ freeBytes: 199_000_000 })

  await phone.runCycle()

  expect(await listFileNames(phone)).toEqual([])
})
