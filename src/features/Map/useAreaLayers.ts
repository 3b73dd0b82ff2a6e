import type { Bounds } from '@placard/core'
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query'
import ceil from 'lodash/ceil'
import floor from 'lodash/floor'
import uniqBy from 'lodash/uniqBy'
import { useMemo } from 'react'

import type { MapSite } from '@/database/queries/mapSites'
import { AppError } from '@/domain/entities/errors'
import type { AddressPointCollection, ParcelCollection, ParcelFeature } from '@/domain/entities/geo'
import type { Api } from '@/domain/ports/Api'
import type { MapViewport } from '@/domain/ports/MapView'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useUserDependencies } from '@/hooks/useUserDependencies'

import { fetchAddressPoints, fetchParcels } from './geoApi'

const MIN_PARCEL_ZOOM = 15
const MIN_ADDRESS_ZOOM = 17
/** Bounds are rounded outward to about 100 m, so that a small movement reuses the last response. */
const BOUNDS_PRECISION = 3
const CACHE_TIME_MS = 60_000

export type LayerSwitches = { parcels: boolean; addressPoints: boolean }

export type LayerStatus = 'hidden' | 'offline' | 'too_large' | 'loading' | 'failed' | 'complete'

type AreaLayer<Collection> = { data: Collection | undefined; status: LayerStatus; retry: () => void }

type AreaLayerOptions<Collection> = {
  name: string
  isShown: boolean
  minZoom: number
  viewport: MapViewport | undefined
  fetchLayer: (api: Api, bounds: Bounds, signal: AbortSignal) => Promise<Collection>
}

function roundBounds([west, south, east, north]: Bounds): Bounds {
  return [
    Math.max(floor(west, BOUNDS_PRECISION), -180),
    floor(south, BOUNDS_PRECISION),
    Math.min(ceil(east, BOUNDS_PRECISION), 180),
    ceil(north, BOUNDS_PRECISION)
  ]
}

function useAreaLayer<Collection extends object>(options: AreaLayerOptions<Collection>): AreaLayer<Collection> {
  const { name, isShown, minZoom, viewport, fetchLayer } = options
  const { api, userId } = useUserDependencies()
  const isOnline = useSyncStatus(status => status.isOnline)
  const bounds = isShown && viewport && viewport.zoom >= minZoom ? roundBounds(viewport.bounds) : undefined

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [name, userId, bounds],
    queryFn: bounds ? ({ signal }) => fetchLayer(api, bounds, signal) : skipToken,
    enabled: isOnline,
    placeholderData: keepPreviousData,
    staleTime: CACHE_TIME_MS,
    gcTime: CACHE_TIME_MS
  })

  function getStatus(): LayerStatus {
    if (!isShown || !viewport) return 'hidden'
    if (!bounds) return 'too_large'
    if (!isOnline) return 'offline'
    if (isFetching) return 'loading'
    if (error) return error instanceof AppError && error.code === 'area_too_large' ? 'too_large' : 'failed'
    return 'complete'
  }

  return { data: bounds && data, status: getStatus(), retry: () => void refetch() }
}

/** The parcels of the sites on the phone, in the form that the API sends. */
function createSiteParcels(sites: MapSite[]): ParcelFeature[] {
  const featuresById = new Map<string, ParcelFeature>()
  for (const { id, name, parcel } of sites) {
    if (!parcel) continue
    const { geometry, ...properties } = parcel
    const feature = featuresById.get(parcel.id) ?? {
      type: 'Feature',
      geometry,
      properties: { ...properties, sites: [] }
    }
    feature.properties.sites.push({ id, name })
    featuresById.set(parcel.id, feature)
  }

  return [...featuresById.values()]
}

type AreaLayers = { parcels: AreaLayer<ParcelCollection>; addressPoints: AreaLayer<AddressPointCollection> }

/** The parcels and address points of the visible area. The parcels of `sites` are included offline too. */
export function useAreaLayers(
  viewport: MapViewport | undefined,
  switches: LayerSwitches,
  sites: MapSite[]
): AreaLayers {
  const parcels = useAreaLayer({
    name: 'parcels',
    isShown: switches.parcels,
    minZoom: MIN_PARCEL_ZOOM,
    viewport,
    fetchLayer: fetchParcels
  })
  const addressPoints = useAreaLayer({
    name: 'addressPoints',
    isShown: switches.addressPoints,
    minZoom: MIN_ADDRESS_ZOOM,
    viewport,
    fetchLayer: fetchAddressPoints
  })

  const hasParcels = parcels.status !== 'hidden' && parcels.status !== 'too_large'
  const allParcels = useMemo((): ParcelCollection | undefined => {
    if (!hasParcels) return undefined
    const features = [...(parcels.data?.features ?? []), ...createSiteParcels(sites)]

    return { type: 'FeatureCollection', features: uniqBy(features, feature => feature.properties.id) }
  }, [hasParcels, parcels.data, sites])

  return { parcels: { ...parcels, data: allParcels }, addressPoints }
}
