import { getViolationId, hasReachedStatus, isReportEdit, type InspectionStatus } from '@placard/core'
import pick from 'lodash/pick'

import type { AuthoredEdit, Edit } from './edits'
import type { Inspection, Photo } from './records'

/** Returns `inspection` as the server will hold it once it has applied the edit. */
export function applyEdit(inspection: Inspection, authoredEdit: AuthoredEdit): Inspection {
  const signature = removesSignature(inspection, authoredEdit.edit) ? null : inspection.signature

  return { ...inspection, signature, ...getEditedProperties(inspection, authoredEdit) }
}

/** Returns the properties that the edit itself writes, which excludes the removal of a signature. */
export function getEditedProperties(
  inspection: Inspection,
  { edit, authorId, createdAt }: AuthoredEdit
): Partial<Inspection> {
  const { id: inspectionId, corrections, fieldValues, notes, photos, violations } = inspection

  switch (edit.kind) {
    case 'create_inspection':
      return {}
    case 'start_inspection':
      return advanceStatus(inspection, 'in_progress', { startedAt: edit.payload.startedAt })
    case 'complete_inspection':
      return advanceStatus(inspection, 'completed', { completedAt: edit.payload.completedAt })
    case 'submit_inspection':
      return advanceStatus(inspection, 'submitted', { submittedAt: createdAt, score: edit.payload.score })
    case 'reassign_inspection':
      return { status: 'reassigned' }
    case 'save_note': {
      const { noteId: id, ...content } = edit.payload
      return { notes: upsertRecord(notes, { id, inspectionId, authorId, ...content }, note => note.id === id) }
    }
    case 'delete_note':
      return { notes: notes.filter(note => note.id !== edit.payload.noteId) }
    case 'save_violation': {
      const id = getViolationId(inspectionId, edit.payload.libraryItemId)
      const violation = {
        id,
        inspectionId,
        ...pick(edit.libraryItem, 'code', 'title', 'category', 'points', 'citation', 'cersViolationType'),
        isRepeat: false,
        createdAt,
        // A recorded violation keeps the library text and points that it was recorded with.
        ...violations.find(candidate => candidate.id === id),
        ...edit.payload,
        photoIds: edit.payload.photoIds.filter(photoId => photos.some(photo => photo.id === photoId)),
        authorId
      }
      return { violations: upsertRecord(violations, violation, candidate => candidate.id === id) }
    }
    case 'delete_violation': {
      const id = getViolationId(inspectionId, edit.payload.libraryItemId)
      return {
        violations: violations.filter(violation => violation.id !== id),
        fieldValues: fieldValues.filter(record => record.recordId !== id)
      }
    }
    case 'set_field_value': {
      const { defId, recordId } = edit.payload
      return {
        fieldValues: upsertRecord(fieldValues, edit.payload, item => item.defId === defId && item.recordId === recordId)
      }
    }
    case 'upload_photo': {
      const { photoId: id, ...content } = edit.payload
      return { photos: upsertRecord(photos, { id, inspectionId, authorId, ...content }, photo => photo.id === id) }
    }
    case 'set_photo_caption':
    case 'set_photo_location': {
      const { photoId, ...content } = edit.payload
      return { photos: photos.map((photo): Photo => (photo.id === photoId ? { ...photo, ...content } : photo)) }
    }
    case 'delete_photo':
      return {
        photos: photos.filter(photo => photo.id !== edit.payload.photoId),
        violations: violations.map(violation => ({
          ...violation,
          photoIds: violation.photoIds.filter(photoId => photoId !== edit.payload.photoId)
        }))
      }
    case 'save_signature':
      return { signature: edit.payload }
    case 'delete_signature':
      return { signature: null }
    case 'save_correction': {
      const correction = { inspectionId, ...edit.payload }
      return { corrections: upsertRecord(corrections, correction, item => item.violationId === correction.violationId) }
    }
    case 'delete_correction':
      return { corrections: corrections.filter(correction => correction.violationId !== edit.payload.violationId) }
  }
}

export function removesSignature({ violations }: Pick<Inspection, 'violations'>, edit: Edit): boolean {
  const photoId = 'photoId' in edit.payload ? edit.payload.photoId : undefined

  return isReportEdit({
    kind: edit.kind,
    definition: edit.kind === 'set_field_value' ? edit.definition : undefined,
    isPhotoLinked: photoId !== undefined && violations.some(violation => violation.photoIds.includes(photoId))
  })
}

function advanceStatus(
  { status }: Inspection,
  targetStatus: InspectionStatus,
  properties: Partial<Inspection>
): Partial<Inspection> {
  return status !== 'reassigned' && hasReachedStatus(status, targetStatus)
    ? {}
    : { status: targetStatus, ...properties }
}

function upsertRecord<Item>(records: Item[], record: Item, isSameRecord: (candidate: Item) => boolean): Item[] {
  return records.some(isSameRecord)
    ? records.map(candidate => (isSameRecord(candidate) ? record : candidate))
    : [...records, record]
}
