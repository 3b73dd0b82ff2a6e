import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat, type ImageResult, type SaveOptions } from 'expo-image-manipulator'

import type { ImageCompressor } from '@/domain/ports/ImageCompressor'

import { encodeWithinPhotoLimits, PRINT_ENCODING, scaleToFit, type ImageSize } from './encodeWithinPhotoLimits'

type SaveJpeg = (size: ImageSize, options: SaveOptions) => Promise<ImageResult>

export const imageCompressor: ImageCompressor = {
  compressImage: sourceUri =>
    withDecodedImage(sourceUri, (sourceSize, saveJpeg) =>
      encodeWithinPhotoLimits(sourceSize, async (size, quality) => {
        const { uri, width, height } = await saveJpeg(size, { compress: quality })

        return { uri, width, height, byteCount: new File(uri).size }
      })
    ),
  createPrintDataUri: sourceUri =>
    withDecodedImage(sourceUri, async (sourceSize, saveJpeg) => {
      const { maxEdgePixels, quality } = PRINT_ENCODING
      const { base64 } = await saveJpeg(scaleToFit(sourceSize, maxEdgePixels), { compress: quality, base64: true })

      return `data:image/jpeg;base64,${base64}`
    })
}

async function withDecodedImage<Result>(
  sourceUri: string,
  encode: (sourceSize: ImageSize, saveJpeg: SaveJpeg) => Promise<Result>
): Promise<Result> {
  const context = ImageManipulator.manipulate(sourceUri)
  // A decoded 48-megapixel photo takes about 190 MB of native memory, which the garbage collector frees too late.
  const nativeObjects: { release: () => void }[] = [context]

  try {
    // Decoding handles HEIC and applies the EXIF orientation, so this size is upright.
    const source = await context.renderAsync()
    nativeObjects.push(source)

    return await encode(source, async (size, options) => {
      const resized = await context.resize(size).renderAsync()
      nativeObjects.push(resized)

      return resized.saveAsync({ ...options, format: SaveFormat.JPEG })
    })
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release()
  }
}
