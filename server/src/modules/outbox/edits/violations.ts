import { getViolationId } from '@placard/core'
import { and, eq, sql } from 'drizzle-orm'
import { definePreparedQuery } from '../../../database/connection'
import { fieldValues, libraryItems, photos, violations } from '../../../database/schema'
import { selectExcluded } from '../../../database/selectExcluded'
import { createPlaceholders } from '../../../database/sqlHelpers'
import { ApiError } from '../../../errors'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'
import { removeOutdatedSignature } from './signatures'

const COPIED_COLUMNS = ['code', 'title', 'category', 'points', 'citation', 'cersViolationType'] as const
const EDITED_COLUMNS = [
  'severity',
  'status',
  'comment',
  'correctiveAction',
  'correctBy',
  'photoIds',
  'authorId'
] as const

const selectLibraryItem = definePreparedQuery(connection =>
  connection
    .select()
    .from(libraryItems)
    .where(and(eq(libraryItems.id, sql.placeholder('id')), eq(libraryItems.agencyId, sql.placeholder('agencyId'))))
    .prepare('select_library_item')
)

const upsertViolation = definePreparedQuery(connection =>
  connection
    .insert(violations)
    .values(createPlaceholders('id', 'inspectionId', 'libraryItemId', ...COPIED_COLUMNS, ...EDITED_COLUMNS))
    .onConflictDoUpdate({ target: violations.id, set: selectExcluded(...EDITED_COLUMNS) })
    .prepare('upsert_violation')
)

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
  const [item] = await selectLibraryItem(transaction).execute({
    id: payload.libraryItemId,
    agencyId: inspection.agencyId
  })
  if (!item)
    throw new ApiError('unknown_reference', `libraryItemId ${payload.libraryItemId} is not in this agency's library`)

  await upsertViolation(transaction).execute({
    ...item,
    ...payload,
    id: getViolationId(inspection.id, item.id),
    inspectionId: inspection.id,
    photoIds: await filterKnownPhotoIds(context, payload.photoIds),
    authorId: user.id
  })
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
