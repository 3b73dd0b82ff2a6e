import { isDeepStrictEqual } from 'node:util'
import { and, eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { type ImportJob, importJobs } from '../../../database/schema'
import type { Dependencies } from '../../../dependencies'
import { type CsvColumns, serializeCsvHeader, serializeCsvRows } from '../../../modules/exports/csvColumns'
import { queueImportRun } from '../../../modules/imports/importJobs'
import type { RejectedRow } from '../../../modules/imports/importTypes'
import { readFormValues } from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { loadRecord } from '../editors'
import { renderJobPage } from './jobPage'
import { findMappingErrors, parseMappingForm } from './MappingForm'
import { renderUploadPage, saveUpload } from './uploadPage'

const REJECTED_ROW_COLUMNS: CsvColumns<RejectedRow> = { row: row => row.rowNumber, reason: row => row.reason }

function loadJob(context: BackOfficeContext): Promise<ImportJob> {
  return loadRecord(context, ({ var: { database, agency } }, id) =>
    database
      .select()
      .from(importJobs)
      .where(and(eq(importJobs.agencyId, agency.id), eq(importJobs.id, id)))
  )
}

async function startRun(dependencies: Dependencies, context: BackOfficeContext): Promise<Response> {
  const job = await loadJob(context)
  const values = await readFormValues(context)
  const mapping = parseMappingForm(job, values)
  if (Object.keys(findMappingErrors(job, mapping)).length > 0) return renderJobPage(context, job, mapping)

  // Columns that were changed after the preview get a preview of their own first.
  const isConfirmed = values.intent === 'import' && isDeepStrictEqual(mapping, job.mapping)
  await queueImportRun(dependencies, job.id, { status: isConfirmed ? 'importing' : 'previewing', mapping })
  return context.redirect(`/admin/import/${job.id}`, 303)
}

async function downloadRejectedRows(context: BackOfficeContext): Promise<Response> {
  const rejectedRows = (await loadJob(context)).result?.rejectedRows ?? []
  // The byte order mark tells Excel that the file is UTF-8.
  const csv = `\uFEFF${serializeCsvHeader(REJECTED_ROW_COLUMNS)}${serializeCsvRows(REJECTED_ROW_COLUMNS, rejectedRows)}`
  return context.body(csv, 200, {
    'Content-Type': 'text/csv; charset=utf-8',
    'Content-Disposition': 'attachment; filename="rejected-rows.csv"'
  })
}

export function createImportRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>()
    .get('/', context => renderUploadPage(context))
    .post('/', context => saveUpload(dependencies, context))
    .get('/:id', async context => renderJobPage(context, await loadJob(context)))
    .post('/:id', context => startRun(dependencies, context))
    .get('/:id/rejected-rows.csv', downloadRejectedRows)
}
