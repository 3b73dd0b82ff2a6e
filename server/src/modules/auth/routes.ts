import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi'
import { createApiRouter, limitBodySize } from '../../apiRouter'
import { describeJson, ERROR_RESPONSES } from '../../apiSchemas'
import type { Dependencies } from '../../dependencies'
import { endAppSession, refreshAppSession } from './appSessions'
import { exchangeAuthorizationCode } from './authorizationCodes'
import { TokenRequestSchema, TokenResponseSchema } from './schemas'

export function createAuthRoutes(dependencies: Dependencies): OpenAPIHono {
  const router = createApiRouter()

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/token',
      summary: 'Exchange an authorization code or a refresh token for tokens',
      middleware: [limitBodySize()] as const,
      request: { body: { required: true, ...describeJson(TokenRequestSchema, 'The grant') } },
      responses: { 200: describeJson(TokenResponseSchema, 'New tokens'), ...ERROR_RESPONSES }
    }),
    async context => {
      const grant = context.req.valid('json')
      const tokens =
        grant.grantType === 'authorization_code'
          ? await exchangeAuthorizationCode(dependencies, grant)
          : await refreshAppSession(dependencies, grant.refreshToken)
      return context.json(tokens, 200)
    }
  )

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/sign-out',
      summary: "Revoke a session's tokens",
      middleware: [limitBodySize()] as const,
      request: { body: { required: true, ...describeJson(z.object({ refreshToken: z.string() }), 'The session') } },
      responses: { 200: describeJson(z.object({}), 'The session is ended, or did not exist'), ...ERROR_RESPONSES }
    }),
    async context => {
      await endAppSession(dependencies, context.req.valid('json').refreshToken)
      return context.json({}, 200)
    }
  )

  return router
}
