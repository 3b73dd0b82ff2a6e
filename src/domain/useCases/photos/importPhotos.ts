import { AppError } from '@/domain/entities/errors'
import type { ImageCompressor } from '@/domain/ports/ImageCompressor'
import type { Coordinates } from '@/domain/ports/LocationProvider'

import type { UserDependencies } from '../dependencies'
import { addPhoto } from './addPhoto'

export type ImportPhotosDependencies = UserDependencies & { imageCompressor: ImageCompressor }

export type ImportedPhotos = { photoIds: string[]; errors: unknown[] }

/** Compresses and adds each image. One that fails does not stop the others. */
export async function importPhotos(
  dependencies: ImportPhotosDependencies,
  { inspectionId, uris, coordinates }: { inspectionId: string; uris: string[]; coordinates: Coordinates | null }
): Promise<ImportedPhotos> {
  const imported: ImportedPhotos = { photoIds: [], errors: [] }

  // One at a time, because a decoded camera image takes about 50 MB of memory.
  for (const uri of uris) {
    try {
      const image = await dependencies.imageCompressor.compressImage(uri).catch((cause: unknown) => {
        throw new AppError('unreadable_image', `An image for inspectionId ${inspectionId} could not be decoded`, {
          cause
        })
      })
      const photoId = dependencies.crypto.createUuid()
      await addPhoto(dependencies, { inspectionId, photoId, sourceUri: image.uri, caption: null, coordinates })
      imported.photoIds.push(photoId)
    } catch (error) {
      imported.errors.push(error)
    }
  }

  return imported
}
