import { RADII, SPACING } from '@placard/core'
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { FLOATING_SHADOW } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'

import { Touchable } from './Touchable'

type CardProps = {
  children: ReactNode
  onPress?: () => void
  accessibilityLabel?: string
  /** Removes the padding, for a picture that reaches the edges. */
  isFlush?: boolean
  /** Casts a shadow, for a card above the map. */
  isFloating?: boolean
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isFlush,
  isFloating,
  style,
  testID
}: CardProps): ReactElement {
  const styles = useStyles()
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, isFloating && FLOATING_SHADOW, style]
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle} testID={testID}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} testID={testID}>
      {children}
    </View>
  )
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  )
}

const useStyles = createStyles(colors => ({
  card: { backgroundColor: colors.surface, borderColor: colors.border, borderRadius: RADII.control, borderWidth: 1 },
  padded: { gap: SPACING.sm, padding: 14 },
  flush: { overflow: 'hidden' },
  divided: { borderTopColor: colors.border, borderTopWidth: 1 }
}))
