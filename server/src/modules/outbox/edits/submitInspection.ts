import {
  computeScore,
  getCalendarDate,
  getPreviouslyCitedItemIds,
  getReportFields,
  isCitedViolation
} from '@placard/core'
import { eq } from 'drizzle-orm'
import { corrections, violations, type Violation } from '../../../database/schema'
import { isAnyOf } from '../../../database/sqlHelpers'
import { ApiError } from '../../../errors'
import { getAgency } from '../../agencies/agencies'
import { updateInspection } from '../../inspections/changeInspection'
import { closeViolation } from '../../inspections/closeViolation'
import { createInspections } from '../../inspections/createInspections'
import { loadInspectionFields } from '../../inspections/loadInspectionFields'
import { queueOwnerNotification } from '../../notifications/queueOwnerNotification'
import { loadSiteHistories } from '../../sites/loadSiteHistories'
import type { PastInspectionBody } from '../../sites/schemas'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'
import { assertComplete, assertNextStatus, isTransitionDone } from './statusTransitions'

async function markRepeats(
  { transaction, inspection }: EditContext,
  recorded: Violation[],
  history: PastInspectionBody[]
): Promise<void> {
  const citedItemIds = getPreviouslyCitedItemIds(inspection, history)
  const repeatIds = recorded
    .filter(violation => isCitedViolation(violation) && citedItemIds.has(violation.libraryItemId))
    .map(violation => violation.id)
  await transaction.update(violations).set({ isRepeat: true }).where(isAnyOf(violations.id, repeatIds))
}

/** Closes the earlier violations that the inspector marked corrected, or cited again and saw corrected on site. */
async function closeCorrectedViolations(
  { transaction, inspection }: EditContext,
  recorded: Violation[],
  history: PastInspectionBody[],
  inspectedOn: string
): Promise<void> {
  const marked = await transaction.select().from(corrections).where(eq(corrections.inspectionId, inspection.id))
  const correctedItemIds = new Set(
    recorded.filter(violation => violation.status === 'corrected_on_site').map(violation => violation.libraryItemId)
  )
  const correctedOnSite = history
    .flatMap(past => past.violations)
    .filter(
      violation => violation.status === 'out' && !violation.correctedOn && correctedItemIds.has(violation.libraryItemId)
    )
    .map(violation => ({ violationId: violation.id, correctedOn: inspectedOn }))

  for (const { violationId, correctedOn } of [...marked, ...correctedOnSite]) {
    await closeViolation(transaction, { violationId, correctedOn, source: 'observed' })
  }
}

async function createFollowUp({ transaction, inspection }: EditContext, scheduledDate: string): Promise<void> {
  const { id, agencyId, siteId, typeId, assignedUserId } = inspection
  await createInspections(
    transaction,
    [{ agencyId, siteId, typeId, assignedUserId, scheduledDate, purpose: 'follow_up', followUpOfId: id }],
    'manual'
  )
}

export async function submitInspection(
  context: EditContext,
  payload: OutboxPayload<'submit_inspection'>
): Promise<number> {
  const { dependencies, transaction, inspection } = context
  if (isTransitionDone(inspection, 'submitted')) return inspection.version
  assertNextStatus(inspection, 'submitted')

  const fields = await loadInspectionFields(transaction, inspection)
  assertComplete(fields)
  const score = computeScore(fields)
  if (score !== payload.score)
    throw new ApiError('score_mismatch', `score ${payload.score} differs from the server's ${score}`)

  const submittedAt = dependencies.clock.now()
  const agency = await getAgency(transaction, inspection.agencyId)
  const inspectedOn = getCalendarDate(inspection.startedAt ?? submittedAt, agency.timeZone)
  const histories = await loadSiteHistories(transaction, [inspection.siteId])
  const history = histories.get(inspection.siteId)?.filter(past => past.inspectedOn <= inspectedOn) ?? []
  await markRepeats(context, fields.violations, history)
  await closeCorrectedViolations(context, fields.violations, history, inspectedOn)
  if (payload.followUpDate) await createFollowUp(context, payload.followUpDate)

  const version = await updateInspection(transaction, inspection, {
    status: 'submitted',
    submittedAt,
    inspectedOn,
    score,
    reportFields: getReportFields(fields)
  })
  await queueOwnerNotification(dependencies, transaction, inspection)
  return version
}
