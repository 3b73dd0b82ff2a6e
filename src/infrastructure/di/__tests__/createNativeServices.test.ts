import { Platform } from 'react-native'

import { createNativeServices } from '../createNativeServices'

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('expo-sqlite', () => ({}))
jest.mock('react-native-nitro-modules', () => ({}))
jest.mock('../../map/NativeMapView', () => ({}))

describe('createNativeServices', () => {
  test('removes a trailing slash from the API URL', () => {
    expect(createNativeServices('https://api.example/').apiUrl).toBe('https://api.example')
  })

  test('throws without an API URL', () => {
    expect(() => createNativeServices(undefined)).toThrow('EXPO_PUBLIC_API_URL was not set')
  })

  test("chooses the platform's date picker", () => {
    expect(createNativeServices('https://api.example').DatePicker.name).toBe(
      Platform.select({ ios: 'IosDatePicker', android: 'AndroidDatePicker' })
    )
  })
})
