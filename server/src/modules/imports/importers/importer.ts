import type { Transaction } from '../../../database/connection'
import type { ImportField } from '../columnMapping'
import type { ImportRow } from '../ImportRow'
import type { RecordCounts } from '../importTypes'
import type { FileFormat } from '../sources/openSource'

export type Numbered<Values> = { rowNumber: number; values: Values }

export type ImportContext = {
  transaction: Transaction
  agencyId: string
  /** The transaction is rolled back, so an importer may skip writes that its counts do not depend on. */
  isDryRun: boolean
  /** Streams the file. A row for which `parseRow` throws a RowError is rejected. */
  readRows<Values>(parseRow: (row: ImportRow) => Values): AsyncIterable<Numbered<Values>>
  rejectRow(rowNumber: number, reason: string): void
  addNote(note: string): void
}

export type Importer = {
  label: string
  description: string
  formats: FileFormat[]
  fields: ImportField[]
  /** Each inner list holds field keys of which at least one needs a column. */
  requiredFields: string[][]
  importRows(context: ImportContext): Promise<RecordCounts>
}
