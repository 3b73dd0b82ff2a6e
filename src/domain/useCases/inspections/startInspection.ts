import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export async function startInspection(
  dependencies: EditDependencies,
  { inspectionId }: { inspectionId: string }
): Promise<void> {
  await editInspection(dependencies, inspectionId, ({ inspection, now, enqueueEdit }) =>
    enqueueEdit({ kind: 'start_inspection', payload: { assignmentId: inspection.assignmentId, startedAt: now } })
  )
}
