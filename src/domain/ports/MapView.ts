import type { Bounds, InspectionStatus } from '@placard/core'
import type { FeatureCollection, MultiPolygon, Point, Polygon } from 'geojson'

/** Longitude and latitude, in WGS 84 degrees. */
export type LonLat = [number, number]

export type PinStatus = InspectionStatus | 'reassigned'

/** One pin stands for all the inspections at one coordinate. */
export type MapPin = { id: string; coordinates: LonLat; status: PinStatus; inspectionCount: number }

export type ParcelGeometry = Polygon | MultiPolygon

type MapParcels = FeatureCollection<ParcelGeometry, { id: string }>

/** `number` is the house number, which labels the point. */
type MapAddressPoints = FeatureCollection<Point, { number: string }>

/** What is drawn with emphasis. The parcel takes the color of the pin's status. */
export type MapSelection = { pin?: MapPin; parcelGeometry?: ParcelGeometry; addressCoordinates?: LonLat }

export type MapPadding = { top: number; right: number; bottom: number; left: number }

export type MapCamera = { center: LonLat; zoom: number } | { bounds: Bounds; padding: MapPadding }

export type MapViewport = { bounds: Bounds; zoom: number }

export type MapPressTarget = { kind: 'pin'; id: string } | { kind: 'parcel'; id: string } | { kind: 'background' }

export type MapData = {
  pins?: MapPin[]
  parcels?: MapParcels
  addressPoints?: MapAddressPoints
  selection?: MapSelection
  userCoordinates?: LonLat
}

export type MapViewProps = MapData & {
  colorScheme: 'light' | 'dark'
  /** The URI of a local PMTiles archive. With `null`, the data is drawn on a plain background. */
  basemapUri: string | null
  /** The map moves whenever this is a new object. The user's gestures do not change it. */
  camera: MapCamera
  isInteractive: boolean
  /** Called once the map has loaded, and after each movement ends. */
  onViewportChange?: (viewport: MapViewport) => void
  /** Not called for a cluster, which zooms in instead. */
  onPress?: (target: MapPressTarget) => void
}
