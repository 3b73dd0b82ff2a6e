import { RADII, SPACING } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { type Tone, TONES } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { Text } from './Text'

export type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon }

export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const colors = useColors()
  const { color, tint } = TONES[tone]
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon ? <Icon icon={icon} color={color} size={14} /> : null}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADII.badge,
    flexDirection: 'row',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs
  },
  label: { flexShrink: 1 }
})
