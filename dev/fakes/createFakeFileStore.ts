import { DownloadError, type DownloadRequest, type FileStore } from '@/domain/ports/FileStore'

import type { FakeDevice } from './fakeDevice'

/** Where a fake file store keeps its contents. `blobs` is the complete index, by path. */
export type BlobStorage = {
  blobs: ReadonlyMap<string, Blob>
  write: (path: string, blob: Blob) => Promise<void>
  remove: (path: string) => Promise<void>
  getUri: (path: string) => string
  readTemporaryFile: (uri: string) => Promise<Blob>
}

export function createFakeFileStore(device: FakeDevice, storage: BlobStorage): FileStore {
  function readFile(path: string): Blob {
    const blob = storage.blobs.get(path)
    if (!blob) throw new Error(`File ${path} does not exist`)

    return blob
  }

  function findPaths(rootPath: string): string[] {
    return [...storage.blobs.keys()].filter(
      path => rootPath === '' || path === rootPath || path.startsWith(`${rootPath}/`)
    )
  }

  return {
    getUri: storage.getUri,
    exists: async path => findPaths(path).length > 0,
    moveFile: async (sourceUri, path) => storage.write(path, await storage.readTemporaryFile(sourceUri)),
    remove: async path => {
      await Promise.all(findPaths(path).map(storage.remove))
    },
    listFileNames: async directoryPath =>
      findPaths(directoryPath)
        .map(path => path.slice(directoryPath.length + 1))
        .filter(name => !name.includes('/')),
    getSizeInBytes: async rootPath => findPaths(rootPath).reduce((sum, path) => sum + readFile(path).size, 0),
    getFreeBytes: async () => device.getState().freeBytes,
    download: async request => storage.write(request.path, await fetchBlob(request)),
    appendToForm: async (form, fieldName, path, mimeType) => {
      const blob = readFile(path)
      form.append(fieldName, blob.slice(0, blob.size, mimeType))
    }
  }
}

async function fetchBlob({ url, headers, onProgress, signal }: DownloadRequest): Promise<Blob> {
  function throwNetworkError(cause: unknown): never {
    throw new DownloadError(url, null, { cause })
  }

  const response = await fetch(url, { headers, signal }).catch(throwNetworkError)
  if (!response.headers.has('X-Request-Id')) throw new DownloadError(url, null)
  if (response.status !== 200) throw new DownloadError(url, response.status)
  const blob = await response.blob().catch(throwNetworkError)
  onProgress?.({ receivedBytes: blob.size, totalBytes: blob.size })

  return blob
}
