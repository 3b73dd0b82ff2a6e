import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi'
import { createApiRouter } from '../../apiRouter'
import { BEARER_SECURITY, describeJson, ERROR_RESPONSES } from '../../apiSchemas'
import type { Dependencies } from '../../dependencies'
import { requireAppUser } from '../auth/requireAppUser'
import { listInspectors } from './listInspectors'
import { InspectorSchema } from './schemas'

export function createInspectorRoutes(dependencies: Dependencies): OpenAPIHono {
  const router = createApiRouter()

  router.openapi(
    createRoute({
      method: 'get',
      path: '/inspectors',
      summary: "List the agency's inspectors and supervisors",
      security: BEARER_SECURITY,
      middleware: [requireAppUser(dependencies)] as const,
      request: { query: z.object({ active: z.enum(['true', 'false']).optional() }) },
      responses: { 200: describeJson(z.array(InspectorSchema), 'Inspectors by name'), ...ERROR_RESPONSES }
    }),
    async context => {
      const { active } = context.req.valid('query')
      const inspectors = await listInspectors(dependencies.database, context.var.user.agencyId)
      return context.json(
        inspectors.filter(inspector => !active || String(inspector.active) === active),
        200
      )
    }
  )

  return router
}
