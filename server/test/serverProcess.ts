import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { SERVER_DIRECTORY, type Config } from '../src/config'

export type ServerProcess = { url: string; child: ChildProcess; exitCode: Promise<number | null> }

/** Starts the built server (`dist/main.js`) with production checks, on a free loopback port. */
export async function startServerProcess(
  config: Pick<Config, 'databaseUrl' | 'smtpUrl' | 'mediaDirectory'>,
  environment: Record<string, string> = {}
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: config.databaseUrl,
      SMTP_URL: config.smtpUrl,
      MEDIA_DIRECTORY: config.mediaDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'http://localhost',
      MAIL_FROM: 'placard@example.com',
      LOG_LEVEL: 'info',
      ...environment
    }
  })
  const exitCode = once(child, 'exit').then(([code]) => code)

  for await (const line of createInterface({ input: child.stdout })) {
    const entry = JSON.parse(line)
    if (entry.msg !== 'Listening') continue
    // Leaving the loop pauses the stream, and a full pipe would block the server.
    setImmediate(() => child.stdout.resume())
    return { url: `http://127.0.0.1:${entry.port}`, child, exitCode }
  }
  throw new Error(`The server exited with code ${await exitCode} before it listened`)
}
