import type { LocationProvider } from '@/domain/ports/LocationProvider'

import type { EditDependencies } from '../dependencies'
import { setPhotoLocation } from './setPhotoLocation'

/** After this long, the inspector may no longer be where the photo was taken. */
const MAX_FIX_DELAY_MS = 60_000

/** Waits for a GPS fix and adds it to a photo that is already saved. Without a fix the photo keeps no coordinates. */
export async function locatePhoto(
  dependencies: EditDependencies & { location: LocationProvider },
  { inspectionId, photoId }: { inspectionId: string; photoId: string }
): Promise<void> {
  const { clock, location } = dependencies
  const deadline = clock.now().getTime() + MAX_FIX_DELAY_MS
  if ((await location.getPermission()) === 'undetermined') await location.requestPermission()

  const coordinates = await location.getCurrentPosition()
  if (coordinates && clock.now().getTime() <= deadline) {
    await setPhotoLocation(dependencies, { inspectionId, photoId, coordinates })
  }
}
