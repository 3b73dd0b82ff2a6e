import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import type { ColorName } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number }

/** Decorative: the text or control beside it carries the accessible name. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  )
})
