import { createSignedInPhone } from '@dev/fakes/createSignedInPhone'
import { buildSite } from '@dev/fakes/recordFactories'
import { createMockApi } from '@dev/jest/createMockApi'
import { renderApp } from '@dev/jest/render'
import { fireEvent, screen } from '@testing-library/react-native'

const SEARCH_RESPONSE = { status: 200, body: [buildSite(), buildSite({ id: 'site-bakery', name: 'Alder Bakery' })] }

async function searchSites(query: string, { isOnline }: { isOnline: boolean }): Promise<void> {
  const { services } = await createSignedInPhone()
  services.device.setState({ isOnline })
  renderApp(services, '/sites/search')
  fireEvent.changeText(await screen.findByLabelText('Search all sites'), query)
}

describe('SiteSearchScreen', () => {
  it('finds the sites on the phone while offline', async () => {
    await searchSites('plating', { isOnline: false })

    expect(await screen.findByText('Alder Plating Works')).toBeOnTheScreen()
  })

  it('finds a downloaded site that has no inspection while offline', async () => {
    const { services } = await createSignedInPhone({ sites: SEARCH_RESPONSE.body })

    renderApp(services, '/sites/search?query=bakery')

    expect(await screen.findByText('Alder Bakery')).toBeOnTheScreen()
  })

  it('says that only the phone was searched while offline', async () => {
    await searchSites('bakery', { isOnline: false })

    expect(await screen.findByText('No site on this phone matches “bakery”.')).toBeOnTheScreen()
  })

  it("adds the agency's other sites without repeating those on the phone", async () => {
    createMockApi().enqueueResponses('GET /sites', SEARCH_RESPONSE)

    await searchSites('alder', { isOnline: true })

    expect(await screen.findByText('Alder Bakery')).toBeOnTheScreen()
    expect(screen.getAllByText('Alder Plating Works')).toHaveLength(1)
  })

  it('repeats a failed search on "Try again"', async () => {
    createMockApi().enqueueResponses('GET /sites', 'timeout', SEARCH_RESPONSE)
    await searchSites('alder', { isOnline: true })

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }))

    expect(await screen.findByText('Alder Bakery')).toBeOnTheScreen()
  })
})
