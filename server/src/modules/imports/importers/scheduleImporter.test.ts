import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { insertScenario } from '../../../../test/factories'
import { importContent } from '../../../../test/importFixtures'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { type Agency, schedules } from '../../../database/schema'
import { runSchedules } from '../../schedules/runSchedules'

const server = await setUpTestServer()
let agency: Agency

beforeEach(async () => {
  agency = (await insertScenario(server.database)).agency
})

async function importSchedule(intervalCells: Record<string, string>, nextDueDate = '2030-01-31') {
  const csv = `cers id,type,inspector,next due,${Object.keys(intervalCells).join()}
10482213,Hazardous waste,Dana Okafor,${nextDueDate},${Object.values(intervalCells).join()}`
  const result = await importContent(server, agency, 'schedules', csv)
  return { ...result, rows: await server.database.select().from(schedules).where(eq(schedules.agencyId, agency.id)) }
}

describe('the schedules import', () => {
  it.each([
    [{ interval: '90 days' }, 90, 'days'],
    [{ frequency: 'Annual' }, 12, 'months'],
    [{ interval: '2', unit: 'weeks' }, 14, 'days'],
    [{ interval_months: '6' }, 6, 'months']
  ])('reads the interval %j', async (cells, intervalCount, intervalUnit) => {
    expect((await importSchedule(cells)).rows).toMatchObject([
      { intervalCount, intervalUnit, anchorDate: '2030-01-31', nextDueDate: '2030-01-31' }
    ])
  })

  it.each(['6', 'biannual', '0 days'])('rejects the interval %s', async interval => {
    expect((await importSchedule({ interval })).rejectedRows).toEqual([
      { rowNumber: 2, reason: `Interval “${interval}” is not an interval such as 90 days, 6 months or annual.` }
    ])
  })

  it('moves the due date and the anchor to a new date', async () => {
    await importSchedule({ interval: 'monthly' })
    expect((await importSchedule({ interval: 'monthly' }, '2030-03-15')).rows).toMatchObject([
      { anchorDate: '2030-03-15', nextDueDate: '2030-03-15' }
    ])
  })

  it('does not move a schedule back to a date that it has assigned', async () => {
    await importSchedule({ interval: 'monthly' })
    server.setTime(new Date('2030-01-31T20:00:00Z'))
    await runSchedules(server, agency)
    expect(await importSchedule({ interval: 'monthly' })).toMatchObject({
      unchangedCount: 1,
      rows: [{ anchorDate: '2030-01-31', nextDueDate: '2030-02-28' }]
    })
  })
})
