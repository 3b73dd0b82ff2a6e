import { createRoute, type OpenAPIHono } from '@hono/zod-openapi'
import { createApiRouter, limitBodySize } from '../../apiRouter'
import { ApiErrorSchema, BEARER_SECURITY, describeJson, ERROR_RESPONSES } from '../../apiSchemas'
import type { Dependencies } from '../../dependencies'
import { requireAppUser } from '../auth/requireAppUser'
import { applyOutboxBatch } from './applyOutboxBatch'
import { applyOutboxItem } from './applyOutboxItem'
import { OutboxBatchResultSchema, OutboxBatchSchema, OutboxItemSchema, OutboxResultSchema } from './schemas'

export function createOutboxRoutes(dependencies: Dependencies): OpenAPIHono {
  const router = createApiRouter()

  router.openapi(
    createRoute({
      method: 'post',
      path: '/outbox',
      summary: 'Apply one edit, exactly once',
      security: BEARER_SECURITY,
      middleware: [requireAppUser(dependencies), limitBodySize()] as const,
      request: { body: { required: true, ...describeJson(OutboxItemSchema, 'The edit') } },
      responses: {
        200: describeJson(OutboxResultSchema, 'Applied, now or by an earlier request'),
        403: describeJson(ApiErrorSchema, 'The user may not edit this inspection'),
        409: describeJson(ApiErrorSchema, 'Resend with `inspection.version` as `baseVersion`'),
        422: describeJson(ApiErrorSchema, 'Refused'),
        ...ERROR_RESPONSES
      }
    }),
    async context => {
      const item = context.req.valid('json')
      return context.json(
        { version: await applyOutboxItem(dependencies, context.var.user, item, item.baseVersion) },
        200
      )
    }
  )

  router.openapi(
    createRoute({
      method: 'post',
      path: '/outbox/batch',
      summary: 'Apply consecutive edits, stopping each inspection at its first failure',
      security: BEARER_SECURITY,
      middleware: [requireAppUser(dependencies), limitBodySize()] as const,
      request: { body: { required: true, ...describeJson(OutboxBatchSchema, 'The edits in creation order') } },
      responses: {
        200: describeJson(OutboxBatchResultSchema, 'One result for each item, in order'),
        ...ERROR_RESPONSES
      }
    }),
    async context =>
      context.json(
        { results: await applyOutboxBatch(dependencies, context.var.user, context.req.valid('json').items) },
        200
      )
  )

  return router
}
