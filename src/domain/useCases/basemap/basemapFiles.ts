import { getUserDirectory } from '@/domain/entities/userFiles'
import type { FileStore } from '@/domain/ports/FileStore'

export type BasemapFileDependencies = { fileStore: FileStore; userId: string }

export function getBasemapDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/basemaps`
}

/** Each import has its own key and so its own file: a download never overwrites the archive that the map is reading. */
export function getBasemapPath(userId: string, key: string): string {
  return `${getBasemapDirectory(userId)}/${key.replace(/[^\w.-]/g, '_')}`
}

export async function listBasemapPaths({ fileStore, userId }: BasemapFileDependencies): Promise<string[]> {
  const directory = getBasemapDirectory(userId)
  const fileNames = await fileStore.listFileNames(directory)

  return fileNames.filter(fileName => fileName.endsWith('.pmtiles')).map(fileName => `${directory}/${fileName}`)
}
