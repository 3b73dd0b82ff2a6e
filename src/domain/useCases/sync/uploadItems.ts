import uniqBy from 'lodash/uniqBy'

import type { VersionedOutboxItem } from '@/database/queries/outbox'

import type { ApiOutboxItem, PhotoUpload } from '../../entities/edits'
import { ApiError, AppError } from '../../entities/errors'
import type { ActiveUpload, OutboxItem } from '../../entities/outbox'
import type { InspectionState } from '../../entities/records'
import { getPhotoPath } from '../../entities/userFiles'
import type { UserDependencies } from '../dependencies'

export type UploadResult = { item: OutboxItem } & (
  | { outcome: 'applied'; version: number }
  | { outcome: 'conflict'; version: number }
  | { outcome: 'refused'; error: AppError; serverState: InspectionState | undefined }
  | { outcome: 'failed'; error: AppError }
)

type Dependencies = Pick<UserDependencies, 'userId' | 'api' | 'fileStore'>

/**
 * Sends `items` in one request. An item has no result when it was not evaluated, because an earlier item of its
 * inspection did not succeed. Rejects when the session has expired or closed, which is not an attempt.
 */
export async function uploadItems(
  dependencies: Dependencies,
  items: [VersionedOutboxItem, ...VersionedOutboxItem[]],
  onProgress: (upload: ActiveUpload) => void
): Promise<UploadResult[]> {
  const [firstItem] = items

  try {
    if (items.length > 1) return await sendBatch(dependencies, items)

    const version =
      firstItem.edit.kind === 'upload_photo'
        ? await sendPhoto(dependencies, firstItem, firstItem.edit.payload, onProgress)
        : (await dependencies.api.sendOutboxItem(toApiItem(firstItem))).version
    return [{ item: firstItem, outcome: 'applied', version }]
  } catch (error) {
    if (!(error instanceof AppError) || error.code === 'session_expired' || error.code === 'request_cancelled')
      throw error
    if (items.length === 1) return [classifyError(firstItem, error)]
    // A refusal of the whole batch does not say which item caused it.
    if (error instanceof ApiError && error.isRefusal) {
      return uploadItems(dependencies, [firstItem, ...items.slice(1, Math.ceil(items.length / 2))], onProgress)
    }

    return uniqBy(items, 'inspectionId').map(item => ({ item, outcome: 'failed', error }))
  }
}

async function sendBatch({ api }: Dependencies, items: VersionedOutboxItem[]): Promise<UploadResult[]> {
  const entries = await api.sendOutboxBatch(items.map(toApiItem))
  const entriesById = new Map(entries.map(entry => [entry.id, entry]))

  return items.flatMap((item): UploadResult[] => {
    const entry = entriesById.get(item.id)
    if (entry?.outcome === 'applied') return [{ item, outcome: 'applied', version: entry.version }]

    return entry?.outcome === 'failed' ? [classifyError(item, new ApiError(entry.status, entry.error))] : []
  })
}

/** Resolves to the inspection's version, which a photo does not change. */
async function sendPhoto(
  { userId, api, fileStore }: Dependencies,
  { id, inspectionId, baseVersion }: VersionedOutboxItem,
  photo: PhotoUpload,
  onProgress: (upload: ActiveUpload) => void
): Promise<number> {
  const path = getPhotoPath(userId, photo.photoId)
  if (!(await fileStore.exists(path))) throw new AppError('photo_file_missing', `path ${path} does not exist`)

  onProgress({ itemId: id, fraction: 0 })
  await api.uploadPhoto({ ...photo, inspectionId, path, onProgress: fraction => onProgress({ itemId: id, fraction }) })

  return baseVersion
}

function toApiItem({ id, inspectionId, baseVersion, edit }: VersionedOutboxItem): ApiOutboxItem {
  // TypeScript loses the pairing of `kind` and `payload` when they are read separately.
  return { id, inspectionId, baseVersion, kind: edit.kind, payload: edit.payload } as ApiOutboxItem
}

function classifyError(item: OutboxItem, error: AppError): UploadResult {
  if (error.code === 'photo_file_missing') return { item, outcome: 'refused', error, serverState: undefined }
  if (!(error instanceof ApiError)) return { item, outcome: 'failed', error }
  if (error.status === 409 && error.inspection) return { item, outcome: 'conflict', version: error.inspection.version }

  return error.isRefusal
    ? { item, outcome: 'refused', error, serverState: error.inspection }
    : { item, outcome: 'failed', error }
}
