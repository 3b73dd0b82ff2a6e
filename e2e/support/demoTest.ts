import { execFile } from 'node:child_process'
import { mkdtempDisposable } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

import { REPOSITORY_ROOT } from '../../dev/scripts/paths'
import { createTestDatabase } from '../../server/test/testDatabase'
import { startBackend, type BackendTemplate } from './startBackend'
import { BACKEND_TIMEOUT_MS, test } from './test'

/** Like `test`, but each test has a backend of its own, with a copy of the Alder County that its worker seeded. */
export const demoTest = test.extend<object, { demoTemplate: BackendTemplate }>({
  demoTemplate: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const database = await createTestDatabase(process.env.TEMPLATE_DATABASE_NAME)
      const media = await mkdtempDisposable(path.join(tmpdir(), 'placard-demo-'))
      try {
        await promisify(execFile)('npx', ['tsx', '--tsconfig', 'dev/tsconfig.json', 'dev/seed/main.ts'], {
          cwd: REPOSITORY_ROOT,
          env: { ...process.env, DATABASE_URL: database.url, MEDIA_DIRECTORY: media.path, NODE_ENV: 'development' }
        })
        await provide({ databaseName: database.name, mediaDirectory: media.path })
      } finally {
        await Promise.all([database.drop(), media.remove()])
      }
    },
    { scope: 'worker', timeout: BACKEND_TIMEOUT_MS }
  ],
  backend: [
    async ({ demoTemplate }, provide) => {
      const backend = await startBackend(demoTemplate)
      await provide(backend)
      await backend.stop()
    },
    { scope: 'test', timeout: BACKEND_TIMEOUT_MS }
  ]
})
