import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'

import type { HapticFeedback, Haptics } from '@/domain/ports/Haptics'

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error)
}

export const haptics: Haptics = {
  play: feedback => void PLAYERS[feedback]().catch(() => {})
}
