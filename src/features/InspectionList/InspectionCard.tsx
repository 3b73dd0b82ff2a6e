import { INSPECTION_PURPOSE_LABELS, SPACING } from '@placard/core'
import { useRouter } from 'expo-router'
import User from 'lucide-react-native/icons/user'
import { memo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { InspectionTypeTile } from '@/components/InspectionTypeTile'
import { Row } from '@/components/Row'
import { StatusBadge, SyncBadge } from '@/components/StatusBadges'
import { Text } from '@/components/Text'
import type { Settings } from '@/domain/entities/records'
import { formatDistance, formatShortDate, joinParts } from '@/utils/format'

import { isOverdue } from './getListItems'
import type { VisibleInspection } from './selectInspections'

/** The list passes `today` and `user`, so that each card needs no subscription of its own. */
type InspectionCardProps = { inspection: VisibleInspection; today: string; user: Settings['user'] | undefined }

export const InspectionCard = memo(function InspectionCard(props: InspectionCardProps): ReactElement {
  const router = useRouter()
  return (
    <Card testID="inspection-card" onPress={() => router.navigate(`/inspections/${props.inspection.id}`)}>
      <InspectionCardContent {...props} />
    </Card>
  )
})

type InspectionCardContentProps = InspectionCardProps & {
  /** Takes the top corner. The distance then follows the address. */
  trailing?: ReactNode
}

export function InspectionCardContent({ inspection, today, user, trailing }: InspectionCardContentProps): ReactElement {
  const { distanceMeters, status, syncState } = inspection
  const distance = distanceMeters === null ? null : formatDistance(distanceMeters)
  const isLate = isOverdue(inspection, today)
  const date = formatShortDate(inspection.scheduledDate, today)
  // "Reassignment pending" already says that a change is waiting.
  const hasSyncBadge = syncState !== 'synced' && !(status === 'reassigned' && syncState === 'pending')

  return (
    <>
      <Row gap="md" style={styles.alignTop}>
        <InspectionTypeTile icon={inspection.typeIcon} />
        <View style={styles.fill}>
          <Row style={styles.alignTop}>
            <Text testID="site-name" variant="cardTitle" numberOfLines={3} style={styles.fill}>
              {inspection.site.name}
            </Text>
            {distance && !trailing ? (
              <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
                {distance}
              </Text>
            ) : null}
          </Row>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {joinParts(
              inspection.site.address,
              inspection.site.lat === null && 'Not on the map',
              Boolean(trailing) && distance
            )}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {joinParts(inspection.typeName, INSPECTION_PURPOSE_LABELS[inspection.purpose])}
          </Text>
          {user?.role === 'supervisor' ? (
            <Row gap="xs" style={styles.assignee}>
              <Icon icon={User} color="textSecondary" size={14} />
              <Text variant="secondary" weight={500} numberOfLines={1} style={styles.fill}>
                {inspection.assignedUserId === user.id ? 'You' : inspection.assigneeName}
              </Text>
            </Row>
          ) : null}
        </View>
        {trailing}
      </Row>
      <Row isWrapping style={styles.footer}>
        <StatusBadge status={status} />
        {hasSyncBadge ? <SyncBadge state={syncState} /> : null}
        <Text
          accessibilityLabel={isLate ? `Overdue since ${date}` : undefined}
          variant="secondary"
          weight={isLate ? 600 : 500}
          color={isLate ? 'danger' : 'textSecondary'}
          style={styles.date}
        >
          {date}
        </Text>
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  alignTop: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  assignee: { marginTop: 2 },
  footer: { marginTop: SPACING.xs / 2 },
  date: { marginLeft: 'auto' }
})
