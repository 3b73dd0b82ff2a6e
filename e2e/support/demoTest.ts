import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { REPOSITORY_ROOT } from '../../dev/scripts/paths'
import { startBackend } from './startBackend'
import { BACKEND_TIMEOUT_MS, test } from './test'

/** Like `test`, but each test has a backend of its own that holds the seeded Alder County. */
export const demoTest = test.extend({
  backend: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const backend = await startBackend()
      try {
        await promisify(execFile)('npx', ['tsx', '--tsconfig', 'dev/tsconfig.json', 'dev/seed/main.ts'], {
          cwd: REPOSITORY_ROOT,
          env: backend.environment
        })
        await provide(backend)
      } finally {
        await backend.stop()
      }
    },
    { scope: 'test', timeout: BACKEND_TIMEOUT_MS }
  ]
})
