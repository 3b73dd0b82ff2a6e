import { formatCount } from '@placard/core'
import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import type { ImportJob } from '../../../database/schema'
import { IMPORTERS } from '../../../modules/imports/importers'
import { countRecords } from '../../../modules/imports/importFile'
import { isRunning } from '../../../modules/imports/importJobs'
import type { ColumnMapping, ImportKind, ImportResult } from '../../../modules/imports/importTypes'
import { Button, LinkButton, Notice } from '../../components'
import type { BackOfficeContext } from '../context'
import { renderPage } from '../renderPage'
import { IMPORT_STYLESHEET } from './importStylesheet'
import { MAPPING_FORM_ID, MappingForm } from './MappingForm'
import { ResultReport } from './ResultReport'

const REFRESH_SECONDS = 1
/** The share of the progress bar that reading the file fills. Comparing and saving report no steps. */
const READING_SHARE = 0.8

const DESTINATIONS: Record<ImportKind, { noun: string; href: string; label: string }> = {
  sites: { noun: 'site', href: '/admin/sites', label: 'View sites' },
  library: { noun: 'item', href: '/admin/library', label: 'View the library' },
  inspections: { noun: 'inspection', href: '/admin/inspections', label: 'View inspections' },
  schedules: { noun: 'schedule', href: '/admin/schedules', label: 'View schedules' },
  parcels: { noun: 'parcel', href: '/admin/map', label: 'View parcels' },
  addresses: { noun: 'address point', href: '/admin/map', label: 'View the map data' }
}

type View = { title: string; actions?: Child; body: Child }

function describeProgress({ status, progress }: ImportJob): string {
  if (!progress) return 'Opening the file…'
  const rows = formatCount(progress.rowCount, 'row')
  if (progress.readFraction < 1) return `Read ${rows} so far…`
  return status === 'importing' ? `Saving ${rows}…` : `Comparing ${rows} with your records…`
}

function ProgressCard({ job }: { job: ImportJob }): JSX.Element {
  return (
    <div class="card form-card stack">
      <strong id="import-step" class="numeric">
        {describeProgress(job)}
      </strong>
      <progress
        class="import-progress"
        aria-labelledby="import-step"
        value={(job.progress?.readFraction ?? 0) * READING_SHARE}
      />
      <p class="secondary">
        {job.status === 'importing' ? 'Nothing changes until the whole file is saved.' : 'A preview changes nothing.'}{' '}
        You can leave this page and come back to it from Import.
      </p>
    </div>
  )
}

function AnotherFileButton({ job }: { job: ImportJob }): JSX.Element {
  return <LinkButton href={`/admin/import?kind=${job.kind}`}>Choose another file</LinkButton>
}

function createPreviewView(job: ImportJob, result: ImportResult, mappingForm: Child): View {
  const changeCount = result.createdCount + result.updatedCount
  return {
    title: 'Preview',
    actions: (
      <>
        <AnotherFileButton job={job} />
        {changeCount > 0 && (
          <Button variant="primary" form={MAPPING_FORM_ID} name="intent" value="import">
            Import {formatCount(changeCount, DESTINATIONS[job.kind].noun)}
          </Button>
        )}
      </>
    ),
    body: (
      <>
        {countRecords(result) === 0 && (
          <Notice tone="danger">No row can be imported. Check the reasons and the columns below.</Notice>
        )}
        {countRecords(result) > 0 && changeCount === 0 && (
          <Notice tone="success">Your records already match this file.</Notice>
        )}
        <ResultReport job={job} result={result} />
        {mappingForm}
      </>
    )
  }
}

function createImportedView(job: ImportJob, result: ImportResult): View {
  const { noun, href, label } = DESTINATIONS[job.kind]
  return {
    title: 'Import finished',
    actions: (
      <>
        <LinkButton href="/admin/import">Import another file</LinkButton>
        <LinkButton href={href} variant="primary">
          {label}
        </LinkButton>
      </>
    ),
    body: (
      <>
        <Notice tone="success">Imported {formatCount(result.createdCount + result.updatedCount, noun)}.</Notice>
        <ResultReport job={job} result={result} />
      </>
    )
  }
}

function createView(job: ImportJob, mapping: ColumnMapping): View {
  const { status, result } = job
  if (isRunning(job))
    return { title: status === 'importing' ? 'Importing' : 'Checking the file', body: <ProgressCard job={job} /> }
  if (status === 'imported' && result) return createImportedView(job, result)

  const mappingForm = <MappingForm job={job} mapping={mapping} />
  if (result) return createPreviewView(job, result, mappingForm)
  return {
    title: status === 'failed' ? 'Nothing was imported' : 'Match the columns',
    actions: <AnotherFileButton job={job} />,
    body: (
      <>
        {job.failureMessage && <Notice tone="danger">{job.failureMessage}</Notice>}
        {mappingForm}
      </>
    )
  }
}

/** `refusedMapping` is a posted mapping that lacks a required field. */
export function renderJobPage(
  context: BackOfficeContext,
  job: ImportJob,
  refusedMapping?: ColumnMapping
): Promise<Response> {
  const { body, ...header } = createView(job, refusedMapping ?? job.mapping)
  if (isRunning(job)) context.header('Refresh', String(REFRESH_SECONDS))
  return renderPage(
    context,
    {
      ...header,
      description: `${IMPORTERS[job.kind].label} from ${job.fileName}`,
      parent: { href: '/admin/import', label: 'Import' },
      stylesheets: [IMPORT_STYLESHEET],
      status: refusedMapping ? 422 : 200
    },
    body
  )
}
