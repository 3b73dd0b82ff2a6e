import { randomUUID } from 'node:crypto'
import type { MiddlewareHandler } from 'hono'
import { routePath } from 'hono/route'
import type { Logger } from 'pino'

/** Gives each request an id, and logs the route's pattern rather than the URL, which can hold a token or a search. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const requestId = randomUUID()
    const startTime = performance.now()
    context.set('requestId', requestId)
    await next()
    // The app recognizes a response from the API, as opposed to a Wi-Fi login page, by this header.
    context.res.headers.set('X-Request-Id', requestId)
    const durationMilliseconds = Math.round(performance.now() - startTime)
    logger.info(
      {
        requestId,
        method: context.req.method,
        route: routePath(context, -1),
        status: context.res.status,
        durationMilliseconds
      },
      'Request'
    )
  }
}
