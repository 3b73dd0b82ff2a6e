import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult
} from 'expo-image-picker'

import type { PhotoPicker } from '@/domain/ports/PhotoPicker'

import { hasErrorCode } from './errorCodes'

// Quality 1 copies the file as it is, so that the image compressor is the only lossy step.
const OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 }

export const photoPicker: PhotoPicker = {
  takePhoto: async () => {
    const { granted, canAskAgain } = await requestCameraPermissionsAsync()
    if (!granted) return { kind: 'denied', canAskAgain }

    try {
      const [uri] = getUris(await launchCameraAsync(OPTIONS))

      return uri ? { kind: 'captured', uri } : { kind: 'cancelled' }
    } catch (error) {
      // On Android 9 and earlier, the camera also prompts for the storage permission.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { kind: 'denied', canAskAgain: false }
      throw error
    }
  },
  pickFromGallery: async maxCount => {
    // A `selectionLimit` of 0 means unlimited.
    if (maxCount < 1) return []

    return getUris(
      await launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: true, selectionLimit: maxCount })
    )
  },
  getPendingUris: async () => {
    const result = await getPendingResultAsync()

    return result && 'assets' in result ? getUris(result) : []
  }
}

function getUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map(asset => asset.uri)
}
