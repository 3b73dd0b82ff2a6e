import type { FieldEntity } from '../enums'
import type { FieldDefinition, ReportField } from '../records'
import { computeFormulaResults } from './computeFormulaResults'
import { formatFieldValue, formatFormulaResult } from './formatFields'
import { createFieldValueReader, getFieldDefinitions, type InspectionFields } from './inspectionFields'

/** The `isOnReport` fields of the site, the inspection and each violation. Empty fields and formula errors are omitted. */
export function getReportFields(fields: InspectionFields): ReportField[] {
  const readValue = createFieldValueReader(fields.values)
  const resultsByRecordId = computeFormulaResults(fields)

  function formatField(definition: FieldDefinition, recordId: string): string {
    if (definition.type !== 'formula') return formatFieldValue(definition, readValue(definition.id, recordId))
    const result = resultsByRecordId.get(recordId)?.find(candidate => candidate.definition === definition)?.result
    return result && result.kind !== 'error' ? formatFormulaResult(result) : ''
  }

  function getRecordFields(entity: FieldEntity, recordId: string): ReportField[] {
    return getFieldDefinitions(fields, entity)
      .filter(definition => definition.isOnReport)
      .map(definition => ({ recordId, label: definition.label, text: formatField(definition, recordId) }))
      .filter(field => field.text.trim() !== '')
  }

  return [
    ...getRecordFields('site', fields.siteId),
    ...getRecordFields('inspection', fields.inspectionId),
    ...fields.violations.flatMap(violation => getRecordFields('violation', violation.id))
  ]
}
