import { getViolationId } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { fieldValues, libraryItems, photos, violations } from '../../../database/schema'
import { ApiError } from '../../../errors'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'
import { removeOutdatedSignature } from './signatures'

async function filterKnownPhotoIds({ transaction, inspection }: EditContext, photoIds: string[]): Promise<string[]> {
  if (photoIds.length === 0) return []
  const knownPhotos = await transaction
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.inspectionId, inspection.id))
  return [...new Set(photoIds)].filter(photoId => knownPhotos.some(photo => photo.id === photoId))
}

/** An item that was deactivated meanwhile is accepted, because the inspector cited it while it was active. */
export async function saveViolation(context: EditContext, payload: OutboxPayload<'save_violation'>): Promise<void> {
  const { transaction, user, inspection } = context
  const [item] = await transaction
    .select()
    .from(libraryItems)
    .where(and(eq(libraryItems.id, payload.libraryItemId), eq(libraryItems.agencyId, inspection.agencyId)))
  if (!item)
    throw new ApiError('unknown_reference', `libraryItemId ${payload.libraryItemId} is not in this agency's library`)

  const { code, title, category, points, citation, cersViolationType } = item
  const values = { ...payload, photoIds: await filterKnownPhotoIds(context, payload.photoIds), authorId: user.id }
  await transaction
    .insert(violations)
    .values({
      ...values,
      id: getViolationId(inspection.id, item.id),
      inspectionId: inspection.id,
      code,
      title,
      category,
      points,
      citation,
      cersViolationType
    })
    .onConflictDoUpdate({ target: violations.id, set: values })
  await removeOutdatedSignature(context, { kind: 'save_violation' })
}

export async function deleteViolation(
  context: EditContext,
  { libraryItemId }: OutboxPayload<'delete_violation'>
): Promise<void> {
  const { transaction, inspection } = context
  const violationId = getViolationId(inspection.id, libraryItemId)
  await transaction
    .delete(fieldValues)
    .where(and(eq(fieldValues.inspectionId, inspection.id), eq(fieldValues.recordId, violationId)))
  await transaction.delete(violations).where(eq(violations.id, violationId))
  await removeOutdatedSignature(context, { kind: 'delete_violation' })
}
