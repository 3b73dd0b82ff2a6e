import { clearCursor } from '@/database/queries/localState'
import { deleteOutboxItems, getOutboxItem, listDependentItems } from '@/database/queries/outbox'
import { getServerCopy } from '@/database/queries/serverCopies'

import type { UserDependencies } from '../dependencies'
import { rebuildInspection, removeInspection } from './rebuildInspection'

/** Removes an item and those that depend on it, and undoes their edits on the phone. */
export async function discardOutboxItem(
  { database }: Pick<UserDependencies, 'database'>,
  { itemId }: { itemId: string }
): Promise<void> {
  await database.transaction(async transaction => {
    const item = await getOutboxItem(transaction, itemId)
    if (!item) return

    const serverCopy = await getServerCopy(transaction, item.inspectionId)
    await deleteOutboxItems(transaction, [item, ...(await listDependentItems(transaction, itemId))])
    if (item.edit.kind === 'create_inspection') await removeInspection(transaction, serverCopy)
    else await rebuildInspection(transaction, serverCopy)
    // The server may have applied the item although its response never arrived.
    await clearCursor(transaction)
  })
}
