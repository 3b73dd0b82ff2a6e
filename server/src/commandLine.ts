import { resolve } from 'node:path'
import { inspect } from 'node:util'
import type { z } from 'zod'
import { loadConfig } from './config'
import { runWithDependencies, type Dependencies } from './dependencies'
import { ApiError } from './errors'
import { StartupError } from './startupError'

export function runCommand(run: (dependencies: Dependencies) => Promise<void>): Promise<void> {
  return runWithDependencies(loadConfig(process.env), run)
}

/** npm runs a script in the package's directory, and passes the user's as INIT_CWD. */
export function resolvePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path)
}

export function parseOptions<Options>(schema: z.ZodType<Options>, options: unknown): Options {
  const result = schema.safeParse(options, { reportInput: true })
  if (result.success) return result.data
  const problems = result.error.issues.map(
    issue => `${issue.path.join('.')} ${JSON.stringify(issue.input)}: ${issue.message}`
  )
  throw new ApiError('invalid_request', problems.join('; '))
}

/** Prints an expected failure as one line and any other with its stack, and makes the process exit with 1. */
export function reportFailure(error: unknown): void {
  const isExpected = error instanceof StartupError || error instanceof ApiError
  process.stderr.write(`${isExpected ? error.message : inspect(error)}\n`)
  process.exitCode = 1
}
