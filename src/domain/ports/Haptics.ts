export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error'

export type Haptics = {
  /** Never throws, also on a device without a vibration motor. */
  play: (feedback: HapticFeedback) => void
}
