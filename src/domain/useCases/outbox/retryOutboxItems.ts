import { clearBackoff, clearRefusal } from '@/database/queries/outbox'

import type { UserDependencies } from '../dependencies'

/** Makes the next sync cycle send the item `itemId`, or every item when it is omitted. */
export async function retryOutboxItems(
  { database }: Pick<UserDependencies, 'database'>,
  { itemId }: { itemId?: string }
): Promise<void> {
  await clearBackoff(database, itemId)
  await clearRefusal(database, itemId)
}
