import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { buildViolation, startEditScenario } from '../../../../test/editScenario'
import {
  describeSubmission,
  insertFieldDefinition,
  insertInspection,
  insertViolation
} from '../../../../test/factories'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { inspections, notifications, violations } from '../../../database/schema'

const server = await setUpTestServer()

/** Started at 6:30 PM on January 4 in the agency's time zone. */
async function startCompletedScenario() {
  const scenario = await startEditScenario(server, { status: 'completed', startedAt: new Date('2027-01-05T02:30:00Z') })
  const { client, agency, inspection, libraryItem, assignmentId, references } = scenario
  return {
    ...scenario,
    submitInspection: (payload: { score?: number; followUpDate?: string } = {}) =>
      client.sendEdit(inspection, 'submit_inspection', { assignmentId, score: null, followUpDate: null, ...payload }),
    insertEarlierViolation: async (inspectedOn: string) => {
      const earlier = await insertInspection(server.database, agency, {
        ...references,
        ...describeSubmission(inspectedOn)
      })
      return insertViolation(server.database, earlier, libraryItem)
    }
  }
}

function reloadViolation(id: string) {
  return server.database.query.violations.findFirst({ where: eq(violations.id, id) })
}

describe('the score', () => {
  async function startScoredScenario() {
    const scenario = await startCompletedScenario()
    await insertFieldDefinition(server.database, scenario.agency, { key: 'score', formula: '100 − POINTS()' })
    await scenario.client.sendEdit(scenario.inspection, 'save_violation', buildViolation(scenario.libraryItem.id))
    return scenario
  }

  test("is frozen when it equals the phone's", async () => {
    const { submitInspection, reloadInspection } = await startScoredScenario()

    await submitInspection({ score: 96 })

    expect(await reloadInspection()).toMatchObject({ status: 'submitted', score: 96 })
  })

  test("refuses the submission when it differs from the phone's", async () => {
    const { submitInspection } = await startScoredScenario()

    expect(await (await submitInspection({ score: 100 })).json()).toMatchObject({
      code: 'score_mismatch',
      inspection: { status: 'completed' }
    })
  })
})

test("the inspection's date follows the agency's time zone", async () => {
  const { submitInspection, reloadInspection } = await startCompletedScenario()

  await submitInspection()

  expect((await reloadInspection()).inspectedOn).toBe('2027-01-04')
})

test('submission repeats the completion check', async () => {
  const { agency, submitInspection } = await startCompletedScenario()
  await insertFieldDefinition(server.database, agency, { key: 'person_in_charge', required: true })

  expect(await (await submitInspection()).json()).toMatchObject({ code: 'inspection_incomplete' })
})

test('two submissions make one notification', async () => {
  const { inspection, submitInspection } = await startCompletedScenario()

  await Promise.all([submitInspection(), submitInspection()])

  expect(await server.database.$count(notifications, eq(notifications.inspectionId, inspection.id))).toBe(1)
})

test('a follow-up date assigns a follow-up to the same inspector', async () => {
  const { inspection, inspector, submitInspection } = await startCompletedScenario()

  await submitInspection({ followUpDate: '2027-02-10' })

  expect(
    await server.database.select().from(inspections).where(eq(inspections.followUpOfId, inspection.id))
  ).toMatchObject([
    { purpose: 'follow_up', status: 'assigned', scheduledDate: '2027-02-10', assignedUserId: inspector.id }
  ])
})

describe('earlier violations', () => {
  test('an item cited at the previous inspection is marked as a repeat', async () => {
    const { client, inspection, libraryItem, insertEarlierViolation, submitInspection } = await startCompletedScenario()
    await insertEarlierViolation('2026-03-04')
    await client.sendEdit(inspection, 'save_violation', buildViolation(libraryItem.id))

    await submitInspection()

    expect(await reloadViolation(`${inspection.id}:${libraryItem.id}`)).toMatchObject({ isRepeat: true })
  })

  test('a correction has no effect before submission', async () => {
    const { client, inspection, insertEarlierViolation } = await startCompletedScenario()
    const violation = await insertEarlierViolation('2026-03-04')

    await client.sendEdit(inspection, 'save_correction', { violationId: violation.id, correctedOn: '2027-01-04' })

    expect(await reloadViolation(violation.id)).toMatchObject({ correctedOn: null })
  })

  test('a correction closes the violation and older citations of its item', async () => {
    const { client, inspection, insertEarlierViolation, submitInspection } = await startCompletedScenario()
    const [older, newer] = [await insertEarlierViolation('2025-03-04'), await insertEarlierViolation('2026-03-04')]
    await client.sendEdit(inspection, 'save_correction', { violationId: newer.id, correctedOn: '2027-01-04' })

    await submitInspection()

    const expected = { correctedOn: '2027-01-04', correctionSource: 'observed' }
    expect([await reloadViolation(older.id), await reloadViolation(newer.id)]).toMatchObject([expected, expected])
  })

  test("a correction dated in the future takes the agency's current date", async () => {
    server.setTime(new Date('2027-01-05T03:00:00Z'))
    const { client, inspection, insertEarlierViolation, submitInspection } = await startCompletedScenario()
    const violation = await insertEarlierViolation('2026-03-04')
    await client.sendEdit(inspection, 'save_correction', { violationId: violation.id, correctedOn: '2028-01-04' })

    await submitInspection()

    expect(await reloadViolation(violation.id)).toMatchObject({ correctedOn: '2027-01-04' })
  })

  test('citing the item again as corrected on site closes the earlier violation', async () => {
    const { client, inspection, libraryItem, insertEarlierViolation, submitInspection } = await startCompletedScenario()
    const violation = await insertEarlierViolation('2026-03-04')
    await client.sendEdit(inspection, 'save_violation', {
      ...buildViolation(libraryItem.id),
      status: 'corrected_on_site'
    })

    await submitInspection()

    expect(await reloadViolation(violation.id)).toMatchObject({ correctedOn: '2027-01-04' })
  })

  test("a correction of another site's violation is refused", async () => {
    const { client, inspection } = await startCompletedScenario()
    const violation = await (await startCompletedScenario()).insertEarlierViolation('2026-03-04')

    const response = await client.sendEdit(inspection, 'save_correction', {
      violationId: violation.id,
      correctedOn: '2027-01-04'
    })

    expect(await response.json()).toMatchObject({ code: 'invalid_correction' })
  })
})
