import { addDays } from '@placard/core'
import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { planDueDates } from './dueDates'

type PlannedSchedule = Parameters<typeof planDueDates>[0]

function buildSchedule(anchorDate: string, overrides: Partial<PlannedSchedule> = {}): PlannedSchedule {
  return {
    anchorDate,
    nextDueDate: anchorDate,
    intervalCount: 1,
    intervalUnit: 'months',
    leadDayCount: 0,
    ...overrides
  }
}

/** Plans on each of `dayCount` days from `firstDate`, as the daily job does, and returns all the due dates. */
function planDaily(schedule: PlannedSchedule, firstDate: string, dayCount: number): string[] {
  let { nextDueDate } = schedule
  return Array.from({ length: dayCount }).flatMap((_, index) => {
    const plan = planDueDates({ ...schedule, nextDueDate }, addDays(firstDate, index))
    nextDueDate = plan.nextDueDate
    return plan.dueDates
  })
}

describe('planDueDates', () => {
  it('returns to the 31st after a shorter month', () => {
    expect(planDaily(buildSchedule('2027-01-31'), '2027-01-31', 121)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
      '2027-05-31'
    ])
  })

  it('returns a yearly schedule to February 29 in the next leap year', () => {
    const schedule = buildSchedule('2024-02-29', { intervalCount: 12, nextDueDate: '2027-02-28' })
    expect(planDueDates(schedule, '2027-02-28').nextDueDate).toBe('2028-02-29')
  })

  it('plans nothing one day before the lead time starts', () => {
    expect(planDueDates(buildSchedule('2027-03-15', { leadDayCount: 14 }), '2027-02-28').dueDates).toEqual([])
  })

  it('plans every due date within the lead time', () => {
    const schedule = buildSchedule('2027-03-01', { intervalCount: 7, intervalUnit: 'days', leadDayCount: 14 })
    expect(planDueDates(schedule, '2027-03-01')).toEqual({
      dueDates: ['2027-03-01', '2027-03-08', '2027-03-15'],
      nextDueDate: '2027-03-22'
    })
  })

  it('plans one overdue date for years of missed dates', () => {
    expect(planDueDates(buildSchedule('2019-05-20'), '2027-01-11')).toEqual({
      dueDates: ['2019-05-20'],
      nextDueDate: '2027-01-20'
    })
  })

  it('plans both a missed date and the date of today', () => {
    const schedule = buildSchedule('2027-01-10', { intervalUnit: 'days' })
    expect(planDueDates(schedule, '2027-01-11').dueDates).toEqual(['2027-01-10', '2027-01-11'])
  })

  it('plans nothing the second time on one day, for any schedule', () => {
    const scheduleArbitrary = fc.record({
      anchorDate: fc.integer({ min: -2000, max: 400 }).map(dayCount => addDays('2027-01-11', dayCount)),
      intervalCount: fc.integer({ min: 1, max: 40 }),
      intervalUnit: fc.constantFrom('days', 'months'),
      leadDayCount: fc.integer({ min: 0, max: 365 })
    })
    fc.assert(
      fc.property(scheduleArbitrary, values => {
        const { nextDueDate } = planDueDates(buildSchedule(values.anchorDate, values), '2027-01-11')
        expect(planDueDates({ ...values, nextDueDate }, '2027-01-11').dueDates).toEqual([])
      }),
      { seed: 1 }
    )
  })
})
