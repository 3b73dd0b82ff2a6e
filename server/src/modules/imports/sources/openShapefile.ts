import type { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { open } from 'shapefile'
import type { Entry } from 'yauzl'
import { createFileError } from '../importErrors'
import { createProjection, type LayerFeature, splitLayer } from './layers'
import { convertParserErrors, type MeasuredStream, measureStream, type Source } from './source'
import { openZipArchive, readZipEntry } from './zipArchive'

const MAX_METADATA_BYTES = 100_000

type ShapefileEntries = { shp: Entry; dbf: Entry; prj?: Entry; cpg?: Entry }

function findShapefileEntries(entries: Entry[]): ShapefileEntries {
  const shapeEntries = entries.filter(({ fileName }) => /\.shp$/i.test(fileName) && !fileName.includes('__MACOSX/'))
  const [shp] = shapeEntries
  if (!shp) throw createFileError('The ZIP file holds no shapefile (.shp).')
  if (shapeEntries.length > 1) {
    throw createFileError(`The ZIP file holds ${shapeEntries.length} shapefiles. Zip only the one to import.`)
  }
  const [dbf, prj, cpg] = ['dbf', 'prj', 'cpg'].map(extension =>
    entries.find(({ fileName }) => fileName.toLowerCase() === shp.fileName.toLowerCase().replace(/shp$/, extension))
  )
  if (!dbf) throw createFileError('The ZIP file lacks the shapefile’s attribute table (.dbf).')
  if ([prj, cpg].some(entry => entry && entry.uncompressedSize > MAX_METADATA_BYTES)) {
    throw createFileError('The shapefile’s .prj or .cpg file is damaged.')
  }
  return { shp, dbf, prj, cpg }
}

/** A .cpg file names an encoding, or gives a Windows code page such as "1252" or "ANSI 1252". */
function getEncodingLabel(codePage: string): string {
  return codePage
    .trim()
    .replace(/^(ANSI )?(125\d)$/i, 'windows-$2')
    .replace(/^8859/, 'iso-8859-')
    .replace('65001', 'utf-8')
}

export async function openShapefile(filePath: string): Promise<Source> {
  const { archive, entries } = await openZipArchive(filePath)
  const streams: Readable[] = []
  let readError: unknown

  // `shapefile` turns an error of its input stream into an unhandled rejection, so the stream ends early instead.
  async function* readChunks(entry: Entry): AsyncIterable<Buffer> {
    try {
      yield* readZipEntry(archive, entry)
    } catch (error) {
      readError = error
    }
  }
  function openEntry(entry: Entry): MeasuredStream {
    const measuredStream = measureStream(readChunks(entry), entry.uncompressedSize)
    streams.push(measuredStream.stream)
    return measuredStream
  }
  function close(): void {
    for (const stream of streams) stream.destroy()
    archive.close()
  }

  try {
    const { shp, dbf, prj, cpg } = findShapefileEntries(entries)
    const projection = prj && createProjection(await text(readZipEntry(archive, prj)))
    const encoding = cpg && getEncodingLabel(await text(readZipEntry(archive, cpg)))
    const shapes = openEntry(shp)
    const reader = await open(shapes.stream, openEntry(dbf).stream, { encoding })
    async function* readFeatures(): AsyncIterable<LayerFeature> {
      for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value
      if (readError) throw readError
    }
    const layer = await splitLayer(convertParserErrors('a shapefile', readFeatures()))
    return { ...layer, projection, getReadFraction: shapes.getReadFraction, close }
  } catch (error) {
    close()
    throw error
  }
}
