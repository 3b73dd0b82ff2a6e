import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { signInAdministrator } from '../../../../test/backOfficeClient'
import { insertAgency, insertScenario } from '../../../../test/factories'
import { attemptDeliveries, requestPage } from '../../../../test/ownerClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { insertSubmittedScenario } from '../../../../test/submittedScenario'
import { sites } from '../../../database/schema'
import { findOwnerToken } from '../../../modules/reports/ownerLinks'

const server = await setUpTestServer()
const { database } = server

async function insertReport() {
  const scenario = await insertSubmittedScenario(database)
  return {
    ...scenario,
    actionPath: `/admin/reports/${scenario.inspection.id}`,
    client: await signInAdministrator(server, scenario.agency)
  }
}

describe('the owner link panel', () => {
  it('offers the link to hand over', async () => {
    const { client, inspection, reportPath } = await insertReport()

    const html = await (await client.get(`/admin/inspections/${inspection.id}`)).text()

    expect(html).toContain(`value="http://localhost${reportPath}"`)
  })

  it('replaces a revoked link without reviving it', async () => {
    const { actionPath, client, inspection, reportPath } = await insertReport()

    await client.post(`${actionPath}/revoke`, {})
    await client.post(`${actionPath}/link`, {})

    expect((await requestPage(server, reportPath)).status).toBe(404)
    expect((await requestPage(server, `/reports/${await findOwnerToken(database, inspection.id)}`)).status).toBe(200)
  })

  it('emails the report each time it is asked to', async () => {
    const { actionPath, client, contact, inspection } = await insertReport()
    await client.post(`${actionPath}/email`, {})
    await attemptDeliveries(server, inspection)

    await client.post(`${actionPath}/email`, {})
    await attemptDeliveries(server, inspection)

    expect(server.inbox.getMessagesTo(contact.email!)).toHaveLength(2)
  })

  it('explains that a site without a contact cannot be emailed', async () => {
    const { actionPath, client, site } = await insertReport()
    await database.update(sites).set({ ownerContactId: null }).where(eq(sites.id, site.id))

    expect(await (await client.post(`${actionPath}/email`, {})).text()).toContain('no owner email address')
  })

  it('answers 404 to creating a link for an inspection that is not submitted', async () => {
    const { agency, inspection } = await insertScenario(database)
    const client = await signInAdministrator(server, agency)

    expect((await client.post(`/admin/reports/${inspection.id}/link`, {})).status).toBe(404)
  })

  it.each(['link', 'revoke', 'email'])('answers 404 to %s from another agency', async action => {
    const { actionPath } = await insertReport()
    const otherClient = await signInAdministrator(server, await insertAgency(database))

    expect((await otherClient.post(`${actionPath}/${action}`, {})).status).toBe(404)
  })
})
