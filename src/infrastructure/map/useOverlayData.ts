import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson'
import { useMemo } from 'react'

import type { LonLat, MapData, MapPin } from '@/domain/ports/MapView'

import type { OverlayId } from './style/overlays'

const EMPTY_COLLECTION: FeatureCollection = { type: 'FeatureCollection', features: [] }

function createCollection(features: (Feature | undefined)[]): FeatureCollection {
  return { type: 'FeatureCollection', features: features.filter(feature => feature !== undefined) }
}

function createFeature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry, properties }
}

function createPinFeature({ coordinates, ...properties }: MapPin): Feature {
  return createFeature({ type: 'Point', coordinates }, properties)
}

function createMarkerFeature(kind: 'user' | 'address', coordinates: LonLat | undefined): Feature | undefined {
  return coordinates && createFeature({ type: 'Point', coordinates }, { kind })
}

/** Each source's GeoJSON. A collection keeps its identity until its input changes, because an update re-tiles it. */
export function useOverlayData(data: MapData): Record<OverlayId, FeatureCollection> {
  const { pins, parcels, addressPoints, userCoordinates } = data
  const { pin, parcelGeometry, addressCoordinates } = data.selection ?? {}

  return {
    parcels: parcels ?? EMPTY_COLLECTION,
    selectedParcel: useMemo(
      () => createCollection([parcelGeometry && createFeature(parcelGeometry, { status: pin?.status ?? 'none' })]),
      [parcelGeometry, pin?.status]
    ),
    addressPoints: addressPoints ?? EMPTY_COLLECTION,
    markers: useMemo(
      () =>
        createCollection([
          createMarkerFeature('user', userCoordinates),
          createMarkerFeature('address', addressCoordinates)
        ]),
      [userCoordinates, addressCoordinates]
    ),
    pins: useMemo(() => createCollection(pins?.map(createPinFeature) ?? []), [pins]),
    selectedPin: useMemo(() => createCollection([pin && createPinFeature(pin)]), [pin])
  }
}
