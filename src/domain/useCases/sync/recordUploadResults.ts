import groupBy from 'lodash/groupBy'

import type { Database } from '@/database/Database'
import { clearCursor, getSettings } from '@/database/queries/localState'
import { insertMessage } from '@/database/queries/messages'
import { deleteOutboxItems, listInspectionItems, updateUploadStatus } from '@/database/queries/outbox'
import { getServerCopy } from '@/database/queries/serverCopies'
import { getSite } from '@/database/queries/sites'

import { applyEdit } from '../../entities/applyEdit'
import { describeRefusedTransitions } from '../../entities/describeOutboxItem'
import { isStatusTransition } from '../../entities/edits'
import type { ErrorCode } from '../../entities/errors'
import type { Inspection } from '../../entities/records'
import type { UserDependencies } from '../dependencies'
import { rebuildInspection, removeInspection } from '../outbox/rebuildInspection'
import type { UploadResult } from './uploadItems'

type AppliedResult = Extract<UploadResult, { outcome: 'applied' }>
type UnappliedResult = Exclude<UploadResult, AppliedResult>

/** Writes the results of one request to the outbox and the inspections, in one transaction. */
export async function recordUploadResults(
  { clock, database }: Pick<UserDependencies, 'clock' | 'database'>,
  results: UploadResult[]
): Promise<void> {
  const now = clock.now().toISOString()

  await database.transaction(async transaction => {
    for (const [inspectionId, inspectionResults] of Object.entries(groupBy(results, 'item.inspectionId'))) {
      // The user may have discarded items while the request was in flight.
      const queuedIds = new Set((await listInspectionItems(transaction, inspectionId)).map(item => item.id))
      const queuedResults = inspectionResults.filter(result => queuedIds.has(result.item.id))
      if (queuedResults.length > 0) await recordInspectionResults(transaction, inspectionId, queuedResults, now)
    }
  })
}

async function recordInspectionResults(
  transaction: Database,
  inspectionId: string,
  results: UploadResult[],
  now: string
): Promise<void> {
  const serverCopy = await getServerCopy(transaction, inspectionId)
  const appliedResults = results.filter(result => result.outcome === 'applied')
  const unappliedResult = results.find(result => result.outcome !== 'applied')

  await deleteOutboxItems(
    transaction,
    appliedResults.map(result => result.item)
  )
  let inspection = appliedResults.reduce(confirmEdit, serverCopy.inspection)
  if (unappliedResult) inspection = await recordUnappliedResult(transaction, inspection, unappliedResult, now)

  const isReassigned = appliedResults.at(-1)?.item.edit.kind === 'reassign_inspection'
  if (isReassigned && (await getSettings(transaction)).user.role !== 'supervisor') {
    await removeInspection(transaction, serverCopy)
  } else {
    await rebuildInspection(transaction, { ...serverCopy, inspection })
  }
}

function confirmEdit(inspection: Inspection, { item, version }: AppliedResult): Inspection {
  // The server gives the new Assignment the id of the item.
  return item.edit.kind === 'reassign_inspection'
    ? { ...inspection, assignedUserId: item.edit.payload.toUserId, assignmentId: item.id, version }
    : { ...applyEdit(inspection, item), version }
}

/** Resolves to the server's copy, updated with what the response revealed about it. */
async function recordUnappliedResult(
  transaction: Database,
  inspection: Inspection,
  result: UnappliedResult,
  now: string
): Promise<Inspection> {
  const { item } = result

  switch (result.outcome) {
    case 'conflict':
      await updateUploadStatus(transaction, item.id, { errorCode: 'version_conflict', lastAttemptAt: null })
      return { ...inspection, version: result.version }
    case 'failed':
      await updateUploadStatus(transaction, item.id, {
        attemptCount: item.attemptCount + 1,
        lastAttemptAt: now,
        errorCode: result.error.code
      })
      return inspection
    case 'refused':
      if (isStatusTransition(item.edit)) {
        await undoTransitions(transaction, inspection, result.error.code, now)
        return { ...inspection, ...result.serverState }
      }
      await updateUploadStatus(transaction, item.id, { isRefused: true, errorCode: result.error.code })
      return inspection
  }
}

/** Replaces the inspection's queued transitions, of which the server refused the first, with a message. */
async function undoTransitions(
  transaction: Database,
  inspection: Inspection,
  errorCode: ErrorCode,
  now: string
): Promise<void> {
  const items = (await listInspectionItems(transaction, inspection.id)).filter(item => isStatusTransition(item.edit))
  const site = await getSite(transaction, inspection.siteId)
  const description = describeRefusedTransitions(
    items.map(item => item.edit),
    errorCode,
    site?.name ?? 'An inspection'
  )

  await deleteOutboxItems(transaction, items)
  await insertMessage(transaction, { ...description, inspectionId: inspection.id, createdAt: now })
  await clearCursor(transaction)
}
