import { RADII, SPACING } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CONTENT_COLUMN, MAX_FIXED_FONT_SCALE, MAX_FONT_SCALE, type Tone, TONES } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Row } from './Row'
import { Text } from './Text'
import { Touchable } from './Touchable'

type BannerProps = {
  tone: Tone
  icon: LucideIcon
  title: string
  message?: string
  /** A `strip` spans the screen, with its message after the title. A `card` sits in the content, with it below. */
  variant?: 'strip' | 'card'
  /** Makes the whole banner a button. */
  onPress?: () => void
  action?: { label: string; onPress: () => void }
  onDismiss?: () => void
}

export function Banner({
  tone,
  icon,
  title,
  message,
  variant = 'strip',
  onPress,
  action,
  onDismiss
}: BannerProps): ReactElement {
  const colors = useColors()
  const { color, tint } = TONES[tone]
  const isCard = variant === 'card'
  const textProps = {
    variant: 'secondary',
    color,
    maxFontSizeMultiplier: isCard ? MAX_FONT_SCALE : MAX_FIXED_FONT_SCALE
  } as const
  const containerStyle = [styles.container, isCard && styles.card, { backgroundColor: colors[tint] }]
  const content = (
    <Row gap={isCard ? 'md' : 'sm'} style={[styles.content, isCard && styles.cardContent]}>
      <Icon icon={icon} color={color} size={isCard ? 20 : 18} />
      <Text {...textProps} style={styles.text}>
        <Text {...textProps} weight={isCard ? 700 : 600}>
          {title}
        </Text>
        {message ? `${isCard ? '\n' : ' '}${message}` : null}
      </Text>
      {action ? (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text {...textProps} weight={700} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
      {onDismiss ? (
        <IconButton icon={X} label="Dismiss" color={color} onPress={onDismiss} style={styles.dismiss} />
      ) : null}
      {onPress ? <Icon icon={ChevronRight} color={color} /> : null}
    </Row>
  )
  return onPress ? (
    <Touchable onPress={() => onPress()} style={containerStyle}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={containerStyle}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  card: { borderRadius: RADII.control },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  cardContent: { paddingHorizontal: 14, paddingVertical: 6 },
  text: { flex: 1, paddingVertical: SPACING.sm },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginRight: -SPACING.md }
})
