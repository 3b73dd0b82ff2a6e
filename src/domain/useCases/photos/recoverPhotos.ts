import { deleteDraft, getDraft } from '@/database/queries/drafts'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import { setPhotoLinks, type ViolationDraft } from '@/domain/entities/violationDraft'

import { updateDraft } from '../drafts/updateDraft'
import type { CaptureDependencies, PhotoTarget } from './capturePhotos'
import { importPhotos, type ImportedPhotos } from './importPhotos'

/** Adds the result of a picker that was open when Android destroyed the app. Resolves to null when there is none. */
export async function recoverPhotos(dependencies: CaptureDependencies): Promise<(PhotoTarget & ImportedPhotos) | null> {
  const { database, photoPicker } = dependencies
  const target = await getDraft<PhotoTarget>(database, DRAFT_KEYS.photoTarget)
  if (!target) return null

  const { inspectionId, libraryItemId } = target
  const uris = await photoPicker.getPendingUris()
  await deleteDraft(database, DRAFT_KEYS.photoTarget)
  if (uris.length === 0) return null

  const imported = await importPhotos(dependencies, { inspectionId, uris, coordinates: null })
  if (libraryItemId) {
    await updateDraft<ViolationDraft>(dependencies, {
      key: DRAFT_KEYS.violation(inspectionId, libraryItemId),
      update: draft => setPhotoLinks(draft ?? {}, imported.photoIds, true)
    })
  }

  return { ...target, ...imported }
}
