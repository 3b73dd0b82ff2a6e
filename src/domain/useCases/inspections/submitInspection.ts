import { computeScore, findCompletionProblems, type CompletionProblem } from '@placard/core'

import { checkOptionalDate } from '../../entities/editValidation'
import { AppError } from '../../entities/errors'
import { getInspectionFields } from '../../entities/inspectionRules'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export type SubmitInspectionInput = { inspectionId: string; followUpDate?: string | null }

/** Resolves to what blocks submission. The inspection is submitted when that list is empty. */
export async function submitInspection(
  dependencies: EditDependencies,
  { inspectionId, followUpDate = null }: SubmitInspectionInput
): Promise<CompletionProblem[]> {
  return editInspection(dependencies, inspectionId, async context => {
    const { assignmentId, status } = context.inspection
    if (status === 'assigned' || status === 'in_progress') {
      throw new AppError('invalid_transition', `inspectionId ${inspectionId} has status ${status}; expected completed`)
    }

    const fields = getInspectionFields(context)
    const problems = findCompletionProblems(fields)
    if (problems.length === 0) {
      await context.enqueueEdit({
        kind: 'submit_inspection',
        payload: {
          assignmentId,
          score: computeScore(fields),
          followUpDate: checkOptionalDate('followUpDate', followUpDate)
        }
      })
    }

    return problems
  })
}
