import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export async function deleteNote(
  dependencies: EditDependencies,
  { inspectionId, noteId }: { inspectionId: string; noteId: string }
): Promise<void> {
  await editInspection(dependencies, inspectionId, ({ enqueueEdit }) =>
    enqueueEdit({ kind: 'delete_note', payload: { noteId } })
  )
}
