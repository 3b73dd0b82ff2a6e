import { redirectSystemPath } from '@/app/+native-intent'

import appConfig from '../../../../app.json'
import { authBrowser } from '../authBrowser'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))

const { openAuthSessionAsync } = jest.requireMock('expo-web-browser')

describe('authBrowser', () => {
  test("redirects to the app's registered scheme", () => {
    expect(authBrowser.redirectUri).toBe(`${appConfig.expo.scheme}://sign-in`)
  })

  test('returns the redirect URL of a finished session', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'placard://sign-in?code=1' })

    expect(await authBrowser.openAuthSession('https://api.example')).toBe('placard://sign-in?code=1')
  })

  test.each(['cancel', 'dismiss'])('returns null for the result type %s', async type => {
    openAuthSessionAsync.mockResolvedValue({ type })

    expect(await authBrowser.openAuthSession('https://api.example')).toBeNull()
  })
})

describe('redirectSystemPath', () => {
  test('keeps the sign-in redirect from navigating a running app', () => {
    expect(redirectSystemPath({ path: 'placard://sign-in?code=1', initial: false })).toBeNull()
  })

  test('opens the first screen when the sign-in redirect launches the app', () => {
    expect(redirectSystemPath({ path: 'placard://sign-in?code=1', initial: true })).toBe('/')
  })

  test('leaves other links unchanged', () => {
    expect(redirectSystemPath({ path: 'placard://inspections/1', initial: true })).toBe('placard://inspections/1')
  })
})
