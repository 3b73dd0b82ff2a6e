import type { AuthBrowser } from '@/domain/ports/AuthBrowser'

/** Opens the sign-in page in a popup. `public/auth-callback.html` reports the redirect on the channel. */
export const fakeAuthBrowser: AuthBrowser = {
  redirectUri: `${location.origin}/auth-callback.html`,
  openAuthSession: url =>
    new Promise(resolve => {
      const channel = new BroadcastChannel('auth-callback')
      const popup = window.open(url, '_blank', 'width=390,height=760')

      function finishSession(redirectUrl: string | null): void {
        channel.close()
        window.removeEventListener('focus', handleFocus)
        resolve(redirectUrl)
      }

      function handleFocus(): void {
        // The focus event of a successful sign-in can arrive before its message.
        if (popup?.closed) setTimeout(() => finishSession(null), 1000)
      }

      channel.addEventListener('message', event => finishSession(event.data))
      window.addEventListener('focus', handleFocus)
      if (!popup) finishSession(null)
    })
}
