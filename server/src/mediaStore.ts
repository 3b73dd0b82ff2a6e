import { randomUUID } from 'node:crypto'
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, resolve, sep } from 'node:path'

/** Files under one directory, named by keys such as `photos/<inspection id>/<photo id>.jpg`. */
export type MediaStore = {
  /** Readers see the whole file or none, and the content is on disk when the promise resolves. */
  write(key: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void>
  read(key: string): Promise<Buffer<ArrayBuffer>>
  remove(key: string): Promise<void>
  /** For libraries that stream or seek. */
  getPath(key: string): string
}

/** Files whose key starts with this are deleted after a day. */
export const TEMPORARY_KEY_PREFIX = 'temporary'

export function createMediaStore(mediaDirectory: string): MediaStore {
  const rootDirectory = resolve(mediaDirectory)

  function getPath(key: string): string {
    const path = resolve(rootDirectory, key)
    if (!path.startsWith(rootDirectory + sep)) throw new Error(`Media key ${key} is outside the media directory`)
    return path
  }

  async function write(key: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void> {
    const path = getPath(key)
    const temporaryPath = getPath(`${TEMPORARY_KEY_PREFIX}/${randomUUID()}`)
    await mkdir(dirname(temporaryPath), { recursive: true })
    try {
      await writeFile(temporaryPath, content, { flush: true })
      await mkdir(dirname(path), { recursive: true })
      await rename(temporaryPath, path)
    } finally {
      await rm(temporaryPath, { force: true })
    }
  }

  return { write, getPath, read: key => readFile(getPath(key)), remove: key => rm(getPath(key), { force: true }) }
}
