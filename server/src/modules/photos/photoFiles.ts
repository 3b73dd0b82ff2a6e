import { MAX_PHOTO_EDGE_PIXELS } from '@placard/core'
import type { Context } from 'hono'
import sharp from 'sharp'
import { ApiError } from '../../errors'
import type { MediaStore } from '../../mediaStore'

const THUMBNAIL_EDGE_PIXELS = 480
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp']

/** Upright JPEG files with no metadata, and so with no coordinates. */
export type PhotoFiles = { full: Uint8Array; thumbnail: Uint8Array }

export function getPhotoKey(inspectionId: string, photoId: string): string {
  return `photos/${inspectionId}/${photoId}.jpg`
}

export function getThumbnailKey(photoKey: string): string {
  return photoKey.replace(/\.jpg$/, '.thumbnail.jpg')
}

function encodeJpeg(bytes: Uint8Array, edgePixels: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true })
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
}

function rejectImage(): never {
  throw new ApiError(
    'invalid_photo',
    `file is not a readable image in one of the formats ${ACCEPTED_FORMATS.join(', ')}`
  )
}

/** Throws `invalid_photo` unless `bytes` is a whole image of at most `maxSourceEdgePixels` on its long edge. */
export async function createPhotoFiles(bytes: Uint8Array, maxSourceEdgePixels: number): Promise<PhotoFiles> {
  if (bytes.length === 0) rejectImage()
  const { format, width, height, exif, xmp, iptc } = await sharp(bytes).metadata().catch(rejectImage)
  if (!ACCEPTED_FORMATS.includes(format)) rejectImage()
  const edgePixels = Math.max(width, height)
  if (edgePixels > maxSourceEdgePixels)
    throw new ApiError('invalid_photo', `file has a long edge of ${edgePixels} px; the limit is ${maxSourceEdgePixels}`)

  // Evidence is not compressed a second time without need.
  const isReady = format === 'jpeg' && edgePixels <= MAX_PHOTO_EDGE_PIXELS && !exif && !xmp && !iptc
  return {
    full: isReady ? bytes : await encodeJpeg(bytes, MAX_PHOTO_EDGE_PIXELS).catch(rejectImage),
    thumbnail: await encodeJpeg(bytes, THUMBNAIL_EDGE_PIXELS).catch(rejectImage)
  }
}

export async function writePhotoFiles(mediaStore: MediaStore, photoKey: string, files: PhotoFiles): Promise<void> {
  await Promise.all([
    mediaStore.write(photoKey, files.full),
    mediaStore.write(getThumbnailKey(photoKey), files.thumbnail)
  ])
}

export async function removePhotoFiles(mediaStore: MediaStore, photoKey: string): Promise<void> {
  await Promise.all([mediaStore.remove(photoKey), mediaStore.remove(getThumbnailKey(photoKey))])
}

/** The caller has authorized the request. */
export async function sendPhotoFile(context: Context, mediaStore: MediaStore, key: string): Promise<Response> {
  return context.body(await mediaStore.read(key), 200, {
    'Content-Type': 'image/jpeg',
    'Cache-Control': 'no-store'
  })
}
