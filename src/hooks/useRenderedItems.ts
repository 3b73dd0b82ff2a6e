import type { FlashListRef } from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import { useDeferredValue, useMemo, type RefObject } from 'react'

/** Fills the screen even if the visible rows shrink meanwhile. */
const EXTRA_ITEM_COUNT = 2

/**
 * The `data` of a long FlashList: all `items`, or while its screen is covered, none past the visible ones. A navigator
 * may hide that screen with `display: none`, where each row measures 0 and FlashList would mount every one.
 */
export function useRenderedItems<Item>(items: Item[], listRef: RefObject<FlashListRef<Item> | null>): Item[] {
  const isFocused = useIsFocused()
  // The other items return one render after the focus, once the visible rows have been measured again.
  const hasAllItems = useDeferredValue(isFocused) && isFocused

  const coveredItemCount = useMemo(() => {
    if (hasAllItems) return null
    // oxlint-disable-next-line react/refs -- An effect would run after the hidden list has measured its rows.
    const lastVisibleIndex = listRef.current?.computeVisibleIndices().endIndex ?? 0

    return lastVisibleIndex + 1 + EXTRA_ITEM_COUNT
  }, [hasAllItems, listRef])

  return useMemo(
    () => (coveredItemCount === null ? items : items.slice(0, coveredItemCount)),
    [coveredItemCount, items]
  )
}
