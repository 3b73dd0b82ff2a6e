import { randomUUID } from 'node:crypto'
import type { Inspection, User } from '../src/database/schema'
import { startAppSession } from '../src/modules/auth/appSessions'
import type { OutboxItem, OutboxPayload } from '../src/modules/outbox/schemas'
import { SyncPageSchema } from '../src/modules/sync/schemas'
import type { TestServer } from './testServer'

/** Above every real version, for tests that are not about conflicts. */
const LATEST_VERSION = 1_000_000

export function buildOutboxItem<Kind extends OutboxItem['kind']>(
  inspection: Pick<Inspection, 'id'>,
  kind: Kind,
  payload: OutboxPayload<Kind>,
  baseVersion = LATEST_VERSION
) {
  return { id: randomUUID(), inspectionId: inspection.id, baseVersion, kind, payload }
}

export function postJson(server: TestServer, path: string, body: unknown, headers: Record<string, string> = {}) {
  return server.app.request(path, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { 'Content-Type': 'application/json', ...headers }
  })
}

/** Calls the API as `user`. */
export async function createApiClient(server: TestServer, user: User) {
  const { accessToken } = await startAppSession(server, user)
  const headers = { Authorization: `Bearer ${accessToken}` }
  const get = async (path: string) => server.app.request(path, { headers })
  const post = async (path: string, body: unknown) => postJson(server, path, body, headers)

  return {
    get,
    post,
    sendEdit: <Kind extends OutboxItem['kind']>(
      inspection: Pick<Inspection, 'id'>,
      kind: Kind,
      payload: OutboxPayload<Kind>
    ) => post('/outbox', buildOutboxItem(inspection, kind, payload)),
    downloadPage: async (since = '') => SyncPageSchema.parse(await (await get(`/sync?since=${since}`)).json()),
    uploadPhoto: async (inspection: Pick<Inspection, 'id'>, bytes: Uint8Array, parts: Record<string, string> = {}) => {
      const body = new FormData()
      const allParts = { id: randomUUID(), inspectionId: inspection.id, takenAt: '2027-01-11T17:31:00.000Z', ...parts }
      for (const [name, value] of Object.entries(allParts)) body.set(name, value)
      body.set('file', new File([new Uint8Array(bytes)], 'photo.jpg', { type: 'image/jpeg' }))
      return server.app.request('/photos', { method: 'POST', body, headers })
    }
  }
}

export type ApiClient = Awaited<ReturnType<typeof createApiClient>>
