import type { components } from '@/types/api'

import type { InspectionState } from './records'

export type ServerErrorCode = components['schemas']['ErrorCode']

export type ErrorCode =
  | ServerErrorCode
  | 'network_failure'
  | 'timeout'
  | 'non_api_response'
  | 'request_cancelled'
  | 'session_expired'
  | 'first_sign_in_offline'
  | 'sign_in_offline'
  | 'sign_in_failed'
  | 'unsynced_changes'
  | 'inspection_not_on_phone'
  | 'inspection_read_only'
  | 'empty_text'
  | 'text_too_long'
  | 'invalid_date'
  | 'invalid_signature'
  | 'photo_file_missing'
  | 'storage_low'
  | 'unreadable_image'

/** An expected failure. `message` is for developers; `getErrorMessage` maps `code` to the user's sentence. */
export class AppError extends Error {
  readonly code: ErrorCode

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.name = 'AppError'
    this.code = code
  }
}

/** An error response that came from the API. */
export class ApiError extends AppError {
  readonly status: number
  /** The server's state of the inspection, on a conflict or refusal. */
  readonly inspection: InspectionState | undefined

  constructor(status: number, body: components['schemas']['ApiError']) {
    super(body.code, body.message)
    this.name = 'ApiError'
    this.status = status
    this.inspection = body.inspection
  }

  /** True when the server evaluated the request and declined it, so that repeating it unchanged is pointless. */
  get isRefusal(): boolean {
    return this.status < 500 && ![401, 409, 429].includes(this.status)
  }
}
