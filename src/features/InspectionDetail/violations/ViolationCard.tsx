import { formatCount, isCitedViolation, type ReportDetail } from '@placard/core'
import Calendar from 'lucide-react-native/icons/calendar'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Row'
import { SeverityBadge, ViolationStatusBadge } from '@/components/StatusBadges'
import { Text } from '@/components/Text'
import type { LocalPhoto } from '@/database/queries/inspectionDetail'
import type { PastViolation } from '@/domain/entities/records'
import { useToday } from '@/hooks/useToday'
import { formatShortDate, joinParts } from '@/utils/format'

import { PhotoThumbnail } from '../evidence/PhotoThumbnail'

const PHOTO_SIZE = 56

type ViolationCardProps = {
  /** `correctedOn` exists only on a violation of an earlier inspection. */
  violation: Omit<PastViolation, 'correctedOn'> & { correctedOn?: string | null }
  /** They do not open the viewer, where an owner who holds the phone to sign could reach unlinked photos. */
  photos?: LocalPhoto[]
  fields?: ReportDetail[]
  /** Follows the severity and status badges. */
  badges?: ReactNode
  /** Makes the card a summary that opens the editor. Without it the card shows every detail. */
  onPress?: () => void
  children?: ReactNode
}

export function ViolationCard({
  violation,
  photos = [],
  fields = [],
  badges,
  onPress,
  children
}: ViolationCardProps): ReactElement {
  const { code, title, status, comment, correctiveAction, correctBy, correctedOn } = violation
  const today = useToday()
  const dueDate = status === 'out' && !correctedOn ? correctBy : null
  const isOverdue = dueDate !== null && dueDate < today && correctedOn === null
  const dueColor = isOverdue ? 'danger' : 'textSecondary'
  const details = onPress
    ? []
    : [{ label: 'Corrective action', text: correctiveAction }, ...fields].filter(({ text }) => text)

  return (
    <Card onPress={onPress} testID="violation-card">
      <Row style={styles.heading}>
        <Text variant="secondary" weight={500} color="textSecondary" style={styles.fill}>
          {joinParts(code, violation.category)}
        </Text>
        {isCitedViolation(violation) && violation.points > 0 ? (
          <Text weight={600}>{formatCount(violation.points, 'pt')}</Text>
        ) : null}
      </Row>
      <Text variant="cardTitle">{title}</Text>
      <Row isWrapping>
        <SeverityBadge severity={violation.severity} />
        {correctedOn ? (
          <Badge tone="success" label={`Corrected ${formatShortDate(correctedOn, today)}`} />
        ) : (
          <ViolationStatusBadge status={status} />
        )}
        {violation.isRepeat ? <Badge icon={Repeat} label="Repeat" /> : null}
        {badges}
      </Row>
      {comment ? (
        <Text variant="secondary" color="textSecondary" numberOfLines={onPress ? 3 : undefined}>
          {comment}
        </Text>
      ) : null}
      {details.map(({ label, text }, index) => (
        <View key={index}>
          <Text variant="secondary" weight={600}>
            {label}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {text}
          </Text>
        </View>
      ))}
      {photos.length > 0 || dueDate ? (
        <Row isWrapping>
          {photos.map(photo => (
            <PhotoThumbnail key={photo.id} photo={photo} size={PHOTO_SIZE} />
          ))}
          {dueDate ? (
            <Row style={[styles.shrinking, photos.length > 0 && styles.trailing]}>
              <Icon icon={Calendar} color={dueColor} size={16} />
              <Text variant="secondary" weight={500} color={dueColor} style={styles.shrinking}>
                {`${isOverdue ? 'Overdue since' : 'Correct by'} ${formatShortDate(dueDate, today)}`}
              </Text>
            </Row>
          ) : null}
        </Row>
      ) : null}
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { marginBottom: -2 },
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  trailing: { marginLeft: 'auto' }
})
