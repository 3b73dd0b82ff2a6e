import { SPACING } from '@placard/core'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import { SyncBadge } from '@/components/StatusBadges'
import { Text } from '@/components/Text'
import type { InspectionDetail, LocalNote, LocalPhoto } from '@/database/queries/inspectionDetail'
import { getUserName } from '@/domain/entities/describeInspection'
import { formatTime, joinParts } from '@/utils/format'

import { PhotoImage } from './PhotoImage'
import { PhotoUploadBadge } from './PhotoUploadBadge'

type NoteCardProps = { detail: InspectionDetail; note: LocalNote; onPress: (() => void) | undefined }

export function NoteCard({ detail, note, onPress }: NoteCardProps): ReactElement {
  return (
    <Card onPress={onPress} testID="note-card">
      <Text>{note.text}</Text>
      <Footer text={joinParts(formatTime(note.createdAt), getUserName(detail.settings, note.authorId))}>
        <SyncBadge state={note.syncState} />
      </Footer>
    </Card>
  )
}

type PhotoCardProps = { detail: InspectionDetail; photo: LocalPhoto; isEditable: boolean; onPress: () => void }

export function PhotoCard({
  detail: { inspection, settings },
  photo,
  isEditable,
  onPress
}: PhotoCardProps): ReactElement {
  const codes = inspection.violations.filter(violation => violation.photoIds.includes(photo.id)).map(({ code }) => code)

  return (
    <Card isFlush onPress={onPress} testID="photo-card">
      <PhotoImage photo={photo} hasRoomForText style={styles.image} />
      <View style={styles.texts}>
        <Text color={photo.caption ? 'text' : 'textSecondary'}>
          {photo.caption ?? (isEditable ? 'Photo · tap to add a caption' : 'Photo')}
        </Text>
        <Footer text={joinParts(formatTime(photo.takenAt), getUserName(settings, photo.authorId), ...codes)}>
          <PhotoUploadBadge photo={photo} />
        </Footer>
      </View>
    </Card>
  )
}

function Footer({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <Row isWrapping>
      <Text variant="secondary" color="textSecondary" style={styles.footerText}>
        {text}
      </Text>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  image: { aspectRatio: 2, width: '100%' },
  texts: { gap: SPACING.sm, padding: 14 },
  footerText: { flexGrow: 1, flexShrink: 1 }
})
