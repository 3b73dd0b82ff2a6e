import { sql, TransactionRollbackError } from 'drizzle-orm'
import type { Database } from '../../database/connection'
import { ApiError } from '../../errors'
import { listMissingFields, normalizeName, resolveMapping, suggestMapping } from './columnMapping'
import { createRowReader, type ProgressListener } from './createRowReader'
import { IMPORTERS } from './importers'
import type { ImportContext } from './importers/importer'
import { createFileError } from './importErrors'
import type { ColumnMapping, ImportKind, ImportResult, RecordCounts } from './importTypes'
import { type ImportFile, joinAlternatives, openSource } from './sources/openSource'
import type { Source } from './sources/source'

/** Fields that `mapping` omits get the columns that have their usual names. */
type FileRequest = ImportFile & { kind: ImportKind; mapping?: ColumnMapping }

export type ImportRequest = FileRequest & { agencyId: string; isDryRun?: boolean; onProgress?: ProgressListener }

export type FileColumns = { columns: string[]; mapping: ColumnMapping }

async function runWithSource<Result>(
  database: Database,
  { kind, mapping = {}, ...file }: FileRequest,
  run: (source: Source, completeMapping: ColumnMapping) => Promise<Result>
): Promise<Result> {
  const { fields, formats } = IMPORTERS[kind]
  const chosenNames = new Set(Object.values(mapping).flat().map(normalizeName))
  const countKnownNames = (names: string[]) => {
    const usualNames = Object.values(suggestMapping(fields, names)).flat()
    return new Set([...usualNames, ...names.filter(name => chosenNames.has(normalizeName(name)))]).size
  }
  const source = await openSource(database, file, formats, countKnownNames)
  try {
    return await run(source, suggestMapping(fields, source.columns, resolveMapping(fields, source.columns, mapping)))
  } finally {
    source.close()
  }
}

/** Reads the file's header, and suggests which column holds which field. */
export function inspectFile(database: Database, request: FileRequest): Promise<FileColumns> {
  return runWithSource(database, request, async ({ columns }, mapping) => ({ columns, mapping }))
}

function assertRequiredFields(kind: ImportKind, { columns, mapping }: FileColumns): void {
  const missingFields = listMissingFields(IMPORTERS[kind].requiredFields, mapping).map(joinAlternatives)
  if (missingFields.length === 0) return
  throw new ApiError(
    'invalid_request',
    `No column was recognized for: ${missingFields.join('; ')}. Use --map FIELD=COLUMN. The columns are: ${columns.join(', ')}.`
  )
}

/** The imports of one agency run one after another, so that two of them cannot both create a record. */
async function runImporter(
  database: Database,
  kind: ImportKind,
  context: Omit<ImportContext, 'transaction'>
): Promise<RecordCounts> {
  let counts: RecordCounts | undefined
  try {
    return await database.transaction(async transaction => {
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('imports'), hashtext(${context.agencyId}))`)
      counts = await IMPORTERS[kind].importRows({ ...context, transaction })
      if (context.isDryRun) transaction.rollback()
      return counts
    })
  } catch (error) {
    if (error instanceof TransactionRollbackError && counts) return counts
    throw error
  }
}

/**
 * Imports a file in one transaction. Invalid rows are rejected and the others are saved. A file that cannot be read to
 * its end rejects with an ApiError and changes nothing.
 */
export function importFile(database: Database, request: ImportRequest): Promise<ImportResult & FileColumns> {
  const { kind, agencyId, isDryRun = false, onProgress } = request
  return runWithSource(database, request, async (source, mapping) => {
    const fileColumns = { columns: source.columns, mapping }
    assertRequiredFields(kind, fileColumns)
    const { getSummary, ...reader } = createRowReader(source, IMPORTERS[kind].fields, mapping, onProgress)
    const counts = await runImporter(database, kind, { ...reader, agencyId, isDryRun })
    const summary = getSummary()
    if (summary.rowCount === 0) throw createFileError('The file has no rows below its header.')
    return { ...counts, ...summary, ...fileColumns }
  })
}

export function countRecords({ createdCount, updatedCount, unchangedCount }: RecordCounts): number {
  return createdCount + updatedCount + unchangedCount
}

/** The rows that describe the same record as an earlier row. */
export function countRepeatedRows(result: ImportResult): number {
  return result.rowCount - result.rejectedRowCount - countRecords(result)
}
