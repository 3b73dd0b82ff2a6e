import { buildSuccessResponse } from '@dev/jest/createMockApi'
import { setUpSyncTest, type SyncTest } from '@dev/jest/setUpSyncTest'

import { startSyncTriggers } from '../startSyncTriggers'

const MINUTE_MS = 60_000

let stopTriggers: (() => void) | undefined

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  stopTriggers?.()
  jest.useRealTimers()
})

async function advanceTime(phone: SyncTest, durationMs: number): Promise<void> {
  phone.advanceClock(durationMs)
  await jest.advanceTimersByTimeAsync(durationMs)
  await phone.syncStore.waitUntilIdle()
}

async function launchTriggers(phone: SyncTest): Promise<SyncTest> {
  stopTriggers = startSyncTriggers(phone.services, phone.syncStore)
  await advanceTime(phone, 0)

  return phone
}

function countCycles(phone: SyncTest): number {
  return phone.api.listRequests('GET /sync').length
}

test('launch runs a cycle that skips the backoff', async () => {
  const phone = await setUpSyncTest()
  await phone.addNote('Gate code 4411')
  phone.api.enqueueResponses('POST /outbox', 'timeout')
  await phone.runCycle()

  await launchTriggers(phone)

  expect(await phone.listQueue()).toEqual([])
})

test.each([
  [true, 2],
  [false, 1]
])('after 15 minutes with isInForeground %p, %i cycles have run', async (isInForeground, expectedCount) => {
  const phone = await launchTriggers(await setUpSyncTest())
  phone.services.device.setState({ isInForeground })

  await advanceTime(phone, 15 * MINUTE_MS)

  expect(countCycles(phone)).toBe(expectedCount)
})

test('returning to the foreground runs a cycle', async () => {
  const phone = await launchTriggers(await setUpSyncTest())

  phone.services.device.setState({ isInForeground: false })
  phone.services.device.setState({ isInForeground: true })
  await advanceTime(phone, 0)

  expect(countCycles(phone)).toBe(2)
})

test('reconnecting runs a cycle that skips the backoff', async () => {
  const phone = await setUpSyncTest()
  await phone.addNote('Gate code 4411')
  phone.api.enqueueResponses('POST /outbox', 'timeout')
  await launchTriggers(phone)

  phone.services.device.setState({ isOnline: false })
  phone.services.device.setState({ isOnline: true })
  await advanceTime(phone, 0)

  expect(await phone.listQueue()).toEqual([])
})

test('a burst of edits runs one cycle shortly afterwards', async () => {
  const phone = await launchTriggers(await setUpSyncTest())

  phone.syncStore.setState({ editCount: 1 })
  phone.syncStore.setState({ editCount: 2 })
  await advanceTime(phone, 1000)

  expect(countCycles(phone)).toBe(2)
})

test('a failed item is sent again when each backoff ends', async () => {
  const phone = await setUpSyncTest()
  await phone.addNote('Gate code 4411')
  phone.api.enqueueResponses('POST /outbox', 'timeout', 'timeout')
  await launchTriggers(phone)

  await advanceTime(phone, MINUTE_MS / 2)
  await advanceTime(phone, 2 * MINUTE_MS)

  expect(await phone.listQueue()).toEqual([])
})

test('requests made during a cycle share one cycle after it', async () => {
  const phone = await setUpSyncTest()
  phone.api.enqueueResponses('GET /sync', request => {
    for (let index = 0; index < 3; index++) void phone.syncStore.actions.sync()
    return buildSuccessResponse(request)
  })

  await phone.runCycle()

  expect(countCycles(phone)).toBe(2)
})
