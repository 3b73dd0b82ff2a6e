import { stat } from 'node:fs/promises'
import { MAX_IMPORT_BYTES } from '@placard/core'
import { Argument, Command } from 'commander'
import { resolvePathArgument, runCommand } from '../../commandLine'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { getAgencyBySlug } from '../agencies/agencies'
import { importBasemap } from '../geo/importBasemap'
import { listUnusedColumns } from './columnMapping'
import { IMPORTERS } from './importers'
import { countRecords, countRepeatedRows, type FileColumns, importFile } from './importFile'
import {
  type ColumnMapping,
  IMPORT_KINDS,
  type ImportKind,
  type ImportProgress,
  type ImportResult
} from './importTypes'

const MAX_PRINTED_REJECTION_COUNT = 100
const DRY_RUN_MESSAGE = 'Dry run: nothing was changed.'

type Options = { agency: string; map?: string[]; dryRun?: boolean; json?: boolean }

type Target = { agencyId: string; filePath: string; isDryRun?: boolean }

/** A field that is given several times joins its columns. `FIELD=` ignores the column that was recognized. */
function parseMapping(assignments: string[] = []): ColumnMapping {
  const columnsByField = new Map<string, string[]>()
  for (const assignment of assignments) {
    const [, field, column] = /^([^=]+)=(.*)$/s.exec(assignment) ?? []
    if (!field) throw new ApiError('invalid_request', `--map ${assignment}: expected FIELD=COLUMN`)
    columnsByField.set(field, [...(columnsByField.get(field) ?? []), ...(column ? [column] : [])])
  }
  return Object.fromEntries(columnsByField)
}

async function assertImportableFile(filePath: string): Promise<void> {
  const stats = await stat(filePath).catch(() => undefined)
  if (!stats?.isFile()) throw new ApiError('not_found', `No file exists at ${filePath}`)
  if (stats.size > MAX_IMPORT_BYTES) {
    throw new ApiError('payload_too_large', `${filePath} exceeds the limit of ${MAX_IMPORT_BYTES} bytes`)
  }
}

function printProgress({ rowCount, readFraction }: ImportProgress): void {
  const status = readFraction < 1 ? `(${Math.floor(readFraction * 100)}%)` : 'and comparing them…\n'
  process.stderr.write(`\rRead ${rowCount} rows ${status}`)
}

function printSummary(result: ImportResult & FileColumns): void {
  const { columns, mapping, rejectedRows } = result
  for (const [field, names] of Object.entries(mapping)) {
    if (names.length > 0) console.log(`${field} = ${names.join(' + ')}`)
  }
  const unusedColumns = listUnusedColumns(columns, mapping)
  if (unusedColumns.length > 0) console.log(`Columns not used: ${unusedColumns.join(', ')}`)
  for (const { rowNumber, reason } of rejectedRows.slice(0, MAX_PRINTED_REJECTION_COUNT)) {
    console.log(`Rejected row ${rowNumber}: ${reason}`)
  }
  if (rejectedRows.length > MAX_PRINTED_REJECTION_COUNT) console.log('Use --json to list every rejected row.')
  console.log(
    `Rows: ${result.rowCount}. Created: ${result.createdCount}. Updated: ${result.updatedCount}. ` +
      `Unchanged: ${result.unchangedCount}. Repeated: ${countRepeatedRows(result)}. Rejected: ${rejectedRows.length}.`
  )
}

async function importRecords({ database }: Dependencies, kind: ImportKind, target: Target, options: Options) {
  const result = await importFile(database, {
    ...target,
    kind,
    fileName: target.filePath,
    mapping: parseMapping(options.map),
    onProgress: process.stderr.isTTY ? printProgress : undefined
  })
  const { createdCount, updatedCount, unchangedCount, rejectedRows, notes } = result
  if (options.json) console.log(JSON.stringify({ createdCount, updatedCount, unchangedCount, rejectedRows }))
  else printSummary(result)
  for (const note of notes) console.error(note)
  if (countRecords(result) === 0) throw new ApiError('invalid_file', 'Every row was rejected.')
}

async function importBasemapArchive(dependencies: Dependencies, target: Target, options: Options) {
  const { byteCount, bounds, maxZoom } = await importBasemap(dependencies, target)
  if (options.json) console.log(JSON.stringify({ byteCount, bounds, maxZoom }))
  else console.log(`Basemap: ${byteCount} bytes, bounds ${bounds.join(',')}, up to zoom ${maxZoom}.`)
}

const FIELD_HELP = IMPORT_KINDS.map(kind => `  ${kind}: ${IMPORTERS[kind].fields.map(field => field.key).join(', ')}`)

export const importCommand = new Command('import')
  .description('create and update records from a file')
  .addArgument(new Argument('<kind>', 'what the file holds').choices([...IMPORT_KINDS, 'basemap']))
  .argument('<file>', 'CSV, XLSX, GeoJSON, a zipped shapefile, or PMTiles for a basemap')
  .requiredOption('--agency <slug>', 'the agency to import into')
  .option(
    '--map <field=column>',
    'read a field from this column; repeat a field to join several columns',
    (assignment: string, assignments: string[] = []) => [...assignments, assignment]
  )
  .option('--dry-run', 'report what would change, and change nothing')
  .option('--json', 'print the counts and the rejected rows as JSON')
  .addHelpText('after', ['\nFields:', ...FIELD_HELP].join('\n'))
  .action((kind: ImportKind | 'basemap', file: string, options: Options) =>
    runCommand(async dependencies => {
      const filePath = resolvePathArgument(file)
      await assertImportableFile(filePath)
      const agency = await getAgencyBySlug(dependencies.database, options.agency)
      const target = { agencyId: agency.id, filePath, isDryRun: options.dryRun }
      if (kind === 'basemap') await importBasemapArchive(dependencies, target, options)
      else await importRecords(dependencies, kind, target, options)
      if (options.dryRun) console.error(DRY_RUN_MESSAGE)
    })
  )
