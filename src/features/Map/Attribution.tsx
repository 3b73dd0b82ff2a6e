import { RADII, SPACING } from '@placard/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { createStyles } from '@/hooks/useTheme'

/** The credit that the basemap's license requires, in the bottom left corner of the map. */
export function Attribution(): ReactElement {
  const styles = useStyles()

  return (
    <View style={styles.container}>
      <Text color="textSecondary" allowFontScaling={false} style={styles.text}>
        © OpenStreetMap contributors
      </Text>
    </View>
  )
}

const useStyles = createStyles(colors => ({
  container: {
    backgroundColor: `${colors.surface}D9`,
    borderTopRightRadius: RADII.badge,
    bottom: 0,
    left: 0,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
    position: 'absolute'
  },
  text: { fontSize: 9, lineHeight: 13 }
}))
