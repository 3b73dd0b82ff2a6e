import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '@placard/core'

import type { CompressedImage } from '@/domain/ports/ImageCompressor'

export type ImageSize = { width: number; height: number }

export const PRINT_ENCODING = { maxEdgePixels: 800, quality: 0.7 }

/** Ordered from best to smallest. The last one holds even an image of pure noise under `MAX_PHOTO_BYTES`. */
const ENCODINGS = [
  { maxEdgePixels: MAX_PHOTO_EDGE_PIXELS, quality: 0.8 },
  { maxEdgePixels: MAX_PHOTO_EDGE_PIXELS, quality: 0.6 },
  { maxEdgePixels: MAX_PHOTO_EDGE_PIXELS, quality: 0.4 },
  { maxEdgePixels: 1280, quality: 0.4 }
]

/** Returns the best encoding that is within the photo limits. `sourceSize` is the upright size; it is never enlarged. */
export async function encodeWithinPhotoLimits(
  sourceSize: ImageSize,
  encodeJpeg: (size: ImageSize, quality: number) => Promise<CompressedImage>
): Promise<CompressedImage> {
  for (const { maxEdgePixels, quality } of ENCODINGS) {
    const image = await encodeJpeg(scaleToFit(sourceSize, maxEdgePixels), quality)
    if (image.byteCount < MAX_PHOTO_BYTES) return image
  }

  throw new Error(
    `A ${sourceSize.width}x${sourceSize.height} image could not be encoded under ${MAX_PHOTO_BYTES} bytes`
  )
}

export function scaleToFit({ width, height }: ImageSize, maxEdgePixels: number): ImageSize {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height))

  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) }
}
