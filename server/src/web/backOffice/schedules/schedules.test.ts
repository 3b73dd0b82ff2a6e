import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { readFormErrors, setUpBackOffice } from '../../../../test/backOfficeClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { insertScenario, insertSite, type Scenario } from '../../../../test/factories'
import { insertSchedule } from '../../../../test/scheduleFactories'
import { schedules, users } from '../../../database/schema'

const server = await setUpTestServer()
const { database } = server

function buildFields({ references }: Scenario, siteSearch = '') {
  return {
    typeId: references.typeId,
    assignedUserId: references.assignedUserId,
    intervalCount: '1',
    intervalUnit: 'months',
    nextDueDate: '2040-04-01',
    leadDayCount: '14',
    siteSearch,
    searchKey: JSON.stringify([siteSearch, ''])
  }
}

function listSchedules({ agency }: Scenario) {
  return database.select().from(schedules).where(eq(schedules.agencyId, agency.id)).orderBy(schedules.nextDueDate)
}

/** Adds three fuel stations to the scenario's plating works. */
async function setUpFuelStations() {
  const backOffice = await setUpBackOffice(server)
  for (const name of ['Northgate Fuel', 'Levee Fuel', 'Mill Street Fuel'])
    await insertSite(database, backOffice.agency, { name })
  return backOffice
}

describe('new schedule form', () => {
  it('creates a schedule for each site that matches the search', async () => {
    const backOffice = await setUpFuelStations()
    await backOffice.client.post('/admin/schedules/new', {
      ...buildFields(backOffice, 'fuel'),
      includesAllMatches: 'on'
    })
    expect(await listSchedules(backOffice)).toHaveLength(3)
  })

  it('spreads the first due dates over one interval', async () => {
    const backOffice = await setUpFuelStations()
    await backOffice.client.post('/admin/schedules/new', {
      ...buildFields(backOffice, 'fuel'),
      includesAllMatches: 'on',
      isStaggered: 'on'
    })
    expect((await listSchedules(backOffice)).map(schedule => schedule.nextDueDate)).toEqual([
      '2040-04-01',
      '2040-04-11',
      '2040-04-21'
    ])
  })

  it('creates nothing when the search changed since its matches were shown', async () => {
    const backOffice = await setUpFuelStations()
    await backOffice.client.post('/admin/schedules/new', {
      ...buildFields(backOffice, 'fuel'),
      siteSearch: '',
      includesAllMatches: 'on'
    })
    expect(await listSchedules(backOffice)).toEqual([])
  })

  it('leaves a site’s existing schedule unchanged', async () => {
    const backOffice = await setUpFuelStations()
    await insertSchedule(database, backOffice, '2039-01-01')
    await backOffice.client.post('/admin/schedules/new', { ...buildFields(backOffice), includesAllMatches: 'on' })
    expect((await listSchedules(backOffice)).map(schedule => schedule.nextDueDate)).toEqual([
      '2039-01-01',
      '2040-04-01',
      '2040-04-01',
      '2040-04-01'
    ])
  })

  it('asks for a site when none is chosen', async () => {
    const backOffice = await setUpBackOffice(server)
    expect(await readFormErrors(await backOffice.client.post('/admin/schedules/new', buildFields(backOffice)))).toEqual(
      { siteIds: 'Choose at least one site.' }
    )
  })

  it('refuses the site, type and inspector of another agency', async () => {
    const { client } = await setUpBackOffice(server)
    const other = await insertScenario(database)
    const errors = await readFormErrors(
      await client.post('/admin/schedules/new', { ...buildFields(other), 'siteIds[]': other.site.id })
    )
    expect(Object.keys(errors)).toEqual(['siteIds', 'typeId', 'assignedUserId'])
  })
})

describe('schedule editor', () => {
  it.each([
    ['2041-02-28', '2041-01-31'],
    ['2041-02-15', '2041-02-15']
  ])('saving a month-end schedule with the due date %s gives the anchor %s', async (nextDueDate, anchorDate) => {
    const backOffice = await setUpBackOffice(server)
    const schedule = await insertSchedule(database, backOffice, '2041-02-28', { anchorDate: '2041-01-31' })
    await backOffice.client.post(`/admin/schedules/${schedule.id}/edit`, {
      ...buildFields(backOffice),
      nextDueDate,
      active: 'on'
    })
    expect(await listSchedules(backOffice)).toMatchObject([{ anchorDate, leadDayCount: 14 }])
  })
})

describe('a schedule whose inspector is inactive', () => {
  it.each([
    ['/admin', '>1 schedule</a>'],
    ['/admin/schedules?status=flagged', 'Inspector inactive</span>']
  ])('is flagged on %s', async (path, expectedHtml) => {
    const backOffice = await setUpBackOffice(server)
    await insertSchedule(database, backOffice, '2040-01-01')
    await database.update(users).set({ active: false }).where(eq(users.id, backOffice.inspector.id))
    expect(await backOffice.readPage(path)).toContain(expectedHtml)
  })
})
