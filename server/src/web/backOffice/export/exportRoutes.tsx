import dayjs from 'dayjs'
import { Hono } from 'hono'
import { ArrowRight, Download } from 'lucide-static'
import { z } from 'zod'
import type { Dependencies } from '../../../dependencies'
import { checkCersExport } from '../../../modules/exports/checkCersExport'
import {
  createExportFile,
  EXPORT_FORMATS,
  findRegulatorCode,
  type ExportRequest
} from '../../../modules/exports/createExportFile'
import {
  Button,
  ChoiceField,
  Form,
  formatDate,
  LinkButton,
  loadPage,
  Notice,
  parseFormValues,
  TextField,
  type FormState
} from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { getFormStatus } from '../editors'
import { createDateSchema } from '../fieldSchemas'
import { renderPage } from '../renderPage'
import { CersReview } from './CersReview'

const EXPORT_PATH = '/admin/export'
const MONTHS_PER_QUARTER = 3

const FORMAT_OPTIONS = [
  {
    value: 'cers',
    label: 'CERS',
    hint: 'Inspections and violations for California’s reporting system, as XML. You review any problems first.'
  },
  {
    value: 'lives',
    label: 'LIVES',
    hint: 'Public scores and violations for open-data and review sites, as a ZIP file.'
  },
  {
    value: 'csv',
    label: 'Spreadsheet',
    hint: 'One row for each violation, with comments and corrective actions, as CSV.'
  }
]

const ExportFormSchema = z
  .object({
    format: z.enum(EXPORT_FORMATS, 'Choose a format.'),
    from: createDateSchema('the first day'),
    to: createDateSchema('the last day')
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Enter a last day on or after the first day.' })

/** CERS reports are due after each quarter. */
function getPreviousQuarter(today: string): { from: string; to: string } {
  const quarterStart = dayjs(today)
    .startOf('month')
    .subtract(dayjs(today).month() % MONTHS_PER_QUARTER, 'month')
  return {
    from: quarterStart.subtract(MONTHS_PER_QUARTER, 'month').format('YYYY-MM-DD'),
    to: quarterStart.subtract(1, 'day').format('YYYY-MM-DD')
  }
}

function renderForm(context: BackOfficeContext, form: FormState): Promise<Response> {
  return renderPage(
    context,
    {
      title: 'Export',
      description: 'Download the submitted inspections of a date range.',
      status: getFormStatus(form)
    },
    <Form state={form} method="get" action={`${EXPORT_PATH}/review`} class="card form-card stack">
      <ChoiceField name="format" label="Format" options={FORMAT_OPTIONS} />
      <div class="columns">
        <TextField name="from" label="First day" type="date" />
        <TextField name="to" label="Last day" type="date" />
      </div>
      <div class="row">
        <Button variant="primary" icon={ArrowRight}>
          Export
        </Button>
      </div>
    </Form>
  )
}

function getFilePath(request: ExportRequest): string {
  return `${EXPORT_PATH}/file?${new URLSearchParams(request).toString()}`
}

async function renderCersReview(context: BackOfficeContext, request: ExportRequest): Promise<Response> {
  const { database, agency } = context.var
  const { url } = context.req
  const check = await checkCersExport(database, { ...request, agencyId: agency.id })
  const page = await loadPage(url, {
    limit: rowCount => ({ offset: async startIndex => check.problems.slice(startIndex, startIndex + rowCount) })
  })
  const hasRegulatorCode = findRegulatorCode(agency) !== undefined

  return renderPage(
    context,
    {
      title: 'CERS export',
      description: `${formatDate(request.from)} to ${formatDate(request.to)}, with earlier inspections that had a violation corrected in that time.`,
      parent: { href: `${EXPORT_PATH}?${new URLSearchParams(request).toString()}`, label: 'Export' },
      actions: hasRegulatorCode && check.inspectionCount > 0 && (
        <LinkButton href={getFilePath(request)} variant="primary" icon={Download}>
          Download XML
        </LinkButton>
      )
    },
    <>
      {!hasRegulatorCode && (
        <Notice tone="danger">
          CERS needs your four-digit regulator code. <a href="/admin/settings">Enter it in Agency settings</a> to
          download the file.
        </Notice>
      )}
      <CersReview check={check} page={page} url={url} />
    </>
  )
}

export function createExportRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>()
    .get('/', context =>
      renderForm(context, {
        values: { format: 'cers', ...getPreviousQuarter(context.var.today), ...context.req.query() }
      })
    )
    .get('/review', context => {
      const { data, form } = parseFormValues(context.req.query(), ExportFormSchema)
      if (!data) return renderForm(context, form)
      return data.format === 'cers' ? renderCersReview(context, data) : context.redirect(getFilePath(data), 303)
    })
    .get('/file', async context => {
      const { data, form } = parseFormValues(context.req.query(), ExportFormSchema)
      if (!data) return renderForm(context, form)
      const { fileName, contentType, content } = await createExportFile(dependencies, context.var.agency, data)
      return context.body(content, 200, {
        'Content-Type': contentType,
        'Content-Disposition': `attachment; filename="${fileName}"`
      })
    })
}
