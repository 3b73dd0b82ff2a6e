import type { ImageCompressor } from '@/domain/ports/ImageCompressor'
import { encodeWithinPhotoLimits } from '@/infrastructure/device/encodeWithinPhotoLimits'

export async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri)

  return response.blob()
}

/** Opens the browser's file dialog, for both the camera and the gallery. */
export function chooseImages(maxCount: number): Promise<string[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1
    })
    input.addEventListener('change', () => resolve([...(input.files ?? [])].map(file => URL.createObjectURL(file))))
    input.addEventListener('cancel', () => resolve([]))
    input.click()
  })
}

export const fakeImageCompressor: ImageCompressor = {
  compressImage: async sourceUri => {
    const bitmap = await createImageBitmap(await fetchBlob(sourceUri))

    return encodeWithinPhotoLimits(bitmap, async ({ width, height }, quality) => {
      const canvas = new OffscreenCanvas(width, height)
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height)
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality })

      return { uri: URL.createObjectURL(blob), width, height, byteCount: blob.size }
    })
  }
}
