export type Network = {
  /** Resolves to true when the device has a connection. The API may still be unreachable. */
  isOnline: () => Promise<boolean>
  /** Resolves to true on a cellular or otherwise metered connection. */
  isCellular: () => Promise<boolean>
  /** Calls `listener` when either state changes, and possibly once at the start. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void
}
