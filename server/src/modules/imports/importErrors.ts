import { ApiError } from '../../errors'

// The administrator reads both kinds of message as they are.

/** Rejects one row. The import continues. */
export class RowError extends Error {}

/** Fails the whole import. */
export function createFileError(message: string): ApiError {
  return new ApiError('invalid_file', message)
}

const MAX_QUOTED_LENGTH = 60

export function quoteValue(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…` : text}”`
}
