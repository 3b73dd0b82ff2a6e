import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { insertScenario, insertUser, type Scenario } from '../../../../test/factories'
import { importContent } from '../../../../test/importFixtures'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { assignments, type Inspection, inspections, inspectionTypes, notes } from '../../../database/schema'

const server = await setUpTestServer()
const { database } = server
let scenario: Scenario

beforeEach(async () => {
  scenario = await insertScenario(database, { inspection: { scheduledDate: '2027-03-01' } })
  await insertUser(database, scenario.agency, { displayName: 'Mateo Ruiz' })
})

/** By default the row describes the scenario's inspection. */
function importRow(cells: Record<string, string> = {}, isDryRun = false) {
  const row = {
    site: 'Alder Plating Works',
    type: 'hazardous waste',
    date: '2027-03-01',
    inspector: scenario.inspector.email,
    ...cells
  }
  const csv = `${Object.keys(row).join(';')}\n${Object.values(row).join(';')}`
  return importContent(server, scenario.agency, 'inspections', csv, { isDryRun })
}

function listInspections() {
  return database
    .select()
    .from(inspections)
    .where(eq(inspections.agencyId, scenario.agency.id))
    .orderBy(inspections.scheduledDate)
}

async function listTypeNames() {
  const types = await database.select().from(inspectionTypes).where(eq(inspectionTypes.agencyId, scenario.agency.id))
  return types.map(type => type.name).sort()
}

async function updateInspections(changes: Partial<Inspection>) {
  await database.update(inspections).set(changes).where(eq(inspections.agencyId, scenario.agency.id))
}

describe('the inspections import', () => {
  it.each([
    '2027-04-05',
    '4/5/2027',
    '04/05/27',
    '20270405',
    'Apr 5, 2027',
    '05-Apr-2027',
    '2027-04-05T23:30:00-08:00',
    '46482'
  ])('assigns an inspection on April 5 for the date %s', async date => {
    await importRow({ date })
    expect((await listInspections())[1]).toMatchObject({ ...scenario.references, scheduledDate: '2027-04-05' })
  })

  it('fails on a date with the day first', async () => {
    await expect(importRow({ date: '25/04/2027' })).rejects.toThrow(
      'Row 2 has the date “25/04/2027”, with the day first.'
    )
  })

  it('creates the type that a row names', async () => {
    await importRow({ type: 'Public pool' })
    expect(await listTypeNames()).toEqual(['Hazardous waste', 'Public pool'])
  })

  it('creates no type in a dry run', async () => {
    await importRow({ type: 'Public pool' }, true)
    expect(await listTypeNames()).toEqual(['Hazardous waste'])
  })

  it('does not duplicate an inspection that exists for the site, type and date', async () => {
    expect(await importRow()).toMatchObject({ createdCount: 0, unchangedCount: 1 })
  })

  it('records a changed inspector as an assignment', async () => {
    await importRow({ inspector: 'mateo ruiz' })
    expect(await database.$count(assignments, eq(assignments.fromUserId, scenario.inspector.id))).toBe(1)
  })

  it('changes the date of an inspection that has an ID', async () => {
    await importRow({ inspection_id: 'A1' })
    await importRow({ inspection_id: 'A1', date: '2027-03-09' })
    expect(await listInspections()).toMatchObject([{ scheduledDate: '2027-03-09' }])
  })

  it.each([
    ['imported', '2027-04-05'],
    ['matched', '2027-03-01']
  ])('does not recreate an inspection that was %s and then rescheduled', async (_, date) => {
    await importRow({ date })
    await updateInspections({ scheduledDate: '2027-06-01' })
    expect(await importRow({ date })).toMatchObject({ createdCount: 0, unchangedCount: 1 })
  })

  it.each([
    ['is in progress', () => updateInspections({ status: 'in_progress' })],
    [
      'has a note',
      () =>
        database
          .insert(notes)
          .values({ inspectionId: scenario.inspection.id, authorId: scenario.inspector.id, text: 'Gate locked' })
    ]
  ])('refuses to change an inspection that %s', async (_, beginWork) => {
    await beginWork()
    const rowsBefore = await listInspections()
    expect((await importRow({ inspector: 'Mateo Ruiz' })).rejectedRows).toEqual([
      { rowNumber: 2, reason: 'Work on this inspection has begun, so it is left as it is.' }
    ])
    expect(await listInspections()).toEqual(rowsBefore)
  })

  it('rejects an inspector of another agency', async () => {
    const { inspector } = await insertScenario(database)
    expect((await importRow({ inspector: inspector.email })).rejectedRows[0]?.reason).toContain(
      'is not an active inspector'
    )
  })

  it.each([
    [{ site: 'Mill Bakery' }, 'No site matches “Mill Bakery”. Import or add the site first.'],
    [{ date: '2/30/2027' }, 'Date “2/30/2027” is not a date such as 2027-03-31 or 3/31/2027.'],
    [{ date: '04.05.2027' }, 'Date “04.05.2027” is not a date such as 2027-03-31 or 3/31/2027.']
  ])('rejects a row with %j', async (cells, reason) => {
    expect((await importRow(cells)).rejectedRows).toEqual([{ rowNumber: 2, reason }])
  })
})
