import { buildInspection, INSPECTION_ID } from '@dev/fakes/recordFactories'
import { buildErrorResponse, buildSuccessResponse, getOutboxItems } from '@dev/jest/createMockApi'
import { setUpSyncTest } from '@dev/jest/setUpSyncTest'

import { setFieldValue } from '../../fields/setFieldValue'

const YEAR_MS = 365 * 86_400_000

test('items go in creation order, photos among them', async () => {
  const phone = await setUpSyncTest()
  await phone.addNote('First')
  await phone.addPhoto('photo-1')
  await phone.addViolation()

  await phone.runCycle()

  expect(phone.api.requests.map(request => request.route)).toEqual([
    'POST /outbox',
    'POST /photos',
    'POST /outbox/batch',
    'GET /sync'
  ])
})

test('the order holds when the clock is set back between two edits', async () => {
  const phone = await setUpSyncTest()
  await phone.addNote('First')
  phone.advanceClock(-YEAR_MS)
  await phone.addNote('Second')

  await phone.runCycle()

  expect(phone.api.listSentItems()).toMatchObject([{ payload: { text: 'First' } }, { payload: { text: 'Second' } }])
})

test('baseVersion is read when the item is sent', async () => {
  const phone = await setUpSyncTest()
  await phone.addNote('First')
  await phone.addPhoto('photo-1')
  await phone.addNote('Second')

  await phone.runCycle()

  expect(phone.api.listSentItems().map(item => item.baseVersion)).toEqual([1, 2])
})

test('a value edited while its previous edit is in flight is sent last and stays on the phone', async () => {
  const phone = await setUpSyncTest({ inspections: [buildInspection({ status: 'in_progress' })] })
  const setDrumCount = (value: number): Promise<void> =>
    setFieldValue(phone.dependencies, { inspectionId: INSPECTION_ID, defId: 'field-drums', value })
  await setDrumCount(3)
  phone.api.enqueueResponses('POST /outbox', async request => {
    await setDrumCount(12)
    return buildSuccessResponse(request)
  })

  await phone.runCycle()

  expect(phone.api.listSentItems()).toMatchObject([{ payload: { value: 3 } }, { payload: { value: 12 } }])
  expect(await phone.getInspection()).toMatchObject({ fieldValues: [{ value: 12 }], syncState: 'synced' })
})

test('a backlog of 200 edits takes one request', async () => {
  const phone = await setUpSyncTest()
  for (let index = 0; index < 200; index++) await phone.addNote(`Note ${index}`)

  await phone.runCycle()

  expect(phone.api.requests.map(request => getOutboxItems(request).length)).toEqual([200, 0])
})

test('a backlog of long notes is split into requests under 1 MB', async () => {
  const phone = await setUpSyncTest()
  for (let index = 0; index < 100; index++) await phone.addNote('漢'.repeat(4000))

  await phone.runCycle()

  const byteCounts = phone.api.listRequests('POST /outbox/batch').map(({ config }) => Buffer.byteLength(config.data))
  expect(byteCounts).toHaveLength(2)
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000)
})

test('an item that the server cannot parse is isolated from the rest of its batch', async () => {
  const phone = await setUpSyncTest({ inspections: [buildInspection(), buildInspection({ id: 'inspection-2' })] })
  await phone.addNote('Unparsable')
  await phone.addNote('Another site', 'inspection-2')
  phone.api.enqueueResponses('POST /outbox/batch', buildErrorResponse(400, 'invalid_request'))
  phone.api.enqueueResponses('POST /outbox', buildErrorResponse(400, 'invalid_request'))

  await phone.runCycle()

  expect(await phone.listQueue()).toMatchObject([{ content: 'Unparsable', isRefused: true }])
})

test('after a batch fails with a 500, its inspections are retried separately', async () => {
  const phone = await setUpSyncTest({ inspections: [buildInspection(), buildInspection({ id: 'inspection-2' })] })
  await phone.addNote('Breaks the server')
  await phone.addNote('Another site', 'inspection-2')
  phone.api.enqueueResponses('POST /outbox/batch', buildErrorResponse(500, 'internal_error'))
  phone.api.enqueueResponses('POST /outbox', buildErrorResponse(500, 'internal_error'))
  await phone.runCycle()

  await phone.runCycle('syncNow')

  expect(await phone.listQueue()).toMatchObject([{ content: 'Breaks the server' }])
})

test('a batch removes its applied items and keeps the refused and skipped ones', async () => {
  const phone = await setUpSyncTest()
  for (const text of ['Applied', 'Refused', 'Skipped']) await phone.addNote(text)
  const { status, body: error } = buildErrorResponse(422, 'edited_by_other_user')
  const outcomes = [{ outcome: 'applied', version: 2 }, { outcome: 'failed', status, error }, { outcome: 'skipped' }]
  phone.api.enqueueResponses('POST /outbox/batch', request => ({
    status: 200,
    body: { results: getOutboxItems(request).map(({ id }, index) => ({ id, ...outcomes[index] })) }
  }))

  await phone.runCycle()

  expect(await phone.listQueue()).toMatchObject([
    { content: 'Refused', syncState: 'error' },
    { content: 'Skipped', syncState: 'pending' }
  ])
})
