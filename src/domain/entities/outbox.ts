import { getViolationId } from '@placard/core'

import { removesSignature } from './applyEdit'
import type { AuthoredEdit } from './edits'
import type { ErrorCode } from './errors'
import type { Inspection } from './records'

/** The delay after the first, second and third failed attempt. */
const BACKOFF_DELAYS_MS = [30_000, 120_000, 600_000]
const MAX_BACKOFF_DELAY_MS = 3_600_000
const ERROR_ATTEMPT_COUNT = 5

export type OutboxItem = AuthoredEdit & {
  /** The idempotency key. For a photo upload it is the photo's id. */
  id: string
  /** The creation order, which the clock cannot give. */
  sequence: number
  inspectionId: string
  attemptCount: number
  lastAttemptAt: string | null
  errorCode: ErrorCode | null
  /** A refused item is sent again only on Retry. */
  isRefused: boolean
}

export type UploadStatus = Pick<OutboxItem, 'attemptCount' | 'lastAttemptAt' | 'errorCode' | 'isRefused'>

export type SyncState = 'synced' | 'pending' | 'conflict' | 'error'

export type PhotoUploadState = 'queued' | 'uploading' | 'uploaded' | 'failed'

/** The photo upload in progress. `fraction` runs from 0 to 1. */
export type ActiveUpload = { itemId: string; fraction: number }

/** Returns the state of a record or an inspection from its outbox items. */
export function getSyncState(items: UploadStatus[]): SyncState {
  if (items.some(item => item.isRefused || item.attemptCount >= ERROR_ATTEMPT_COUNT)) return 'error'
  if (items.some(item => item.errorCode === 'version_conflict')) return 'conflict'

  return items.length > 0 ? 'pending' : 'synced'
}

export function getPhotoUploadState(
  photo: { id: string; syncState: SyncState },
  activeUpload: ActiveUpload | null
): PhotoUploadState {
  if (activeUpload?.itemId === photo.id) return 'uploading'
  if (photo.syncState === 'error') return 'failed'

  return photo.syncState === 'synced' ? 'uploaded' : 'queued'
}

/** Returns the end of the item's backoff, or null when it has none. */
export function getNextAttemptAt({ attemptCount, lastAttemptAt, isRefused }: UploadStatus): Date | null {
  if (isRefused || lastAttemptAt === null) return null

  return new Date(Date.parse(lastAttemptAt) + (BACKOFF_DELAYS_MS[attemptCount - 1] ?? MAX_BACKOFF_DELAY_MS))
}

export function getRemainingBackoffMs(item: UploadStatus, now: Date): number {
  const nextAttemptAt = getNextAttemptAt(item)
  // A last attempt in the future means that the clock was set back. Waiting for it could take years.
  if (nextAttemptAt === null || Date.parse(item.lastAttemptAt ?? '') > now.getTime()) return 0

  return Math.max(nextAttemptAt.getTime() - now.getTime(), 0)
}

/** Returns the id of the record that the item writes. A field value's id starts with that of its parent record. */
export function getRecordId({ edit, inspectionId }: Pick<OutboxItem, 'edit' | 'inspectionId'>): string {
  switch (edit.kind) {
    case 'create_inspection':
    case 'start_inspection':
    case 'complete_inspection':
    case 'submit_inspection':
    case 'reassign_inspection':
      return 'status'
    case 'save_note':
    case 'delete_note':
      return edit.payload.noteId
    case 'save_violation':
    case 'delete_violation':
      return getViolationId(inspectionId, edit.payload.libraryItemId)
    case 'set_field_value':
      return `${edit.payload.recordId}/${edit.payload.defId}`
    case 'upload_photo':
    case 'set_photo_caption':
    case 'set_photo_location':
    case 'delete_photo':
      return edit.payload.photoId
    case 'save_signature':
    case 'delete_signature':
      return 'signature'
    case 'save_correction':
    case 'delete_correction':
      return edit.payload.violationId
  }
}

/**
 * Returns the later items that are discarded together with `item`: those for the same record, and those that would
 * finish or sign a report that no longer matches what the inspector saw.
 */
export function getDependentItems(
  item: OutboxItem,
  inspectionItems: OutboxItem[],
  inspection: Pick<Inspection, 'violations'>
): OutboxItem[] {
  const laterItems = inspectionItems.filter(candidate => candidate.sequence > item.sequence)
  if (item.edit.kind === 'create_inspection') return laterItems

  const recordId = getRecordId(item)
  const isLinkedPhotoUpload =
    item.edit.kind === 'upload_photo' && inspection.violations.some(violation => violation.photoIds.includes(recordId))
  const changesReport = isLinkedPhotoUpload || removesSignature(inspection, item.edit)

  return laterItems.filter(
    candidate =>
      getRecordId(candidate).startsWith(recordId) ||
      candidate.edit.kind === 'complete_inspection' ||
      candidate.edit.kind === 'submit_inspection' ||
      (candidate.edit.kind === 'save_signature' && changesReport)
  )
}
