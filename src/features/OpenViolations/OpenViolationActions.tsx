import { appliesToInspectionType, SPACING } from '@placard/core'
import { useRouter } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import Repeat from 'lucide-react-native/icons/repeat'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { Row } from '@/components/Row'
import { getLibraryItem } from '@/database/queries/libraryItems'
import type { Inspection } from '@/domain/entities/records'
import { deleteCorrection } from '@/domain/useCases/corrections/deleteCorrection'
import { saveCorrection } from '@/domain/useCases/corrections/saveCorrection'
import { getViolationHref } from '@/features/InspectionDetail/routes'
import { useSignatureWarning } from '@/features/InspectionDetail/useSignatureWarning'
import { useAction } from '@/hooks/useAction'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { useServices } from '@/services'

import type { OpenViolationCheck } from './getOpenViolationChecks'

type OpenViolationActionsProps = { inspection: Inspection; check: OpenViolationCheck }

export function OpenViolationActions({
  inspection,
  check: { violation, correctedOn, isCitedAgain }
}: OpenViolationActionsProps): ReactElement {
  const { libraryItemId } = violation
  const router = useRouter()
  const { haptics } = useServices()
  const { runReportEdit, signatureDialog } = useSignatureWarning(inspection)
  const markCorrected = useAction(saveCorrection)
  const undoCorrection = useAction(deleteCorrection)
  const { data: libraryItem } = useLocalQuery(['libraryItem', libraryItemId], database =>
    getLibraryItem(database, libraryItemId)
  )

  const ids = { inspectionId: inspection.id, violationId: violation.id }
  const canCite = libraryItem?.active && appliesToInspectionType(libraryItem, inspection.typeId)
  const openEditor = () => router.navigate(getViolationHref(inspection.id, libraryItemId, 'cite_again'))

  function renderButtons(): ReactElement {
    if (correctedOn) {
      return (
        <Button
          label="Undo"
          variant="secondary"
          icon={Undo}
          isCompact
          onPress={() => runReportEdit(() => undoCorrection.run(ids))}
        />
      )
    }
    if (isCitedAgain)
      return (
        <Button
          label="Cited again · Edit"
          variant="secondary"
          icon={Repeat}
          isCompact
          isExpanded
          onPress={openEditor}
        />
      )

    return (
      <>
        {canCite ? (
          <Button label="Cite again" variant="secondary" icon={Repeat} isCompact isExpanded onPress={openEditor} />
        ) : null}
        <Button
          label="Mark corrected"
          variant="outline"
          icon={Check}
          isCompact
          isExpanded
          onPress={() => runReportEdit(() => markCorrected.run(ids, () => haptics.play('success')))}
        />
      </>
    )
  }

  return (
    <Row isWrapping style={styles.actions}>
      {renderButtons()}
      {signatureDialog}
    </Row>
  )
}

const styles = StyleSheet.create({ actions: { paddingTop: SPACING.xs } })
