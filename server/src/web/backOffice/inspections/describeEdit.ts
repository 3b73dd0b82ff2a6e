import { type FieldDefinition, formatFieldValue, SEVERITY_LABELS, VIOLATION_STATUS_LABELS } from '@placard/core'
import { z } from 'zod'
import type { EditRecord } from '../../../database/schema'
import type { ErrorCode } from '../../../errors'
import type { BackOfficeEdit } from '../../../modules/inspections/recordBackOfficeEdit'
import type { OutboxItem } from '../../../modules/outbox/schemas'
import { formatDate } from '../../components'

type EditKind = OutboxItem['kind'] | 'upload_photo' | BackOfficeEdit['kind']

const ACTION_LABELS: Record<string, string> = {
  create_inspection: 'Created the inspection',
  start_inspection: 'Started the inspection',
  complete_inspection: 'Completed the inspection',
  submit_inspection: 'Submitted the inspection',
  reassign_inspection: 'Reassigned the inspection',
  reschedule_inspection: 'Rescheduled the inspection',
  cancel_inspection: 'Cancelled the inspection',
  save_note: 'Saved a note',
  delete_note: 'Deleted a note',
  save_violation: 'Saved a violation',
  delete_violation: 'Removed a violation',
  set_field_value: 'Filled in a field',
  upload_photo: 'Added a photo',
  set_photo_caption: 'Changed a photo’s caption',
  set_photo_location: 'Added a photo’s location',
  delete_photo: 'Deleted a photo',
  save_signature: 'Recorded the signature',
  delete_signature: 'Removed the signature',
  save_correction: 'Marked an earlier violation corrected',
  delete_correction: 'Withdrew a correction'
} satisfies Record<EditKind, string>

const REFUSAL_REASONS: Record<string, string> = {
  forbidden: 'The inspection was not theirs to change.',
  version_conflict: 'The inspection had changed since their last sync.',
  assignment_changed: 'The inspection had been reassigned.',
  inspection_submitted: 'The inspection had already been submitted.',
  inspection_cancelled: 'The inspection had been cancelled.',
  edited_by_other_user: 'Someone else had changed the same record.',
  invalid_transition: 'The inspection’s status did not allow it.',
  inspection_incomplete: 'A required field or corrective action was missing.',
  score_mismatch: 'The score on the phone differed from the server’s.',
  invalid_assignee: 'The chosen inspector was not active.',
  unknown_reference: 'It referred to a record that no longer exists.',
  invalid_field_value: 'The answer did not fit the field.',
  invalid_correction: 'The earlier violation could not be marked corrected.',
  invalid_photo: 'The photo could not be read.',
  photo_limit_reached: 'The inspection already had the most photos allowed.'
} satisfies Partial<Record<ErrorCode, string>>

const optionalText = z.string().nullish().catch(null)

/** The readable parts of every kind's payload. */
const payloadSchema = z.object({
  libraryItemId: optionalText,
  toUserId: optionalText,
  defId: optionalText,
  value: z.union([z.string(), z.number(), z.boolean(), z.null()]).catch(null),
  status: optionalText,
  severity: optionalText,
  scheduledDate: optionalText,
  correctBy: optionalText,
  text: optionalText,
  comment: optionalText,
  correctiveAction: optionalText,
  caption: optionalText,
  reason: optionalText,
  signerName: optionalText
})

const FINDING_LABELS: Record<string, string> = { ...VIOLATION_STATUS_LABELS, ...SEVERITY_LABELS }

/** `namesById` holds the names of users and the titles of library items. */
export type EditLookups = { namesById: Map<string, string>; definitions: readonly FieldDefinition[] }

export type EditDescription = { action: string; details: string[]; refusalReason: string | undefined }

/** The details hold what the user entered, so that the content of a refused edit can be recovered. */
export function describeEdit(record: EditRecord, { namesById, definitions }: EditLookups): EditDescription {
  const payload = payloadSchema.parse(record.payload)
  const definition = definitions.find(candidate => candidate.id === payload.defId)
  const details = [
    payload.libraryItemId && namesById.get(payload.libraryItemId),
    payload.status && payload.severity && `${FINDING_LABELS[payload.status]} · ${FINDING_LABELS[payload.severity]}`,
    payload.toUserId && `To ${namesById.get(payload.toUserId) ?? 'an unknown inspector'}`,
    definition && `${definition.label}: ${formatFieldValue(definition, payload.value) || 'cleared'}`,
    payload.scheduledDate && `For ${formatDate(payload.scheduledDate)}`,
    payload.text,
    payload.comment,
    payload.correctiveAction && `Corrective action: ${payload.correctiveAction}`,
    payload.correctBy && `Due ${formatDate(payload.correctBy)}`,
    payload.caption,
    payload.reason,
    payload.signerName
  ]
  return {
    action: ACTION_LABELS[record.kind] ?? 'Changed the inspection',
    details: details.flatMap(detail => detail || []),
    refusalReason:
      record.outcome === 'refused'
        ? (REFUSAL_REASONS[record.errorCode ?? ''] ?? 'The server could not accept it.')
        : undefined
  }
}
