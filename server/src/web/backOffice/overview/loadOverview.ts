import { addDays } from '@placard/core'
import { and, between, count, desc, eq, isNotNull, isNull, lt, min, type SQL, sql } from 'drizzle-orm'
import { inspections, inspectionTypes, schedules, sites, users } from '../../../database/schema'
import { getFirstRow } from '../../../database/sqlHelpers'
import { isAppUser } from '../../../modules/auth/appUser'
import { isOpenInspection } from '../../../modules/inspections/conditions'
import type { BackOfficeContext } from '../context'
import { type InspectionRow, selectInspections } from '../inspections/inspectionTable'
import { isFlaggedSchedule } from '../schedules/scheduleList'

const MAX_AGENDA_ROW_COUNT = 10

export type Workload = {
  userId: string
  name: string
  isActive: boolean
  openCount: number
  overdueCount: number
  oldestDate: string | null
}

export type WeekSummary = { firstDate: string; lastDate: string; dueCount: number; submittedCount: number }

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number)
}

/** The inspectors who have open inspections, busiest first. */
export function listWorkloads({ var: { database, agency, today } }: BackOfficeContext): Promise<Workload[]> {
  return database
    .select({
      userId: users.id,
      name: users.displayName,
      isActive: sql<boolean>`${isAppUser}`,
      openCount: count(),
      overdueCount: countWhere(lt(inspections.scheduledDate, today)),
      oldestDate: min(inspections.scheduledDate)
    })
    .from(inspections)
    .innerJoin(users, eq(users.id, inspections.assignedUserId))
    .where(and(eq(inspections.agencyId, agency.id), isOpenInspection))
    .groupBy(users.id)
    .orderBy(desc(count()), users.displayName)
}

/** The week runs from Monday to Sunday. */
export async function getWeekSummary({ var: { database, agency, today } }: BackOfficeContext): Promise<WeekSummary> {
  const firstDate = addDays(today, -((new Date(today).getUTCDay() + 6) % 7))
  const lastDate = addDays(firstDate, 6)
  const counts = await database
    .select({ dueCount: count(), submittedCount: count(inspections.submittedAt) })
    .from(inspections)
    .where(
      and(
        eq(inspections.agencyId, agency.id),
        between(inspections.scheduledDate, firstDate, lastDate),
        isNull(inspections.cancelledAt)
      )
    )
  return { firstDate, lastDate, ...getFirstRow(counts) }
}

/** The earliest open inspections, with those already submitted for today. */
export async function listAgenda(context: BackOfficeContext): Promise<InspectionRow[]> {
  const isSubmittedForToday = and(eq(inspections.scheduledDate, context.var.today), isNotNull(inspections.submittedAt))
  // Each condition has its own index. One query with `or` would read through all past inspections.
  const rowLists = await Promise.all(
    [isOpenInspection, isSubmittedForToday].map(condition =>
      selectInspections(context, condition)
        .orderBy(inspections.scheduledDate, inspections.id)
        .limit(MAX_AGENDA_ROW_COUNT)
    )
  )
  return rowLists
    .flat()
    .toSorted((first, second) => first.inspection.scheduledDate.localeCompare(second.inspection.scheduledDate))
    .slice(0, MAX_AGENDA_ROW_COUNT)
}

export async function countFlaggedSchedules({ var: { database, agency } }: BackOfficeContext): Promise<number> {
  const rows = await database
    .select({ flaggedCount: count() })
    .from(schedules)
    .innerJoin(sites, eq(sites.id, schedules.siteId))
    .innerJoin(inspectionTypes, eq(inspectionTypes.id, schedules.typeId))
    .innerJoin(users, eq(users.id, schedules.assignedUserId))
    .where(and(eq(schedules.agencyId, agency.id), isFlaggedSchedule))
  return getFirstRow(rows).flaggedCount
}
