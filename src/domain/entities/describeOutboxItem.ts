import { formatFieldValue, SEVERITY_LABELS, VIOLATION_STATUS_LABELS } from '@placard/core'

import type { Edit } from './edits'
import { getErrorCodeMessage } from './errorMessages'
import type { ErrorCode } from './errors'
import type { UploadStatus } from './outbox'

const EDIT_TITLES: Record<Edit['kind'], string> = {
  create_inspection: 'Unscheduled visit',
  start_inspection: 'Start',
  complete_inspection: 'Complete',
  submit_inspection: 'Submit',
  reassign_inspection: 'Reassignment',
  save_note: 'Note',
  delete_note: 'Note deleted',
  save_violation: 'Violation',
  delete_violation: 'Violation deleted',
  set_field_value: 'Field',
  upload_photo: 'Photo',
  set_photo_caption: 'Photo caption',
  set_photo_location: 'Photo location',
  delete_photo: 'Photo deleted',
  save_signature: 'Signature',
  delete_signature: 'Signature removed',
  save_correction: 'Marked corrected',
  delete_correction: 'Correction undone'
}

export function getEditTitle(edit: Edit): string {
  return EDIT_TITLES[edit.kind]
}

/** Returns what the inspector entered, as text to read or share. It is empty when the title says everything. */
export function getEditContent(edit: Edit): string {
  switch (edit.kind) {
    case 'save_note':
      return edit.payload.text
    case 'save_violation': {
      const { comment, correctBy, correctiveAction, severity, status } = edit.payload
      return joinLines([
        `${edit.libraryItem.code} ${edit.libraryItem.title}`,
        `${SEVERITY_LABELS[severity]} · ${VIOLATION_STATUS_LABELS[status]}`,
        comment && `Comment: ${comment}`,
        correctiveAction && `Corrective action: ${correctiveAction}`,
        correctBy && `Due: ${formatDate(correctBy)}`
      ])
    }
    case 'delete_violation':
    case 'delete_correction':
      return edit.violationTitle
    case 'save_correction':
      return joinLines([edit.violationTitle, `Corrected: ${formatDate(edit.payload.correctedOn)}`])
    case 'set_field_value':
      return `${edit.definition.label}: ${formatFieldValue(edit.definition, edit.payload.value) || 'Cleared'}`
    case 'upload_photo':
    case 'set_photo_caption':
      return edit.payload.caption ?? ''
    case 'set_photo_location':
      return `${edit.payload.lat}, ${edit.payload.lon}`
    case 'save_signature': {
      const { outcome, signerName, signerTitle } = edit.payload
      return joinLines([outcome === 'signed' ? 'Signed' : 'Declined to sign', signerName, signerTitle])
    }
    case 'reassign_inspection':
      return joinLines([`To ${edit.toUserName}`, edit.payload.reason])
    default:
      return ''
  }
}

/** Says why the item has not been uploaded and where the work is. Null before any failure. */
export function describeUploadFailure({ attemptCount, errorCode, isRefused }: UploadStatus): string | null {
  if (errorCode === null) return null

  const reason = getErrorCodeMessage(errorCode)
  if (errorCode === 'photo_file_missing') return `${reason} Discard it to send the rest of this inspection.`
  if (isRefused) return `${reason} Your change wasn’t accepted. It stays on this phone until you retry or discard it.`
  if (errorCode === 'version_conflict') return `${reason} Your change will be sent again.`

  return `${reason} ${attemptCount > 1 ? `Tried ${attemptCount} times. ` : ''}Your change is safe on this phone.`
}

/** `undoneTransitions` are the refused transition and those that were queued after it. */
export function describeRefusedTransitions(
  undoneTransitions: Edit[],
  errorCode: ErrorCode,
  siteName: string
): { title: string; text: string } {
  const [refusedTransition] = undoneTransitions
  const reason = getErrorCodeMessage(errorCode)

  if (refusedTransition?.kind === 'reassign_inspection') {
    return {
      title: `${siteName} wasn’t reassigned to ${refusedTransition.toUserName}`,
      text: `${reason} ${errorCode === 'invalid_assignee' ? 'The previous assignment is restored.' : 'Your reassignment was undone.'}`
    }
  }

  const titles = undoneTransitions.map(getEditTitle)
  const undoneSteps =
    titles.length > 1 ? `${titles.slice(0, -1).join(', ')} and ${titles.at(-1)} were` : `${titles[0]} was`
  const needsReview = errorCode === 'score_mismatch' || errorCode === 'inspection_incomplete'
  const outcome = needsReview
    ? 'Your findings are kept. Review the inspection, then try again.'
    : 'Any notes, photos or findings that the agency didn’t accept are on the Sync tab.'

  return {
    title: `${titles[0]} wasn’t accepted for ${siteName}`,
    text: `${reason} ${undoneSteps} undone. ${outcome}`
  }
}

function formatDate(calendarDate: string): string {
  return formatFieldValue({ type: 'date' }, calendarDate)
}

function joinLines(lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n')
}
