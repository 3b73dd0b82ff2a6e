import { and, eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { readFormErrors, setUpBackOffice, signInAdministrator } from '../../../../test/backOfficeClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { createApiClient } from '../../../../test/apiClient'
import { insertUser } from '../../../../test/factories'
import { insertSchedule } from '../../../../test/scheduleFactories'
import { inspections, schedules, users } from '../../../database/schema'
import { createPasswordLink } from '../../../modules/auth/passwords'

const server = await setUpTestServer()
const { database, inbox } = server

const PASSWORD_LINK_PATTERN = /http:\/\/localhost\/auth\/set-password\?token=[\w-]+/

describe('invitation', () => {
  it('emails a working set-password link', async () => {
    const { client } = await setUpBackOffice(server)
    await client.post('/admin/people/new', { displayName: 'Mateo Ruiz', email: 'mateo@example.com', role: 'inspector' })
    const [link] = PASSWORD_LINK_PATTERN.exec(inbox.getMessagesTo('mateo@example.com')[0]!.text!)!
    expect((await server.app.request(link)).status).toBe(200)
  })

  it('shows the link when the mail server is down', async () => {
    const { client } = await setUpBackOffice(server)
    inbox.isAvailable = false
    const response = await client.post('/admin/people/new', {
      displayName: 'Linh Tran',
      email: 'linh@example.com',
      role: 'inspector'
    })
    expect(await response.text()).toMatch(PASSWORD_LINK_PATTERN)
  })

  it('refuses an email address that has an account', async () => {
    const { client, inspector } = await setUpBackOffice(server)
    const response = await client.post('/admin/people/new', {
      displayName: 'Dana',
      email: inspector.email.toUpperCase(),
      role: 'inspector'
    })
    expect(await readFormErrors(response)).toEqual({ email: 'Someone already has an account with this email address.' })
  })

  it('stops working when the email address is corrected', async () => {
    const { client, inspector } = await setUpBackOffice(server)
    const link = await createPasswordLink(server, inspector.id)
    await client.post(`/admin/people/${inspector.id}/edit`, {
      displayName: 'Dana',
      email: 'corrected@example.com',
      role: 'inspector'
    })
    expect((await server.app.request(link)).status).toBe(404)
  })
})

describe('person page', () => {
  it('emails a reset link to a person who has a password', async () => {
    const { client, inspector } = await setUpBackOffice(server, { password: 'correct-horse-battery' })
    await client.post(`/admin/people/${inspector.id}/password-link`)
    expect(inbox.getMessagesTo(inspector.email).map(message => message.subject)).toEqual([
      'Reset your Placard password'
    ])
  })

  it('changes a role', async () => {
    const { client, inspector } = await setUpBackOffice(server)
    await client.post(`/admin/people/${inspector.id}/edit`, {
      displayName: 'Dana',
      email: inspector.email,
      role: 'supervisor'
    })
    expect(await database.select().from(users).where(eq(users.id, inspector.id))).toMatchObject([
      { role: 'supervisor' }
    ])
  })

  it.each(['deactivate', 'sign-out'])('revokes the phone’s token on %s', async action => {
    const { client, inspector } = await setUpBackOffice(server)
    const apiClient = await createApiClient(server, inspector)
    await client.post(`/admin/people/${inspector.id}/${action}`)
    expect((await apiClient.get('/sync')).status).toBe(401)
  })

  it('moves open inspections and schedules to another inspector', async () => {
    const backOffice = await setUpBackOffice(server)
    const { agency, client, inspector } = backOffice
    const successor = await insertUser(database, agency)
    await insertSchedule(database, backOffice, '2040-01-01')
    await client.post(`/admin/people/${inspector.id}/transfer`, { toUserId: successor.id })
    expect({
      inspectionCount: await database.$count(inspections, eq(inspections.assignedUserId, successor.id)),
      scheduleCount: await database.$count(schedules, eq(schedules.assignedUserId, successor.id))
    }).toEqual({ inspectionCount: 1, scheduleCount: 1 })
  })

  it('names the administrator who moved the work in each audit trail', async () => {
    const { agency, client, inspection, inspector, readPage } = await setUpBackOffice(server)
    await client.post(`/admin/people/${inspector.id}/transfer`, { toUserId: (await insertUser(database, agency)).id })
    expect(await readPage(`/admin/inspections/${inspection.id}`)).toMatch(/Reassigned the inspection.*?Glen Harper ·/)
  })
})

describe('the last administrator', () => {
  it('cannot be deactivated', async () => {
    const { client } = await setUpBackOffice(server)
    expect((await client.post(`/admin/people/${client.administrator.id}/deactivate`)).status).toBe(409)
  })

  it('cannot take another role while the other administrator has no password', async () => {
    const { agency, client } = await setUpBackOffice(server)
    await insertUser(database, agency, { role: 'administrator' })
    const { id, displayName, email } = client.administrator
    expect(
      await readFormErrors(await client.post(`/admin/people/${id}/edit`, { displayName, email, role: 'inspector' }))
    ).toEqual({
      role: 'This is the only administrator who can sign in. Add another administrator first.'
    })
  })

  it('remains when two administrators deactivate each other at once', async () => {
    const { agency, client } = await setUpBackOffice(server)
    const otherClient = await signInAdministrator(server, agency)
    await Promise.all([
      client.post(`/admin/people/${otherClient.administrator.id}/deactivate`),
      otherClient.post(`/admin/people/${client.administrator.id}/deactivate`)
    ])
    expect(
      await database.$count(
        users,
        and(eq(users.agencyId, agency.id), eq(users.role, 'administrator'), eq(users.active, true))
      )
    ).toBe(1)
  })
})
