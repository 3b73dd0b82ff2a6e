import { hash, randomUUID } from 'node:crypto'

import { afterAll, describe, expect, test, vi } from 'vitest'

import { SyncPageSchema } from '../../server/src/modules/sync/schemas'
import { buildOutboxItem } from '../../server/test/apiClient'
import { buildNote, buildViolation } from '../../server/test/editScenario'
import { createJpeg, insertFieldDefinition, insertScenario, insertUser } from '../../server/test/factories'
import { startTestServer } from '../../server/test/testServer'
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins'
import { createMockApp } from './createMockApp'
import { createMockRecords } from './mockRecords'

type Backend = { request(path: string, init?: RequestInit): Response | Promise<Response>; email: string }

const server = await startTestServer()
afterAll(server.stop)

async function startRealBackend(): Promise<Backend> {
  const { agency, inspector } = await insertScenario(server.database, { password: TEST_PASSWORD })
  await insertUser(server.database, agency, { displayName: 'Linh Tran' })
  await insertFieldDefinition(server.database, agency, { key: 'score', formula: '100 − POINTS()' })
  return { request: server.app.request, email: inspector.email }
}

async function startMockBackend(): Promise<Backend> {
  return { request: createMockApp(createMockRecords()).request, email: TEST_LOGINS.dana.email }
}

async function signIn({ request, email }: Backend) {
  const codeVerifier = 'v'.repeat(43)
  const redirectUri = 'placard://sign-in'
  const query = new URLSearchParams({
    redirect_uri: redirectUri,
    state: 'state',
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256'
  })
  const redirect = await request(`/auth/sign-in?${query}`, {
    method: 'POST',
    body: new URLSearchParams({ email, password: TEST_PASSWORD })
  })
  const code = new URL(redirect.headers.get('Location')!).searchParams.get('code')

  const headers: Record<string, string> = {}
  const post = async (path: string, body: unknown) =>
    request(path, {
      method: 'POST',
      body: JSON.stringify(body),
      headers: { ...headers, 'Content-Type': 'application/json' }
    })
  const tokens = await (
    await post('/auth/token', { grantType: 'authorization_code', code, codeVerifier, redirectUri })
  ).json()
  headers.Authorization = `Bearer ${tokens.accessToken}`

  const download = async () => SyncPageSchema.parse(await (await request('/sync', { headers })).json())
  const page = await download()
  const inspection = page.inspections[0]!
  return {
    post,
    download,
    inspection,
    page,
    send: async (path: string, init?: RequestInit) => request(path, { ...init, headers }),
    reloadInspection: async () => (await download()).inspections.find(({ id }) => id === inspection.id)
  }
}

describe.each([
  ['the real server', startRealBackend],
  ['the mock server', startMockBackend]
])('%s', (_name, startBackend) => {
  test('answers a request without a token with 401 and a request id', async () => {
    const response = await (await startBackend()).request('/sync')

    expect([response.status, (await response.json()).code, response.headers.has('X-Request-Id')]).toEqual([
      401,
      'unauthenticated',
      true
    ])
  })

  test('applies a replayed item once', async () => {
    const { post, inspection, reloadInspection } = await signIn(await startBackend())
    const item = buildOutboxItem(inspection, 'save_note', buildNote(), 1)
    await post('/outbox', item)

    expect(await (await post('/outbox', item)).json()).toEqual({ version: 2 })
    expect((await reloadInspection())?.notes).toHaveLength(1)
  })

  test('answers an old base version with 409 and the current version', async () => {
    const { post, inspection } = await signIn(await startBackend())

    const response = await post('/outbox', buildOutboxItem(inspection, 'save_note', buildNote(), 0))

    expect([response.status, await response.json()]).toMatchObject([
      409,
      { code: 'version_conflict', inspection: { version: 1 } }
    ])
  })

  test('answers an edit of an unknown inspection with 403', async () => {
    const { post } = await signIn(await startBackend())

    expect((await post('/outbox', buildOutboxItem({ id: randomUUID() }, 'save_note', buildNote()))).status).toBe(403)
  })

  test('takes an inspection from Start to a submitted score in one batch', async () => {
    const { post, inspection, page, reloadInspection } = await signIn(await startBackend())
    const { assignmentId } = inspection
    const libraryItem = page.libraryItems!.find(item => item.points === 4)!
    const instant = new Date().toISOString()

    await post('/outbox/batch', {
      items: [
        buildOutboxItem(inspection, 'start_inspection', { assignmentId, startedAt: instant }, 1),
        buildOutboxItem(inspection, 'save_violation', buildViolation(libraryItem.id), 1),
        buildOutboxItem(inspection, 'complete_inspection', { assignmentId, completedAt: instant }, 1),
        buildOutboxItem(inspection, 'submit_inspection', { assignmentId, score: 96, followUpDate: null }, 1)
      ]
    })

    expect(await reloadInspection()).toMatchObject({ status: 'submitted', score: 96, version: 5 })
  })

  test("removes a reassigned inspection from the sender's scope", async () => {
    const { post, send, inspection, reloadInspection } = await signIn(await startBackend())
    const inspectors: { id: string; displayName: string }[] = await (await send('/inspectors?active=true')).json()
    const toUserId = inspectors.find(inspector => inspector.displayName === 'Linh Tran')!.id

    await post(
      '/outbox',
      buildOutboxItem(inspection, 'reassign_inspection', {
        assignmentId: inspection.assignmentId,
        toUserId,
        reason: null
      })
    )

    expect(await reloadInspection()).toBeUndefined()
  })

  test('refuses a reassignment to an unknown user with 422', async () => {
    const { post, inspection } = await signIn(await startBackend())

    const response = await post(
      '/outbox',
      buildOutboxItem(inspection, 'reassign_inspection', {
        assignmentId: inspection.assignmentId,
        toUserId: randomUUID(),
        reason: null
      })
    )

    expect([response.status, (await response.json()).code]).toEqual([422, 'invalid_assignee'])
  })

  test('serves an uploaded photo', async () => {
    const { send, inspection } = await signIn(await startBackend())
    const id = randomUUID()
    const jpeg = new Uint8Array(await createJpeg())
    const body = new FormData()
    for (const [name, value] of Object.entries({
      id,
      inspectionId: inspection.id,
      takenAt: new Date().toISOString(),
      file: new File([jpeg], 'photo.jpg')
    }))
      body.set(name, value)
    await send('/photos', { method: 'POST', body })

    expect(await (await send(`/photos/${id}`)).bytes()).toEqual(jpeg)
  })

  test('returns no parcels for an empty area', async () => {
    const { send } = await signIn(await startBackend())

    expect(await (await send('/parcels?bbox=0,0,0.001,0.001')).json()).toEqual({
      type: 'FeatureCollection',
      features: []
    })
  })
})

test("the mock server's refusing switch refuses an edit", async () => {
  const backend = await startMockBackend()
  const { post, inspection } = await signIn(backend)

  await backend.request('/switches', { method: 'POST', body: new URLSearchParams({ refusing: 'on' }) })

  expect((await post('/outbox', buildOutboxItem(inspection, 'save_note', buildNote()))).status).toBe(422)
})

test("the mock server's offline switch drops the connection", async () => {
  const app = createMockApp(createMockRecords())
  const socket = { destroy: vi.fn() }
  await app.request('/switches', { method: 'POST', body: new URLSearchParams({ offline: 'on' }) })

  await app.request('/health', {}, { incoming: { socket } })

  expect(socket.destroy).toHaveBeenCalledOnce()
})
