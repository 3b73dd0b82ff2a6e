import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export async function deleteViolation(
  dependencies: EditDependencies,
  { inspectionId, libraryItemId }: { inspectionId: string; libraryItemId: string }
): Promise<void> {
  await editInspection(dependencies, inspectionId, async ({ inspection, enqueueEdit }) => {
    const violation = inspection.violations.find(candidate => candidate.libraryItemId === libraryItemId)
    if (!violation) return

    await enqueueEdit({
      kind: 'delete_violation',
      payload: { libraryItemId },
      violationTitle: `${violation.code} ${violation.title}`
    })
  })
}
