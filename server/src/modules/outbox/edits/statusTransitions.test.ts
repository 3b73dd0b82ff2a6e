import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { buildOutboxItem } from '../../../../test/apiClient'
import { buildViolation, startEditScenario } from '../../../../test/editScenario'
import { insertFieldDefinition } from '../../../../test/factories'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { inspections } from '../../../database/schema'

const server = await setUpTestServer()
const instant = '2027-01-04T17:00:00.000Z'

describe('start_inspection', () => {
  test('succeeds with no effect when the status is already reached', async () => {
    const { client, inspection, assignmentId } = await startEditScenario(server, { status: 'completed' })

    const response = await client.sendEdit(inspection, 'start_inspection', { assignmentId, startedAt: instant })

    expect(await response.json()).toEqual({ version: 1 })
  })

  test("stores the server's time when the phone's clock is ahead", async () => {
    server.setTime(new Date(instant))
    const { client, inspection, assignmentId, reloadInspection } = await startEditScenario(server)

    await client.sendEdit(inspection, 'start_inspection', { assignmentId, startedAt: '2031-01-01T00:00:00.000Z' })

    expect((await reloadInspection()).startedAt).toEqual(new Date(instant))
  })
})

describe('complete_inspection', () => {
  test('is refused before Start', async () => {
    const { client, inspection, assignmentId } = await startEditScenario(server)

    const response = await client.sendEdit(inspection, 'complete_inspection', { assignmentId, completedAt: instant })

    expect(await response.json()).toMatchObject({ code: 'invalid_transition' })
  })

  test('is refused while a required field is empty', async () => {
    const { client, agency, inspection, assignmentId } = await startEditScenario(server, { status: 'in_progress' })
    await insertFieldDefinition(server.database, agency, { key: 'person_in_charge', required: true })

    const response = await client.sendEdit(inspection, 'complete_inspection', { assignmentId, completedAt: instant })

    expect(await response.json()).toMatchObject({
      code: 'inspection_incomplete',
      message: `Missing: person_in_charge of ${inspection.id}`
    })
  })

  test('is refused while a violation that is Out has no corrective action', async () => {
    const { client, inspection, libraryItem, assignmentId } = await startEditScenario(server, { status: 'in_progress' })
    await client.sendEdit(inspection, 'save_violation', { ...buildViolation(libraryItem.id), correctiveAction: ' ' })

    const response = await client.sendEdit(inspection, 'complete_inspection', { assignmentId, completedAt: instant })

    expect(await response.json()).toMatchObject({ code: 'inspection_incomplete' })
  })
})

describe('reassign_inspection', () => {
  test('gives the target the inspection in its status, with the sender and the reason', async () => {
    const { client, inspection, inspector, assignmentId, addColleague } = await startEditScenario(server, {
      status: 'in_progress'
    })
    const target = await addColleague()

    await client.sendEdit(inspection, 'reassign_inspection', {
      assignmentId,
      toUserId: target.user.id,
      reason: 'Called to a spill.'
    })

    expect((await target.client.downloadPage()).inspections).toMatchObject([
      {
        status: 'in_progress',
        assignments: [{ fromUserId: null }, { fromUserId: inspector.id, reason: 'Called to a spill.' }]
      }
    ])
  })

  test.each([
    ['inactive', { active: false }],
    ['an administrator', { role: 'administrator' as const }]
  ])('is refused when the target is %s', async (_name, overrides) => {
    const { client, inspection, assignmentId, addColleague } = await startEditScenario(server)
    const target = await addColleague(overrides)

    const response = await client.sendEdit(inspection, 'reassign_inspection', {
      assignmentId,
      toUserId: target.user.id,
      reason: null
    })

    expect(await response.json()).toMatchObject({ code: 'invalid_assignee' })
  })

  test('is refused when the target is in another agency', async () => {
    const { client, inspection, assignmentId } = await startEditScenario(server)
    const { inspector } = await startEditScenario(server)

    const response = await client.sendEdit(inspection, 'reassign_inspection', {
      assignmentId,
      toUserId: inspector.id,
      reason: null
    })

    expect(await response.json()).toMatchObject({ code: 'invalid_assignee' })
  })

  test('is refused once the inspection is completed', async () => {
    const { client, inspection, assignmentId, addColleague } = await startEditScenario(server, { status: 'completed' })
    const target = await addColleague()

    const response = await client.sendEdit(inspection, 'reassign_inspection', {
      assignmentId,
      toUserId: target.user.id,
      reason: null
    })

    expect(await response.json()).toMatchObject({ code: 'invalid_transition' })
  })
})

describe('create_inspection', () => {
  function buildCreation(siteId: string, typeId: string, id: string = randomUUID()) {
    return buildOutboxItem(
      { id },
      'create_inspection',
      { assignmentId: randomUUID(), siteId, typeId, purpose: 'complaint', scheduledDate: '2027-01-11' },
      0
    )
  }

  test('creates one inspection for the sender, also when replayed', async () => {
    const { client, inspector, site, inspectionType } = await startEditScenario(server)
    const item = buildCreation(site.id, inspectionType.id)
    await client.post('/outbox', item)

    const response = await client.post('/outbox', item)

    expect(await response.json()).toEqual({ version: 1 })
    expect(await server.database.select().from(inspections).where(eq(inspections.id, item.inspectionId))).toMatchObject(
      [{ assignedUserId: inspector.id, purpose: 'complaint' }]
    )
  })

  test("is refused with another inspection's assignmentId", async () => {
    const { client, site, inspectionType, assignmentId } = await startEditScenario(server)
    const item = buildCreation(site.id, inspectionType.id)

    const response = await client.post('/outbox', { ...item, payload: { ...item.payload, assignmentId } })

    expect(await response.json()).toMatchObject({ code: 'already_exists' })
  })

  test("is refused at another agency's site", async () => {
    const { client, inspectionType } = await startEditScenario(server)
    const { site } = await startEditScenario(server)

    const response = await client.post('/outbox', buildCreation(site.id, inspectionType.id))

    expect(await response.json()).toMatchObject({ code: 'unknown_reference' })
  })

  test("cannot take over a colleague's inspection", async () => {
    const { inspection, site, inspectionType, addColleague } = await startEditScenario(server)
    const { client } = await addColleague()

    expect((await client.post('/outbox', buildCreation(site.id, inspectionType.id, inspection.id))).status).toBe(403)
  })
})
