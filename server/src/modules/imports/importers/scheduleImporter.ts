import { eq, sql } from 'drizzle-orm'
import { inspections, type Schedule, schedules } from '../../../database/schema'
import { MAX_INTERVAL_COUNT, MAX_LEAD_DAY_COUNT } from '../../schedules/dueDates'
import type { ImportRow } from '../ImportRow'
import type { RecordCounts } from '../importTypes'
import { readDate } from '../readDate'
import type { ImportContext, Importer } from './importer'
import { createCounts, findChanges, groupRows, saveRows } from './records'
import { loadReferenceResolver, REFERENCE_FIELDS, type References, REQUIRED_REFERENCE_FIELDS } from './references'

type Interval = Pick<Schedule, 'intervalCount' | 'intervalUnit'>

type ScheduleValues = References & { interval: Interval; nextDueDate: string; leadDayCount?: number }

type StoredSchedule = { schedule: Schedule; lastAssignedDate: string | null }

/** Units and frequencies. "Biannual" is left out, because it means both 6 and 24 months. */
const INTERVAL_WORDS: [pattern: RegExp, count: number, unit: Interval['intervalUnit']][] = [
  [/^(days?|daily)$/, 1, 'days'],
  [/^(weeks?|weekly)$/, 7, 'days'],
  [/^(months?|monthly)$/, 1, 'months'],
  [/^quarterly$/, 3, 'months'],
  [/^semi-?annual(ly)?$/, 6, 'months'],
  [/^(years?|yearly|annual(ly)?)$/, 12, 'months'],
  [/^biennial(ly)?$/, 24, 'months'],
  [/^triennial(ly)?$/, 36, 'months']
]

function readInterval(row: ImportRow): Interval {
  const monthCount = row.getInteger('intervalMonths', 1, MAX_INTERVAL_COUNT)
  if (monthCount) return { intervalCount: monthCount, intervalUnit: 'months' }
  const dayCount = row.getInteger('intervalDays', 1, MAX_INTERVAL_COUNT)
  if (dayCount) return { intervalCount: dayCount, intervalUnit: 'days' }

  const text = row.requireValue('interval', row.getText('interval')).toLowerCase()
  const [, multiplier = '1', word = ''] = /^(?:every )?(?:(\d+)(?:[.,]0{1,2})? ?)?([a-z-]+)$/.exec(text) ?? []
  const [, unitCount = 0, intervalUnit] = INTERVAL_WORDS.find(([pattern]) => pattern.test(word)) ?? []
  const intervalCount = Number(multiplier) * unitCount
  if (!intervalUnit || intervalCount < 1 || intervalCount > MAX_INTERVAL_COUNT) {
    throw row.createError('interval', 'is not an interval such as 90 days, 6 months or annual.')
  }
  return { intervalCount, intervalUnit }
}

function getScheduleKey({ siteId, typeId }: Pick<Schedule, 'siteId' | 'typeId'>): string {
  return `${siteId}/${typeId}`
}

async function lockStoredSchedules({ transaction, agencyId }: ImportContext): Promise<Map<string, StoredSchedule>> {
  const lastAssignedDate = sql<
    string | null
  >`(select max(scheduled_date)::text from ${inspections} where schedule_id = schedules.id)`
  const rows = await transaction
    .select({ schedule: schedules, lastAssignedDate })
    .from(schedules)
    .where(eq(schedules.agencyId, agencyId))
    .for('no key update')
  return new Map(rows.map(row => [getScheduleKey(row.schedule), row]))
}

/** Undefined when the file changes nothing. An old file never moves a schedule back to a date that it has assigned. */
function planUpdate({ schedule, lastAssignedDate }: StoredSchedule, values: ScheduleValues): Schedule | undefined {
  const { assignedUserId, leadDayCount, interval } = values
  const isDateAssigned =
    lastAssignedDate && (values.nextDueDate <= lastAssignedDate || values.nextDueDate === schedule.anchorDate)
  const timingChanges = findChanges(schedule, {
    ...interval,
    nextDueDate: isDateAssigned ? undefined : values.nextDueDate
  })
  const otherChanges = findChanges(schedule, { assignedUserId, leadDayCount })
  if (!timingChanges && !otherChanges) return undefined
  const updatedSchedule = { ...schedule, ...timingChanges, ...otherChanges }
  return timingChanges ? { ...updatedSchedule, anchorDate: updatedSchedule.nextDueDate } : updatedSchedule
}

async function importSchedules(context: ImportContext): Promise<RecordCounts> {
  const resolver = await loadReferenceResolver(context)
  const rows = context.readRows((row): ScheduleValues => ({
    interval: readInterval(row),
    nextDueDate: row.requireValue('nextDueDate', readDate(row, 'nextDueDate', context.addNote)),
    leadDayCount: row.getInteger('leadDays', 0, MAX_LEAD_DAY_COUNT),
    ...resolver.resolveRow(row)
  }))
  const groups = await groupRows(context, rows, getScheduleKey)
  const storedSchedules = await lockStoredSchedules(context)

  const counts = createCounts()
  const writes: (typeof schedules.$inferInsert)[] = []
  for (const [key, { values }] of groups) {
    const stored = storedSchedules.get(key)
    if (stored) {
      const schedule = planUpdate(stored, values)
      if (schedule) writes.push(schedule)
      counts[schedule ? 'updatedCount' : 'unchangedCount'] += 1
    } else {
      const { interval, ...columns } = values
      writes.push({ ...columns, ...interval, agencyId: context.agencyId, anchorDate: values.nextDueDate })
      counts.createdCount += 1
    }
  }
  await resolver.createTypes(writes.map(schedule => schedule.typeId))
  if (!context.isDryRun) await saveRows(context.transaction, schedules, writes)
  return counts
}

export const scheduleImporter: Importer = {
  label: 'Schedules',
  description: 'Recurring visits: site, inspection type, interval, next due date and inspector.',
  formats: ['csv', 'xlsx'],
  fields: [
    ...REFERENCE_FIELDS,
    {
      key: 'nextDueDate',
      label: 'Next due date',
      aliases: ['next due', 'due date', 'next inspection', 'next inspection date', 'start date', 'due', 'date']
    },
    {
      key: 'interval',
      label: 'Interval',
      hint: 'Such as 90 days, 6 months or annual. The number and the unit may be in two columns.',
      aliases: ['frequency', 'every'],
      parts: [
        { aliases: ['interval count', 'interval', 'frequency', 'every'], isRequired: true },
        { aliases: ['interval unit', 'frequency unit', 'unit'], isRequired: true }
      ]
    },
    { key: 'intervalMonths', label: 'Interval in months', aliases: ['frequency months', 'months'] },
    { key: 'intervalDays', label: 'Interval in days', aliases: ['frequency days', 'days'] },
    { key: 'leadDays', label: 'Days ahead to assign', aliases: ['lead day count', 'lead time', 'days ahead'] }
  ],
  requiredFields: [...REQUIRED_REFERENCE_FIELDS, ['nextDueDate'], ['interval', 'intervalMonths', 'intervalDays']],
  importRows: importSchedules
}
