import type { JSX } from 'hono/jsx/jsx-runtime'
import { z } from 'zod'
import { intervalUnitEnum } from '../../../database/schema'
import { MAX_INTERVAL_COUNT, MAX_LEAD_DAY_COUNT } from '../../../modules/schedules/dueDates'
import { createOptions, type Option, SelectField, TextField } from '../../components'
import { createDateSchema, createIntegerSchema } from '../fieldSchemas'

export const SCHEDULES_PARENT = { href: '/admin/schedules', label: 'Schedules' }

export const recurrenceSchema = z.object({
  intervalCount: createIntegerSchema('the interval', { min: 1, max: MAX_INTERVAL_COUNT }),
  intervalUnit: z.enum(intervalUnitEnum.enumValues, 'Choose days or months.'),
  nextDueDate: createDateSchema('the next due date'),
  leadDayCount: createIntegerSchema('the days ahead', { min: 0, max: MAX_LEAD_DAY_COUNT })
})

export function ScheduleFields({ inspectorOptions }: { inspectorOptions: Option[] }): JSX.Element {
  return (
    <>
      <SelectField
        name="assignedUserId"
        label="Inspector"
        emptyLabel="Choose an inspector"
        options={inspectorOptions}
      />
      <div class="columns">
        <TextField name="intervalCount" label="Repeat every" inputmode="numeric" />
        <SelectField name="intervalUnit" label="Unit" options={createOptions({ months: 'Months', days: 'Days' })} />
      </div>
      <div class="columns">
        <TextField name="nextDueDate" label="Next due date" type="date" />
        <TextField
          name="leadDayCount"
          label="Days ahead to assign"
          inputmode="numeric"
          hint="The inspection reaches the phone this many days before it is due."
        />
      </div>
    </>
  )
}
