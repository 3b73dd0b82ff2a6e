import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { readFormErrors, setUpBackOffice } from '../../../../test/backOfficeClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { createApiClient } from '../../../../test/apiClient'
import { createJpeg, describeSubmission, insertInspection, insertUser } from '../../../../test/factories'
import { inspections } from '../../../database/schema'

const server = await setUpTestServer()
const { database } = server

describe('inspection changes', () => {
  it('creates one inspection when the form is posted twice', async () => {
    const { client, references, site } = await setUpBackOffice(server)
    const fields = {
      ...references,
      id: randomUUID(),
      purpose: 'complaint',
      scheduledDate: '2040-01-05',
      searchKey: '["",""]'
    }
    await client.post('/admin/inspections/new', fields)
    await client.post('/admin/inspections/new', fields)
    const rows = await database
      .select()
      .from(inspections)
      .where(eq(inspections.siteId, site.id))
      .orderBy(inspections.scheduledDate)
    expect(rows.map(inspection => inspection.purpose)).toEqual(['routine', 'complaint'])
  })

  it('names the administrator who created an inspection in its audit trail', async () => {
    const { client, readPage, references } = await setUpBackOffice(server)
    const id = randomUUID()
    const fields = { ...references, id, purpose: 'routine', scheduledDate: '2040-01-05', searchKey: '["",""]' }
    await client.post('/admin/inspections/new', fields)
    expect(await readPage(`/admin/inspections/${id}`)).toMatch(/Created the inspection.*?Glen Harper ·/)
  })

  it('sends a new date to the phone', async () => {
    const { client, inspection, inspector } = await setUpBackOffice(server)
    await client.post(`/admin/inspections/${inspection.id}/reschedule`, { scheduledDate: '2040-02-01' })
    const page = await (await createApiClient(server, inspector)).downloadPage()
    expect(page.inspections).toMatchObject([{ scheduledDate: '2040-02-01', version: 2 }])
  })

  it('sends a reassigned inspection to the new inspector', async () => {
    const { agency, client, inspection } = await setUpBackOffice(server)
    const target = await insertUser(database, agency)
    await client.post(`/admin/inspections/${inspection.id}/reassign`, {
      toUserId: target.id,
      reason: 'Dana is on leave'
    })
    expect((await (await createApiClient(server, target)).downloadPage()).inspections).toMatchObject([
      { id: inspection.id }
    ])
  })

  it('refuses to reassign to an inactive inspector', async () => {
    const { agency, client, inspection } = await setUpBackOffice(server)
    const target = await insertUser(database, agency, { active: false })
    expect(
      await readFormErrors(await client.post(`/admin/inspections/${inspection.id}/reassign`, { toUserId: target.id }))
    ).toEqual({ toUserId: 'Choose another active inspector.' })
  })

  it('takes a cancelled inspection off the phone', async () => {
    const { client, inspection, inspector } = await setUpBackOffice(server)
    await client.post(`/admin/inspections/${inspection.id}/cancel`)
    expect((await (await createApiClient(server, inspector)).downloadPage()).inspections).toEqual([])
  })

  it('refuses to cancel a submitted inspection', async () => {
    const { client, inspection } = await setUpBackOffice(server, { inspection: describeSubmission('2026-12-01') })
    expect((await client.post(`/admin/inspections/${inspection.id}/cancel`)).status).toBe(409)
  })
})

describe('inspection page', () => {
  it('names the administrator of a change in the audit trail', async () => {
    const { client, inspection, readPage } = await setUpBackOffice(server)
    await client.post(`/admin/inspections/${inspection.id}/cancel`)
    expect(await readPage(`/admin/inspections/${inspection.id}`)).toMatch(/Cancelled the inspection.*Glen Harper/)
  })

  it('shows the reason and text of a refused note', async () => {
    const { inspection, inspector, readPage } = await setUpBackOffice(server, {
      inspection: describeSubmission('2026-12-01')
    })
    const note = { noteId: randomUUID(), text: 'Drum <3> is leaking', createdAt: '2026-12-01T19:00:00.000Z' }
    await (await createApiClient(server, inspector)).sendEdit(inspection, 'save_note', note)
    expect(await readPage(`/admin/inspections/${inspection.id}?edits=refused`)).toMatch(
      /Refused.*had already been submitted.*Drum &lt;3&gt; is leaking/
    )
  })

  it('serves a photo to its own agency only', async () => {
    const { client, inspection, inspector } = await setUpBackOffice(server)
    const { client: otherClient } = await setUpBackOffice(server)
    const id = randomUUID()
    await (await createApiClient(server, inspector)).uploadPhoto(inspection, await createJpeg(), { id })
    const path = `/admin/inspections/photos/${id}`
    expect([(await client.get(path)).status, (await otherClient.get(path)).status]).toEqual([200, 404])
  })
})

describe('inspection lists', () => {
  /** Today is Wednesday, 2040-01-11. */
  async function setUpWeek() {
    server.setTime(new Date('2040-01-11T18:00:00Z'))
    const backOffice = await setUpBackOffice(server, { inspection: { scheduledDate: '2040-01-04' } })
    const { agency, references } = backOffice
    await insertInspection(database, agency, { ...references, scheduledDate: '2040-01-15' })
    await insertInspection(database, agency, { ...references, ...describeSubmission('2040-01-09') })
    await insertInspection(database, agency, { ...references, scheduledDate: '2040-01-10', cancelledAt: new Date() })
    return backOffice
  }

  it.each([
    ['', ['Jan 4', 'Jan 15']],
    ['status=overdue', ['Jan 4']],
    ['status=cancelled', ['Jan 10']],
    ['status=all&from=2040-01-09&to=2040-01-10', ['Jan 10', 'Jan 9']],
    ['q=bakery', null],
    ['status=x&type=x&from=x&page=x', ['Jan 4', 'Jan 15']]
  ])('with the query %j shows the dates %j', async (query, expectedDates) => {
    const { readPage } = await setUpWeek()
    expect((await readPage(`/admin/inspections?${query}`)).match(/Jan \d+/g)).toEqual(expectedDates)
  })

  it('counts overdue and due inspections on the overview, without cancelled ones', async () => {
    const { readPage } = await setUpWeek()
    const text = (await readPage('/admin')).replaceAll(/(<[^>]+>)+/g, '|')
    expect(text).toContain('|Overdue|1|Oldest: 7 days|Due this week|2|1 submitted|')
  })
})
