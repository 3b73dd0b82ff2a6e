import { createFieldValueReader, type FieldValue } from '@placard/core'

import { createFieldValueEdit } from '../../entities/editValidation'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export type SetFieldValueInput = { inspectionId: string; defId: string; value: FieldValue }

/** Sets one of the inspection's own fields and starts the inspection. `saveViolation` sets a violation's. */
export async function setFieldValue(
  dependencies: EditDependencies,
  { inspectionId, defId, value }: SetFieldValueInput
): Promise<void> {
  await editInspection(dependencies, inspectionId, async ({ inspection, settings, enqueueEdit }) => {
    if (value === createFieldValueReader(inspection.fieldValues)(defId, inspectionId)) return

    await enqueueEdit(createFieldValueEdit(settings.fieldDefinitions, { defId, recordId: inspectionId, value }))
  })
}
