import { canReassign } from '@placard/core'
import { and, eq, sql } from 'drizzle-orm'
import { definePreparedQuery, type Transaction } from '../../database/connection'
import { assignments, inspections, users, type Inspection } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import { ApiError } from '../../errors'
import { isAppUser } from '../auth/appUser'

const isRequestedInspection = and(
  eq(inspections.id, sql.placeholder('inspectionId')),
  eq(inspections.agencyId, sql.placeholder('agencyId'))
)
const nextVersion = sql`${inspections.version} + 1`

const selectForUpdate = definePreparedQuery(connection =>
  connection.select().from(inspections).where(isRequestedInspection).for('no key update').prepare('lock_inspection')
)

const incrementVersion = definePreparedQuery(connection =>
  connection
    .update(inspections)
    .set({ version: nextVersion })
    .where(isRequestedInspection)
    .returning()
    .prepare('increment_inspection_version')
)

/** Every change to an inspection starts here, so that changes to one inspection run one after another. */
export async function lockInspection(
  transaction: Transaction,
  agencyId: string,
  inspectionId: string
): Promise<Inspection | undefined> {
  const [inspection] = await selectForUpdate(transaction).execute({ agencyId, inspectionId })
  return inspection
}

/**
 * Like `lockInspection`, for a change to a child row. It increments the stored version in the same statement, and
 * returns the inspection with its earlier version.
 */
export async function lockAndIncrementVersion(
  transaction: Transaction,
  agencyId: string,
  inspectionId: string
): Promise<Inspection | undefined> {
  const [inspection] = await incrementVersion(transaction).execute({ agencyId, inspectionId })
  return inspection && { ...inspection, version: inspection.version - 1 }
}

export function assertInspectionOpen(inspection: Inspection): void {
  if (inspection.cancelledAt) throw new ApiError('inspection_cancelled', `Inspection ${inspection.id} is cancelled`)
  if (inspection.status === 'submitted')
    throw new ApiError('inspection_submitted', `Inspection ${inspection.id} is submitted`)
}

/** Writes `changes` to a locked inspection and returns its new version. */
export async function updateInspection(
  transaction: Transaction,
  inspection: Inspection,
  changes: Partial<Inspection>
): Promise<number> {
  const rows = await transaction
    .update(inspections)
    .set({ ...changes, version: nextVersion })
    .where(eq(inspections.id, inspection.id))
    .returning({ version: inspections.version })
  return getFirstRow(rows).version
}

export async function reassignInspection(
  transaction: Transaction,
  inspection: Inspection,
  { id, toUserId, reason }: { id?: string; toUserId: string; reason: string | null }
): Promise<number> {
  assertInspectionOpen(inspection)
  if (!canReassign(inspection.status))
    throw new ApiError('invalid_transition', `An inspection with status ${inspection.status} cannot be reassigned`)
  if (toUserId === inspection.assignedUserId)
    throw new ApiError('invalid_assignee', `toUserId ${toUserId} is already the assignee`)

  const [target] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, toUserId), eq(users.agencyId, inspection.agencyId), isAppUser))
  if (!target) throw new ApiError('invalid_assignee', `toUserId ${toUserId} is not an active inspector of this agency`)

  const [assignment] = await transaction
    .insert(assignments)
    .values({
      id,
      inspectionId: inspection.id,
      fromUserId: inspection.assignedUserId,
      toUserId,
      reason,
      source: 'manual'
    })
    .onConflictDoNothing()
    .returning()
  if (!assignment) throw new ApiError('already_exists', `An assignment with id ${id} already exists`)
  return updateInspection(transaction, inspection, { assignedUserId: toUserId, assignmentId: assignment.id })
}

export function rescheduleInspection(
  transaction: Transaction,
  inspection: Inspection,
  scheduledDate: string
): Promise<number> {
  assertInspectionOpen(inspection)
  return updateInspection(transaction, inspection, { scheduledDate })
}

export function cancelInspection(transaction: Transaction, inspection: Inspection, cancelledAt: Date): Promise<number> {
  assertInspectionOpen(inspection)
  return updateInspection(transaction, inspection, { cancelledAt })
}
