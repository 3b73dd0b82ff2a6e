import { inArray } from 'drizzle-orm'
import chunk from 'lodash/chunk'

import type { Database } from '../Database'
import type { inspections, libraryItems, sites } from '../schema'

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 250

type DownloadedTable = typeof inspections | typeof libraryItems | typeof sites

export async function replaceRows<Table extends DownloadedTable>(
  database: Database,
  table: Table,
  rows: (Table['$inferInsert'] & { id: string })[]
): Promise<void> {
  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    const ids = rowChunk.map(row => row.id)
    await database.delete(table).where(inArray(table.id, ids))
    await database.insert(table).values(rowChunk)
  }
}
