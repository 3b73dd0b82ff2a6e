import { useRef, type RefObject } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

/** The space left above the revealed view. */
const TOP_MARGIN = 96

type Reveal = {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>
  /** The `onLayout` of a direct child of the scroll view. Only the first call scrolls, so typing never moves the form. */
  reveal: (event: LayoutChangeEvent) => void
}

export function useRevealOnLayout(): Reveal {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const hasScrolledRef = useRef(false)

  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return
    hasScrolledRef.current = true
    scrollRef.current?.scrollTo({ y: Math.max(nativeEvent.layout.y - TOP_MARGIN, 0) })
  }

  return { scrollRef, reveal }
}
