import proj4 from 'proj4'
import { createFileError } from '../importErrors'
import { peekItems, type Projection, type Source, type SourceRow } from './source'

/** A GeoJSON feature may omit its empty properties, so the columns are collected from many features. */
const COLUMN_SAMPLE_FEATURE_COUNT = 1000

export type LayerFeature = { properties?: Record<string, unknown> | null; geometry?: unknown } | null

export async function splitLayer(features: AsyncIterable<LayerFeature>): Promise<Pick<Source, 'columns' | 'rows'>> {
  const { firstItems, items } = await peekItems(features, COLUMN_SAMPLE_FEATURE_COUNT)
  if (firstItems.length === 0) throw createFileError('The file has no map features.')
  const columns = [...new Set(firstItems.flatMap(feature => Object.keys(feature?.properties ?? {})))]

  async function* readRows(): AsyncIterable<SourceRow> {
    let rowNumber = 0
    for await (const feature of items) {
      rowNumber += 1
      yield { rowNumber, cells: columns.map(column => feature?.properties?.[column]), geometry: feature?.geometry }
    }
  }
  return { columns, rows: readRows() }
}

/** `definition` is well-known text or a PROJ string. */
export function createProjection(definition: string): Projection {
  // Some exporters leave the names unquoted, as in GEOGCS[GCS_WGS_1984,…
  const quotedDefinition = definition.trim().replaceAll(/\[([A-Za-z][^",[\]]*),/g, '["$1",')
  try {
    const converter = proj4(quotedDefinition, 'WGS84')
    return position => converter.forward(position)
  } catch {
    throw createFileError('The layer’s coordinate system is not supported. Export it again in WGS 84.')
  }
}
