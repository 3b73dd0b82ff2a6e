import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['src/**/*.test.{ts,tsx}', '../packages/core/src/**/*.test.ts'],
    globalSetup: './test/globalSetup.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000
  },
  // packages/core has no dependencies of its own, so its tests take these from the server.
  resolve: { dedupe: ['vitest', 'fast-check'] }
})
