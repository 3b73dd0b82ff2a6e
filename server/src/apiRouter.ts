import { OpenAPIHono } from '@hono/zod-openapi'
import { MAX_JSON_BODY_BYTES } from '@placard/core'
import type { MiddlewareHandler } from 'hono'
import { bodyLimit } from 'hono/body-limit'
import { ApiError } from './errors'

/** A router whose validation failures use the API's error format. */
export function createApiRouter(): OpenAPIHono {
  return new OpenAPIHono({
    defaultHook: result => {
      if (result.success) return
      const problems = result.error.issues
        .slice(0, 5)
        .map(issue => `${issue.path.join('.') || result.target}: ${issue.message}`)
      throw new ApiError('invalid_request', problems.join('; '))
    }
  })
}

export function limitBodySize(maxByteCount: number = MAX_JSON_BODY_BYTES): MiddlewareHandler<{ Variables: object }> {
  const limitBody = bodyLimit({
    maxSize: maxByteCount,
    onError: () => {
      throw new ApiError('payload_too_large', `The request body exceeds ${maxByteCount} bytes`)
    }
  })
  // `bodyLimit` wraps every body in a web stream, which is slow to read. Node reads no more than the declared length.
  return (context, next) =>
    Number(context.req.header('Content-Length')) <= maxByteCount ? next() : limitBody(context, next)
}
