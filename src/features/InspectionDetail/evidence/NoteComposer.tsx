import { MAX_LONG_TEXT_LENGTH, MIN_TOUCH_TARGET } from '@placard/core'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Camera from 'lucide-react-native/icons/camera'
import ImageIcon from 'lucide-react-native/icons/image'
import type { ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { ActionBar } from '@/components/Screen'
import { TextField } from '@/components/TextField'
import { DRAFT_KEYS, type NoteDraft } from '@/domain/entities/draftKeys'
import { saveNote } from '@/domain/useCases/notes/saveNote'
import { useAction } from '@/hooks/useAction'
import { useDraft } from '@/hooks/useDraft'
import { useServices } from '@/services'

import { usePhotoCapture } from './usePhotoCapture'

/** The id belongs to the draft, so that saving it twice makes one note. */
export function NoteComposer({ inspectionId }: { inspectionId: string }): ReactElement {
  const { crypto, haptics } = useServices()
  const { draft, setDraft } = useDraft<NoteDraft>(DRAFT_KEYS.newNote(inspectionId))
  const { capture, isCapturing, notice } = usePhotoCapture({ inspectionId })
  const save = useAction(saveNote)

  function changeText(text: string): void {
    const noteId = draft?.noteId ?? crypto.createUuid()
    setDraft(() => (text ? { noteId, text } : null))
  }

  function saveDraftAsNote(note: NoteDraft): void {
    // Before the draft is cleared: on blur, iOS applies a pending autocorrection, which would bring the text back.
    Keyboard.dismiss()
    save.run({ inspectionId, ...note }, () => {
      setDraft(() => null)
      haptics.play('success')
    })
  }

  return (
    <ActionBar>
      {notice}
      <View style={styles.field}>
        <TextField
          label="Add a note"
          isLabelHidden
          placeholder="Add a note"
          multiline
          numberOfLines={draft ? undefined : 1}
          maxLength={MAX_LONG_TEXT_LENGTH}
          value={draft?.text ?? ''}
          onChangeText={changeText}
          // The draft is cleared after the save, along with anything typed meanwhile.
          readOnly={save.isPending}
          style={draft ? styles.filledInput : styles.emptyInput}
        />
      </View>
      {draft?.text.trim() ? (
        <IconButton icon={ArrowUp} label="Save note" variant="primary" onPress={() => saveDraftAsNote(draft)} />
      ) : (
        <IconButton
          icon={ImageIcon}
          label="Choose from gallery"
          variant="secondary"
          isDisabled={isCapturing}
          onPress={() => capture('gallery')}
        />
      )}
      <IconButton
        icon={Camera}
        label="Take a photo"
        variant={draft ? 'secondary' : 'primary'}
        isDisabled={isCapturing}
        onPress={() => capture('camera')}
      />
    </ActionBar>
  )
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  emptyInput: { minHeight: MIN_TOUCH_TARGET },
  filledInput: { maxHeight: 160 }
})
