import { SPACING } from '@placard/core'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/Badge'
import { Row } from '@/components/Row'
import { SeverityBadge } from '@/components/StatusBadges'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { CONTENT_COLUMN } from '@/constants/theme'
import type { LibraryItem } from '@/domain/entities/records'
import { createStyles } from '@/hooks/useTheme'
import { joinParts } from '@/utils/format'

type LibraryRowProps = {
  item: LibraryItem
  isRecorded: boolean
  isHighlighted: boolean
  onSelect: () => void
  onEdit: () => void
}

export function LibraryRow({ item, isRecorded, isHighlighted, onSelect, onEdit }: LibraryRowProps): ReactElement {
  const styles = useStyles()

  return (
    <View
      style={[styles.row, isHighlighted && styles.highlighted]}
      testID={isHighlighted ? 'highlighted-library-row' : 'library-row'}
    >
      <View style={styles.columns}>
        <Touchable onPress={onSelect} style={styles.item}>
          <Row isWrapping>
            <Text variant="secondary" weight={500} color="textSecondary">
              {item.code}
            </Text>
            <SeverityBadge severity={item.defaultSeverity} points={item.points > 0 ? item.points : undefined} />
            {isRecorded ? <Badge tone="success" icon={Check} label="Recorded" /> : null}
          </Row>
          <Text weight={600}>{item.title}</Text>
          <Text variant="secondary" color="textSecondary">
            {joinParts(item.category, item.cersViolationType && `CERS ${item.cersViolationType}`)}
          </Text>
        </Touchable>
        <Touchable aria-label={`Edit ${item.code}`} onPress={onEdit} style={styles.edit}>
          <Text variant="secondary" weight={600} color="accent">
            Edit
          </Text>
        </Touchable>
      </View>
    </View>
  )
}

const useStyles = createStyles(colors => ({
  row: { backgroundColor: colors.surface, borderBottomColor: colors.border, borderBottomWidth: 1 },
  highlighted: { backgroundColor: colors.accentTint, boxShadow: `inset 4px 0 0 ${colors.accent}` },
  columns: { ...CONTENT_COLUMN, flexDirection: 'row' },
  item: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  edit: { justifyContent: 'center', paddingHorizontal: SPACING.lg }
}))
