import { MIN_TOUCH_TARGET, SPACING } from '@placard/core'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CONTENT_COLUMN, MAX_FIXED_FONT_SCALE } from '@/constants/theme'
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen'
import { createStyles } from '@/hooks/useTheme'

import { IconButton } from './IconButton'
import { Row } from './Row'
import { Text } from './Text'

type ScreenHeaderProps = {
  title: string
  subtitle?: string
  /** Without it, the header is that of a tab, with the large title. */
  onBack?: () => void
  backIcon?: 'back' | 'close'
  trailing?: ReactNode
  /** Shown below the title, such as a search field. */
  children?: ReactNode
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'back',
  trailing,
  children
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const stackTitleVariant = useIsNarrowScreen() ? 'cardTitle' : 'heading'
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        <Row style={styles.titleRow}>
          {onBack ? (
            <IconButton
              variant="header"
              icon={backIcon === 'back' ? ChevronLeft : X}
              label={backIcon === 'back' ? 'Back' : 'Close'}
              onPress={onBack}
              style={styles.back}
            />
          ) : null}
          <View style={styles.texts}>
            <Text
              role="heading"
              variant={onBack ? stackTitleVariant : 'screenTitle'}
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="secondary"
                color="onHeaderSecondary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </Row>
        {children}
      </View>
    </View>
  )
}

const useStyles = createStyles(colors => ({
  header: { backgroundColor: colors.header },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: 14, paddingHorizontal: SPACING.lg, paddingTop: 10 },
  titleRow: { minHeight: MIN_TOUCH_TARGET },
  back: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  texts: { flex: 1 }
}))
