import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { Hono } from 'hono'
import { loadConfig } from '../src/config'
import { createApp } from '../src/createApp'
import { closeDependencies, openDependencies, type Dependencies } from '../src/dependencies'
import { startSmtpInbox, type SmtpInbox } from './smtpInbox'
import { createTestDatabase } from './testDatabase'

export type TestServer = Dependencies & {
  app: Hono
  inbox: SmtpInbox
  /** Fixes the server's clock at `instant`. Undefined returns it to real time. */
  setTime(instant: Date | undefined): void
  stop(): Promise<void>
}

/** The whole app in this process, on its own database, media directory and SMTP inbox. It runs no workers. */
export async function startTestServer(
  templateName?: string,
  environment: Record<string, string> = {}
): Promise<TestServer> {
  const testDatabase = await createTestDatabase(templateName)
  const inbox = await startSmtpInbox()
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'placard-media-'))
  const config = loadConfig({
    DATABASE_URL: testDatabase.url,
    SMTP_URL: inbox.url,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: 'http://localhost',
    LOG_LEVEL: 'error',
    ...environment
  })

  let fixedTime: Date | undefined
  const dependencies = { ...(await openDependencies(config)), clock: { now: () => fixedTime ?? new Date() } }
  return {
    ...dependencies,
    app: createApp(dependencies),
    inbox,
    setTime: instant => {
      fixedTime = instant
    },
    stop: async () => {
      await closeDependencies(dependencies)
      await inbox.close()
      await testDatabase.drop()
      await rm(mediaDirectory, { recursive: true })
    }
  }
}
