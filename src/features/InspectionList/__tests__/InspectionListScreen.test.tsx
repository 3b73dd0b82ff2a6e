import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices'
import { createSignedInPhone } from '@dev/fakes/createSignedInPhone'
import type { FakeDeviceState } from '@dev/fakes/fakeDevice'
import { buildInspection, buildSettings, buildSite, COLLEAGUE_ID, INSPECTION_ID } from '@dev/fakes/recordFactories'
import { renderApp } from '@dev/jest/render'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { insertMessage } from '@/database/queries/messages'
import type { SyncPage } from '@/domain/entities/records'
import { startInspection } from '@/domain/useCases/inspections/startInspection'

/** Monday, January 11 at 10:00 in the agency's time zone. */
const NOW = '2027-01-11T18:00:00Z'

const RECORDS: Partial<SyncPage> = {
  sites: [
    buildSite({ lat: 39.1, lon: -121.7 }),
    buildSite({ id: 'fuel', name: 'Northgate Fuel', businessName: null, cersId: '10555001', lat: 39.2, lon: -121.7 }),
    buildSite({ id: 'noodles', name: 'Juniper Noodle House', businessName: null, lat: 39.05, lon: -121.7 })
  ],
  inspections: [
    buildInspection(),
    buildInspection({ id: 'overdue', siteId: 'fuel', scheduledDate: '2027-01-08' }),
    buildInspection({ id: 'done', siteId: 'noodles', status: 'submitted' })
  ]
}

async function renderList(records = RECORDS, deviceState: Partial<FakeDeviceState> = {}): Promise<FakeServices> {
  const { services } = await createSignedInPhone(records, createFakeServices({ clock: { now: () => new Date(NOW) } }))
  services.device.setState(deviceState)
  renderApp(services)
  await screen.findByRole('heading', { name: 'Inspections' })
  return services
}

async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }))
}

function getSiteNames(): string[] {
  return screen.queryAllByTestId('site-name').map(text => text.props.children)
}

describe('the Inspections list', () => {
  it('shows the site, address, type, status, date and distance on a card', async () => {
    await renderList({ sites: [buildSite({ lat: 39.1, lon: -121.7 })] })
    await screen.findByText('3.7 mi')

    expect(screen.getByTestId('inspection-card')).toHaveTextContent(
      'Alder Plating Works3.7 mi410 Foundry StHazardous waste · RoutineAssignedJan 11'
    )
  })

  it('marks a site without coordinates', async () => {
    await renderList({ sites: [buildSite({ lat: null, lon: null })] })

    expect(await screen.findByText('410 Foundry St · Not on the map')).toBeOnTheScreen()
  })

  it("counts today's finished inspections in the header", async () => {
    await renderList()

    expect(await screen.findByText('Monday, January 11 · 1 of 2 done today')).toBeOnTheScreen()
  })

  it("takes today from the agency's time zone", async () => {
    const settings = buildSettings()
    await renderList({ settings: { ...settings, agency: { ...settings.agency, timeZone: 'Pacific/Guam' } } })

    expect(await screen.findByText('Overdue · 1')).toBeOnTheScreen()
  })

  it('shows the pending badge on an inspection with an unsynced change', async () => {
    const { services, dependencies } = await createSignedInPhone()
    await startInspection(dependencies, { inspectionId: INSPECTION_ID })
    renderApp(services)

    expect(within(await screen.findByTestId('inspection-card')).getByText('Pending')).toBeOnTheScreen()
  })

  it('shows the offline banner with the time of the last sync', async () => {
    await renderList()

    expect(await screen.findByText(/^Offline\. Last synced \d+:\d\d [AP]M$/)).toBeOnTheScreen()
  })

  it('shows the empty state without inspections', async () => {
    await renderList({ inspections: [] })

    expect(await screen.findByText('No inspections assigned.')).toBeOnTheScreen()
    expect(screen.getByText('New assignments arrive at the next sync.')).toBeOnTheScreen()
  })

  it('removes a message when it is dismissed', async () => {
    const { services, dependencies } = await createSignedInPhone()
    await insertMessage(dependencies.database, {
      inspectionId: INSPECTION_ID,
      title: 'Not reassigned',
      text: 'Restored.',
      createdAt: NOW
    })
    renderApp(services)
    await screen.findByText('Not reassigned')

    await pressControl('button', 'Dismiss')

    await waitFor(() => expect(screen.queryByText('Not reassigned')).toBeNull())
  })
})

describe('search', () => {
  it('finds an inspection by CERS ID', async () => {
    await renderList()

    fireEvent.changeText(screen.getByLabelText('Search site, address or CERS ID'), '10555')

    await waitFor(() => expect(getSiteNames()).toEqual(['Northgate Fuel']))
  })

  it('passes a query without matches on to the site search', async () => {
    await renderList()
    fireEvent.changeText(screen.getByLabelText('Search site, address or CERS ID'), 'bakery')

    await pressControl('button', 'Search all sites')

    expect(await screen.findByPlaceholderText('Search all sites')).toHaveDisplayValue('bakery')
  })
})

describe('sorting', () => {
  it('disables the distance sort, with the reason, without location permission', async () => {
    await renderList(RECORDS, { locationPermission: 'denied' })

    await pressControl('button', 'Sort by Date')

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: /Distance/ })).toBeDisabled()
  })

  it('enables the distance sort once the user allows location access', async () => {
    await renderList(RECORDS, { locationPermission: 'undetermined' })
    await pressControl('button', 'Sort by Date')

    await pressControl('button', 'Allow')

    await waitFor(() => expect(screen.getByRole('radio', { name: /Distance/ })).toBeEnabled())
  })

  it('falls back to the date sort when the permission is revoked in the background', async () => {
    const { device } = await renderList()
    await pressControl('button', 'Sort by Date')
    await pressControl('radio', /Distance/)
    await screen.findByRole('button', { name: 'Sort by Distance' })

    act(() => device.setState({ isInForeground: false, locationPermission: 'blocked' }))
    act(() => device.setState({ isInForeground: true }))

    expect(await screen.findByRole('button', { name: 'Sort by Date' })).toBeOnTheScreen()
  })
})

describe('filtering', () => {
  async function filterByStatus(status: string, buttonName: string): Promise<void> {
    await pressControl('button', 'Filters')
    await pressControl('checkbox', status)
    await pressControl('button', buttonName)
  }

  it('shows only the chosen status', async () => {
    await renderList()

    await filterByStatus('Submitted', 'Show 1 inspection')

    expect(getSiteNames()).toEqual(['Juniper Noodle House'])
  })

  it('removes a filter with its chip', async () => {
    await renderList()
    await filterByStatus('Submitted', 'Show 1 inspection')

    await pressControl('button', 'Remove filter Submitted')

    await waitFor(() => expect(getSiteNames()).toHaveLength(3))
  })

  it('offers to clear filters that hide every inspection', async () => {
    await renderList()
    await filterByStatus('Completed', 'Show 0 inspections')

    await pressControl('button', 'Clear filters')

    await waitFor(() => expect(getSiteNames()).toHaveLength(3))
  })

  it('has no inspector filter for an inspector', async () => {
    await renderList()

    await pressControl('button', 'Filters')
    await screen.findByRole('checkbox', { name: 'Hazardous waste' })

    expect(screen.queryByRole('checkbox', { name: 'Linh Tran' })).toBeNull()
  })
})

describe('a supervisor', () => {
  const settings = buildSettings()
  const records: Partial<SyncPage> = {
    ...RECORDS,
    settings: { ...settings, user: { ...settings.user, role: 'supervisor' } },
    inspections: [buildInspection(), buildInspection({ id: 'other', siteId: 'fuel', assignedUserId: COLLEAGUE_ID })]
  }

  it('sees the assignee on each card', async () => {
    await renderList(records)

    expect(await screen.findByText('Linh Tran')).toBeOnTheScreen()
    expect(screen.getByText('You')).toBeOnTheScreen()
  })

  it('filters by inspector', async () => {
    await renderList(records)
    await pressControl('button', 'Filters')

    await pressControl('checkbox', 'Linh Tran')
    await pressControl('button', 'Show 1 inspection')

    expect(getSiteNames()).toEqual(['Northgate Fuel'])
  })
})
