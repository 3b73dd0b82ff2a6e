import dayjs from 'dayjs'

/** A `YYYY-MM-DD` string keeps its day in every time zone. An instant is shown in the phone's time zone. */
type DateInput = Date | string | number

const METERS_PER_MILE = 1609.344
const numberFormatter = new Intl.NumberFormat('en-US')

/** "Jan 11", or "Mar 4, 2026" when the year is not that of `today`. */
export function formatShortDate(date: DateInput, today: DateInput): string {
  return dayjs(date).isSame(today, 'year') ? dayjs(date).format('MMM D') : formatDate(date)
}

/** "Jan 11, 2027" */
export function formatDate(date: DateInput): string {
  return dayjs(date).format('MMM D, YYYY')
}

/** "Mon, Jan 11, 2027" */
export function formatDateWithWeekday(date: DateInput): string {
  return dayjs(date).format('ddd, MMM D, YYYY')
}

/** "January 11, 2027" */
export function formatLongDate(date: DateInput): string {
  return dayjs(date).format('MMMM D, YYYY')
}

/** "Monday, January 11", or "Mon, Jan 11" */
export function formatDayHeading(date: DateInput, length: 'long' | 'short' = 'long'): string {
  return dayjs(date).format(length === 'long' ? 'dddd, MMMM D' : 'ddd, MMM D')
}

/** "8:42 AM" */
export function formatTime(instant: DateInput): string {
  return dayjs(instant).format('h:mm A')
}

/** "8:42 AM" on the day of `now`, otherwise "Jan 8, 8:42 AM". */
export function formatTimestamp(instant: DateInput, now: DateInput): string {
  const time = formatTime(instant)
  return dayjs(instant).isSame(now, 'day') ? time : `${formatShortDate(instant, now)}, ${time}`
}

/** "2.1 mi", without the decimal from 10 miles. */
export function formatDistance(meters: number): string {
  const miles = meters / METERS_PER_MILE
  if (miles < 0.05) return '< 0.1 mi'
  return `${miles < 9.95 ? miles.toFixed(1) : formatNumber(Math.round(miles))} mi`
}

/** "62 MB", in the decimal units that iOS and Android show. */
export function formatBytes(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.ceil(byteCount / 1e3)} KB`
  const [size, unit] = byteCount < 999_500_000 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB']
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${unit}`
}

/** "4,000" */
export function formatNumber(value: number): string {
  return numberFormatter.format(value)
}

/** Joins the parts that are present with a middle dot: "Retail food · Routine". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** "DO" for "Dana Okafor" */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0])
  return `${first}${others.at(-1) ?? ''}`.toUpperCase()
}
