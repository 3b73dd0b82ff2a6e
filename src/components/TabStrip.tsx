import { SPACING } from '@placard/core'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { CONTENT_COLUMN, MAX_FIXED_FONT_SCALE } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'

import { Text } from './Text'
import { Touchable } from './Touchable'

const PREVIOUS_TAB_VISIBLE_WIDTH = 96

type TabStripProps<Value> = {
  tabs: readonly { value: Value; label: string; count?: number }[]
  value: Value
  onChange: (value: Value) => void
}

/** Underlined tabs below a screen header. When they do not fit, they scroll to keep the selected one in view. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>): ReactElement {
  const styles = useStyles()
  const scrollViewRef = useRef<ScrollView>(null)
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({})
  const selectedOffset = offsetsByValue[value] ?? 0

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - PREVIOUS_TAB_VISIBLE_WIDTH, 0) })
  }, [selectedOffset])

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={CONTENT_COLUMN}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map(tab => {
            const isSelected = tab.value === value
            const color = isSelected ? 'accent' : 'textSecondary'
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onLayout={({ nativeEvent: { layout } }) =>
                  setOffsetsByValue(offsets => ({ ...offsets, [tab.value]: layout.x }))
                }
                onPress={() => onChange(tab.value)}
                style={[styles.tab, isSelected && styles.selected]}
              >
                <Text variant="secondary" weight={600} color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                  {tab.label}
                </Text>
                {tab.count ? (
                  <View style={styles.count}>
                    <Text
                      variant="badge"
                      color={color}
                      isTabular
                      isCentered
                      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                    >
                      {tab.count}
                    </Text>
                  </View>
                ) : null}
              </Touchable>
            )
          })}
        </View>
      </ScrollView>
    </View>
  )
}

const useStyles = createStyles(colors => ({
  strip: { backgroundColor: colors.surface, borderBottomColor: colors.border, borderBottomWidth: 1 },
  scrollContent: { flexGrow: 1 },
  tabs: { flexDirection: 'row', flexGrow: 1, gap: 10, justifyContent: 'space-between', paddingHorizontal: SPACING.lg },
  tab: {
    alignItems: 'center',
    borderBottomColor: 'transparent',
    borderBottomWidth: 3,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
    paddingTop: 3
  },
  selected: { borderBottomColor: colors.accent },
  count: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: SPACING.lg,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2
  }
}))
