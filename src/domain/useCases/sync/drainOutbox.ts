import { MAX_OUTBOX_BATCH_ITEM_COUNT } from '@placard/core'

import { listItemsToUpload, listUploadStatuses } from '@/database/queries/outbox'

import { isStatusTransition } from '../../entities/edits'
import { getRemainingBackoffMs, type ActiveUpload } from '../../entities/outbox'
import { takeUploadBatch } from '../../entities/uploadBatch'
import type { UserDependencies } from '../dependencies'
import { recordUploadResults } from './recordUploadResults'
import { uploadItems } from './uploadItems'

/** An inspection that keeps changing on the server waits for the next cycle instead of occupying this one. */
const MAX_CONFLICT_COUNT = 5

export type UploadObserver = {
  onDataChange: () => void
  onUploadProgress: (upload: ActiveUpload | null) => void
}

/** Uploads due items in creation order. A waiting or refused item blocks only the later items of its inspection. */
export async function drainOutbox(dependencies: UserDependencies, observer: UploadObserver): Promise<void> {
  const { clock, database, network } = dependencies
  const now = clock.now()
  const blockedInspectionIds = new Set(
    (await listUploadStatuses(database))
      .filter(status => status.isRefused || getRemainingBackoffMs(status, now) > 0)
      .map(status => status.inspectionId)
  )
  const conflictCountsByInspectionId = new Map<string, number>()

  while (await network.isOnline()) {
    // Read again for every request: the user keeps editing and discarding, and each response changes `baseVersion`.
    const items = await listItemsToUpload(database, {
      excludedInspectionIds: [...blockedInspectionIds],
      limit: MAX_OUTBOX_BATCH_ITEM_COUNT
    })
    const [firstItem, ...laterItems] = takeUploadBatch(items)
    if (!firstItem) return

    const results = await uploadItems(dependencies, [firstItem, ...laterItems], observer.onUploadProgress).finally(() =>
      observer.onUploadProgress(null)
    )
    if (results.length === 0) throw new Error(`The batch response has no result for itemId ${firstItem.id}`)

    const isOnline = await network.isOnline()
    // Losing the connection during a request is not an attempt.
    await recordUploadResults(
      dependencies,
      results.filter(result => isOnline || result.outcome !== 'failed')
    )
    observer.onDataChange()

    for (const { item, outcome } of results) {
      const conflictCount =
        (conflictCountsByInspectionId.get(item.inspectionId) ?? 0) + (outcome === 'conflict' ? 1 : 0)
      conflictCountsByInspectionId.set(item.inspectionId, conflictCount)
      const isStillQueued = outcome === 'failed' || (outcome === 'refused' && !isStatusTransition(item.edit))
      if (isStillQueued || conflictCount >= MAX_CONFLICT_COUNT) blockedInspectionIds.add(item.inspectionId)
    }
  }
}
