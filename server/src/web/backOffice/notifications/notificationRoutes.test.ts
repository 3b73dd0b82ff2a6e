import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { signInAdministrator } from '../../../../test/backOfficeClient'
import { insertAgency, insertContact } from '../../../../test/factories'
import { attemptDeliveries, listNotifications } from '../../../../test/ownerClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { insertSubmittedScenario } from '../../../../test/submittedScenario'
import { contacts, notifications, sites } from '../../../database/schema'

const server = await setUpTestServer()
const { database, inbox } = server

async function insertUndeliveredEmail() {
  const scenario = await insertSubmittedScenario(database)
  const { agency, contact, inspection } = scenario
  const [notification] = await database
    .insert(notifications)
    .values({
      agencyId: agency.id,
      inspectionId: inspection.id,
      recipientContactId: contact.id,
      channel: 'email',
      attemptCount: 1,
      lastError: 'Address rejected'
    })
    .returning()
  return {
    ...scenario,
    notificationPath: `/admin/notifications/${notification!.id}`,
    client: await signInAdministrator(server, agency)
  }
}

describe('the Notifications page', () => {
  it('lists a failure with its reason and a Resend action', async () => {
    const { client, notificationPath } = await insertUndeliveredEmail()

    const html = await (await client.get('/admin/notifications?status=undelivered')).text()

    expect(html).toContain('Address rejected')
    expect(html).toContain(`${notificationPath}/resend`)
  })

  it('keeps markup in site and contact names as text', async () => {
    const { client, contact, site } = await insertUndeliveredEmail()
    await database.update(sites).set({ name: '<script>' }).where(eq(sites.id, site.id))
    await database.update(contacts).set({ name: 'Ruth\n<script>' }).where(eq(contacts.id, contact.id))

    const html = await (await client.get('/admin/notifications')).text()

    expect(html).toContain('Ruth\n&lt;script&gt;')
    expect(html).not.toContain('<script')
  })

  it('resends to the site’s current contact', async () => {
    const { agency, client, inspection, notificationPath, site } = await insertUndeliveredEmail()
    const newContact = await insertContact(database, agency)
    await database.update(sites).set({ ownerContactId: newContact.id }).where(eq(sites.id, site.id))

    await client.post(`${notificationPath}/resend`, {})
    await attemptDeliveries(server, inspection)

    expect(inbox.getMessagesTo(newContact.email!)).toHaveLength(1)
  })

  it('sends no email after the link is marked as handed over', async () => {
    const { client, contact, inspection, notificationPath } = await insertUndeliveredEmail()

    await client.post(`${notificationPath}/handover`, {})
    await attemptDeliveries(server, inspection)

    expect(await listNotifications(server, inspection)).toMatchObject([{ channel: 'portal', lastError: null }])
    expect(inbox.getMessagesTo(contact.email!)).toEqual([])
  })

  it.each(['resend', 'handover'])('answers 404 to %s from another agency', async action => {
    const { notificationPath } = await insertUndeliveredEmail()
    const otherClient = await signInAdministrator(server, await insertAgency(database))

    expect((await otherClient.post(`${notificationPath}/${action}`, {})).status).toBe(404)
  })
})
