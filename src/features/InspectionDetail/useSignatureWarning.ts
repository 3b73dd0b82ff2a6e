import { useState, type ReactNode } from 'react'

import { useConfirm } from '@/components/ConfirmDialog'
import type { Inspection } from '@/domain/entities/records'

type SignatureWarning = {
  /** Runs an edit that changes the report: at once, or after a confirmation when it removes a signature. */
  runReportEdit: (edit: () => void) => void
  signatureDialog: ReactNode
}

export function useSignatureWarning({ signature }: Pick<Inspection, 'signature'>): SignatureWarning {
  const { confirm, confirmDialog } = useConfirm()
  // One answer covers every keystroke until the edit is saved.
  const [confirmedSignedAt, setConfirmedSignedAt] = useState<string>()
  const needsConfirmation = signature !== null && signature.signedAt !== confirmedSignedAt

  async function confirmThenRun(edit: () => void): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Change the signed report?',
      message: `${getSignatureWarning({ signature })} You can ask again afterwards.`,
      confirmLabel: 'Change report',
      isDestructive: true
    })
    if (!isConfirmed) return
    setConfirmedSignedAt(signature?.signedAt)
    edit()
  }

  return {
    runReportEdit: edit => (needsConfirmation ? void confirmThenRun(edit) : edit()),
    signatureDialog: confirmDialog
  }
}

/** The sentence that says what a change to the report removes. Empty when there is no signature. */
export function getSignatureWarning({ signature }: Pick<Inspection, 'signature'>): string {
  if (!signature) return ''

  return signature.outcome === 'signed'
    ? `This removes the signature of ${signature.signerName}.`
    : 'This removes the record that the person in charge declined to sign.'
}
