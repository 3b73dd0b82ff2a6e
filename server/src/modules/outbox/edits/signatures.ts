import { isReportEdit, type InspectionEdit } from '@placard/core'
import { eq } from 'drizzle-orm'
import { signatures } from '../../../database/schema'
import { ApiError } from '../../../errors'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'

export async function saveSignature(
  { transaction, user, inspection }: EditContext,
  payload: OutboxPayload<'save_signature'>
): Promise<void> {
  if ((payload.outcome === 'signed') !== Boolean(payload.path)) {
    throw new ApiError(
      'invalid_request',
      `path must be given when outcome is signed and only then; outcome is ${payload.outcome}`
    )
  }
  const values = { ...payload, signedAt: new Date(payload.signedAt), authorId: user.id }
  await transaction
    .insert(signatures)
    .values({ ...values, inspectionId: inspection.id })
    .onConflictDoUpdate({ target: signatures.inspectionId, set: values })
}

export async function deleteSignature({ transaction, inspection }: EditContext): Promise<void> {
  await transaction.delete(signatures).where(eq(signatures.inspectionId, inspection.id))
}

/** A signature stands only under the report that the person saw. */
export async function removeOutdatedSignature(context: EditContext, edit: InspectionEdit): Promise<void> {
  if (isReportEdit(edit)) await deleteSignature(context)
}
