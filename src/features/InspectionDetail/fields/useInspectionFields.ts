import {
  computeFormulaResults,
  getFieldDefinitions,
  isScoreDefinition,
  type FieldDefinition,
  type FieldValue,
  type FormulaFieldResult,
  type InspectionFields
} from '@placard/core'
import { useFocusEffect } from 'expo-router'
import debounce from 'lodash/debounce'
import { useCallback, useEffect, useMemo } from 'react'

import { showToast } from '@/components/Toast'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import { getEditedFields, type EditedField, type FieldInputs } from '@/domain/entities/fieldInput'
import { getInspectionFields } from '@/domain/entities/inspectionRules'
import { saveFieldDraft } from '@/domain/useCases/drafts/saveFieldDraft'
import { useDraft } from '@/hooks/useDraft'
import { useLocalMutation } from '@/hooks/useLocalMutation'
import { useServices } from '@/services'

import type { InspectionProps } from '../InspectionLoader'

const TYPING_PAUSE_MS = 800

export type InspectionFieldsForm = {
  /** The stored values with the typed ones on top. */
  fields: InspectionFields
  inputs: FieldInputs
  editedFields: EditedField[]
  results: FormulaFieldResult[]
  setInput: (definition: FieldDefinition, input: FieldValue) => void
  /** Saves the pending input now, instead of after the typing pause. */
  saveInputs: (onSaved?: () => void) => void
}

/** Every keystroke reaches the formulas and the draft. It becomes an edit on a pause, on blur, or on leaving. */
export function useInspectionFields({ detail, isEditable }: InspectionProps): InspectionFieldsForm {
  const { id: inspectionId, status, score } = detail.inspection
  const { appLifecycle } = useServices()
  const { draft, setDraft, reloadDraft } = useDraft<FieldInputs>(DRAFT_KEYS.fields(inspectionId))
  const { mutateAsync } = useLocalMutation(saveFieldDraft)

  const save = useCallback(
    (onSaved?: () => void) =>
      void mutateAsync({ inspectionId }).then(onSaved, (error: unknown) => showToast(getErrorMessage(error), 'error')),
    [mutateAsync, inspectionId]
  )
  const saveAfterPause = useMemo(() => debounce(() => save(), TYPING_PAUSE_MS), [save])

  // This also saves a draft that was left when the app was killed.
  useEffect(() => {
    if (draft) saveAfterPause()
  }, [draft, saveAfterPause])

  useEffect(() => appLifecycle.subscribe(() => saveAfterPause.flush()), [appLifecycle, saveAfterPause])

  // A screen on top can open the same inspection and change a value, which the text typed here would then hide.
  useFocusEffect(
    useCallback(() => {
      reloadDraft()

      return () => saveAfterPause.flush()
    }, [reloadDraft, saveAfterPause])
  )

  const storedFields = getInspectionFields(detail)
  const inputs = (isEditable && draft) || {}
  const editedFields = getEditedFields(getFieldDefinitions(storedFields, 'inspection'), inspectionId, inputs)
  const fields = { ...storedFields, values: [...storedFields.values, ...editedFields] }
  const results = computeFormulaResults(fields).get(inspectionId) ?? []

  return {
    fields,
    inputs,
    editedFields,
    results: status === 'submitted' ? applyFrozenScore(results, score) : results,
    setInput: (definition, input) => setDraft(current => ({ ...current, [definition.id]: input })),
    saveInputs: onSaved => {
      saveAfterPause.cancel()
      save(onSaved)
    }
  }
}

/** A submitted inspection keeps its score when the agency later changes the formula. */
function applyFrozenScore(results: FormulaFieldResult[], score: number | null): FormulaFieldResult[] {
  return results.flatMap(({ definition, result }): FormulaFieldResult | [] => {
    if (!isScoreDefinition(definition)) return { definition, result }

    return score === null ? [] : { definition, result: { kind: 'value', value: score } }
  })
}
