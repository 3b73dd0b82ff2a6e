import { ApiError, AppError } from '@/domain/entities/errors'
import type { AuthApi, Tokens, TokenStore } from '@/domain/ports/AuthApi'

/** Calls `send` with the authorization header, and once more after refreshing the tokens if it gets a 401. */
export type Authorize = <Result>(send: (headers: Record<string, string>) => Promise<Result>) => Promise<Result>

export function createAuthorizer(authApi: AuthApi, tokenStore: TokenStore): Authorize {
  let activeRefresh: Promise<void> | null = null

  function requireTokens(): Tokens {
    const tokens = tokenStore.getTokens()
    if (!tokens) throw new AppError('session_expired', 'The session has no tokens')

    return tokens
  }

  async function refreshTokens({ refreshToken }: Tokens): Promise<void> {
    try {
      const { tokens } = await authApi.requestTokens({ grantType: 'refresh_token', refreshToken })
      await tokenStore.saveTokens(tokens)
    } catch (error) {
      // Only a refusal expires the session. After any other failure the refresh token is still valid.
      if (!(error instanceof ApiError && error.isRefusal)) throw error
      await tokenStore.saveTokens(null)
    }
  }

  return async send => {
    const tokens = requireTokens()

    try {
      return await send(createHeaders(tokens))
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error
    }

    // Requests that fail together share one refresh, and one that fails after it uses its tokens.
    if (tokenStore.getTokens() === tokens) {
      activeRefresh ??= refreshTokens(tokens).finally(() => (activeRefresh = null))
      await activeRefresh
    }

    return send(createHeaders(requireTokens()))
  }
}

function createHeaders({ accessToken }: Tokens): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` }
}
