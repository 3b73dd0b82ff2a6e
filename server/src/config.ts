import { existsSync } from 'node:fs'
import { isAbsolute, join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { z } from 'zod'
import { StartupError } from './startupError'

// The same relative path holds from src/ and from the bundle in dist/.
export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))

const UrlListSchema = z
  .string()
  .transform(text => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.url()))

const EnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected an address such as postgres://user:password@localhost:5432/placard'
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  MEDIA_DIRECTORY: z.string().default('media'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).default('smtp://127.0.0.1:1025'),
  MAIL_FROM: z.email().default('placard@example.com'),
  CORS_ORIGINS: UrlListSchema.default([]),
  REDIRECT_URIS: UrlListSchema.default(['placard://sign-in']),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info')
})

export type Config = {
  databaseUrl: string
  host: string
  port: number
  /** The origin that people reach the server at, with no trailing slash. */
  publicUrl: string
  mediaDirectory: string
  smtpUrl: string
  mailFrom: string
  corsOrigins: string[]
  redirectUris: string[]
  trustedProxyCount: number
  logLevel: string
}

type Environment = Record<string, string | undefined>

/** Adds the variables of server/.env, when it exists, to those of the process. The process's own win. */
export function loadEnvironmentFile(): void {
  const file = join(SERVER_DIRECTORY, '.env')
  if (existsSync(file)) process.loadEnvFile(file)
}

export function loadConfig(environment: Environment): Config {
  const result = EnvironmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  )
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`)
    throw new StartupError(`Set these in the environment or in server/.env. ${problems.join('; ')}`)
  }
  const variables = result.data
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`).origin,
    mediaDirectory: resolve(SERVER_DIRECTORY, variables.MEDIA_DIRECTORY),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    corsOrigins: variables.CORS_ORIGINS,
    redirectUris: variables.REDIRECT_URIS,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL
  }
}

function isRemoteHttpUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url)
  return protocol === 'http:' && !['localhost', '127.0.0.1', '[::1]'].includes(hostname)
}

/** Refuses the development defaults and anything that would send credentials unencrypted, unless NODE_ENV is `development`. */
export function assertSafeConfig(config: Config, environment: Environment): void {
  if (environment.NODE_ENV === 'development') return

  const problems = [
    ...['PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM'].filter(name => !environment[name]).map(name => `${name} must be set`),
    ...[config.publicUrl, ...config.redirectUris, ...config.corsOrigins]
      .filter(isRemoteHttpUrl)
      .map(url => `${url} must use https`)
  ]
  if (!isAbsolute(environment.MEDIA_DIRECTORY ?? '')) problems.push('MEDIA_DIRECTORY must be an absolute path')
  if (config.publicUrl.startsWith('https:') && config.trustedProxyCount === 0) {
    problems.push(
      'TRUSTED_PROXY_COUNT must be at least 1 behind a TLS proxy, or all clients would share one rate limit'
    )
  }
  if (problems.length > 0) throw new StartupError(`Unsafe configuration: ${problems.join('; ')}.`)
}
