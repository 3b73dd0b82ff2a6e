import type { FieldDefinition } from '../records'
import { computeFormulaResults } from './computeFormulaResults'

export type FormulaDraft = Pick<FieldDefinition, 'entity' | 'key' | 'inspectionTypeIds'> & { formula: string }

/** No definition is limited to this id, so only the fields of every inspection type apply to it. */
const ANY_INSPECTION_TYPE_ID = 'any'

/**
 * Returns why `draft` would show "Formula error" on one of its inspection types, or null.
 * `otherDefinitions` are the agency's definitions without the one being edited.
 */
export function findFormulaError(draft: FormulaDraft, otherDefinitions: readonly FieldDefinition[]): string | null {
  const definition: FieldDefinition = {
    ...draft,
    id: 'draft',
    label: draft.key,
    type: 'formula',
    choices: null,
    required: false,
    isCers: false,
    isOnReport: false,
    sortIndex: Number.MAX_SAFE_INTEGER,
    active: true
  }
  const inspectionTypeIds = draft.inspectionTypeIds.length > 0 ? draft.inspectionTypeIds : [ANY_INSPECTION_TYPE_ID]
  for (const inspectionTypeId of inspectionTypeIds) {
    const resultsByRecordId = computeFormulaResults({
      siteId: 'site',
      inspectionId: 'inspection',
      violations: [{ id: 'violation', severity: 'minor', status: 'out', points: 0, correctiveAction: '' }],
      inspectionTypeId,
      definitions: [...otherDefinitions, definition],
      values: []
    })
    const result = resultsByRecordId.get(draft.entity)?.find(candidate => candidate.definition === definition)?.result
    if (result?.kind === 'error') return result.message
  }
  return null
}
