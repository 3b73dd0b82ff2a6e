import { MAX_LONG_TEXT_LENGTH } from '@placard/core'
import type { Context } from 'hono'
import { z } from 'zod'
import { ApiError } from '../../errors'
import { createPhotoFiles, type PhotoFiles } from '../../modules/photos/photoFiles'
import {
  MAX_PROOF_PHOTO_BYTES,
  MAX_PROOF_PHOTO_COUNT,
  MAX_PROOF_PHOTO_EDGE_PIXELS
} from '../../modules/proofs/proofLimits'
import { addFormError, formatNumber, parseForm, type ParsedForm } from '../components'
import { PHOTO_LIMIT_TEXT } from './ProofPage'

export const PHOTO_LIMIT_ERROR = `Choose ${PHOTO_LIMIT_TEXT}.`
const MISSING_STATEMENT_ERROR = 'Describe what you did to correct the violation.'

const StatementSchema = z.object({
  statement: z
    .string(MISSING_STATEMENT_ERROR)
    .trim()
    .min(1, MISSING_STATEMENT_ERROR)
    .max(MAX_LONG_TEXT_LENGTH, `Shorten your statement to ${formatNumber(MAX_LONG_TEXT_LENGTH)} characters or fewer.`)
})

export async function parseProofForm(
  context: Context
): Promise<ParsedForm<{ statement: string; photos: PhotoFiles[] }>> {
  const { data, form } = await parseForm(context, StatementSchema)
  const refusePhotos = (message: string) => ({ data: undefined, form: addFormError(form, 'photos', message) })

  // A file input with nothing chosen posts one file without a name.
  const files = (await context.req.formData())
    .getAll('photos')
    .filter(entry => entry instanceof File)
    .filter(file => file.name !== '')
  if (!data) return files.length > 0 ? refusePhotos('Choose your photos again.') : { data, form }
  if (files.length > MAX_PROOF_PHOTO_COUNT || files.some(file => file.size > MAX_PROOF_PHOTO_BYTES)) {
    return refusePhotos(PHOTO_LIMIT_ERROR)
  }

  const photos: PhotoFiles[] = []
  for (const file of files) {
    try {
      photos.push(await createPhotoFiles(await file.bytes(), MAX_PROOF_PHOTO_EDGE_PIXELS))
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      const maxEdge = formatNumber(MAX_PROOF_PHOTO_EDGE_PIXELS)
      return refusePhotos(`“${file.name}” is not a JPEG or PNG photo of up to ${maxEdge} pixels a side.`)
    }
  }
  return { data: { ...data, photos }, form }
}
