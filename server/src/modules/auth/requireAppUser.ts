import { and, eq, gt, sql } from 'drizzle-orm'
import type { MiddlewareHandler } from 'hono'
import { accessTokens, appSessions, users } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { appUserColumns, isAppUser, type AppUser } from './appUser'
import { hashToken } from './tokens'

/** Sets `context.var.user` from the bearer token, or answers 401. */
export function requireAppUser({ clock, database }: Dependencies): MiddlewareHandler<{ Variables: { user: AppUser } }> {
  const selectUser = database
    .select(appUserColumns)
    .from(accessTokens)
    .innerJoin(appSessions, eq(appSessions.id, accessTokens.sessionId))
    .innerJoin(users, eq(users.id, appSessions.userId))
    .where(
      and(
        eq(accessTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(accessTokens.expiresAt, sql.placeholder('now')),
        isAppUser
      )
    )
    .prepare('select_user_by_access_token')

  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1]
    const [user] = token ? await selectUser.execute({ tokenHash: hashToken(token), now: clock.now() }) : []
    if (!user) throw new ApiError('unauthenticated', 'The Authorization header has no valid bearer token')
    context.set('user', user)
    await next()
  }
}
