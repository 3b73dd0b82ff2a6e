import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { text } from 'node:stream/consumers'
import { sql } from 'drizzle-orm'
import chain from 'stream-chain'
import { pick } from 'stream-json/filters/pick.js'
import { parser } from 'stream-json/parser.js'
import { streamArray } from 'stream-json/streamers/stream-array.js'
import type { Executor } from '../../../database/connection'
import { createFileError } from '../importErrors'
import { createProjection, type LayerFeature, splitLayer } from './layers'
import { convertParserErrors, measureStream, type Projection, type Source } from './source'

const PREAMBLE_BYTES = 4096

/** RFC 7946 fixes the coordinates to WGS 84, but GIS programs still write another system as `crs`, before `features`. */
async function readProjection(executor: Executor, preamble: string): Promise<Projection | undefined> {
  const [, epsgCode] = /"crs"\s*:\s*\{[^}]*EPSG:(?:[\d.]*:)?(\d{1,9})"/i.exec(preamble) ?? []
  if (!epsgCode || epsgCode === '4326') return undefined
  const { rows } = await executor.execute<{ proj4text: string }>(
    sql`select proj4text from spatial_ref_sys where srid = ${epsgCode}`
  )
  if (!rows[0]) throw createFileError(`The coordinate system EPSG:${epsgCode} is unknown. Export the layer in WGS 84.`)
  return createProjection(rows[0].proj4text)
}

export async function openGeoJson(executor: Executor, filePath: string): Promise<Source> {
  const projection = await readProjection(executor, await text(createReadStream(filePath, { end: PREAMBLE_BYTES })))
  const file = createReadStream(filePath)
  const { stream, getReadFraction } = measureStream(file, (await stat(filePath)).size)
  const items = chain([
    stream,
    parser({ streamValues: false }),
    pick({ filter: 'features' }),
    streamArray<LayerFeature>()
  ])
  async function* readFeatures(): AsyncIterable<LayerFeature> {
    try {
      for await (const item of items) yield item.value
    } finally {
      file.destroy()
    }
  }
  const layer = await splitLayer(convertParserErrors('GeoJSON', readFeatures()))
  return { ...layer, projection, getReadFraction, close: () => file.destroy() }
}
