import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { insertScenario } from '../../../test/factories'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { insertSubmittedScenario } from '../../../test/submittedScenario'
import { inspectionTypes, type Agency } from '../../database/schema'
import { checkCersExport } from './checkCersExport'
import { createExportFile, type ExportRequest } from './createExportFile'

const server = await setUpTestServer()
const { database } = server

const JANUARY = { from: '2027-01-01', to: '2027-01-31' }

async function exportText(agency: Agency, request: ExportRequest) {
  const { content } = await createExportFile(server, { ...agency, cersRegulatorCode: '1042' }, request)
  return new Response(content).text()
}

describe('createExportFile', () => {
  it.each([
    ['2027-01-11', '2027-01-11', true],
    ['2027-01-01', '2027-01-10', false],
    ['2027-01-12', '2027-01-31', false]
  ])('from %s to %s includes an inspection of January 11: %s', async (from, to, isIncluded) => {
    const { agency, inspection } = await insertSubmittedScenario(database)

    expect((await exportText(agency, { format: 'csv', from, to })).includes(inspection.id)).toBe(isIncluded)
  })

  it.each(['csv', 'cers'] as const)('omits another agency’s inspection from the %s file', async format => {
    const { agency } = await insertSubmittedScenario(database)
    const other = await insertSubmittedScenario(database, { correctedOn: '2027-01-20' })

    expect(await exportText(agency, { format, ...JANUARY })).not.toContain(other.inspection.id)
  })

  it('omits an inspection that is not submitted', async () => {
    const { agency, inspection } = await insertScenario(database, {
      inspection: { status: 'completed', scheduledDate: '2027-01-11' }
    })

    expect(await exportText(agency, { format: 'csv', ...JANUARY })).not.toContain(inspection.id)
  })

  it('reports a correction to CERS in the period when it happened', async () => {
    const { agency } = await insertSubmittedScenario(database, {
      correctedOn: '2027-04-05',
      correctionSource: 'observed'
    })

    const xml = await exportText(agency, { format: 'cers', from: '2027-04-01', to: '2027-06-30' })

    expect(xml).toContain('<ActualRTCOn>2027-04-05</ActualRTCOn>')
  })

  it.each([
    [null, '3030017'],
    ['30-30', '3030017'],
    ['3110', '3110']
  ])('exports a violation recorded with CERS type %s as type %s', async (cersViolationType, expectedType) => {
    const { agency } = await insertSubmittedScenario(database, { cersViolationType })

    expect(await exportText(agency, { format: 'cers', ...JANUARY })).toContain(`<TypeID>${expectedType}</TypeID>`)
  })

  it('refuses a CERS export for an agency without a regulator code', async () => {
    const { agency } = await insertSubmittedScenario(database)

    await expect(createExportFile(server, agency, { format: 'cers', ...JANUARY })).rejects.toThrow('regulator code')
  })
})

describe('checkCersExport', () => {
  it('counts the exported records and lists the omitted ones', async () => {
    const { agency } = await insertSubmittedScenario(database, { correctBy: null })

    expect(await checkCersExport(database, { agencyId: agency.id, ...JANUARY })).toMatchObject({
      inspectionCount: 1,
      violationCount: 0,
      problems: [{ code: 'missing_date', violation: { code: 'HW-112' } }]
    })
  })

  it('names the inspection types that have no CERS program', async () => {
    const { agency, inspectionType } = await insertSubmittedScenario(database)
    await database
      .update(inspectionTypes)
      .set({ cersProgramElement: null })
      .where(eq(inspectionTypes.id, inspectionType.id))

    expect(await checkCersExport(database, { agencyId: agency.id, ...JANUARY })).toMatchObject({
      inspectionCount: 0,
      excludedTypeNames: ['Hazardous waste']
    })
  })
})
