import { isReportEdit, type InspectionEdit } from '@placard/core'
import { eq, sql } from 'drizzle-orm'
import { definePreparedQuery } from '../../../database/connection'
import { signatures } from '../../../database/schema'
import { selectExcluded } from '../../../database/selectExcluded'
import { createPlaceholders } from '../../../database/sqlHelpers'
import { ApiError } from '../../../errors'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'

const SIGNATURE_COLUMNS = ['outcome', 'signerName', 'signerTitle', 'path', 'signedAt', 'authorId'] as const

const upsertSignature = definePreparedQuery(connection =>
  connection
    .insert(signatures)
    .values(createPlaceholders('inspectionId', ...SIGNATURE_COLUMNS))
    .onConflictDoUpdate({ target: signatures.inspectionId, set: selectExcluded(...SIGNATURE_COLUMNS) })
    .prepare('upsert_signature')
)

const deleteSignatureRow = definePreparedQuery(connection =>
  connection
    .delete(signatures)
    .where(eq(signatures.inspectionId, sql.placeholder('inspectionId')))
    .prepare('delete_signature')
)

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
  await upsertSignature(transaction).execute({
    ...payload,
    inspectionId: inspection.id,
    signedAt: new Date(payload.signedAt),
    authorId: user.id
  })
}

export async function deleteSignature({ transaction, inspection }: EditContext): Promise<void> {
  await deleteSignatureRow(transaction).execute({ inspectionId: inspection.id })
}

/** A signature stands only under the report that the person saw. */
export async function removeOutdatedSignature(context: EditContext, edit: InspectionEdit): Promise<void> {
  if (isReportEdit(edit)) await deleteSignature(context)
}
