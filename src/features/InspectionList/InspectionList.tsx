import { SPACING } from '@placard/core'
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { useScrollToTop } from 'expo-router'
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ListCell } from '@/components/ListCell'
import { SectionLabel } from '@/components/SectionLabel'
import { CONTENT_COLUMN } from '@/constants/theme'
import { useSyncRefreshControl } from '@/features/SyncQueue/useSyncRefreshControl'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'
import { useRenderedItems } from '@/hooks/useRenderedItems'
import { useSettings } from '@/hooks/useSettings'
import { useToday } from '@/hooks/useToday'
import { createSearchPredicate } from '@/utils/createSearchPredicate'
import { formatNumber, joinParts } from '@/utils/format'

import { getListItems, type ListItem } from './getListItems'
import { InspectionCard } from './InspectionCard'
import type { SortKey } from './listCriteria'
import { useListCriteria } from './ListCriteriaProvider'
import { ListEmptyState } from './ListEmptyState'
import { MessageList } from './MessageList'
import type { VisibleInspection } from './selectInspections'

/** About one card. Every card drawn beyond the screen renders again on each sort and keystroke. */
const DRAW_DISTANCE = 130

type InspectionListProps = { inspections: VisibleInspection[]; sortKey: SortKey; query: string }

export function InspectionList({ inspections, sortKey, query }: InspectionListProps): ReactElement {
  const today = useToday()
  const user = useSettings()?.user
  const { filter } = useListCriteria()
  const refreshControl = useSyncRefreshControl()
  const keyboardHeight = useKeyboardHeight()
  const listRef = useRef<FlashListRef<ListItem>>(null)
  useScrollToTop(listRef)

  const items = useMemo(() => {
    const matchesQuery = createSearchPredicate(query)
    const matches = inspections.filter(({ site }) =>
      matchesQuery(site.name, site.businessName, site.address, site.city, site.cersId)
    )
    return getListItems(matches, sortKey, today)
  }, [inspections, query, sortKey, today])
  const renderedItems = useRenderedItems(items, listRef)

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ListItem>) => (
      <View style={styles.item}>
        {item.kind === 'header' ? (
          <SectionLabel
            label={joinParts(item.title, formatNumber(item.count))}
            color={item.isUrgent ? 'danger' : 'textSecondary'}
          />
        ) : (
          <InspectionCard inspection={item.inspection} today={today} user={user} />
        )}
      </View>
    ),
    [today, user]
  )

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter, query, sortKey])

  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.empty, { paddingBottom: keyboardHeight }]}
      >
        <MessageList />
        <ListEmptyState query={query} />
      </ScrollView>
    )
  }
  return (
    <FlashList
      ref={listRef}
      data={renderedItems}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={MessageList}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default follows the first visible card to its new position after a change of sort.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  )
}

function getItemKey(item: ListItem): string {
  return item.kind === 'header' ? item.title : item.inspection.id
}

function getItemType(item: ListItem): string {
  return item.kind
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingTop: SPACING.sm },
  item: { ...CONTENT_COLUMN, paddingBottom: 10, paddingHorizontal: SPACING.lg }
})
