import type { ImageCompressor } from '@/domain/ports/ImageCompressor'
import {
  encodeWithinPhotoLimits,
  PRINT_ENCODING,
  scaleToFit,
  type ImageSize
} from '@/infrastructure/device/encodeWithinPhotoLimits'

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

    return encodeWithinPhotoLimits(bitmap, async (size, quality) => {
      const blob = await fetchBlob(encodeDataUri(bitmap, size, quality))

      return { ...size, uri: URL.createObjectURL(blob), byteCount: blob.size }
    })
  },
  createPrintDataUri: async sourceUri => {
    const bitmap = await createImageBitmap(await fetchBlob(sourceUri))

    return encodeDataUri(bitmap, scaleToFit(bitmap, PRINT_ENCODING.maxEdgePixels), PRINT_ENCODING.quality)
  }
}

function encodeDataUri(bitmap: ImageBitmap, size: ImageSize, quality: number): string {
  const canvas = Object.assign(document.createElement('canvas'), size)
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height)

  return canvas.toDataURL('image/jpeg', quality)
}
