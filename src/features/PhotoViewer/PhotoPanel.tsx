import { MAX_SHORT_TEXT_LENGTH, SPACING } from '@placard/core'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { useConfirm } from '@/components/ConfirmDialog'
import { Row } from '@/components/Row'
import { ActionBar } from '@/components/Screen'
import { Text } from '@/components/Text'
import type { LocalPhoto } from '@/database/queries/inspectionDetail'
import { getUserName } from '@/domain/entities/describeInspection'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import { deletePhoto } from '@/domain/useCases/photos/deletePhoto'
import { setPhotoCaption } from '@/domain/useCases/photos/setPhotoCaption'
import { PhotoUploadBadge } from '@/features/InspectionDetail/evidence/PhotoUploadBadge'
import { TextEditSheet } from '@/features/InspectionDetail/evidence/TextEditSheet'
import type { InspectionProps } from '@/features/InspectionDetail/InspectionLoader'
import { getSignatureWarning } from '@/features/InspectionDetail/useSignatureWarning'
import { useAction } from '@/hooks/useAction'
import { useServices } from '@/services'
import { formatTimestamp, joinParts } from '@/utils/format'

type PhotoPanelProps = InspectionProps & { photo: LocalPhoto; onDeleted: () => void }

/** The caption, origin and actions below the photo. */
export function PhotoPanel({
  detail: { inspection, settings },
  isEditable,
  photo,
  onDeleted
}: PhotoPanelProps): ReactElement {
  const { clock } = useServices()
  const { confirm, confirmDialog } = useConfirm()
  const [isCaptionOpen, setIsCaptionOpen] = useState(false)
  const saveCaption = useAction(setPhotoCaption)
  const remove = useAction(deletePhoto)

  const ids = { inspectionId: inspection.id, photoId: photo.id }
  const linkedCodes = inspection.violations
    .filter(({ photoIds }) => photoIds.includes(photo.id))
    .map(({ code }) => code)
  const isOnReport = linkedCodes.length > 0
  const signatureWarning = isOnReport ? getSignatureWarning(inspection) : ''
  const position =
    photo.lat !== null && photo.lon !== null ? `${photo.lat.toFixed(5)}, ${photo.lon.toFixed(5)}` : 'No location'

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message:
        `It is deleted from the inspection${isOnReport ? ` and from ${linkedCodes.join(', ')}` : ''}. ${signatureWarning}`.trim(),
      confirmLabel: 'Delete photo',
      isDestructive: true
    })
    if (isConfirmed) remove.run(ids, onDeleted)
  }

  return (
    <ActionBar>
      <ScrollView style={styles.details} contentContainerStyle={styles.detailsContent}>
        {photo.caption ? <Text>{photo.caption}</Text> : null}
        <Text variant="secondary" color="textSecondary">
          {joinParts(formatTimestamp(photo.takenAt, clock.now()), getUserName(settings, photo.authorId), position)}
        </Text>
        <Row isWrapping>
          <PhotoUploadBadge photo={photo} />
          {linkedCodes.map(code => (
            <Badge key={code} tone="accent" label={code} />
          ))}
        </Row>
      </ScrollView>
      {isEditable ? (
        <>
          <Button
            label="Delete"
            variant="secondary"
            icon={Trash}
            isExpandedWhenAlone
            onPress={() => void confirmDeletion()}
          />
          <Button
            label={photo.caption ? 'Edit caption' : 'Add a caption'}
            icon={Pencil}
            isExpanded
            onPress={() => setIsCaptionOpen(true)}
          />
        </>
      ) : null}
      {isCaptionOpen ? (
        <TextEditSheet
          title="Photo caption"
          label="Caption"
          hint={isOnReport ? `The owner sees this caption on the report. ${signatureWarning}`.trim() : undefined}
          savedText={photo.caption ?? ''}
          draftKey={DRAFT_KEYS.caption(photo.id)}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          errorMessage={saveCaption.errorMessage}
          onSave={(caption, onSaved) => saveCaption.run({ ...ids, caption }, onSaved)}
          onClose={() => setIsCaptionOpen(false)}
        />
      ) : null}
      {confirmDialog}
    </ActionBar>
  )
}

const styles = StyleSheet.create({
  details: { maxHeight: 180, width: '100%' },
  detailsContent: { gap: SPACING.sm, paddingBottom: SPACING.xs }
})
