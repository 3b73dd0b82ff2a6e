import type { FieldEntity } from '../enums'
import { appliesToInspectionType, type FieldDefinition, type FieldValue, type FieldValueRecord } from '../records'
import type { FormulaViolation } from './evaluateNode'

export type FieldsViolation = FormulaViolation & { id: string; correctiveAction: string }

/** `definitions` may be all of the agency's. `values` are those of the site, the inspection and its violations. */
export type InspectionFields = {
  inspectionId: string
  siteId: string
  inspectionTypeId: string
  definitions: readonly FieldDefinition[]
  values: readonly FieldValueRecord[]
  violations: readonly FieldsViolation[]
}

export type FieldValueReader = (defId: string, recordId: string) => FieldValue

/** Returns the active definitions of `entity` in display order. Without `inspectionTypeId`, those of every type. */
export function getFieldDefinitions(
  { definitions, inspectionTypeId }: { definitions: readonly FieldDefinition[]; inspectionTypeId?: string },
  entity: FieldEntity
): FieldDefinition[] {
  return definitions
    .filter(definition => definition.active && definition.entity === entity)
    .filter(definition => inspectionTypeId === undefined || appliesToInspectionType(definition, inspectionTypeId))
    .sort((left, right) => left.sortIndex - right.sortIndex)
}

/** Of two records for the same field, the later one wins. */
export function createFieldValueReader(values: readonly FieldValueRecord[]): FieldValueReader {
  const valuesByKey = new Map(values.map(record => [`${record.defId}/${record.recordId}`, record.value]))
  return (defId, recordId) => valuesByKey.get(`${defId}/${recordId}`) ?? null
}
