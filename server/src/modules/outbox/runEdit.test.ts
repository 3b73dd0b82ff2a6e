import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { buildOutboxItem } from '../../../test/apiClient'
import { buildNote, buildViolation, startEditScenario } from '../../../test/editScenario'
import { describeSubmission } from '../../../test/factories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { editRecords, notes } from '../../database/schema'

const server = await setUpTestServer()
const startedAt = '2027-01-04T17:00:00.000Z'

function listNotes(inspection: { id: string }) {
  return server.database.select().from(notes).where(eq(notes.inspectionId, inspection.id))
}

describe('idempotency', () => {
  test('a replayed item returns its first result and does not undo a later edit', async () => {
    const { client, inspection } = await startEditScenario(server)
    const note = buildNote('First')
    const item = buildOutboxItem(inspection, 'save_note', note, 1)
    await client.post('/outbox', item)
    await client.sendEdit(inspection, 'save_note', { ...note, text: 'Second' })

    const response = await client.post('/outbox', item)

    expect(await response.json()).toEqual({ version: 2 })
    expect(await listNotes(inspection)).toMatchObject([{ text: 'Second' }])
  })

  test('an item sent five times at once is applied once', async () => {
    const { client, inspection, reloadInspection } = await startEditScenario(server)
    const item = buildOutboxItem(inspection, 'save_note', buildNote(), 1)

    const responses = await Promise.all(Array.from({ length: 5 }, () => client.post('/outbox', item)))

    expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200, 200])
    expect((await reloadInspection()).version).toBe(2)
  })

  test('a refused item is recorded, and evaluated again on a retry', async () => {
    const { client, inspection, updateInspection } = await startEditScenario(server, { cancelledAt: new Date() })
    const item = buildOutboxItem(inspection, 'save_note', buildNote())
    await client.post('/outbox', item)
    await updateInspection({ cancelledAt: null })

    await client.post('/outbox', item)

    expect(
      await server.database.select().from(editRecords).where(eq(editRecords.itemId, item.id)).orderBy(editRecords.id)
    ).toMatchObject([
      { outcome: 'refused', errorCode: 'inspection_cancelled' },
      { outcome: 'applied', errorCode: null }
    ])
  })
})

test("an item behind the server's version gets 409 with that version", async () => {
  const { client, inspection } = await startEditScenario(server, { version: 4 })

  const response = await client.post('/outbox', buildOutboxItem(inspection, 'save_note', buildNote(), 3))

  expect(response.status).toBe(409)
  expect(await response.json()).toMatchObject({ code: 'version_conflict', inspection: { version: 4 } })
})

test('a submitted inspection refuses a field edit', async () => {
  const { client, inspection } = await startEditScenario(server, describeSubmission('2027-01-04'))

  const response = await client.sendEdit(inspection, 'save_note', buildNote())

  expect(await response.json()).toMatchObject({ code: 'inspection_submitted' })
})

describe('a sender who was never assigned', () => {
  test("another agency's supervisor gets 403 with no inspection data", async () => {
    const { inspection, assignmentId } = await startEditScenario(server)
    const stranger = await (await startEditScenario(server)).addColleague({ role: 'supervisor' })

    const response = await stranger.client.sendEdit(inspection, 'reassign_inspection', {
      assignmentId,
      toUserId: stranger.user.id,
      reason: null
    })

    expect(response.status).toBe(403)
    expect(await response.json()).not.toHaveProperty('inspection')
  })

  test('an unassigned inspector gets 403 with no inspection data, whatever the version', async () => {
    const { inspection, addColleague } = await startEditScenario(server, { version: 4 })
    const { client } = await addColleague()

    const response = await client.post('/outbox', buildOutboxItem(inspection, 'save_note', buildNote(), 1))

    expect(response.status).toBe(403)
    expect(await response.json()).not.toHaveProperty('inspection')
  })

  test("a supervisor's field edit is refused", async () => {
    const { inspection, addColleague } = await startEditScenario(server)
    const { client } = await addColleague({ role: 'supervisor' })

    expect((await client.sendEdit(inspection, 'save_note', buildNote())).status).toBe(403)
  })

  test('a supervisor can reassign', async () => {
    const { inspection, assignmentId, addColleague, reloadInspection } = await startEditScenario(server)
    const supervisor = await addColleague({ role: 'supervisor' })

    await supervisor.client.sendEdit(inspection, 'reassign_inspection', {
      assignmentId,
      toUserId: supervisor.user.id,
      reason: null
    })

    expect((await reloadInspection()).assignedUserId).toBe(supervisor.user.id)
  })
})

describe('a past assignee', () => {
  async function startReassignedScenario() {
    const scenario = await startEditScenario(server)
    const successor = await scenario.addColleague()
    await scenario.updateInspection({ assignedUserId: successor.user.id })
    return { ...scenario, successor }
  }

  test('has a field edit applied under their name', async () => {
    const { client, inspection, inspector } = await startReassignedScenario()

    await client.sendEdit(inspection, 'save_note', buildNote())

    expect(await listNotes(inspection)).toMatchObject([{ authorId: inspector.id }])
  })

  test('cannot overwrite a record that someone else last wrote', async () => {
    const { client, inspection, libraryItem, successor } = await startReassignedScenario()
    await successor.client.sendEdit(inspection, 'save_violation', buildViolation(libraryItem.id))

    const response = await client.sendEdit(inspection, 'save_violation', buildViolation(libraryItem.id))

    expect(await response.json()).toMatchObject({ code: 'edited_by_other_user' })
  })

  test('cannot bring back a record that someone else deleted', async () => {
    const { client, inspection, libraryItem, successor } = await startReassignedScenario()
    await client.sendEdit(inspection, 'save_violation', buildViolation(libraryItem.id))
    await successor.client.sendEdit(inspection, 'delete_violation', { libraryItemId: libraryItem.id })

    const response = await client.sendEdit(inspection, 'save_violation', buildViolation(libraryItem.id))

    expect(await response.json()).toMatchObject({ code: 'edited_by_other_user' })
  })

  test("has a status transition refused with the server's state", async () => {
    const { client, inspection, assignmentId, successor } = await startReassignedScenario()

    const response = await client.sendEdit(inspection, 'start_inspection', { assignmentId, startedAt })

    expect(await response.json()).toMatchObject({
      code: 'assignment_changed',
      inspection: { status: 'assigned', assignedUserId: successor.user.id }
    })
  })

  test('who is assigned again has a transition of the earlier assignment refused', async () => {
    const { client, inspection, inspector, assignmentId, updateInspection } = await startReassignedScenario()
    await updateInspection({ assignedUserId: inspector.id })

    const response = await client.sendEdit(inspection, 'start_inspection', { assignmentId, startedAt })

    expect(await response.json()).toMatchObject({ code: 'assignment_changed' })
  })
})

describe('POST /outbox/batch', () => {
  async function sendBatch(client: { post: (path: string, body: unknown) => Promise<Response> }, items: unknown[]) {
    const { results } = await (await client.post('/outbox/batch', { items })).json()
    return results
  }

  test("checks the version on an inspection's first item only", async () => {
    const { client, inspection } = await startEditScenario(server)
    const items = [1, 2].map(() => buildOutboxItem(inspection, 'save_note', buildNote(), 1))

    expect(await sendBatch(client, items)).toMatchObject([
      { outcome: 'applied', version: 2 },
      { outcome: 'applied', version: 3 }
    ])
  })

  test('stops one inspection at its first refusal and continues with another', async () => {
    const { client, inspection, assignmentId } = await startEditScenario(server)
    const foreign = await startEditScenario(server)

    const results = await sendBatch(client, [
      buildOutboxItem(foreign.inspection, 'save_note', buildNote()),
      buildOutboxItem(foreign.inspection, 'save_note', buildNote()),
      buildOutboxItem(inspection, 'start_inspection', { assignmentId, startedAt })
    ])

    expect(results).toMatchObject([{ outcome: 'failed', status: 403 }, { outcome: 'skipped' }, { outcome: 'applied' }])
  })
})
