import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import type { ImageCompressor } from '@/domain/ports/ImageCompressor'

import { encodeWithinPhotoLimits } from './encodeWithinPhotoLimits'

export const imageCompressor: ImageCompressor = {
  compressImage: async sourceUri => {
    const context = ImageManipulator.manipulate(sourceUri)
    // A decoded 48-megapixel photo takes about 190 MB of native memory, which the garbage collector frees too late.
    const nativeObjects: { release: () => void }[] = [context]

    try {
      // Decoding handles HEIC and applies the EXIF orientation, so this size is upright, unlike the picker's.
      const source = await context.renderAsync()
      nativeObjects.push(source)

      return await encodeWithinPhotoLimits(source, async (size, quality) => {
        const resized = await context.resize(size).renderAsync()
        nativeObjects.push(resized)
        const { uri, width, height } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })

        return { uri, width, height, byteCount: new File(uri).size }
      })
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release()
    }
  }
}
