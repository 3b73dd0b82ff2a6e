import { describe, expect, it } from 'vitest'
import { describeSubmission, insertInspection, insertViolation } from '../../../test/factories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { insertSubmittedScenario } from '../../../test/submittedScenario'
import { getViolationSummary } from './openViolations'

const { database } = await setUpTestServer()

describe('getViolationSummary', () => {
  it.each([
    ['2027-02-10', 0],
    ['2027-02-11', 1]
  ])('on %s counts a violation due on February 10 as overdue %i times', async (today, overdueCount) => {
    const { agency } = await insertSubmittedScenario(database)

    expect(await getViolationSummary(database, agency.id, today)).toMatchObject({ openCount: 1, overdueCount })
  })

  it('does not count a corrected violation', async () => {
    const { agency } = await insertSubmittedScenario(database, { correctedOn: '2027-01-20' })

    expect(await getViolationSummary(database, agency.id, '2027-03-01')).toMatchObject({ openCount: 0 })
  })

  it('counts an item that was cited again once, by its newest due date', async () => {
    const { agency, libraryItem, references } = await insertSubmittedScenario(database)
    const followUp = await insertInspection(database, agency, { ...references, ...describeSubmission('2027-02-12') })
    await insertViolation(database, followUp, libraryItem, { correctBy: '2027-03-15' })

    expect(await getViolationSummary(database, agency.id, '2027-03-01')).toMatchObject({
      openCount: 1,
      overdueCount: 0
    })
  })

  it('ignores a citation on an inspection that is not submitted', async () => {
    const { agency, libraryItem, references } = await insertSubmittedScenario(database)
    const draft = await insertInspection(database, agency, { ...references, status: 'in_progress' })
    await insertViolation(database, draft, libraryItem, { correctBy: '2027-03-15' })

    expect(await getViolationSummary(database, agency.id, '2027-03-01')).toMatchObject({
      openCount: 1,
      overdueCount: 1
    })
  })
})
