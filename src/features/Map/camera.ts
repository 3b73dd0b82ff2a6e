import type { Bounds } from '@placard/core'

import type { Agency } from '@/domain/entities/records'
import type { LonLat, MapCamera, MapPadding, MapViewport, ParcelGeometry } from '@/domain/ports/MapView'

/** Shows single parcels and house numbers. */
export const STREET_ZOOM = 17
/** Shows a few blocks. */
export const LOCATION_ZOOM = 16

const TILE_SIZE = 512
/** In points: half the height of the card, less half that of the search bar. */
const CARD_OFFSET = 90
const UNITED_STATES_CAMERA: MapCamera = { center: [-98, 39], zoom: 2.2 }
const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 }
/** Clears the search bar and the buttons. */
const CONTROLS_PADDING: MapPadding = { top: 160, right: 88, bottom: 80, left: 40 }
/** In degrees, about 200 m: one pin is shown with the streets around it. */
const MIN_PIN_SPAN = 0.002

/** The bounds of `positions`, which must not be empty, widened about their middle to at least `minSpan` degrees. */
export function getBounds(positions: number[][], minSpan: number): Bounds {
  function getRange(axis: 0 | 1): [number, number] {
    const values = positions.map(position => position[axis] ?? 0)
    const min = values.reduce((left, right) => Math.min(left, right))
    const max = values.reduce((left, right) => Math.max(left, right))
    const margin = Math.max(0, minSpan - (max - min)) / 2

    return [min - margin, max + margin]
  }
  const [west, east] = getRange(0)
  const [south, north] = getRange(1)

  return [west, south, east, north]
}

export function getParcelPositions(geometry: ParcelGeometry): number[][] {
  return geometry.type === 'Polygon' ? geometry.coordinates.flat() : geometry.coordinates.flat(2)
}

function fitCameraToPins(pinCoordinates: LonLat[]): MapCamera | undefined {
  return pinCoordinates.length > 0
    ? { bounds: getBounds(pinCoordinates, MIN_PIN_SPAN), padding: CONTROLS_PADDING }
    : undefined
}

type InitialCameraInput = {
  hasLocationPermission: boolean
  defaultBounds: Agency['defaultBounds']
  pinCoordinates: LonLat[]
}

/** Opens on the pins with location permission, and on the agency's default area without it. Never waits for a fix. */
export function getInitialCamera({
  hasLocationPermission,
  defaultBounds,
  pinCoordinates
}: InitialCameraInput): MapCamera {
  const pinCamera = fitCameraToPins(pinCoordinates)
  const agencyCamera: MapCamera | null = defaultBounds && {
    bounds: [defaultBounds.west, defaultBounds.south, defaultBounds.east, defaultBounds.north],
    padding: NO_PADDING
  }

  return (hasLocationPermission ? (pinCamera ?? agencyCamera) : (agencyCamera ?? pinCamera)) ?? UNITED_STATES_CAMERA
}

/** Puts `coordinates` in the middle of the part of the map that the card leaves uncovered. */
export function centerAboveCard([lon, lat]: LonLat, zoom: number): MapCamera {
  const latitudeDegreesPerPoint = (360 / (TILE_SIZE * 2 ** zoom)) * Math.cos((lat * Math.PI) / 180)

  return { center: [lon, lat - CARD_OFFSET * latitudeDegreesPerPoint], zoom }
}

/** True in the lower half of the map, which the card may cover when it opens. */
export function isBehindCard([, lat]: LonLat, { bounds: [, south, , north] }: MapViewport): boolean {
  return (lat - south) / (north - south) < 0.5
}
