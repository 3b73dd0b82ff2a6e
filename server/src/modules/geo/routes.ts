import { createRoute, z, type OpenAPIHono, type RouteConfig } from '@hono/zod-openapi'
import { MAX_MAP_FEATURE_COUNT } from '@placard/core'
import { open } from 'node:fs/promises'
import { Readable } from 'node:stream'
import { createApiRouter } from '../../apiRouter'
import { BEARER_SECURITY, describeJson, ERROR_RESPONSES } from '../../apiSchemas'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { getAgency } from '../agencies/agencies'
import { requireAppUser } from '../auth/requireAppUser'
import { AddressMatchSchema, AddressPointCollectionSchema, BboxQuerySchema, ParcelCollectionSchema } from './schemas'
import { MIN_QUERY_LENGTH, searchAddresses } from './searchAddresses'
import { ADDRESS_POINT_LAYER, PARCEL_LAYER, selectFeatureCollection } from './selectFeatureCollection'

const PMTILES_CONTENT_TYPE = 'application/vnd.pmtiles'

const FEATURE_ROUTES = [
  { path: '/parcels', summary: 'List the parcels in an area', schema: ParcelCollectionSchema, layer: PARCEL_LAYER },
  {
    path: '/address-points',
    summary: 'List the address points in an area',
    schema: AddressPointCollectionSchema,
    layer: ADDRESS_POINT_LAYER
  }
]

export function createGeoRoutes(dependencies: Dependencies): OpenAPIHono {
  const { database, mediaStore } = dependencies
  const router = createApiRouter()
  const authenticatedGet = {
    method: 'get' as const,
    security: BEARER_SECURITY,
    middleware: requireAppUser(dependencies)
  }

  for (const { path, summary, schema, layer } of FEATURE_ROUTES) {
    // Without a JSON media type in its type, the route may answer with text that is already serialized.
    const responses: RouteConfig['responses'] = { 200: describeJson(schema, 'GeoJSON features'), ...ERROR_RESPONSES }
    router.openapi(
      createRoute({
        ...authenticatedGet,
        path,
        summary,
        description: `An area with more than ${MAX_MAP_FEATURE_COUNT} features is refused with \`area_too_large\`.`,
        request: { query: BboxQuerySchema },
        responses
      }),
      async context => {
        const { bbox } = context.req.valid('query')
        const geoJson = await selectFeatureCollection(database, layer, context.var.user.agencyId, bbox)
        return context.body(geoJson, 200, { 'Content-Type': 'application/json' })
      }
    )
  }

  router.openapi(
    createRoute({
      ...authenticatedGet,
      path: '/addresses',
      summary: 'Search the addresses of address points and parcels',
      request: { query: z.object({ q: z.string().trim().min(MIN_QUERY_LENGTH).max(100) }) },
      responses: { 200: describeJson(z.array(AddressMatchSchema), 'Up to 10 matches, best first'), ...ERROR_RESPONSES }
    }),
    async context =>
      context.json(await searchAddresses(database, context.var.user.agencyId, context.req.valid('query').q), 200)
  )

  router.openapi(
    createRoute({
      ...authenticatedGet,
      path: '/basemap',
      summary: "Download the agency's basemap",
      description: '`key` comes from the synced agency. A key that has since been replaced answers 404.',
      request: { query: z.object({ key: z.string().max(200) }) },
      responses: {
        200: {
          description: 'A PMTiles archive',
          content: { [PMTILES_CONTENT_TYPE]: { schema: { type: 'string', format: 'binary' } } }
        },
        ...ERROR_RESPONSES
      }
    }),
    async context => {
      const { key } = context.req.valid('query')
      const { basemapKey, basemapByteCount } = await getAgency(database, context.var.user.agencyId)
      if (key !== basemapKey) throw new ApiError('not_found', `key ${key} is not the agency's current basemap`)

      const file = await open(mediaStore.getPath(basemapKey))
      return context.body(Readable.toWeb(file.createReadStream()) as ReadableStream, 200, {
        'Content-Type': PMTILES_CONTENT_TYPE,
        'Content-Length': String(basemapByteCount)
      })
    }
  )

  return router
}
