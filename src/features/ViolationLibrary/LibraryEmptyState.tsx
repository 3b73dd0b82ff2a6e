import BookOpen from 'lucide-react-native/icons/book-open'
import Clock from 'lucide-react-native/icons/clock'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'

import { EmptyState } from '@/components/EmptyState'

import type { LibraryFilter } from './useLibraryItems'

type LibraryEmptyStateProps = {
  totalCount: number
  query: string
  filter: LibraryFilter
  onChange: (query: string, filter: LibraryFilter) => void
}

export function LibraryEmptyState({ totalCount, query, filter, onChange }: LibraryEmptyStateProps): ReactElement {
  const showAll = { label: 'Show all violations', onPress: () => onChange('', { kind: 'all' }) }

  if (totalCount === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title="The library is empty"
        message="Your agency has no violations for this type of inspection. New ones arrive at the next sync."
      />
    )
  }
  if (!query.trim()) {
    return (
      <EmptyState
        icon={Clock}
        title="Nothing recent yet"
        message="The violations you record show up here."
        action={showAll}
      />
    )
  }

  return (
    <EmptyState
      icon={SearchX}
      title="No violations match"
      message="Try fewer words, a code or a CERS type."
      action={
        filter.kind === 'all'
          ? showAll
          : { label: 'Search all categories', onPress: () => onChange(query, { kind: 'all' }) }
      }
    />
  )
}
