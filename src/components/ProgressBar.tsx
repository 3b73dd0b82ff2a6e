import { COLORS } from '@placard/core'
import clamp from 'lodash/clamp'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createStyles } from '@/hooks/useTheme'

type ProgressBarProps = {
  /** The accessible name. */
  label: string
  /** From 0 to 1. */
  progress: number
  isOnHeader?: boolean
}

export function ProgressBar({ label, progress, isOnHeader }: ProgressBarProps): ReactElement {
  const styles = useStyles()
  const percent = Math.round(clamp(progress, 0, 1) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnHeader && styles.headerTrack]}
    >
      <View style={[styles.fill, isOnHeader && styles.headerFill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = createStyles(colors => ({
  track: { backgroundColor: colors.surfaceMuted, borderRadius: 3, height: 6, overflow: 'hidden' },
  fill: { backgroundColor: colors.accent, height: '100%' },
  headerTrack: { backgroundColor: colors.headerControl },
  // The header is dark in both color schemes.
  headerFill: { backgroundColor: COLORS.dark.success }
}))
