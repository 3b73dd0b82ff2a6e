import type { Bounds } from '@placard/core'

import type { AddressMatch, AddressPointCollection, ParcelCollection } from '@/domain/entities/geo'
import type { Api } from '@/domain/ports/Api'

export function fetchParcels(api: Api, bounds: Bounds, signal: AbortSignal): Promise<ParcelCollection> {
  return api.getJson({ urlPath: '/parcels', params: { bbox: bounds.join(',') }, signal })
}

export function fetchAddressPoints(api: Api, bounds: Bounds, signal: AbortSignal): Promise<AddressPointCollection> {
  return api.getJson({ urlPath: '/address-points', params: { bbox: bounds.join(',') }, signal })
}

export function fetchAddressMatches(api: Api, query: string, signal: AbortSignal): Promise<AddressMatch[]> {
  return api.getJson({ urlPath: '/addresses', params: { q: query }, signal })
}
