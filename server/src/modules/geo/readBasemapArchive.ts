import { MAX_IMPORT_BYTES, MAX_SHORT_TEXT_LENGTH, type Bounds } from '@placard/core'
import { openAsBlob } from 'node:fs'
import { Compression, PMTiles, TileType } from 'pmtiles'
import { z } from 'zod'
import { ApiError } from '../../errors'

export type BasemapArchive = { byteCount: number; bounds: Bounds; maxZoom: number; attribution: string | null }

/** Together, these tell the Protomaps schema from OpenMapTiles and Shortbread, which the app's style cannot draw. */
const REQUIRED_LAYER_IDS = ['earth', 'roads']

const MetadataSchema = z.object({
  attribution: z.string().nullish(),
  vector_layers: z.array(z.object({ id: z.string() }))
})

function rejectFile(reason: string): never {
  throw new ApiError('invalid_file', `The basemap ${reason}`)
}

/** An archive's attribution is HTML. OpenStreetMap asks to be credited as its contributors. */
function getAttributionText(html: string): string | null {
  const text = html
    .slice(0, MAX_SHORT_TEXT_LENGTH)
    .replaceAll(/<[^>]*(>|$)/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .replace(/OpenStreetMap(?! contributors)/, 'OpenStreetMap contributors')
  return text.trim() || null
}

/** Rejects with `invalid_file` unless the file is a complete archive that the app can draw. */
export async function readBasemapArchive(filePath: string): Promise<BasemapArchive> {
  const file = await openAsBlob(filePath).catch(() => rejectFile(`file ${filePath} cannot be read`))
  if (file.size > MAX_IMPORT_BYTES) rejectFile(`has ${file.size} bytes; the limit is ${MAX_IMPORT_BYTES}`)

  const archive = new PMTiles({
    getKey: () => filePath,
    getBytes: async (offset, length) => ({ data: await file.slice(offset, offset + length).arrayBuffer() })
  })
  const header = await archive.getHeader().catch(() => rejectFile('is not a PMTiles version 3 archive'))
  if (header.tileType !== TileType.Mvt) rejectFile('holds images; expected vector (MVT) tiles')
  if (![Compression.Gzip, Compression.None].includes(header.tileCompression)) {
    rejectFile('has an unsupported tile compression; expected gzip or none')
  }
  const expectedByteCount = header.tileDataOffset + (header.tileDataLength ?? 0)
  if (file.size < expectedByteCount) rejectFile(`is truncated: it has ${file.size} of ${expectedByteCount} bytes`)

  const metadata = MetadataSchema.safeParse(await archive.getMetadata().catch(() => null))
  const missingLayerIds = REQUIRED_LAYER_IDS.filter(id => !metadata.data?.vector_layers.some(layer => layer.id === id))
  if (missingLayerIds.length > 0)
    rejectFile(`is not in the Protomaps schema: it has no layer ${missingLayerIds.join(' or ')}`)

  return {
    byteCount: file.size,
    bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
    maxZoom: header.maxZoom,
    attribution: getAttributionText(metadata.data?.attribution ?? '')
  }
}
