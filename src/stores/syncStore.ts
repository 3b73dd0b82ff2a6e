import { createStore, type StoreApi } from 'zustand/vanilla'

import { getLastSyncedAt } from '@/database/queries/localState'
import { clearBackoff, listUploadStatuses } from '@/database/queries/outbox'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import { getNextAttemptAt, getRemainingBackoffMs, type ActiveUpload } from '@/domain/entities/outbox'
import type { UserDependencies } from '@/domain/useCases/dependencies'
import { retryOutboxItems } from '@/domain/useCases/outbox/retryOutboxItems'
import { downloadChanges, type DownloadProgress } from '@/domain/useCases/sync/downloadChanges'
import { drainOutbox } from '@/domain/useCases/sync/drainOutbox'
import { syncPhotoFiles } from '@/domain/useCases/sync/syncPhotoFiles'

export type SyncStatus = {
  isOnline: boolean
  isSyncing: boolean
  /** Null until the first sync has finished. */
  lastSyncedAt: string | null
  /** Why the last cycle failed, in the user's words. The failures of single items are on their queue entries. */
  errorMessage: string | null
  downloadProgress: DownloadProgress | null
  activeUpload: ActiveUpload | null
  /** Counts local writes since launch. Each one schedules a cycle. */
  editCount: number
  /** The time from the last upload until the first backoff ends. Null when no item is backing off. */
  retryDelayMs: number | null
}

/** Each action resolves once a cycle that started after the call has uploaded and downloaded. None rejects. */
export type SyncActions = {
  /** Runs a cycle that respects the backoff of failed items. */
  sync: () => Promise<void>
  /** Runs a cycle that skips the backoff: for launch, reconnect and the pull gesture. */
  syncNow: () => Promise<void>
  /** Also sends a refused item again. */
  retryItem: (itemId: string) => Promise<void>
  retryAll: () => Promise<void>
}

export type SyncStore = StoreApi<SyncStatus> & {
  actions: SyncActions
  /** Resolves when every requested cycle has ended, photo files included. */
  waitUntilIdle: () => Promise<void>
}

/** Runs one user's sync cycles, one at a time, and holds their status. */
export async function createSyncStore(dependencies: UserDependencies, onDataChange: () => void): Promise<SyncStore> {
  const { clock, database, network } = dependencies
  const initialStatus: SyncStatus = {
    isOnline: true,
    isSyncing: false,
    lastSyncedAt: await getLastSyncedAt(database),
    errorMessage: null,
    downloadProgress: null,
    activeUpload: null,
    editCount: 0,
    retryDelayMs: null
  }
  const store = createStore<SyncStatus>(() => initialStatus)
  let lastCycle: Promise<void> = Promise.resolve()
  let waitingCycle: Promise<boolean> | null = null

  function reportError(error: unknown): void {
    store.setState({ errorMessage: getErrorMessage(error) })
  }

  /** Resolves to true when the download finished. */
  async function exchangeRecords(): Promise<boolean> {
    waitingCycle = null

    try {
      store.setState({ isOnline: await network.isOnline(), retryDelayMs: null })
      if (!store.getState().isOnline) return false

      store.setState({ isSyncing: true, errorMessage: null })
      await drainOutbox(dependencies, {
        onDataChange,
        onUploadProgress: activeUpload => store.setState({ activeUpload })
      })
      store.setState({ retryDelayMs: await getRetryDelayMs() })
      await downloadChanges(dependencies, {
        onDataChange,
        onDownloadProgress: downloadProgress => store.setState({ downloadProgress })
      })
      store.setState({ lastSyncedAt: await getLastSyncedAt(database) })
      return true
    } catch (error) {
      reportError(error)
      return false
    } finally {
      store.setState({ isSyncing: false, downloadProgress: null })
    }
  }

  // Requests that arrive during a cycle share the one cycle that follows it.
  async function sync(): Promise<void> {
    if (!waitingCycle) {
      waitingCycle = lastCycle.then(exchangeRecords)
      lastCycle = waitingCycle
        .then(async hasDownloaded => {
          if (hasDownloaded)
            await syncPhotoFiles(dependencies, { onDataChange, isCycleWaiting: () => waitingCycle !== null })
        })
        .catch(reportError)
    }
    await waitingCycle
  }

  async function retry(itemId?: string): Promise<void> {
    await retryOutboxItems(dependencies, { itemId }).then(onDataChange, reportError)
    await sync()
  }

  async function getRetryDelayMs(): Promise<number | null> {
    const now = clock.now()
    const delaysMs = (await listUploadStatuses(database))
      .filter(status => getNextAttemptAt(status) !== null)
      .map(status => getRemainingBackoffMs(status, now))

    return delaysMs.length > 0 ? Math.min(...delaysMs) : null
  }

  const actions: SyncActions = {
    sync,
    syncNow: () => clearBackoff(database).catch(reportError).then(sync),
    retryItem: retry,
    retryAll: () => retry()
  }

  return { ...store, actions, waitUntilIdle: () => lastCycle }
}
