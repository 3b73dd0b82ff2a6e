import { openAuthSessionAsync } from 'expo-web-browser'

import { AUTH_REDIRECT_URI } from '@/constants/authRedirect'
import type { AuthBrowser } from '@/domain/ports/AuthBrowser'

export const authBrowser: AuthBrowser = {
  redirectUri: AUTH_REDIRECT_URI,
  openAuthSession: async url => {
    // An ephemeral session leaves no cookie on a shared iPhone, and skips iOS's consent alert.
    const result = await openAuthSessionAsync(url, AUTH_REDIRECT_URI, { preferEphemeralSession: true })

    return result.type === 'success' ? result.url : null
  }
}
