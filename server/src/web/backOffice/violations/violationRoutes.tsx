import { countDaysBetween, formatCount, SEVERITIES, SEVERITY_LABELS } from '@placard/core'
import { and, eq, lt, sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { CircleCheck, FileCheck } from 'lucide-static'
import { proofs, sites } from '../../../database/schema'
import { matchSearchText } from '../../../database/sqlHelpers'
import type { Dependencies } from '../../../dependencies'
import { getViolationSummary, selectOpenViolations } from '../../../modules/proofs/openViolations'
import {
  createOptions,
  EmptyState,
  formatDate,
  HiddenField,
  LinkButton,
  loadPage,
  RecordLink,
  SelectField,
  RepeatBadge,
  SeverityBadge
} from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { FilterBar, PagedTable } from '../lists'
import { renderPage } from '../renderPage'
import { createProofReviewRoutes } from './proofReviewRoutes'
import { PROOFS_PATH, VIOLATION_TABS_STYLESHEET, ViolationTabs } from './ViolationTabs'

function DueDate({ correctBy, today }: { correctBy: string | null; today: string }) {
  if (correctBy === null) return <span class="secondary">No due date</span>
  if (correctBy >= today) return <span class="nowrap">{formatDate(correctBy, today)}</span>
  return (
    <div class="nowrap">
      <span class="text-danger">{formatDate(correctBy, today)}</span>
      <div class="secondary">{formatCount(countDaysBetween(correctBy, today), 'day')} overdue</div>
    </div>
  )
}

function selectRows(context: BackOfficeContext, isOverdueOnly: boolean) {
  const { database, agency, today } = context.var
  const openViolations = selectOpenViolations(database, agency.id)
  const { id, inspectionId, siteId, code, title, severity, isRepeat, correctBy, citedOn } = openViolations
  const selectedSeverity = SEVERITIES.find(candidate => candidate === context.req.query('severity'))
  // Unlike a join, a subquery runs only for the rows of the page.
  const pendingProofId = database
    .select({ id: proofs.id })
    .from(proofs)
    .where(and(eq(proofs.violationId, id), eq(proofs.status, 'pending')))
  return database
    .select({
      violation: { inspectionId, code, title, severity, isRepeat, correctBy },
      site: { id: sites.id, name: sites.name, address: sites.address },
      citedOn,
      proofId: sql<string | null>`(${pendingProofId})`
    })
    .from(openViolations)
    .innerJoin(sites, eq(sites.id, siteId))
    .where(
      and(
        matchSearchText(context.req.query('q'), [sites.name, sites.address, code, title]),
        selectedSeverity && eq(severity, selectedSeverity),
        isOverdueOnly ? lt(correctBy, today) : undefined
      )
    )
    .orderBy(correctBy, id)
}

async function renderViolations(context: BackOfficeContext): Promise<Response> {
  const { database, agency, today } = context.var
  const { url } = context.req
  const isOverdueOnly = context.req.query('filter') === 'overdue'
  const [page, summary] = await Promise.all([
    loadPage(url, selectRows(context, isOverdueOnly)),
    getViolationSummary(database, agency.id, today)
  ])
  const emptyState = (
    <EmptyState icon={CircleCheck} title={isOverdueOnly ? 'Nothing is overdue' : 'No open violations'}>
      A violation left Out stays open until an inspector finds it corrected or you accept the owner’s proof.
    </EmptyState>
  )

  return renderPage(
    context,
    {
      title: 'Open violations',
      description: 'Violations still Out, earliest due date first.',
      stylesheets: [VIOLATION_TABS_STYLESHEET]
    },
    <>
      <ViolationTabs summary={summary} currentTab={isOverdueOnly ? 'overdue' : 'open'} />
      {(isOverdueOnly ? summary.overdueCount : summary.openCount) === 0 ? (
        emptyState
      ) : (
        <>
          <FilterBar url={url} placeholder="Site, address, code or violation">
            <SelectField name="severity" label="Severity" emptyLabel="All" options={createOptions(SEVERITY_LABELS)} />
            <HiddenField name="filter" />
          </FilterBar>
          <PagedTable
            url={url}
            label="Open violations"
            page={page}
            emptyState={emptyState}
            columns={[
              {
                header: 'Violation',
                renderCell: ({ violation, citedOn }) => (
                  <RecordLink
                    href={`/admin/inspections/${violation.inspectionId}`}
                    title={violation.title}
                    detail={`${violation.code} · Cited ${formatDate(citedOn, today)}`}
                  />
                )
              },
              {
                header: 'Site',
                renderCell: ({ site }) => (
                  <RecordLink href={`/admin/sites/${site.id}`} title={site.name} detail={site.address} />
                )
              },
              {
                header: 'Severity',
                renderCell: ({ violation }) => (
                  <div class="row">
                    <SeverityBadge severity={violation.severity} />
                    {violation.isRepeat && <RepeatBadge />}
                  </div>
                )
              },
              {
                header: 'Due',
                renderCell: ({ violation }) => <DueDate correctBy={violation.correctBy} today={today} />
              },
              {
                header: 'Proof',
                renderCell: ({ proofId }) =>
                  proofId && (
                    <LinkButton href={`${PROOFS_PATH}/${proofId}`} icon={FileCheck}>
                      Review
                    </LinkButton>
                  )
              }
            ]}
          />
        </>
      )}
    </>
  )
}

export function createViolationRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>().get('/', renderViolations).route('/proofs', createProofReviewRoutes(dependencies))
}
