import { AppError } from '../../entities/errors'
import type { AuthApi } from '../../ports/AuthApi'
import type { AuthBrowser } from '../../ports/AuthBrowser'
import type { Crypto } from '../../ports/Crypto'
import type { Network } from '../../ports/Network'
import { saveSession, type SessionStorage, type StoredSession } from './storedSession'

type Dependencies = SessionStorage & { authApi: AuthApi; authBrowser: AuthBrowser; crypto: Crypto; network: Network }

/** Runs the authorization code flow with PKCE and stores the session. Resolves to null when the user cancels. */
export async function signIn(
  dependencies: Dependencies,
  { isFirstSignIn }: { isFirstSignIn: boolean }
): Promise<StoredSession | null> {
  const { authApi, authBrowser, crypto, network } = dependencies
  if (!(await network.isOnline())) {
    throw new AppError(isFirstSignIn ? 'first_sign_in_offline' : 'sign_in_offline', 'The device is offline')
  }

  const { redirectUri } = authBrowser
  const state = crypto.createUuid()
  // Two UUIDs hold 244 random bits in 72 characters, all of which RFC 7636 allows.
  const codeVerifier = crypto.createUuid() + crypto.createUuid()
  const codeChallenge = await crypto.hashSha256(codeVerifier)

  const redirectUrl = await authBrowser.openAuthSession(authApi.getSignInUrl({ codeChallenge, redirectUri, state }))
  if (redirectUrl === null) return null

  const { searchParams } = new URL(redirectUrl)
  const code = searchParams.get('code')
  if (code === null || searchParams.get('state') !== state) {
    throw new AppError('sign_in_failed', 'The redirect URL has no code, or its state differs from the one sent')
  }

  const session = await authApi.requestTokens({ grantType: 'authorization_code', code, codeVerifier, redirectUri })
  await saveSession(dependencies, session)

  return session
}
