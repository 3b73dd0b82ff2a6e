import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { createJpeg } from '../../../test/factories'
import { createGeotaggedJpeg, postProof, requestPage } from '../../../test/ownerClient'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { insertSubmittedScenario } from '../../../test/submittedScenario'
import { listProofs } from '../../modules/proofs/proofs'

const server = await setUpTestServer()
const { database } = server
const jpeg = await createJpeg()

const STATEMENT = 'New lids are on both drums.'

describe('sending proof of correction', () => {
  it('stores the statement and the photos for review', async () => {
    const { proofPath, violation } = await insertSubmittedScenario(database)

    await postProof(server, proofPath, STATEMENT, [jpeg, jpeg])

    expect(await listProofs(database, [violation.id])).toMatchObject([
      { status: 'pending', statement: STATEMENT, photoKeys: [expect.any(String), expect.any(String)] }
    ])
  })

  it('shows the owner that the proof is waiting for review', async () => {
    const { proofPath, reportPath } = await insertSubmittedScenario(database)

    await postProof(server, proofPath, STATEMENT)

    expect((await requestPage(server, reportPath)).html).toContain('It is waiting for review.')
  })

  it('removes the coordinates from a photo', async () => {
    const { proofPath, violation } = await insertSubmittedScenario(database)

    await postProof(server, proofPath, STATEMENT, [await createGeotaggedJpeg()])

    const [proof] = await listProofs(database, [violation.id])
    expect((await sharp(await server.mediaStore.read(proof!.photoKeys[0]!)).metadata()).exif).toBeUndefined()
  })

  it('stores one proof when the form is sent twice', async () => {
    const { proofPath, violation } = await insertSubmittedScenario(database)

    await Promise.all([postProof(server, proofPath, STATEMENT), postProof(server, proofPath, STATEMENT)])

    expect(await listProofs(database, [violation.id])).toHaveLength(1)
  })

  it.each([
    ['corrected on site', { status: 'corrected_on_site' }],
    ['corrected later', { correctedOn: '2027-01-20' }]
  ] as const)('stores nothing for a violation that was %s', async (_, overrides) => {
    const { proofPath, violation } = await insertSubmittedScenario(database, overrides)

    await postProof(server, proofPath, STATEMENT)

    expect(await listProofs(database, [violation.id])).toEqual([])
  })

  it.each([
    ['a blank statement', ' ', 'Describe what you did'],
    ['a statement of 4,001 characters', 'a'.repeat(4001), 'Shorten your statement to 4,000 characters']
  ])('refuses %s', async (_, statement, expectedError) => {
    const { proofPath } = await insertSubmittedScenario(database)

    expect(await (await postProof(server, proofPath, statement)).text()).toContain(expectedError)
  })

  it.each([
    ['five photos', [jpeg, jpeg, jpeg, jpeg, jpeg], 'Choose up to 4'],
    ['a photo over 10 MB', [Buffer.concat([jpeg], 10_000_001)], 'Choose up to 4'],
    ['a file that is not an image', [Buffer.from('%PDF-1.7')], 'is not a JPEG or PNG photo']
  ])('refuses %s and keeps the statement in the form', async (_, photos, expectedError) => {
    const { proofPath, violation } = await insertSubmittedScenario(database)

    const html = await (await postProof(server, proofPath, STATEMENT, photos)).text()

    expect(html).toContain(expectedError)
    expect(html).toContain(STATEMENT)
    expect(await listProofs(database, [violation.id])).toEqual([])
  })

  it('answers 400 to a multipart body that ends early', async () => {
    const { proofPath } = await insertSubmittedScenario(server.database)
    const response = await server.app.request(proofPath, {
      method: 'POST',
      headers: { 'Content-Type': 'multipart/form-data; boundary=b' },
      body: '--b\r\nContent-Disposition: form-data; name="statement"\r\n\r\nWe closed'
    })
    expect(response.status).toBe(400)
  })

  it('answers 413 to a request over 41 MB', async () => {
    const { proofPath } = await insertSubmittedScenario(database)

    expect((await postProof(server, proofPath, STATEMENT, [Buffer.alloc(41_000_001)])).status).toBe(413)
  })

  it('answers 429 to the 31st attempt in an hour', async () => {
    const { proofPath } = await insertSubmittedScenario(database)
    await Promise.all(Array.from({ length: 30 }, () => postProof(server, proofPath, '')))

    expect((await postProof(server, proofPath, STATEMENT)).status).toBe(429)
  })
})
