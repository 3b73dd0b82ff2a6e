import { test as baseTest, expect, type BrowserContext } from '@playwright/test'

import type { Database } from '../../server/src/database/connection'
import { insertScenario, type Scenario } from '../../server/test/factories'
import type { SmtpInbox } from '../../server/test/smtpInbox'
import { Phone, TEST_PASSWORD } from './Phone'
import { startBackend, type Backend } from './startBackend'

export { expect, TEST_PASSWORD }

type TestFixtures = {
  backend: Backend
  database: Database
  inbox: SmtpInbox
  /** A new agency, whose inspector has `TEST_PASSWORD` and one inspection assigned for today. */
  scenario: Scenario
  /** The app, launched on its sign-in screen. */
  phone: Phone
  /** Launches the app on another phone. */
  openPhone: () => Promise<Phone>
}

export const BACKEND_TIMEOUT_MS = 180_000

export const test = baseTest.extend<TestFixtures, { workerBackend: Backend }>({
  // Tests share their worker's backend, and stay independent by each using an agency of their own.
  workerBackend: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const backend = await startBackend()
      await provide(backend)
      await backend.stop()
    },
    { scope: 'worker', timeout: BACKEND_TIMEOUT_MS }
  ],
  backend: ({ workerBackend }, provide) => provide(workerBackend),
  // Playwright's own `page` is a desktop browser on the server's web pages.
  baseURL: ({ backend }, provide) => provide(backend.serverUrl),
  database: ({ backend }, provide) => provide(backend.database),
  inbox: ({ backend }, provide) => provide(backend.inbox),
  scenario: async ({ database }, provide) => provide(await insertScenario(database, { password: TEST_PASSWORD })),
  phone: async ({ openPhone }, provide) => provide(await openPhone()),
  openPhone: async ({ backend, browser }, provide) => {
    const contexts: BrowserContext[] = []
    const uncaughtErrors: string[] = []

    await provide(async () => {
      const context = await browser.newContext({ baseURL: backend.previewUrl, viewport: { width: 390, height: 844 } })
      contexts.push(context)
      await context.addInitScript(apiUrl => (window.previewApiUrl = apiUrl), backend.serverUrl)
      const page = await context.newPage()
      page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message))
      const phone = new Phone(page, backend.serverUrl)
      await phone.launch()

      return phone
    })

    await Promise.all(contexts.map(context => context.close()))
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([])
  }
})
