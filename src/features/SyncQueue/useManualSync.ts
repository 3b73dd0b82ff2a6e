import { useMutation } from '@tanstack/react-query'

import { showToast } from '@/components/Toast'
import { useSyncActions, useSyncStatus } from '@/hooks/useSyncStatus'

/** A sync that the user asked for. `isRefreshing` stays false during automatic cycles, which show no spinner. */
export function useManualSync(): { isRefreshing: boolean; refresh: () => void } {
  const { syncNow } = useSyncActions()
  const isOnline = useSyncStatus(status => status.isOnline)
  const { isPending, mutate } = useMutation({ mutationFn: syncNow })

  function refresh() {
    if (!isOnline) showToast('You’re offline. Placard syncs when you reconnect.', 'error')
    mutate()
  }

  return { isRefreshing: isPending, refresh }
}
