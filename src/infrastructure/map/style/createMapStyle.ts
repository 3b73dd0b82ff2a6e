import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native'

import { BASEMAP_SOURCE_ID, createBasemapLayers } from './basemapLayers'
import { OVERLAY_IDS, type OverlayId } from './overlays'
import { type ColorScheme, MAP_PALETTES } from './palette'
import { getResourceUrls } from './resources'

export const MAX_ZOOM = 20
export const CAMERA_ANIMATION_MS = 500

const OVERLAY_IDS_BELOW_LABELS: OverlayId[] = ['parcels', 'selectedParcel', 'addressPoints']

/**
 * An overlay's layers are inserted below its anchor, an invisible layer of the style. MapLibre Native adds sources
 * in hash order after a style change, so the order of the React children alone would not hold.
 */
export function getAnchorLayerId(overlayId: OverlayId): string {
  return `${overlayId}-anchor`
}

function createAnchorLayer(overlayId: OverlayId): LayerSpecification {
  return { id: getAnchorLayerId(overlayId), type: 'background', layout: { visibility: 'none' } }
}

type Options = { colorScheme: ColorScheme; basemapUri: string | null; resourceDirectoryUrl: string }

/** The style without the overlays' sources and layers. It refers to local files only, so it loads offline. */
export function createMapStyle({ colorScheme, basemapUri, resourceDirectoryUrl }: Options): StyleSpecification {
  const { groundLayers, labelLayers } = basemapUri
    ? createBasemapLayers(colorScheme)
    : { groundLayers: [], labelLayers: [] }

  return {
    version: 8,
    ...getResourceUrls(resourceDirectoryUrl),
    sources: basemapUri ? { [BASEMAP_SOURCE_ID]: { type: 'vector', url: `pmtiles://${basemapUri}` } } : {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': MAP_PALETTES[colorScheme].land } },
      ...groundLayers,
      ...OVERLAY_IDS_BELOW_LABELS.map(createAnchorLayer),
      ...labelLayers,
      ...OVERLAY_IDS.filter(id => !OVERLAY_IDS_BELOW_LABELS.includes(id)).map(createAnchorLayer)
    ]
  }
}
