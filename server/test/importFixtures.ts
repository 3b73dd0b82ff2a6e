import { randomUUID } from 'node:crypto'
import { strToU8, zipSync } from 'fflate'
import type { Agency } from '../src/database/schema'
import { importFile, type ImportRequest } from '../src/modules/imports/importFile'
import type { ImportKind } from '../src/modules/imports/importTypes'
import type { TestServer } from './testServer'

type Position = [x: number, y: number]

type Feature = { properties: Record<string, unknown>; geometry: unknown }

/** Imports `content`, which is CSV unless `options.fileName` has another extension. */
export async function importContent(
  { database, mediaStore }: TestServer,
  agency: Agency,
  kind: ImportKind,
  content: string | Uint8Array,
  options: Partial<ImportRequest> = {}
) {
  const key = `temporary/${randomUUID()}`
  await mediaStore.write(key, Buffer.from(content))
  return importFile(database, {
    agencyId: agency.id,
    kind,
    filePath: mediaStore.getPath(key),
    fileName: 'file.csv',
    ...options
  })
}

export function importFeatures(
  server: TestServer,
  agency: Agency,
  kind: ImportKind,
  features: Feature[],
  members = {}
) {
  const content = JSON.stringify({ type: 'FeatureCollection', ...members, features })
  return importContent(server, agency, kind, content, { fileName: 'layer.geojson' })
}

/** Clockwise, as a shapefile's outer ring is. */
export function createSquareRing([x, y]: Position, side: number): Position[] {
  return [
    [x, y],
    [x, y + side],
    [x + side, y + side],
    [x + side, y],
    [x, y]
  ]
}

/** About 35 by 45 meters, with its south-west corner at `corner`. */
export function createParcelFeature(
  properties: Feature['properties'],
  corner: Position = [-121.5, 38.5],
  side = 0.0004
): Feature {
  return { properties, geometry: { type: 'Polygon', coordinates: [createSquareRing(corner, side)] } }
}

/** The files of a shapefile with one polygon and one text attribute, APN. */
export function buildShapefile(apn: string, ring: Position[]): Record<string, Uint8Array> {
  const shp = Buffer.alloc(156 + ring.length * 16)
  shp.writeInt32BE(9994, 0)
  shp.writeInt32BE(shp.length / 2, 24)
  shp.writeInt32LE(5, 32)
  shp.writeInt32BE(1, 100)
  shp.writeInt32BE((shp.length - 108) / 2, 104)
  shp.writeInt32LE(5, 108)
  shp.writeInt32LE(1, 144)
  shp.writeInt32LE(ring.length, 148)
  ring.flat().forEach((value, index) => shp.writeDoubleLE(value, 156 + index * 8))

  const dbfHeader = Buffer.alloc(65)
  dbfHeader.writeUInt32LE(1, 4)
  dbfHeader.writeUInt16LE(dbfHeader.length, 8)
  dbfHeader.writeUInt16LE(apn.length + 1, 10)
  dbfHeader.write('APN', 32)
  dbfHeader.write('C', 43)
  dbfHeader.writeUInt8(apn.length, 48)
  dbfHeader.write('\r', 64)
  return { 'lots.shp': shp, 'lots.dbf': Buffer.concat([dbfHeader, Buffer.from(` ${apn}\x1a`)]) }
}

export function buildWorkbook(rows: (string | number)[][]): Uint8Array {
  const formatCell = (value: string | number, reference: string) =>
    typeof value === 'number'
      ? `<c r="${reference}"><v>${value}</v></c>`
      : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`
  const sheetRows = rows.map(
    (cells, index) =>
      `<row r="${index + 1}">${cells.map((value, column) => formatCell(value, `${'ABCDEFGH'[column]}${index + 1}`)).join('')}</row>`
  )
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relationships}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="rId1" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`
    ),
    'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${sheetRows.join('')}</sheetData></worksheet>`)
  })
}
