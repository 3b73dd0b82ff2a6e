import { createNetwork } from '../createNetwork'

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
  refresh: jest.fn(),
  NetInfoStateType: { cellular: 'cellular' }
}))

const mockNetInfo = jest.requireMock('@react-native-community/netinfo')

describe('createNetwork', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true]
  ])('maps isConnected %s to isOnline %s', async (isConnected, expectedIsOnline) => {
    mockNetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false })

    expect(await createNetwork().isOnline()).toBe(expectedIsOnline)
  })

  test.each([
    ['cellular', false, true],
    ['wifi', true, true],
    ['wifi', false, false]
  ])('maps type %s with isConnectionExpensive %s to isCellular %s', async (type, isConnectionExpensive, expected) => {
    mockNetInfo.fetch.mockResolvedValue({ type, details: { isConnectionExpensive } })

    expect(await createNetwork().isCellular()).toBe(expected)
  })

  test('notifies a listener only when the state changes', () => {
    const listener = jest.fn()
    createNetwork().subscribe(listener)
    const [emitState] = mockNetInfo.addEventListener.mock.lastCall

    for (const isConnected of [true, true, false, false, true]) emitState({ isConnected })

    expect(listener.mock.calls).toEqual([[true], [false], [true]])
  })

  test('notifies a listener when Wi-Fi replaces a cellular connection', () => {
    const listener = jest.fn()
    createNetwork().subscribe(listener)
    const [emitState] = mockNetInfo.addEventListener.mock.lastCall

    for (const type of ['cellular', 'wifi']) emitState({ isConnected: true, type })

    expect(listener).toHaveBeenCalledTimes(2)
  })

  test('turns off the third-party reachability check', () => {
    createNetwork()

    expect(mockNetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
  })
})
