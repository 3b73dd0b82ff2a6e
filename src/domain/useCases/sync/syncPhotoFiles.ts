import { deletePhotoFile, listPhotosWithoutFile, listUnusedPhotoFiles } from '@/database/queries/photoFiles'

import { MIN_FREE_BYTES } from '../../entities/userFiles'
import { AppError } from '../../entities/errors'
import type { UserDependencies } from '../dependencies'
import { downloadPhotoFile } from '../photos/downloadPhotoFile'

export type PhotoFileObserver = {
  onDataChange: () => void
  /** Asked before each file, so that a long list of photos never delays an upload. */
  isCycleWaiting: () => boolean
}

/** Removes the files of photos that left the phone, then fetches those of the user's own open inspections. */
export async function syncPhotoFiles(
  dependencies: Pick<UserDependencies, 'userId' | 'api' | 'database' | 'fileStore'>,
  observer: PhotoFileObserver
): Promise<void> {
  const { userId, database, fileStore } = dependencies

  for (const { photoId, localUri } of await listUnusedPhotoFiles(database)) {
    await fileStore.remove(localUri)
    await deletePhotoFile(database, photoId)
  }

  for (const photo of await listPhotosWithoutFile(database, userId)) {
    if (observer.isCycleWaiting() || (await fileStore.getFreeBytes()) < MIN_FREE_BYTES) return

    try {
      await downloadPhotoFile(dependencies, photo)
      observer.onDataChange()
    } catch (error) {
      if (!(error instanceof AppError)) throw error
      // The next cycle tries again. Only `not_found` concerns this one photo; any other failure would repeat.
      if (error.code !== 'not_found') return
    }
  }
}
