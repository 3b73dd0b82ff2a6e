import { createContext, useContext, type ComponentType } from 'react'
import type { RefreshControlProps } from 'react-native'

import type { AppInfo } from '@/domain/ports/AppInfo'
import type { AppLifecycle } from '@/domain/ports/AppLifecycle'
import type { AuthBrowser } from '@/domain/ports/AuthBrowser'
import type { Clock } from '@/domain/ports/Clock'
import type { Crypto } from '@/domain/ports/Crypto'
import type { DatePickerProps } from '@/domain/ports/DatePicker'
import type { ExternalLinks } from '@/domain/ports/ExternalLinks'
import type { FileStore } from '@/domain/ports/FileStore'
import type { Haptics } from '@/domain/ports/Haptics'
import type { ImageCompressor } from '@/domain/ports/ImageCompressor'
import type { KeyValueStore } from '@/domain/ports/KeyValueStore'
import type { LocationProvider } from '@/domain/ports/LocationProvider'
import type { MapViewProps } from '@/domain/ports/MapView'
import type { Network } from '@/domain/ports/Network'
import type { PhotoPicker } from '@/domain/ports/PhotoPicker'
import type { Printer } from '@/domain/ports/Printer'
import type { SecureStore } from '@/domain/ports/SecureStore'
import type { Sharing } from '@/domain/ports/Sharing'
import type { SqliteDriver } from '@/domain/ports/SqliteDriver'

/** Everything that the app needs from the device. An entry point builds it and passes it to `AppRoot`. */
export type Services = {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string
  appInfo: AppInfo
  appLifecycle: AppLifecycle
  authBrowser: AuthBrowser
  clock: Clock
  crypto: Crypto
  externalLinks: ExternalLinks
  fileStore: FileStore
  haptics: Haptics
  imageCompressor: ImageCompressor
  keyValueStore: KeyValueStore
  location: LocationProvider
  network: Network
  photoPicker: PhotoPicker
  printer: Printer
  secureStore: SecureStore
  sharing: Sharing
  sqlite: SqliteDriver

  DatePicker: ComponentType<DatePickerProps>
  MapView: ComponentType<MapViewProps>
  /** The pull gesture, for the `refreshControl` prop of a list. */
  RefreshControl: ComponentType<RefreshControlProps>
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = useContext(ServicesContext)
  if (!services) throw new Error('useServices was called outside ServicesContext')

  return services
}
