import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { promisify } from 'node:util'
import { eq, sql } from 'drizzle-orm'
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest'
import { buildOutboxItem } from '../test/apiClient'
import { buildNote } from '../test/editScenario'
import { createJpeg, insertInspection, insertScenario, insertUser } from '../test/factories'
import { startServerProcess, type ServerProcess } from '../test/serverProcess'
import { setUpTestServer } from '../test/setUpTestServer'
import { SERVER_DIRECTORY } from './config'
import { inspections, notes, notifications, photos, type Inspection, type User } from './database/schema'
import { isAnyOf } from './database/sqlHelpers'
import { startAppSession } from './modules/auth/appSessions'
import { lockInspection } from './modules/inspections/changeInspection'

const runFile = promisify(execFile)
const server = await setUpTestServer()
const { database } = server
const jpeg = new Uint8Array(await createJpeg())

beforeAll(() => runFile('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY }))

async function startProcess(databaseUrl = server.config.databaseUrl) {
  const serverProcess = await startServerProcess({ ...server.config, databaseUrl })
  onTestFinished(async () => {
    serverProcess.child.kill('SIGKILL')
    await serverProcess.exitCode
  })
  return serverProcess
}

async function createSender(user: User) {
  const { accessToken } = await startAppSession(server, user)
  const authorization = { Authorization: `Bearer ${accessToken}` }
  return ({ url }: ServerProcess, body: FormData | object) =>
    body instanceof FormData
      ? fetch(`${url}/photos`, { method: 'POST', body, headers: authorization })
      : fetch(`${url}/outbox`, {
          method: 'POST',
          body: JSON.stringify(body),
          headers: { ...authorization, 'Content-Type': 'application/json' }
        })
}

test('the built server refuses unsafe configuration with one line', async () => {
  const env = { DATABASE_URL: server.config.databaseUrl, PUBLIC_URL: 'http://placard.example.com' }

  await expect(runFile(process.execPath, ['dist/main.js'], { cwd: SERVER_DIRECTORY, env })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Unsafe configuration: .+\n$/)
  })
})

test('on SIGTERM the server finishes a request in progress, then exits with 0', async () => {
  const serverProcess = await startProcess()
  const { agency, inspector, inspection } = await insertScenario(database)
  const send = await createSender(inspector)

  const { response } = await database.transaction(async transaction => {
    await lockInspection(transaction, agency.id, inspection.id)
    const blockedResponse = send(serverProcess, buildOutboxItem(inspection, 'save_note', buildNote()))
    await vi.waitUntil(
      async () =>
        (
          await database.execute(
            sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
          )
        ).rowCount,
      20_000
    )
    serverProcess.child.kill('SIGTERM')
    await vi.waitUntil(
      () =>
        fetch(`${serverProcess.url}/health`).then(
          () => false,
          () => true
        ),
      20_000
    )
    return { response: blockedResponse }
  })

  expect([(await response).status, await serverProcess.exitCode]).toEqual([200, 0])
})

test('the server recovers when PostgreSQL closes all its connections', async () => {
  const databaseUrl = `${server.config.databaseUrl}?application_name=interrupted`
  const serverProcess = await startProcess(databaseUrl)
  await fetch(`${serverProcess.url}/health`)

  await database.execute(
    sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and application_name = 'interrupted'`
  )

  await expect.poll(async () => (await fetch(`${serverProcess.url}/health`)).status, { timeout: 20_000 }).toBe(200)
})

function buildVisit(inspection: Inspection) {
  const { assignmentId } = inspection
  const instant = new Date().toISOString()
  const photo = new FormData()
  for (const [name, value] of Object.entries({
    id: randomUUID(),
    inspectionId: inspection.id,
    takenAt: instant,
    file: new File([jpeg], 'photo.jpg')
  }))
    photo.set(name, value)
  return [
    buildOutboxItem(inspection, 'start_inspection', { assignmentId, startedAt: instant }),
    buildOutboxItem(inspection, 'save_note', buildNote()),
    photo,
    buildOutboxItem(inspection, 'complete_inspection', { assignmentId, completedAt: instant }),
    buildOutboxItem(inspection, 'submit_inspection', { assignmentId, score: null, followUpDate: '2027-03-01' })
  ]
}

test(
  'with one of two processes killed under 100 inspectors, every edit, follow-up and notification exists once',
  { timeout: 180_000 },
  async () => {
    const [victim, survivor] = await Promise.all([startProcess(), startProcess()])
    const { agency, references } = await insertScenario(database)
    const visits = await Promise.all(
      Array.from({ length: 100 }, async () => {
        const user = await insertUser(database, agency)
        return {
          send: await createSender(user),
          inspection: await insertInspection(database, agency, { ...references, assignedUserId: user.id })
        }
      })
    )

    let acknowledgedCount = 0
    let retryCount = 0
    await Promise.all(
      visits.map(async ({ send, inspection }, index) => {
        for (const body of buildVisit(inspection)) {
          const response = await send(index % 2 === 0 ? victim : survivor, body).catch(() => {
            retryCount++
            return send(survivor, body)
          })
          expect(response.status).toBe(200)
          if (++acknowledgedCount === 350) victim.child.kill('SIGKILL')
        }
      })
    )

    const ids = visits.map(visit => visit.inspection.id)
    const storedPhotos = await database.select().from(photos).where(isAnyOf(photos.inspectionId, ids))
    expect(retryCount).toBeGreaterThan(0)
    expect({
      noteCount: await database.$count(notes, isAnyOf(notes.inspectionId, ids)),
      photoFileCount: storedPhotos.filter(photo => existsSync(server.mediaStore.getPath(photo.remoteKey))).length,
      followUpCount: await database.$count(inspections, isAnyOf(inspections.followUpOfId, ids)),
      notificationCount: await database.$count(notifications, eq(notifications.agencyId, agency.id))
    }).toEqual({ noteCount: 100, photoFileCount: 100, followUpCount: 100, notificationCount: 100 })
  }
)
