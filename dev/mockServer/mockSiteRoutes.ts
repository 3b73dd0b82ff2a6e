import { normalizeAddress } from '@placard/core'
import { Hono } from 'hono'

import type { Site } from '@/domain/entities/records'
import type { components } from '@/types/api'

import { MockError } from './mockError'

type Schemas = components['schemas']

/** The site, parcel and address routes, all answered from `sites`. */
export function createMockSiteRoutes(sites: Site[]): Hono {
  const lots = sites.flatMap(({ parcel, lat, lon, ...site }) =>
    parcel && lat !== null && lon !== null ? [{ ...site, parcel, lat, lon }] : []
  )

  function findLotsIn(bbox = ''): typeof lots {
    const [west = NaN, south = NaN, east = NaN, north = NaN] = bbox.split(',').map(Number)
    return lots.filter(({ lat, lon }) => west <= lon && lon <= east && south <= lat && lat <= north)
  }

  return new Hono()
    .get('/sites', context => {
      const query = (context.req.query('q') ?? '').toLowerCase()
      return context.json<Schemas['SiteSummary'][]>(
        sites.filter(site => `${site.name} ${site.address} ${site.cersId}`.toLowerCase().includes(query))
      )
    })
    .get('/sites/:id', context => {
      const site = sites.find(candidate => candidate.id === context.req.param('id'))
      if (!site) throw new MockError(404, 'not_found')
      return context.json(site)
    })
    .get('/parcels', context =>
      context.json<Schemas['ParcelCollection']>({
        type: 'FeatureCollection',
        features: findLotsIn(context.req.query('bbox')).map(({ id, name, parcel: { geometry, ...parcel } }) => ({
          type: 'Feature',
          geometry,
          properties: { ...parcel, sites: [{ id, name }] }
        }))
      })
    )
    .get('/address-points', context =>
      context.json<Schemas['AddressPointCollection']>({
        type: 'FeatureCollection',
        features: findLotsIn(context.req.query('bbox')).map(({ address, lat, lon }) => ({
          type: 'Feature',
          geometry: { type: 'Point', coordinates: [lon, lat] },
          properties: { number: String(parseInt(address)) }
        }))
      })
    )
    .get('/addresses', context => {
      const query = normalizeAddress(context.req.query('q') ?? '')
      const matches = lots.filter(lot => normalizeAddress(lot.address).includes(query))
      return context.json<Schemas['AddressMatch'][]>(
        matches.map(({ address, city, lat, lon }) => ({ address, city, lat, lon }))
      )
    })
}
