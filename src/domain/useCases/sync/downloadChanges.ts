import { getCursorId, saveLastSyncedAt } from '@/database/queries/localState'
import { deleteUnusedSites } from '@/database/queries/sites'

import type { SyncPage } from '../../entities/records'
import type { UserDependencies } from '../dependencies'
import { showOrphanedDrafts } from '../drafts/showOrphanedDrafts'
import { applySyncPage } from './applySyncPage'
import { readCursor, removeCursor, saveCursor } from './storedCursor'

export type DownloadProgress = Record<'sites' | 'inspections' | 'libraryItems', { count: number; total: number }>

export type DownloadObserver = {
  onDataChange: () => void
  onDownloadProgress: (progress: DownloadProgress) => void
}

type Dependencies = Pick<UserDependencies, 'userId' | 'api' | 'clock' | 'database' | 'keyValueStore'>

/** Downloads what changed since the stored cursor, or everything when there is none. */
export async function downloadChanges(dependencies: Dependencies, observer: DownloadObserver): Promise<void> {
  const { clock, database } = dependencies
  const cursorId = await getCursorId(database)
  await downloadPages(dependencies, cursorId, observer)

  // A missing inspection or a Discard cleared the cursor meanwhile, so what was downloaded is not the whole picture.
  const latestCursorId = await getCursorId(database)
  if (latestCursorId !== cursorId) await downloadPages(dependencies, latestCursorId, observer)

  await deleteUnusedSites(database, clock.now())
  await saveLastSyncedAt(database, clock.now().toISOString())
}

async function downloadPages(dependencies: Dependencies, cursorId: string, observer: DownloadObserver): Promise<void> {
  const countRecords = createRecordCounter()
  let cursor = readCursor(dependencies, cursorId)
  let hasMore = true

  while (hasMore) {
    const page = await dependencies.api.getSyncPage(cursor)
    if (hasChanges(page)) {
      // The stored cursor describes the phone's inspections before this page. If the download stopped after the page,
      // that cursor could hide the later removal of an inspection that the page added.
      removeCursor(dependencies)
      await applySyncPage(dependencies.database, page)
      if (page.inspectionIds) await showOrphanedDrafts(dependencies)
      observer.onDataChange()
    }
    observer.onDownloadProgress(countRecords(page))

    cursor = page.cursor
    hasMore = page.hasMore
    if (!hasMore) saveCursor(dependencies, cursorId, cursor)
  }
}

function hasChanges({ settings, libraryItems, sites, inspections, inspectionIds }: SyncPage): boolean {
  return Boolean(settings ?? libraryItems ?? inspectionIds) || sites.length > 0 || inspections.length > 0
}

function createRecordCounter(): (page: SyncPage) => DownloadProgress {
  // A site arrives on every page that holds one of its inspections.
  const siteIds = new Set<string>()
  let inspectionCount = 0
  let libraryItemCount = 0

  return ({ sites, inspections, libraryItems, totals }) => {
    for (const site of sites) siteIds.add(site.id)
    inspectionCount += inspections.length
    libraryItemCount = libraryItems?.length ?? libraryItemCount

    return {
      sites: { count: siteIds.size, total: totals.siteCount },
      inspections: { count: inspectionCount, total: totals.inspectionCount },
      libraryItems: { count: libraryItemCount, total: totals.libraryItemCount }
    }
  }
}
