import { MAX_SHORT_TEXT_LENGTH, type SignatureOutcome } from '@placard/core'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useState, type ReactElement } from 'react'

import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Field } from '@/components/Field'
import { Row } from '@/components/Row'
import { Sheet } from '@/components/Sheet'
import { TextField } from '@/components/TextField'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import { saveSignature } from '@/domain/useCases/signatures/saveSignature'
import { useAction } from '@/hooks/useAction'
import { useDraft } from '@/hooks/useDraft'
import { useServices } from '@/services'

import { SignaturePad } from './SignaturePad'

type Signer = { signerName: string; signerTitle: string }

const NO_SIGNER: Signer = { signerName: '', signerTitle: '' }

type SignatureSheetProps = { inspectionId: string; outcome: SignatureOutcome; onClose: () => void }

export function SignatureSheet({ inspectionId, outcome, onClose }: SignatureSheetProps): ReactElement {
  const { haptics } = useServices()
  // The name and title are kept for signing again. The drawing is not: it must never reach a changed report.
  const { draft, setDraft } = useDraft<Signer>(DRAFT_KEYS.signature(inspectionId))
  const [path, setPath] = useState('')
  const [hasTriedSaving, setHasTriedSaving] = useState(false)
  const save = useAction(saveSignature)

  const signer = draft ?? NO_SIGNER
  const isSigning = outcome === 'signed'
  const lacksName = isSigning && signer.signerName.trim() === ''
  const lacksPath = isSigning && path === ''
  const changeSigner = (changes: Partial<Signer>) => setDraft(current => ({ ...NO_SIGNER, ...current, ...changes }))

  function saveOutcome(): void {
    setHasTriedSaving(true)
    if (lacksName || lacksPath) return haptics.play('error')

    save.run({ inspectionId, outcome, path, ...signer }, () => {
      haptics.play('success')
      onClose()
    })
  }

  return (
    <Sheet
      title={isSigning ? 'Sign the report' : 'Declined to sign'}
      subtitle={isSigning ? 'It shows that you received it.' : 'The report says that the person in charge declined.'}
      hasUnsavedInput={path !== ''}
      onClose={onClose}
      footer={
        <Row isWrapping>
          {isSigning ? (
            <Button
              label="Clear"
              variant="secondary"
              isExpandedWhenAlone
              isDisabled={lacksPath}
              onPress={() => setPath('')}
            />
          ) : null}
          <Button label={isSigning ? 'Save signature' : 'Record as declined'} isExpanded onPress={saveOutcome} />
        </Row>
      }
    >
      <TextField
        label="Name"
        isRequired={isSigning}
        error={hasTriedSaving && lacksName ? 'Enter your name.' : null}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        value={signer.signerName}
        onChangeText={signerName => changeSigner({ signerName })}
      />
      <TextField
        label="Title"
        placeholder="Such as owner or manager"
        autoCapitalize="words"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        value={signer.signerTitle}
        onChangeText={signerTitle => changeSigner({ signerTitle })}
      />
      {isSigning ? (
        <Field label="Sign with a finger" error={hasTriedSaving && lacksPath ? 'Sign in the box.' : null}>
          <SignaturePad path={path} onChange={setPath} />
        </Field>
      ) : null}
      {save.errorMessage ? <Banner variant="card" tone="danger" icon={CircleAlert} title={save.errorMessage} /> : null}
    </Sheet>
  )
}
