import type { ImportField } from './columnMapping'
import type { ImportContext, Numbered } from './importers/importer'
import { RowError } from './importErrors'
import { ImportRow, type RowLayout } from './ImportRow'
import type { ColumnMapping, ImportProgress, ImportResult, RecordCounts, RejectedRow } from './importTypes'
import { getCellText, type Source, type SourceRow } from './sources/source'

const SAMPLE_ROW_COUNT = 5
const ROWS_PER_PROGRESS_REPORT = 2000

export type ProgressListener = (progress: ImportProgress) => Promise<void> | void

export type RowReader = Pick<ImportContext, 'readRows' | 'rejectRow' | 'addNote'> & {
  getSummary(): Omit<ImportResult, keyof RecordCounts>
}

function createLayout({ columns, projection }: Source, fields: ImportField[], mapping: ColumnMapping): RowLayout {
  const getIndexes = (key: string) => (mapping[key] ?? []).map(column => columns.indexOf(column))
  return {
    projection,
    fields: new Map(fields.map(({ key, label }) => [key, { label, columnIndexes: getIndexes(key) }]))
  }
}

function assertRowWidth({ cells }: SourceRow, columnCount: number): void {
  if (cells.slice(columnCount).some(cell => getCellText(cell) !== '')) {
    throw new RowError('This row has more values than the header has columns. Put quotes around a value with a comma.')
  }
}

/** Feeds the rows of `source` to an importer, and records what became of them. */
export function createRowReader(
  source: Source,
  fields: ImportField[],
  mapping: ColumnMapping,
  onProgress?: ProgressListener
): RowReader {
  const layout = createLayout(source, fields, mapping)
  const rejectedRows: RejectedRow[] = []
  const sampleRows: ImportResult['sampleRows'] = []
  const notes = new Set(source.note ? [source.note] : [])
  let rowCount = 0

  function acceptRow<Values>(sourceRow: SourceRow, parseRow: (row: ImportRow) => Values): Values | undefined {
    const row = new ImportRow(sourceRow, layout)
    try {
      assertRowWidth(sourceRow, source.columns.length)
      const values = parseRow(row)
      if (sampleRows.length < SAMPLE_ROW_COUNT) {
        sampleRows.push(Object.fromEntries(fields.map(({ key }) => [key, row.getRawText(key)])))
      }
      return values
    } catch (error) {
      if (!(error instanceof RowError)) throw error
      rejectedRows.push({ rowNumber: row.rowNumber, reason: error.message })
      return undefined
    }
  }

  async function* readRows<Values>(parseRow: (row: ImportRow) => Values): AsyncIterable<Numbered<Values>> {
    for await (const sourceRow of source.rows) {
      rowCount += 1
      const values = acceptRow(sourceRow, parseRow)
      if (values) yield { rowNumber: sourceRow.rowNumber, values }
      // A reader runs ahead of its rows, so its fraction reaches 1 early.
      if (rowCount % ROWS_PER_PROGRESS_REPORT === 0) {
        await onProgress?.({ rowCount, readFraction: Math.min(source.getReadFraction(), 0.99) })
      }
    }
    await onProgress?.({ rowCount, readFraction: 1 })
  }

  return {
    readRows,
    rejectRow: (rowNumber, reason) => rejectedRows.push({ rowNumber, reason }),
    addNote: note => notes.add(note),
    getSummary: () => ({
      rowCount,
      rejectedRowCount: rejectedRows.length,
      rejectedRows: rejectedRows.toSorted((a, b) => a.rowNumber - b.rowNumber),
      sampleRows,
      notes: [...notes]
    })
  }
}
