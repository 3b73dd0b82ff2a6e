import { describe, expect, it } from 'vitest'
import { signInAdministrator } from '../../../../test/backOfficeClient'
import { createJpeg, insertAgency, insertLibraryItem, insertViolation } from '../../../../test/factories'
import { postProof } from '../../../../test/ownerClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { insertSubmittedScenario } from '../../../../test/submittedScenario'
import { listProofs } from '../../../modules/proofs/proofs'

const server = await setUpTestServer()
const { database } = server

/** On February 15, HW-112 is five days overdue and HW-200 is not yet due. */
async function listViolationCodes(path: string) {
  server.setTime(new Date('2027-02-15T18:00:00Z'))
  const { agency, inspection } = await insertSubmittedScenario(database)
  const otherItem = await insertLibraryItem(database, agency, { code: 'HW-200' })
  await insertViolation(database, inspection, otherItem, { correctBy: '2027-03-01', severity: 'minor' })
  const client = await signInAdministrator(server, agency)
  return (await (await client.get(path)).text()).match(/HW-\d+/g)
}

async function insertPendingProof(statement = 'New lids are on both drums.') {
  const { agency, proofPath, violation } = await insertSubmittedScenario(database)
  await postProof(server, proofPath, statement, [await createJpeg()])
  const readProofs = () => listProofs(database, [violation.id])
  const [proof] = await readProofs()
  return {
    readProofs,
    reviewPath: `/admin/violations/proofs/${proof!.id}`,
    client: await signInAdministrator(server, agency)
  }
}

describe('the Open violations page', () => {
  it('lists open violations by due date', async () => {
    expect(await listViolationCodes('/admin/violations')).toEqual(['HW-112', 'HW-200'])
  })

  it('filters to overdue violations', async () => {
    expect(await listViolationCodes('/admin/violations?filter=overdue')).toEqual(['HW-112'])
  })

  it('filters by severity', async () => {
    expect(await listViolationCodes('/admin/violations?severity=minor')).toEqual(['HW-200'])
  })

  it('links a violation to its pending proof', async () => {
    const { client, reviewPath } = await insertPendingProof()

    expect(await (await client.get('/admin/violations')).text()).toContain(reviewPath)
  })
})

describe('the proof review page', () => {
  it('keeps markup in the statement as text', async () => {
    const { client, reviewPath } = await insertPendingProof('<script>alert(1)</script>')

    expect(await (await client.get(reviewPath)).text()).toContain('&lt;script&gt;alert(1)&lt;/script&gt;')
  })

  it('serves the owner’s photo', async () => {
    const { client, reviewPath } = await insertPendingProof()

    expect((await client.get(`${reviewPath}/photos/0`)).headers.get('Content-Type')).toBe('image/jpeg')
  })

  it('records who accepted a proof', async () => {
    const { client, readProofs, reviewPath } = await insertPendingProof()

    await client.post(`${reviewPath}/accept`, {})

    expect(await readProofs()).toMatchObject([{ status: 'accepted', reviewedByUserId: client.administrator.id }])
  })

  it('returns a proof with its reason', async () => {
    const { client, readProofs, reviewPath } = await insertPendingProof()

    await client.post(`${reviewPath}/return`, { returnReason: 'One drum is missing.' })

    expect(await readProofs()).toMatchObject([{ status: 'returned', returnReason: 'One drum is missing.' }])
  })

  it('refuses to return a proof without a reason', async () => {
    const { client, reviewPath } = await insertPendingProof()

    expect((await client.post(`${reviewPath}/return`, { returnReason: ' ' })).status).toBe(422)
  })

  it.each(['', '/photos/0'])('answers 404 to another agency at "%s"', async suffix => {
    const { reviewPath } = await insertPendingProof()
    const otherClient = await signInAdministrator(server, await insertAgency(database))

    expect((await otherClient.get(reviewPath + suffix)).status).toBe(404)
  })
})
