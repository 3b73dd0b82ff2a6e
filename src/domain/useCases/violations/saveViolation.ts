import { createFieldValueReader, getViolationId, MAX_LONG_TEXT_LENGTH, type FieldValue } from '@placard/core'

import { getLibraryItem, markLibraryItemRecent } from '@/database/queries/libraryItems'

import type { EditPayload } from '../../entities/edits'
import { checkOptionalDate, checkTextLength, createFieldValueEdit } from '../../entities/editValidation'
import { AppError } from '../../entities/errors'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export type SaveViolationInput = EditPayload<'save_violation'> & {
  inspectionId: string
  /** The violation's custom field values. Unchanged ones are not uploaded. */
  fieldValues?: { defId: string; value: FieldValue }[]
}

/** Records or updates the inspection's violation of a library item, and starts the inspection. */
export async function saveViolation(dependencies: EditDependencies, input: SaveViolationInput): Promise<void> {
  const { inspectionId, libraryItemId, fieldValues = [] } = input
  const payload = {
    libraryItemId,
    severity: input.severity,
    status: input.status,
    comment: checkTextLength('comment', input.comment.trim(), MAX_LONG_TEXT_LENGTH),
    correctiveAction: checkTextLength('correctiveAction', input.correctiveAction.trim(), MAX_LONG_TEXT_LENGTH),
    correctBy: checkOptionalDate('correctBy', input.correctBy),
    photoIds: [...new Set(input.photoIds)]
  }

  await editInspection(dependencies, inspectionId, async ({ inspection, settings, transaction, enqueueEdit }) => {
    const libraryItem = await getLibraryItem(transaction, libraryItemId)
    if (!libraryItem) throw new AppError('unknown_reference', `libraryItemId ${libraryItemId} is not in the library`)

    await enqueueEdit({ kind: 'save_violation', payload, libraryItem })
    await markLibraryItemRecent(transaction, libraryItemId)

    const recordId = getViolationId(inspectionId, libraryItemId)
    const readValue = createFieldValueReader(inspection.fieldValues)
    for (const { defId, value } of fieldValues) {
      if (value === readValue(defId, recordId)) continue
      await enqueueEdit(createFieldValueEdit(settings.fieldDefinitions, { defId, recordId, value }))
    }
  })
}
