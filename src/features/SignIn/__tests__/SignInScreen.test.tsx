import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices'
import { buildFirstSyncPage } from '@dev/fakes/recordFactories'
import { buildErrorResponse, createMockApi } from '@dev/jest/createMockApi'
import { renderApp } from '@dev/jest/render'
import { fireEvent, screen } from '@testing-library/react-native'

const FIRST_SYNC_RESPONSE = { status: 200, body: buildFirstSyncPage() }

function createServicesThatApproveSignIn(): FakeServices {
  const redirectUri = 'placard://sign-in'
  const openAuthSession = async (url: string) =>
    `${redirectUri}?code=code-1&state=${new URL(url).searchParams.get('state')}`
  return createFakeServices({ authBrowser: { redirectUri, openAuthSession } })
}

async function signIn(): Promise<void> {
  renderApp(createServicesThatApproveSignIn())
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in with your agency' }))
}

describe('the sign-in screen', () => {
  it('asks for a connection when the phone is offline', async () => {
    const services = createFakeServices()
    services.device.setState({ isOnline: false })
    renderApp(services)

    expect(await screen.findByText('Connection needed for first sign-in.')).toBeOnTheScreen()
  })

  it('shows why the token exchange failed', async () => {
    createMockApi().enqueueResponses('POST /auth/token', buildErrorResponse(400, 'invalid_grant'))

    await signIn()

    expect(await screen.findByText('The sign-in took too long. Sign in again.')).toBeOnTheScreen()
  })

  it('shows the counts of a first sync that is between pages', async () => {
    const totals = { siteCount: 48, inspectionCount: 31, libraryItemCount: 1 }
    createMockApi().enqueueResponses(
      'GET /sync',
      { status: 200, body: buildFirstSyncPage({ totals, hasMore: true }) },
      ({ config }) =>
        new Promise(resolve => config.signal?.addEventListener?.('abort', () => resolve('network_failure')))
    )

    await signIn()

    expect(await screen.findByText('1 of 48')).toBeOnTheScreen()
    expect(screen.getByText('1 of 31')).toBeOnTheScreen()
    expect(screen.getByText('1 of 1')).toBeOnTheScreen()
  })

  it('opens the list after the first sync', async () => {
    createMockApi().enqueueResponses('GET /sync', FIRST_SYNC_RESPONSE)

    await signIn()

    expect(await screen.findByText('Alder Plating Works')).toBeOnTheScreen()
  })

  it('repeats a failed first sync on "Try again"', async () => {
    createMockApi().enqueueResponses('GET /sync', 'timeout', FIRST_SYNC_RESPONSE)
    await signIn()

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }))

    expect(await screen.findByText('Alder Plating Works')).toBeOnTheScreen()
  })
})
