import dayjs from 'dayjs'

import type { DatePickerProps } from '@/domain/ports/DatePicker'

// The native pickers work with instants in the device's time zone, so both conversions use that zone.

/** Returns noon, which exists on every date; a daylight saving change skips midnight in some zones. */
export function toPickerDate(calendarDate: string): Date {
  return dayjs(calendarDate).hour(12).toDate()
}

export function toCalendarDate(pickerDate: Date): string {
  return dayjs(pickerDate).format('YYYY-MM-DD')
}

export function getPickerRange({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date
  maximumDate?: Date
} {
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).startOf('day').toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined
  }
}
