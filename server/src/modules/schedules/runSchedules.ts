import { getCalendarDate } from '@placard/core'
import { and, eq, gte, isNull, sql } from 'drizzle-orm'
import type { Transaction } from '../../database/connection'
import { type Agency, inspections, inspectionTypes, scheduleRuns, schedules, sites } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { createInspections, type NewInspection } from '../inspections/createInspections'
import { planDueDates } from './dueDates'

type ScheduleDependencies = Pick<Dependencies, 'clock' | 'database'>

/** Makes the runs of one agency wait for each other, across processes, until `transaction` ends. */
async function lockScheduleRuns(transaction: Transaction, agencyId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('schedule_runs'), hashtext(${agencyId}))`)
}

/** Drops each planned inspection whose site already has one of the same type on the same date. */
async function omitExistingInspections(
  transaction: Transaction,
  plannedInspections: NewInspection[]
): Promise<NewInspection[]> {
  const getKey = (inspection: Pick<NewInspection, 'siteId' | 'typeId' | 'scheduledDate'>) =>
    `${inspection.siteId}/${inspection.typeId}/${inspection.scheduledDate}`
  const siteIds = sql.param(plannedInspections.map(inspection => inspection.siteId))
  const dates = sql.param(plannedInspections.map(inspection => inspection.scheduledDate))
  const existingInspections = await transaction
    .select({ siteId: inspections.siteId, typeId: inspections.typeId, scheduledDate: inspections.scheduledDate })
    .from(inspections)
    .where(
      and(
        sql`(${inspections.siteId}, ${inspections.scheduledDate}) in (select * from unnest(${siteIds}::uuid[], ${dates}::date[]))`,
        eq(inspections.purpose, 'routine'),
        isNull(inspections.cancelledAt)
      )
    )
  const existingKeys = new Set(existingInspections.map(getKey))
  return plannedInspections.filter(inspection => !existingKeys.has(getKey(inspection)))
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
  const plannedInspections = plans.flatMap(({ schedule: { id, siteId, typeId, assignedUserId }, dueDates }) =>
    dueDates.map(scheduledDate => ({
      agencyId: agency.id,
      scheduleId: id,
      siteId,
      typeId,
      assignedUserId,
      scheduledDate
    }))
  )
  const createdInspections = await createInspections(
    transaction,
    await omitExistingInspections(transaction, plannedInspections),
    'schedule'
  )

  const scheduleIds = sql.param(plans.map(plan => plan.schedule.id))
  const nextDueDates = sql.param(plans.map(plan => plan.nextDueDate))
  await transaction
    .update(schedules)
    .set({ nextDueDate: sql`plan.due_date` })
    .from(sql`unnest(${scheduleIds}::uuid[], ${nextDueDates}::date[]) as plan(schedule_id, due_date)`)
    .where(eq(schedules.id, sql`plan.schedule_id`))
  await transaction
    .insert(scheduleRuns)
    .values({ agencyId: agency.id, createdCount: createdInspections.length, ranAt: now })
  return createdInspections.length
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
