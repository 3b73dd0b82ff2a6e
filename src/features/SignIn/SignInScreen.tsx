import { SPACING } from '@placard/core'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Mark } from '@/components/Mark'
import { Text } from '@/components/Text'
import { CONTENT_COLUMN } from '@/constants/theme'
import { useSession } from '@/hooks/useSession'
import { createStyles } from '@/hooks/useTheme'

import { FirstSyncPanel } from './FirstSyncPanel'
import { SignInPanel } from './SignInPanel'

export function SignInScreen(): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { status } = useSession()
  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <View style={[styles.hero, { paddingTop: insets.top }]}>
        <View style={styles.watermark} />
        <View style={styles.column}>
          <Mark size={72} />
          <Text role="heading" variant="screenTitle" color="onHeader" maxFontSizeMultiplier={1.4} style={styles.name}>
            Placard
          </Text>
          <Text color="onHeaderSecondary" style={styles.tagline}>
            Environmental health inspections, with or without a signal.
          </Text>
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <View style={styles.column}>{status === 'first_sync' ? <FirstSyncPanel /> : <SignInPanel />}</View>
      </View>
    </ScrollView>
  )
}

const useStyles = createStyles(colors => ({
  screen: { backgroundColor: colors.header },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' },
  watermark: {
    borderColor: colors.onHeader,
    borderRadius: 48,
    borderWidth: 38,
    bottom: -16,
    height: 330,
    opacity: 0.05,
    position: 'absolute',
    right: -146,
    transform: [{ rotate: '45deg' }],
    width: 330
  },
  column: { ...CONTENT_COLUMN, gap: SPACING.md, maxWidth: 520, padding: SPACING.xl },
  name: { fontSize: 40, lineHeight: 48, marginTop: SPACING.xs },
  tagline: { fontSize: 18, lineHeight: 26, maxWidth: 360 },
  panel: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 }
}))
