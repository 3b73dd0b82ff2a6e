import { createHash } from 'node:crypto'

import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices'
import { buildFirstSyncPage, COLLEAGUE_ID } from '@dev/fakes/recordFactories'
import { buildErrorResponse, createMockApi } from '@dev/jest/createMockApi'
import { setUpSyncTest, type SyncTest } from '@dev/jest/setUpSyncTest'
import type { StoreApi } from 'zustand/vanilla'

import { countOutboxItems } from '@/database/queries/outbox'
import { getErrorMessage } from '@/domain/entities/errorMessages'

import { createSessionStore, getSessionStatus, type SessionState } from '../sessionStore'

type SessionStore = StoreApi<SessionState>

/** Launches the app with a browser in which the user signs in successfully. */
async function launchApp(services: FakeServices): Promise<SessionStore> {
  services.authBrowser.openAuthSession = jest.fn(
    async url => `placard://sign-in?code=code-1&state=${new URL(url).searchParams.get('state')}`
  )
  const store = createSessionStore(services, jest.fn())
  await store.getState().restore()

  return store
}

async function runCycle(store: SessionStore): Promise<void> {
  await store.getState().userSession?.syncStore.actions.sync()
}

async function countItems(store: SessionStore): Promise<number | undefined> {
  const { userSession } = store.getState()

  return userSession ? countOutboxItems(userSession.dependencies.database) : undefined
}

async function launchWithQueuedPhoto(): Promise<{ phone: SyncTest; store: SessionStore }> {
  const phone = await setUpSyncTest()
  await phone.addPhoto('photo-1')

  return { phone, store: await launchApp(phone.services) }
}

async function launchWithExpiredSession(): ReturnType<typeof launchWithQueuedPhoto> {
  const { phone, store } = await launchWithQueuedPhoto()
  phone.api.enqueueResponses('POST /photos', buildErrorResponse(401, 'unauthenticated'))
  phone.api.enqueueResponses('POST /auth/token', buildErrorResponse(400, 'invalid_grant'))
  await runCycle(store)

  return { phone, store }
}

describe('sign-in', () => {
  test('goes from signed out through the first sync to ready', async () => {
    createMockApi().enqueueResponses('GET /sync', { status: 200, body: buildFirstSyncPage() })
    const store = await launchApp(createFakeServices())
    const statuses = [getSessionStatus(store.getState())]
    store.subscribe(state => statuses.push(getSessionStatus(state)))

    await store.getState().signIn()
    await runCycle(store)

    expect(statuses).toEqual(['signed_out', 'first_sync', 'ready'])
  })

  test('sends the verifier whose S256 hash the browser was given', async () => {
    const api = createMockApi()
    const services = createFakeServices()

    await (await launchApp(services)).getState().signIn()

    const { codeVerifier } = JSON.parse(api.requests[0]?.config.data)
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url')
    expect(services.authBrowser.openAuthSession).toHaveBeenCalledWith(
      expect.stringContaining(`code_challenge=${codeChallenge}&code_challenge_method=S256`)
    )
  })

  test('refuses a redirect with another state', async () => {
    const services = createFakeServices()
    const store = await launchApp(services)
    jest.mocked(services.authBrowser.openAuthSession).mockResolvedValue('placard://sign-in?code=code-1&state=other')

    await expect(store.getState().signIn()).rejects.toMatchObject({ code: 'sign_in_failed' })
  })

  test('stays signed out when the user closes the browser', async () => {
    const services = createFakeServices()
    const store = await launchApp(services)
    jest.mocked(services.authBrowser.openAuthSession).mockResolvedValue(null)

    await store.getState().signIn()

    expect(getSessionStatus(store.getState())).toBe('signed_out')
  })

  test('offline and never synced, asks for a connection', async () => {
    const services = createFakeServices()
    services.device.setState({ isOnline: false })
    const store = await launchApp(services)

    expect(await store.getState().signIn().catch(getErrorMessage)).toBe('Connection needed for first sign-in.')
  })
})

describe('launch', () => {
  test('is ready without any request', async () => {
    const { phone, store } = await launchWithQueuedPhoto()

    expect(getSessionStatus(store.getState())).toBe('ready')
    expect(phone.api.requests).toEqual([])
  })

  test('when the secure store throws, asks for sign-in and keeps the outbox', async () => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.services.device.setState({ isSecureStoreFailing: true })

    const store = await launchApp(phone.services)
    expect(getSessionStatus(store.getState())).toBe('signed_out')

    phone.services.device.setState({ isSecureStoreFailing: false })
    await store.getState().signIn()
    expect(await countItems(store)).toBe(1)
  })
})

describe('an expired session', () => {
  test('stays ready with its outbox, also after a relaunch', async () => {
    const { phone } = await launchWithExpiredSession()

    const store = await launchApp(phone.services)

    expect([getSessionStatus(store.getState()), store.getState().isExpired, await countItems(store)]).toEqual([
      'ready',
      true,
      1
    ])
  })

  test('sends no request', async () => {
    const { phone, store } = await launchWithExpiredSession()

    await runCycle(store)

    expect(phone.api.requests.map(request => request.route)).toEqual(['POST /photos', 'POST /auth/token'])
  })

  test('uploads again after sign-in', async () => {
    const { store } = await launchWithExpiredSession()

    await store.getState().signIn()
    await runCycle(store)

    expect([store.getState().isExpired, await countItems(store)]).toEqual([false, 0])
  })

  test('keeps its outbox apart from another user who signs in', async () => {
    const { phone, store } = await launchWithExpiredSession()
    phone.api.enqueueResponses('POST /auth/token', {
      status: 200,
      body: { accessToken: 'a', refreshToken: 'r', user: { id: COLLEAGUE_ID } }
    })

    await store.getState().signIn()
    const colleagueItemCount = await countItems(store)
    await store.getState().signIn()

    expect([colleagueItemCount, await countItems(store)]).toEqual([0, 1])
  })
})

describe('sign-out', () => {
  test('is refused while changes are unsynced', async () => {
    const { store } = await launchWithQueuedPhoto()

    await expect(store.getState().signOut()).rejects.toMatchObject({ code: 'unsynced_changes' })
  })

  test('once confirmed, removes the user’s records and photos', async () => {
    const { phone, store } = await launchWithQueuedPhoto()

    await store.getState().signOut({ isDiscardConfirmed: true })
    await store.getState().signIn()

    expect([getSessionStatus(store.getState()), await countItems(store)]).toEqual(['first_sync', 0])
    expect(await phone.services.fileStore.exists('users/user-dana')).toBe(false)
  })

  test('does not delete the session of a sign-in that follows at once', async () => {
    const { phone, store } = await launchWithQueuedPhoto()
    let signIn: Promise<void> | undefined
    const { remove } = phone.services.fileStore
    phone.services.fileStore.remove = async path => {
      signIn = store.getState().signIn()
      await new Promise(resolve => setImmediate(resolve))
      await remove(path)
    }

    await store.getState().signOut({ isDiscardConfirmed: true })
    await signIn

    expect(getSessionStatus((await launchApp(phone.services)).getState())).toBe('first_sync')
  })

  test('revokes the tokens', async () => {
    const { phone, store } = await launchWithQueuedPhoto()

    await store.getState().signOut({ isDiscardConfirmed: true })

    expect(phone.api.listRequests('POST /auth/sign-out')).toMatchObject([{ body: { refreshToken: 'refresh-1' } }])
  })

  test('works when the server is unreachable', async () => {
    const { phone, store } = await launchWithQueuedPhoto()
    phone.api.enqueueResponses('POST /auth/sign-out', 'network_failure')

    await store.getState().signOut({ isDiscardConfirmed: true })

    expect(getSessionStatus((await launchApp(phone.services)).getState())).toBe('signed_out')
  })
})
