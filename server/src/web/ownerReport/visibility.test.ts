import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { createApiClient } from '../../../test/apiClient'
import {
  describeSubmission,
  insertFieldDefinition,
  insertInspection,
  insertLibraryItem,
  insertScenario,
  insertViolation
} from '../../../test/factories'
import { createGeotaggedJpeg, postProof, requestPage } from '../../../test/ownerClient'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { insertSubmittedScenario } from '../../../test/submittedScenario'
import { fieldValues, notes, signatures } from '../../database/schema'
import { listProofs } from '../../modules/proofs/proofs'
import { createOwnerLink, findOwnerToken, revokeOwnerLink } from '../../modules/reports/ownerLinks'

const server = await setUpTestServer()
const { database } = server

/** Uploads the photos and submits through the API, so that the stored files and report fields are the server's own. */
async function submitFullInspection() {
  const now = new Date()
  const scenario = await insertScenario(database, {
    inspection: { status: 'completed', startedAt: now, completedAt: now }
  })
  const { agency, inspection, inspector, libraryItem } = scenario
  const client = await createApiClient(server, inspector)
  const [linkedPhotoId, unlinkedPhotoId] = [randomUUID(), randomUUID()]
  const coordinates = { lat: '38.12345', lon: '-121.54321' }
  await client.uploadPhoto(inspection, await createGeotaggedJpeg(), {
    id: linkedPhotoId,
    caption: 'Open drum',
    ...coordinates
  })
  await client.uploadPhoto(inspection, await createGeotaggedJpeg(), {
    id: unlinkedPhotoId,
    caption: 'Office safe',
    ...coordinates
  })
  await insertViolation(database, inspection, libraryItem, {
    comment: 'Two drums were open.',
    correctBy: '2099-02-10',
    photoIds: [linkedPhotoId]
  })

  const authorship = { inspectionId: inspection.id, authorId: inspector.id }
  const reportField = await insertFieldDefinition(database, agency, { key: 'waste', isOnReport: true })
  const internalField = await insertFieldDefinition(database, agency, { key: 'gate' })
  await database.insert(fieldValues).values([
    { ...authorship, recordId: inspection.id, defId: reportField.id, value: 'Spent nickel bath' },
    { ...authorship, recordId: inspection.id, defId: internalField.id, value: 'Gate code 4471' }
  ])
  await database.insert(notes).values({ ...authorship, text: 'Neighbour complained' })
  await database.insert(signatures).values({
    ...authorship,
    outcome: 'signed',
    signerName: 'Mei Lin',
    signerTitle: 'Manager',
    path: 'M10 20L30 40',
    signedAt: now
  })
  await client.sendEdit(inspection, 'submit_inspection', {
    assignmentId: inspection.assignmentId,
    score: null,
    followUpDate: null
  })

  return {
    ...scenario,
    linkedPhotoId,
    unlinkedPhotoId,
    reportPath: `/reports/${await findOwnerToken(database, inspection.id)}`
  }
}

const submitted = await submitFullInspection()

const OWNER_TEXTS = [
  'Two drums were open.',
  'Close each container',
  'Feb 10, 2099',
  'Open drum',
  submitted.linkedPhotoId,
  'Spent nickel bath',
  'Mei Lin',
  'M10 20L30 40',
  'Dana Okafor'
]
const AGENCY_TEXTS = [
  'Neighbour complained',
  'Gate code 4471',
  'Office safe',
  submitted.unlinkedPhotoId,
  '38.12345',
  '121.54321',
  'Ruth Calloway',
  submitted.contact.email!
]

async function findTexts(path: string, texts: string[]): Promise<string[]> {
  const { html } = await requestPage(server, path)
  expect(html).toContain('Alder Plating Works')
  return texts.filter(text => html.includes(text))
}

describe('the public portal', () => {
  it.each([
    ['search', `/portal/${submitted.agency.slug}`],
    ['site', `/portal/${submitted.agency.slug}/sites/${submitted.site.id}`]
  ])('shows nothing meant for the owner or the agency on the %s page', async (_, path) => {
    expect(await findTexts(path, [...OWNER_TEXTS, ...AGENCY_TEXTS, submitted.reportPath])).toEqual([])
  })
})

describe('an owner link', () => {
  it.each(['', '/print'])('shows findings, linked photos, report fields and the signature at "%s"', async suffix => {
    expect(await findTexts(submitted.reportPath + suffix, OWNER_TEXTS)).toEqual(OWNER_TEXTS)
  })

  it.each(['', '/print'])(
    'shows no note, contact, unlinked photo, coordinate or internal field at "%s"',
    async suffix => {
      expect(await findTexts(submitted.reportPath + suffix, AGENCY_TEXTS)).toEqual([])
    }
  )

  it.each(['', '/thumbnail'])('serves a geotagged photo without EXIF data at "%s"', async suffix => {
    const response = await server.app.request(`${submitted.reportPath}/photos/${submitted.linkedPhotoId}${suffix}`)

    const { format, exif } = await sharp(await response.bytes()).metadata()

    expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined })
  })

  it.each(['', '/thumbnail'])('answers 404 for a photo that no violation links at "%s"', async suffix => {
    const { status } = await requestPage(server, `${submitted.reportPath}/photos/${submitted.unlinkedPhotoId}${suffix}`)

    expect(status).toBe(404)
  })

  it('answers 404 for a photo of another inspection', async () => {
    const { reportPath } = await insertSubmittedScenario(database, { photoIds: [submitted.linkedPhotoId] })

    expect((await requestPage(server, `${reportPath}/photos/${submitted.linkedPhotoId}`)).status).toBe(404)
  })

  it('cannot read or send proof for a violation of another inspection at the same site', async () => {
    const { agency, references, reportPath } = await insertSubmittedScenario(database)
    const otherInspection = await insertInspection(database, agency, {
      ...references,
      ...describeSubmission('2026-07-09')
    })
    const otherItem = await insertLibraryItem(database, agency, { code: 'HW-200' })
    const otherViolation = await insertViolation(database, otherInspection, otherItem)
    const proofPath = `${reportPath}/violations/${otherItem.id}/proof`

    expect((await requestPage(server, proofPath)).status).toBe(404)
    expect((await postProof(server, proofPath, 'Fixed.')).status).toBe(404)
    expect(await listProofs(database, [otherViolation.id])).toEqual([])
  })

  it('answers 404 while its inspection is not submitted', async () => {
    const { inspection } = await insertScenario(database, { inspection: { status: 'completed' } })
    await createOwnerLink(database, inspection.id)

    expect((await requestPage(server, `/reports/${await findOwnerToken(database, inspection.id)}`)).status).toBe(404)
  })

  it('answers 404 on every path once it is revoked', async () => {
    const { inspection, libraryItem, linkedPhotoId, reportPath } = await submitFullInspection()
    await revokeOwnerLink(database, inspection.id, new Date())

    const suffixes = ['', '/print', `/photos/${linkedPhotoId}`, `/violations/${libraryItem.id}/proof`]
    const pages = await Promise.all(suffixes.map(suffix => requestPage(server, reportPath + suffix)))

    expect(pages.map(page => page.status)).toEqual([404, 404, 404, 404])
  })

  it.each(['unknown', '%00'])('explains that the token "%s" does not work', async token => {
    expect((await requestPage(server, `/reports/${token}`)).html).toContain('This link does not work')
  })

  it('leaves a later correction out of the printable report', async () => {
    const { reportPath } = await insertSubmittedScenario(database, { correctedOn: '2027-01-20' })

    expect((await requestPage(server, `${reportPath}/print`)).html).toContain('1 violation to correct.')
  })
})
