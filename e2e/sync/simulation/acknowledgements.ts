import type { OutboxBatchEntry } from '@/domain/ports/Api'

import type { Exchange } from '../support/startFaultyProxy'

/** The server's statement that it applied an item. `result` is the new version, or a photo's remote key. */
export type Acknowledgement = { itemId: string; result: number | string; route: string }

/** Reads the acknowledgements from the traffic, the lost responses included, so that no table has to be trusted. */
export async function listAcknowledgements(exchanges: Exchange[]): Promise<Acknowledgement[]> {
  const lists = await Promise.all(exchanges.filter(exchange => exchange.status === 200).map(readAcknowledgements))

  return lists.flat()
}

async function readAcknowledgements({ route, request, responseText }: Exchange): Promise<Acknowledgement[]> {
  switch (route) {
    case 'POST /outbox':
      return [{ route, itemId: (await request.clone().json()).id, result: JSON.parse(responseText).version }]
    case 'POST /outbox/batch': {
      const entries: OutboxBatchEntry[] = JSON.parse(responseText).results
      return entries.flatMap(entry =>
        entry.outcome === 'applied' ? [{ route, itemId: entry.id, result: entry.version }] : []
      )
    }
    case 'POST /photos': {
      const [, itemId = ''] = /name="id"\s+(\S+)/.exec(await request.clone().text()) ?? []
      return [{ route, itemId, result: JSON.parse(responseText).remoteKey }]
    }
    default:
      return []
  }
}
