import {
  GeoJSONSource,
  type GeoJSONSourceRef,
  Layer,
  type PressEventWithFeatures
} from '@maplibre/maplibre-react-native'
import type { FeatureCollection } from 'geojson'
import { memo, type ReactElement, useRef } from 'react'
import type { NativeSyntheticEvent } from 'react-native'

import type { MapCamera, MapPressTarget } from '@/domain/ports/MapView'

import { resolvePress } from './resolvePress'
import { getAnchorLayerId } from './style/createMapStyle'
import type { Overlay } from './style/overlays'

type Props = {
  overlay: Overlay
  data: FeatureCollection
  onPress: (target: MapPressTarget) => void
  moveCamera: (camera: MapCamera) => void
}

/** Memoized, because `GeoJSONSource` serializes its data on every render. */
export const NativeOverlay = memo(function NativeOverlay({ overlay, data, onPress, moveCamera }: Props): ReactElement {
  const sourceRef = useRef<GeoJSONSourceRef>(null)
  const { id, pressRadius, sourceOptions, layers } = overlay

  async function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>) {
    // Otherwise the event bubbles to the map, which reports a press on the background.
    event.stopPropagation()
    const press = resolvePress(id, event.nativeEvent.features, event.nativeEvent.lngLat)
    if (press.kind !== 'cluster') {
      onPress(press)
    } else if (sourceRef.current) {
      moveCamera({ center: press.center, zoom: await sourceRef.current.getClusterExpansionZoom(press.clusterId) })
    }
  }

  const pressProps = pressRadius !== undefined && {
    onPress: handlePress,
    hitbox: { top: pressRadius, right: pressRadius, bottom: pressRadius, left: pressRadius }
  }

  return (
    <GeoJSONSource ref={sourceRef} id={id} data={data} {...sourceOptions} {...pressProps}>
      {layers.map(layer => (
        <Layer key={layer.id} {...layer} beforeId={getAnchorLayerId(id)} />
      ))}
    </GeoJSONSource>
  )
})
