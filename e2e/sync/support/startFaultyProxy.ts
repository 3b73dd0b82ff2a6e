import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'

import type { TestServer } from '../../../server/test/testServer'

export const NETWORK_FAULTS = [
  'drop_request',
  'drop_response',
  'server_error',
  'server_error_after_commit',
  'login_page'
] as const

/** A function runs after the server has answered and before the phone receives the answer. */
export type Fault = (typeof NETWORK_FAULTS)[number] | (() => Promise<void>) | null

/** A request that reached the server, whether or not its response reached the phone. */
export type Exchange = { route: string; request: Request; status: number; responseText: string }

export type FaultyProxy = {
  url: string
  /** Each request consumes one entry. Null, or an empty list, lets it through. */
  faults: Fault[]
  exchanges: Exchange[]
  /** What the proxy or a fault function threw. */
  errors: unknown[]
  stop: () => Promise<void>
}

/** The network between one phone and the server, over real HTTP on loopback. */
export async function startFaultyProxy({ app }: TestServer, exchanges: Exchange[] = []): Promise<FaultyProxy> {
  async function forwardRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<unknown> {
    const fault = proxy.faults.shift()
    const body = await buffer(incoming)
    if (fault === 'drop_request') return outgoing.destroy()
    if (fault === 'server_error') return sendServerError(outgoing)
    if (fault === 'login_page')
      return outgoing.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Guest Wi-Fi</h1>')

    const { authorization = '', 'content-type': contentType = '' } = incoming.headers
    const request = new Request(proxy.url + incoming.url, {
      method: incoming.method,
      headers: { authorization, 'content-type': contentType, 'content-length': String(body.length) },
      body: body.length > 0 ? body : undefined
    })
    const response = await app.fetch(request.clone())
    const responseBody = Buffer.from(await response.arrayBuffer())
    exchanges.push({
      route: `${request.method} ${new URL(request.url).pathname}`,
      request,
      status: response.status,
      responseText: responseBody.toString()
    })

    if (typeof fault === 'function') await fault()
    if (fault === 'drop_response') return outgoing.destroy()
    if (fault === 'server_error_after_commit') return sendServerError(outgoing)

    return outgoing.writeHead(response.status, Object.fromEntries(response.headers)).end(responseBody)
  }

  const server = createServer((incoming, outgoing) => {
    forwardRequest(incoming, outgoing).catch((error: unknown) => {
      proxy.errors.push(error)
      outgoing.destroy()
    })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const proxy: FaultyProxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    faults: [],
    exchanges,
    errors: [],
    stop: async () => {
      server.closeAllConnections()
      await once(server.close(), 'close')
    }
  }

  return proxy
}

function sendServerError(outgoing: ServerResponse): void {
  outgoing
    .writeHead(500, { 'Content-Type': 'application/json', 'X-Request-Id': 'injected' })
    .end(JSON.stringify({ code: 'internal_error', message: 'Injected by the proxy' }))
}
