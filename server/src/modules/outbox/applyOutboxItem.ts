import type { Dependencies } from '../../dependencies'
import type { AppUser } from '../auth/appUser'
import { reassignInspection } from '../inspections/changeInspection'
import { removeDeletedPhotoFiles } from '../photos/removeDeletedPhotoFiles'
import type { Edit, EditContext } from './editContext'
import { createUnscheduledInspection } from './edits/createUnscheduledInspection'
import { deleteCorrection, saveCorrection } from './edits/corrections'
import { deleteNote, saveNote } from './edits/notes'
import { deletePhoto, setPhotoCaption, setPhotoLocation } from './edits/photos'
import { setFieldValue } from './edits/setFieldValue'
import { deleteSignature, saveSignature } from './edits/signatures'
import { completeInspection, startInspection } from './edits/statusTransitions'
import { submitInspection } from './edits/submitInspection'
import { deleteViolation, saveViolation } from './edits/violations'
import { runEdit } from './runEdit'
import type { OutboxItem } from './schemas'

type EditItem = Exclude<OutboxItem, { kind: 'create_inspection' }>
type FieldEditItem = Exclude<EditItem, { payload: { assignmentId: string } }>

function getEditTarget({ payload }: EditItem): Edit['target'] {
  if ('assignmentId' in payload) return { assignmentId: payload.assignmentId }
  if ('noteId' in payload) return { recordKey: `note:${payload.noteId}` }
  if ('photoId' in payload) return { recordKey: `photo:${payload.photoId}` }
  if ('libraryItemId' in payload) return { recordKey: `violation:${payload.libraryItemId}` }
  if ('defId' in payload) return { recordKey: `value:${payload.defId}:${payload.recordId}` }
  if ('violationId' in payload) return { recordKey: `correction:${payload.violationId}` }
  return { recordKey: 'signature' }
}

function applyFieldEdit(context: EditContext, { kind, payload }: FieldEditItem): Promise<void> {
  switch (kind) {
    case 'save_note':
      return saveNote(context, payload)
    case 'delete_note':
      return deleteNote(context, payload)
    case 'save_violation':
      return saveViolation(context, payload)
    case 'delete_violation':
      return deleteViolation(context, payload)
    case 'set_field_value':
      return setFieldValue(context, payload)
    case 'set_photo_caption':
      return setPhotoCaption(context, payload)
    case 'set_photo_location':
      return setPhotoLocation(context, payload)
    case 'delete_photo':
      return deletePhoto(context, payload)
    case 'save_signature':
      return saveSignature(context, payload)
    case 'delete_signature':
      return deleteSignature(context)
    case 'save_correction':
      return saveCorrection(context, payload)
    case 'delete_correction':
      return deleteCorrection(context, payload)
  }
}

async function applyEdit(context: EditContext, item: EditItem): Promise<number> {
  switch (item.kind) {
    case 'start_inspection':
      return startInspection(context, item.payload)
    case 'complete_inspection':
      return completeInspection(context, item.payload)
    case 'submit_inspection':
      return submitInspection(context, item.payload)
    case 'reassign_inspection':
      // The item's id becomes the Assignment's, so that the phone knows it before the next download.
      return reassignInspection(context.transaction, context.inspection, { ...item.payload, id: item.id })
    default:
      await applyFieldEdit(context, item)
      return context.inspection.version + 1
  }
}

/** Returns the inspection's version after the item. Pass `baseVersion` as undefined to skip the version check. */
export async function applyOutboxItem(
  dependencies: Dependencies,
  user: AppUser,
  item: OutboxItem,
  baseVersion: number | undefined
): Promise<number> {
  if (item.kind === 'create_inspection') return createUnscheduledInspection(dependencies, user, item)

  const target = getEditTarget(item)
  const edit = { ...item, baseVersion, target, incrementsVersionOnLock: 'recordKey' in target }
  const version = await runEdit(dependencies, user, edit, context => applyEdit(context, item))
  // Only after the commit: a rollback would bring the row back without its file.
  if (item.kind === 'delete_photo') await removeDeletedPhotoFiles(dependencies, item.inspectionId, item.payload.photoId)
  return version
}
