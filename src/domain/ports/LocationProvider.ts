export type Coordinates = { lat: number; lon: number }

/** `denied` can be requested again. `blocked` can be granted only in the system settings. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked'

/** The position methods never prompt and never reject: they resolve to null without permission or without a fix. */
export type LocationProvider = {
  getPermission: () => Promise<LocationPermission>
  requestPermission: () => Promise<LocationPermission>
  /** Resolves at once, to a position that the system obtained within the last minute. */
  getRecentPosition: () => Promise<Coordinates | null>
  /** Waits for a fix, which can take many seconds. */
  getCurrentPosition: () => Promise<Coordinates | null>
}
