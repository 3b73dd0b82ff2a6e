import path from 'node:path'

import { AUTH_REDIRECT_URI } from '@/constants/authRedirect'

import { SERVER_DIRECTORY } from './paths'

type Addresses = { serverUrl: string; previewUrl: string; smtpUrl: string }

/** The server's settings for working with the preview and a local inbox. */
export function getServerEnvironment({ serverUrl, previewUrl, smtpUrl }: Addresses): Record<string, string> {
  return {
    CORS_ORIGINS: previewUrl,
    NODE_ENV: 'development',
    PORT: new URL(serverUrl).port,
    PUBLIC_URL: serverUrl,
    REDIRECT_URIS: `${AUTH_REDIRECT_URI},${previewUrl}/auth-callback.html`,
    SMTP_URL: smtpUrl,
    // tsx would otherwise pass the calling script's tsconfig on to the server.
    TSX_TSCONFIG_PATH: path.join(SERVER_DIRECTORY, 'tsconfig.json')
  }
}
