import isEqual from 'lodash/isEqual'

import type { Database } from '@/database/Database'
import { getInspectionWithSite, saveInspections } from '@/database/queries/inspections'
import { getSettings } from '@/database/queries/localState'
import { insertOutboxItem } from '@/database/queries/outbox'
import { insertServerCopy } from '@/database/queries/serverCopies'

import { applyEdit, getEditedProperties } from '../../entities/applyEdit'
import type { Edit } from '../../entities/edits'
import { AppError } from '../../entities/errors'
import { canEditInspection, canReassignInspection } from '../../entities/inspectionRules'
import type { Inspection, Settings, Site } from '../../entities/records'
import type { EditDependencies } from '../dependencies'

export type EditContext = {
  /** The inspection before this call's edits. */
  inspection: Inspection
  site: Site
  settings: Settings
  now: string
  transaction: Database
  /** Applies `edit` and adds it to the outbox. An edit that changes nothing, such as a second tap, is ignored. */
  enqueueEdit: (edit: Edit) => Promise<void>
}

/** Runs `write` in one transaction, so that its edits and their outbox items commit together or not at all. */
export async function editInspection<Result>(
  { userId, clock, crypto, database }: EditDependencies,
  inspectionId: string,
  write: (context: EditContext) => Promise<Result>
): Promise<Result> {
  return database.transaction(async transaction => {
    const row = await getInspectionWithSite(transaction, inspectionId)
    if (!row) throw new AppError('inspection_not_on_phone', `inspectionId ${inspectionId} is not in the database`)

    const settings = await getSettings(transaction)
    const now = clock.now().toISOString()
    let inspection = row.inspection

    async function enqueue(edit: Edit): Promise<void> {
      const id = edit.kind === 'upload_photo' ? edit.payload.photoId : crypto.createUuid()
      const item = { id, inspectionId, edit, authorId: userId, createdAt: now }
      await insertOutboxItem(transaction, item)
      inspection = applyEdit(inspection, item)
    }

    async function enqueueEdit(edit: Edit): Promise<void> {
      const editedProperties = getEditedProperties(inspection, { edit, authorId: userId, createdAt: now })
      if (isEqual(inspection, { ...inspection, ...editedProperties })) return

      const isAllowed =
        edit.kind === 'reassign_inspection'
          ? canReassignInspection(inspection, settings.user)
          : canEditInspection(inspection, userId)
      if (!isAllowed) {
        throw new AppError(
          'inspection_read_only',
          `${edit.kind} is not allowed on inspectionId ${inspectionId} with status ${inspection.status}`
        )
      }

      if (inspection.status === 'assigned' && (edit.kind === 'save_violation' || edit.kind === 'set_field_value')) {
        await enqueue({ kind: 'start_inspection', payload: { assignmentId: inspection.assignmentId, startedAt: now } })
      }
      await enqueue(edit)
    }

    const result = await write({ ...row, settings, now, transaction, enqueueEdit })
    if (inspection !== row.inspection) {
      await insertServerCopy(transaction, row.inspection)
      await saveInspections(transaction, [inspection])
    }

    return result
  })
}
