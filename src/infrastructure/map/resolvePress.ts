import type { Feature } from 'geojson'
import minBy from 'lodash/minBy'

import type { LonLat, MapPressTarget } from '@/domain/ports/MapView'

import type { OverlayId } from './style/overlays'

export type ResolvedPress = MapPressTarget | { kind: 'cluster'; clusterId: number; center: LonLat }

function getCoordinates({ geometry }: Feature): LonLat | undefined {
  const [lon, lat] = geometry.type === 'Point' ? geometry.coordinates : []

  return lon === undefined || lat === undefined ? undefined : [lon, lat]
}

/** Chooses among the features of one overlay under a press. Of overlapping pins, the nearest wins. */
export function resolvePress(overlayId: OverlayId, features: Feature[], [pressLon, pressLat]: LonLat): ResolvedPress {
  const feature = minBy(features, candidate => {
    const [lon, lat] = getCoordinates(candidate) ?? [pressLon, pressLat]

    return Math.hypot(lon - pressLon, lat - pressLat)
  })
  if (!feature?.properties) {
    return { kind: 'background' }
  }
  const center = getCoordinates(feature)
  if (center && feature.properties.cluster_id !== undefined) {
    return { kind: 'cluster', clusterId: Number(feature.properties.cluster_id), center }
  }

  return { kind: overlayId === 'pins' ? 'pin' : 'parcel', id: String(feature.properties.id) }
}
