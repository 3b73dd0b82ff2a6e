import { MAX_PHOTO_BYTES, MAX_PHOTO_COUNT, MAX_PHOTO_EDGE_PIXELS } from '@placard/core'
import { eq } from 'drizzle-orm'
import { photos } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import type { AppUser } from '../auth/appUser'
import { findAppliedVersion } from '../outbox/editRecords'
import { runEdit } from '../outbox/runEdit'
import { createPhotoFiles, getPhotoKey, writePhotoFiles } from './photoFiles'
import type { PhotoUpload } from './schemas'

/** Stores the photo once, under the rules of a field edit, and returns its `remoteKey`. The version does not change. */
export async function uploadPhoto(
  dependencies: Dependencies,
  user: AppUser,
  { file, ...photo }: PhotoUpload
): Promise<string> {
  if (file.size > MAX_PHOTO_BYTES)
    throw new ApiError('payload_too_large', `file has ${file.size} bytes; the limit is ${MAX_PHOTO_BYTES}`)

  const { id, inspectionId, ...details } = photo
  const remoteKey = getPhotoKey(inspectionId, id)
  // A rollback does not remove files, so the repeat of a photo that was since deleted must not write them again.
  if ((await findAppliedVersion(dependencies.database, id, user.id)) !== undefined) return remoteKey

  const files = await createPhotoFiles(await file.bytes(), MAX_PHOTO_EDGE_PIXELS)
  const edit = {
    id,
    inspectionId,
    kind: 'upload_photo',
    payload: { photoId: id, ...details },
    baseVersion: undefined,
    target: { recordKey: `photo:${id}` }
  }
  await runEdit(dependencies, user, edit, async ({ transaction, inspection }) => {
    if ((await transaction.$count(photos, eq(photos.inspectionId, inspectionId))) >= MAX_PHOTO_COUNT) {
      throw new ApiError('photo_limit_reached', `Inspection ${inspectionId} already has ${MAX_PHOTO_COUNT} photos`)
    }
    const { rowCount } = await transaction
      .insert(photos)
      .values({ ...photo, takenAt: new Date(photo.takenAt), authorId: user.id, remoteKey })
      .onConflictDoNothing()
    if (!rowCount) throw new ApiError('already_exists', `A photo with id ${id} already exists`)

    // Before the commit, so that an acknowledged photo always has its file.
    await writePhotoFiles(dependencies.mediaStore, remoteKey, files)
    return inspection.version
  })
  return remoteKey
}
