import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react'
import { createStore, type StoreApi, useStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import type { KeyValueStore } from '@/domain/ports/KeyValueStore'
import { useUserDependencies } from '@/hooks/useUserDependencies'

import { DEFAULT_CRITERIA, type InspectionFilter, type ListCriteria, type SortKey } from './listCriteria'

type ListCriteriaState = ListCriteria & {
  setSortKey: (sortKey: SortKey) => void
  updateFilter: (changes: Partial<InspectionFilter>) => void
}

const ListCriteriaContext = createContext<StoreApi<ListCriteriaState> | null>(null)

export function createListCriteriaStore(keyValueStore: KeyValueStore, userId: string): StoreApi<ListCriteriaState> {
  return createStore<ListCriteriaState>()(
    persist(
      set => ({
        ...DEFAULT_CRITERIA,
        setSortKey: sortKey => set({ sortKey }),
        updateFilter: changes => set(({ filter }) => ({ filter: { ...filter, ...changes } }))
      }),
      { name: `list-criteria.${userId}`, storage: createJSONStorage(() => keyValueStore) }
    )
  )
}

/** Holds the signed-in user's sort and filter, for the list and the map. */
export function ListCriteriaProvider({ children }: { children: ReactNode }): ReactElement {
  const { keyValueStore, userId } = useUserDependencies()
  const store = useMemo(() => createListCriteriaStore(keyValueStore, userId), [keyValueStore, userId])
  return <ListCriteriaContext value={store}>{children}</ListCriteriaContext>
}

export function useListCriteria(): ListCriteriaState {
  const store = useContext(ListCriteriaContext)
  if (!store) throw new Error('useListCriteria was called outside ListCriteriaProvider')

  return useStore(store)
}
