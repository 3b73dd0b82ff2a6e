import { FlashList } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import { useCallback, useState, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ErrorState } from '@/components/EmptyState'
import { ListCell } from '@/components/ListCell'
import { Screen, ScreenScrollView } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SearchField } from '@/components/SearchField'
import { SkeletonList } from '@/components/Skeleton'
import type { LibraryItem } from '@/domain/entities/records'
import { InspectionLoader, type InspectionProps } from '@/features/InspectionDetail/InspectionLoader'
import { getViolationHref, type EditorMode } from '@/features/InspectionDetail/routes'
import { useGoBack } from '@/hooks/useGoBack'

import { LibraryChips } from './LibraryChips'
import { LibraryEmptyState } from './LibraryEmptyState'
import { LibraryRow } from './LibraryRow'
import { useLibraryItems, type LibraryFilter } from './useLibraryItems'
import { useLibraryPosition } from './useLibraryPosition'

const TITLE = 'Violation library'
/** About one row. Every row drawn beyond the screen renders again on each keystroke. */
const DRAW_DISTANCE = 100

export function ViolationLibraryScreen(): ReactElement {
  return <InspectionLoader title={TITLE} Content={ViolationLibrary} />
}

function ViolationLibrary({ detail: { inspection } }: InspectionProps): ReactElement {
  const router = useRouter()
  const goBack = useGoBack()
  const insets = useSafeAreaInsets()
  const [query, setQuery] = useState('')
  const [filter, setFilter] = useState<LibraryFilter>({ kind: 'all' })
  const { status, refetch, totalCount, categories, visibleItems, prepareSearch } = useLibraryItems(
    inspection.typeId,
    query,
    filter
  )
  const { listRef, renderedItems, selectedItemId, savePosition, restorePosition } = useLibraryPosition(
    inspection.id,
    visibleItems
  )
  const recordedItemIds = new Set(inspection.violations.map(violation => violation.libraryItemId))

  // Stable, so that a keystroke does not render the chips again.
  const changeFilter = useCallback(
    (nextFilter: LibraryFilter) => {
      listRef.current?.scrollToTop({ animated: false })
      setFilter(nextFilter)
    },
    [listRef]
  )

  function changeCriteria(nextQuery: string, nextFilter: LibraryFilter): void {
    changeFilter(nextFilter)
    setQuery(nextQuery)
  }

  function openEditor(item: LibraryItem, mode?: EditorMode): void {
    Keyboard.dismiss()
    savePosition(item)
    router.navigate(getViolationHref(inspection.id, item.id, mode))
  }

  return (
    <Screen>
      <ScreenHeader title={TITLE} onBack={goBack}>
        <SearchField
          variant="header"
          placeholder="Search code, title or CERS type"
          value={query}
          onFocus={prepareSearch}
          onChangeText={text => changeCriteria(text, filter)}
        />
      </ScreenHeader>
      {totalCount > 0 ? (
        <LibraryChips totalCount={totalCount} categories={categories} filter={filter} onChange={changeFilter} />
      ) : null}
      {status === 'success' ? (
        <FlashList
          ref={listRef}
          testID="library-list"
          data={renderedItems}
          CellRendererComponent={ListCell}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <LibraryRow
              item={item}
              isRecorded={recordedItemIds.has(item.id)}
              isHighlighted={item.id === selectedItemId}
              onSelect={() => openEditor(item, 'add')}
              onEdit={() => openEditor(item)}
            />
          )}
          ListEmptyComponent={
            <LibraryEmptyState totalCount={totalCount} query={query} filter={filter} onChange={changeCriteria} />
          }
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          drawDistance={DRAW_DISTANCE}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          onLoad={restorePosition}
        />
      ) : (
        <ScreenScrollView contentContainerStyle={{ paddingHorizontal: 0, paddingTop: 0 }}>
          {status === 'error' ? (
            <ErrorState title="The library didn’t open" onRetry={refetch} />
          ) : (
            <SkeletonList rowCount={6} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  )
}
