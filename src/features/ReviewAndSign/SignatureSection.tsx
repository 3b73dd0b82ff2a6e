import type { ReportSignature, SignatureOutcome } from '@placard/core'
import PenLine from 'lucide-react-native/icons/pen-line'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useConfirm } from '@/components/ConfirmDialog'
import { Row } from '@/components/Row'
import { SectionLabel } from '@/components/SectionLabel'
import { Text } from '@/components/Text'
import { deleteSignature } from '@/domain/useCases/signatures/deleteSignature'
import { useAction } from '@/hooks/useAction'
import { joinParts } from '@/utils/format'

import { SignatureImage } from './SignatureImage'
import { SignatureSheet } from './SignatureSheet'

type SignatureSectionProps = { inspectionId: string; signature: ReportSignature | null; canSign: boolean }

export function SignatureSection({ inspectionId, signature, canSign }: SignatureSectionProps): ReactElement {
  const { confirm, confirmDialog } = useConfirm()
  const [outcome, setOutcome] = useState<SignatureOutcome | null>(null)
  const remove = useAction(deleteSignature)

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove from the report?',
      message: 'The report goes out unsigned unless the person in charge signs again.',
      confirmLabel: 'Remove',
      isDestructive: true
    })
    if (isConfirmed) remove.run({ inspectionId })
  }

  return (
    <>
      <SectionLabel label="Person in charge" />
      {signature ? (
        <Card>
          {signature.outcome === 'signed' ? (
            <SignatureImage path={signature.path} label={`Signature of ${signature.name}`} />
          ) : null}
          <Row>
            <View style={{ flex: 1 }}>
              <Text weight={600}>
                {signature.outcome === 'signed'
                  ? `Signed by ${signature.name}`
                  : joinParts('Declined to sign', signature.name)}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {joinParts(signature.title, signature.recordedAt)}
              </Text>
            </View>
            {canSign ? (
              <Button
                label="Remove"
                accessibilityLabel="Remove signature"
                variant="dangerText"
                isCompact
                onPress={() => void confirmRemoval()}
              />
            ) : null}
          </Row>
        </Card>
      ) : (
        <Card>
          <Text color="textSecondary">
            {canSign
              ? 'Signing is optional. It shows that the report was received, not that they agree with it.'
              : 'Not signed'}
          </Text>
          {canSign ? (
            <Row isWrapping>
              <Button
                label="Declined to sign"
                variant="secondary"
                isCompact
                isExpanded
                onPress={() => setOutcome('declined')}
              />
              <Button
                label="Sign"
                variant="outline"
                icon={PenLine}
                isCompact
                isExpanded
                onPress={() => setOutcome('signed')}
              />
            </Row>
          ) : null}
        </Card>
      )}
      {outcome ? (
        <SignatureSheet inspectionId={inspectionId} outcome={outcome} onClose={() => setOutcome(null)} />
      ) : null}
      {confirmDialog}
    </>
  )
}
