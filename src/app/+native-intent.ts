import { AUTH_REDIRECT_URI } from '@/constants/authRedirect'

/**
 * Android delivers the sign-in redirect to the router as well as to the auth session, which alone must handle it. If the
 * redirect launched the app, that session is gone, so the app opens as usual.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(AUTH_REDIRECT_URI)) return path

  return initial ? '/' : null
}
