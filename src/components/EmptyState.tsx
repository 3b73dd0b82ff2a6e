import { SPACING } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ComponentProps, ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { type Tone, TONES } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

type EmptyStateProps = {
  icon: LucideIcon
  title: string
  message: string
  tone?: Tone
  action?: ComponentProps<typeof Button>
}

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps): ReactElement {
  const colors = useColors()
  const { color, tint } = TONES[tone]
  return (
    <View style={styles.container}>
      <View style={styles.emblem}>
        <View style={[styles.diamond, { backgroundColor: colors[tint] }]} />
        <Icon icon={icon} color={color} size={36} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action ? <Button variant="secondary" style={styles.action} {...action} /> : null}
    </View>
  )
}

type ErrorStateProps = { title: string; message?: string; onRetry: () => void }

/** Scrolls, so that its button stays reachable with large text on a small phone. */
export function ErrorState({
  title,
  message = 'Your work is safe on this phone.',
  onRetry
}: ErrorStateProps): ReactElement {
  const action = { label: 'Try again', icon: RefreshCw, onPress: onRetry }
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      <EmptyState icon={CircleAlert} tone="danger" title={title} message={message} action={action} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  container: { alignItems: 'center', flexGrow: 1, gap: SPACING.sm, justifyContent: 'center', padding: SPACING.xl },
  emblem: { alignItems: 'center', height: 112, justifyContent: 'center', marginBottom: SPACING.sm, width: 112 },
  diamond: { borderRadius: 14, height: 82, position: 'absolute', transform: [{ rotate: '45deg' }], width: 82 },
  message: { maxWidth: 360 },
  action: { marginTop: SPACING.md }
})
