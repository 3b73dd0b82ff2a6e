import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { encodeForm, setUpBackOffice } from '../../../../test/backOfficeClient'
import { insertAgency, insertFieldDefinition, insertScenario, insertUser } from '../../../../test/factories'
import { insertParcels } from '../../../../test/geoFactories'
import { insertSchedule } from '../../../../test/scheduleFactories'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { inspectionTypes, type User, users } from '../../../database/schema'

const PASSWORD = 'correct-horse-battery'

const server = await setUpTestServer({ PUBLIC_URL: 'https://placard.example.org' })
const { app, database } = server

async function insertAccount(role: User['role']): Promise<User> {
  return insertUser(database, await insertAgency(database), { role, password: PASSWORD })
}

async function signIn(user: User, { password = PASSWORD, query = '' } = {}): Promise<Response> {
  return app.request(`/admin/sign-in${query}`, {
    method: 'POST',
    headers: { Origin: server.config.publicUrl },
    body: encodeForm({ email: user.email, password })
  })
}

async function signInForCookie(user: User): Promise<string> {
  return (await signIn(user)).headers.get('Set-Cookie')!.split(';')[0]!
}

async function getOverviewStatus(cookie: string): Promise<number> {
  return (await app.request('/admin', { headers: { Cookie: cookie } })).status
}

describe('back-office sign-in', () => {
  it('opens the overview for an administrator', async () => {
    expect(await getOverviewStatus(await signInForCookie(await insertAccount('administrator')))).toBe(200)
  })

  it('sets a cookie that scripts, other sites and plain HTTP cannot use', async () => {
    const response = await signIn(await insertAccount('administrator'))
    expect(response.headers.get('Set-Cookie')).toMatch(/; Path=\/admin; HttpOnly; Secure; SameSite=Lax$/)
  })

  it.each(['inspector', 'supervisor'] as const)('refuses the role %s', async role => {
    const response = await signIn(await insertAccount(role))
    expect([response.status, response.headers.get('Set-Cookie')]).toEqual([403, null])
  })

  it('refuses a wrong password', async () => {
    const response = await signIn(await insertAccount('administrator'), { password: 'incorrect-password' })
    expect([response.status, response.headers.get('Set-Cookie')]).toEqual([401, null])
  })

  it.each([
    ['/admin/sites?q=fuel', '/admin/sites?q=fuel'],
    ['https://example.com/admin/', '/admin'],
    ['//example.com', '/admin']
  ])('with next %s redirects to %s', async (nextPath, expectedLocation) => {
    const response = await signIn(await insertAccount('administrator'), {
      query: `?next=${encodeURIComponent(nextPath)}`
    })
    expect(response.headers.get('Location')).toBe(expectedLocation)
  })
})

describe('back-office session', () => {
  it('is required by every route except sign-in and sign-out', async () => {
    const routes = app.routes.filter(({ method, path }) => method !== 'ALL' && /^\/admin(?!\/sign-)/.test(path))
    const locations = await Promise.all(
      routes.map(async ({ method, path }) =>
        (await app.request(path, { method, headers: { Origin: server.config.publicUrl } })).headers.get('Location')
      )
    )
    expect(new Set(locations.map(location => location?.split('?')[0]))).toEqual(new Set(['/admin/sign-in']))
  })

  it('ends after 12 hours', async () => {
    server.setTime(new Date('2027-01-11T08:00:00Z'))
    const cookie = await signInForCookie(await insertAccount('administrator'))
    server.setTime(new Date('2027-01-11T20:00:00Z'))
    expect(await getOverviewStatus(cookie)).toBe(303)
  })

  it('ends on the server at sign-out', async () => {
    const cookie = await signInForCookie(await insertAccount('administrator'))
    await app.request('/admin/sign-out', {
      method: 'POST',
      headers: { Cookie: cookie, Origin: server.config.publicUrl }
    })
    expect(await getOverviewStatus(cookie)).toBe(303)
  })

  it.each([{ active: false }, { role: 'supervisor' as const }])('ends when the user changes to %o', async changes => {
    const administrator = await insertAccount('administrator')
    const cookie = await signInForCookie(administrator)
    await database.update(users).set(changes).where(eq(users.id, administrator.id))
    expect(await getOverviewStatus(cookie)).toBe(303)
  })
})

describe('a form posted without a session', () => {
  function postForm(path: string, fields: Record<string, string>, cookie = '') {
    const headers = { Origin: server.config.publicUrl, Cookie: cookie }
    return app.request(path, { method: 'POST', headers, body: encodeForm(fields) })
  }

  /** Posts the page's form as a browser does: its hidden fields, and `typedFields`. */
  async function submitPageForm(page: Response, typedFields: Record<string, string> = {}) {
    const html = (await page.text()).replaceAll('&amp;', '&')
    const hiddenFields = [...html.matchAll(/type="hidden" name="([^"]+)" value="([^"]*)"/g)].map(match =>
      match.slice(1)
    )
    const cookie = page.headers.get('Set-Cookie')?.split(';')[0]
    return postForm(/action="([^"]+)"/.exec(html)![1]!, { ...Object.fromEntries(hiddenFields), ...typedFields }, cookie)
  }

  it('is saved once the administrator has signed in and continued', async () => {
    const { agencyId, email } = await insertAccount('administrator')
    const signInPage = await postForm('/admin/types/new', { name: 'Pools & spas', icon: 'pool' })
    await submitPageForm(await submitPageForm(signInPage, { email, password: PASSWORD }))
    expect(await database.select().from(inspectionTypes).where(eq(inspectionTypes.agencyId, agencyId))).toMatchObject([
      { name: 'Pools & spas', icon: 'pool' }
    ])
  })

  it('is kept after a wrong password', async () => {
    const { email } = await insertAccount('administrator')
    const signInPage = await postForm('/admin/types/new', { name: 'Pools' })
    const response = await submitPageForm(signInPage, { email, password: 'incorrect-password' })
    expect(await response.text()).toContain('name="pendingBody" value="name=Pools"')
  })
})

describe('back-office protection', () => {
  it.each([[{ Origin: 'https://example.com' }], [{ 'Sec-Fetch-Site': 'same-site' }], [{}]])(
    'refuses a post with the headers %o',
    async headers => {
      const cookie = await signInForCookie(await insertAccount('administrator'))
      const response = await app.request('/admin/schedules/run', {
        method: 'POST',
        headers: { ...headers, Cookie: cookie }
      })
      expect(response.status).toBe(403)
    }
  )

  it('sends a content security policy that allows only its own origin', async () => {
    const { client } = await setUpBackOffice(server)
    expect((await client.get('/admin')).headers.get('Content-Security-Policy')).toBe(
      "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; frame-ancestors 'none'; form-action 'self'"
    )
  })

  it('refuses a form over 1 MB', async () => {
    const { client } = await setUpBackOffice(server)
    expect((await client.post('/admin/types/new', { name: 'x'.repeat(1_000_001) })).status).toBe(413)
  })

  it('redirects /admin/ to the overview', async () => {
    expect((await app.request('/admin/')).headers.get('Location')).toBe('/admin')
  })

  it('answers 404 for an id that is not a UUID', async () => {
    const { client } = await setUpBackOffice(server)
    expect((await client.get('/admin/sites/42')).status).toBe(404)
  })

  it('answers 404 for each record of another agency', async () => {
    const { client } = await setUpBackOffice(server)
    const other = await insertScenario(database)
    const schedule = await insertSchedule(database, other, '2040-01-01')
    const definition = await insertFieldDefinition(database, other.agency, { key: 'manager' })
    const [parcel] = await insertParcels(database, other.agency, [{ apn: '1', address: '1 Mill St' }])
    const responses = await Promise.all([
      client.get(`/admin/inspections/${other.inspection.id}`),
      client.post(`/admin/inspections/${other.inspection.id}/cancel`),
      client.get(`/admin/sites/${other.site.id}`),
      client.post(`/admin/sites/${other.site.id}/edit`),
      client.post(`/admin/schedules/${schedule.id}/delete`),
      client.post(`/admin/library/${other.libraryItem.id}/edit`),
      client.post(`/admin/types/${other.inspectionType.id}/edit`),
      client.post(`/admin/fields/${definition.id}/edit`),
      client.post(`/admin/people/${other.inspector.id}/password-link`),
      client.get(`/admin/map/parcels/${parcel!.id}`)
    ])
    expect(new Set(responses.map(response => response.status))).toEqual(new Set([404]))
  })
})
