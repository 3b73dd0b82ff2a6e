import type { Feature, GeoJsonProperties, Geometry, Polygon } from 'geojson'
import { DISTRICTS, HEIGHTS_CENTER, type District, type Street } from './districts'
import type { Town } from './generateTown'
import {
  divideRange,
  getAdjacentPairs,
  interpolateNumber,
  toLineString,
  toPolygon,
  toPosition,
  type Point
} from './projection'

export const TOWN_NAME = 'Alder Falls'
/** The river, the railway and the county roads run this far from the center of town. */
export const COUNTY_RADIUS_METERS = 5000

const WORLD: Polygon = {
  type: 'Polygon',
  coordinates: [
    [
      [-180, -85],
      [180, -85],
      [180, 85],
      [-180, 85],
      [-180, -85]
    ]
  ]
}

/** Returns features by layer name, in the Protomaps basemap schema. `min_zoom` is the first zoom to include a feature. */
export function getBasemapLayers(town: Town): Record<string, Feature[]> {
  const [heightsX, heightsY] = HEIGHTS_CENTER
  return {
    earth: [createFeature(WORLD, { kind: 'earth', min_zoom: 0 })],
    landuse: [
      createFeature(getRiverBand(90), { kind: 'park', min_zoom: 9 }),
      createFeature(getHalfDisk(HEIGHTS_CENTER, 182), { kind: 'park', min_zoom: 11 }),
      createFeature(getRoundedArea([-1750, -1250], 720, 300), { kind: 'forest', min_zoom: 9 }),
      createFeature(getRoundedArea([1550, -1400], 620, 340), { kind: 'golf_course', min_zoom: 9 }),
      createFeature(getRoundedArea([-900, 1450], 1000, 480), { kind: 'forest', min_zoom: 9 }),
      createFeature(getRoundedArea([2300, 900], 760, 460), { kind: 'forest', min_zoom: 9 }),
      ...town.openSpaces.map(({ outline, kind }) => createFeature(outline, { kind, min_zoom: 11 }))
    ],
    water: [
      createFeature(getRiverBand(44), { kind: 'water', min_zoom: 8 }),
      createFeature(toLineString(getCountyLine(0)), { kind: 'river', name: 'Alder River', min_zoom: 8 }),
      createFeature(getRoundedArea([heightsX, heightsY - 85], 100, 48), { kind: 'lake', min_zoom: 11 }),
      createLabel([heightsX, heightsY - 85], { kind: 'lake', name: 'Mirror Lake', min_zoom: 14 })
    ],
    roads: [...DISTRICTS.flatMap(getDistrictRoads), ...getConnectingRoads()],
    buildings: town.lots.map(lot => createFeature(lot.building, { kind: 'building', min_zoom: 14 })),
    pois: town.openSpaces.map(({ center, kind, name }) =>
      createFeature({ type: 'Point', coordinates: center }, { kind, name, min_zoom: 15 })
    ),
    places: [
      createLabel([0, -240], { kind: 'locality', name: TOWN_NAME, population_rank: 8, min_zoom: 6, max_zoom: 12 }),
      ...DISTRICTS.map(district =>
        createLabel(district.toPoint(getMiddleOffset(district.crossStreets), getMiddleOffset(district.streets)), {
          kind: 'neighbourhood',
          name: district.name,
          min_zoom: 13,
          max_zoom: 14
        })
      )
    ]
  }
}

function getDistrictRoads({ streets, crossStreets, toPoint }: District): Feature[] {
  return [
    ...streets.map(street =>
      createRoad(
        street,
        sampleOffsets(crossStreets).map(u => toPoint(u, street.offset))
      )
    ),
    ...crossStreets.map(street =>
      createRoad(
        street,
        sampleOffsets(streets).map(v => toPoint(street.offset, v))
      )
    )
  ]
}

function getConnectingRoads(): Feature[] {
  const bridges = [
    { name: 'Ferry St', x: -480 },
    { name: 'Bridge St', x: 0 },
    { name: 'Quarry Rd', x: 470 }
  ]
  const countyRoads: { name: string; from: Point; to: Point }[] = [
    { name: 'Ferry St', from: [-480, -850], to: [-460, -940] },
    { name: 'Quarry Rd', from: [470, -850], to: [460, -940] },
    { name: 'Bridge St', from: [0, -850], to: [0, -940] },
    { name: 'Lakeview Cir', from: [-190, -940], to: [190, -940] },
    { name: 'Summit Rd', from: [0, -1590], to: [500, -COUNTY_RADIUS_METERS] },
    { name: 'Market St', from: [-800, -285], to: [-COUNTY_RADIUS_METERS, -700] },
    { name: 'Market St', from: [800, -285], to: [COUNTY_RADIUS_METERS, -600] },
    { name: 'Levee Rd', from: [-960, 100], to: [-COUNTY_RADIUS_METERS, 100] },
    { name: 'Levee Rd', from: [960, 100], to: [COUNTY_RADIUS_METERS, 100] },
    { name: 'Bridge St', from: [215.6, 740], to: [2400, COUNTY_RADIUS_METERS] }
  ]
  return [
    ...bridges.map(({ name, x }) =>
      createRoad({ name, isMajor: true }, sampleSegment([x, -100], [x, 100]), { is_bridge: true })
    ),
    ...countyRoads.map(({ name, from, to }) => createRoad({ name, isMajor: true }, sampleSegment(from, to))),
    createFeature(toLineString(getCountyLine(-895)), { kind: 'rail', kind_detail: 'rail', min_zoom: 11 }),
    createFeature(toLineString(sampleSegment([-1200, -68], [1200, -68])), {
      kind: 'path',
      name: 'River Trail',
      min_zoom: 14
    })
  ]
}

function createFeature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry, properties }
}

function createLabel(point: Point, properties: GeoJsonProperties): Feature {
  return createFeature({ type: 'Point', coordinates: toPosition(point) }, properties)
}

function createRoad(street: Omit<Street, 'offset'>, points: Point[], properties: GeoJsonProperties = {}): Feature {
  const classification = street.isMajor
    ? { kind: 'major_road', kind_detail: 'secondary', min_zoom: 9 }
    : { kind: 'minor_road', kind_detail: 'residential', min_zoom: 12 }
  return createFeature(toLineString(points), { name: street.name, ...classification, ...properties })
}

function sampleOffsets(streets: Street[]): number[] {
  return getAdjacentPairs(streets).flatMap(([from, to]) => divideRange(from.offset, to.offset, 8))
}

function getMiddleOffset(streets: Street[]): number {
  return streets.reduce((sum, street) => sum + street.offset, 0) / streets.length
}

/** A straight segment needs intermediate vertices to follow the bend that `toPosition` applies. */
function sampleSegment([fromX, fromY]: Point, [toX, toY]: Point): Point[] {
  const segmentCount = Math.ceil(Math.hypot(toX - fromX, toY - fromY) / 20)
  return divideRange(0, 1, segmentCount).map(fraction => [
    interpolateNumber(fromX, toX, fraction),
    interpolateNumber(fromY, toY, fraction)
  ])
}

function getCountyLine(y: number): Point[] {
  return sampleSegment([-COUNTY_RADIUS_METERS, y], [COUNTY_RADIUS_METERS, y])
}

function getRiverBand(halfWidth: number): Polygon {
  const getBank = (side: 1 | -1): Point[] =>
    getCountyLine(0).map(([x]) => [x, side * (halfWidth - 5 - 5 * Math.sin(x / 130 + side))])
  return toPolygon([...getBank(-1), ...getBank(1).reverse()])
}

function getHalfDisk([x, y]: Point, radius: number): Polygon {
  return toPolygon(
    divideRange(0.04, Math.PI - 0.04, 32).map(angle => [x + radius * Math.cos(angle), y - radius * Math.sin(angle)])
  )
}

/** An ellipse with an irregular edge. */
function getRoundedArea([x, y]: Point, radiusX: number, radiusY: number): Polygon {
  const angles = divideRange(0, 2 * Math.PI, 64).slice(1)
  return toPolygon(
    angles.map(angle => {
      const scale = 1 + 0.11 * Math.sin(3 * angle + x) + 0.06 * Math.sin(5 * angle + y)
      return [x + scale * radiusX * Math.cos(angle), y + scale * radiusY * Math.sin(angle)]
    })
  )
}
