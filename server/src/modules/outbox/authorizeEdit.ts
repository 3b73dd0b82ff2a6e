import { and, desc, eq, or } from 'drizzle-orm'
import { assignments, editRecords } from '../../database/schema'
import { ApiError } from '../../errors'
import { assertInspectionOpen } from '../inspections/changeInspection'
import type { Edit, EditContext } from './editContext'

export type SenderRole = 'assignee' | 'past_assignee' | 'supervisor' | 'unrelated'

export async function getSenderRole({ transaction, user, inspection }: EditContext): Promise<SenderRole> {
  if (inspection.assignedUserId === user.id) return 'assignee'
  const involvesUser = or(eq(assignments.toUserId, user.id), eq(assignments.fromUserId, user.id))
  if (await transaction.$count(assignments, and(eq(assignments.inspectionId, inspection.id), involvesUser)))
    return 'past_assignee'
  return user.role === 'supervisor' ? 'supervisor' : 'unrelated'
}

/** Gives the same answer for an inspection that does not exist, so that it reveals nothing. */
export function createForbiddenError(inspectionId: string): ApiError {
  return new ApiError('forbidden', `Inspection ${inspectionId} is not assigned to this user`)
}

/** A deletion counts as a write, so the edit records decide rather than the row. */
async function assertNoOtherLastWriter(
  { transaction, user, inspection }: EditContext,
  recordKey: string
): Promise<void> {
  const [lastWrite] = await transaction
    .select({ userId: editRecords.userId })
    .from(editRecords)
    .where(
      and(
        eq(editRecords.inspectionId, inspection.id),
        eq(editRecords.recordKey, recordKey),
        eq(editRecords.outcome, 'applied')
      )
    )
    .orderBy(desc(editRecords.id))
    .limit(1)
  if (lastWrite && lastWrite.userId !== user.id)
    throw new ApiError('edited_by_other_user', `Another user last wrote ${recordKey}`)
}

export async function authorizeEdit(
  context: EditContext,
  { kind, target }: Edit,
  senderRole: SenderRole
): Promise<void> {
  const { user, inspection } = context
  const isSupervisorReassignment = kind === 'reassign_inspection' && user.role === 'supervisor'
  if (senderRole === 'unrelated' || (senderRole === 'supervisor' && !isSupervisorReassignment))
    throw createForbiddenError(inspection.id)

  if ('recordKey' in target) {
    assertInspectionOpen(inspection)
    if (senderRole === 'past_assignee') await assertNoOtherLastWriter(context, target.recordKey)
    return
  }
  const mayChangeStatus = senderRole === 'assignee' || isSupervisorReassignment
  if (!mayChangeStatus || target.assignmentId !== inspection.assignmentId) {
    throw new ApiError(
      'assignment_changed',
      `assignmentId ${target.assignmentId} is not this user's current assignment`
    )
  }
}
