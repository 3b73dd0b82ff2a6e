import { and, eq } from 'drizzle-orm'
import { notes } from '../../../database/schema'
import { ApiError } from '../../../errors'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'

export async function saveNote(
  { transaction, user, inspection }: EditContext,
  { noteId, text, createdAt }: OutboxPayload<'save_note'>
): Promise<void> {
  const { rowCount } = await transaction
    .insert(notes)
    .values({ id: noteId, inspectionId: inspection.id, authorId: user.id, text, createdAt: new Date(createdAt) })
    .onConflictDoUpdate({
      target: notes.id,
      set: { text, authorId: user.id },
      setWhere: eq(notes.inspectionId, inspection.id)
    })
  if (!rowCount) throw new ApiError('already_exists', `noteId ${noteId} belongs to another inspection`)
}

export async function deleteNote(
  { transaction, inspection }: EditContext,
  { noteId }: OutboxPayload<'delete_note'>
): Promise<void> {
  await transaction.delete(notes).where(and(eq(notes.id, noteId), eq(notes.inspectionId, inspection.id)))
}
