import { Hono } from 'hono'
import { cors } from 'hono/cors'
import { requestId } from 'hono/request-id'

import type { ApiOutboxItem } from '@/domain/entities/edits'
import type { User } from '@/domain/entities/records'

import { createMockAuthRoutes } from './mockAuthRoutes'
import { createMockSyncPage, listMockInspectors } from './mockDownload'
import { MockError } from './mockError'
import type { MockRecords } from './mockRecords'
import { createMockSiteRoutes } from './mockSiteRoutes'
import { createSwitchRoutes, simulateNetwork, type MockSwitches } from './mockSwitches'
import { applyMockBatch, applyMockItem, type MockSender } from './mockUpload'

type MockEnvironment = { Variables: { sender: MockSender } }

type PhotoForm = {
  id: string
  inspectionId: string
  takenAt: string
  caption?: string
  lat?: string
  lon?: string
  file: File
}

/** The app's API in memory. It trusts request bodies, and sends no email. */
export function createMockApp(records: MockRecords): Hono<MockEnvironment> {
  const switches: MockSwitches = { slow: false, offline: false, refusing: false }
  const usersByToken = new Map<string, User>()
  const app = new Hono<MockEnvironment>()

  app.route('/switches', createSwitchRoutes(switches))
  app.use(simulateNetwork(switches), cors({ exposeHeaders: ['X-Request-Id'] }), requestId())
  app.get('/health', context => context.json({ status: 'ok' }))
  app.route('/auth', createMockAuthRoutes(records.users, usersByToken))

  app.use((context, next) => {
    const user = usersByToken.get(context.req.header('Authorization')?.replace('Bearer ', '') ?? '')
    if (!user) throw new MockError(401, 'unauthenticated')
    context.set('sender', { records, user, isRefusing: switches.refusing })
    return next()
  })
  app.route('/', createMockSiteRoutes(records.sites))
  app.get('/sync', context =>
    context.json(createMockSyncPage(records, context.var.sender.user, context.req.query('since')))
  )
  app.get('/inspectors', context => context.json(listMockInspectors(records)))
  app.post('/outbox', async context =>
    context.json({ version: applyMockItem(context.var.sender, await context.req.json<ApiOutboxItem>()) })
  )
  app.post('/outbox/batch', async context => {
    const { items } = await context.req.json<{ items: ApiOutboxItem[] }>()
    return context.json({ results: applyMockBatch(context.var.sender, items) })
  })
  app.post('/photos', async context => {
    const { id, inspectionId, takenAt, caption, lat, lon, file } = await context.req.parseBody<PhotoForm>()
    const payload = {
      photoId: id,
      takenAt,
      caption: caption ?? null,
      lat: lat ? Number(lat) : null,
      lon: lon ? Number(lon) : null
    }
    applyMockItem(context.var.sender, { id, inspectionId, baseVersion: Infinity, kind: 'upload_photo', payload })
    records.photoFiles.set(id, await file.arrayBuffer())
    return context.json({ remoteKey: id })
  })
  app.on('GET', ['/photos/:id', '/photos/:id/thumbnail'], context => {
    const file = records.photoFiles.get(context.req.param('id'))
    if (!file) throw new MockError(404, 'not_found')
    return context.body(file, 200, { 'Content-Type': 'image/jpeg' })
  })

  app.onError((error, context) => {
    if (!(error instanceof MockError)) throw error
    return context.json(error.body, error.status)
  })
  return app
}
