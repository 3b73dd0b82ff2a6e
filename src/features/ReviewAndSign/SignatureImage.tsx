import { COLORS, RADII, SIGNATURE_VIEW_BOX } from '@placard/core'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line, Path } from 'react-native-svg'

const { width, height } = SIGNATURE_VIEW_BOX
const BASELINE = { x1: 30, x2: width - 30, y1: height - 50, y2: height - 50 }
/** Dark ink on white in both color schemes, as on the printed report. */
const PAPER = COLORS.light

export function SignatureImage({ path, label }: { path: string; label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg viewBox={`0 0 ${width} ${height}`} width="100%" height="100%">
        <Line {...BASELINE} stroke={PAPER.inputBorder} strokeDasharray="6 6" strokeWidth={1.5} />
        {path ? (
          <Path d={path} fill="none" stroke={PAPER.text} strokeLinecap="round" strokeLinejoin="round" strokeWidth={4} />
        ) : null}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  paper: {
    aspectRatio: width / height,
    backgroundColor: PAPER.surface,
    borderColor: PAPER.inputBorder,
    borderRadius: RADII.control,
    borderWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'none'
  }
})
