import { MAX_LONG_TEXT_LENGTH } from '@placard/core'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { useConfirm } from '@/components/ConfirmDialog'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import type { Note } from '@/domain/entities/records'
import { deleteNote } from '@/domain/useCases/notes/deleteNote'
import { saveNote } from '@/domain/useCases/notes/saveNote'
import { useAction } from '@/hooks/useAction'
import { formatTime } from '@/utils/format'

import { TextEditSheet } from './TextEditSheet'

export function NoteSheet({ note, onClose }: { note: Note; onClose: () => void }): ReactElement {
  const { confirm, confirmDialog } = useConfirm()
  const save = useAction(saveNote)
  const remove = useAction(deleteNote)
  const ids = { inspectionId: note.inspectionId, noteId: note.id }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this note?',
      message: `The note from ${formatTime(note.createdAt)} is deleted for everyone.`,
      confirmLabel: 'Delete note',
      isDestructive: true
    })
    if (isConfirmed) remove.run(ids, onClose)
  }

  return (
    <TextEditSheet
      title="Edit note"
      label="Note"
      savedText={note.text}
      draftKey={DRAFT_KEYS.note(note.id)}
      maxLength={MAX_LONG_TEXT_LENGTH}
      errorMessage={save.errorMessage ?? remove.errorMessage}
      onSave={(text, onSaved) => save.run({ ...ids, text }, onSaved)}
      onClose={onClose}
      secondaryAction={
        <>
          <Button
            label="Delete"
            variant="secondary"
            isExpandedWhenAlone
            icon={Trash}
            onPress={() => void confirmDeletion()}
          />
          {confirmDialog}
        </>
      }
    />
  )
}
