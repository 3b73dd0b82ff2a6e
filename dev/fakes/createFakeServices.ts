import { Blob as NodeBlob, Buffer } from 'node:buffer'

import type { KeyValueStore } from '@/domain/ports/KeyValueStore'
import type { Services } from '@/services'

import { createFakeDevicePorts } from './createFakeDevicePorts'
import { createFakeFileStore, type BlobStorage } from './createFakeFileStore'
import { createFakeSqliteDriver } from './createFakeSqliteDriver'
import { createFakeDevice, type FakeDevice } from './fakeDevice'

/** A 16 × 12 pixel gray JPEG, which the camera and the gallery return unless a test sets `nextImageUris`. */
export const SAMPLE_IMAGE_URI =
  'data:image/jpeg;base64,/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKwAf//Z'

export type FakeServices = Services & { device: FakeDevice }

/**
 * One phone, in memory, for Jest and plain Node. Temporary files are `data:` URIs. Passing the same services to a second
 * render or session simulates a relaunch.
 */
export function createFakeServices(overrides: Partial<Services> = {}): FakeServices {
  const device = createFakeDevice()

  return {
    ...createFakeDevicePorts(device, {
      secureStorage: createMemoryStore(),
      chooseImages: async () => [SAMPLE_IMAGE_URI]
    }),
    apiUrl: 'http://127.0.0.1:9',
    authBrowser: { redirectUri: 'placard://sign-in', openAuthSession: async () => null },
    device,
    fileStore: createFakeFileStore(device, createMemoryBlobStorage()),
    imageCompressor: {
      compressImage: async uri => ({ uri, width: 16, height: 12, byteCount: decodeDataUri(uri).length }),
      createPrintDataUri: async () => SAMPLE_IMAGE_URI
    },
    keyValueStore: createMemoryStore(),
    sqlite: createFakeSqliteDriver(),
    DatePicker: () => null,
    MapView: () => null,
    RefreshControl: () => null,
    ...overrides
  }
}

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>()

  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: key => void values.delete(key)
  }
}

function createMemoryBlobStorage(): BlobStorage {
  const blobs = new Map<string, Blob>()

  return {
    blobs,
    write: async (path, blob) => void blobs.set(path, blob),
    remove: async path => void blobs.delete(path),
    getUri: path => `file:///documents/${path}`,
    readTemporaryFile: async uri => new NodeBlob([decodeDataUri(uri)]) as Blob
  }
}

function decodeDataUri(uri: string): Buffer<ArrayBuffer> {
  const [, base64] = uri.split(';base64,')
  if (base64 === undefined) throw new Error(`Expected a base64 data: URI, received ${uri}`)

  return Buffer.from(base64, 'base64')
}
