import { AUTH_REDIRECT_URI } from '../../src/constants/authRedirect'

type Addresses = { serverUrl: string; previewUrl: string; smtpUrl: string }

/** The server's settings for working with the preview and a local inbox. */
export function getServerEnvironment({ serverUrl, previewUrl, smtpUrl }: Addresses): Record<string, string> {
  return {
    CORS_ORIGINS: previewUrl,
    NODE_ENV: 'development',
    PORT: new URL(serverUrl).port,
    PUBLIC_URL: serverUrl,
    REDIRECT_URIS: `${AUTH_REDIRECT_URI},${previewUrl}/auth-callback.html`,
    SMTP_URL: smtpUrl
  }
}
