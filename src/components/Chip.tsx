import { RADII, SPACING } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { createStyles } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type ChipProps = {
  label: string
  onPress: () => void
  role?: 'button' | 'radio' | 'checkbox'
  isSelected?: boolean
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  /** Fills the 48 pt target, to line up with a field beside it. */
  isTall?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  isTall,
  isDisabled,
  accessibilityLabel
}: ChipProps): ReactElement {
  const styles = useStyles()
  const color = isSelected ? 'accent' : 'text'
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, !isTall && styles.spaced]}
    >
      <View style={[styles.chip, isTall && styles.tall, isSelected && styles.selected]}>
        {icon ? <Icon icon={icon} color={color} size={16} /> : null}
        <Text variant="secondary" weight={600} color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon ? <Icon icon={trailingIcon} color={color} size={16} /> : null}
      </View>
    </Touchable>
  )
}

/** One horizontally scrolling line of chips, inset by the screen margin. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createStyles(colors => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  // Keeps wrapped rows apart when large text makes a chip as high as its target.
  spaced: { paddingVertical: 6 },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: SPACING.md
  },
  tall: { flexGrow: 1 },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 6 }
}))
