import { stringify } from 'csv-stringify/sync'

/** Maps each column's header to the function that reads its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null | undefined>

// `escape_formulas` puts an apostrophe before text that a spreadsheet would evaluate. Numbers are left as they are.
const CSV_OPTIONS = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ }

export function serializeCsvHeader<Row>(columns: CsvColumns<Row>): string {
  return stringify([Object.keys(columns)], CSV_OPTIONS)
}

export function serializeCsvRows<Row>(columns: CsvColumns<Row>, rows: Row[]): string {
  const cellReaders = Object.values(columns)
  return stringify(
    rows.map(row => cellReaders.map(readCell => readCell(row))),
    CSV_OPTIONS
  )
}
