import { crc32 } from 'node:zlib'
import { type Entry, openPromise, type ZipFile } from 'yauzl'
import { createFileError } from '../importErrors'

/** The caller closes `archive`. */
export async function openZipArchive(filePath: string): Promise<{ archive: ZipFile; entries: Entry[] }> {
  const archive = await openPromise(filePath, { autoClose: false })
  try {
    const entries: Entry[] = []
    for await (const entry of archive.eachEntry()) entries.push(entry)
    return { archive, entries }
  } catch (error) {
    archive.close()
    throw error
  }
}

/** Verifies the entry's checksum after its last chunk, which yauzl does not do. */
export async function* readZipEntry(archive: ZipFile, entry: Entry): AsyncIterable<Buffer> {
  let checksum = 0
  for await (const chunk of await archive.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum)
    yield chunk
  }
  if (checksum !== entry.crc32) throw createFileError('The ZIP file is damaged. Download or create it again.')
}
