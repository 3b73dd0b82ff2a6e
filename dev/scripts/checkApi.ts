import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { REPOSITORY_ROOT } from './paths'
import { exitWithMessage } from './prerequisites'

const GENERATED_PATHS = ['server/openapi.json', 'src/types/api.d.ts']

function readGeneratedFiles(): string[] {
  return GENERATED_PATHS.map(filePath => readFileSync(path.join(REPOSITORY_ROOT, filePath), 'utf8'))
}

const previousContents = readGeneratedFiles()
execFileSync('npm', ['run', 'generate:api'], { cwd: REPOSITORY_ROOT, encoding: 'utf8' })
const currentContents = readGeneratedFiles()

const stalePaths = GENERATED_PATHS.filter((_path, index) => previousContents[index] !== currentContents[index])
if (stalePaths.length > 0) exitWithMessage(`Regenerated stale files. Review and commit ${stalePaths.join(' and ')}.`)
