import { MAX_SHORT_TEXT_LENGTH } from '@placard/core'

import { checkOptionalText } from '../../entities/editValidation'
import { AppError } from '../../entities/errors'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export type SetPhotoCaptionInput = { inspectionId: string; photoId: string; caption: string | null }

export async function setPhotoCaption(dependencies: EditDependencies, input: SetPhotoCaptionInput): Promise<void> {
  const { inspectionId, photoId } = input
  const caption = checkOptionalText('caption', input.caption, MAX_SHORT_TEXT_LENGTH)

  await editInspection(dependencies, inspectionId, async ({ inspection, enqueueEdit }) => {
    if (!inspection.photos.some(photo => photo.id === photoId)) {
      throw new AppError('not_found', `photoId ${photoId} is not on inspectionId ${inspectionId}`)
    }

    await enqueueEdit({ kind: 'set_photo_caption', payload: { photoId, caption } })
  })
}
