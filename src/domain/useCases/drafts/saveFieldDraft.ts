import { getFieldDefinitions } from '@placard/core'

import { deleteDraft, getDraft, saveDraft } from '@/database/queries/drafts'
import { getInspectionDetail } from '@/database/queries/inspectionDetail'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import { getEditedFields, type FieldInputs } from '@/domain/entities/fieldInput'
import { canEditInspection, getInspectionFields } from '@/domain/entities/inspectionRules'

import type { EditDependencies } from '../dependencies'
import { setFieldValue } from '../fields/setFieldValue'

/** Turns the typed inputs of the Fields tab into edits. An invalid input empties its field and stays in the draft. */
export async function saveFieldDraft(
  dependencies: EditDependencies,
  { inspectionId }: { inspectionId: string }
): Promise<void> {
  const key = DRAFT_KEYS.fields(inspectionId)

  await dependencies.database.transaction(async database => {
    const inputs = await getDraft<FieldInputs>(database, key)
    const detail = inputs && (await getInspectionDetail(database, inspectionId))
    if (!detail || !canEditInspection(detail.inspection, dependencies.userId)) return

    const definitions = getFieldDefinitions(getInspectionFields(detail), 'inspection')
    const editedFields = getEditedFields(definitions, inspectionId, inputs)
    for (const { defId, value } of editedFields) {
      await setFieldValue({ ...dependencies, database }, { inspectionId, defId, value })
    }

    const invalidInputs = editedFields.filter(field => field.error).map(({ defId }) => [defId, inputs[defId]])
    await (invalidInputs.length > 0
      ? saveDraft(database, key, Object.fromEntries(invalidInputs))
      : deleteDraft(database, key))
  })
}
