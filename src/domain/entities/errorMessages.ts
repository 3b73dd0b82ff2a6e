import { MAX_PHOTO_COUNT } from '@placard/core'

import { AppError, type ErrorCode } from './errors'

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.'

const MESSAGES_BY_ERROR_CODE: Record<ErrorCode, string> = {
  already_exists: 'The agency already has a different record of this.',
  area_too_large: 'Zoom in to see parcels',
  assignment_changed: 'The assignment changed after this phone last synced.',
  database_unavailable: 'The agency’s server is unavailable right now.',
  edited_by_other_user: 'The inspection was reassigned, and someone else has changed this since.',
  empty_text: 'Enter some text first.',
  first_sign_in_offline: 'Connection needed for first sign-in.',
  forbidden: 'You don’t have access to this inspection.',
  inspection_cancelled: 'The office cancelled this inspection.',
  inspection_incomplete: 'A required field or a corrective action is missing. The form may have changed.',
  inspection_not_on_phone: 'This inspection is no longer on this phone.',
  inspection_read_only: 'This inspection can no longer be changed on this phone.',
  inspection_submitted: 'This inspection has already been submitted.',
  internal_error: 'The agency’s server had a problem.',
  invalid_assignee: 'That inspector is no longer active in your agency.',
  invalid_correction: 'That violation can no longer be marked corrected on this inspection.',
  invalid_date: 'That date doesn’t exist.',
  invalid_field_value: 'This value doesn’t fit the field. The office may have changed the field.',
  invalid_file: 'The agency’s server couldn’t read this file.',
  invalid_grant: 'The sign-in took too long. Sign in again.',
  invalid_photo: 'The agency’s server couldn’t read this photo.',
  invalid_request: 'The agency’s server couldn’t read this. The app may need an update.',
  invalid_signature: 'The signature couldn’t be saved. Clear it and sign again.',
  invalid_transition: 'The inspection’s current status doesn’t allow this.',
  network_failure: 'The agency’s server couldn’t be reached.',
  non_api_response: 'This network didn’t reach the agency’s server. It may need a Wi-Fi login.',
  not_found: 'The agency no longer has this record.',
  payload_too_large: 'This is too large for the agency’s server.',
  photo_file_missing: 'The photo’s file is no longer on this phone.',
  photo_limit_reached: `This inspection already has ${MAX_PHOTO_COUNT} photos.`,
  rate_limited: 'The agency’s server is busy.',
  request_cancelled: 'The transfer was stopped.',
  score_mismatch: 'The agency’s score differs from the one this phone showed.',
  session_expired: 'Your session has expired. Sign in again to sync.',
  sign_in_failed: 'Sign-in didn’t finish. Try again.',
  sign_in_offline: 'Connection needed to sign in. You can keep working offline.',
  storage_low: 'This phone has less than 200 MB free. Free up space to add photos.',
  text_too_long: 'This text is too long. Shorten it and save again.',
  timeout: 'The connection timed out.',
  unauthenticated: 'The agency’s server didn’t recognize your sign-in.',
  unknown_reference: 'The office removed something that this change refers to.',
  unreadable_image: 'That picture couldn’t be opened. Try another one.',
  unsynced_changes: 'Some changes haven’t synced yet.',
  version_conflict: 'Someone else changed this inspection at the same time.'
}

export function getErrorCodeMessage(code: ErrorCode): string {
  // A newer server can send a code that this build does not know.
  return MESSAGES_BY_ERROR_CODE[code] ?? 'The agency’s server didn’t accept this.'
}

export function getErrorMessage(error: unknown): string {
  return error instanceof AppError ? getErrorCodeMessage(error.code) : UNKNOWN_ERROR_MESSAGE
}
