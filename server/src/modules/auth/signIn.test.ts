import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { postJson } from '../../../test/apiClient'
import { insertAgency, insertUser } from '../../../test/factories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { users } from '../../database/schema'
import { createPasswordLink } from './passwords'
import { generateToken } from './tokens'

const server = await setUpTestServer()
const agency = await insertAgency(server.database)
const password = generateToken()

// The example pair of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk'
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM'

function postForm(url: string, fields: Record<string, string>) {
  return server.app.request(url, { method: 'POST', body: new URLSearchParams(fields) })
}

function signIn(credentials: { email: string; password: string }, { redirectUri = 'placard://sign-in' } = {}) {
  const query = new URLSearchParams({
    redirect_uri: redirectUri,
    state: 'state-1',
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256'
  })
  return postForm(`/auth/sign-in?${query}`, credentials)
}

async function obtainCode() {
  const { email } = await insertUser(server.database, agency, { password })
  const response = await signIn({ email, password })
  return new URL(response.headers.get('Location')!).searchParams.get('code')
}

function exchangeCode(code: string | null, overrides = {}) {
  return postJson(server, '/auth/token', {
    grantType: 'authorization_code',
    code,
    codeVerifier: CODE_VERIFIER,
    redirectUri: 'placard://sign-in',
    ...overrides
  })
}

describe('the sign-in page', () => {
  test('redirects to the app with a code and the state', async () => {
    const { email } = await insertUser(server.database, agency, { password })

    const response = await signIn({ email: ` ${email.toUpperCase()} `, password })

    expect(response.headers.get('Location')).toMatch(/^placard:\/\/sign-in\?code=[\w-]{43}&state=state-1$/)
  })

  test('issues a different code for each identical sign-in', async () => {
    const { email } = await insertUser(server.database, agency, { password })

    const firstResponse = await signIn({ email, password })
    const secondResponse = await signIn({ email, password })

    expect([firstResponse.status, secondResponse.status]).toEqual([303, 303])
    expect(secondResponse.headers.get('Location')).not.toBe(firstResponse.headers.get('Location'))
  })

  test('refuses an unlisted redirect URI', async () => {
    const { email } = await insertUser(server.database, agency, { password })

    const response = await signIn({ email, password }, { redirectUri: 'placard://sign-in/other' })

    expect([response.status, response.headers.get('Location')]).toEqual([400, null])
  })

  test('refuses a wrong password and keeps the typed email', async () => {
    const { email } = await insertUser(server.database, agency, { password })

    const response = await signIn({ email, password: 'wrong' })

    expect(response.status).toBe(401)
    expect(await response.text()).toContain(`value="${email}"`)
  })

  test('refuses an inactive user', async () => {
    const { email } = await insertUser(server.database, agency, { password, active: false })

    expect((await signIn({ email, password })).status).toBe(401)
  })

  test('refuses an administrator', async () => {
    const { email } = await insertUser(server.database, agency, { password, role: 'administrator' })

    expect((await signIn({ email, password })).status).toBe(403)
  })

  test('refuses the right password after 10 failures for its email', async () => {
    const { email } = await insertUser(server.database, agency, { password })
    for (let attempt = 0; attempt < 10; attempt++) await signIn({ email, password: 'wrong' })

    expect((await signIn({ email, password })).status).toBe(429)
  })

  test('does not count successful sign-ins against the limit', async () => {
    const { email } = await insertUser(server.database, agency, { password })
    for (let attempt = 0; attempt < 10; attempt++) await signIn({ email, password })

    expect((await signIn({ email, password })).status).toBe(303)
  })
})

describe('POST /auth/token with a code', () => {
  test('returns tokens that the API accepts', async () => {
    const { accessToken } = await (await exchangeCode(await obtainCode())).json()

    const response = await server.app.request('/sync', { headers: { Authorization: `Bearer ${accessToken}` } })

    expect(response.status).toBe(200)
  })

  test('refuses a reused code', async () => {
    const code = await obtainCode()
    await exchangeCode(code)

    expect(await (await exchangeCode(code)).json()).toEqual({
      code: 'invalid_grant',
      message: 'code is unknown, used or expired'
    })
  })

  test('refuses a wrong PKCE verifier', async () => {
    const response = await exchangeCode(await obtainCode(), { codeVerifier: 'x'.repeat(43) })

    expect(await response.json()).toEqual({
      code: 'invalid_grant',
      message: 'codeVerifier does not match code_challenge'
    })
  })

  test('refuses another redirect URI than the one of the sign-in', async () => {
    const response = await exchangeCode(await obtainCode(), { redirectUri: 'other://sign-in' })

    expect(await response.json()).toMatchObject({ code: 'invalid_grant' })
  })

  test('refuses a code after 60 seconds', async () => {
    server.setTime(new Date('2027-01-11T08:00:00Z'))
    const code = await obtainCode()
    server.setTime(new Date('2027-01-11T08:01:00Z'))

    expect((await exchangeCode(code)).status).toBe(400)
  })
})

describe('the set-password page', () => {
  async function inviteUser() {
    const user = await insertUser(server.database, agency)
    return { user, link: await createPasswordLink(server, user.id) }
  }

  test('sets a password that signs in', async () => {
    const { user, link } = await inviteUser()

    await postForm(link, { password, confirmation: password })

    expect((await signIn({ email: user.email, password })).status).toBe(303)
  })

  test('stores the password as an Argon2id hash', async () => {
    const { user, link } = await inviteUser()

    await postForm(link, { password, confirmation: password })

    expect((await server.database.query.users.findFirst({ where: eq(users.id, user.id) }))?.passwordHash).toMatch(
      /^\$argon2id\$/
    )
  })

  test('refuses a link that was used', async () => {
    const { link } = await inviteUser()
    await postForm(link, { password, confirmation: password })

    expect((await postForm(link, { password, confirmation: password })).status).toBe(404)
  })

  test('names the minimum length for a short password', async () => {
    const { link } = await inviteUser()

    const response = await postForm(link, { password: 'short', confirmation: 'short' })

    expect(await response.text()).toContain('Use at least 12 characters.')
  })
})
