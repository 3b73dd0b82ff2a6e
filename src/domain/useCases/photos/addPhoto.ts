import { MAX_PHOTO_COUNT, MAX_SHORT_TEXT_LENGTH } from '@placard/core'

import { insertPhotoFile } from '@/database/queries/photoFiles'

import { checkOptionalText } from '../../entities/editValidation'
import { AppError } from '../../entities/errors'
import { getPhotoPath } from '../../entities/userFiles'
import type { Coordinates } from '../../ports/LocationProvider'
import type { EditDependencies, UserDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export type AddPhotoInput = {
  inspectionId: string
  photoId: string
  /** The compressed temporary file, which is moved into the documents directory. */
  sourceUri: string
  caption: string | null
  coordinates: Coordinates | null
}

export async function addPhoto(
  dependencies: EditDependencies & Pick<UserDependencies, 'fileStore'>,
  { inspectionId, photoId, sourceUri, caption, coordinates }: AddPhotoInput
): Promise<void> {
  await editInspection(dependencies, inspectionId, async ({ inspection, now, transaction, enqueueEdit }) => {
    if (inspection.photos.some(photo => photo.id === photoId)) return
    if (inspection.photos.length >= MAX_PHOTO_COUNT) {
      throw new AppError('photo_limit_reached', `inspectionId ${inspectionId} already has ${MAX_PHOTO_COUNT} photos`)
    }

    const localUri = getPhotoPath(dependencies.userId, photoId)
    await enqueueEdit({
      kind: 'upload_photo',
      payload: {
        photoId,
        takenAt: now,
        caption: checkOptionalText('caption', caption, MAX_SHORT_TEXT_LENGTH),
        lat: coordinates?.lat ?? null,
        lon: coordinates?.lon ?? null
      }
    })
    await insertPhotoFile(transaction, { photoId, inspectionId, localUri })
    // After the checks and before the commit: a refused photo leaves no file, and no committed row lacks one.
    await dependencies.fileStore.moveFile(sourceUri, localUri)
  })
}
