import type { Bounds } from '@placard/core'
import type { LineString, Polygon } from 'geojson'
import range from 'lodash/range'

/** Meters along and across the river, which is the line `y = 0` until `toPosition` bends and rotates the plane. */
export type Point = [x: number, y: number]
export type Position = [lon: number, lat: number]

const ORIGIN = { lon: -121.7, lat: 39.05 }
const ROTATION_RADIANS = (12 * Math.PI) / 180
const METERS_PER_DEGREE_LATITUDE = 111_320
const METERS_PER_DEGREE_LONGITUDE = METERS_PER_DEGREE_LATITUDE * Math.cos((ORIGIN.lat * Math.PI) / 180)

/** The mapping is one-to-one, so shapes that are disjoint in the plane are disjoint on the map. */
export function toPosition([x, y]: Point): Position {
  const riverOffset = 105 * Math.sin(x / 390 + 0.6) + 22 * Math.sin(x / 170)
  const bentY = y + riverOffset * Math.exp(-((y / 380) ** 2))
  const east = x * Math.cos(ROTATION_RADIANS) - bentY * Math.sin(ROTATION_RADIANS)
  const north = x * Math.sin(ROTATION_RADIANS) + bentY * Math.cos(ROTATION_RADIANS)
  return [
    Number((ORIGIN.lon + east / METERS_PER_DEGREE_LONGITUDE).toFixed(7)),
    Number((ORIGIN.lat + north / METERS_PER_DEGREE_LATITUDE).toFixed(7))
  ]
}

export function toLineString(points: Point[]): LineString {
  return { type: 'LineString', coordinates: points.map(toPosition) }
}

export function toPolygon(points: Point[]): Polygon {
  return { type: 'Polygon', coordinates: [[...points, ...points.slice(0, 1)].map(toPosition)] }
}

export function getBounds(positions: Position[]): Bounds {
  const longitudes = positions.map(([lon]) => lon)
  const latitudes = positions.map(([, lat]) => lat)
  return [Math.min(...longitudes), Math.min(...latitudes), Math.max(...longitudes), Math.max(...latitudes)]
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction
}

/** Returns `segmentCount + 1` evenly spaced numbers, including `from` and `to`. */
export function divideRange(from: number, to: number, segmentCount: number): number[] {
  return range(segmentCount + 1).map(index => interpolateNumber(from, to, index / segmentCount))
}

export function getAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const nextItem = items[index + 1]
    return nextItem === undefined ? [] : [[item, nextItem]]
  })
}
