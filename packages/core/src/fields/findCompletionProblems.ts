import type { FieldDefinition } from '../records'
import { isCitedViolation } from './evaluateNode'
import { isFieldValueFilled } from './fieldValues'
import { createFieldValueReader, getFieldDefinitions, type InspectionFields } from './inspectionFields'

/** `recordId` is the id of the inspection or of one of its violations. */
export type CompletionProblem =
  | { kind: 'required_field'; recordId: string; definition: FieldDefinition }
  | { kind: 'corrective_action'; recordId: string }

/** Lists what blocks Complete and Submit: the inspection's fields first, then each violation's. */
export function findCompletionProblems(fields: InspectionFields): CompletionProblem[] {
  const readValue = createFieldValueReader(fields.values)
  const findEmptyFields = (definitions: FieldDefinition[], recordId: string): CompletionProblem[] =>
    definitions
      .filter(definition => definition.required && definition.type !== 'formula')
      .filter(definition => !isFieldValueFilled(readValue(definition.id, recordId)))
      .map(definition => ({ kind: 'required_field', recordId, definition }))

  const problems = findEmptyFields(getFieldDefinitions(fields, 'inspection'), fields.inspectionId)
  const violationDefinitions = getFieldDefinitions(fields, 'violation')
  for (const violation of fields.violations.filter(isCitedViolation)) {
    if (violation.status === 'out' && !isFieldValueFilled(violation.correctiveAction)) {
      problems.push({ kind: 'corrective_action', recordId: violation.id })
    }
    problems.push(...findEmptyFields(violationDefinitions, violation.id))
  }
  return problems
}
