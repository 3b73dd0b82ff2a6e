import { Linking, Platform } from 'react-native'

import { externalLinks } from '../externalLinks'

describe('externalLinks.openDirections', () => {
  test("opens the platform's maps app at the coordinates", async () => {
    await externalLinks.openDirections({ address: '1 Main St', coordinates: { lat: 39.04, lon: -121.7 } })

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({ ios: 'maps://?daddr=39.04,-121.7', android: 'geo:0,0?q=39.04,-121.7' })
    )
  })

  test('uses the encoded address of a site without coordinates', async () => {
    await externalLinks.openDirections({ address: '5th & Main #2', coordinates: null })

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/=5th%20%26%20Main%20%232$/))
  })
})
