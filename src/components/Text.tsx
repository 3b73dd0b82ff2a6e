import { TEXT_STYLES } from '@placard/core'
import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { type ColorName, FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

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
  const colors = useColors()
  const { fontSize, lineHeight, fontWeight } = TEXT_STYLES[variant]
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { color: colors[color], fontFamily: FONT_FAMILIES[weight ?? fontWeight], fontSize, lineHeight },
        variant === 'sectionLabel' && { letterSpacing: 0.8, textTransform: 'uppercase' },
        isTabular && { fontVariant: ['tabular-nums'] },
        isCentered && { textAlign: 'center' },
        style
      ]}
      {...props}
    />
  )
}
