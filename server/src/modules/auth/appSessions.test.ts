import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { postJson } from '../../../test/apiClient'
import { insertAgency, insertUser } from '../../../test/factories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { users } from '../../database/schema'
import { startAppSession } from './appSessions'

const server = await setUpTestServer()
const agency = await insertAgency(server.database)

async function startSession() {
  return startAppSession(server, await insertUser(server.database, agency))
}

function refreshSession(refreshToken: string) {
  return postJson(server, '/auth/token', { grantType: 'refresh_token', refreshToken })
}

async function getSyncStatus(accessToken: string) {
  return (await server.app.request('/sync', { headers: { Authorization: `Bearer ${accessToken}` } })).status
}

test('a request without a token gets 401', async () => {
  expect((await server.app.request('/sync')).status).toBe(401)
})

test('an access token expires after an hour', async () => {
  server.setTime(new Date('2027-01-11T08:00:00Z'))
  const { accessToken } = await startSession()
  server.setTime(new Date('2027-01-11T09:00:00Z'))

  expect(await getSyncStatus(accessToken)).toBe(401)
})

test('a refresh token works again when its response was lost', async () => {
  const { refreshToken } = await startSession()
  await refreshSession(refreshToken)

  const { accessToken } = await (await refreshSession(refreshToken)).json()

  expect(await getSyncStatus(accessToken)).toBe(200)
})

test('a refresh token is refused once its successor has been used', async () => {
  const { refreshToken } = await startSession()
  const successor = await (await refreshSession(refreshToken)).json()
  await refreshSession(successor.refreshToken)

  expect(await (await refreshSession(refreshToken)).json()).toMatchObject({ code: 'invalid_grant' })
})

test('sign-out revokes both tokens', async () => {
  const { accessToken, refreshToken } = await startSession()

  await postJson(server, '/auth/sign-out', { refreshToken })

  expect([await getSyncStatus(accessToken), (await refreshSession(refreshToken)).status]).toEqual([401, 400])
})

test("a deactivated user's tokens are refused", async () => {
  const { accessToken, refreshToken, user } = await startSession()

  await server.database.update(users).set({ active: false }).where(eq(users.id, user.id))

  expect([await getSyncStatus(accessToken), (await refreshSession(refreshToken)).status]).toEqual([401, 400])
})
