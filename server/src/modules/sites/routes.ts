import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi'
import { createApiRouter } from '../../apiRouter'
import { BEARER_SECURITY, describeJson, ERROR_RESPONSES, IdSchema } from '../../apiSchemas'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { requireAppUser } from '../auth/requireAppUser'
import { loadSites } from './loadSites'
import { SiteSchema, SiteSummarySchema } from './schemas'
import { searchSites } from './searchSites'

export function createSiteRoutes(dependencies: Dependencies): OpenAPIHono {
  const router = createApiRouter()

  router.openapi(
    createRoute({
      method: 'get',
      path: '/sites',
      summary: "Search the agency's active sites by name, address or identifier",
      security: BEARER_SECURITY,
      middleware: [requireAppUser(dependencies)] as const,
      request: { query: z.object({ q: z.string().trim().min(2).max(200) }) },
      responses: { 200: describeJson(z.array(SiteSummarySchema), 'The first 50 matches by name'), ...ERROR_RESPONSES }
    }),
    async context =>
      context.json(
        await searchSites(dependencies.database, context.var.user.agencyId, context.req.valid('query').q),
        200
      )
  )

  router.openapi(
    createRoute({
      method: 'get',
      path: '/sites/{id}',
      summary: 'Get one site with its parcel, contact, values and history',
      security: BEARER_SECURITY,
      middleware: [requireAppUser(dependencies)] as const,
      request: { params: z.object({ id: IdSchema }) },
      responses: { 200: describeJson(SiteSchema, 'The site'), ...ERROR_RESPONSES }
    }),
    async context => {
      const { id } = context.req.valid('param')
      const [site] = await loadSites(dependencies.database, context.var.user.agencyId, [id])
      if (!site) throw new ApiError('not_found', `No site has id ${id}`)
      return context.json(site, 200)
    }
  )

  return router
}
