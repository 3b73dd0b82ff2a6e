import { addDays, isCalendarDate } from '@placard/core'
import dayjs from 'dayjs'
import customParseFormat from 'dayjs/plugin/customParseFormat.js'
import { createFileError, quoteValue } from './importErrors'
import type { ImportRow } from './ImportRow'

dayjs.extend(customParseFormat)

const DATE_FORMATS = [
  'YYYY-MM-DD',
  'YYYY-M-D',
  'YYYY/MM/DD',
  'YYYY/M/D',
  'YYYYMMDD',
  'M/D/YYYY',
  'M/D/YY',
  'M-D-YYYY',
  'M-D-YY',
  'MMM D, YYYY',
  'MMMM D, YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'D-MMM-YYYY',
  'D-MMM-YY'
]
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}.*$/
const YEAR_LAST_PATTERN = /^(\d{1,2})[/-](\d{1,2})[/-]\d+$/
/** A date cell that lost its format holds the number of days since this date. */
const SPREADSHEET_EPOCH = '1899-12-30'

function parseDate(text: string): string {
  if (isCalendarDate(text)) return text
  if (/^[3-6]\d{4}$/.test(text)) return addDays(SPREADSHEET_EPOCH, Number(text))
  // Strict parsing refuses a leading zero that the format lacks.
  const unpaddedText = text.replaceAll(/\b0(\d[ ,/-])/g, '$1').replace(/^(\d{4}[/-]\d+[/-])0/, '$1')
  return dayjs(unpaddedText, DATE_FORMATS, true).format('YYYY-MM-DD')
}

/**
 * Returns `YYYY-MM-DD`. A numeric date is month first, as in the United States. One that can only be day first fails the
 * import, because the file's other dates would be misread.
 */
export function readDate(row: ImportRow, key: string, addNote: (note: string) => void): string | undefined {
  const text = row.getText(key)?.replace(TIME_SUFFIX_PATTERN, '')
  if (text === undefined) return undefined

  const [, month, day] = (YEAR_LAST_PATTERN.exec(text) ?? []).map(Number)
  if (month && day) {
    if (month > 12 && day <= 12) {
      throw createFileError(
        `Row ${row.rowNumber} has the date ${quoteValue(text)}, with the day first. Write dates as month/day/year or year-month-day.`
      )
    }
    addNote('Dates are read as month/day/year, so 4/3/2027 is April 3.')
  }
  const date = parseDate(text)
  if (!isCalendarDate(date) || date < '1900' || date >= '2200') {
    throw row.createError(key, 'is not a date such as 2027-03-31 or 3/31/2027.')
  }
  return date
}
