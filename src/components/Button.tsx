import { RADII, SPACING } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import type { ColorName } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'danger' | 'text' | 'dangerText'

const VARIANTS: Record<ButtonVariant, { color: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { color: 'onAccent', fill: 'accent' },
  secondary: { color: 'text', fill: 'surface', border: 'border' },
  outline: { color: 'accent', fill: 'surface', border: 'accent' },
  danger: { color: 'onAccent', fill: 'danger' },
  text: { color: 'accent' },
  dangerText: { color: 'danger' }
}

type ButtonProps = {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  icon?: LucideIcon
  /** 48 pt high with a smaller label, for use inside a card or a row. */
  isCompact?: boolean
  /** Takes the remaining width of its row. */
  isExpanded?: boolean
  /** Keeps its own width beside an expanded button, and fills its line when the row wraps. */
  isExpandedWhenAlone?: boolean
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isExpanded,
  isExpandedWhenAlone,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style
}: ButtonProps): ReactElement {
  const colors = useColors()
  const { color, fill, border } = VARIANTS[variant]
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill], paddingHorizontal: isCompact ? SPACING.md : SPACING.lg },
        border && { borderColor: colors[border], borderWidth: 1 },
        fill && !isCompact && styles.regular,
        isExpandedWhenAlone && styles.expandedWhenAlone,
        isExpanded && styles.expanded,
        style
      ]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
      {icon && !isLoading ? <Icon icon={icon} color={color} size={isCompact ? 18 : 20} /> : null}
      <Text color={color} weight={600} isCentered style={[styles.label, isCompact && styles.compactLabel]}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACING.sm
  },
  regular: { minHeight: 52 },
  expanded: { flexGrow: 1000, flexShrink: 1 },
  expandedWhenAlone: { flexGrow: 1 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 }
})
