import { MAX_LONG_TEXT_LENGTH } from '@placard/core'

import { checkOptionalText } from '../../entities/editValidation'
import { AppError } from '../../entities/errors'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

/** The caller creates `noteId` once for each draft, so that saving the draft twice makes one note. */
export type SaveNoteInput = { inspectionId: string; noteId: string; text: string }

export async function saveNote(dependencies: EditDependencies, input: SaveNoteInput): Promise<void> {
  const { inspectionId, noteId } = input
  const text = checkOptionalText('text', input.text, MAX_LONG_TEXT_LENGTH)
  if (text === null) throw new AppError('empty_text', `text of noteId ${noteId} is blank`)

  await editInspection(dependencies, inspectionId, ({ inspection, now, enqueueEdit }) => {
    const createdAt = inspection.notes.find(note => note.id === noteId)?.createdAt ?? now
    return enqueueEdit({ kind: 'save_note', payload: { noteId, text, createdAt } })
  })
}
