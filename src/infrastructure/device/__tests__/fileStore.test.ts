import { createDownloadResumable } from 'expo-file-system/legacy'

import { fileStore } from '../fileStore'
import { mockDisk, resetMockDisk } from './mockFileSystem'

jest.mock('expo-file-system', () => require('./mockFileSystem'))
jest.mock('expo-file-system/legacy', () => ({
  createDownloadResumable: jest.fn(),
  FileSystemSessionType: { FOREGROUND: 1 }
}))
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }))

beforeEach(resetMockDisk)

async function storeFile(path: string, contents: string): Promise<void> {
  mockDisk.contentsByUri.set('file:///cache/source', contents)
  await fileStore.moveFile('file:///cache/source', path)
}

function moveDocumentsDirectory(): void {
  const moveUri = (uri: string) => uri.replace('container-1', 'container-2')
  mockDisk.documentsUri = moveUri(mockDisk.documentsUri)
  mockDisk.contentsByUri = new Map([...mockDisk.contentsByUri].map(([uri, contents]) => [moveUri(uri), contents]))
}

describe('fileStore', () => {
  test('moves a temporary file into a directory that does not exist yet', async () => {
    await storeFile('photos/a.jpg', 'image')

    expect([...mockDisk.contentsByUri]).toEqual([['file:///container-1/Documents/photos/a.jpg', 'image']])
  })

  test('replaces an existing file', async () => {
    await storeFile('photos/a.jpg', 'old')
    await storeFile('photos/a.jpg', 'new')

    expect([...mockDisk.contentsByUri.values()]).toEqual(['new'])
  })

  test('returns the new URI of a photo after the documents directory moved', async () => {
    await storeFile('photos/a.jpg', 'image')
    moveDocumentsDirectory()

    expect(fileStore.getUri('photos/a.jpg')).toBe('file:///container-2/Documents/photos/a.jpg')
  })

  test('uploads a queued photo from its new URI after the documents directory moved', async () => {
    await storeFile('photos/a.jpg', 'image')
    moveDocumentsDirectory()
    const form = new FormData()
    const append = jest.spyOn(form, 'append')

    await fileStore.appendToForm(form, 'file', 'photos/a.jpg', 'image/jpeg')

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///container-2/Documents/photos/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg'
    })
  })

  test('refuses to append a missing file to a form', async () => {
    await expect(fileStore.appendToForm(new FormData(), 'file', 'photos/a.jpg', 'image/jpeg')).rejects.toThrow(
      'File photos/a.jpg does not exist'
    )
  })

  test('sums the sizes of the files in a directory', async () => {
    await storeFile('photos/a.jpg', '123')
    await storeFile('photos/b.jpg', '4567')

    expect(await fileStore.getSizeInBytes('photos')).toBe(7)
  })

  test('lists the names of the files in a directory', async () => {
    await storeFile('photos/a.jpg', 'image')

    expect(await fileStore.listFileNames('photos')).toEqual(['a.jpg'])
  })

  test('removes a directory with its files', async () => {
    await storeFile('photos/a.jpg', 'image')

    await fileStore.remove('photos')

    expect(await fileStore.exists('photos/a.jpg')).toBe(false)
  })

  test('treats a missing path as empty', async () => {
    await fileStore.remove('photos')

    expect([await fileStore.getSizeInBytes('photos'), await fileStore.listFileNames('photos')]).toEqual([0, []])
  })
})

describe('fileStore.download', () => {
  const request = { url: 'https://api.example/basemap', headers: {}, path: 'map/basemap.pmtiles' }

  function mockDownload(getResponse: () => Promise<object | undefined>, cancelAsync = async () => {}): void {
    ;(createDownloadResumable as jest.Mock).mockImplementation((_url, targetUri, _options, onProgress) => ({
      cancelAsync,
      downloadAsync: () => {
        mockDisk.contentsByUri.set(targetUri, 'body')
        onProgress({ totalBytesWritten: 4, totalBytesExpectedToWrite: -1 })

        return getResponse()
      }
    }))
  }

  test('stores the body of a 200 response from the API', async () => {
    mockDownload(async () => ({ status: 200, headers: { 'x-request-id': '1' } }))

    await fileStore.download(request)

    expect([...mockDisk.contentsByUri]).toEqual([['file:///container-1/Documents/map/basemap.pmtiles', 'body']])
  })

  test('reports a null total when the response has no length', async () => {
    mockDownload(async () => ({ status: 200, headers: { 'X-Request-Id': '1' } }))
    const onProgress = jest.fn()

    await fileStore.download({ ...request, onProgress })

    expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 4, totalBytes: null })
  })

  test.each([
    ['a refusal', async () => ({ status: 401, headers: { 'X-Request-Id': '1' } }), 401],
    ['a captive portal page', async () => ({ status: 200, headers: { 'Content-Type': 'text/html' } }), null],
    ['a dropped connection', () => Promise.reject(new Error('Connection reset')), null]
  ])('rejects after %s and keeps only the previous file', async (_description, getResponse, status) => {
    await storeFile(request.path, 'previous')
    mockDownload(getResponse)

    await expect(fileStore.download(request)).rejects.toMatchObject({ name: 'DownloadError', status })
    expect([...mockDisk.contentsByUri.values()]).toEqual(['previous'])
  })

  test('cancels the native task when the signal aborts', async () => {
    const controller = new AbortController()
    const cancelAsync = jest.fn()
    mockDownload(async () => void controller.abort(), cancelAsync)

    await expect(fileStore.download({ ...request, signal: controller.signal })).rejects.toMatchObject({ status: null })
    expect(cancelAsync).toHaveBeenCalledTimes(1)
  })
})
