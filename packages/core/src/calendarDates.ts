const MILLISECONDS_PER_DAY = 86_400_000

/** Building a formatter costs far more than using one. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>()

/** Returns the `YYYY-MM-DD` date that `instant` falls on in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
  formattersByTimeZone.set(timeZone, formatter)
  const [month, day, year] = formatter.format(instant).split('/')
  return `${year}-${month}-${day}`
}

export function addDays(calendarDate: string, dayCount: number): string {
  return new Date(Date.parse(calendarDate) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10)
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MILLISECONDS_PER_DAY
}

/** True for a `YYYY-MM-DD` string that names a day that exists. */
export function isCalendarDate(text: string): boolean {
  return /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text
}
