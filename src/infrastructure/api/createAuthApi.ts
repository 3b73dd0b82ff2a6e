import type { AuthApi } from '@/domain/ports/AuthApi'
import type { components } from '@/types/api'

import { createHttpClient } from './createHttpClient'

export function createAuthApi(apiUrl: string): AuthApi {
  const sendRequest = createHttpClient(apiUrl)

  return {
    getSignInUrl: ({ codeChallenge, redirectUri, state }) => {
      const query = new URLSearchParams({
        redirect_uri: redirectUri,
        state,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256'
      })
      return `${apiUrl}/auth/sign-in?${query.toString()}`
    },
    requestTokens: async data => {
      const { user, accessToken, refreshToken } = await sendRequest<components['schemas']['TokenResponse']>({
        method: 'POST',
        url: '/auth/token',
        data
      })
      return { userId: user.id, tokens: { accessToken, refreshToken } }
    },
    revokeTokens: async ({ refreshToken }) => {
      await sendRequest({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } })
    }
  }
}
