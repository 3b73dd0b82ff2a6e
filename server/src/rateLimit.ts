import type { HttpBindings } from '@hono/node-server'
import type { Context } from 'hono'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { Dependencies } from './dependencies'
import { ApiError } from './errors'
import { hashToken } from './modules/auth/tokens'

export type RateLimit = { name: string; requestCount: number; durationSeconds: number }

function createLimiter({ database }: Dependencies, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.requestCount,
    duration: limit.durationSeconds
  })
}

/** Counts one request for `key`, and throws `rate_limited` when it exceeds `limit`. */
export async function consumeRateLimit(dependencies: Dependencies, limit: RateLimit, key: string): Promise<void> {
  try {
    await createLimiter(dependencies, limit).consume(hashToken(key))
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error
    throw new ApiError(
      'rate_limited',
      `Limit ${limit.name} allows ${limit.requestCount} requests in ${limit.durationSeconds} s`
    )
  }
}

/** Takes back one request that `consumeRateLimit` counted. */
export async function refundRateLimit(dependencies: Dependencies, limit: RateLimit, key: string): Promise<void> {
  await createLimiter(dependencies, limit).reward(hashToken(key))
}

/** Each proxy appends its peer to X-Forwarded-For, so only the last `trustedProxyCount` entries can be believed. */
export function getClientAddress({ config }: Pick<Dependencies, 'config'>, context: Context): string {
  const bindings: Partial<HttpBindings> | undefined = context.env
  const socketAddress = bindings?.incoming?.socket.remoteAddress ?? 'unknown'
  const addresses = [...(context.req.header('X-Forwarded-For')?.split(',') ?? []), socketAddress]
  return addresses.at(-1 - config.trustedProxyCount)?.trim() ?? socketAddress
}
