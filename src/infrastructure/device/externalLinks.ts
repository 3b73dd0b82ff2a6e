import { Linking, Platform } from 'react-native'

import type { Destination, ExternalLinks } from '@/domain/ports/ExternalLinks'

export const externalLinks: ExternalLinks = {
  openUrl: url => Linking.openURL(url),
  openDirections: destination => Linking.openURL(getDirectionsUrl(destination)),
  openSettings: () => Linking.openSettings()
}

function getDirectionsUrl({ address, coordinates }: Destination): string {
  const query = coordinates ? `${coordinates.lat},${coordinates.lon}` : encodeURIComponent(address)

  return Platform.OS === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`
}
