import { and, arrayContains, eq, sql, type SQL } from 'drizzle-orm'
import { photos, violations } from '../../../database/schema'
import { ApiError } from '../../../errors'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'
import { removeOutdatedSignature } from './signatures'

function matchPhoto({ inspection }: EditContext, photoId: string): SQL | undefined {
  return and(eq(photos.id, photoId), eq(photos.inspectionId, inspection.id))
}

function matchLinkingViolations({ inspection }: EditContext, photoId: string): SQL | undefined {
  return and(eq(violations.inspectionId, inspection.id), arrayContains(violations.photoIds, [photoId]))
}

export async function setPhotoCaption(
  context: EditContext,
  { photoId, caption }: OutboxPayload<'set_photo_caption'>
): Promise<void> {
  const { rowCount } = await context.transaction.update(photos).set({ caption }).where(matchPhoto(context, photoId))
  if (!rowCount) throw new ApiError('unknown_reference', `photoId ${photoId} is not a photo of this inspection`)

  const linkCount = await context.transaction.$count(violations, matchLinkingViolations(context, photoId))
  await removeOutdatedSignature(context, { kind: 'set_photo_caption', isPhotoLinked: linkCount > 0 })
}

/** A GPS fix that arrives after its photo was deleted has no effect. */
export async function setPhotoLocation(
  context: EditContext,
  { photoId, lat, lon }: OutboxPayload<'set_photo_location'>
): Promise<void> {
  await context.transaction.update(photos).set({ lat, lon }).where(matchPhoto(context, photoId))
}

export async function deletePhoto(context: EditContext, { photoId }: OutboxPayload<'delete_photo'>): Promise<void> {
  await context.transaction.delete(photos).where(matchPhoto(context, photoId))
  const { rowCount: linkCount } = await context.transaction
    .update(violations)
    .set({ photoIds: sql`array_remove(${violations.photoIds}, ${photoId})` })
    .where(matchLinkingViolations(context, photoId))
  await removeOutdatedSignature(context, { kind: 'delete_photo', isPhotoLinked: Boolean(linkCount) })
}
