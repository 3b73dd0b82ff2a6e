import { hash, randomUUID } from 'node:crypto'

import { Hono } from 'hono'
import { html } from 'hono/html'

import type { User } from '@/domain/entities/records'
import type { components } from '@/types/api'

import { TEST_PASSWORD } from '../seed/testLogins'
import { MockError } from './mockError'

type Schemas = components['schemas']

const SIGN_IN_PAGE = html`<!doctype html>
  <meta name="viewport" content="width=device-width" />
  <title>Sign in to the mock server</title>
  <form method="post">
    <p>
      <label>Email <input name="email" type="email" /></label>
    </p>
    <p>
      <label>Password <input name="password" type="password" /></label>
    </p>
    <button>Sign in</button>
  </form>`

/** Tokens never expire. `usersByToken` holds access and refresh tokens alike. */
export function createMockAuthRoutes(users: User[], usersByToken: Map<string, User>): Hono {
  const grantsByCode = new Map<string, { user: User; codeChallenge: string | undefined }>()

  function consumeCode(code: string, codeVerifier: string): User | undefined {
    const grant = grantsByCode.get(code)
    grantsByCode.delete(code)
    return grant?.codeChallenge === hash('sha256', codeVerifier, 'base64url') ? grant.user : undefined
  }

  return new Hono()
    .get('/sign-in', context => context.html(SIGN_IN_PAGE))
    .post('/sign-in', async context => {
      const { email, password } = await context.req.parseBody()
      const user = users.find(candidate => candidate.email === email)
      if (!user || password !== TEST_PASSWORD) return context.html(SIGN_IN_PAGE, 401)

      const { redirect_uri: redirectUri, state = '', code_challenge: codeChallenge } = context.req.query()
      const code = randomUUID()
      grantsByCode.set(code, { user, codeChallenge })
      return context.redirect(`${redirectUri}?${new URLSearchParams({ code, state })}`, 303)
    })
    .post('/token', async context => {
      const grant = await context.req.json<Schemas['TokenRequest']>()
      const user =
        grant.grantType === 'refresh_token'
          ? usersByToken.get(grant.refreshToken)
          : consumeCode(grant.code, grant.codeVerifier)
      if (!user) throw new MockError(400, 'invalid_grant')

      const token = randomUUID()
      usersByToken.set(token, user)
      return context.json<Schemas['TokenResponse']>({ accessToken: token, refreshToken: token, user })
    })
    .post('/sign-out', async context => {
      usersByToken.delete((await context.req.json<{ refreshToken: string }>()).refreshToken)
      return context.json({})
    })
}
