import { addDays, countDaysBetween } from '@placard/core'
import type { Schedule } from '../../database/schema'

export const MAX_INTERVAL_COUNT = 3650
export const MAX_LEAD_DAY_COUNT = 365

export type Recurrence = Pick<Schedule, 'anchorDate' | 'intervalCount' | 'intervalUnit'>

function getMonthIndex(calendarDate: string): number {
  return Number(calendarDate.slice(0, 4)) * 12 + Number(calendarDate.slice(5, 7)) - 1
}

/** Day.js does the same, but its parsing and formatting dominate a run over many schedules. */
function addMonths(calendarDate: string, monthCount: number): string {
  const date = new Date(calendarDate)
  const dayOfMonth = date.getUTCDate()
  // Day 0 of the following month is the last day of the target month.
  date.setUTCMonth(date.getUTCMonth() + monthCount + 1, 0)
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()))
  return date.toISOString().slice(0, 10)
}

/** The due date `index` intervals after the anchor. A day that the month lacks becomes the month's last day. */
export function getOccurrence({ anchorDate, intervalCount, intervalUnit }: Recurrence, index: number): string {
  if (intervalUnit === 'days') return addDays(anchorDate, index * intervalCount)
  return addMonths(anchorDate, index * intervalCount)
}

function getOccurrenceAfter(recurrence: Recurrence, date: string): string {
  const { anchorDate, intervalCount, intervalUnit } = recurrence
  const elapsedUnitCount =
    intervalUnit === 'days' ? countDaysBetween(anchorDate, date) : getMonthIndex(date) - getMonthIndex(anchorDate)
  let index = Math.max(0, Math.floor(elapsedUnitCount / intervalCount))
  while (getOccurrence(recurrence, index) <= date) index += 1
  return getOccurrence(recurrence, index)
}

/**
 * Returns the dates to assign on `today`, and the schedule's next due date after them. All dates that passed before
 * `today` yield one overdue inspection, on the earliest of them, because one visit covers them all.
 */
export function planDueDates(
  schedule: Recurrence & Pick<Schedule, 'nextDueDate' | 'leadDayCount'>,
  today: string
): { dueDates: string[]; nextDueDate: string } {
  const lastAssignableDate = addDays(today, schedule.leadDayCount)
  const dueDates: string[] = []
  let { nextDueDate } = schedule
  while (nextDueDate <= lastAssignableDate) {
    dueDates.push(nextDueDate)
    nextDueDate = getOccurrenceAfter(schedule, nextDueDate < today ? addDays(today, -1) : nextDueDate)
  }
  return { dueDates, nextDueDate }
}
