import type { Inspection } from '../../database/schema'
import type { InspectionState } from '../../errors'

export function getInspectionState(inspection: Inspection): InspectionState {
  return {
    status: inspection.status,
    assignedUserId: inspection.assignedUserId,
    assignmentId: inspection.assignmentId,
    startedAt: inspection.startedAt?.toISOString() ?? null,
    completedAt: inspection.completedAt?.toISOString() ?? null,
    version: inspection.version
  }
}
