import type { Database } from '@/database/Database'
import { deleteInspections, saveInspections } from '@/database/queries/inspections'
import { clearCursor } from '@/database/queries/localState'
import { listInspectionItems } from '@/database/queries/outbox'
import { deleteServerCopy, updateServerCopy, type ServerCopy } from '@/database/queries/serverCopies'

import { applyEdit } from '../../entities/applyEdit'

/** Rewrites an inspection as `serverCopy` with its remaining outbox items applied. Call it after removing items. */
export async function rebuildInspection(transaction: Database, serverCopy: ServerCopy): Promise<void> {
  const items = await listInspectionItems(transaction, serverCopy.inspectionId)
  await saveInspections(transaction, [items.reduce(applyEdit, serverCopy.inspection)])

  if (items.length > 0) await updateServerCopy(transaction, serverCopy.inspection)
  else await releaseServerCopy(transaction, serverCopy)
}

/** Removes an inspection whose last outbox item is gone. */
export async function removeInspection(transaction: Database, serverCopy: ServerCopy): Promise<void> {
  await deleteInspections(transaction, [serverCopy.inspectionId])
  await releaseServerCopy(transaction, serverCopy)
}

async function releaseServerCopy(transaction: Database, { inspectionId, isOutdated }: ServerCopy): Promise<void> {
  await deleteServerCopy(transaction, inspectionId)
  if (isOutdated) await clearCursor(transaction)
}
