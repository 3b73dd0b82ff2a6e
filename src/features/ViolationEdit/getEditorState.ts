import {
  computeFormulaResults,
  createFieldValueReader,
  findCompletionProblems,
  getFieldDefinitions,
  getViolationId,
  type CompletionProblem,
  type FieldDefinition,
  type FormulaFieldResult,
  type InspectionFields
} from '@placard/core'
import isEqual from 'lodash/isEqual'

import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import { getEditedFields, type EditedField } from '@/domain/entities/fieldInput'
import { getInspectionFields } from '@/domain/entities/inspectionRules'
import type { LibraryItem, Violation } from '@/domain/entities/records'
import { getViolationForm, type ViolationDraft, type ViolationForm } from '@/domain/entities/violationDraft'
import { getOpenViolations } from '@/domain/entities/violationHistory'
import type { EditorMode } from '@/features/InspectionDetail/routes'

export type EditorInput = {
  detail: InspectionDetail
  libraryItem: LibraryItem
  mode: EditorMode | undefined
  draft: ViolationDraft
}

export type EditorState = {
  violationId: string
  recorded: Violation | undefined
  form: ViolationForm
  /** The inspection's fields as they would be after Save. */
  fields: InspectionFields
  inputDefinitions: FieldDefinition[]
  editedFields: EditedField[]
  results: FormulaFieldResult[]
  problems: CompletionProblem[]
  isDirty: boolean
}

export function getEditorState({ detail, libraryItem, mode, draft }: EditorInput, today: string): EditorState {
  const { inspection, site } = detail
  const violationId = getViolationId(inspection.id, libraryItem.id)
  const recorded = inspection.violations.find(({ id }) => id === violationId)
  const carriedOver =
    mode === 'cite_again'
      ? getOpenViolations(site.history).find(open => open.libraryItemId === libraryItem.id)
      : undefined
  const source = { libraryItem, recorded, carriedOver, photoIds: inspection.photos.map(({ id }) => id), today }
  const form = getViolationForm(source, draft)

  const storedFields = getInspectionFields(detail)
  const readStoredValue = createFieldValueReader(storedFields.values)
  const inputDefinitions = getFieldDefinitions(storedFields, 'violation').filter(({ type }) => type !== 'formula')
  const editedFields = getEditedFields(inputDefinitions, violationId, draft.fieldInputs ?? {})
  const fields = {
    ...storedFields,
    values: [...storedFields.values, ...editedFields],
    violations: [
      { ...form, id: violationId, points: (recorded ?? libraryItem).points },
      ...inspection.violations.filter(violation => violation !== recorded)
    ]
  }

  return {
    violationId,
    recorded,
    form,
    fields,
    inputDefinitions,
    editedFields,
    results: computeFormulaResults(fields).get(violationId) ?? [],
    problems: mode === 'fix' ? findCompletionProblems(fields) : [],
    isDirty:
      !isEqual(form, getViolationForm(source, {})) ||
      editedFields.some(({ defId, value, error }) => error !== null || value !== readStoredValue(defId, violationId))
  }
}
