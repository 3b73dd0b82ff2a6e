import { INSPECTION_STATUS_LABELS, INSPECTION_STATUSES, isCalendarDate } from '@placard/core'
import { and, desc, eq, gte, isNotNull, isNull, lt, lte, type SQL, sql } from 'drizzle-orm'
import { ClipboardList } from 'lucide-static'
import { inspections } from '../../../database/schema'
import { isAppUser } from '../../../modules/auth/appUser'
import { isOpenInspection } from '../../../modules/inspections/conditions'
import { matchSiteText } from '../../../modules/sites/searchSites'
import { EmptyState, LinkButton, loadPage, SelectField, TextField } from '../../components'
import type { BackOfficeContext } from '../context'
import { FilterBar, ListActions, matchIdFilter, PagedTable } from '../lists'
import { listInspectorOptions, listTypeOptions } from '../options'
import { renderPage } from '../renderPage'
import { createInspectionColumns, selectInspections } from './inspectionTable'

type StatusFilter = { value: string; label: string; condition: SQL | undefined; isNewestFirst?: boolean }

const isFlaggedInspection = and(isOpenInspection, sql`not ${isAppUser}`)

function createStatusFilters(today: string): [StatusFilter, ...StatusFilter[]] {
  return [
    { value: '', label: 'Open', condition: isOpenInspection },
    { value: 'overdue', label: 'Overdue', condition: and(isOpenInspection, lt(inspections.scheduledDate, today)) },
    { value: 'flagged', label: 'Inspector inactive', condition: isFlaggedInspection },
    ...INSPECTION_STATUSES.map(status => ({
      value: status,
      label: INSPECTION_STATUS_LABELS[status],
      condition: and(
        eq(inspections.status, status),
        status === 'submitted' ? isNull(inspections.cancelledAt) : isOpenInspection
      ),
      isNewestFirst: status === 'submitted'
    })),
    { value: 'cancelled', label: 'Cancelled', condition: isNotNull(inspections.cancelledAt), isNewestFirst: true },
    { value: 'all', label: 'All', condition: undefined, isNewestFirst: true }
  ]
}

export async function renderInspections(context: BackOfficeContext): Promise<Response> {
  const { today } = context.var
  const { url } = context.req
  const { q = '', status, type, inspector, from = '', to = '' } = context.req.query()
  const statusFilters = createStatusFilters(today)
  const statusFilter = statusFilters.find(filter => filter.value === status) ?? statusFilters[0]
  const condition = and(
    statusFilter.condition,
    matchSiteText(q),
    matchIdFilter(type, inspections.typeId),
    matchIdFilter(inspector, inspections.assignedUserId),
    isCalendarDate(from) ? gte(inspections.scheduledDate, from) : undefined,
    isCalendarDate(to) ? lte(inspections.scheduledDate, to) : undefined
  )
  const dateOrder = statusFilter.isNewestFirst ? desc(inspections.scheduledDate) : inspections.scheduledDate
  const [page, typeOptions, inspectorOptions] = await Promise.all([
    loadPage(url, selectInspections(context, condition).orderBy(dateOrder, inspections.id)),
    listTypeOptions(context),
    listInspectorOptions(context)
  ])

  return renderPage(
    context,
    {
      title: 'Inspections',
      actions: <ListActions newHref="/admin/inspections/new" newLabel="New inspection" importKind="inspections" />
    },
    <>
      <FilterBar url={url} placeholder="Site name, address or ID">
        <SelectField name="status" label="Status" options={statusFilters} />
        <SelectField name="type" label="Type" emptyLabel="All" options={typeOptions} />
        <SelectField name="inspector" label="Inspector" emptyLabel="All" options={inspectorOptions} />
        <TextField name="from" label="From" type="date" />
        <TextField name="to" label="To" type="date" />
      </FilterBar>
      <PagedTable
        url={url}
        label="Inspections by date"
        page={page}
        columns={createInspectionColumns(today)}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title="No open inspections"
            action={<LinkButton href="/admin/inspections?status=all">Show all inspections</LinkButton>}
          >
            Inspections appear here when a schedule assigns them, or when you create one.
          </EmptyState>
        }
      />
    </>
  )
}
