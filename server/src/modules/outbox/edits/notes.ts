import { and, eq, sql } from 'drizzle-orm'
import { definePreparedQuery } from '../../../database/connection'
import { notes } from '../../../database/schema'
import { selectExcluded } from '../../../database/selectExcluded'
import { createPlaceholders } from '../../../database/sqlHelpers'
import { ApiError } from '../../../errors'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'

const upsertNote = definePreparedQuery(connection =>
  connection
    .insert(notes)
    .values(createPlaceholders('id', 'inspectionId', 'authorId', 'text', 'createdAt'))
    .onConflictDoUpdate({
      target: notes.id,
      set: selectExcluded('text', 'authorId'),
      setWhere: eq(notes.inspectionId, sql`excluded.inspection_id`)
    })
    .prepare('upsert_note')
)

export async function saveNote(
  { transaction, user, inspection }: EditContext,
  { noteId, text, createdAt }: OutboxPayload<'save_note'>
): Promise<void> {
  const { rowCount } = await upsertNote(transaction).execute({
    id: noteId,
    inspectionId: inspection.id,
    authorId: user.id,
    text,
    createdAt: new Date(createdAt)
  })
  if (!rowCount) throw new ApiError('already_exists', `noteId ${noteId} belongs to another inspection`)
}

export async function deleteNote(
  { transaction, inspection }: EditContext,
  { noteId }: OutboxPayload<'delete_note'>
): Promise<void> {
  await transaction.delete(notes).where(and(eq(notes.id, noteId), eq(notes.inspectionId, inspection.id)))
}
