import Constants from 'expo-constants'
import { Platform, RefreshControl } from 'react-native'

import type { Services } from '@/services'

import { appLifecycle } from '../device/appLifecycle'
import { authBrowser } from '../device/authBrowser'
import { createKeyValueStore } from '../device/createKeyValueStore'
import { createNetwork } from '../device/createNetwork'
import { crypto } from '../device/crypto'
import { AndroidDatePicker } from '../device/datePicker/AndroidDatePicker'
import { IosDatePicker } from '../device/datePicker/IosDatePicker'
import { externalLinks } from '../device/externalLinks'
import { fileStore } from '../device/fileStore'
import { haptics } from '../device/haptics'
import { imageCompressor } from '../device/imageCompressor'
import { location } from '../device/location'
import { photoPicker } from '../device/photoPicker'
import { printer } from '../device/printer'
import { secureStore } from '../device/secureStore'
import { sharing } from '../device/sharing'
import { sqliteDriver } from '../device/sqliteDriver'
import { NativeMapView } from '../map/NativeMapView'

export function createNativeServices(apiUrl: string | undefined): Services {
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the app was bundled. Set it to the server's URL.")

  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    appInfo: { version: Constants.expoConfig?.version ?? '' },
    appLifecycle,
    authBrowser,
    clock: { now: () => new Date() },
    crypto,
    externalLinks,
    fileStore,
    haptics,
    imageCompressor,
    keyValueStore: createKeyValueStore(),
    location,
    network: createNetwork(),
    photoPicker,
    printer,
    secureStore,
    sharing,
    sqlite: sqliteDriver,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    MapView: NativeMapView,
    RefreshControl
  }
}
