import { randomUUID } from 'node:crypto'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { MAX_IMPORT_BYTES } from '@placard/core'
import busboy from 'busboy'
import type { Context } from 'hono'
import { ApiError } from '../../errors'
import { type MediaStore, TEMPORARY_KEY_PREFIX } from '../../mediaStore'

const MAX_FIELD_COUNT = 20
const MAX_FIELD_BYTES = 10_000

/** These stream their body through `receiveUpload`, which has its own size limit. */
export const UPLOAD_PATHS = ['/admin/map/basemap', '/admin/import']

/** `key` is a temporary MediaStore key, whose file is deleted after a day unless the caller removes it first. */
export type UploadedFile = { key: string; fileName: string }

/** `file` is undefined when the user chose none. */
export type Upload = { values: Record<string, string>; file: UploadedFile | undefined }

function createSizeError(maxBytes: number): ApiError {
  return new ApiError('payload_too_large', `The upload exceeds the limit of ${maxBytes} bytes`)
}

/** Streams the first file of a multipart form to the media store, so that memory use does not grow with its size. */
export async function receiveUpload(
  context: Context,
  mediaStore: MediaStore,
  maxBytes = MAX_IMPORT_BYTES
): Promise<Upload> {
  const { body, headers } = context.req.raw
  const contentType = headers.get('Content-Type') ?? ''
  if (!body || !/^multipart\/form-data; ?boundary=([\w'+.-]+|"[^"\\]+")$/.test(contentType)) {
    throw new ApiError('invalid_request', 'Content-Type must be multipart/form-data with a boundary')
  }
  if (Number(headers.get('Content-Length')) > maxBytes + MAX_FIELD_COUNT * MAX_FIELD_BYTES)
    throw createSizeError(maxBytes)

  const upload: Upload = { values: {}, file: undefined }
  const key = `${TEMPORARY_KEY_PREFIX}/${randomUUID()}`
  let pendingWrite = Promise.resolve()
  const parser = busboy({
    headers: { 'content-type': contentType },
    defParamCharset: 'utf8',
    // busboy treats a file of exactly `fileSize` bytes as truncated.
    limits: { files: 1, fileSize: maxBytes + 1, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES }
  })
  parser.on('field', (name, value) => (upload.values[name] = value))
  parser.on('file', (_name, stream, { filename }) => {
    if (filename) upload.file = { key, fileName: filename }
    // `write` starts to read only after it has opened its file. An earlier stream error still rejects it.
    stream.on('error', () => {})
    pendingWrite = mediaStore.write(key, stream).then(() => {
      if (stream.truncated) throw createSizeError(maxBytes)
    })
    // The parser would otherwise wait forever for a failed write to drain its stream.
    pendingWrite.catch((error: Error) => parser.destroy(error))
  })

  try {
    await pipeline(Readable.from(body), parser)
    await pendingWrite
  } catch (error) {
    await Promise.allSettled([pendingWrite])
    await mediaStore.remove(key)
    // Only a file system error is the server's. The others come from a malformed or interrupted body.
    if (error instanceof ApiError || (error instanceof Error && 'syscall' in error)) throw error
    throw new ApiError('invalid_request', 'The multipart body is malformed or incomplete')
  }
  if (!upload.file) await mediaStore.remove(key)
  return upload
}
