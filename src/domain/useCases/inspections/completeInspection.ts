import { findCompletionProblems, type CompletionProblem } from '@placard/core'

import { AppError } from '../../entities/errors'
import { getInspectionFields } from '../../entities/inspectionRules'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

/** Resolves to what blocks completion. The inspection is completed when that list is empty. */
export async function completeInspection(
  dependencies: EditDependencies,
  { inspectionId }: { inspectionId: string }
): Promise<CompletionProblem[]> {
  return editInspection(dependencies, inspectionId, async context => {
    const { assignmentId, status } = context.inspection
    if (status === 'assigned') throw new AppError('invalid_transition', `inspectionId ${inspectionId} has not started`)

    const problems = findCompletionProblems(getInspectionFields(context))
    if (problems.length === 0) {
      await context.enqueueEdit({ kind: 'complete_inspection', payload: { assignmentId, completedAt: context.now } })
    }

    return problems
  })
}
