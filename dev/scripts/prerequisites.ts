import { existsSync } from 'node:fs'
import path from 'node:path'

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

/** Ends a script with one line that says what to do, instead of a stack trace. */
export function exitWithMessage(message: string): never {
  console.error(message)
  process.exit(1)
}

export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? []
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS.flatMap(command => directories.map(directory => path.join(directory, command)))

  return (
    candidates.find(existsSync) ??
    exitWithMessage('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.')
  )
}
