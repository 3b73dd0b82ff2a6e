import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import {
  describeSubmission,
  insertAgency,
  insertInspection,
  insertScenario,
  insertViolation
} from '../../../test/factories'
import { requestPage } from '../../../test/ownerClient'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { insertSubmittedScenario } from '../../../test/submittedScenario'
import { sites } from '../../database/schema'

const server = await setUpTestServer({ TRUSTED_PROXY_COUNT: '1' })
const { database } = server

describe('the portal search', () => {
  it.each(['plating', 'FOUNDRY 418', 'metal finishing', '418 Foundry St, Alder Falls'])(
    'finds a site by "%s"',
    async query => {
      const { portalPath, portalSitePath } = await insertSubmittedScenario(database)

      expect((await requestPage(server, `${portalPath}?q=${query}`)).html).toContain(portalSitePath)
    }
  )

  it.each(['bakery', '%25'])('shows no results for "%s"', async query => {
    const { portalPath } = await insertSubmittedScenario(database)

    expect((await requestPage(server, `${portalPath}?q=${query}`)).html).toContain('Nothing matches')
  })

  it('lists a site once, with its latest inspection', async () => {
    const { agency, portalPath, references } = await insertSubmittedScenario(database)
    await insertInspection(database, agency, { ...references, ...describeSubmission('2026-07-09') })

    const { html } = await requestPage(server, portalPath)

    expect(html.match(/Hazardous waste · [^<]+/g)).toEqual(['Hazardous waste · Jan 11, 2027'])
  })

  it('omits a site with no submitted inspection', async () => {
    const { agency } = await insertScenario(database, { inspection: { status: 'completed' } })

    expect((await requestPage(server, `/portal/${agency.slug}?q=plating`)).html).not.toContain('Alder Plating Works')
  })

  it('omits the sites of another agency', async () => {
    await insertSubmittedScenario(database)
    const otherAgency = await insertAgency(database)

    expect((await requestPage(server, `/portal/${otherAgency.slug}`)).html).toContain('No results published yet')
  })

  it('keeps markup in the query as text', async () => {
    const { portalPath } = await insertSubmittedScenario(database)

    expect((await requestPage(server, `${portalPath}?q="><script>`)).html).not.toContain('<script')
  })

  it('answers 404 for an unknown agency', async () => {
    expect((await requestPage(server, '/portal/nowhere')).status).toBe(404)
  })
})

describe('the portal site page', () => {
  it.each(['Latest score', '>96<', 'Waste containers kept closed', 'Major', 'Out'])('shows %s', async text => {
    const { portalSitePath } = await insertSubmittedScenario(database)

    expect((await requestPage(server, portalSitePath)).html).toContain(text)
  })

  it('charts the scores from oldest to newest', async () => {
    const { agency, portalSitePath, references } = await insertSubmittedScenario(database)
    await insertInspection(database, agency, { ...references, ...describeSubmission('2026-07-09'), score: 84 })

    expect((await requestPage(server, portalSitePath)).html).toContain('84 on Jul 9, 2026; 96 on Jan 11, 2027')
  })

  it('shows a violation that was corrected later as Corrected', async () => {
    const { portalSitePath } = await insertSubmittedScenario(database, { correctedOn: '2027-01-20' })

    expect((await requestPage(server, portalSitePath)).html).toContain('1 violation, corrected')
  })

  it('omits the findings of an inspection that is not submitted', async () => {
    const { agency, libraryItem, portalSitePath, references } = await insertSubmittedScenario(database)
    const draft = await insertInspection(database, agency, { ...references, status: 'completed' })
    await insertViolation(database, draft, libraryItem, { title: 'Unsubmitted finding' })

    expect((await requestPage(server, portalSitePath)).html).not.toContain('Unsubmitted finding')
  })

  it('answers 404 for a site with no submitted inspection', async () => {
    const { agency, site } = await insertScenario(database, { inspection: { status: 'completed' } })

    expect((await requestPage(server, `/portal/${agency.slug}/sites/${site.id}`)).status).toBe(404)
  })

  it('answers 404 for a site of another agency', async () => {
    const { site } = await insertSubmittedScenario(database)
    const otherAgency = await insertAgency(database)

    expect((await requestPage(server, `/portal/${otherAgency.slug}/sites/${site.id}`)).status).toBe(404)
  })

  it('answers 404 for a malformed site id', async () => {
    const { portalPath } = await insertSubmittedScenario(database)

    expect((await requestPage(server, `${portalPath}/sites/12`)).status).toBe(404)
  })
})

describe('a page without sign-in', () => {
  it.each([
    ['portalPath', ''],
    ['portalSitePath', ''],
    ['reportPath', ''],
    ['reportPath', '/print'],
    ['proofPath', '']
  ] as const)('keeps markup in a site name as text at %s%s', async (pathName, suffix) => {
    const scenario = await insertSubmittedScenario(database)
    await database.update(sites).set({ name: '<script>alert(1)</script>' }).where(eq(sites.id, scenario.site.id))

    const { html } = await requestPage(server, scenario[pathName] + suffix)

    expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;')
    expect(html).not.toContain('<script')
  })
})

describe('the portal rate limit', () => {
  it('refuses the 121st request of one client in a minute, and still serves another client', async () => {
    const { portalPath } = await insertSubmittedScenario(database)
    const requestAs = (address: string) => requestPage(server, portalPath, { 'X-Forwarded-For': address })

    const pages = await Promise.all(Array.from({ length: 121 }, () => requestAs('192.0.2.1')))

    expect(pages.filter(page => page.status === 429)).toHaveLength(1)
    expect((await requestAs('192.0.2.2')).status).toBe(200)
  })
})
