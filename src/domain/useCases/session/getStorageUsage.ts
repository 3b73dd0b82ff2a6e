import { getDatabaseSizeInBytes } from '@/database/queries/localState'

import { getPhotoDirectory } from '../../entities/userFiles'
import { getBasemapDirectory } from '../basemap/basemapFiles'
import type { UserDependencies } from '../dependencies'

export type StorageUsage = { photoBytes: number; mapBytes: number; dataBytes: number }

export async function getStorageUsage({
  database,
  fileStore,
  userId
}: Pick<UserDependencies, 'database' | 'fileStore' | 'userId'>): Promise<StorageUsage> {
  const [photoBytes, mapBytes, dataBytes] = await Promise.all([
    fileStore.getSizeInBytes(getPhotoDirectory(userId)),
    fileStore.getSizeInBytes(getBasemapDirectory(userId)),
    getDatabaseSizeInBytes(database)
  ])

  return { photoBytes, mapBytes, dataBytes }
}
