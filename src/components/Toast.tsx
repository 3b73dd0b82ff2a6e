import { RADII, SPACING } from '@placard/core'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'

import { FLOATING_SHADOW } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { Text } from './Text'

const DURATIONS_MS = { success: 3000, error: 7000 }
/** Clears the tab bar and an action bar. */
const BOTTOM_OFFSET = 88

type ToastKind = keyof typeof DURATIONS_MS

const useToastStore = create<{ toast: { message: string; kind: ToastKind } | null }>(() => ({ toast: null }))

/** Replaces the current toast. A message that the user must act on belongs in a `Banner`. */
export function showToast(message: string, kind: ToastKind = 'success'): void {
  useToastStore.setState({ toast: { message, kind } })
  AccessibilityInfo.announceForAccessibility(message)
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const toast = useToastStore(state => state.toast)

  useEffect(() => {
    if (!toast) return undefined
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), DURATIONS_MS[toast.kind])
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const isError = toast.kind === 'error'
  return (
    <KeyboardStickyView style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={[styles.toast, isError && styles.error]}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color="background" />
        <Text variant="secondary" weight={600} color="background" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </KeyboardStickyView>
  )
}

const useStyles = createStyles(colors => ({
  host: { alignItems: 'center', left: SPACING.lg, pointerEvents: 'none', position: 'absolute', right: SPACING.lg },
  toast: {
    ...FLOATING_SHADOW,
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 }
}))
