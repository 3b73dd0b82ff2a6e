import { setItemAsync } from 'expo-secure-store'

import { secureStore } from '../secureStore'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn()
}))

test('secureStore.setItem stores a value that no backup carries to another device', async () => {
  await secureStore.setItem('session', 'token')

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 'this-device-only' })
})
