import { formatCount } from '@placard/core'
import { desc, eq, sql } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Check, CircleDot, Columns3, Eye, X } from 'lucide-static'
import { z } from 'zod'
import { type ImportJob, importJobs, users } from '../../../database/schema'
import { getFirstRow } from '../../../database/sqlHelpers'
import type { Dependencies } from '../../../dependencies'
import { ApiError } from '../../../errors'
import { listMissingFields } from '../../../modules/imports/columnMapping'
import { IMPORTERS } from '../../../modules/imports/importers'
import { inspectFile } from '../../../modules/imports/importFile'
import { queueImportRun } from '../../../modules/imports/importJobs'
import { IMPORT_KINDS, type ImportKind, type RecordCounts } from '../../../modules/imports/importTypes'
import { FILE_FORMATS } from '../../../modules/imports/sources/openSource'
import { getCellText } from '../../../modules/imports/sources/source'
import {
  addFormError,
  Badge,
  Button,
  ChoiceField,
  Form,
  formatDateTime,
  formatNumber,
  type FormState,
  loadPage,
  Pagination,
  parseFormValues,
  RecordLink,
  Table,
  TextField,
  type Tone
} from '../../components'
import type { BackOfficeContext } from '../context'
import { getFormStatus } from '../editors'
import { receiveUpload, type UploadedFile } from '../receiveUpload'
import { renderPage } from '../renderPage'

const KIND_OPTIONS = IMPORT_KINDS.map(kind => ({
  value: kind,
  label: IMPORTERS[kind].label,
  hint: IMPORTERS[kind].description
}))
const ACCEPTED_EXTENSIONS = Object.values(FILE_FORMATS)
  .flatMap(format => format.extensions)
  .join(',')

const STATUS_APPEARANCES: Record<ImportJob['status'], { label: string; tone: Tone; icon: string }> = {
  mapping: { label: 'Needs columns', tone: 'warning', icon: Columns3 },
  previewing: { label: 'Checking', tone: 'accent', icon: CircleDot },
  previewed: { label: 'Previewed only', tone: 'neutral', icon: Eye },
  importing: { label: 'Importing', tone: 'accent', icon: CircleDot },
  imported: { label: 'Imported', tone: 'success', icon: Check },
  failed: { label: 'Failed', tone: 'danger', icon: X }
}

const uploadSchema = z.object({ kind: z.enum(IMPORT_KINDS, 'Choose what the file holds.') })

type ListedCounts = RecordCounts & { rejectedRowCount: number }

function StatusBadge({ status }: Pick<ImportJob, 'status'>): JSX.Element {
  const { label, ...appearance } = STATUS_APPEARANCES[status]
  return <Badge {...appearance}>{label}</Badge>
}

function describeCounts({ createdCount, updatedCount, rejectedRowCount }: ListedCounts): string {
  const rejections = rejectedRowCount > 0 ? `, ${formatCount(rejectedRowCount, 'row')} rejected` : ''
  return `${formatNumber(createdCount)} new, ${formatNumber(updatedCount)} updated${rejections}`
}

async function renderHistory({ req, var: { database, agency } }: BackOfficeContext): Promise<JSX.Element | null> {
  const { id, kind, fileName, status, createdAt } = importJobs
  const counts = sql<ListedCounts | null>`${importJobs.result} - 'rejectedRows'`
  const query = database
    .select({ id, kind, fileName, status, createdAt, counts, userName: users.displayName })
    .from(importJobs)
    .innerJoin(users, eq(users.id, importJobs.userId))
    .where(eq(importJobs.agencyId, agency.id))
    .orderBy(desc(createdAt), id)
  const page = await loadPage(req.url, query)
  if (page.rows.length === 0) return null
  return (
    <section class="stack" id="history">
      <h2>Earlier imports</h2>
      <Table
        label="Earlier imports"
        rows={page.rows}
        columns={[
          {
            header: 'File',
            renderCell: job => (
              <RecordLink href={`/admin/import/${job.id}`} title={job.fileName} detail={IMPORTERS[job.kind].label} />
            )
          },
          { header: 'Status', renderCell: job => <StatusBadge status={job.status} /> },
          {
            header: 'Result',
            renderCell: job => job.status === 'imported' && job.counts && describeCounts(job.counts)
          },
          {
            header: 'Uploaded',
            renderCell: job => (
              <>
                <span class="nowrap">{formatDateTime(job.createdAt, agency.timeZone)}</span>
                <div class="secondary">{job.userName}</div>
              </>
            )
          }
        ]}
      />
      <Pagination url={req.url} page={page} fragment="#history" />
    </section>
  )
}

export async function renderUploadPage(context: BackOfficeContext, form?: FormState): Promise<Response> {
  const state = form ?? { values: { kind: context.req.query('kind') ?? 'sites' } }
  return renderPage(
    context,
    {
      title: 'Import',
      description: 'You see a preview before anything changes. Importing a file again updates its records.',
      status: getFormStatus(form)
    },
    <>
      <Form state={state} action="/admin/import" enctype="multipart/form-data" class="card form-card stack">
        <ChoiceField name="kind" label="What does the file hold?" options={KIND_OPTIONS} />
        <TextField
          name="file"
          label="File"
          type="file"
          accept={ACCEPTED_EXTENSIONS}
          hint="CSV or Excel (.xlsx). For parcels and addresses, GeoJSON or a zipped shapefile; addresses may also be CSV. Up to 1 GB."
        />
        <div class="row">
          <Button variant="primary">Upload and preview</Button>
        </div>
      </Form>
      {await renderHistory(context)}
    </>
  )
}

/** Starts the preview at once when every required column is recognized. */
async function createJob(
  dependencies: Dependencies,
  context: BackOfficeContext,
  kind: ImportKind,
  file: UploadedFile
): Promise<ImportJob> {
  const { database, agency, user } = context.var
  const fileName = getCellText(file.fileName)
  const { columns, mapping } = await inspectFile(database, {
    kind,
    fileName,
    filePath: dependencies.mediaStore.getPath(file.key)
  })
  const job = getFirstRow(
    await database
      .insert(importJobs)
      .values({ agencyId: agency.id, userId: user.id, kind, fileName, fileKey: file.key, columns, mapping })
      .returning()
  )
  if (listMissingFields(IMPORTERS[kind].requiredFields, mapping).length === 0) {
    await queueImportRun(dependencies, job.id, { status: 'previewing', mapping })
  }
  return job
}

export async function saveUpload(dependencies: Dependencies, context: BackOfficeContext): Promise<Response> {
  const { values, file } = await receiveUpload(context, dependencies.mediaStore)
  const { data, form } = parseFormValues(values, uploadSchema)
  if (!file) return renderUploadPage(context, addFormError(form, 'file', 'Choose a file.'))
  if (!data) return renderUploadPage(context, form)
  try {
    const job = await createJob(dependencies, context, data.kind, file)
    return context.redirect(`/admin/import/${job.id}`, 303)
  } catch (error) {
    await dependencies.mediaStore.remove(file.key)
    if (!(error instanceof ApiError)) throw error
    return renderUploadPage(context, addFormError(form, 'file', error.message))
  }
}
