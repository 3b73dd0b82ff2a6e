import { getCalendarDate } from '@placard/core'

import { getInspectionWithSite, saveInspections } from '@/database/queries/inspections'
import { getSettings } from '@/database/queries/localState'
import { insertOutboxItem } from '@/database/queries/outbox'
import { insertServerCopy, markServerCopiesOutdated } from '@/database/queries/serverCopies'
import { getSite } from '@/database/queries/sites'

import type { EditPayload } from '../../entities/edits'
import { AppError } from '../../entities/errors'
import type { EditDependencies } from '../dependencies'

export type CreateInspectionInput = { inspectionId: string } & Pick<
  EditPayload<'create_inspection'>,
  'siteId' | 'typeId' | 'purpose'
>

/** Creates an unscheduled visit for today, assigned to the user, at a site that is on the phone. */
export async function createInspection(
  { userId, clock, crypto, database }: EditDependencies,
  { inspectionId, siteId, typeId, purpose }: CreateInspectionInput
): Promise<void> {
  await database.transaction(async transaction => {
    if (await getInspectionWithSite(transaction, inspectionId)) return
    if (!(await getSite(transaction, siteId)))
      throw new AppError('not_found', `siteId ${siteId} is not in the database`)

    const { agency } = await getSettings(transaction)
    const now = clock.now()
    const createdAt = now.toISOString()
    const payload = {
      assignmentId: crypto.createUuid(),
      siteId,
      typeId,
      purpose,
      scheduledDate: getCalendarDate(now, agency.timeZone)
    }
    const inspection = {
      ...payload,
      id: inspectionId,
      assignedUserId: userId,
      status: 'assigned' as const,
      startedAt: null,
      completedAt: null,
      submittedAt: null,
      score: null,
      version: 0,
      updatedAt: createdAt,
      assignments: [],
      violations: [],
      notes: [],
      photos: [],
      fieldValues: [],
      reportFields: null,
      corrections: [],
      signature: null
    }

    await saveInspections(transaction, [inspection])
    await insertServerCopy(transaction, inspection)
    // The cursor does not know this inspection, so an incremental download could not report that it left the scope.
    await markServerCopiesOutdated(transaction, [inspectionId])
    await insertOutboxItem(transaction, {
      id: crypto.createUuid(),
      inspectionId,
      edit: { kind: 'create_inspection', payload },
      authorId: userId,
      createdAt
    })
  })
}
