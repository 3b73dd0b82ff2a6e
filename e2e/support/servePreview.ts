import { once } from 'node:events'
import { createServer } from 'node:http'

import sirv from 'sirv'

import { findFreePort } from './findFreePort'
import { exportPreview } from './exportPreview'

export type PreviewServer = { url: string; close: () => void }

export async function servePreview(): Promise<PreviewServer> {
  const server = createServer(sirv(exportPreview(), { single: true, etag: true, dotfiles: true }))
  const port = await findFreePort()
  await once(server.listen(port, '127.0.0.1'), 'listening')

  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() }
}
