import { RADII, SPACING } from '@placard/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { useSettings } from '@/hooks/useSettings'
import { createStyles } from '@/hooks/useTheme'

/** For an archive that names no source: the Protomaps schema is built from OpenStreetMap. */
const DEFAULT_ATTRIBUTION = '© OpenStreetMap contributors'

/** The credit that the basemap's license requires, in the bottom left corner of the map. */
export function Attribution(): ReactElement {
  const styles = useStyles()
  const attribution = useSettings()?.agency.basemap?.attribution ?? DEFAULT_ATTRIBUTION

  return (
    <View style={styles.container}>
      <Text color="textSecondary" allowFontScaling={false} numberOfLines={1} style={styles.text}>
        {attribution}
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
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
    position: 'absolute'
  },
  text: { fontSize: 9, lineHeight: 13 }
}))
