import type { KeyValueStore } from '@/domain/ports/KeyValueStore'
import type { LocationProvider } from '@/domain/ports/LocationProvider'
import type { PhotoPicker } from '@/domain/ports/PhotoPicker'
import type { SecureStore } from '@/domain/ports/SecureStore'
import type { Services } from '@/services'
import { convertBase64ToBase64Url } from '@/infrastructure/device/base64Url'

import type { FakeDevice, FakeDeviceState } from './fakeDevice'

type FakeDevicePorts = Pick<
  Services,
  | 'appInfo'
  | 'appLifecycle'
  | 'clock'
  | 'crypto'
  | 'externalLinks'
  | 'haptics'
  | 'location'
  | 'network'
  | 'photoPicker'
  | 'printer'
  | 'secureStore'
  | 'sharing'
>

type Options = {
  /** Holds the secure store's values. */
  secureStorage: KeyValueStore
  /** Supplies images when the device has no `nextImageUris`. */
  chooseImages: (maxCount: number) => Promise<string[]>
}

/** The fakes that Node and the browser preview share. They read their conditions from `device` and record to it. */
export function createFakeDevicePorts(device: FakeDevice, { secureStorage, chooseImages }: Options): FakeDevicePorts {
  const { getState, setState } = device
  const shareFile = async (uri: string) => setState({ sharedUris: [...getState().sharedUris, uri] })

  return {
    appInfo: { version: '1.0.0' },
    appLifecycle: {
      isInForeground: () => getState().isInForeground,
      subscribe: listener => subscribeToFlags(device, ['isInForeground'], () => listener(getState().isInForeground))
    },
    clock: { now: () => new Date(Date.now() + getState().clockOffsetMs) },
    crypto: { createUuid: () => crypto.randomUUID(), hashSha256 },
    externalLinks: {
      openUrl: async url => setState({ openedUrls: [...getState().openedUrls, url] }),
      openDirections: async destination =>
        setState({ openedDestinations: [...getState().openedDestinations, destination] }),
      openSettings: async () => setState({ settingsOpenCount: getState().settingsOpenCount + 1 })
    },
    haptics: { play: feedback => setState({ hapticFeedbacks: [...getState().hapticFeedbacks, feedback] }) },
    location: createFakeLocation(device),
    network: {
      isOnline: async () => getState().isOnline,
      isCellular: async () => getState().isCellular,
      subscribe: listener => subscribeToFlags(device, ['isOnline', 'isCellular'], () => listener(getState().isOnline))
    },
    photoPicker: createFakePhotoPicker(device, chooseImages),
    printer: {
      printHtml: async html => setState({ printedHtml: [...getState().printedHtml, html] }),
      createPdf: async (html, fileName) => {
        const uri = `file:///cache/${fileName}`
        setState({ createdPdfs: [...getState().createdPdfs, { uri, html }] })

        return uri
      }
    },
    secureStore: createFakeSecureStore(device, secureStorage),
    sharing: {
      sharePdf: shareFile,
      shareImage: shareFile,
      shareText: async text => setState({ sharedTexts: [...getState().sharedTexts, text] })
    }
  }
}

function subscribeToFlags(device: FakeDevice, flags: (keyof FakeDeviceState)[], listener: () => void): () => void {
  return device.subscribe((state, previousState) => {
    if (flags.some(flag => state[flag] !== previousState[flag])) listener()
  })
}

async function hashSha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))

  return convertBase64ToBase64Url(btoa(String.fromCharCode(...new Uint8Array(digest))))
}

function waitForever(): Promise<never> {
  return new Promise(() => {})
}

function createFakeLocation({ getState, setState }: FakeDevice): LocationProvider {
  const getPosition = () => (getState().locationPermission === 'granted' ? getState().position : null)

  return {
    getPermission: async () => getState().locationPermission,
    requestPermission: async () => {
      const { locationPermission, locationPromptAnswer } = getState()
      if (locationPermission === 'undetermined') setState({ locationPermission: locationPromptAnswer })

      return getState().locationPermission
    },
    getRecentPosition: async () => (getState().isPositionStalled ? null : getPosition()),
    getCurrentPosition: async () => (getState().isPositionStalled ? waitForever() : getPosition())
  }
}

function createFakePhotoPicker({ getState, setState }: FakeDevice, chooseImages: Options['chooseImages']): PhotoPicker {
  async function pickImages(maxCount: number): Promise<string[]> {
    const { isPickerStalled, nextImageUris } = getState()
    if (isPickerStalled) return waitForever()
    setState({ nextImageUris: [] })
    const uris = nextImageUris.length > 0 ? nextImageUris : await chooseImages(maxCount)

    return uris.slice(0, maxCount)
  }

  return {
    takePhoto: async () => {
      const { cameraPermission } = getState()
      if (cameraPermission !== 'granted') return { kind: 'denied', canAskAgain: cameraPermission === 'denied' }
      const [uri] = await pickImages(1)

      return uri ? { kind: 'captured', uri } : { kind: 'cancelled' }
    },
    pickFromGallery: pickImages,
    getPendingUris: async () => {
      const { pendingImageUris } = getState()
      setState({ pendingImageUris: [] })

      return pendingImageUris
    }
  }
}

function createFakeSecureStore(device: FakeDevice, storage: KeyValueStore): SecureStore {
  function getStorage(): KeyValueStore {
    if (device.getState().isSecureStoreFailing) throw new Error('The secure store is unavailable')

    return storage
  }

  return {
    getItem: async key => getStorage().getItem(`secure:${key}`),
    setItem: async (key, value) => getStorage().setItem(`secure:${key}`, value),
    removeItem: async key => getStorage().removeItem(`secure:${key}`)
  }
}
