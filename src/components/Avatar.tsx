import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/hooks/useTheme'
import { getInitials } from '@/utils/format'

import { Text } from './Text'

const VARIANTS = {
  neutral: { color: 'textSecondary', fill: 'surfaceMuted' },
  selected: { color: 'onAccent', fill: 'accent' },
  header: { color: 'onHeader', fill: 'headerControl' }
} as const

export function Avatar({ name, variant = 'neutral' }: { name: string; variant?: keyof typeof VARIANTS }): ReactElement {
  const colors = useColors()
  const { color, fill } = VARIANTS[variant]
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[fill] }]}>
      <Text variant="secondary" weight={700} color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', borderRadius: 20, height: 40, justifyContent: 'center', width: 40 }
})
