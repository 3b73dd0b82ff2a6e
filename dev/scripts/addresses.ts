import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'
import { networkInterfaces } from 'node:os'

import { exitWithMessage } from './prerequisites'

const DEFAULT_PORTS = { PORT: 3000, METRO_PORT: 8081, PREVIEW_PORT: 8082, SMTP_PORT: 1025, INBOX_PORT: 1080 }

/** Binds `port`, or any free port when it is 0, then releases and returns it. Rejects when it is in use. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer()
  await once(server.listen(port, '127.0.0.1'), 'listening')
  const address = server.address() as AddressInfo
  await once(server.close(), 'close')

  return address.port
}

/** Returns the port that the environment variable sets, or its default. Exits when the port is not available. */
export async function requirePort(variableName: keyof typeof DEFAULT_PORTS): Promise<number> {
  const port = process.env[variableName] || DEFAULT_PORTS[variableName]

  return findFreePort(Number(port)).catch(() =>
    exitWithMessage(
      `Port ${port} is not available. Stop the program that uses it, or set ${variableName} to another port.`
    )
  )
}

/** Returns this computer's address for a phone on the same network. `LAN_HOST` overrides it. */
export function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat()

  return (
    process.env.LAN_HOST ||
    (addresses.find(entry => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost')
  )
}
