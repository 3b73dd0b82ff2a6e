import {
  createFieldValueReader,
  type FieldDefinition,
  type FieldValueRecord,
  formatFieldValue,
  formatFormulaResult,
  type FormulaFieldResult
} from '@placard/core'

type FieldData = { definitions: readonly FieldDefinition[]; values: readonly FieldValueRecord[] }

/** The label and text of each answer and formula result of one record. Answers to inactive fields are included. */
export function describeFieldValues(
  { definitions, values }: FieldData,
  recordId: string,
  formulaResults: FormulaFieldResult[]
): [string, string][] {
  const readValue = createFieldValueReader(values)
  return definitions
    .toSorted((first, second) => first.sortIndex - second.sortIndex)
    .map((definition): [string, string] => {
      const result = formulaResults.find(field => field.definition.id === definition.id)?.result
      return [
        definition.label,
        result ? formatFormulaResult(result) : formatFieldValue(definition, readValue(definition.id, recordId))
      ]
    })
    .filter(([, text]) => text !== '')
}
