import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi'
import { sql } from 'drizzle-orm'
import { createApiRouter } from './apiRouter'
import { describeJson, ERROR_RESPONSES } from './apiSchemas'
import type { Dependencies } from './dependencies'
import { ApiError } from './errors'
import { createAuthRoutes } from './modules/auth/routes'
import { createGeoRoutes } from './modules/geo/routes'
import { createInspectorRoutes } from './modules/inspectors/routes'
import { createOutboxRoutes } from './modules/outbox/routes'
import { createPhotoRoutes } from './modules/photos/routes'
import { createSiteRoutes } from './modules/sites/routes'
import { createSyncRoutes } from './modules/sync/routes'

/** The routes that `openapi.json` describes. */
export function createApi(dependencies: Dependencies): OpenAPIHono {
  const api = createApiRouter()
  api.openAPIRegistry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' })

  api.openapi(
    createRoute({
      method: 'get',
      path: '/health',
      summary: 'Check that the server can reach its database',
      responses: { 200: describeJson(z.object({ status: z.literal('ok') }), 'Healthy'), ...ERROR_RESPONSES }
    }),
    async context => {
      await dependencies.database.execute(sql`select 1`).catch(() => {
        throw new ApiError('database_unavailable', 'The database at DATABASE_URL does not answer')
      })
      return context.json({ status: 'ok' as const }, 200)
    }
  )

  api.route('/', createAuthRoutes(dependencies))
  api.route('/', createSyncRoutes(dependencies))
  api.route('/', createOutboxRoutes(dependencies))
  api.route('/', createPhotoRoutes(dependencies))
  api.route('/', createInspectorRoutes(dependencies))
  api.route('/', createSiteRoutes(dependencies))
  api.route('/', createGeoRoutes(dependencies))
  return api
}
