import { and, eq, ne } from 'drizzle-orm'
import { assignments, inspectionTypes, sites } from '../../../database/schema'
import type { Dependencies } from '../../../dependencies'
import { ApiError } from '../../../errors'
import type { AppUser } from '../../auth/appUser'
import { createInspections } from '../../inspections/createInspections'
import { createForbiddenError } from '../authorizeEdit'
import { findAppliedVersion, recordAppliedEdit } from '../editRecords'
import type { OutboxItem } from '../schemas'

/** A site or type that was deactivated meanwhile is accepted, because the visit has already taken place. */
export function createUnscheduledInspection(
  { database }: Dependencies,
  user: AppUser,
  item: Extract<OutboxItem, { kind: 'create_inspection' }>
): Promise<number> {
  const { siteId, typeId, assignmentId } = item.payload
  return database.transaction(async transaction => {
    const earlierVersion = await findAppliedVersion(transaction, item.id, user.id)
    if (earlierVersion !== undefined) return earlierVersion

    if (!(await transaction.$count(sites, and(eq(sites.id, siteId), eq(sites.agencyId, user.agencyId))))) {
      throw new ApiError('unknown_reference', `siteId ${siteId} is not a site of this agency`)
    }
    if (
      !(await transaction.$count(
        inspectionTypes,
        and(eq(inspectionTypes.id, typeId), eq(inspectionTypes.agencyId, user.agencyId))
      ))
    ) {
      throw new ApiError('unknown_reference', `typeId ${typeId} is not an inspection type of this agency`)
    }

    const isOtherAssignment = and(eq(assignments.id, assignmentId), ne(assignments.inspectionId, item.inspectionId))
    if (await transaction.$count(assignments, isOtherAssignment)) {
      throw new ApiError('already_exists', `assignmentId ${assignmentId} belongs to another inspection`)
    }

    const [inspection] = await createInspections(
      transaction,
      [{ ...item.payload, id: item.inspectionId, agencyId: user.agencyId, assignedUserId: user.id }],
      'manual'
    )
    if (inspection) {
      await recordAppliedEdit(transaction, { ...item, target: { assignmentId } }, user.id, inspection.version)
      return inspection.version
    }

    // The insert waited for a concurrent request, which may have carried this same item.
    const appliedVersion = await findAppliedVersion(transaction, item.id, user.id)
    if (appliedVersion === undefined) throw createForbiddenError(item.inspectionId)
    return appliedVersion
  })
}
