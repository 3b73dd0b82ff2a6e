import type { Inspection } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import type { AppUser } from '../auth/appUser'
import { lockAndIncrementVersion, lockInspection } from '../inspections/changeInspection'
import { getInspectionState } from '../inspections/getInspectionState'
import { authorizeEdit, createForbiddenError, getSenderRole, type SenderRole } from './authorizeEdit'
import type { Edit, EditContext } from './editContext'
import { findAppliedVersion, recordAppliedEdit, recordRefusedEdit } from './editRecords'

/** Writes the edit and returns the inspection's version after it. It also runs for a repeat, which is rolled back. */
type ApplyEdit = (context: EditContext) => Promise<number>

/**
 * Applies `edit` exactly once and returns the inspection's version after it. Throws an ApiError for a conflict or a
 * refusal, in which case nothing but the record of the refusal is written.
 */
export async function runEdit(
  dependencies: Dependencies,
  user: AppUser,
  edit: Edit,
  applyEdit: ApplyEdit
): Promise<number> {
  let evaluation: { inspection: Inspection; senderRole: SenderRole } | undefined
  try {
    return await dependencies.database.transaction(async transaction => {
      const lock = edit.incrementsVersionOnLock ? lockAndIncrementVersion : lockInspection
      const inspection = await lock(transaction, user.agencyId, edit.inspectionId)
      if (!inspection) throw createForbiddenError(edit.inspectionId)

      const context = { dependencies, transaction, user, inspection }
      evaluation = { inspection, senderRole: await getSenderRole(context) }
      await authorizeEdit(context, edit, evaluation.senderRole)
      if (edit.baseVersion !== undefined && inspection.version > edit.baseVersion) {
        throw new ApiError(
          'version_conflict',
          `baseVersion ${edit.baseVersion} is behind version ${inspection.version}`
        )
      }

      const version = await applyEdit(context)
      await recordAppliedEdit(transaction, edit, user.id, version)
      return version
    })
  } catch (error) {
    if (!evaluation) throw error

    // A repeat always fails and rolls back, at the latest on the unique index of the edit records. Looking it up only
    // now saves every new edit a statement.
    const appliedVersion = await findAppliedVersion(dependencies.database, edit.id, user.id)
    if (appliedVersion !== undefined) return appliedVersion
    if (!(error instanceof ApiError)) throw error

    const { inspection, senderRole } = evaluation
    if (error.code !== 'version_conflict')
      await recordRefusedEdit(dependencies.database, edit, user.id, inspection.version, error.code)
    throw senderRole === 'unrelated' ? error : new ApiError(error.code, error.message, getInspectionState(inspection))
  }
}
