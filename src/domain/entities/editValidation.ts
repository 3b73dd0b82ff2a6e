import { isCalendarDate, isValidFieldValue, type FieldDefinition, type FieldValue } from '@placard/core'

import type { Edit } from './edits'
import { AppError } from './errors'

export function checkTextLength(name: string, text: string, maxLength: number): string {
  if (text.length > maxLength) {
    throw new AppError('text_too_long', `${name} has ${text.length} characters; the limit is ${maxLength}`)
  }

  return text
}

/** Trims `text` and turns a blank one into null. */
export function checkOptionalText(name: string, text: string | null, maxLength: number): string | null {
  return checkTextLength(name, text?.trim() ?? '', maxLength) || null
}

export function checkOptionalDate(name: string, date: string | null): string | null {
  if (date !== null && !isCalendarDate(date)) throw new AppError('invalid_date', `${name} "${date}" is not a date`)

  return date
}

export function createFieldValueEdit(
  definitions: FieldDefinition[],
  payload: { defId: string; recordId: string; value: FieldValue }
): Edit {
  const definition = definitions.find(candidate => candidate.id === payload.defId)
  if (!definition || !isValidFieldValue(definition, payload.value)) {
    throw new AppError(
      'invalid_field_value',
      `The value for recordId ${payload.recordId} does not fit defId ${payload.defId}`
    )
  }

  return { kind: 'set_field_value', payload, definition }
}
