import { MAX_SHORT_TEXT_LENGTH } from '@placard/core'

import { checkOptionalText } from '../../entities/editValidation'
import { AppError } from '../../entities/errors'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export type ReassignInspectionInput = { inspectionId: string; toUserId: string; reason: string | null }

export async function reassignInspection(
  dependencies: EditDependencies,
  { inspectionId, toUserId, reason }: ReassignInspectionInput
): Promise<void> {
  await editInspection(dependencies, inspectionId, async ({ inspection, settings, enqueueEdit }) => {
    const toUser = settings.inspectors.find(inspector => inspector.id === toUserId)
    if (!toUser?.active || toUserId === inspection.assignedUserId) {
      throw new AppError('invalid_assignee', `toUserId ${toUserId} is inactive, unknown or the current assignee`)
    }

    await enqueueEdit({
      kind: 'reassign_inspection',
      payload: {
        assignmentId: inspection.assignmentId,
        toUserId,
        reason: checkOptionalText('reason', reason, MAX_SHORT_TEXT_LENGTH)
      },
      toUserName: toUser.displayName
    })
  })
}
