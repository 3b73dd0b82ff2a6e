import { RADII, SPACING } from '@placard/core'
import range from 'lodash/range'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { CONTENT_COLUMN } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'

import { Card } from './Card'

/** Placeholder cards that fill a screen's content area while it loads. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.list}>
      {range(rowCount).map(index => (
        <Card key={index} style={[styles.card, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={[styles.block, styles.tile]} />
          <View style={styles.lines}>
            <View style={[styles.block, { height: 16, width: '70%' }]} />
            <View style={[styles.block, { height: 12, width: '45%' }]} />
            <View style={[styles.block, { height: 12, width: '58%' }]} />
          </View>
        </Card>
      ))}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  list: { ...CONTENT_COLUMN, flex: 1, gap: 10, overflow: 'hidden', padding: SPACING.lg },
  card: { flexDirection: 'row', gap: SPACING.md },
  block: { backgroundColor: colors.surfaceMuted, borderRadius: RADII.badge },
  tile: { height: 44, width: 44 },
  lines: { flex: 1, gap: 10, paddingBottom: SPACING.sm }
}))
