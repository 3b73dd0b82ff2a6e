import { isValidFieldValue, type FieldDefinition, type FieldValue, type FieldValueRecord } from '@placard/core'

/** What each edited control holds, by definition id. A number field holds its text as typed. */
export type FieldInputs = Record<string, FieldValue>

/** An input with an `error` has the value null, so that a number typed halfway is never stored. */
export type ParsedFieldInput = { value: FieldValue; error: string | null }

const MAX_DIGIT_COUNT = 15
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/
/** `1,500` is 1500 to one inspector and 1.5 to another, whose keypad has a decimal comma. */
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2},\d{3}$/

export function parseFieldInput(
  definition: Pick<FieldDefinition, 'type' | 'choices'>,
  input: FieldValue
): ParsedFieldInput {
  const value = typeof input === 'string' ? input.trim() || null : input
  if (definition.type === 'number' && typeof value === 'string') return parseNumber(value.replace('−', '-'))

  return isValidFieldValue(definition, value)
    ? { value, error: null }
    : { value: null, error: 'The office changed this field. Enter it again.' }
}

function parseNumber(text: string): ParsedFieldInput {
  const ungroupedNumber = Number(text.replace(/,/g, ''))
  const decimalNumber = Number(text.replace(',', '.'))

  if (text.replace(/\D/g, '').length > MAX_DIGIT_COUNT) {
    return { value: null, error: `Use at most ${MAX_DIGIT_COUNT} digits.` }
  }
  if (AMBIGUOUS_NUMBER.test(text))
    return { value: null, error: `Type ${ungroupedNumber} or ${decimalNumber}, without the comma.` }
  if (GROUPED_NUMBER.test(text)) return { value: ungroupedNumber, error: null }
  if (DECIMAL_NUMBER.test(text)) return { value: decimalNumber, error: null }

  return { value: null, error: 'Enter a number, such as 12 or 1.5.' }
}

export type EditedField = FieldValueRecord & ParsedFieldInput & { definition: FieldDefinition }

/** Parses the inputs of one record. An input whose definition is gone, or has become a formula, is ignored. */
export function getEditedFields(definitions: FieldDefinition[], recordId: string, inputs: FieldInputs): EditedField[] {
  return definitions.flatMap(definition => {
    const input = inputs[definition.id]
    if (input === undefined || definition.type === 'formula') return []

    return { definition, defId: definition.id, recordId, ...parseFieldInput(definition, input) }
  })
}
