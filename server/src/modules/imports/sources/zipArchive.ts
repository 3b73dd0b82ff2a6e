import { type Entry, openPromise, type ZipFile } from 'yauzl'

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
