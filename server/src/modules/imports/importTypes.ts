export const IMPORT_KINDS = ['sites', 'library', 'inspections', 'schedules', 'parcels', 'addresses'] as const
export type ImportKind = (typeof IMPORT_KINDS)[number]

/** The columns that each field is read from. The values of several columns are joined with spaces. */
export type ColumnMapping = Record<string, string[]>

/** `rowNumber` is the row as a spreadsheet numbers it, or the position of a feature in its layer. */
export type RejectedRow = { rowNumber: number; reason: string }

export type RecordCounts = { createdCount: number; updatedCount: number; unchangedCount: number }

export type ImportResult = RecordCounts & {
  /** Excludes the header and blank rows. */
  rowCount: number
  rejectedRowCount: number
  rejectedRows: RejectedRow[]
  /** The first accepted rows, as text by field. */
  sampleRows: Record<string, string>[]
  /** What the import did beyond the counts, in sentences for the administrator. */
  notes: string[]
}

/** `readFraction` is 1 once the whole file is read and the records are being compared and saved. */
export type ImportProgress = { rowCount: number; readFraction: number }
