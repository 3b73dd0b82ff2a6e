import { canReassign, type InspectionFields } from '@placard/core'

import type { Inspection, Settings, Site, User } from './records'

type AssignedInspection = Pick<Inspection, 'assignedUserId' | 'status'>

export function canEditInspection({ assignedUserId, status }: AssignedInspection, userId: string): boolean {
  return assignedUserId === userId && status !== 'submitted' && status !== 'reassigned'
}

export function canReassignInspection(
  { assignedUserId, status }: AssignedInspection,
  user: Pick<User, 'id' | 'role'>
): boolean {
  return status !== 'reassigned' && canReassign(status) && (assignedUserId === user.id || user.role === 'supervisor')
}

/** Builds the input of core's formula, score and completion functions. */
export function getInspectionFields(source: {
  inspection: Pick<Inspection, 'id' | 'typeId' | 'fieldValues' | 'violations'>
  site: Pick<Site, 'id' | 'fieldValues'>
  settings: Pick<Settings, 'fieldDefinitions'>
}): InspectionFields {
  const { inspection, site, settings } = source

  return {
    inspectionId: inspection.id,
    siteId: site.id,
    inspectionTypeId: inspection.typeId,
    definitions: settings.fieldDefinitions,
    values: [...site.fieldValues, ...inspection.fieldValues],
    violations: inspection.violations
  }
}
