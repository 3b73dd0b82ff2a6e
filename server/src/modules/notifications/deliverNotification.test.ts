import { once } from 'node:events'
import { eq } from 'drizzle-orm'
import { createTransport } from 'nodemailer'
import { SMTPServer } from 'smtp-server'
import { describe, expect, it, onTestFinished } from 'vitest'
import { z } from 'zod'
import { attemptDeliveries, listNotifications, requestPage } from '../../../test/ownerClient'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { insertSubmittedScenario, type SubmittedScenario } from '../../../test/submittedScenario'
import { agencies, contacts, sites } from '../../database/schema'
import { revokeOwnerLink } from '../reports/ownerLinks'
import { queueOwnerNotification } from './queueOwnerNotification'

const server = await setUpTestServer()
const { database, inbox } = server

function queueReport({ inspection }: SubmittedScenario) {
  return database.transaction(transaction => queueOwnerNotification(server, transaction, inspection))
}

async function insertQueuedScenario() {
  const scenario = await insertSubmittedScenario(database)
  await queueReport(scenario)
  return scenario
}

async function deliverEmail({ contact, inspection }: SubmittedScenario) {
  await attemptDeliveries(server, inspection)
  return inbox.getMessagesTo(contact.email!)[0]!
}

async function createRejectingMailer() {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error('No such user'), { responseCode: 550 }))
  })
  const listener = smtpServer.listen(0, '127.0.0.1')
  onTestFinished(() => smtpServer.close())
  await once(listener, 'listening')
  const { port } = z.object({ port: z.number() }).parse(listener.address())
  return createTransport(`smtp://127.0.0.1:${port}`)
}

describe('queueOwnerNotification', () => {
  it('creates no notification for a site without a contact', async () => {
    const scenario = await insertSubmittedScenario(database)
    await database.update(sites).set({ ownerContactId: null }).where(eq(sites.id, scenario.site.id))

    await queueReport(scenario)

    expect(await listNotifications(server, scenario.inspection)).toEqual([])
  })

  it('records the portal channel as sent, with no email', async () => {
    const scenario = await insertSubmittedScenario(database)
    await database.update(agencies).set({ notificationChannel: 'portal' }).where(eq(agencies.id, scenario.agency.id))

    await queueReport(scenario)
    await attemptDeliveries(server, scenario.inspection)

    expect(await listNotifications(server, scenario.inspection)).toMatchObject([
      { channel: 'portal', sentAt: expect.any(Date) }
    ])
    expect(inbox.getMessagesTo(scenario.contact.email!)).toEqual([])
  })
})

describe('deliverNotification', () => {
  it.each(['text', 'html'] as const)('summarizes the inspection in the %s part', async part => {
    const email = await deliverEmail(await insertQueuedScenario())

    expect(email[part]).toContain('1 violation to correct.')
    expect(email[part]).toContain('Major · Out · Correct by Feb 10, 2027')
  })

  it('names the site and the date in the subject', async () => {
    const email = await deliverEmail(await insertQueuedScenario())

    expect(email.subject).toBe('Inspection report for Alder Plating Works, Jan 11, 2027')
  })

  it('includes a link that opens the report', async () => {
    const email = await deliverEmail(await insertQueuedScenario())

    const page = await requestPage(server, email.text!.match(/http\S+/)![0])

    expect(page.html).toContain('Two drums were open.')
  })

  it('sends one email when two jobs run together', async () => {
    const { contact, inspection } = await insertQueuedScenario()

    await Promise.all([attemptDeliveries(server, inspection), attemptDeliveries(server, inspection)])

    expect(inbox.getMessagesTo(contact.email!)).toHaveLength(1)
  })

  it('leaves sentAt empty and retries when the mail server is down', async () => {
    const { inspection } = await insertQueuedScenario()
    inbox.isAvailable = false

    expect(await attemptDeliveries(server, inspection)).toEqual([{ shouldRetry: true }])
    expect(await listNotifications(server, inspection)).toMatchObject([{ sentAt: null, attemptCount: 1 }])
  })

  it('does not retry an address that the mail server rejects', async () => {
    const { inspection } = await insertQueuedScenario()

    const outcomes = await attemptDeliveries({ ...server, mailer: await createRejectingMailer() }, inspection)

    expect(outcomes).toEqual([{ shouldRetry: false }])
    expect(await listNotifications(server, inspection)).toMatchObject([{ sentAt: null, lastError: 'Address rejected' }])
  })

  it('records a failure for a contact without an email address', async () => {
    const { contact, inspection } = await insertQueuedScenario()
    await database.update(contacts).set({ email: null }).where(eq(contacts.id, contact.id))

    await attemptDeliveries(server, inspection)

    expect(await listNotifications(server, inspection)).toMatchObject([{ sentAt: null, lastError: 'No email address' }])
  })

  it('sends nothing once the link is revoked', async () => {
    const { contact, inspection } = await insertQueuedScenario()
    await revokeOwnerLink(database, inspection.id, new Date())

    await attemptDeliveries(server, inspection)

    expect(inbox.getMessagesTo(contact.email!)).toEqual([])
  })

  it('keeps markup in a site name as text', async () => {
    const scenario = await insertQueuedScenario()
    await database.update(sites).set({ name: '<script>alert(1)</script>' }).where(eq(sites.id, scenario.site.id))

    const email = await deliverEmail(scenario)

    expect(email.html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;')
    expect(email.html).not.toContain('<script')
  })

  it('keeps a line break in a contact name from adding a header or a recipient', async () => {
    const scenario = await insertQueuedScenario()
    await database
      .update(contacts)
      .set({ name: 'Ruth\r\nBcc: other@example.com' })
      .where(eq(contacts.id, scenario.contact.id))

    const email = await deliverEmail(scenario)

    expect(email.headers.has('bcc')).toBe(false)
    expect(inbox.getMessagesTo('other@example.com')).toEqual([])
    expect(email.text).toContain('Hello Ruth Bcc: other@example.com,')
  })

  it('keeps a line break in a site name from adding a header', async () => {
    const scenario = await insertQueuedScenario()
    await database.update(sites).set({ name: 'Café\r\nX-Added: 1' }).where(eq(sites.id, scenario.site.id))

    expect((await deliverEmail(scenario)).headers.has('x-added')).toBe(false)
  })
})
