import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { type ReactElement, useEffect, useMemo, useState } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import type { Site } from '@/domain/entities/records'
import type { MapCamera, MapSelection, PinStatus } from '@/domain/ports/MapView'
import { createStyles, useColorSchemeName } from '@/hooks/useTheme'
import { useServices } from '@/services'

import { Attribution } from './Attribution'
import { getBounds, getParcelPositions } from './camera'
import { toLonLat } from './createPins'
import { useBasemapUri } from './useBasemap'

const PADDING = { top: 20, right: 20, bottom: 20, left: 20 }
/** In degrees, about 50 m. */
const MIN_SPAN = 0.0005
/** Creating a map view is slow, so it waits until the screen has slid in. */
const MOUNT_DELAY_MS = 350

type Props = {
  site: Pick<Site, 'id' | 'name' | 'lat' | 'lon' | 'parcel'>
  /** Draws the site as an inspection's pin. */
  status?: PinStatus
  height?: number
}

/** A picture of the site and its parcel. Touches pass through it to the screen's scroll view or card. */
export function SiteMap({ site: { id, name, lat, lon, parcel }, status, height = 112 }: Props): ReactElement {
  const styles = useStyles()
  const { MapView } = useServices()
  const colorScheme = useColorSchemeName()
  const basemapUri = useBasemapUri()
  const parcelGeometry = parcel?.geometry
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), MOUNT_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  const view = useMemo((): { camera: MapCamera; selection: MapSelection } | undefined => {
    const coordinates = toLonLat({ lat, lon })
    const positions = [
      ...(coordinates ? [coordinates] : []),
      ...(parcelGeometry ? getParcelPositions(parcelGeometry) : [])
    ]
    if (positions.length === 0) return undefined
    const marker =
      status && coordinates
        ? { pin: { id, coordinates, status, inspectionCount: 1 } }
        : { addressCoordinates: coordinates }

    return {
      camera: { bounds: getBounds(positions, MIN_SPAN), padding: PADDING },
      selection: { parcelGeometry, ...marker }
    }
  }, [id, lat, lon, parcelGeometry, status])

  if (!view) {
    return (
      <View style={[styles.container, styles.placeholder]}>
        <Icon icon={MapPinOff} color="textSecondary" />
        <Text variant="secondary" color="textSecondary">
          Not on the map
        </Text>
      </View>
    )
  }

  return (
    <View accessible role="img" aria-label={`Map of ${name}`} style={[styles.container, { height }]}>
      {hasDelayElapsed && basemapUri !== undefined ? (
        <MapView {...view} colorScheme={colorScheme} basemapUri={basemapUri} isInteractive={false} />
      ) : null}
      {basemapUri ? <Attribution /> : null}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  container: { backgroundColor: colors.surfaceMuted, overflow: 'hidden', pointerEvents: 'none' },
  placeholder: { alignItems: 'center', flexDirection: 'row', gap: 8, justifyContent: 'center', minHeight: 64 }
}))
