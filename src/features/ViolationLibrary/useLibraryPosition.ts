import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react'
import { create } from 'zustand'

import type { LibraryItem } from '@/domain/entities/records'
import { useRenderedItems } from '@/hooks/useRenderedItems'

/**
 * `scrollOffset` is measured from the top of the item's row. The list only estimates the height of rows that it has
 * not rendered, so an offset from the top of the list would not identify the same row twice.
 */
type LibraryPosition = { itemId: string; scrollOffset: number }

/** By inspection id, in memory for the session. */
const usePositionStore = create<Record<string, LibraryPosition>>(() => ({}))

type LibraryPositionControls = {
  listRef: RefObject<FlashListRef<LibraryItem> | null>
  renderedItems: LibraryItem[]
  selectedItemId: string | undefined
  savePosition: (item: LibraryItem) => void
  restorePosition: () => void
}

/** Returns the list to the last selected item whenever the library is shown again. */
export function useLibraryPosition(inspectionId: string, items: LibraryItem[]): LibraryPositionControls {
  const listRef = useRef<FlashListRef<LibraryItem>>(null)
  const position = usePositionStore(positions => positions[inspectionId])
  const renderedItems = useRenderedItems(items, listRef)
  const isShown = renderedItems === items

  function savePosition(item: LibraryItem): void {
    const list = listRef.current
    const scrollOffset = list ? list.getAbsoluteLastScrollOffset() - (list.getLayout(items.indexOf(item))?.y ?? 0) : 0
    usePositionStore.setState({ [inspectionId]: { itemId: item.id, scrollOffset } })
  }

  function restorePosition(): void {
    const index = items.findIndex(item => item.id === position?.itemId)
    if (position && index >= 0)
      void listRef.current?.scrollToIndex({ index, viewOffset: position.scrollOffset, animated: false })
  }

  const handleShow = useEffectEvent(restorePosition)
  useEffect(() => {
    if (isShown) handleShow()
  }, [isShown])

  return { listRef, renderedItems, selectedItemId: position?.itemId, savePosition, restorePosition }
}
