import type { components } from '@/types/api'

export type Tokens = { accessToken: string; refreshToken: string }

/** The routes that need no access token. */
export type AuthApi = {
  getSignInUrl: (request: { codeChallenge: string; redirectUri: string; state: string }) => string
  requestTokens: (request: components['schemas']['TokenRequest']) => Promise<{ userId: string; tokens: Tokens }>
  revokeTokens: (tokens: Tokens) => Promise<void>
}

/** One user's tokens. Null means that the session has expired. */
export type TokenStore = {
  getTokens: () => Tokens | null
  saveTokens: (tokens: Tokens | null) => Promise<void>
}
