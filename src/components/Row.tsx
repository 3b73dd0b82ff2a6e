import { SPACING } from '@placard/core'
import mapValues from 'lodash/mapValues'
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

type RowProps = ViewProps & { gap?: keyof typeof SPACING; isWrapping?: boolean }

/** Lays its children out horizontally, centered on the cross axis. */
export function Row({ gap = 'sm', isWrapping, style, ...props }: RowProps): ReactElement {
  return <View style={[styles.row, isWrapping && styles.wrapping, gapStyles[gap], style]} {...props} />
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' }
})
const gapStyles = StyleSheet.create(mapValues(SPACING, gap => ({ columnGap: gap, rowGap: gap })))
