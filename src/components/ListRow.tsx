import { MIN_TOUCH_TARGET, SPACING } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type ListRowProps = {
  title: string
  subtitle?: string | null
  icon?: LucideIcon
  /** Replaces the chevron that a pressable row has by default. */
  trailing?: ReactNode
  onPress?: () => void
  accessibilityLabel?: string
}

export function ListRow({ title, subtitle, icon, trailing, onPress, accessibilityLabel }: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon icon={icon} color="textSecondary" /> : null}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text weight={600}>{title}</Text>
          {subtitle ? (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ?? (onPress ? <Icon icon={ChevronRight} color="textSecondary" /> : null)}
      </View>
    </>
  )
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  )
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function ValueRow({ label, value }: { label: string; value: string | ReactElement }): ReactElement {
  return (
    <View accessible style={[styles.row, styles.valueRow]}>
      <Text color="textSecondary" style={styles.valueText}>
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text weight={500} style={styles.valueText}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md
  },
  body: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs
  },
  // A trailing element that needs more than the rest of the row, as with large text, moves below the texts.
  texts: { flexBasis: '55%', flexGrow: 1 },
  valueRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  valueText: { flexShrink: 1, fontSize: 15 }
})
