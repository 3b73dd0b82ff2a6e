import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { test } from '@playwright/test'

import { PREVIEW_DIRECTORY, PREVIEW_EXPORT_DIRECTORY, REPOSITORY_ROOT } from '../../dev/scripts/paths'

const SOURCE_PATTERNS = ['package-lock.json', '{assets,src,packages/core/src,dev/fakes,dev/preview}/**/*.*']
const EXCLUDED_PATTERNS = ['**/{__tests__,dist,node_modules}/**', '**/*.test.ts', 'dev/preview/public/*.mjs']

const SOURCE_HASH_PATH = path.join(PREVIEW_EXPORT_DIRECTORY, 'source-hash.txt')

test('exports the production preview, unless its sources are unchanged', () => {
  const sourceHash = hashSources()
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return

  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', PREVIEW_EXPORT_DIRECTORY], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8'
  })
  writeFileSync(SOURCE_HASH_PATH, sourceHash)
})

function hashSources(): string {
  const hash = createHash('sha256')
  for (const filePath of globSync(SOURCE_PATTERNS, { cwd: REPOSITORY_ROOT, exclude: EXCLUDED_PATTERNS }).sort()) {
    hash.update(filePath).update(readFileSync(path.join(REPOSITORY_ROOT, filePath)))
  }

  return hash.digest('hex')
}
