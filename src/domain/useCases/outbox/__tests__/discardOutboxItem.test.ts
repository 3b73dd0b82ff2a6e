import { buildInspection, INSPECTION_ID, INSPECTION_TYPE_ID, SITE_ID } from '@dev/fakes/recordFactories'
import { buildSuccessResponse } from '@dev/jest/createMockApi'
import { setUpSyncTest, type SyncTest } from '@dev/jest/setUpSyncTest'

import { completeInspection } from '../../inspections/completeInspection'
import { createInspection } from '../../inspections/createInspection'
import { submitInspection } from '../../inspections/submitInspection'
import { saveSignature } from '../../signatures/saveSignature'
import { discardOutboxItem } from '../discardOutboxItem'

const inspectionId = INSPECTION_ID

function setUpStartedInspection(): Promise<SyncTest> {
  return setUpSyncTest({ inspections: [buildInspection({ status: 'in_progress' })] })
}

async function discardFirstItem(phone: SyncTest): Promise<void> {
  const [entry] = await phone.listQueue()
  await discardOutboxItem(phone.dependencies, { itemId: entry?.id ?? '' })
}

async function completeAndSign({ dependencies }: SyncTest): Promise<void> {
  await completeInspection(dependencies, { inspectionId })
  await saveSignature(dependencies, {
    inspectionId,
    outcome: 'declined',
    signerName: 'Ruth Calloway',
    signerTitle: '',
    path: null
  })
}

test('deletes the record that the item created', async () => {
  const phone = await setUpStartedInspection()
  await phone.addViolation()

  await discardFirstItem(phone)

  expect(await phone.getInspection()).toMatchObject({ violations: [], syncState: 'synced' })
})

test('restores the uploaded content of a record that the item changed', async () => {
  const phone = await setUpStartedInspection()
  await phone.addViolation({ comment: 'Uploaded' })
  await phone.runCycle()
  await phone.addViolation({ comment: 'Discarded' })

  await discardFirstItem(phone)

  expect(await phone.getInspection()).toMatchObject({ violations: [{ comment: 'Uploaded' }] })
})

test('removes the later items for the same record and keeps the others', async () => {
  const phone = await setUpStartedInspection()
  await phone.addViolation({ comment: 'First' })
  await phone.addNote('Unrelated')
  await phone.addViolation({ comment: 'Second', fieldValues: [{ defId: 'field-drums', value: 2 }] })

  await discardFirstItem(phone)

  expect(await phone.listQueue()).toMatchObject([{ content: 'Unrelated' }])
})

test('removes a queued Complete and Submit, so that no report goes out without the finding', async () => {
  const phone = await setUpStartedInspection()
  await phone.addViolation()
  await completeInspection(phone.dependencies, { inspectionId })
  await submitInspection(phone.dependencies, { inspectionId })

  await discardFirstItem(phone)

  expect(await phone.getInspection()).toMatchObject({ status: 'in_progress', score: null, syncState: 'synced' })
})

test('removes a queued signature under a report that held the finding', async () => {
  const phone = await setUpStartedInspection()
  await phone.addViolation()
  await completeAndSign(phone)

  await discardFirstItem(phone)

  expect(await phone.getInspection()).toMatchObject({ signature: null })
})

test('keeps a queued signature when only a note goes', async () => {
  const phone = await setUpStartedInspection()
  await phone.addNote('Gate code 4411')
  await completeAndSign(phone)

  await discardFirstItem(phone)

  expect(await phone.getInspection()).toMatchObject({ signature: { outcome: 'declined' } })
})

test('removes an unscheduled visit with all its items', async () => {
  const phone = await setUpSyncTest()
  await createInspection(phone.dependencies, {
    inspectionId: 'visit-1',
    siteId: SITE_ID,
    typeId: INSPECTION_TYPE_ID,
    purpose: 'complaint'
  })
  await phone.addNote('Odor at the fence', 'visit-1')

  await discardFirstItem(phone)

  expect(await phone.getInspection('visit-1')).toBeUndefined()
  expect(await phone.listQueue()).toEqual([])
})

test('while the item is in flight, stops the Submit that was queued behind it', async () => {
  const phone = await setUpSyncTest({ inspections: [buildInspection({ status: 'completed' })] })
  await phone.addPhoto('photo-1')
  await submitInspection(phone.dependencies, { inspectionId })
  phone.api.enqueueResponses('POST /photos', async request => {
    await discardFirstItem(phone)
    return buildSuccessResponse(request)
  })

  await phone.runCycle()

  expect(phone.api.listSentItems()).toEqual([])
})
