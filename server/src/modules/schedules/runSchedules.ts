import { getCalendarDate } from '@placard/core'
import { and, eq, gte, sql } from 'drizzle-orm'
import type { Transaction } from '../../database/connection'
import {
  type Agency,
  assignments,
  inspections,
  inspectionTypes,
  scheduleRuns,
  schedules,
  sites
} from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { planDueDates } from './dueDates'

type ScheduleDependencies = Pick<Dependencies, 'clock' | 'database'>

/** Makes the runs of one agency wait for each other, across processes, until `transaction` ends. */
async function lockScheduleRuns(transaction: Transaction, agencyId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('schedule_runs'), hashtext(${agencyId}))`)
}

/**
 * Inserts an inspection and its Assignment for each due date, unless the site has that routine inspection on that date.
 * This is one statement, because `createInspections` spends seconds building the SQL for 20,000 rows.
 */
async function insertDueInspections(
  transaction: Transaction,
  dueItems: { scheduleId: string; dueDate: string }[]
): Promise<number> {
  const scheduleIds = sql.param(dueItems.map(item => item.scheduleId))
  const dueDates = sql.param(dueItems.map(item => item.dueDate))
  const { rowCount } = await transaction.execute(sql`
    with created as (
      insert into ${inspections} (agency_id, schedule_id, site_id, type_id, assigned_user_id, scheduled_date)
      select schedule.agency_id, schedule.id, schedule.site_id, schedule.type_id, schedule.assigned_user_id, due_date
      from unnest(${scheduleIds}::uuid[], ${dueDates}::date[]) as due(schedule_id, due_date)
      join ${schedules} as schedule on schedule.id = due.schedule_id
      where not exists (
        select from ${inspections} as existing
        where (existing.site_id, existing.type_id, existing.scheduled_date) = (schedule.site_id, schedule.type_id, due_date)
          and existing.purpose = 'routine' and existing.cancelled_at is null
      )
      returning id, assignment_id, assigned_user_id
    )
    insert into ${assignments} (id, inspection_id, to_user_id, source)
    select assignment_id, id, assigned_user_id, 'schedule' from created`)
  return rowCount ?? 0
}

async function assignDueInspections(transaction: Transaction, agency: Agency, now: Date): Promise<number> {
  const today = getCalendarDate(now, agency.timeZone)
  // A schedule with an inactive inspector is included. The back office flags it and its inspections.
  const dueSchedules = await transaction
    .select({ schedule: schedules })
    .from(schedules)
    .innerJoin(sites, and(eq(sites.id, schedules.siteId), eq(sites.active, true)))
    .innerJoin(inspectionTypes, and(eq(inspectionTypes.id, schedules.typeId), eq(inspectionTypes.active, true)))
    .where(
      and(
        eq(schedules.agencyId, agency.id),
        eq(schedules.active, true),
        sql`${schedules.nextDueDate} - ${schedules.leadDayCount} <= ${today}`
      )
    )
    .for('no key update', { of: schedules })

  const plans = dueSchedules.map(({ schedule }) => ({ schedule, ...planDueDates(schedule, today) }))
  const createdCount = await insertDueInspections(
    transaction,
    plans.flatMap(({ schedule, dueDates }) => dueDates.map(dueDate => ({ scheduleId: schedule.id, dueDate })))
  )

  const scheduleIds = sql.param(plans.map(plan => plan.schedule.id))
  const nextDueDates = sql.param(plans.map(plan => plan.nextDueDate))
  await transaction
    .update(schedules)
    .set({ nextDueDate: sql`plan.due_date` })
    .from(sql`unnest(${scheduleIds}::uuid[], ${nextDueDates}::date[]) as plan(schedule_id, due_date)`)
    .where(eq(schedules.id, sql`plan.schedule_id`))
  await transaction.insert(scheduleRuns).values({ agencyId: agency.id, createdCount, ranAt: now })
  return createdCount
}

/** Assigns every inspection that is due or within its lead time, and returns how many were created. */
export function runSchedules({ clock, database }: ScheduleDependencies, agency: Agency): Promise<number> {
  return database.transaction(async transaction => {
    await lockScheduleRuns(transaction, agency.id)
    return assignDueInspections(transaction, agency, clock.now())
  })
}

/** Runs the schedules unless they have run since the agency's run time last passed, so a missed run is caught up. */
export function runSchedulesIfDue({ clock, database }: ScheduleDependencies, agency: Agency): Promise<void> {
  return database.transaction(async transaction => {
    await lockScheduleRuns(transaction, agency.id)
    const now = clock.now()
    const runTime = sql`${agency.scheduleRunTime}::interval`
    const localTime = sql`(${now}::timestamptz at time zone ${agency.timeZone})`
    const latestRunTime = sql`date_trunc('day', ${localTime} - ${runTime}) + ${runTime}`
    const runCount = await transaction.$count(
      scheduleRuns,
      and(
        eq(scheduleRuns.agencyId, agency.id),
        gte(sql`(${scheduleRuns.ranAt} at time zone ${agency.timeZone})`, latestRunTime)
      )
    )
    if (runCount === 0) await assignDueInspections(transaction, agency, now)
  })
}
