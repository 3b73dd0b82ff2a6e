import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after a search has removed or recycled its cell, and
 * FlashList throws when it gets the index that the cell had. This sends the event to the current handler, if any.
 */
export function ListCell({ ref, style, children, onLayout }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const onLayoutRef = useRef(onLayout)
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout
    return () => {
      onLayoutRef.current = undefined
    }
  }, [onLayout])

  return (
    <View ref={ref} style={style} onLayout={event => onLayoutRef.current?.(event)}>
      {children}
    </View>
  )
}
