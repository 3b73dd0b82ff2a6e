import { getCalendarDate } from '@placard/core'
import dayjs from 'dayjs'

const numberFormatter = new Intl.NumberFormat('en-US')
const timeFormattersByTimeZone = new Map<string, Intl.DateTimeFormat>()

/** Formats a `YYYY-MM-DD` date as "Jan 8, 2027", or as "Jan 8" when `today` is given and is in the same year. */
export function formatDate(calendarDate: string, today?: string): string {
  const isCurrentYear = calendarDate.slice(0, 4) === today?.slice(0, 4)
  return dayjs(calendarDate).format(isCurrentYear ? 'MMM D' : 'MMM D, YYYY')
}

/** Returns, for example, "4:00 AM". */
export function formatTime(instant: Date, timeZone: string): string {
  const formatter =
    timeFormattersByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, timeStyle: 'short' })
  timeFormattersByTimeZone.set(timeZone, formatter)
  return formatter.format(instant)
}

/** Returns, for example, "Jan 8, 2027 at 4:00 AM". */
export function formatDateTime(instant: Date, timeZone: string): string {
  return `${formatDate(getCalendarDate(instant, timeZone))} at ${formatTime(instant, timeZone)}`
}

export function formatNumber(value: number): string {
  return numberFormatter.format(value)
}
