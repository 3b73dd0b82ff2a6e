import { appliesToInspectionType } from '@placard/core'
import { useIsFocused } from 'expo-router'
import sortBy from 'lodash/sortBy'
import uniq from 'lodash/uniq'
import { useMemo } from 'react'

import { listLibraryItems, listRecentLibraryItemIds } from '@/database/queries/libraryItems'
import type { LibraryItem } from '@/domain/entities/records'
import { useLocalQuery } from '@/hooks/useLocalQuery'

import { createLibrarySearch } from './createLibrarySearch'

export type LibraryFilter = { kind: 'all' } | { kind: 'recent' } | { kind: 'category'; category: string }

type LibraryItems = {
  status: 'pending' | 'error' | 'success'
  refetch: () => void
  totalCount: number
  categories: string[]
  visibleItems: LibraryItem[]
  prepareSearch: () => void
}

const CODE_NUMBER_WIDTH = 12

/** The active library items of an inspection type that match `query` and `filter`. */
export function useLibraryItems(inspectionTypeId: string, query: string, filter: LibraryFilter): LibraryItems {
  // Saving in the editor on top does not wait for the whole library to be read again.
  const library = useLocalQuery(['libraryItems'], listLibraryItems, { enabled: useIsFocused() })
  const { data: recentIds } = useLocalQuery(['recentLibraryItemIds'], listRecentLibraryItemIds)

  const items = useMemo(() => {
    const applicableItems = library.data?.filter(item => item.active && appliesToInspectionType(item, inspectionTypeId))

    // Padding the numbers sorts code 9 before code 10.
    return sortBy(applicableItems, item => item.code.replace(/\d+/g, digits => digits.padStart(CODE_NUMBER_WIDTH, '0')))
  }, [library.data, inspectionTypeId])
  const { prepare, search } = useMemo(() => createLibrarySearch(items), [items])
  const categories = useMemo(() => uniq(items.map(item => item.category)).filter(Boolean), [items])

  const visibleItems = useMemo(() => {
    const matches = query.trim() ? search(query) : items
    if (filter.kind === 'category') return matches.filter(item => item.category === filter.category)
    if (filter.kind === 'recent') return (recentIds ?? []).flatMap(id => matches.find(item => item.id === id) ?? [])

    return matches
  }, [items, search, query, filter, recentIds])

  return {
    status: library.status,
    refetch: library.refetch,
    totalCount: items.length,
    categories,
    visibleItems,
    prepareSearch: prepare
  }
}
