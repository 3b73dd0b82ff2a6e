import { INSPECTION_STATUSES, type InspectionStatus } from './enums'

export function getNextStatus(status: InspectionStatus): InspectionStatus | undefined {
  return INSPECTION_STATUSES[INSPECTION_STATUSES.indexOf(status) + 1]
}

export function hasReachedStatus(status: InspectionStatus, targetStatus: InspectionStatus): boolean {
  return INSPECTION_STATUSES.indexOf(status) >= INSPECTION_STATUSES.indexOf(targetStatus)
}

export function canReassign(status: InspectionStatus): boolean {
  return status === 'assigned' || status === 'in_progress'
}
