import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import type { ApiClient } from '../../../../test/apiClient'
import { buildNote, buildViolation, startEditScenario } from '../../../../test/editScenario'
import { createJpeg, insertFieldDefinition } from '../../../../test/factories'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { fieldDefinitions, libraryItems } from '../../../database/schema'

const server = await setUpTestServer()

async function downloadInspection(client: ApiClient) {
  return (await client.downloadPage()).inspections[0]!
}

describe('save_note', () => {
  test('refuses 4,001 characters and names the field', async () => {
    const { client, inspection } = await startEditScenario(server)

    const response = await client.sendEdit(inspection, 'save_note', buildNote('x'.repeat(4001)))

    expect(await response.json()).toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining('payload.text')
    })
  })

  test('keeps a note that holds characters PostgreSQL cannot store', async () => {
    const { client, inspection } = await startEditScenario(server)

    await client.sendEdit(inspection, 'save_note', buildNote('a\0b \ud83d'))

    expect((await downloadInspection(client)).notes).toMatchObject([{ text: 'ab \ufffd' }])
  })

  test("cannot overwrite another inspection's note", async () => {
    const [first, second] = [await startEditScenario(server), await startEditScenario(server)]
    const note = buildNote('Original')
    await first.client.sendEdit(first.inspection, 'save_note', note)

    await second.client.sendEdit(second.inspection, 'save_note', { ...note, text: 'Overwritten' })

    expect((await downloadInspection(first.client)).notes).toMatchObject([{ text: 'Original' }])
  })
})

describe('save_violation', () => {
  test('keeps the points that the library had when it was first recorded', async () => {
    const { client, inspection, libraryItem } = await startEditScenario(server)
    await client.sendEdit(inspection, 'save_violation', buildViolation(libraryItem.id))
    await server.database.update(libraryItems).set({ points: 9 }).where(eq(libraryItems.id, libraryItem.id))

    await client.sendEdit(inspection, 'save_violation', { ...buildViolation(libraryItem.id), comment: 'Edited' })

    expect((await downloadInspection(client)).violations).toMatchObject([{ points: 4, comment: 'Edited' }])
  })

  test('drops unknown photo ids', async () => {
    const { client, inspection, libraryItem } = await startEditScenario(server)
    const id = randomUUID()
    await client.uploadPhoto(inspection, await createJpeg(), { id })

    await client.sendEdit(inspection, 'save_violation', {
      ...buildViolation(libraryItem.id),
      photoIds: [randomUUID(), id]
    })

    expect((await downloadInspection(client)).violations).toMatchObject([{ photoIds: [id] }])
  })

  test("refuses another agency's library item", async () => {
    const { client, inspection } = await startEditScenario(server)
    const { libraryItem } = await startEditScenario(server)

    const response = await client.sendEdit(inspection, 'save_violation', buildViolation(libraryItem.id))

    expect(await response.json()).toMatchObject({ code: 'unknown_reference' })
  })
})

test("delete_violation deletes the violation's field values", async () => {
  const { client, agency, inspection, libraryItem } = await startEditScenario(server)
  const definition = await insertFieldDefinition(server.database, agency, { key: 'location', entity: 'violation' })
  await client.sendEdit(inspection, 'save_violation', buildViolation(libraryItem.id))
  await client.sendEdit(inspection, 'set_field_value', {
    defId: definition.id,
    recordId: `${inspection.id}:${libraryItem.id}`,
    value: 'Line 2'
  })

  await client.sendEdit(inspection, 'delete_violation', { libraryItemId: libraryItem.id })

  expect(await downloadInspection(client)).toMatchObject({ violations: [], fieldValues: [] })
})

describe('set_field_value', () => {
  test.each([
    ['text', '12'],
    ['text', 'true'],
    ['number', 0],
    ['bool', false],
    ['text', null]
  ] as const)('a %s field returns %j as it was sent', async (type, value) => {
    const { client, agency, inspection } = await startEditScenario(server)
    const definition = await insertFieldDefinition(server.database, agency, { key: 'field', type })

    await client.sendEdit(inspection, 'set_field_value', { defId: definition.id, recordId: inspection.id, value })

    expect((await downloadInspection(client)).fieldValues).toEqual([
      { defId: definition.id, recordId: inspection.id, value }
    ])
  })

  test('refuses text in a number field', async () => {
    const { client, agency, inspection } = await startEditScenario(server)
    const definition = await insertFieldDefinition(server.database, agency, { key: 'drums', type: 'number' })

    const response = await client.sendEdit(inspection, 'set_field_value', {
      defId: definition.id,
      recordId: inspection.id,
      value: 'many'
    })

    expect(await response.json()).toMatchObject({ code: 'invalid_field_value' })
  })

  test('accepts a choice that the back office removed meanwhile', async () => {
    const { client, agency, inspection } = await startEditScenario(server)
    const definition = await insertFieldDefinition(server.database, agency, {
      key: 'size',
      type: 'choice',
      choices: ['Small', 'Large']
    })
    await server.database
      .update(fieldDefinitions)
      .set({ choices: ['Large'] })
      .where(eq(fieldDefinitions.id, definition.id))

    const response = await client.sendEdit(inspection, 'set_field_value', {
      defId: definition.id,
      recordId: inspection.id,
      value: 'Small'
    })

    expect(response.status).toBe(200)
  })

  test('refuses a site field', async () => {
    const { client, agency, inspection, site } = await startEditScenario(server)
    const definition = await insertFieldDefinition(server.database, agency, { key: 'permit', entity: 'site' })

    const response = await client.sendEdit(inspection, 'set_field_value', {
      defId: definition.id,
      recordId: site.id,
      value: 'P-1'
    })

    expect(response.status).toBe(422)
  })
})

describe('a signature', () => {
  async function startSignedScenario() {
    const scenario = await startEditScenario(server, { status: 'completed' })
    await scenario.client.sendEdit(scenario.inspection, 'save_signature', {
      outcome: 'signed',
      signerName: 'Ruth Calloway',
      signerTitle: 'Owner',
      path: 'M10 10L90 40',
      signedAt: '2027-01-11T18:00:00.000Z'
    })
    return scenario
  }

  test('is removed by a change to the report', async () => {
    const { client, inspection, libraryItem } = await startSignedScenario()

    await client.sendEdit(inspection, 'save_violation', buildViolation(libraryItem.id))

    expect((await downloadInspection(client)).signature).toBeNull()
  })

  test('survives a note, which the report does not show', async () => {
    const { client, inspection } = await startSignedScenario()

    await client.sendEdit(inspection, 'save_note', buildNote())

    expect((await downloadInspection(client)).signature).toMatchObject({ signerName: 'Ruth Calloway' })
  })
})
