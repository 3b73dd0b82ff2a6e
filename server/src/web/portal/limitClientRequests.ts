import type { MiddlewareHandler } from 'hono'
import type { Dependencies } from '../../dependencies'
import { consumeRateLimit, getClientAddress, type RateLimit } from '../../rateLimit'

export function limitClientRequests(dependencies: Dependencies, limit: RateLimit): MiddlewareHandler {
  return async (context, next) => {
    await consumeRateLimit(dependencies, limit, getClientAddress(dependencies, context))
    await next()
  }
}
