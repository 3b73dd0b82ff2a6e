import { useRouter } from 'expo-router'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactElement } from 'react'

import { EmptyState } from '@/components/EmptyState'
import { useManualSync } from '@/features/SyncQueue/useManualSync'

import { countActiveFilters, EMPTY_FILTER } from './listCriteria'
import { useListCriteria } from './ListCriteriaProvider'

export function ListEmptyState({ query }: { query: string }): ReactElement {
  const router = useRouter()
  const { filter, updateFilter } = useListCriteria()

  if (countActiveFilters(filter) > 0) {
    return (
      <EmptyState
        icon={SlidersHorizontal}
        title="No inspections match"
        message={query ? `Nothing matches “${query}” with these filters.` : 'Your filters hide every inspection.'}
        action={{ label: 'Clear filters', onPress: () => updateFilter(EMPTY_FILTER) }}
      />
    )
  }
  return query ? (
    <EmptyState
      icon={SearchX}
      title="No inspections match"
      message={`None of your inspections matches “${query}”.`}
      action={{
        label: 'Search all sites',
        icon: Search,
        onPress: () => router.navigate({ pathname: '/sites/search', params: { query } })
      }}
    />
  ) : (
    <NoAssignments />
  )
}

function NoAssignments(): ReactElement {
  const { isRefreshing, refresh } = useManualSync()
  return (
    <EmptyState
      icon={ClipboardList}
      title="No inspections assigned."
      message="New assignments arrive at the next sync."
      action={{ label: 'Sync now', icon: RefreshCw, isLoading: isRefreshing, onPress: refresh }}
    />
  )
}
