import { SPACING } from '@placard/core'
import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

type RowProps = ViewProps & { gap?: keyof typeof SPACING; isWrapping?: boolean }

/** Lays its children out horizontally, centered on the cross axis. */
export function Row({ gap = 'sm', isWrapping, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[
        {
          alignItems: 'center',
          flexDirection: 'row',
          flexWrap: isWrapping ? 'wrap' : 'nowrap',
          columnGap: SPACING[gap],
          rowGap: SPACING[gap]
        },
        style
      ]}
      {...props}
    />
  )
}
