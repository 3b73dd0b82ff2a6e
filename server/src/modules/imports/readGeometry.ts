import { RowError } from './importErrors'
import type { ImportRow } from './ImportRow'

export type Coordinates = { lat: number; lon: number }

// These functions check a geometry by hand, because a schema library would copy every vertex of 500,000 parcels.

function requireArray(value: unknown): unknown[] {
  if (!Array.isArray(value) || value.length === 0) throw new RowError('The shape is empty or damaged.')
  return value
}

function readPosition(row: ImportRow, position: unknown): [lon: number, lat: number] {
  const [x, y] = requireArray(position)
  if (typeof x !== 'number' || typeof y !== 'number' || !Number.isFinite(x + y)) {
    throw new RowError('The shape has a coordinate that is not a number.')
  }
  const [lon, lat] = row.projection?.([x, y]) ?? [x, y]
  if (Math.abs(lon) <= 180 && Math.abs(lat) <= 90) return [lon, lat]
  throw new RowError(
    `The point ${x}, ${y} is not a longitude and latitude. Export the layer in WGS 84, or as a shapefile with its .prj file.`
  )
}

/** Returns the coordinates of each part of a geometry of `type` or of its Multi type. */
function readParts(geometry: unknown, type: 'Point' | 'Polygon'): unknown[] {
  if (typeof geometry !== 'object' || !geometry || !('type' in geometry) || !('coordinates' in geometry)) {
    throw new RowError('The shape is missing.')
  }
  if (geometry.type === type) return [geometry.coordinates]
  if (geometry.type === `Multi${type}`) return requireArray(geometry.coordinates)
  throw new RowError(`The shape is not a ${type.toLowerCase()}.`)
}

function formatRing(row: ImportRow, ring: unknown): string {
  const points = requireArray(ring).map(position => readPosition(row, position).join(' '))
  const closedPoints = points[0] === points.at(-1) ? points : [...points, points[0]]
  if (closedPoints.length < 4) throw new RowError('The outline has fewer than three corners.')
  return `(${closedPoints.join(',')})`
}

/** Returns the row's outline as well-known text in WGS 84. */
export function readMultiPolygon(row: ImportRow): string {
  const polygons = readParts(row.geometry, 'Polygon').map(rings =>
    requireArray(rings).map(ring => formatRing(row, ring))
  )
  return `MULTIPOLYGON(${polygons.map(rings => `(${rings.join(',')})`).join(',')})`
}

/** Reads the fields `latitude` and `longitude`. Many systems write 0,0 for a missing location. */
export function readCoordinates(row: ImportRow): Coordinates | undefined {
  const lat = row.getDegrees('latitude', 90)
  const lon = row.getDegrees('longitude', 180)
  if (!lat && !lon) return undefined
  return { lat: row.requireValue('latitude', lat), lon: row.requireValue('longitude', lon) }
}

/** Reads a layer's point, or a table's coordinate columns. */
export function readPoint(row: ImportRow): Coordinates | undefined {
  if (!row.geometry) return readCoordinates(row)
  const [lon, lat] = readPosition(row, readParts(row.geometry, 'Point')[0])
  return lat || lon ? { lat, lon } : undefined
}
