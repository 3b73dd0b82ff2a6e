import { and, eq, gt } from 'drizzle-orm'
import type { Context } from 'hono'
import { deleteCookie, getCookie, setCookie } from 'hono/cookie'
import { agencies, type Agency, type User, users, webSessions } from '../../../database/schema'
import type { Dependencies } from '../../../dependencies'
import { createExpiringToken, hashToken } from '../../../modules/auth/tokens'

const SESSION_COOKIE = 'placard_session'
const SESSION_COOKIE_PATH = '/admin'
const SESSION_LIFETIME_SECONDS = 12 * 60 * 60

export async function startWebSession(
  { clock, config, database }: Dependencies,
  context: Context,
  userId: string
): Promise<void> {
  const { token, columns } = createExpiringToken(clock, SESSION_LIFETIME_SECONDS)
  await database.insert(webSessions).values({ ...columns, userId })
  setCookie(context, SESSION_COOKIE, token, {
    path: SESSION_COOKIE_PATH,
    httpOnly: true,
    sameSite: 'Lax',
    secure: config.publicUrl.startsWith('https:')
  })
}

/** The role and the active flag are read on each request, so that a change to either applies at once. */
export async function findWebSession(
  { clock, database }: Dependencies,
  context: Context
): Promise<{ user: User; agency: Agency } | undefined> {
  const token = getCookie(context, SESSION_COOKIE)
  if (!token) return undefined
  const [session] = await database
    .select({ user: users, agency: agencies })
    .from(webSessions)
    .innerJoin(users, eq(users.id, webSessions.userId))
    .innerJoin(agencies, eq(agencies.id, users.agencyId))
    .where(
      and(
        eq(webSessions.tokenHash, hashToken(token)),
        gt(webSessions.expiresAt, clock.now()),
        eq(users.active, true),
        eq(users.role, 'administrator')
      )
    )
  return session
}

export async function endWebSession({ database }: Dependencies, context: Context): Promise<void> {
  const token = deleteCookie(context, SESSION_COOKIE, { path: SESSION_COOKIE_PATH })
  if (token) await database.delete(webSessions).where(eq(webSessions.tokenHash, hashToken(token)))
}
