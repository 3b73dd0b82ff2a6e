import { buildInspection, INSPECTION_ID } from '@dev/fakes/recordFactories'
import { buildErrorResponse, buildSuccessResponse, CAPTIVE_PORTAL_RESPONSE } from '@dev/jest/createMockApi'
import { setUpSyncTest } from '@dev/jest/setUpSyncTest'

import { completeInspection } from '../../inspections/completeInspection'
import { submitInspection } from '../../inspections/submitInspection'

const SECOND_MS = 1000
const HOUR_MS = 3_600_000
const YEAR_MS = 365 * 24 * HOUR_MS

describe('a response that is not an attempt', () => {
  test('offline, nothing is sent and the item waits', async () => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.services.device.setState({ isOnline: false })

    await phone.runCycle()

    expect(phone.api.requests).toEqual([])
    expect(await phone.listQueue()).toMatchObject([{ syncState: 'pending', errorMessage: null, nextAttemptAt: null }])
  })

  test('losing the connection during a request starts no backoff', async () => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.api.enqueueResponses('POST /outbox', () => {
      phone.services.device.setState({ isOnline: false })
      return 'network_failure'
    })

    await phone.runCycle()

    expect(await phone.listQueue()).toMatchObject([{ errorMessage: null, nextAttemptAt: null }])
  })

  test('after a 401 the item is sent again with the refreshed token', async () => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.api.enqueueResponses('POST /outbox', buildErrorResponse(401, 'unauthenticated'))

    await phone.runCycle()

    expect(phone.api.listRequests('POST /outbox').map(({ config }) => config.headers.Authorization)).toEqual([
      'Bearer access-1',
      'Bearer access-2'
    ])
    expect(await phone.listQueue()).toEqual([])
  })

  test('a refused refresh leaves the item queued without a failure', async () => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.api.enqueueResponses('POST /outbox', buildErrorResponse(401, 'unauthenticated'))
    phone.api.enqueueResponses('POST /auth/token', buildErrorResponse(400, 'invalid_grant'))

    await phone.runCycle()

    expect(await phone.listQueue()).toMatchObject([{ syncState: 'pending', errorMessage: null }])
  })

  test('after a 409 the same item is sent on the returned version', async () => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.api.enqueueResponses('POST /outbox', buildErrorResponse(409, 'version_conflict', { version: 7 }))

    await phone.runCycle()

    const [firstItem, secondItem] = phone.api.listSentItems()
    expect(secondItem).toEqual({ ...firstItem, baseVersion: 7 })
    expect(await phone.listQueue()).toEqual([])
  })

  test('an inspection that keeps conflicting shows as conflict and waits for the next cycle', async () => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.api.enqueueResponses(
      'POST /outbox',
      ...[2, 3, 4, 5, 6].map(version => buildErrorResponse(409, 'version_conflict', { version }))
    )

    await phone.runCycle()

    expect(await phone.getInspection()).toMatchObject({ syncState: 'conflict' })
    expect(await phone.listQueue()).toMatchObject([{ nextAttemptAt: null }])
  })
})

describe('a failed attempt', () => {
  test.each([
    ['a network failure', 'network_failure' as const, 'The agency’s server couldn’t be reached.'],
    ['a timeout', 'timeout' as const, 'The connection timed out.'],
    ['a 500', buildErrorResponse(500, 'internal_error'), 'The agency’s server had a problem.'],
    ['a 429', buildErrorResponse(429, 'rate_limited'), 'The agency’s server is busy.'],
    [
      'a Wi-Fi login page',
      CAPTIVE_PORTAL_RESPONSE,
      'This network didn’t reach the agency’s server. It may need a Wi-Fi login.'
    ],
    [
      'a proxy’s 403',
      { status: 403, body: { error: 'blocked' }, isFromApi: false },
      'This network didn’t reach the agency’s server. It may need a Wi-Fi login.'
    ]
  ])('%s keeps the item and backs off', async (_name, response, reason) => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.api.enqueueResponses('POST /outbox', response)

    await phone.runCycle()

    expect(await phone.listQueue()).toMatchObject([
      {
        syncState: 'pending',
        errorMessage: `${reason} Your change is safe on this phone.`,
        nextAttemptAt: '2027-01-11T17:00:30.000Z'
      }
    ])
  })

  test('the delays are 30 s, 2 min, 10 min and then an hour, and the fifth failure shows as error', async () => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    const observations = []

    for (let attempt = 1; attempt <= 6; attempt++) {
      phone.api.enqueueResponses('POST /outbox', 'timeout')
      await phone.runCycle()
      const delayMs = phone.syncStore.getState().retryDelayMs ?? 0
      observations.push([delayMs / SECOND_MS, (await phone.getInspection())?.syncState])
      phone.advanceClock(delayMs)
    }

    expect(observations).toEqual([
      [30, 'pending'],
      [120, 'pending'],
      [600, 'pending'],
      [3600, 'pending'],
      [3600, 'error'],
      [3600, 'error']
    ])
  })

  test.each([
    ['sync', 29 * SECOND_MS, 1],
    ['sync', 30 * SECOND_MS, 0],
    ['syncNow', 0, 0],
    ['retryAll', 0, 0],
    ['sync', -YEAR_MS, 0]
  ] as const)('%s, %i ms later, leaves %i items', async (trigger, durationMs, expectedCount) => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.api.enqueueResponses('POST /outbox', 'network_failure')
    await phone.runCycle()

    phone.advanceClock(durationMs)
    await phone.runCycle(trigger)

    expect(await phone.listQueue()).toHaveLength(expectedCount)
  })

  test('a waiting item blocks its own inspection only', async () => {
    const phone = await setUpSyncTest({ inspections: [buildInspection(), buildInspection({ id: 'inspection-2' })] })
    await phone.addPhoto('photo-1')
    await phone.addNote('Behind the photo')
    await phone.addNote('Another site', 'inspection-2')
    phone.api.enqueueResponses('POST /photos', 'timeout')

    await phone.runCycle()

    expect(await phone.listQueue()).toMatchObject([
      { title: 'Photo' },
      { content: 'Behind the photo', isBlocked: true }
    ])
  })

  test('when one photo fails, the inspection stays pending and Submit waits', async () => {
    const phone = await setUpSyncTest({ inspections: [buildInspection({ status: 'in_progress' })] })
    await phone.addPhoto('photo-1')
    await phone.addPhoto('photo-2')
    await completeInspection(phone.dependencies, { inspectionId: INSPECTION_ID })
    await submitInspection(phone.dependencies, { inspectionId: INSPECTION_ID })
    phone.api.enqueueResponses('POST /photos', buildSuccessResponse, 'timeout')

    await phone.runCycle()

    expect(phone.api.listSentItems()).toEqual([])
    expect(await phone.getInspection()).toMatchObject({
      syncState: 'pending',
      photos: [{ syncState: 'synced' }, { syncState: 'pending' }]
    })
  })
})
