import { RADII } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { type ColorName, FLOATING_SHADOW } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { Touchable } from './Touchable'

const ICON_COLORS = {
  plain: 'textSecondary',
  header: 'onHeader',
  primary: 'onAccent',
  secondary: 'text',
  floating: 'text'
} as const

type IconButtonProps = {
  icon: LucideIcon
  /** The accessible name. */
  label: string
  onPress: () => void
  variant?: keyof typeof ICON_COLORS
  /** Overrides the icon color of `variant`. */
  color?: ColorName
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  style
}: IconButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon icon={icon} color={color ?? ICON_COLORS[variant]} size={variant === 'header' ? 26 : 22} />
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  button: { alignItems: 'center', borderRadius: RADII.control, justifyContent: 'center' },
  plain: {},
  header: {},
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  floating: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, ...FLOATING_SHADOW }
}))
