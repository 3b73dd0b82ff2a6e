import { createSignedInPhone } from '@dev/fakes/createSignedInPhone'
import {
  buildFieldDefinition,
  buildPastInspection,
  buildSettings,
  buildSite,
  SITE_ID
} from '@dev/fakes/recordFactories'
import { createMockApi } from '@dev/jest/createMockApi'
import { renderApp } from '@dev/jest/render'
import { fireEvent, screen } from '@testing-library/react-native'

import type { Site } from '@/domain/entities/records'

import { getSiteSections } from '../getSiteSections'
import { createEmailUrl, createPhoneUrl } from '../OwnerContact'

async function openSite(overrides: Partial<Site>, url = `/sites/${SITE_ID}`) {
  const { services } = await createSignedInPhone({ settings: buildSettings(), sites: [buildSite(overrides)] })
  renderApp(services, url)

  return services
}

describe('SiteDetailScreen', () => {
  test('shows the full address and the CERS ID', async () => {
    await openSite({})

    expect(await screen.findByText('410 Foundry St, Alder, CA 95501')).toBeOnTheScreen()
    expect(screen.getByText('10482731')).toBeOnTheScreen()
  })

  test('shows the parcel number', async () => {
    const ring = [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 0]
    ]
    const geometry = { type: 'MultiPolygon' as const, coordinates: [[ring]] }

    await openSite({ parcel: { id: 'parcel-1', apn: '012-340-07', address: '410 Foundry St', geometry } })

    expect(await screen.findByText('012-340-07')).toBeOnTheScreen()
  })

  test('says that a site without a position or parcel is not on the map', async () => {
    await openSite({ lat: null, lon: null })

    expect(await screen.findByText('Not on the map')).toBeOnTheScreen()
  })

  test.each([
    ['Call', 'tel:5305550142'],
    ['Email', 'mailto:ruth@example.com']
  ])('opens the owner’s %s link', async (label, expectedUrl) => {
    const ownerContact = { id: 'contact-1', name: 'Ruth Calloway', phone: '(530) 555-0142', email: 'ruth@example.com' }
    const { device } = await openSite({ ownerContact })

    fireEvent.press(await screen.findByText(label))

    expect(device.getState().openedUrls).toEqual([expectedUrl])
  })

  test("opens a past inspection's violations offline", async () => {
    await openSite({ history: [buildPastInspection()] })

    fireEvent.press(await screen.findByText('Jun 1, 2026'))

    expect(await screen.findByText('Past inspection')).toBeOnTheScreen()
    expect(screen.getByText('Two open drums.')).toBeOnTheScreen()
  })

  test('says so offline when the site is not on the phone', async () => {
    await openSite({}, '/sites/site-other')

    expect(await screen.findByText('This site isn’t on your phone')).toBeOnTheScreen()
  })

  test('fetches a site that is not on the phone when online', async () => {
    const site = buildSite({ id: 'site-other', name: 'Zephyr Deli' })
    createMockApi().enqueueResponses('GET /sites/site-other', { status: 200, body: site })
    const { services } = await createSignedInPhone()
    services.device.setState({ isOnline: true })

    renderApp(services, '/sites/site-other')

    expect(await screen.findByRole('heading', { name: 'Zephyr Deli' })).toBeOnTheScreen()
  })

  test('offers an unscheduled visit at a site that was not on the phone', async () => {
    createMockApi().enqueueResponses('GET /sites/site-other', { status: 200, body: buildSite({ id: 'site-other' }) })
    const { services } = await createSignedInPhone()
    services.device.setState({ isOnline: true })
    renderApp(services, '/sites/site-other')

    fireEvent.press(await screen.findByRole('button', { name: 'Unscheduled visit' }))

    expect(await screen.findByRole('button', { name: 'Start visit' })).toBeOnTheScreen()
  })

  test('lists the violations that are still open, with their due dates', async () => {
    await openSite({ history: [buildPastInspection()] })

    expect(await screen.findByTestId('violation-card')).toHaveTextContent(/HW-112.*Overdue since Jul 1/)
  })
})

describe('getSiteSections', () => {
  const tankCount = buildFieldDefinition({ id: 'tanks', entity: 'site', key: 'tanks', label: 'Tanks', isCers: true })
  const site = buildSite({ fieldValues: [{ defId: 'tanks', recordId: SITE_ID, value: 3 }] })

  test('lists a CERS field under CERS, and omits a section without values', () => {
    expect(getSiteSections(site, [tankCount])).toMatchObject([
      { title: 'CERS', rows: [{ text: '10482731' }, { text: '' }, { label: 'Tanks', text: '3' }] }
    ])
  })

  test('omits an empty field that is limited to some inspection types', () => {
    const poolVolume = { ...tankCount, id: 'volume', label: 'Pool volume', inspectionTypeIds: ['type-pool'] }

    expect(getSiteSections(site, [poolVolume])[0]?.rows.map(row => row.label)).toEqual(['CERS ID', 'Facility type'])
  })

  test('computes a site formula', () => {
    const capacity = buildFieldDefinition({
      id: 'capacity',
      entity: 'site',
      key: 'capacity',
      label: 'Gallons',
      type: 'formula',
      formula: 'tanks * 500'
    })

    expect(getSiteSections(site, [tankCount, capacity])[0]?.rows).toContainEqual({
      key: 'capacity',
      label: 'Gallons',
      text: '1,500'
    })
  })
})

test('createPhoneUrl dials an extension after a pause', () => {
  expect(createPhoneUrl('+1 530-555-0142 ext. 12')).toBe('tel:+15305550142,12')
})

test('createEmailUrl keeps a query inside the address', () => {
  expect(createEmailUrl('ruth@example.com?bcc=x')).toBe('mailto:ruth@example.com%3Fbcc%3Dx')
})
