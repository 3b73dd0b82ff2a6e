import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { createApiClient } from '../../../test/apiClient'
import { insertAgency } from '../../../test/factories'
import { attemptDeliveries, postProof, requestPage } from '../../../test/ownerClient'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { insertSubmittedScenario } from '../../../test/submittedScenario'
import { violations } from '../../database/schema'
import { listProofs } from './proofs'
import { reviewProof, type ProofDecision } from './reviewProof'

const server = await setUpTestServer()
const { database } = server

const ACCEPTANCE: ProofDecision = { status: 'accepted' }
const RETURN: ProofDecision = { status: 'returned', returnReason: 'The photo shows one <b>drum</b>.' }

/** The proof is sent on the evening of January 20 in the agency's time zone, and reviewed on January 25. */
async function insertPendingProof() {
  const scenario = await insertSubmittedScenario(database)
  const { agency, contact, inspection, inspector, proofPath, violation } = scenario
  server.setTime(new Date('2027-01-21T03:00:00Z'))
  await postProof(server, proofPath, 'New lids are on both drums.')
  server.setTime(new Date('2027-01-25T18:00:00Z'))
  const [proof] = await listProofs(database, [violation.id])

  return {
    ...scenario,
    review: (decision: ProofDecision, reviewingAgency = agency) =>
      reviewProof(server, { agency: reviewingAgency, proofId: proof!.id, reviewedByUserId: inspector.id, decision }),
    readViolation: async () => (await database.select().from(violations).where(eq(violations.id, violation.id)))[0],
    deliverEmails: async () => {
      await attemptDeliveries(server, inspection)
      return server.inbox.getMessagesTo(contact.email!)
    }
  }
}

describe('reviewProof', () => {
  it('corrects the violation as of the day that an accepted proof was sent', async () => {
    const { review, readViolation } = await insertPendingProof()

    await review(ACCEPTANCE)

    expect(await readViolation()).toMatchObject({ correctedOn: '2027-01-20', correctionSource: 'documented' })
  })

  it('emails the owner an acceptance', async () => {
    const { review, deliverEmails } = await insertPendingProof()

    await review(ACCEPTANCE)

    expect(await deliverEmails()).toMatchObject([{ subject: 'Proof of correction accepted: Alder Plating Works' }])
  })

  it('sends the correction to the inspector at the next sync', async () => {
    const { review, inspector } = await insertPendingProof()
    const client = await createApiClient(server, inspector)
    const { cursor } = await client.downloadPage()

    await review(ACCEPTANCE)

    const { sites } = await client.downloadPage(cursor)
    expect(sites).toMatchObject([{ history: [{ violations: [{ correctedOn: '2027-01-20' }] }] }])
  })

  it('leaves the violation open when the proof is returned', async () => {
    const { review, readViolation } = await insertPendingProof()

    await review(RETURN)

    expect(await readViolation()).toMatchObject({ correctedOn: null })
  })

  it('emails the owner the reason for a return, as text', async () => {
    const { review, deliverEmails } = await insertPendingProof()

    await review(RETURN)

    const [email] = await deliverEmails()
    expect(email?.html).toContain('Reason: The photo shows one &lt;b&gt;drum&lt;/b&gt;.')
  })

  it('shows the reason for a return on the owner’s page', async () => {
    const { review, reportPath } = await insertPendingProof()

    await review(RETURN)

    expect((await requestPage(server, reportPath)).html).toContain('Your proof was returned: The photo shows one')
  })

  it('lets the owner send new proof after a return', async () => {
    const { review, proofPath, violation } = await insertPendingProof()
    await review(RETURN)

    await postProof(server, proofPath, 'Here is the second drum.')

    expect(await listProofs(database, [violation.id])).toMatchObject([{ status: 'pending' }, { status: 'returned' }])
  })

  it('refuses a second decision on one proof', async () => {
    const { review } = await insertPendingProof()
    await review(RETURN)

    expect(await review(ACCEPTANCE)).toBe(false)
  })

  it('refuses the proof of another agency', async () => {
    const { review } = await insertPendingProof()

    expect(await review(ACCEPTANCE, await insertAgency(database))).toBe(false)
  })
})
