// Plain JavaScript without imports from packages, so that it runs on any Node version and before the server's packages exist.
import { existsSync } from 'node:fs'

const NODE_MAJOR_VERSION = 24

function findProblem() {
  if (Number.parseInt(process.versions.node) !== NODE_MAJOR_VERSION) {
    return `Placard needs Node ${NODE_MAJOR_VERSION}, and this is ${process.version}. Switch to it, then run "npm ci" again.`
  }
  if (!existsSync(new URL('../../server/node_modules', import.meta.url))) {
    return 'The server\'s packages are missing. Run "npm ci --prefix server".'
  }

  return null
}

const problem = findProblem()
if (problem) {
  console.error(problem)
  process.exitCode = 1
}
