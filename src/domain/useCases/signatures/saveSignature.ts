import { MAX_SHORT_TEXT_LENGTH, MAX_SIGNATURE_PATH_LENGTH } from '@placard/core'
import isMatch from 'lodash/isMatch'

import { checkTextLength } from '../../entities/editValidation'
import { AppError } from '../../entities/errors'
import type { Signature } from '../../entities/records'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export type SaveSignatureInput = Omit<Signature, 'signedAt'> & { inspectionId: string }

/** Records the signature of the person in charge on a completed inspection, or that they declined. */
export async function saveSignature(dependencies: EditDependencies, input: SaveSignatureInput): Promise<void> {
  const { inspectionId, outcome } = input
  const path = outcome === 'signed' ? input.path : null
  if (outcome === 'signed' && (!path || path.length > MAX_SIGNATURE_PATH_LENGTH)) {
    throw new AppError(
      'invalid_signature',
      `path has ${path?.length ?? 0} characters; expected 1 to ${MAX_SIGNATURE_PATH_LENGTH}`
    )
  }
  const content = {
    outcome,
    path,
    signerName: checkTextLength('signerName', input.signerName.trim(), MAX_SHORT_TEXT_LENGTH),
    signerTitle: checkTextLength('signerTitle', input.signerTitle.trim(), MAX_SHORT_TEXT_LENGTH)
  }

  await editInspection(dependencies, inspectionId, async ({ inspection, now, enqueueEdit }) => {
    if (inspection.signature && isMatch(inspection.signature, content)) return
    if (inspection.status !== 'completed') {
      throw new AppError(
        'invalid_transition',
        `inspectionId ${inspectionId} has status ${inspection.status}; expected completed`
      )
    }

    await enqueueEdit({ kind: 'save_signature', payload: { ...content, signedAt: now } })
  })
}
