import { location } from '../location'

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn()
}))

const mockLocation = jest.requireMock('expo-location')

describe('location', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked']
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedPermission) => {
    mockLocation.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain })

    expect(await location.getPermission()).toBe(expectedPermission)
  })

  test('returns the coordinates of a fix', async () => {
    mockLocation.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 39.04, longitude: -121.7 } })

    expect(await location.getCurrentPosition()).toEqual({ lat: 39.04, lon: -121.7 })
  })

  test('returns null when the module rejects', async () => {
    mockLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'))

    expect(await location.getCurrentPosition()).toBeNull()
  })

  test('accepts a cached position only from the last minute', async () => {
    mockLocation.getLastKnownPositionAsync.mockResolvedValue(null)

    await location.getRecentPosition()

    expect(mockLocation.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 })
  })
})
