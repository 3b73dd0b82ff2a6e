import difference from 'lodash/difference'
import partition from 'lodash/partition'

import type { Database } from '@/database/Database'
import { deleteInspections, listInspectionIds, saveInspections } from '@/database/queries/inspections'
import { replaceLibrary } from '@/database/queries/libraryItems'
import { clearCursor, saveSettings } from '@/database/queries/localState'
import { listEditedInspectionIds, markServerCopiesOutdated } from '@/database/queries/serverCopies'
import { saveSites } from '@/database/queries/sites'

import type { SyncPage } from '../../entities/records'

/** Writes one page in one transaction. An inspection with outbox items is flagged, never overwritten or removed. */
export async function applySyncPage(database: Database, page: SyncPage): Promise<void> {
  await database.transaction(async transaction => {
    if (page.settings) await saveSettings(transaction, page.settings)
    if (page.libraryItems) await replaceLibrary(transaction, page.libraryItems)
    await saveSites(transaction, page.sites)

    const editedIds = new Set(await listEditedInspectionIds(transaction))
    const [skippedInspections, savedInspections] = partition(page.inspections, ({ id }) => editedIds.has(id))
    await saveInspections(transaction, savedInspections)
    await markServerCopiesOutdated(
      transaction,
      skippedInspections.map(({ id }) => id)
    )

    if (page.inspectionIds) await applyScope(transaction, page.inspectionIds, editedIds)
  })
}

async function applyScope(transaction: Database, scopeIds: string[], editedIds: Set<string>): Promise<void> {
  const localIds = await listInspectionIds(transaction)
  const [skippedIds, removedIds] = partition(difference(localIds, scopeIds), id => editedIds.has(id))

  await deleteInspections(transaction, removedIds)
  await markServerCopiesOutdated(transaction, skippedIds)
  if (difference(scopeIds, localIds).length > 0) await clearCursor(transaction)
}
