import { AppError } from '@/domain/entities/errors'
import type { Agency } from '@/domain/entities/records'
import { MIN_FREE_BYTES } from '@/domain/entities/userFiles'
import type { Api } from '@/domain/ports/Api'
import type { Network } from '@/domain/ports/Network'

import { type BasemapFileDependencies, getBasemapPath, listBasemapPaths } from './basemapFiles'

const MAX_UNCONFIRMED_CELLULAR_BYTES = 20_000_000

type Dependencies = BasemapFileDependencies & { api: Pick<Api, 'downloadFile'>; network: Network }

type BasemapUpdate = {
  basemap: NonNullable<Agency['basemap']>
  isCellularAllowed: boolean
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}

export type BasemapUpdateOutcome = 'current' | 'needs_cellular_consent' | 'insufficient_storage'

/** Downloads `basemap` unless the phone has it. The previous archive is deleted only once the new one is complete. */
export async function updateBasemap(
  dependencies: Dependencies,
  { basemap: { key, byteCount }, isCellularAllowed, onProgress, signal }: BasemapUpdate
): Promise<BasemapUpdateOutcome> {
  const { api, fileStore, network, userId } = dependencies
  const path = getBasemapPath(userId, key)

  if ((await fileStore.getSizeInBytes(path)) !== byteCount) {
    // Photos are refused below this much free space, and they matter more than the map.
    if ((await fileStore.getFreeBytes()) - byteCount < MIN_FREE_BYTES) return 'insufficient_storage'
    if (byteCount > MAX_UNCONFIRMED_CELLULAR_BYTES && !isCellularAllowed && (await network.isCellular())) {
      return 'needs_cellular_consent'
    }

    onProgress?.(0)
    await api.downloadFile({
      urlPath: `/basemap?key=${encodeURIComponent(key)}`,
      path,
      signal,
      onProgress: ({ receivedBytes }) => onProgress?.(receivedBytes / byteCount)
    })
    const downloadedByteCount = await fileStore.getSizeInBytes(path)
    if (downloadedByteCount !== byteCount) {
      await fileStore.remove(path)
      throw new AppError('network_failure', `Basemap ${key} has ${downloadedByteCount} of ${byteCount} bytes`)
    }
  }

  const previousPaths = (await listBasemapPaths(dependencies)).filter(otherPath => otherPath !== path)
  await Promise.all(previousPaths.map(previousPath => fileStore.remove(previousPath)))

  return 'current'
}
