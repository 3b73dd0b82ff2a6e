import { expect, test } from 'vitest'
import { assertSafeConfig, loadConfig } from './config'

const SAFE_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/placard',
  PUBLIC_URL: 'https://placard.example.com',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'inspections@example.com',
  MEDIA_DIRECTORY: '/var/lib/placard',
  TRUSTED_PROXY_COUNT: '1'
}

function checkEnvironment(overrides: Record<string, string>) {
  const environment = { ...SAFE_ENVIRONMENT, ...overrides }
  assertSafeConfig(loadConfig(environment), environment)
}

test('a complete production configuration is accepted', () => {
  expect(() => checkEnvironment({})).not.toThrow()
})

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL: expected an address such as'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ CORS_ORIGINS: '*' }, 'CORS_ORIGINS'],
  [{ PUBLIC_URL: 'http://placard.example.com' }, 'http://placard.example.com must use https'],
  [{ REDIRECT_URIS: 'http://example.com/callback' }, 'http://example.com/callback must use https'],
  [{ SMTP_URL: '' }, 'SMTP_URL must be set'],
  [{ MEDIA_DIRECTORY: 'media' }, 'MEDIA_DIRECTORY must be an absolute path'],
  [{ TRUSTED_PROXY_COUNT: '0' }, 'TRUSTED_PROXY_COUNT must be at least 1']
])('%j is refused', (overrides, expectedMessage) => {
  expect(() => checkEnvironment(overrides)).toThrow(expectedMessage)
})
