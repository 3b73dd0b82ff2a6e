import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

/** Also unlinks the photo from violations. Its file is removed by the sync cycle that uploads the deletion. */
export async function deletePhoto(
  dependencies: EditDependencies,
  { inspectionId, photoId }: { inspectionId: string; photoId: string }
): Promise<void> {
  await editInspection(dependencies, inspectionId, ({ enqueueEdit }) =>
    enqueueEdit({ kind: 'delete_photo', payload: { photoId } })
  )
}
