import type { BlobStorage } from '../../fakes/createFakeFileStore'
import { fetchBlob } from './browserImages'

const KEY_PREFIX = `${location.origin}/documents/`

/** Keeps files in the Cache API. It loads them all at launch, because `getUri` is synchronous. */
export async function loadBrowserBlobStorage(): Promise<BlobStorage> {
  const cache = await caches.open('documents')
  const blobs = new Map<string, Blob>()
  const objectUrls = new Map<string, string>()

  function addToIndex(path: string, blob: Blob): void {
    blobs.set(path, blob)
    objectUrls.set(path, URL.createObjectURL(blob))
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request)
    if (response) addToIndex(decodeURI(request.url.slice(KEY_PREFIX.length)), await response.blob())
  }

  return {
    blobs,
    write: async (path, blob) => {
      await cache.put(KEY_PREFIX + path, new Response(blob))
      addToIndex(path, blob)
    },
    remove: async path => {
      await cache.delete(KEY_PREFIX + path)
      blobs.delete(path)
      objectUrls.delete(path)
    },
    getUri: path => objectUrls.get(path) ?? KEY_PREFIX + path,
    readTemporaryFile: fetchBlob
  }
}
