import { createHash } from 'node:crypto'

import { ImageManipulator } from 'expo-image-manipulator'
import sharp from 'sharp'

import { imageCompressor } from '../imageCompressor'

const mockFiles = new Map<string, Buffer>()
const unreleasedObjects = new Set<object>()

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' }
}))
jest.mock('expo-file-system', () => ({ File: jest.fn((uri: string) => ({ size: mockFiles.get(uri)?.length })) }))

function createNativeObject<Members extends object>(members: Members): Members {
  unreleasedObjects.add(members)

  return Object.assign(members, { release: () => unreleasedObjects.delete(members) })
}

/** Behaves as the native module does, with a real codec: decoding applies the EXIF orientation. */
function createMockContext(sourceUri: string): object {
  const pipeline = sharp(mockFiles.get(sourceUri)).autoOrient()
  const context: object = createNativeObject({
    resize: (size: { width: number; height: number }) => {
      pipeline.resize({ ...size, fit: 'fill' })

      return context
    },
    renderAsync: async () => {
      const { data, info } = await pipeline.clone().raw().toBuffer({ resolveWithObject: true })
      const size = { width: info.width, height: info.height }

      return createNativeObject({
        ...size,
        saveAsync: async ({ format, compress }: { format: 'jpeg'; compress: number }) => {
          const uri = `file:///cache/${mockFiles.size}`
          mockFiles.set(
            uri,
            await sharp(data, { raw: info })
              .toFormat(format, { quality: compress * 100 })
              .toBuffer()
          )

          return { uri, ...size, base64: mockFiles.get(uri)?.toString('base64') }
        }
      })
    }
  })

  return context
}

function createBlankImage(width: number, height: number): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } })
}

function compressBytes(bytes: Buffer): ReturnType<typeof imageCompressor.compressImage> {
  mockFiles.set('file:///cache/source', bytes)

  return imageCompressor.compressImage('file:///cache/source')
}

beforeEach(() => {
  mockFiles.clear()
  unreleasedObjects.clear()
  ;(ImageManipulator.manipulate as jest.Mock).mockImplementation(createMockContext)
})

describe('imageCompressor', () => {
  test.each([
    { width: 4032, height: 3024, expectedSize: { width: 2048, height: 1536 } },
    { width: 3024, height: 4032, expectedSize: { width: 1536, height: 2048 } },
    { width: 9000, height: 2, expectedSize: { width: 2048, height: 1 } },
    { width: 640, height: 480, expectedSize: { width: 640, height: 480 } }
  ])(
    'fits a $width x $height image within 2048 pixels without enlarging it',
    async ({ width, height, expectedSize }) => {
      expect(await compressBytes(await createBlankImage(width, height).jpeg().toBuffer())).toMatchObject(expectedSize)
    }
  )

  test('returns a portrait image for landscape pixels with EXIF orientation 6', async () => {
    const source = await createBlankImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer()

    expect(await compressBytes(source)).toMatchObject({ width: 1536, height: 2048 })
  })

  test('converts a small HEIF image to JPEG', async () => {
    const { uri } = await compressBytes(await createBlankImage(64, 48).heif({ compression: 'av1' }).toBuffer())

    expect(await sharp(mockFiles.get(uri)).metadata()).toMatchObject({ format: 'jpeg' })
  })

  test('brings an image of pure noise under 1.5 MB', async () => {
    const raw = { width: 2048, height: 2048, channels: 3 } as const
    const noise = createHash('shake128', { outputLength: 2048 * 2048 * 3 })
      .update('seed')
      .digest()

    const { byteCount } = await compressBytes(
      await sharp(noise, { raw }).threshold(128, { grayscale: false }).png({ compressionLevel: 0 }).toBuffer()
    )

    expect(byteCount).toBeLessThan(1_500_000)
  })

  test('creates an 800 pixel JPEG data URI for printing', async () => {
    mockFiles.set('file:///documents/a.jpg', await createBlankImage(2048, 1536).jpeg().toBuffer())

    const dataUri = await imageCompressor.createPrintDataUri('file:///documents/a.jpg')

    const bytes = Buffer.from(dataUri.replace('data:image/jpeg;base64,', ''), 'base64')
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 600 })
  })

  test('releases every native object', async () => {
    await compressBytes(await createBlankImage(64, 48).jpeg().toBuffer())

    expect(unreleasedObjects.size).toBe(0)
  })

  test('rejects a file that is not an image', async () => {
    await expect(compressBytes(Buffer.from('plain text'))).rejects.toMatchObject({
      message: expect.stringContaining('unsupported image format')
    })
  })
})
