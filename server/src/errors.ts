import type { InspectionStatus } from '@placard/core'

/** Every error that the API returns. A code is stable: the app maps it to a sentence for the inspector. */
const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_grant: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  version_conflict: 409,
  payload_too_large: 413,
  assignment_changed: 422,
  inspection_submitted: 422,
  inspection_cancelled: 422,
  edited_by_other_user: 422,
  invalid_transition: 422,
  inspection_incomplete: 422,
  score_mismatch: 422,
  invalid_assignee: 422,
  unknown_reference: 422,
  invalid_field_value: 422,
  invalid_correction: 422,
  invalid_photo: 422,
  photo_limit_reached: 422,
  already_exists: 422,
  area_too_large: 422,
  invalid_file: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503
} as const

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE

export const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE) as [ErrorCode, ...ErrorCode[]]

export type InspectionState = {
  status: InspectionStatus
  assignedUserId: string
  assignmentId: string
  startedAt: string | null
  completedAt: string | null
  version: number
}

/** An expected failure. `message` names the parameter and its value, and never holds a user's free text. */
export class ApiError extends Error {
  readonly code: ErrorCode
  readonly status: (typeof STATUS_BY_ERROR_CODE)[ErrorCode]
  readonly inspection: InspectionState | undefined

  constructor(code: ErrorCode, message: string, inspection?: InspectionState) {
    super(message)
    this.code = code
    this.status = STATUS_BY_ERROR_CODE[code]
    this.inspection = inspection
  }

  toJSON(): { code: ErrorCode; message: string; inspection?: InspectionState } {
    return { code: this.code, message: this.message, inspection: this.inspection }
  }
}
