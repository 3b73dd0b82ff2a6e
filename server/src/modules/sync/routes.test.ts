import { eq, sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import type { ApiClient } from '../../../test/apiClient'
import { buildNote, startEditScenario } from '../../../test/editScenario'
import {
  describeSubmission,
  insertAgency,
  insertFieldDefinition,
  insertInspection,
  insertViolation
} from '../../../test/factories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { contacts, libraryItems, notes, parcels, sites } from '../../database/schema'
import { createInspections } from '../inspections/createInspections'

const server = await setUpTestServer()

async function downloadCursor(client: ApiClient) {
  return (await client.downloadPage()).cursor
}

describe('the scope', () => {
  test("omits a colleague's inspection", async () => {
    const { addColleague } = await startEditScenario(server)

    expect(await (await addColleague()).client.downloadPage()).toMatchObject({
      inspections: [],
      sites: [],
      inspectionIds: []
    })
  })

  test("of a supervisor is their own agency's inspections", async () => {
    const { inspection, addColleague } = await startEditScenario(server)
    await startEditScenario(server)

    expect((await (await addColleague({ role: 'supervisor' })).client.downloadPage()).inspectionIds).toEqual([
      inspection.id
    ])
  })

  test.each([
    ['2027-02-03T18:00:00Z', 1],
    ['2027-02-03T18:10:00Z', 0]
  ])('at %s holds %i inspection submitted on January 4', async (now, expectedCount) => {
    server.setTime(new Date(now))
    const { client } = await startEditScenario(server, describeSubmission('2027-01-04'))

    expect((await client.downloadPage()).inspections).toHaveLength(expectedCount)
  })

  test('is listed when an inspection is cancelled', async () => {
    const { client, updateInspection } = await startEditScenario(server)
    const { cursor } = await client.downloadPage()

    await updateInspection({ cancelledAt: new Date() })

    expect((await client.downloadPage(cursor)).inspectionIds).toEqual([])
  })
})

describe('a download since a cursor', () => {
  test('with no change is under 1 KB', async () => {
    const { client } = await startEditScenario(server)

    const response = await client.get(`/sync?since=${await downloadCursor(client)}`)

    expect((await response.text()).length).toBeLessThan(1000)
  })

  test('does not repeat a change while an older transaction is still open', async () => {
    const page = await server.database.transaction(async transaction => {
      await transaction.execute(sql`select pg_current_xact_id()`)
      const { client } = await startEditScenario(server)
      return client.downloadPage(await downloadCursor(client))
    })

    expect(page).toMatchObject({ settings: null, sites: [], inspections: [] })
  })

  test('has a change that was uncommitted during the previous download', async () => {
    const { client, contact } = await startEditScenario(server)

    const { cursor } = await server.database.transaction(async transaction => {
      await transaction.update(contacts).set({ phone: '555-0100' }).where(eq(contacts.id, contact.id))
      // A later transaction commits first.
      await insertAgency(server.database)
      return client.downloadPage()
    })

    expect((await client.downloadPage(cursor)).sites).toMatchObject([{ ownerContact: { phone: '555-0100' } }])
  })

  test('has an inspection whose note was deleted directly in the database', async () => {
    const { client, inspection } = await startEditScenario(server)
    await client.sendEdit(inspection, 'save_note', buildNote())
    const cursor = await downloadCursor(client)

    await server.database.delete(notes).where(eq(notes.inspectionId, inspection.id))

    expect((await client.downloadPage(cursor)).inspections).toMatchObject([{ id: inspection.id, notes: [] }])
  })

  test('has a site whose contact changed', async () => {
    const { client, contact } = await startEditScenario(server)
    const cursor = await downloadCursor(client)

    await server.database.update(contacts).set({ phone: '555-0100' }).where(eq(contacts.id, contact.id))

    expect((await client.downloadPage(cursor)).sites).toMatchObject([{ ownerContact: { phone: '555-0100' } }])
  })

  test("has a site whose history gained a colleague's inspection", async () => {
    const { client, agency, references, addColleague } = await startEditScenario(server)
    const { user } = await addColleague({ displayName: 'Linh Tran' })
    const cursor = await downloadCursor(client)

    await insertInspection(server.database, agency, {
      ...references,
      assignedUserId: user.id,
      ...describeSubmission('2026-03-04')
    })

    expect((await client.downloadPage(cursor)).sites).toMatchObject([{ history: [{ inspectorName: 'Linh Tran' }] }])
  })

  test('has the library when an item was deleted', async () => {
    const { client, libraryItem } = await startEditScenario(server)
    const cursor = await downloadCursor(client)

    await server.database.delete(libraryItems).where(eq(libraryItems.id, libraryItem.id))

    expect((await client.downloadPage(cursor)).libraryItems).toEqual([])
  })

  test('has the settings when a field was defined', async () => {
    const { client, agency } = await startEditScenario(server)
    const cursor = await downloadCursor(client)

    await insertFieldDefinition(server.database, agency, { key: 'drums' })

    expect((await client.downloadPage(cursor)).settings?.fieldDefinitions).toMatchObject([{ key: 'drums' }])
  })

  test('has the unchanged site, parcel and history of a new inspection', async () => {
    const { client, agency, site, references } = await startEditScenario(server, describeSubmission('2025-03-04'))
    const geometry = sql`ST_Multi(ST_MakeEnvelope(-121.5, 38.5, -121.4, 38.6, 4326))`
    const [parcel] = await server.database
      .insert(parcels)
      .values({ agencyId: agency.id, apn: '012-340-07', geometry })
      .returning()
    await server.database.update(sites).set({ parcelId: parcel!.id }).where(eq(sites.id, site.id))
    const cursor = await downloadCursor(client)

    await insertInspection(server.database, agency, references)

    expect((await client.downloadPage(cursor)).sites).toMatchObject([
      { parcel: { apn: '012-340-07' }, history: [{ inspectedOn: '2025-03-04' }] }
    ])
  })

  test.each(['garbage', 'e30'])('is a full download for the unreadable cursor %s', async cursor => {
    const { client } = await startEditScenario(server)

    expect((await client.downloadPage(cursor)).inspections).toHaveLength(1)
  })
})

test('a submitted inspection carries its frozen report fields', async () => {
  const { client, agency, references, inspection } = await startEditScenario(server)
  const reportFields = [{ recordId: inspection.siteId, label: 'Tanks', text: '3' }]
  const submitted = await insertInspection(server.database, agency, {
    ...references,
    ...describeSubmission(new Date().toISOString().slice(0, 10)),
    reportFields
  })

  const page = await client.downloadPage()

  expect(Object.fromEntries(page.inspections.map(body => [body.id, body.reportFields]))).toEqual({
    [inspection.id]: null,
    [submitted.id]: reportFields
  })
})

test('a site history holds the last 10 inspections and an older one with an open violation', async () => {
  const { client, agency, references, libraryItem } = await startEditScenario(server)
  const insertYear = (year: number) =>
    insertInspection(server.database, agency, { ...references, ...describeSubmission(`${year}-03-04`) })
  await insertViolation(server.database, await insertYear(2010), libraryItem)
  for (let year = 2011; year <= 2021; year++) await insertYear(year)

  const {
    sites: [site]
  } = await client.downloadPage()

  expect(site?.history.map(past => Number(past.inspectedOn.slice(0, 4)))).toEqual([
    2021, 2020, 2019, 2018, 2017, 2016, 2015, 2014, 2013, 2012, 2010
  ])
})

test('501 inspections arrive in two pages that carry the totals', async () => {
  const { client, agency, references } = await startEditScenario(server)
  const newInspections = Array.from({ length: 500 }, () => ({
    ...references,
    agencyId: agency.id,
    scheduledDate: '2027-01-11'
  }))
  await server.database.transaction(transaction => createInspections(transaction, newInspections, 'schedule'))

  const first = await client.downloadPage()
  const second = await client.downloadPage(first.cursor)

  const totals = { siteCount: 1, inspectionCount: 501, libraryItemCount: 1 }
  expect([first, second].map(page => [page.inspections.length, page.hasMore, page.totals])).toEqual([
    [500, true, totals],
    [1, false, totals]
  ])
})
