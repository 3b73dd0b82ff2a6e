import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi'
import { createApiRouter } from '../../apiRouter'
import { BEARER_SECURITY, describeJson, ERROR_RESPONSES } from '../../apiSchemas'
import type { Dependencies } from '../../dependencies'
import { requireAppUser } from '../auth/requireAppUser'
import { loadSyncPage } from './loadSyncPage'
import { SyncPageSchema } from './schemas'

export function createSyncRoutes(dependencies: Dependencies): OpenAPIHono {
  const router = createApiRouter()

  router.openapi(
    createRoute({
      method: 'get',
      path: '/sync',
      summary: "Download the user's records that changed since a cursor",
      security: BEARER_SECURITY,
      middleware: [requireAppUser(dependencies)] as const,
      request: { query: z.object({ since: z.string().optional() }) },
      responses: { 200: describeJson(SyncPageSchema, 'One page of changes'), ...ERROR_RESPONSES }
    }),
    async context =>
      context.json(await loadSyncPage(dependencies, context.var.user, context.req.valid('query').since), 200)
  )

  return router
}
