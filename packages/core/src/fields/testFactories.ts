import type { FieldDefinition } from '../records'
import type { FieldsViolation, InspectionFields } from './inspectionFields'

/** The id and the label default to `key`. */
export function buildDefinition(key: string, overrides: Partial<FieldDefinition> = {}): FieldDefinition {
  return {
    id: key,
    key,
    label: key,
    entity: 'inspection',
    type: overrides.formula ? 'formula' : 'number',
    choices: null,
    formula: null,
    required: false,
    isCers: false,
    isOnReport: false,
    inspectionTypeIds: [],
    sortIndex: 0,
    active: true,
    ...overrides
  }
}

export function buildViolation(overrides: Partial<FieldsViolation> = {}): FieldsViolation {
  return {
    id: 'violation',
    severity: 'major',
    status: 'out',
    points: 4,
    correctiveAction: 'Close the drum.',
    ...overrides
  }
}

export function buildFields(overrides: Partial<InspectionFields> = {}): InspectionFields {
  return {
    inspectionId: 'inspection',
    siteId: 'site',
    inspectionTypeId: 'food',
    definitions: [],
    values: [],
    violations: [],
    ...overrides
  }
}
