import {
  createFieldValueReader,
  type FieldDefinition,
  type FieldValueRecord,
  formatFieldValue,
  formatFormulaResult,
  type FormulaFieldResult
} from '@placard/core'

type RecordFields = {
  recordId: string
  /** The fields to list even without a value. */
  applicableDefinitions: FieldDefinition[]
  definitions: readonly FieldDefinition[]
  values: readonly FieldValueRecord[]
  formulaResults: FormulaFieldResult[]
}

/** The label and text of each field of one record, followed by the answers it still holds for inactive fields. */
export function describeFieldValues({
  recordId,
  applicableDefinitions,
  definitions,
  values,
  formulaResults
}: RecordFields): [string, string][] {
  const readValue = createFieldValueReader(values)
  const answeredDefinitions = definitions.filter(definition => readValue(definition.id, recordId) !== null)
  return [...new Set([...applicableDefinitions, ...answeredDefinitions])].map(definition => {
    const result = formulaResults.find(field => field.definition.id === definition.id)?.result
    const text = result ? formatFormulaResult(result) : formatFieldValue(definition, readValue(definition.id, recordId))
    return [definition.label, text || 'Not filled in']
  })
}
