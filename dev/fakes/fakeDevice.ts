import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Destination } from '@/domain/ports/ExternalLinks'
import type { HapticFeedback } from '@/domain/ports/Haptics'
import type { Coordinates, LocationPermission } from '@/domain/ports/LocationProvider'

/** The conditions that a test sets. In the preview they survive a reload. */
export type FakeDeviceSettings = {
  isOnline: boolean
  isCellular: boolean
  /** Added to the real time. */
  clockOffsetMs: number
  freeBytes: number
  isSecureStoreFailing: boolean
  cameraPermission: 'granted' | 'denied' | 'blocked'
  /** When true, the camera and the gallery never return, as when Android destroys the app behind them. */
  isPickerStalled: boolean
  pendingImageUris: string[]
  locationPermission: LocationPermission
  /** What `locationPermission` becomes when the app prompts for it. */
  locationPromptAnswer: LocationPermission
  position: Coordinates | null
  /** When true, there is no recent position and a fix never arrives. */
  isPositionStalled: boolean
  /** In the preview, a SQLite table whose reads never finish. */
  stalledTable: string | null
  /** In the preview, a SQLite table whose reads fail. */
  failingTable: string | null
}

/** What lasts for one launch: inputs that the app consumes, and a record of its output. */
type FakeDeviceSession = {
  isInForeground: boolean
  /** The result of the next camera or gallery call. */
  nextImageUris: string[]
  hapticFeedbacks: HapticFeedback[]
  openedUrls: string[]
  openedDestinations: Destination[]
  settingsOpenCount: number
  printedHtml: string[]
  createdPdfs: { uri: string; html: string }[]
  sharedUris: string[]
  sharedTexts: string[]
}

export type FakeDeviceState = FakeDeviceSettings & FakeDeviceSession

export type FakeDevice = StoreApi<FakeDeviceState>

export const DEFAULT_DEVICE_SETTINGS: FakeDeviceSettings = {
  isOnline: true,
  isCellular: false,
  clockOffsetMs: 0,
  freeBytes: 20_000_000_000,
  isSecureStoreFailing: false,
  cameraPermission: 'granted',
  isPickerStalled: false,
  pendingImageUris: [],
  locationPermission: 'granted',
  locationPromptAnswer: 'granted',
  position: { lat: 39.0459, lon: -121.7016 },
  isPositionStalled: false,
  stalledTable: null,
  failingTable: null
}

export function createFakeDevice(initialState: Partial<FakeDeviceState> = {}): FakeDevice {
  return createStore<FakeDeviceState>(() => ({
    ...DEFAULT_DEVICE_SETTINGS,
    isInForeground: true,
    nextImageUris: [],
    hapticFeedbacks: [],
    openedUrls: [],
    openedDestinations: [],
    settingsOpenCount: 0,
    printedHtml: [],
    createdPdfs: [],
    sharedUris: [],
    sharedTexts: [],
    ...initialState
  }))
}
