import { defineConfig } from 'vitest/config'

export default defineConfig({
  oxc: { jsx: { runtime: 'automatic', importSource: 'hono/jsx' } },
  resolve: {
    alias: {
      '@': `${import.meta.dirname}/src`,
      '@dev': `${import.meta.dirname}/dev`
    }
  },
  test: {
    include: ['dev/**/*.test.ts', 'e2e/sync/**/*.test.ts'],
    hookTimeout: 120_000,
    testTimeout: 120_000
  }
})
