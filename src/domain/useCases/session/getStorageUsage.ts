import { getDatabaseSizeInBytes } from '@/database/queries/localState'

import { getPhotoDirectory, getUserDirectory } from '../../entities/userFiles'
import type { UserDependencies } from '../dependencies'

export type StorageUsage = { photoBytes: number; mapBytes: number; dataBytes: number }

export async function getStorageUsage({
  database,
  fileStore,
  userId
}: Pick<UserDependencies, 'database' | 'fileStore' | 'userId'>): Promise<StorageUsage> {
  const [photoBytes, fileBytes, dataBytes] = await Promise.all([
    fileStore.getSizeInBytes(getPhotoDirectory(userId)),
    fileStore.getSizeInBytes(getUserDirectory(userId)),
    getDatabaseSizeInBytes(database)
  ])

  return { photoBytes, mapBytes: fileBytes - photoBytes, dataBytes }
}
