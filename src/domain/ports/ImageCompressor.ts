export type CompressedImage = {
  /** A temporary JPEG file, upright and without EXIF metadata. */
  uri: string
  width: number
  height: number
  byteCount: number
}

export type ImageCompressor = {
  /** Fits the image within `MAX_PHOTO_EDGE_PIXELS` and `MAX_PHOTO_BYTES`. Rejects when `sourceUri` is not an image. */
  compressImage: (sourceUri: string) => Promise<CompressedImage>
  /** Resolves to a JPEG `data:` URI that is small enough to embed dozens in a printed page. */
  createPrintDataUri: (sourceUri: string) => Promise<string>
}
