import { formatCount } from '@placard/core'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { CalendarClock, Check, CirclePause, TriangleAlert } from 'lucide-static'
import { inspectionTypes, type Schedule, schedules, sites, users } from '../../../database/schema'
import { isAppUser } from '../../../modules/auth/appUser'
import { matchSiteText } from '../../../modules/sites/searchSites'
import {
  Badge,
  createOptions,
  EmptyState,
  formatDate,
  LinkButton,
  loadPage,
  RecordLink,
  SelectField
} from '../../components'
import type { BackOfficeContext } from '../context'
import { FilterBar, ListActions, matchIdFilter, PagedTable } from '../lists'
import { listInspectorOptions, listTypeOptions } from '../options'
import { renderPage } from '../renderPage'
import { describeLastRun, RunScheduleButton } from './scheduleRuns'

const isRunning = sql<boolean>`(${schedules.active} and ${sites.active} and ${inspectionTypes.active})`
export const isFlaggedSchedule = sql<boolean>`(${isRunning} and not ${isAppUser})`

const STATUS_CONDITIONS = new Map<string | undefined, SQL>([
  ['active', isRunning],
  ['flagged', isFlaggedSchedule],
  ['paused', sql`not ${isRunning}`]
])
const STATUS_OPTIONS = createOptions({ active: 'Active', flagged: 'Inspector inactive', paused: 'Paused' })

// oxlint-disable-next-line typescript/explicit-module-boundary-types -- Drizzle infers the row type from the builder.
export function selectSchedules({ var: { database, agency } }: BackOfficeContext, condition: SQL | undefined) {
  return database
    .select({
      schedule: schedules,
      siteName: sites.name,
      siteAddress: sites.address,
      typeName: inspectionTypes.name,
      inspectorName: users.displayName,
      isRunning,
      isFlagged: isFlaggedSchedule
    })
    .from(schedules)
    .innerJoin(sites, and(eq(sites.id, schedules.siteId), eq(sites.agencyId, agency.id)))
    .innerJoin(inspectionTypes, eq(inspectionTypes.id, schedules.typeId))
    .innerJoin(users, eq(users.id, schedules.assignedUserId))
    .where(and(eq(schedules.agencyId, agency.id), condition))
    .orderBy(schedules.nextDueDate, sites.name, schedules.id)
}

export type ScheduleRow = Awaited<ReturnType<typeof selectSchedules>>[number]

export function describeInterval({ intervalCount, intervalUnit }: Schedule): string {
  const unit = intervalUnit === 'days' ? 'day' : 'month'
  return `Every ${intervalCount === 1 ? unit : formatCount(intervalCount, unit)}`
}

export function ScheduleBadge({ row }: { row: ScheduleRow }): JSX.Element {
  if (row.isFlagged)
    return (
      <Badge tone="danger" icon={TriangleAlert}>
        Inspector inactive
      </Badge>
    )
  return row.isRunning ? (
    <Badge tone="success" icon={Check}>
      Active
    </Badge>
  ) : (
    <Badge icon={CirclePause}>Paused</Badge>
  )
}

export async function renderSchedules(context: BackOfficeContext): Promise<Response> {
  const { url } = context.req
  const { q = '', status, type, inspector } = context.req.query()
  const condition = and(
    matchSiteText(q),
    STATUS_CONDITIONS.get(status),
    matchIdFilter(type, schedules.typeId),
    matchIdFilter(inspector, schedules.assignedUserId)
  )
  const [page, typeOptions, inspectorOptions, description] = await Promise.all([
    loadPage(url, selectSchedules(context, condition)),
    listTypeOptions(context),
    listInspectorOptions(context),
    describeLastRun(context)
  ])

  return renderPage(
    context,
    {
      title: 'Schedules',
      description,
      actions: (
        <>
          <RunScheduleButton returnPage="schedules" />
          <ListActions newHref="/admin/schedules/new" newLabel="New schedule" importKind="schedules" />
        </>
      )
    },
    <>
      <FilterBar url={url} placeholder="Site name, address or ID">
        <SelectField name="type" label="Type" emptyLabel="All" options={typeOptions} />
        <SelectField name="inspector" label="Inspector" emptyLabel="All" options={inspectorOptions} />
        <SelectField name="status" label="Status" emptyLabel="All" options={STATUS_OPTIONS} />
      </FilterBar>
      <PagedTable
        url={url}
        label="Schedules by due date"
        page={page}
        columns={[
          {
            header: 'Site',
            renderCell: row => (
              <RecordLink
                href={`/admin/schedules/${row.schedule.id}/edit`}
                title={row.siteName}
                detail={row.siteAddress}
              />
            )
          },
          { header: 'Type', renderCell: row => row.typeName },
          { header: 'Repeats', renderCell: row => describeInterval(row.schedule) },
          { header: 'Next due', renderCell: row => <span class="nowrap">{formatDate(row.schedule.nextDueDate)}</span> },
          { header: 'Inspector', renderCell: row => row.inspectorName },
          { header: 'Status', renderCell: row => <ScheduleBadge row={row} /> }
        ]}
        emptyState={
          <EmptyState
            icon={CalendarClock}
            title="No schedules yet"
            action={<LinkButton href="/admin/schedules/new">Schedule sites</LinkButton>}
          >
            A schedule assigns a site’s inspections automatically, each time one falls due.
          </EmptyState>
        }
      />
    </>
  )
}
