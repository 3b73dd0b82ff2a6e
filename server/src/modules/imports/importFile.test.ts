import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { insertAgency } from '../../../test/factories'
import { buildWorkbook, importContent } from '../../../test/importFixtures'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { type Agency, sites } from '../../database/schema'
import type { ImportRequest } from './importFile'

const server = await setUpTestServer()

const CSV = 'business_id,name,address,latitude,longitude\n7,Café Niño,12 Mill St,38.5,-121.5\n'
const EXPECTED_SITE = { facilityId: '7', name: 'Café Niño', address: '12 Mill St', lat: 38.5, lon: -121.5 }

function listSites(agency: Agency) {
  return server.database.select().from(sites).where(eq(sites.agencyId, agency.id))
}

async function importSites(content: string | Uint8Array, options?: Partial<ImportRequest>) {
  const agency = await insertAgency(server.database)
  return { result: await importContent(server, agency, 'sites', content, options), rows: await listSites(agency) }
}

describe('importFile', () => {
  it.each([
    ['UTF-8', CSV],
    ['a byte order mark', `\uFEFF${CSV}`],
    ['Windows-1252', Buffer.from(CSV, 'latin1')],
    ['UTF-16 and tabs', Buffer.from(`\uFEFF${CSV.replaceAll(',', '\t')}`, 'utf16le')],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['an ID written as a decimal', CSV.replace('7,', '7.0,')],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['other header case', CSV.replace('business_id,name', 'Business ID, NAME')],
    ['a title row', `Permitted facilities, January\n\n${CSV}`],
    ['blank rows', CSV.replaceAll('\n', '\n,,,,\n\n')],
    ['a repeated header', CSV + CSV]
  ])('reads the same site from a file with %s', async (_, content) => {
    const { result, rows } = await importSites(content)
    expect(result.rejectedRows).toEqual([])
    expect(rows).toMatchObject([EXPECTED_SITE])
  })

  it('reads the same site from a workbook', async () => {
    const workbook = buildWorkbook([
      ['Facilities'],
      ['ID', 'Name', 'Address', 'Lat', 'Lon'],
      [7, 'Café Niño', '12 Mill St', 38.5, -121.5]
    ])
    expect((await importSites(workbook, { fileName: 'Sites.XLSX' })).rows).toMatchObject([EXPECTED_SITE])
  })

  it('reads UTF-8 whose first accent is far into the file', async () => {
    const { rows } = await importSites(CSV.replace('\n', `\n${'8,Cedar Swim Club,9 Cedar Ave,,\n'.repeat(10_000)}`))
    expect(rows.map(row => row.name).sort()).toEqual(['Café Niño', 'Cedar Swim Club'])
  })

  it('joins address parts that have their usual names', async () => {
    const { rows } = await importSites('name,street,number,street type\nMill Bakery,Mill,12,St')
    expect(rows).toMatchObject([{ address: '12 Mill St' }])
  })

  it.each(['1216.0', '1,216'])('reads the house number %s as 1216', async number => {
    const { rows } = await importSites(`name;number;street\nMill Bakery;${number};Mill St`)
    expect(rows).toMatchObject([{ address: '1216 Mill St' }])
  })

  it('joins the columns mapped to one field, in the given order', async () => {
    const mapping = { name: ['trading as'], address: ['NO', 'RD'] }
    const { rows } = await importSites('Trading As,RD,NO\nMill Bakery,Mill St,12', { mapping })
    expect(rows).toMatchObject([{ name: 'Mill Bakery', address: '12 Mill St' }])
  })

  it('ignores a recognized column when its field is mapped to no column', async () => {
    expect((await importSites(CSV, { mapping: { facilityId: [] } })).rows).toMatchObject([{ facilityId: null }])
  })

  it('numbers a rejected row as a spreadsheet does, and imports the others', async () => {
    const { result } = await importSites(`Title\n${CSV}\n8,Cedar Swim Club,9 Cedar Ave,-121.5,38.5`)
    expect(result).toMatchObject({
      createdCount: 1,
      rejectedRows: [{ rowNumber: 5, reason: 'Latitude “-121.5” is not a number of degrees from -90 to 90.' }]
    })
  })

  it('rejects a row whose unquoted comma shifts its values', async () => {
    const { result } = await importSites('name,address\nCalloway, Inc,12 Mill St')
    expect(result.rejectedRows).toEqual([
      { rowNumber: 2, reason: expect.stringContaining('more values than the header') }
    ])
  })

  it('counts but saves nothing in a dry run', async () => {
    expect(await importSites(CSV, { isDryRun: true })).toMatchObject({ result: { createdCount: 1 }, rows: [] })
  })

  it('saves nothing from a file that is damaged after valid rows', async () => {
    const agency = await insertAgency(server.database)
    const content = `${CSV}${'8,Cedar Swim Club,9 Cedar Ave,,\n'.repeat(5000)}9,"Unclosed`
    await expect(importContent(server, agency, 'sites', content)).rejects.toThrow(/Quote Not Closed.*line 5003/)
    expect(await listSites(agency)).toEqual([])
  })

  it('creates each record once when two imports run at the same time', async () => {
    const agency = await insertAgency(server.database)
    const results = await Promise.all([CSV, CSV].map(content => importContent(server, agency, 'sites', content)))
    expect(results.map(result => result.createdCount).sort()).toEqual([0, 1])
  })

  it('reports the rows read so far, and then that the file is read', async () => {
    const reports: [number, boolean][] = []
    await importSites(`name,address\n${'Mill Bakery,12 Mill St\n'.repeat(2500)}`, {
      onProgress: ({ rowCount, readFraction }) => void reports.push([rowCount, readFraction === 1])
    })
    expect(reports).toEqual([
      [2000, false],
      [2500, true]
    ])
  })

  it.each([
    ['an empty file', '', {}, 'The file is empty.'],
    ['a header without rows', 'name,address\n', {}, 'The file has no rows below its header.'],
    ['an unsupported extension', CSV, { fileName: 'sites.xls' }, 'The file must be CSV or an Excel workbook (.xlsx).'],
    ['CSV named as a workbook', CSV, { fileName: 'sites.xlsx' }, 'The file cannot be read as an Excel workbook'],
    ['no recognized column', 'a,b\n1,2', {}, 'No column was recognized for: name, facilityId or cersId.'],
    ['a mapping to a missing column', CSV, { mapping: { name: ['Title'] } }, 'No column is named "Title".'],
    ['a mapping of an unknown field', CSV, { mapping: { color: ['name'] } }, 'No field is named "color".']
  ])('names the cause for %s', async (_, content, options, message) => {
    await expect(importSites(content, options)).rejects.toThrow(message)
  })
})
