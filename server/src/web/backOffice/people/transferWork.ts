import { canReassign } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import type { Database } from '../../../database/connection'
import { inspections, schedules, type User } from '../../../database/schema'
import { reassignInspection } from '../../../modules/inspections/changeInspection'
import { isOpenInspection } from '../../../modules/inspections/conditions'
import { recordBackOfficeEdit } from '../../../modules/inspections/recordBackOfficeEdit'

/** Moves all schedules of `fromUser`, and each open inspection that can be reassigned, to an inspector of the agency. */
export function transferWork(
  database: Database,
  { fromUser, toUserId, administratorId }: { fromUser: User; toUserId: string; administratorId: string }
): Promise<{ scheduleCount: number; inspectionCount: number }> {
  return database.transaction(async transaction => {
    const { rowCount } = await transaction
      .update(schedules)
      .set({ assignedUserId: toUserId })
      .where(and(eq(schedules.agencyId, fromUser.agencyId), eq(schedules.assignedUserId, fromUser.id)))
    const openInspections = await transaction
      .select()
      .from(inspections)
      .where(
        and(eq(inspections.agencyId, fromUser.agencyId), eq(inspections.assignedUserId, fromUser.id), isOpenInspection)
      )
      .for('no key update')
    const movableInspections = openInspections.filter(inspection => canReassign(inspection.status))
    const payload = { toUserId, reason: `Taking over from ${fromUser.displayName}` }
    for (const inspection of movableInspections) {
      const version = await reassignInspection(transaction, inspection, payload)
      await recordBackOfficeEdit(transaction, {
        userId: administratorId,
        inspectionId: inspection.id,
        kind: 'reassign_inspection',
        payload,
        version
      })
    }
    return { scheduleCount: rowCount ?? 0, inspectionCount: movableInspections.length }
  })
}
