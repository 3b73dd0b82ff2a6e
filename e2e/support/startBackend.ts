import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { cp, mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { expect } from '@playwright/test'
import sirv from 'sirv'

import { findFreePort } from '../../dev/scripts/addresses'
import { PREVIEW_EXPORT_DIRECTORY, SERVER_DIRECTORY } from '../../dev/scripts/paths'
import { getServerEnvironment } from '../../dev/scripts/serverEnvironment'
import { connectDatabase, type Database } from '../../server/src/database/connection'
import { startSmtpInbox, type SmtpInbox } from '../../server/test/smtpInbox'
import { createTestDatabase } from '../../server/test/testDatabase'

export type Backend = {
  serverUrl: string
  previewUrl: string
  database: Database
  inbox: SmtpInbox
  mediaDirectory: string
  /** The server's environment, for running its CLI or the seed against the same database. */
  environment: NodeJS.ProcessEnv
  stop: () => Promise<void>
}

/** The data that a backend starts with a copy of. */
export type BackendTemplate = { databaseName: string; mediaDirectory: string }

/** Starts the real server in its own process, with its own database and inbox, and serves the exported preview. */
export async function startBackend(template?: BackendTemplate): Promise<Backend> {
  const resources = new AsyncDisposableStack()
  try {
    return { ...(await startServices(resources, template)), stop: () => resources.disposeAsync() }
  } catch (error) {
    await resources.disposeAsync()
    throw error
  }
}

async function startServices(
  resources: AsyncDisposableStack,
  template?: BackendTemplate
): Promise<Omit<Backend, 'stop'>> {
  const templateName = template?.databaseName ?? process.env.TEMPLATE_DATABASE_NAME
  const testDatabase = resources.adopt(await createTestDatabase(templateName), ({ drop }) => drop())
  const database = resources.adopt(connectDatabase(testDatabase.url), ({ $client }) => $client.end())
  const inbox = resources.adopt(await startSmtpInbox(), ({ close }) => close())
  const mediaDirectory = resources.adopt(await mkdtemp(path.join(tmpdir(), 'placard-media-')), directory =>
    rm(directory, { recursive: true })
  )
  if (template) await cp(template.mediaDirectory, mediaDirectory, { recursive: true })

  const previewPort = await findFreePort()
  const previewUrl = `http://127.0.0.1:${previewPort}`
  const previewServer = createServer(sirv(PREVIEW_EXPORT_DIRECTORY, { dev: true, etag: true, single: true }))
  await once(previewServer.listen(previewPort, '127.0.0.1'), 'listening')
  resources.defer(() => previewServer.close().closeAllConnections())

  const serverUrl = `http://127.0.0.1:${await findFreePort()}`
  const environment = {
    ...process.env,
    ...getServerEnvironment({ serverUrl, previewUrl, smtpUrl: inbox.url }),
    DATABASE_URL: testDatabase.url,
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    MEDIA_DIRECTORY: mediaDirectory
  }
  const server = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit']
  })
  resources.defer(() => killProcess(server))
  await waitUntilHealthy(server, serverUrl)

  return { serverUrl, previewUrl, database, inbox, mediaDirectory, environment }
}

async function waitUntilHealthy(server: ChildProcess, serverUrl: string): Promise<void> {
  const isHealthy = () =>
    fetch(`${serverUrl}/health`).then(
      response => response.ok,
      () => false
    )

  await expect
    .poll(async () => server.exitCode !== null || isHealthy(), { timeout: 90_000, intervals: [100] })
    .toBe(true)
  if (server.exitCode !== null) throw new Error(`The server exited with code ${server.exitCode} before it was healthy`)
}

async function killProcess(child: ChildProcess): Promise<void> {
  if (child.kill('SIGKILL')) await once(child, 'exit')
}
