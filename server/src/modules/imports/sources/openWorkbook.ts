import readWorkbook from 'read-excel-file/node'
import { createFileError } from '../importErrors'
import type { Source } from './source'
import { findHeader, MAX_HEADER_ROW_NUMBER, type NameCounter, splitTable } from './tableHeader'
import { openZipArchive } from './zipArchive'

/** A workbook is parsed in memory, which takes several times its uncompressed size. */
const MAX_UNCOMPRESSED_BYTES = 60_000_000

async function assertWorkbookSize(filePath: string): Promise<void> {
  const { archive, entries } = await openZipArchive(filePath)
  archive.close()
  if (entries.reduce((total, entry) => total + entry.uncompressedSize, 0) > MAX_UNCOMPRESSED_BYTES) {
    throw createFileError('The workbook is too large to read. Save the sheet as CSV, and import that.')
  }
}

/** Reads the sheet with the best header, so that a cover sheet is skipped. */
export async function openWorkbook(filePath: string, countKnownNames: NameCounter): Promise<Source> {
  await assertWorkbookSize(filePath)
  const sheets = await readWorkbook(filePath)
  const scores = sheets.map(({ data }) => findHeader(data.slice(0, MAX_HEADER_ROW_NUMBER), countKnownNames).score)
  const { sheet, data: records = [] } = sheets[scores.indexOf(Math.max(...scores))] ?? {}

  let readRowCount = 0
  async function* readRecords() {
    for (const record of records) {
      readRowCount += 1
      yield record
    }
  }
  return {
    ...(await splitTable(readRecords(), countKnownNames)),
    note: sheets.length > 1 ? `The workbook has ${sheets.length} sheets. Only “${sheet}” is read.` : undefined,
    getReadFraction: () => readRowCount / records.length,
    close: () => {}
  }
}
