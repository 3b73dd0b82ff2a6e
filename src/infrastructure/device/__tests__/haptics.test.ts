import { notificationAsync } from 'expo-haptics'

import { haptics } from '../haptics'

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn(async () => {}) }))

test.each(['success', 'warning', 'error'] as const)('haptics.play plays the %s notification', feedback => {
  haptics.play(feedback)

  expect(notificationAsync).toHaveBeenCalledWith(feedback)
})
