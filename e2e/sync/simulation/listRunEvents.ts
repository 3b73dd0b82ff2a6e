import { listAcknowledgements } from './acknowledgements'
import type { Turn } from './steps'
import type { World } from './World'

/** Names each event of a run, so that the totals show what the simulation exercised. */
export async function listRunEvents(
  { exchanges, savedItems, discardedItemIds }: World,
  turns: Turn[]
): Promise<string[]> {
  const acknowledgedIds = new Set<string>()
  const acknowledgementEvents = (await listAcknowledgements(exchanges)).flatMap(({ itemId, route }) => {
    if (acknowledgedIds.has(itemId)) return [`replayed by ${route}`]

    acknowledgedIds.add(itemId)
    return [`applied by ${route}`, `applied ${savedItems.find(item => item.id === itemId)?.edit.kind}`]
  })
  const errorEvents = exchanges
    .filter(({ route }) => route.startsWith('POST'))
    .flatMap(({ responseText }) => [...responseText.matchAll(/"code":"(\w+)"/g)].map(([, code]) => `answered ${code}`))

  return [
    'runs',
    ...turns.flatMap(turn => turn.steps.map(() => 'steps')),
    ...savedItems.map(item => (discardedItemIds.has(item.id) ? 'saved, then discarded' : 'saved')),
    ...acknowledgementEvents,
    ...errorEvents
  ]
}
