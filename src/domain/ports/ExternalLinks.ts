import type { Coordinates } from './LocationProvider'

export type Destination = { address: string; coordinates: Coordinates | null }

/** Each method rejects when no installed app handles the link. */
export type ExternalLinks = {
  /** Opens an `https:`, `tel:` or `mailto:` URL. */
  openUrl: (url: string) => Promise<void>
  /** Opens the device's maps app at `destination`. */
  openDirections: (destination: Destination) => Promise<void>
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>
}
