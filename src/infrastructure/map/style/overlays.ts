import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  FilterSpecification,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification
} from '@maplibre/maplibre-react-native'

import { type ColorScheme, MAP_PALETTES, type MapPalette } from './palette'
import { FONTS } from './resources'

/** The GeoJSON sources, from the lowest to the highest. */
export const OVERLAY_IDS = ['parcels', 'selectedParcel', 'addressPoints', 'markers', 'pins', 'selectedPin'] as const
export type OverlayId = (typeof OVERLAY_IDS)[number]

type OverlayLayer =
  CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification | SymbolLayerSpecification

export type Overlay = {
  id: OverlayId
  sourceOptions?: Pick<GeoJSONSourceSpecification, 'cluster' | 'clusterRadius' | 'clusterMaxZoom' | 'clusterProperties'>
  /** How far from a feature, in points, a press still hits it. An overlay without one is not pressable. */
  pressRadius?: number
  layers: OverlayLayer[]
}

type ColorValue = NonNullable<CircleLayerSpecification['paint']>['circle-color']

const IS_CLUSTER: FilterSpecification = ['has', 'point_count']
const IS_PIN: FilterSpecification = ['!', ['has', 'point_count']]
const HAS_SEVERAL_INSPECTIONS: FilterSpecification = [
  'all',
  ['!', ['has', 'point_count']],
  ['>', ['get', 'inspectionCount'], 1]
]

const COUNT_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': ['to-string', ['get', 'inspectionCount']],
  'text-font': ['literal', [FONTS.bold]],
  'text-allow-overlap': true
}

function getStatusColor(palette: MapPalette): ColorValue {
  return [
    'match',
    ['get', 'status'],
    'in_progress',
    palette.warning,
    'completed',
    palette.completed,
    'submitted',
    palette.success,
    'reassigned',
    palette.textSecondary,
    palette.accent
  ]
}

function createCircleLayer(
  source: OverlayId,
  name: string,
  filter: FilterSpecification,
  paint: CircleLayerSpecification['paint']
): CircleLayerSpecification {
  return { id: `${source}-${name}`, type: 'circle', source, filter, paint }
}

/** A pin is a circle layer, so that it is drawn even when the sprite or a glyph fails to load. */
function createPinLayers(source: OverlayId, radius: number, colorScheme: ColorScheme): OverlayLayer[] {
  const palette = MAP_PALETTES[colorScheme]
  const badgeOffset: [number, number] = [radius - 1, 1 - radius]

  return [
    createCircleLayer(source, 'shadow', IS_PIN, {
      'circle-radius': radius + 8,
      'circle-color': '#000000',
      'circle-opacity': 0.4,
      'circle-blur': 0.6,
      'circle-translate': [0, 2]
    }),
    createCircleLayer(source, 'circle', IS_PIN, {
      'circle-radius': radius,
      'circle-color': getStatusColor(palette),
      'circle-stroke-width': 3,
      'circle-stroke-color': palette.pinOutline
    }),
    {
      id: `${source}-icon`,
      type: 'symbol',
      source,
      filter: IS_PIN,
      layout: {
        'icon-image': ['concat', ['get', 'status'], `-${colorScheme}`],
        'icon-size': radius / 20,
        'icon-allow-overlap': true
      }
    },
    createCircleLayer(source, 'badge', HAS_SEVERAL_INSPECTIONS, {
      'circle-radius': 8.5,
      'circle-color': palette.cluster,
      'circle-stroke-width': 1.5,
      'circle-stroke-color': palette.pinOutline,
      'circle-translate': badgeOffset
    }),
    {
      id: `${source}-badge-count`,
      type: 'symbol',
      source,
      filter: HAS_SEVERAL_INSPECTIONS,
      layout: { ...COUNT_LAYOUT, 'text-size': 11, 'text-ignore-placement': true },
      paint: { 'text-color': palette.onCluster, 'text-translate': badgeOffset }
    }
  ]
}

function createClusterLayers(palette: MapPalette): OverlayLayer[] {
  return [
    createCircleLayer('pins', 'cluster', IS_CLUSTER, {
      'circle-radius': ['step', ['get', 'inspectionCount'], 17, 10, 20, 100, 24],
      'circle-color': palette.cluster,
      'circle-stroke-width': 3,
      'circle-stroke-color': palette.pinOutline
    }),
    {
      id: 'pins-cluster-count',
      type: 'symbol',
      source: 'pins',
      filter: IS_CLUSTER,
      layout: { ...COUNT_LAYOUT, 'text-size': 15 },
      paint: { 'text-color': palette.onCluster }
    }
  ]
}

function createParcelLayers(
  source: OverlayId,
  { color, fillOpacity, lineWidth }: { color: ColorValue; fillOpacity: number; lineWidth: number }
): OverlayLayer[] {
  return [
    { id: `${source}-fill`, type: 'fill', source, paint: { 'fill-color': color, 'fill-opacity': fillOpacity } },
    {
      id: `${source}-outline`,
      type: 'line',
      source,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': color,
        'line-width': ['interpolate', ['linear'], ['zoom'], 14, lineWidth / 2, 18, lineWidth]
      }
    }
  ]
}

function createAddressPointLayers(palette: MapPalette): OverlayLayer[] {
  const source = 'addressPoints'

  return [
    { id: `${source}-dot`, type: 'circle', source, paint: { 'circle-radius': 2, 'circle-color': palette.inputBorder } },
    {
      id: `${source}-number`,
      type: 'symbol',
      source,
      layout: {
        'text-field': ['get', 'number'],
        'text-font': ['literal', [FONTS.regular]],
        'text-size': 11,
        'text-anchor': 'top',
        'text-offset': [0, 0.3]
      },
      paint: { 'text-color': palette.textSecondary, 'text-halo-color': palette.land, 'text-halo-width': 1 }
    }
  ]
}

function createMarkerLayers(palette: MapPalette): OverlayLayer[] {
  const isUser: FilterSpecification = ['==', ['get', 'kind'], 'user']

  return [
    createCircleLayer('markers', 'user-halo', isUser, {
      'circle-radius': 22,
      'circle-color': palette.accent,
      'circle-opacity': 0.16
    }),
    createCircleLayer('markers', 'user', isUser, {
      'circle-radius': 6,
      'circle-color': palette.accent,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': palette.pinOutline
    }),
    createCircleLayer('markers', 'address', ['==', ['get', 'kind'], 'address'], {
      'circle-radius': 5,
      'circle-color': palette.brand,
      'circle-stroke-width': 5,
      'circle-stroke-color': palette.cluster
    })
  ]
}

/** The layers that draw the agency's data, in the order of `OVERLAY_IDS`. */
export function createOverlays(colorScheme: ColorScheme): Overlay[] {
  const palette = MAP_PALETTES[colorScheme]

  return [
    {
      id: 'parcels',
      pressRadius: 1,
      // The fill only makes a parcel's inside pressable. It is faint, because condominium lots overlap by the dozen.
      layers: createParcelLayers('parcels', { color: palette.parcelOutline, fillOpacity: 0.005, lineWidth: 1.2 })
    },
    {
      id: 'selectedParcel',
      layers: createParcelLayers('selectedParcel', {
        color: getStatusColor(palette),
        fillOpacity: 0.16,
        lineWidth: 2.5
      })
    },
    { id: 'addressPoints', layers: createAddressPointLayers(palette) },
    { id: 'markers', layers: createMarkerLayers(palette) },
    {
      id: 'pins',
      pressRadius: 4,
      sourceOptions: {
        cluster: true,
        clusterRadius: 26,
        clusterMaxZoom: 16,
        // MapLibre Native on iOS accepts only this long form of the reducer, not the `'+'` shorthand.
        clusterProperties: {
          inspectionCount: [
            ['+', ['accumulated'], ['get', 'inspectionCount']],
            ['get', 'inspectionCount']
          ]
        }
      },
      layers: [...createClusterLayers(palette), ...createPinLayers('pins', 14, colorScheme)]
    },
    { id: 'selectedPin', layers: createPinLayers('selectedPin', 19, colorScheme) }
  ]
}
