import { addDays, countDaysBetween } from '@placard/core'
import { sql } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { type Schedule, schedules } from '../../database/schema'
import { getOccurrence } from './dueDates'

export type ScheduleTemplate = Pick<
  Schedule,
  'agencyId' | 'typeId' | 'assignedUserId' | 'intervalCount' | 'intervalUnit' | 'nextDueDate' | 'leadDayCount'
> & {
  /** Distributes the first due dates evenly over one interval that starts on `nextDueDate`. */
  isStaggered: boolean
}

/**
 * Creates one schedule a site and returns how many were created. A site that has a schedule of that type keeps it.
 * The caller has checked that the sites, the type and the assignee belong to the agency.
 */
export async function createSchedules(
  executor: Executor,
  siteIds: string[],
  template: ScheduleTemplate
): Promise<number> {
  const { agencyId, typeId, assignedUserId, intervalCount, intervalUnit, nextDueDate, leadDayCount } = template
  const spanDayCount = template.isStaggered
    ? countDaysBetween(nextDueDate, getOccurrence({ anchorDate: nextDueDate, intervalCount, intervalUnit }, 1))
    : 0
  const dueDates = siteIds.map((_, index) => addDays(nextDueDate, Math.floor((index * spanDayCount) / siteIds.length)))
  const { rowCount } = await executor.execute(sql`
    insert into ${schedules} (agency_id, site_id, type_id, assigned_user_id, interval_count, interval_unit, anchor_date,
      next_due_date, lead_day_count)
    select ${agencyId}, site_id, ${typeId}, ${assignedUserId}, ${intervalCount}, ${intervalUnit}, due_date, due_date,
      ${leadDayCount}
    from unnest(${sql.param(siteIds)}::uuid[], ${sql.param(dueDates)}::date[]) as site(site_id, due_date)
    on conflict (site_id, type_id) do nothing`)
  return rowCount ?? 0
}
