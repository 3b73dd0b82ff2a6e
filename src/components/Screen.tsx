import { SPACING } from '@placard/core'
import type { ReactElement, ReactNode, Ref } from 'react'
import { type ScrollViewProps, View } from 'react-native'
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CONTENT_COLUMN } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'

/** The space between the focused input and the keyboard: an action bar, and the input's error line. */
const FOCUSED_INPUT_OFFSET = 116

export function Screen({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().screen}>{children}</View>
}

type ScreenScrollViewProps = ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> }

/** A padded column that keeps the focused input above the keyboard and the action bar. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScreenScrollViewProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_INPUT_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }, contentContainerStyle]}
      {...props}
    />
  )
}

/** The last child of a `Screen`: a row of controls above the safe area, which rises with the keyboard. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.actionBar, { paddingBottom: insets.bottom }]}>
        <View style={styles.actions}>{children}</View>
      </View>
    </KeyboardStickyView>
  )
}

const useStyles = createStyles(colors => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  scrollView: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  actionBar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
  actions: {
    ...CONTENT_COLUMN,
    alignItems: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  }
}))
