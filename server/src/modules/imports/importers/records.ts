import { getTableColumns } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import type { Transaction } from '../../../database/connection'
import { selectExcluded } from '../../../database/selectExcluded'
import { selectJsonRows } from '../../../database/selectJsonRows'
import { createFileError } from '../importErrors'
import type { RecordCounts } from '../importTypes'
import type { ImportContext, Numbered } from './importer'

// Sites, library items, inspections and schedules are compared in memory. Map layers are staged in PostgreSQL.

const MAX_ROW_COUNT = 1_000_000
/** Bounds the size of a statement's JSON parameter. */
const ROWS_PER_STATEMENT = 1000
const MAX_LISTED_ROW_NUMBER_COUNT = 5

/** The rows of a file that describe one record. A blank cell is undefined in `values`. */
export type RowGroup<Values> = { rowNumbers: number[]; values: Values }

export function createCounts(): RecordCounts {
  return { createdCount: 0, updatedCount: 0, unchangedCount: 0 }
}

/** Ties go to the earliest value. `hasConflict` is true when the values other than undefined differ. */
function findMostCommonValue<Value>(values: Value[]): { value: Value | undefined; hasConflict: boolean } {
  const definedValues = values.filter(value => value !== undefined)
  const groups = [...Map.groupBy(definedValues, value => JSON.stringify(value)).values()]
  return { value: groups.sort((a, b) => b.length - a.length)[0]?.[0], hasConflict: groups.length > 1 }
}

function describeConflicts(rowNumbers: number[]): string {
  const listedNumbers = rowNumbers.slice(0, MAX_LISTED_ROW_NUMBER_COUNT).join(', ')
  const remainingCount = rowNumbers.length - MAX_LISTED_ROW_NUMBER_COUNT
  const list = remainingCount > 0 ? `${listedNumbers} and ${remainingCount} more` : listedNumbers
  return `Where repeated rows disagree, the most common value is used. See ${rowNumbers.length > 1 ? 'rows' : 'row'} ${list}.`
}

/** Collapses the rows that have the same key into one group, which takes the most common value of each field. */
export async function groupRows<Key, Values extends object>(
  context: ImportContext,
  rows: AsyncIterable<Numbered<Values>>,
  getKey: (values: Values) => Key
): Promise<Map<Key, RowGroup<Values>>> {
  const groups = new Map<Key, RowGroup<Values> & { rowValues: Values[] }>()
  for await (const { rowNumber, values } of rows) {
    if (rowNumber > MAX_ROW_COUNT) throw createFileError('The file has more than 1,000,000 rows. Import it in parts.')
    const key = getKey(values)
    const group = groups.get(key) ?? { rowNumbers: [], rowValues: [], values: { ...values } }
    group.rowNumbers.push(rowNumber)
    group.rowValues.push(values)
    groups.set(key, group)
  }

  const conflictRowNumbers: number[] = []
  for (const group of groups.values()) {
    if (group.rowValues.length === 1) continue
    let isConflicting = false
    for (const field in group.values) {
      const { value, hasConflict } = findMostCommonValue(group.rowValues.map(values => values[field]))
      if (value !== undefined) group.values[field] = value
      isConflicting ||= hasConflict
    }
    if (isConflicting) conflictRowNumbers.push(...group.rowNumbers.slice(0, 1))
  }
  if (conflictRowNumbers.length > 0) context.addNote(describeConflicts(conflictRowNumbers))
  return groups
}

export function rejectGroup(context: ImportContext, group: RowGroup<unknown>, reason: string): void {
  for (const rowNumber of group.rowNumbers) context.rejectRow(rowNumber, reason)
}

/** The entries of `values` that the file mentions and that differ from `record`. Undefined when there are none. */
export function findChanges<Row extends object>(record: Row, values: Partial<Row>): Partial<Row> | undefined {
  const changes: Partial<Row> = {}
  for (const field in values) {
    if (values[field] !== undefined && values[field] !== record[field]) changes[field] = values[field]
  }
  return Object.keys(changes).length > 0 ? changes : undefined
}

/** Inserts `rows`, and overwrites every column of those whose id exists. */
export async function saveRows<Table extends PgTable & { id: PgColumn }>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][]
): Promise<void> {
  const set = selectExcluded(...Object.keys(getTableColumns(table)))
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    await transaction
      .insert<PgTable>(table)
      .select(selectJsonRows(table, rows.slice(offset, offset + ROWS_PER_STATEMENT)))
      .onConflictDoUpdate({ target: table.id, set })
  }
}
