import { COLORS, MARK } from '@placard/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

export function Mark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={MARK.viewBox}>
        <Path d={MARK.diamondPath} fill={COLORS.light.brand} />
        <Path
          d={MARK.checkPath}
          fill="none"
          stroke={COLORS.light.header}
          strokeWidth={MARK.checkStrokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
