import {
  findCompletionProblems,
  getNextStatus,
  hasReachedStatus,
  type InspectionFields,
  type InspectionStatus
} from '@placard/core'
import type { Inspection } from '../../../database/schema'
import { ApiError } from '../../../errors'
import { assertInspectionOpen, updateInspection } from '../../inspections/changeInspection'
import { loadInspectionFields } from '../../inspections/loadInspectionFields'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'

export function assertNextStatus(inspection: Inspection, targetStatus: InspectionStatus): void {
  assertInspectionOpen(inspection)
  if (getNextStatus(inspection.status) !== targetStatus) {
    throw new ApiError('invalid_transition', `Status ${inspection.status} cannot change to ${targetStatus}`)
  }
}

/** True when the transition has nothing to do. A cancelled inspection refuses it instead. */
export function isTransitionDone(inspection: Inspection, targetStatus: InspectionStatus): boolean {
  return !inspection.cancelledAt && hasReachedStatus(inspection.status, targetStatus)
}

export function assertComplete(fields: InspectionFields): void {
  const problems = findCompletionProblems(fields)
  if (problems.length === 0) return
  const names = problems.map(
    problem =>
      `${problem.kind === 'required_field' ? problem.definition.key : 'correctiveAction'} of ${problem.recordId}`
  )
  throw new ApiError('inspection_incomplete', `Missing: ${names.join(', ')}`)
}

/** A phone's clock can run ahead, and a report must not be dated in the future. */
function limitToNow({ dependencies }: EditContext, instant: string): Date {
  return new Date(Math.min(Date.parse(instant), dependencies.clock.now().getTime()))
}

export async function startInspection(
  context: EditContext,
  { startedAt }: OutboxPayload<'start_inspection'>
): Promise<number> {
  const { transaction, inspection } = context
  if (isTransitionDone(inspection, 'in_progress')) return inspection.version
  assertNextStatus(inspection, 'in_progress')
  return updateInspection(transaction, inspection, { status: 'in_progress', startedAt: limitToNow(context, startedAt) })
}

export async function completeInspection(
  context: EditContext,
  { completedAt }: OutboxPayload<'complete_inspection'>
): Promise<number> {
  const { transaction, inspection } = context
  if (isTransitionDone(inspection, 'completed')) return inspection.version
  assertNextStatus(inspection, 'completed')
  assertComplete(await loadInspectionFields(transaction, inspection))
  return updateInspection(transaction, inspection, {
    status: 'completed',
    completedAt: limitToNow(context, completedAt)
  })
}
