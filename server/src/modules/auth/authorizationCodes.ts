import { and, eq } from 'drizzle-orm'
import { authorizationCodes, users } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { startAppSession } from './appSessions'
import { appUserColumns, isAppUser } from './appUser'
import type { TokenResponse } from './schemas'
import { createExpiringToken, hashToken } from './tokens'

const CODE_LIFETIME_SECONDS = 60

export async function issueAuthorizationCode(
  { clock, database }: Dependencies,
  grant: { userId: string; codeChallenge: string; redirectUri: string }
): Promise<string> {
  const { token, columns } = createExpiringToken(clock, CODE_LIFETIME_SECONDS)
  await database.insert(authorizationCodes).values({ ...columns, ...grant })
  return token
}

/** The first attempt consumes the code, whether or not it succeeds. */
export async function exchangeAuthorizationCode(
  dependencies: Dependencies,
  request: { code: string; codeVerifier: string; redirectUri: string }
): Promise<TokenResponse> {
  const { clock, database } = dependencies
  const [grant] = await database
    .delete(authorizationCodes)
    .where(eq(authorizationCodes.tokenHash, hashToken(request.code)))
    .returning()
  if (!grant || grant.expiresAt <= clock.now()) throw new ApiError('invalid_grant', 'code is unknown, used or expired')
  if (grant.codeChallenge !== hashToken(request.codeVerifier))
    throw new ApiError('invalid_grant', 'codeVerifier does not match code_challenge')
  if (grant.redirectUri !== request.redirectUri)
    throw new ApiError('invalid_grant', 'redirectUri differs from the one that code was issued for')

  const [user] = await database
    .select(appUserColumns)
    .from(users)
    .where(and(eq(users.id, grant.userId), isAppUser))
  if (!user) throw new ApiError('invalid_grant', 'The user of code may no longer use the app')
  return startAppSession(dependencies, user)
}
