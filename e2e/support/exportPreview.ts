import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { PREVIEW_DIRECTORY, REPOSITORY_ROOT } from '../../dev/scripts/paths'

const SOURCE_PATTERNS = ['package-lock.json', '{assets,src,packages/core/src,dev/fakes,dev/preview}/**/*.*']
const EXCLUDED_PATTERNS = ['**/{__tests__,dist,node_modules}/**', '**/*.test.ts', 'dev/preview/public/*.mjs']

const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist')
const SOURCE_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'source-hash.txt')

/** Exports the production preview, unless the last export has the same sources. Returns its directory. */
export function exportPreview(): string {
  const sourceHash = hashSources()
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return OUTPUT_DIRECTORY

  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8'
  })
  writeFileSync(SOURCE_HASH_PATH, sourceHash)

  return OUTPUT_DIRECTORY
}

function hashSources(): string {
  const hash = createHash('sha256')
  for (const filePath of globSync(SOURCE_PATTERNS, { cwd: REPOSITORY_ROOT, exclude: EXCLUDED_PATTERNS }).sort()) {
    hash.update(filePath).update(readFileSync(path.join(REPOSITORY_ROOT, filePath)))
  }

  return hash.digest('hex')
}
