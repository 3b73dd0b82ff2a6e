import { createFakeServices } from '@dev/fakes/createFakeServices'

import { AppError } from '@/domain/entities/errors'
import type { FileRequest } from '@/domain/ports/Api'

import { getBasemapUri } from '../getBasemapUri'
import { updateBasemap } from '../updateBasemap'

const OLD_BASEMAP = { key: 'basemaps/old.pmtiles', byteCount: 8 }
const NEW_BASEMAP = { key: 'basemaps/new.pmtiles', byteCount: 8 }
const LARGE_BASEMAP = { key: 'basemaps/large.pmtiles', byteCount: 20_000_001 }
const OLD_URI = 'file:///documents/users/dana/basemaps/basemaps_old.pmtiles'
const NEW_URI = 'file:///documents/users/dana/basemaps/basemaps_new.pmtiles'

/** A phone that has `OLD_BASEMAP`. Each download yields `responseByteCount` bytes. */
async function setUpPhone() {
  const services = createFakeServices()
  const server = { responseByteCount: 8 }
  const downloadFile = jest.fn(async ({ path, onProgress }: FileRequest) => {
    onProgress?.({ receivedBytes: 2, totalBytes: null })
    await services.fileStore.moveFile(`data:;base64,${Buffer.alloc(server.responseByteCount).toString('base64')}`, path)
  })
  const dependencies = { ...services, userId: 'dana', api: { downloadFile } }
  const update = (basemap: typeof OLD_BASEMAP, options = {}) =>
    updateBasemap(dependencies, { basemap, isCellularAllowed: false, ...options })
  await update(OLD_BASEMAP)
  downloadFile.mockClear()

  return { device: services.device, server, downloadFile, update, getUri: () => getBasemapUri(dependencies) }
}

describe('updateBasemap', () => {
  test('replaces the previous archive with the new one', async () => {
    const { update, getUri } = await setUpPhone()

    await update(NEW_BASEMAP)

    expect(await getUri()).toBe(NEW_URI)
  })

  test('does not download an archive that the phone has', async () => {
    const { update, downloadFile } = await setUpPhone()

    expect(await update(OLD_BASEMAP)).toBe('current')
    expect(downloadFile).not.toHaveBeenCalled()
  })

  test('keeps the previous archive when the download fails', async () => {
    const { update, getUri, downloadFile } = await setUpPhone()
    downloadFile.mockRejectedValueOnce(new AppError('network_failure', 'Network Error'))

    await expect(update(NEW_BASEMAP)).rejects.toThrow('Network Error')

    expect(await getUri()).toBe(OLD_URI)
  })

  test('deletes a truncated download and keeps the previous archive', async () => {
    const { update, getUri, server } = await setUpPhone()
    server.responseByteCount = 5

    await expect(update(NEW_BASEMAP)).rejects.toThrow('has 5 of 8 bytes')

    expect(await getUri()).toBe(OLD_URI)
  })

  test('reports progress as a fraction of the size that the agency announced', async () => {
    const { update } = await setUpPhone()
    const onProgress = jest.fn()

    await update(NEW_BASEMAP, { onProgress })

    expect(onProgress.mock.calls).toEqual([[0], [0.25]])
  })

  test('asks before a download of more than 20 MB on cellular', async () => {
    const { update, device, downloadFile } = await setUpPhone()
    device.setState({ isCellular: true })

    expect(await update(LARGE_BASEMAP)).toBe('needs_cellular_consent')
    expect(downloadFile).not.toHaveBeenCalled()
  })

  test.each([
    ['a small archive on cellular', NEW_BASEMAP, true, false],
    ['a large archive on Wi-Fi', LARGE_BASEMAP, false, false],
    ['a large archive on cellular once allowed', LARGE_BASEMAP, true, true]
  ])('downloads %s', async (_title, basemap, isCellular, isCellularAllowed) => {
    const { update, device, server } = await setUpPhone()
    device.setState({ isCellular })
    server.responseByteCount = basemap.byteCount

    expect(await update(basemap, { isCellularAllowed })).toBe('current')
  })

  test('does not take the space that photos need', async () => {
    const { update, device } = await setUpPhone()
    device.setState({ freeBytes: 215_000_000 })

    expect(await update(LARGE_BASEMAP)).toBe('insufficient_storage')
  })
})
