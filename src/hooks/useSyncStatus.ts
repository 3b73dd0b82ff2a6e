import { useStore } from 'zustand'

import type { SyncActions, SyncStatus } from '@/stores/syncStore'

import { useUserSession } from './useSession'

/** `selector` must return a primitive or a part of the status, not a new object. */
export function useSyncStatus<Selection>(selector: (status: SyncStatus) => Selection): Selection {
  return useStore(useUserSession().syncStore, selector)
}

export function useSyncActions(): SyncActions {
  return useUserSession().syncStore.actions
}
