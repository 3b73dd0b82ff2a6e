import { useRef, type MouseEvent, type ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native'

const MIN_PULL_DISTANCE = 80

/** React Native Web has no pull gesture. This wraps the list, and refreshes on a downward drag from its top. */
export function FakeRefreshControl({
  refreshing,
  onRefresh,
  children,
  style,
  tintColor
}: RefreshControlProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null)
  const startYRef = useRef<number | null>(null)
  const hasPulledRef = useRef(false)

  function startDrag(y: number | undefined): void {
    const isAtTop = containerRef.current?.firstElementChild?.scrollTop === 0
    startYRef.current = isAtTop ? (y ?? null) : null
    hasPulledRef.current = false
  }

  function endDrag(y = 0): void {
    hasPulledRef.current = startYRef.current !== null && y - startYRef.current >= MIN_PULL_DISTANCE
    startYRef.current = null
    if (hasPulledRef.current && !refreshing) onRefresh?.()
  }

  function cancelClickAfterPull(event: MouseEvent): void {
    if (hasPulledRef.current) event.stopPropagation()
    hasPulledRef.current = false
  }

  return (
    <View style={[styles.container, style]} testID="refresh-control">
      {refreshing && <ActivityIndicator aria-label="Refreshing" color={tintColor} style={styles.indicator} />}
      <div
        ref={containerRef}
        style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, userSelect: 'none' }}
        onMouseDownCapture={event => startDrag(event.clientY)}
        onMouseUpCapture={event => endDrag(event.clientY)}
        onTouchStartCapture={event => startDrag(event.changedTouches[0]?.clientY)}
        onTouchEndCapture={event => endDrag(event.changedTouches[0]?.clientY)}
        onClickCapture={cancelClickAfterPull}
      >
        {children}
      </div>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  indicator: { paddingVertical: 16 }
})
