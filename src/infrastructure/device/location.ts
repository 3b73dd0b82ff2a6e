import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse
} from 'expo-location'

import type { Coordinates, LocationPermission, LocationProvider } from '@/domain/ports/LocationProvider'

const MAX_RECENT_POSITION_AGE_MS = 60_000

export const location: LocationProvider = {
  getPermission: async () => toLocationPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => toLocationPermission(await requestForegroundPermissionsAsync()),
  getRecentPosition: () => readCoordinates(getLastKnownPositionAsync({ maxAge: MAX_RECENT_POSITION_AGE_MS })),
  // Android uses GPS only from `High` up; lower accuracies need a network.
  getCurrentPosition: () =>
    readCoordinates(getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }))
}

function toLocationPermission({ status, canAskAgain }: LocationPermissionResponse): LocationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted'
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined'

  return canAskAgain ? 'denied' : 'blocked'
}

/** expo-location rejects without permission, with location services off, and without a fix. */
async function readCoordinates(request: Promise<LocationObject | null>): Promise<Coordinates | null> {
  const position = await request.catch(() => null)

  return position && { lat: position.coords.latitude, lon: position.coords.longitude }
}
