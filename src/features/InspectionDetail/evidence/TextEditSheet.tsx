import type { ReactElement, ReactNode } from 'react'

import { Button } from '@/components/Button'
import { Row } from '@/components/Row'
import { Sheet } from '@/components/Sheet'
import { TextField } from '@/components/TextField'
import { useDraft } from '@/hooks/useDraft'

type TextEditSheetProps = {
  title: string
  label: string
  hint?: string
  savedText: string
  draftKey: string
  maxLength: number
  errorMessage: string | null
  /** Calls `onSaved` once `text` is stored. */
  onSave: (text: string, onSaved: () => void) => void
  onClose: () => void
  /** Stands before the Save button. */
  secondaryAction?: ReactNode
}

/** Edits one text. If the app is killed, what was typed is there the next time the sheet opens. */
export function TextEditSheet({
  title,
  label,
  hint,
  savedText,
  draftKey,
  maxLength,
  errorMessage,
  onSave,
  onClose,
  secondaryAction
}: TextEditSheetProps): ReactElement {
  const { draft, setDraft } = useDraft<string>(draftKey)
  const text = draft ?? savedText

  function finish(): void {
    setDraft(() => null)
    onClose()
  }

  return (
    <Sheet
      title={title}
      hasUnsavedInput={text !== savedText}
      onClose={finish}
      footer={
        <Row isWrapping>
          {secondaryAction}
          <Button label="Save" isExpanded onPress={() => onSave(text, finish)} />
        </Row>
      }
    >
      <TextField
        label={label}
        isLabelHidden
        hint={hint}
        error={errorMessage}
        autoFocus
        multiline
        maxLength={maxLength}
        value={text}
        onChangeText={nextText => setDraft(() => nextText)}
      />
    </Sheet>
  )
}
