import { insertPhotoFile } from '@/database/queries/photoFiles'

import { getPhotoPath } from '../../entities/userFiles'
import type { UserDependencies } from '../dependencies'

/** Gives a photo that is only on the server its `localUri`. */
export async function downloadPhotoFile(
  { userId, api, database }: Pick<UserDependencies, 'userId' | 'api' | 'database'>,
  { inspectionId, photoId }: { inspectionId: string; photoId: string }
): Promise<void> {
  const localUri = getPhotoPath(userId, photoId)
  await api.downloadPhoto(photoId, localUri)
  await insertPhotoFile(database, { photoId, inspectionId, localUri })
}
