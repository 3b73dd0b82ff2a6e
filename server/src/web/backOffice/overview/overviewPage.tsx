import { countDaysBetween, formatCount } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { ClipboardCheck, Plus } from 'lucide-static'
import { getUndeliveredSummary } from '../../../modules/notifications/undeliveredNotifications'
import { getViolationSummary } from '../../../modules/proofs/openViolations'
import { EmptyState, formatNumber, LinkButton, Notice, Table } from '../../components'
import type { BackOfficeContext } from '../context'
import { createInspectionColumns } from '../inspections/inspectionTable'
import { renderPage } from '../renderPage'
import { describeLastRun, RunScheduleButton } from '../schedules/scheduleRuns'
import { Statistic } from '../Statistic'
import { countFlaggedSchedules, getWeekSummary, listAgenda, listWorkloads, type Workload } from './loadOverview'
import { getSetupProgress, SetupChecklist } from './SetupChecklist'
import { WorkloadChart } from './WorkloadChart'

function OverdueStatistic({ workloads, today }: { workloads: Workload[]; today: string }): JSX.Element {
  const count = workloads.reduce((total, workload) => total + workload.overdueCount, 0)
  const oldestDayCount = Math.max(
    0,
    ...workloads.map(workload => countDaysBetween(workload.oldestDate ?? today, today))
  )
  const detail = count > 0 ? `Oldest: ${formatCount(oldestDayCount, 'day')}` : 'Nothing is late'
  return <Statistic href="/admin/inspections?status=overdue" label="Overdue" count={count} detail={detail} isUrgent />
}

function InactiveInspectorNotice({
  workloads,
  scheduleCount
}: {
  workloads: Workload[]
  scheduleCount: number
}): JSX.Element | null {
  const inspectionCount = workloads
    .filter(workload => !workload.isActive)
    .reduce((total, workload) => total + workload.openCount, 0)
  if (inspectionCount + scheduleCount === 0) return null
  return (
    <Notice tone="warning">
      Inactive inspectors still have{' '}
      <a href="/admin/inspections?status=flagged">{formatCount(inspectionCount, 'open inspection')}</a> and{' '}
      <a href="/admin/schedules?status=flagged">{formatCount(scheduleCount, 'schedule')}</a>. Move their work from their
      page under People.
    </Notice>
  )
}

export async function renderOverview(context: BackOfficeContext): Promise<Response> {
  const { database, agency, today } = context.var
  const [description, progress, workloads, week, agenda, flaggedScheduleCount, violations, undelivered] =
    await Promise.all([
      describeLastRun(context),
      getSetupProgress(context),
      listWorkloads(context),
      getWeekSummary(context),
      listAgenda(context),
      countFlaggedSchedules(context),
      getViolationSummary(database, agency.id, today),
      getUndeliveredSummary(database, agency.id)
    ])
  if (!progress.hasAssignment) {
    return renderPage(
      context,
      { title: 'Overview', description: 'Five steps put the first inspection on a phone.' },
      <SetupChecklist progress={progress} />
    )
  }

  return renderPage(
    context,
    {
      title: 'Overview',
      description,
      actions: (
        <>
          <RunScheduleButton returnPage="overview" />
          <LinkButton href="/admin/inspections/new" variant="primary" icon={Plus}>
            New inspection
          </LinkButton>
        </>
      )
    },
    <>
      <InactiveInspectorNotice workloads={workloads} scheduleCount={flaggedScheduleCount} />
      {violations.pendingProofCount > 0 && (
        <Notice>
          Owners have sent proof of correction.{' '}
          <a href="/admin/violations/proofs">Review {formatCount(violations.pendingProofCount, 'proof')}</a>
        </Notice>
      )}
      <div class="statistics">
        <OverdueStatistic workloads={workloads} today={today} />
        <Statistic
          href={`/admin/inspections?status=all&from=${week.firstDate}&to=${week.lastDate}`}
          label="Due this week"
          count={week.dueCount}
          detail={`${formatNumber(week.submittedCount)} submitted`}
        />
        <Statistic
          href="/admin/violations"
          label="Open violations"
          count={violations.openCount}
          detail={`${formatNumber(violations.overdueCount)} past their due date`}
        />
        <Statistic
          href={undelivered.count > 0 ? '/admin/notifications?status=undelivered' : '/admin/notifications'}
          label="Undelivered email"
          count={undelivered.count}
          detail={undelivered.latestError ?? 'No delivery problems'}
        />
      </div>
      <SetupChecklist progress={progress} />
      <WorkloadChart workloads={workloads} />
      {agenda.length === 0 ? (
        <EmptyState
          icon={ClipboardCheck}
          title="No open inspections"
          action={<LinkButton href="/admin/schedules">See what is due next</LinkButton>}
        >
          The schedule assigns each inspection as its due date approaches.
        </EmptyState>
      ) : (
        <>
          <Table label="Next inspections" columns={createInspectionColumns(today)} rows={agenda} />
          <div class="row">
            <LinkButton href="/admin/inspections">All open inspections</LinkButton>
          </div>
        </>
      )}
    </>
  )
}
