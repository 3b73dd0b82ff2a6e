import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular'
import { PublicSans_500Medium } from '@expo-google-fonts/public-sans/500Medium'
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold'
import { PublicSans_700Bold } from '@expo-google-fonts/public-sans/700Bold'
import type { ColorTokens } from '@placard/core'

export type ColorName = keyof ColorTokens

export const FONT_ASSETS = { PublicSans_400Regular, PublicSans_500Medium, PublicSans_600SemiBold, PublicSans_700Bold }

/** Each weight is its own family, because Android does not select a weight of a font that is loaded at runtime. */
export const FONT_FAMILIES = {
  400: 'PublicSans_400Regular',
  500: 'PublicSans_500Medium',
  600: 'PublicSans_600SemiBold',
  700: 'PublicSans_700Bold'
} as const

export const MAX_FONT_SCALE = 2

/** Text in a header, a tab or a strip does not scroll, so it grows less and leaves room for the content. */
export const MAX_FIXED_FONT_SCALE = 1.4

/** A foreground color and the tint that it keeps a 4.5:1 contrast ratio on. */
export const TONES = {
  neutral: { color: 'textSecondary', tint: 'surfaceMuted' },
  accent: { color: 'accent', tint: 'accentTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  completed: { color: 'completed', tint: 'completedTint' },
  success: { color: 'success', tint: 'successTint' },
  danger: { color: 'danger', tint: 'dangerTint' }
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>

export type Tone = keyof typeof TONES

/** Centers content and limits its width on a tablet. */
export const CONTENT_COLUMN = { alignSelf: 'center', maxWidth: 720, width: '100%' } as const

export const FLOATING_SHADOW = { boxShadow: '0 2px 8px rgba(16, 21, 31, 0.22)' } as const

export const SCRIM_COLOR = 'rgba(8, 11, 18, 0.6)'
