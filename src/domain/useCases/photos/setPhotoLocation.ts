import { canEditInspection } from '../../entities/inspectionRules'
import type { Coordinates } from '../../ports/LocationProvider'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export type SetPhotoLocationInput = { inspectionId: string; photoId: string; coordinates: Coordinates }

/** Adds a fix that arrived after the photo was saved. It is dropped when the inspection has since become read-only. */
export async function setPhotoLocation(
  dependencies: EditDependencies,
  { inspectionId, photoId, coordinates }: SetPhotoLocationInput
): Promise<void> {
  await editInspection(dependencies, inspectionId, async ({ inspection, enqueueEdit }) => {
    if (!canEditInspection(inspection, dependencies.userId)) return

    await enqueueEdit({ kind: 'set_photo_location', payload: { photoId, lat: coordinates.lat, lon: coordinates.lon } })
  })
}
