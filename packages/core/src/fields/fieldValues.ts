import { isCalendarDate } from '../calendarDates'
import { MAX_LONG_TEXT_LENGTH } from '../limits'
import type { FieldDefinition, FieldValue } from '../records'

/** `null` clears a field. A formula field takes no value. */
export function isValidFieldValue(definition: Pick<FieldDefinition, 'type' | 'choices'>, value: FieldValue): boolean {
  if (value === null) return definition.type !== 'formula'
  switch (definition.type) {
    case 'text':
      return typeof value === 'string' && value.length <= MAX_LONG_TEXT_LENGTH
    case 'number':
      return Number.isFinite(value)
    case 'date':
      return typeof value === 'string' && isCalendarDate(value)
    case 'bool':
      return typeof value === 'boolean'
    case 'choice':
      return typeof value === 'string' && (definition.choices ?? []).includes(value)
    case 'formula':
      return false
  }
}

/** `0` and `false` are filled. So is a value that a later change to its definition made invalid. */
export function isFieldValueFilled(value: FieldValue): boolean {
  return typeof value === 'string' ? value.trim() !== '' : value !== null
}

export function isFormulaInput(definition: Pick<FieldDefinition, 'type'>): boolean {
  return definition.type === 'number' || definition.type === 'bool'
}
