import { sqliteDriver } from '@/infrastructure/device/sqliteDriver'
import type { Services } from '@/services'

import { createFakeDevicePorts } from '../../fakes/createFakeDevicePorts'
import { createFakeFileStore } from '../../fakes/createFakeFileStore'
import { BrowserMapView } from '../map/BrowserMapView'
import { chooseImages, fakeImageCompressor } from './browserImages'
import { createBrowserDevice } from './createBrowserDevice'
import { createFaultySqliteDriver } from './createFaultySqliteDriver'
import { fakeAuthBrowser } from './fakeAuthBrowser'
import { FakeDatePicker } from './FakeDatePicker'
import { FakeRefreshControl } from './FakeRefreshControl'
import { loadBrowserBlobStorage } from './loadBrowserBlobStorage'

export async function createPreviewServices(): Promise<Services> {
  const apiUrl = window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the preview with `npm run dev`.')

  const device = createBrowserDevice()
  window.fakeDevice = device

  return {
    ...createFakeDevicePorts(device, { secureStorage: localStorage, chooseImages }),
    apiUrl,
    authBrowser: fakeAuthBrowser,
    fileStore: createFakeFileStore(device, await loadBrowserBlobStorage()),
    imageCompressor: fakeImageCompressor,
    keyValueStore: localStorage,
    sqlite: createFaultySqliteDriver(sqliteDriver, device),
    DatePicker: FakeDatePicker,
    MapView: BrowserMapView,
    RefreshControl: FakeRefreshControl
  }
}
