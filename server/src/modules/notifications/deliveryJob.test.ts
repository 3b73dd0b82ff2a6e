import { describe, expect, it } from 'vitest'
import { createApiClient } from '../../../test/apiClient'
import { insertScenario, type Scenario } from '../../../test/factories'
import { listNotifications } from '../../../test/ownerClient'
import { setUpTestServer } from '../../../test/setUpTestServer'
import { startNotificationWorker } from './deliveryJob'

const server = await setUpTestServer()
await startNotificationWorker(server)

const POLL_OPTIONS = { timeout: 25_000 }

async function submitInspection(): Promise<Scenario> {
  const now = new Date()
  const scenario = await insertScenario(server.database, {
    inspection: { status: 'completed', startedAt: now, completedAt: now }
  })
  const { inspection, inspector } = scenario
  const client = await createApiClient(server, inspector)
  await client.sendEdit(inspection, 'submit_inspection', {
    assignmentId: inspection.assignmentId,
    score: null,
    followUpDate: null
  })
  return scenario
}

describe('the notification worker', () => {
  it('delivers one email after an SMTP outage that began before the submission', async () => {
    server.inbox.isAvailable = false
    const { contact, inspection } = await submitInspection()
    await expect
      .poll(() => listNotifications(server, inspection), POLL_OPTIONS)
      .toMatchObject([{ attemptCount: 1, sentAt: null }])

    server.inbox.isAvailable = true

    await expect
      .poll(() => listNotifications(server, inspection), POLL_OPTIONS)
      .toMatchObject([{ sentAt: expect.any(Date), lastError: null }])
    expect(server.inbox.getMessagesTo(contact.email!)).toHaveLength(1)
  })
})
