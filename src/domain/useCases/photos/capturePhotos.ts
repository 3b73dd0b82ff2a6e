import { MAX_PHOTO_COUNT } from '@placard/core'

import { deleteDraft, saveDraft } from '@/database/queries/drafts'
import { getInspectionWithSite } from '@/database/queries/inspections'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import { AppError } from '@/domain/entities/errors'
import { MIN_FREE_BYTES } from '@/domain/entities/userFiles'
import type { LocationProvider } from '@/domain/ports/LocationProvider'
import type { PhotoPicker } from '@/domain/ports/PhotoPicker'

import { importPhotos, type ImportedPhotos, type ImportPhotosDependencies } from './importPhotos'

export type PhotoSource = 'camera' | 'gallery'

/** `libraryItemId` names the violation that is being edited, if any. */
export type PhotoTarget = { inspectionId: string; libraryItemId?: string }

export type CaptureDependencies = ImportPhotosDependencies & { location: LocationProvider; photoPicker: PhotoPicker }

export type CaptureResult = { kind: 'camera_denied' } | ({ kind: 'finished'; needsPosition: boolean } & ImportedPhotos)

/** Opens the camera or the gallery and adds the result. Limits are checked first, so that no picture is taken in vain. */
export async function capturePhotos(
  dependencies: CaptureDependencies,
  { source, ...target }: PhotoTarget & { source: PhotoSource }
): Promise<CaptureResult> {
  const { database, location, photoPicker } = dependencies
  const { inspectionId } = target
  const remainingCount = await checkPhotoCapacity(dependencies, inspectionId)

  // Android may destroy the app behind the picker. `recoverPhotos` then reads the target at the next launch.
  await saveDraft(database, DRAFT_KEYS.photoTarget, target)
  try {
    if (source === 'gallery') {
      // A gallery picture may have been taken anywhere, so it does not get the phone's position.
      const uris = await photoPicker.pickFromGallery(remainingCount)
      const imported = await importPhotos(dependencies, { inspectionId, uris, coordinates: null })

      return { kind: 'finished', needsPosition: false, ...imported }
    }

    const shot = await photoPicker.takePhoto()
    if (shot.kind === 'denied') return { kind: 'camera_denied' }
    const uris = shot.kind === 'captured' ? [shot.uri] : []
    const coordinates = await location.getRecentPosition()

    return {
      kind: 'finished',
      needsPosition: coordinates === null,
      ...(await importPhotos(dependencies, { inspectionId, uris, coordinates }))
    }
  } finally {
    await deleteDraft(database, DRAFT_KEYS.photoTarget)
  }
}

/** Resolves to the number of photos that the inspection can still take. */
async function checkPhotoCapacity({ database, fileStore }: CaptureDependencies, inspectionId: string): Promise<number> {
  const photoCount = (await getInspectionWithSite(database, inspectionId))?.inspection.photos.length ?? 0
  if (photoCount >= MAX_PHOTO_COUNT) {
    throw new AppError('photo_limit_reached', `inspectionId ${inspectionId} already has ${photoCount} photos`)
  }
  const freeBytes = await fileStore.getFreeBytes()
  if (freeBytes < MIN_FREE_BYTES) throw new AppError('storage_low', `freeBytes ${freeBytes} is under ${MIN_FREE_BYTES}`)

  return MAX_PHOTO_COUNT - photoCount
}
