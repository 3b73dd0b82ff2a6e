import { createKeyValueStore } from '../createKeyValueStore'

// react-native-mmkv uses its own in-memory implementation under Jest, but still imports the native bridge.
jest.mock('react-native-nitro-modules', () => ({}))

describe('createKeyValueStore', () => {
  test('returns a stored value', () => {
    const store = createKeyValueStore()

    store.setItem('cursor', 'abc')

    expect(store.getItem('cursor')).toBe('abc')
  })

  test('returns null for a removed key', () => {
    const store = createKeyValueStore()
    store.setItem('cursor', 'abc')

    store.removeItem('cursor')

    expect(store.getItem('cursor')).toBeNull()
  })
})
