import { formatFormulaResult, RADII, SPACING, type FormulaResult } from '@placard/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { createStyles } from '@/hooks/useTheme'

const MAX_FONT_SCALE = 1.3

/** The score in a screen header. The Fields tab says why a score has no value. */
export function ScoreTile({ result }: { result: FormulaResult }): ReactElement {
  const styles = useStyles()
  const text = result.kind === 'value' ? formatFormulaResult(result) : null

  return (
    <View accessible role="status" aria-label={`Score ${text ?? 'not available'}`} style={styles.tile}>
      <Text variant="heading" color="onHeader" isTabular numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text ?? (result.kind === 'division_by_zero' ? '—' : ' ')}
      </Text>
      <Text variant="sectionLabel" color="onHeaderSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Score
      </Text>
    </View>
  )
}

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.headerControl,
    borderRadius: RADII.control,
    maxWidth: 128,
    minWidth: 66,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs
  }
}))
