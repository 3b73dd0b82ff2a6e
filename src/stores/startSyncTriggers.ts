import type { AppLifecycle } from '@/domain/ports/AppLifecycle'
import type { Network } from '@/domain/ports/Network'

import type { SyncStore } from './syncStore'

const SYNC_INTERVAL_MS = 15 * 60_000
/** Lets a burst of edits, such as Complete and then Submit, go in one request. */
const EDIT_SYNC_DELAY_MS = 1000

/** Runs a cycle on launch, foreground and reconnect, after an edit, after a backoff, and every 15 minutes. Returns the stop function. */
export function startSyncTriggers(
  { appLifecycle, network }: { appLifecycle: AppLifecycle; network: Network },
  syncStore: SyncStore
): () => void {
  const { sync, syncNow } = syncStore.actions
  let editTimer: ReturnType<typeof setTimeout> | undefined
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  const intervalTimer = setInterval(() => {
    if (appLifecycle.isInForeground()) void sync()
  }, SYNC_INTERVAL_MS)

  const unsubscribeFunctions = [
    appLifecycle.subscribe(isInForeground => {
      if (isInForeground) void sync()
    }),
    network.subscribe(isOnline => {
      const hasReconnected = isOnline && !syncStore.getState().isOnline
      syncStore.setState({ isOnline })
      if (hasReconnected) void syncNow()
    }),
    syncStore.subscribe(({ editCount, retryDelayMs }, previousStatus) => {
      if (editCount !== previousStatus.editCount) {
        clearTimeout(editTimer)
        editTimer = setTimeout(sync, EDIT_SYNC_DELAY_MS)
      }
      if (retryDelayMs !== previousStatus.retryDelayMs) {
        clearTimeout(retryTimer)
        if (retryDelayMs !== null) retryTimer = setTimeout(sync, retryDelayMs)
      }
    })
  ]
  void syncNow()

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe()
    clearInterval(intervalTimer)
    clearTimeout(editTimer)
    clearTimeout(retryTimer)
  }
}
