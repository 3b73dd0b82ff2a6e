import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { insertInspection, insertScenario } from '../../../test/factories'
import { insertSchedule } from '../../../test/scheduleFactories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import {
  agencies,
  assignments,
  inspections,
  inspectionTypes,
  type Schedule,
  scheduleRuns,
  schedules,
  sites,
  users
} from '../../database/schema'
import { runSchedules, runSchedulesIfDue } from './runSchedules'
import { runDailySchedules } from './scheduleJob'

const server = await setUpTestServer()
const { database } = server

/** An agency in Los Angeles with a monthly schedule due on 2040-03-10. The clock reads 10:00 on that day. */
async function setUpDueSchedule() {
  server.setTime(new Date('2040-03-10T18:00:00Z'))
  const scenario = await insertScenario(database)
  return { ...scenario, schedule: await insertSchedule(database, scenario, '2040-03-10') }
}

async function listScheduledDates(schedule: Schedule): Promise<string[]> {
  const rows = await database
    .select()
    .from(inspections)
    .where(eq(inspections.scheduleId, schedule.id))
    .orderBy(inspections.scheduledDate)
  return rows.map(inspection => inspection.scheduledDate)
}

describe('runSchedules', () => {
  it('assigns a due inspection to the inspector with the source schedule', async () => {
    const { agency, inspector, schedule } = await setUpDueSchedule()
    await runSchedules(server, agency)
    const rows = await database
      .select({ date: inspections.scheduledDate, toUserId: assignments.toUserId, source: assignments.source })
      .from(inspections)
      .innerJoin(assignments, eq(assignments.id, inspections.assignmentId))
      .where(eq(inspections.scheduleId, schedule.id))
    expect(rows).toEqual([{ date: '2040-03-10', toUserId: inspector.id, source: 'schedule' }])
  })

  it('advances the next due date by one interval', async () => {
    const { agency, schedule } = await setUpDueSchedule()
    await runSchedules(server, agency)
    expect(await database.select().from(schedules).where(eq(schedules.id, schedule.id))).toMatchObject([
      { nextDueDate: '2040-04-10' }
    ])
  })

  it('creates one inspection when four runs overlap', async () => {
    const { agency, schedule } = await setUpDueSchedule()
    await Promise.all(Array.from({ length: 4 }, () => runSchedules(server, agency)))
    expect(await listScheduledDates(schedule)).toEqual(['2040-03-10'])
  })

  it('keeps the due date of an inspection whose day was missed', async () => {
    const { agency, schedule } = await setUpDueSchedule()
    server.setTime(new Date('2040-03-13T18:00:00Z'))
    await runSchedules(server, agency)
    expect(await listScheduledDates(schedule)).toEqual(['2040-03-10'])
  })

  it('creates nothing while the due date has begun in UTC but not in the agency’s zone', async () => {
    const { agency } = await setUpDueSchedule()
    server.setTime(new Date('2040-03-10T07:00:00Z'))
    expect(await runSchedules(server, agency)).toBe(0)
  })

  it('creates the inspection when the inspector is inactive', async () => {
    const { agency, inspector } = await setUpDueSchedule()
    await database.update(users).set({ active: false }).where(eq(users.id, inspector.id))
    expect(await runSchedules(server, agency)).toBe(1)
  })

  it.each([
    ['schedule', schedules],
    ['site', sites],
    ['inspection type', inspectionTypes]
  ])('creates nothing when the %s is inactive', async (_, table) => {
    const { agency } = await setUpDueSchedule()
    await database.update(table).set({ active: false }).where(eq(table.agencyId, agency.id))
    expect(await runSchedules(server, agency)).toBe(0)
  })

  it('creates nothing when the site already has that inspection on the due date', async () => {
    const { agency, references } = await setUpDueSchedule()
    await insertInspection(database, agency, { ...references, scheduledDate: '2040-03-10' })
    expect(await runSchedules(server, agency)).toBe(0)
  })

  it('does not run another agency’s schedule', async () => {
    const [own, other] = [await setUpDueSchedule(), await setUpDueSchedule()]
    await runSchedules(server, own.agency)
    expect(await listScheduledDates(other.schedule)).toEqual([])
  })
})

describe('runSchedulesIfDue', () => {
  /** Checks at each of `instants`, and returns those at which a run took place. */
  async function listRunTimes(instants: string[], scheduleRunTime = '04:00'): Promise<string[]> {
    const { agency } = await setUpDueSchedule()
    for (const instant of instants) {
      server.setTime(new Date(instant))
      await runSchedulesIfDue(server, { ...agency, scheduleRunTime })
    }
    const runs = await database
      .select()
      .from(scheduleRuns)
      .where(eq(scheduleRuns.agencyId, agency.id))
      .orderBy(scheduleRuns.ranAt)
    return runs.map(run => `${run.ranAt.toISOString().slice(0, 16)}Z`)
  }

  it('runs once a day, at the run time in the agency’s zone', async () => {
    expect(
      await listRunTimes(['2040-01-09T20:00Z', '2040-01-10T11:59Z', '2040-01-10T12:00Z', '2040-01-10T12:01Z'])
    ).toEqual(['2040-01-09T20:00Z', '2040-01-10T12:00Z'])
  })

  it('catches up before the next run time when the server was down for the last one', async () => {
    expect(await listRunTimes(['2040-01-09T12:00Z', '2040-01-11T09:00Z'])).toEqual([
      '2040-01-09T12:00Z',
      '2040-01-11T09:00Z'
    ])
  })

  it('runs on the day when daylight saving skips the run time', async () => {
    expect(await listRunTimes(['2040-03-10T10:30Z', '2040-03-11T09:59Z', '2040-03-11T10:00Z'], '02:30')).toEqual([
      '2040-03-10T10:30Z',
      '2040-03-11T10:00Z'
    ])
  })
})

describe('runDailySchedules', () => {
  it('runs an agency’s schedules when another agency’s run fails', async () => {
    const [broken, working] = [await setUpDueSchedule(), await setUpDueSchedule()]
    await database.update(agencies).set({ scheduleRunTime: 'never' }).where(eq(agencies.id, broken.agency.id))
    await database.update(agencies).set({ scheduleRunTime: '05:00' }).where(eq(agencies.id, working.agency.id))
    await runDailySchedules({ ...server, logger: server.logger.child({}, { level: 'silent' }) })
    expect(await listScheduledDates(working.schedule)).toEqual(['2040-03-10'])
  })
})
