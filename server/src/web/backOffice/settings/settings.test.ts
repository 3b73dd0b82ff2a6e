import { describe, expect, it } from 'vitest'
import { readFormErrors, setUpBackOffice } from '../../../../test/backOfficeClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { getAgency } from '../../../modules/agencies/agencies'

const server = await setUpTestServer()

const SETTINGS = {
  name: 'Birch County',
  timeZone: 'Pacific/Honolulu',
  scheduleRunTime: '05:30',
  notificationChannel: 'portal',
  cersRegulatorCode: '1042',
  websiteUrl: 'https://example.org'
}

describe('agency settings form', () => {
  it('saves the settings', async () => {
    const { agency, client } = await setUpBackOffice(server)
    await client.post('/admin/settings', SETTINGS)
    expect(await getAgency(server.database, agency.id)).toMatchObject(SETTINGS)
  })

  it.each([
    ['timeZone', '+05:00'],
    ['scheduleRunTime', '24:00'],
    ['cersRegulatorCode', '12'],
    ['cersRegulatorCode', '0123'],
    ['websiteUrl', 'javascript:alert(1)']
  ])('refuses the %s %j', async (name, value) => {
    const { client } = await setUpBackOffice(server)
    expect(
      Object.keys(await readFormErrors(await client.post('/admin/settings', { ...SETTINGS, [name]: value })))
    ).toEqual([name])
  })
})
