import { extname } from 'node:path'
import type { Executor } from '../../../database/connection'
import { createFileError } from '../importErrors'
import { openCsv } from './openCsv'
import { openGeoJson } from './openGeoJson'
import { openShapefile } from './openShapefile'
import { openWorkbook } from './openWorkbook'
import { convertParserError, type Source } from './source'
import type { NameCounter } from './tableHeader'

export const FILE_FORMATS = {
  csv: { name: 'CSV', extensions: ['.csv', '.tsv', '.txt'] },
  xlsx: { name: 'an Excel workbook (.xlsx)', extensions: ['.xlsx'] },
  geojson: { name: 'GeoJSON', extensions: ['.geojson', '.json'] },
  shapefile: { name: 'a zipped shapefile', extensions: ['.zip'] }
}

export type FileFormat = keyof typeof FILE_FORMATS

/** The extension of `fileName` selects the format. */
export type ImportFile = { filePath: string; fileName: string }

const alternativesFormatter = new Intl.ListFormat('en-GB', { type: 'disjunction' })

export function joinAlternatives(texts: string[]): string {
  return alternativesFormatter.format(texts)
}

export async function openSource(
  executor: Executor,
  { filePath, fileName }: ImportFile,
  formats: FileFormat[],
  countKnownNames: NameCounter
): Promise<Source> {
  const format = formats.find(candidate => FILE_FORMATS[candidate].extensions.includes(extname(fileName).toLowerCase()))
  if (!format) {
    throw createFileError(`The file must be ${joinAlternatives(formats.map(each => FILE_FORMATS[each].name))}.`)
  }
  const openers = {
    csv: () => openCsv(filePath, countKnownNames),
    xlsx: () => openWorkbook(filePath, countKnownNames),
    geojson: () => openGeoJson(executor, filePath),
    shapefile: () => openShapefile(filePath)
  }
  try {
    return await openers[format]()
  } catch (error) {
    throw convertParserError(FILE_FORMATS[format].name, error)
  }
}
