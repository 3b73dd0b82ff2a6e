import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { signInAdministrator } from '../../../../test/backOfficeClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { insertSubmittedScenario } from '../../../../test/submittedScenario'
import { agencies, sites } from '../../../database/schema'

const server = await setUpTestServer()
const { database } = server

const JANUARY = 'from=2027-01-01&to=2027-01-31'

async function insertExportableScenario(cersRegulatorCode: string | null = '1042') {
  const scenario = await insertSubmittedScenario(database)
  await database.update(agencies).set({ cersRegulatorCode }).where(eq(agencies.id, scenario.agency.id))
  const client = await signInAdministrator(server, scenario.agency)
  return { ...scenario, client, readPage: async (path: string) => (await client.get(path)).text() }
}

describe('the Export page', () => {
  it('offers the previous quarter', async () => {
    server.setTime(new Date('2027-02-15T18:00:00Z'))
    const { readPage } = await insertExportableScenario()

    expect((await readPage('/admin/export')).match(/(?<=type="date" value=")[\d-]+/g)).toEqual([
      '2026-10-01',
      '2026-12-31'
    ])
  })

  it('refuses a range that ends before it starts', async () => {
    const { readPage } = await insertExportableScenario()

    expect(await readPage('/admin/export/review?format=csv&from=2027-02-01&to=2027-01-01')).toContain(
      'Enter a last day on or after the first day.'
    )
  })

  it('lists a record that CERS would reject, with the reason and the site name as text', async () => {
    const { readPage, site } = await insertExportableScenario()
    await database.update(sites).set({ cersId: null, name: '<script>' }).where(eq(sites.id, site.id))

    const html = await readPage(`/admin/export/review?format=cers&${JANUARY}`)

    expect(html).toContain('The site has no CERS ID.')
    expect(html).toContain('&lt;script&gt;')
  })

  it('asks for the regulator code instead of offering the CERS file', async () => {
    const { readPage } = await insertExportableScenario(null)

    const html = await readPage(`/admin/export/review?format=cers&${JANUARY}`)

    expect(html).toContain('CERS needs your four-digit regulator code.')
    expect(html).not.toContain('Download XML')
  })

  it.each([
    ['cers', 'xml'],
    ['lives', 'zip'],
    ['csv', 'csv']
  ])('downloads format %s as a .%s file', async (format, extension) => {
    const { agency, client } = await insertExportableScenario()

    const response = await client.get(`/admin/export/file?format=${format}&${JANUARY}`)

    expect(response.headers.get('Content-Disposition')).toBe(
      `attachment; filename="${agency.slug}-${format}-2027-01-01-to-2027-01-31.${extension}"`
    )
  })
})
