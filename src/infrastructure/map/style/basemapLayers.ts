import type {
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification
} from '@maplibre/maplibre-react-native'
import { type Flavor, layers, namedFlavor } from '@protomaps/basemaps'
import mapValues from 'lodash/mapValues'

import { type ColorScheme, MAP_PALETTES, type MapPalette } from './palette'
import { FONTS } from './resources'

export const BASEMAP_SOURCE_ID = 'basemap'

/** The first pattern that matches a key of the Protomaps flavor gives that key its color. */
const FLAVOR_COLORS: [RegExp, keyof MapPalette][] = [
  [/_halo$/, 'land'],
  [/^ocean_label$/, 'waterLabel'],
  [/^city_label$/, 'text'],
  [/_label/, 'textSecondary'],
  [/casing/, 'roadCasing'],
  [/highway/, 'highway'],
  [/minor|major|link|other|runway|pier/, 'road'],
  [/park|wood|scrub|zoo/, 'park'],
  [/sand|beach/, 'sand'],
  [/hospital|school|aerodrome|military/, 'institution'],
  [/^water$/, 'water'],
  [/^buildings$/, 'building'],
  [/railway|boundaries/, 'parcelOutline'],
  [/./, 'land']
]

/** Road widths in points at zooms 11, 15 and 20. Protomaps' own are a fraction of the gap between two blocks of parcels. */
const ROAD_WIDTHS: [RegExp, [number, number, number]][] = [
  [/^roads_.*(service|link)/, [0, 1.5, 40]],
  [/^roads_.*minor/, [0, 4, 130]],
  [/^roads_.*major/, [1.2, 6.5, 180]],
  [/^roads_.*highway/, [2, 7, 180]]
]

/** The agency's address points replace the archive's, and the shields are redrawn with the app's own sprite. */
const OMITTED_LABEL_IDS = ['address_label', 'roads_shields']

const NAME_FIELD: NonNullable<SymbolLayerSpecification['layout']>['text-field'] = [
  'coalesce',
  ['get', 'name:en'],
  ['get', 'name']
]

function createFlavor(colorScheme: ColorScheme): Flavor {
  const { pois: _pois, landcover: _landcover, ...defaultColors } = namedFlavor(colorScheme)
  const colors = mapValues(defaultColors, (_color, key) => {
    const paletteKey = FLAVOR_COLORS.find(([pattern]) => pattern.test(key))?.[1] ?? 'land'

    return MAP_PALETTES[colorScheme][paletteKey]
  })

  return { ...colors, regular: FONTS.regular, italic: FONTS.regular, bold: FONTS.bold }
}

function widenRoad(layer: LineLayerSpecification): LineLayerSpecification {
  const widths = ROAD_WIDTHS.find(([pattern]) => pattern.test(layer.id))?.[1]
  if (!widths) {
    return layer
  }
  const property = layer.id.includes('casing') ? 'line-gap-width' : 'line-width'
  const width = ['interpolate', ['exponential', 2], ['zoom'], 11, widths[0], 15, widths[1], 20, widths[2]]

  return { ...layer, paint: { ...layer.paint, [property]: width } }
}

/** Protomaps' own text fields name fonts for other scripts, whose glyphs the app does not ship. */
function restyleLabel(layer: SymbolLayerSpecification): SymbolLayerSpecification {
  if (!layer.layout?.['text-field']) {
    return layer
  }
  const { 'icon-image': _iconImage, ...layout } = layer.layout

  return { ...layer, layout: { ...layout, 'text-field': NAME_FIELD } }
}

function createExtraLabelLayers(colorScheme: ColorScheme): SymbolLayerSpecification[] {
  const palette = MAP_PALETTES[colorScheme]

  return [
    {
      id: 'park_labels',
      type: 'symbol',
      source: BASEMAP_SOURCE_ID,
      'source-layer': 'pois',
      minzoom: 14,
      filter: ['==', ['get', 'kind'], 'park'],
      layout: { 'text-field': NAME_FIELD, 'text-font': [FONTS.regular], 'text-size': 12, 'text-max-width': 7 },
      paint: { 'text-color': palette.success, 'text-halo-color': palette.park, 'text-halo-width': 1 }
    },
    {
      id: 'route_numbers',
      type: 'symbol',
      source: BASEMAP_SOURCE_ID,
      'source-layer': 'roads',
      filter: ['all', ['==', ['get', 'kind'], 'highway'], ['has', 'shield_text']],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 500,
        'icon-image': `shield-${colorScheme}`,
        'icon-text-fit': 'width',
        'icon-text-fit-padding': [0, 4, 0, 4],
        'icon-rotation-alignment': 'viewport',
        'text-field': ['get', 'shield_text'],
        'text-font': [FONTS.bold],
        'text-size': 10,
        'text-rotation-alignment': 'viewport'
      },
      paint: { 'text-color': palette.textSecondary }
    }
  ]
}

/** The Protomaps layers in Placard's colors and fonts, split so that parcels can be drawn between the two groups. */
export function createBasemapLayers(colorScheme: ColorScheme): {
  groundLayers: LayerSpecification[]
  labelLayers: LayerSpecification[]
} {
  const protomapsLayers: LayerSpecification[] = layers(BASEMAP_SOURCE_ID, createFlavor(colorScheme), { lang: 'en' })
  const groundLayers = protomapsLayers
    .filter(layer => layer.type === 'fill' || layer.type === 'line')
    .map(layer => (layer.type === 'line' ? widenRoad(layer) : layer))
    .map(layer =>
      layer.type === 'fill' && layer.id === 'buildings'
        ? { ...layer, paint: { ...layer.paint, 'fill-opacity': 1 } }
        : layer
    )
  const labelLayers = protomapsLayers
    .filter(layer => layer.type === 'symbol')
    .filter(layer => !OMITTED_LABEL_IDS.includes(layer.id))
    .map(restyleLabel)

  return { groundLayers, labelLayers: [...createExtraLabelLayers(colorScheme), ...labelLayers] }
}
