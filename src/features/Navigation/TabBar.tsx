import { SPACING } from '@placard/core'
import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { CONTENT_COLUMN } from '@/constants/theme'
import { createStyles, useColors } from '@/hooks/useTheme'

const ICON_SIZE = 24

/** Unlike the navigator's own bar, it grows with the text size. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options ?? {}
          const isSelected = index === state.index
          const color = isSelected ? 'accent' : 'textSecondary'
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={options.tabBarAccessibilityLabel ?? options.title}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
                navigation.navigate(route.name)
              }}
              style={styles.tab}
            >
              <Text variant="badge" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
                {options.title}
              </Text>
              <View aria-hidden>
                {options.tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
                {options.tabBarBadge ? (
                  <View style={styles.badge}>
                    <Text variant="badge" weight={700} color="onAccent" allowFontScaling={false} style={styles.label}>
                      {options.tabBarBadge}
                    </Text>
                  </View>
                ) : null}
              </View>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = createStyles(colors => ({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  // Reversed, so that the title comes before the count in reading order, as in the accessible name.
  tab: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'column-reverse',
    gap: 2,
    paddingBottom: 6,
    paddingTop: SPACING.sm
  },
  label: { fontSize: 12 },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: 9,
    left: 17,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    position: 'absolute',
    top: -4
  }
}))
