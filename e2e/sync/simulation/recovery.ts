import { countOutboxItems } from '@/database/queries/outbox'

import { users } from '../../../server/src/database/schema'
import { eq } from '../../../server/test/operators'
import { runStep } from './steps'
import type { World } from './World'

const MAX_BACKOFF_MS = 3_600_000

/** Ends every fault and lets the phones sync as they would on their own: no Retry, and no cursor is cleared. */
export async function recoverNetwork(world: World): Promise<void> {
  await world.server.database.update(users).set({ active: true }).where(eq(users.agencyId, world.agency.id))

  for (const phone of world.phones) {
    phone.services.device.setState({ isOnline: true })
    await runStep(world, phone, { type: 'jump_clock', offsetMs: MAX_BACKOFF_MS })
    // A clock that had been set back may now stand inside an old backoff, which the second hour ends.
    await runStep(world, phone, { type: 'sync', trigger: 'sync', events: [] })
    await runStep(world, phone, { type: 'sign_in' })
    await runStep(world, phone, { type: 'jump_clock', offsetMs: MAX_BACKOFF_MS })
    if ((await countOutboxItems(phone.database)) > 0)
      await runStep(world, phone, { type: 'sync', trigger: 'sync', events: [] })
  }
  await syncAllPhones(world)
}

/** Discards the refused items, as their authors would. Resolves to false when there were none. */
export async function discardRefusedItems(world: World): Promise<boolean> {
  const discardedItemCount = world.discardedItemIds.size

  for (const phone of world.phones) {
    while ((await countOutboxItems(phone.database)) > 0) {
      await runStep(world, phone, { type: 'user', action: 'discard', targetIndex: 0, choice: 0 })
      await runStep(world, phone, { type: 'sync', trigger: 'sync', events: [] })
    }
  }
  if (world.discardedItemIds.size === discardedItemCount) return false

  await syncAllPhones(world)
  return true
}

async function syncAllPhones(world: World): Promise<void> {
  for (const phone of world.phones) await runStep(world, phone, { type: 'sync', trigger: 'sync', events: [] })
}
