import { and, eq, gt, inArray, ne, or } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import {
  accessTokens,
  appSessions,
  authorizationCodes,
  passwordLinks,
  refreshTokens,
  users,
  webSessions
} from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import type { Clock, Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { appUserColumns, isAppUser, type AppUser } from './appUser'
import type { TokenResponse } from './schemas'
import { createExpiringToken, hashToken } from './tokens'

const ACCESS_TOKEN_LIFETIME_SECONDS = 60 * 60
const REFRESH_TOKEN_LIFETIME_SECONDS = 30 * 24 * 60 * 60

type TokenPair = Omit<TokenResponse, 'user'>

async function issueTokens(
  executor: Executor,
  clock: Clock,
  sessionId: string,
  parentTokenHash?: string
): Promise<TokenPair> {
  const access = createExpiringToken(clock, ACCESS_TOKEN_LIFETIME_SECONDS)
  const refresh = createExpiringToken(clock, REFRESH_TOKEN_LIFETIME_SECONDS)
  await executor.insert(accessTokens).values({ ...access.columns, sessionId })
  await executor.insert(refreshTokens).values({ ...refresh.columns, sessionId, parentTokenHash })
  return { accessToken: access.token, refreshToken: refresh.token }
}

export function startAppSession(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  user: AppUser
): Promise<TokenResponse> {
  const { id, agencyId, displayName, email, role, active } = user
  return database.transaction(async transaction => {
    const session = getFirstRow(await transaction.insert(appSessions).values({ userId: id }).returning())
    return {
      ...(await issueTokens(transaction, clock, session.id)),
      user: { id, agencyId, displayName, email, role, active }
    }
  })
}

/** A refresh token stays valid until one of its successors is used, because the response with the successor can be lost. */
export function refreshAppSession({ clock, database }: Dependencies, refreshToken: string): Promise<TokenResponse> {
  const tokenHash = hashToken(refreshToken)
  return database.transaction(async transaction => {
    const [session] = await transaction
      .select({ id: appSessions.id, parentTokenHash: refreshTokens.parentTokenHash, user: appUserColumns })
      .from(refreshTokens)
      .innerJoin(appSessions, eq(appSessions.id, refreshTokens.sessionId))
      .innerJoin(users, eq(users.id, appSessions.userId))
      .where(and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, clock.now()), isAppUser))
      .for('key share', { of: appSessions })
    if (!session) throw new ApiError('invalid_grant', 'refreshToken is unknown, expired or revoked')

    if (session.parentTokenHash) {
      const isParent = eq(refreshTokens.tokenHash, session.parentTokenHash)
      const isSibling = and(
        eq(refreshTokens.parentTokenHash, session.parentTokenHash),
        ne(refreshTokens.tokenHash, tokenHash)
      )
      await transaction
        .delete(refreshTokens)
        .where(and(eq(refreshTokens.sessionId, session.id), or(isParent, isSibling)))
    }
    return { ...(await issueTokens(transaction, clock, session.id, tokenHash)), user: session.user }
  })
}

export async function endAppSession({ database }: Dependencies, refreshToken: string): Promise<void> {
  const sessionIds = database
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)))
  await database.delete(appSessions).where(inArray(appSessions.id, sessionIds))
}

/** Signs the user out of every phone and browser, and voids their unused codes and links. */
export async function revokeUserSessions(executor: Executor, userId: string): Promise<void> {
  for (const table of [appSessions, webSessions, authorizationCodes, passwordLinks]) {
    await executor.delete(table).where(eq(table.userId, userId))
  }
}
