import { TEXT_STYLES } from '@placard/core'
import mapValues from 'lodash/mapValues'
import type { ReactElement } from 'react'
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { type ColorName, FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'

type TextProps = NativeTextProps & {
  variant?: keyof typeof TEXT_STYLES
  color?: ColorName
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_FAMILIES
  /** Gives every digit the same width, for scores and counts. */
  isTabular?: boolean
  isCentered?: boolean
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        colorStyles[color],
        sizeStyles[variant],
        weightStyles[weight ?? TEXT_STYLES[variant].fontWeight],
        variant === 'sectionLabel' && styles.sectionLabel,
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style
      ]}
      {...props}
    />
  )
}

const useColorStyles = createStyles(colors => mapValues(colors, color => ({ color })))
const sizeStyles = StyleSheet.create(mapValues(TEXT_STYLES, ({ fontSize, lineHeight }) => ({ fontSize, lineHeight })))
const weightStyles = StyleSheet.create(mapValues(FONT_FAMILIES, fontFamily => ({ fontFamily })))

const styles = StyleSheet.create({
  sectionLabel: { letterSpacing: 0.8, textTransform: 'uppercase' },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' }
})
