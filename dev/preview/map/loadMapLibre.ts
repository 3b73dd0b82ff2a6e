import { Asset } from 'expo-asset'
import { addProtocol, prewarm, setWorkerUrl } from 'maplibre-gl'
import { PMTiles, Protocol } from 'pmtiles'

import { MAP_ASSET_MODULES } from '@/infrastructure/map/style/assets'

export const RESOURCE_DIRECTORY_URL = 'placard://assets'

async function fetchBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob()
}

// A phone has the map's code and assets installed. The page fetches them at startup, so that its map too can first
// be opened offline.
const assetBlobs = new Map(
  Object.entries(MAP_ASSET_MODULES).map(([path, module]) => [path, fetchBlob(Asset.fromModule(module).uri)])
)
setWorkerUrl('/maplibre-gl-worker.mjs')
prewarm()

addProtocol('placard', async ({ url, type }) => {
  const blob = (await assetBlobs.get(url.slice(RESOURCE_DIRECTORY_URL.length + 1))) ?? new Blob()

  return { data: type === 'json' ? JSON.parse(await blob.text()) : await blob.arrayBuffer() }
})

const pmtilesProtocol = new Protocol()
addProtocol('pmtiles', pmtilesProtocol.tile)

/** Reads the archive at `uri` as a local file, without the HTTP range requests that `pmtiles` sends by default. */
export function registerBasemap(uri: string): void {
  if (pmtilesProtocol.get(uri)) {
    return
  }
  const archive = fetchBlob(uri)
  pmtilesProtocol.add(
    new PMTiles({
      getKey: () => uri,
      getBytes: async (offset, length) => ({ data: await (await archive).slice(offset, offset + length).arrayBuffer() })
    })
  )
}
