import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export async function deleteSignature(
  dependencies: EditDependencies,
  { inspectionId }: { inspectionId: string }
): Promise<void> {
  await editInspection(dependencies, inspectionId, ({ enqueueEdit }) =>
    enqueueEdit({ kind: 'delete_signature', payload: {} })
  )
}
