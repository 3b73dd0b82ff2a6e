import { eq } from 'drizzle-orm'
import { photos } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { getPhotoKey, removePhotoFiles } from './photoFiles'

/** Checks for the row, because a replayed item id succeeds without deleting the photo that its payload names. */
export async function removeDeletedPhotoFiles(
  { database, mediaStore }: Dependencies,
  inspectionId: string,
  photoId: string
): Promise<void> {
  if (await database.$count(photos, eq(photos.id, photoId))) return
  await removePhotoFiles(mediaStore, getPhotoKey(inspectionId, photoId))
}
