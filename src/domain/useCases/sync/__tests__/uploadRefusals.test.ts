import { buildInspection, buildSettings, COLLEAGUE_ID, INSPECTION_ID, USER_ID } from '@dev/fakes/recordFactories'
import { buildErrorResponse, getOutboxItems, type MockRequest } from '@dev/jest/createMockApi'
import { setUpSyncTest, type SyncTest } from '@dev/jest/setUpSyncTest'

import { listMessages } from '@/database/queries/messages'
import { getPhotoUploadState } from '@/domain/entities/outbox'

import { completeInspection } from '../../inspections/completeInspection'
import { reassignInspection } from '../../inspections/reassignInspection'
import { startInspection } from '../../inspections/startInspection'
import { submitInspection } from '../../inspections/submitInspection'
import { dismissMessage } from '../../outbox/dismissMessage'

const inspectionId = INSPECTION_ID
const HOUR_MS = 3_600_000

function refuseFirstItem({
  status,
  body: error
}: ReturnType<typeof buildErrorResponse>): (request: MockRequest) => { status: number; body: object } {
  return request => {
    const results = getOutboxItems(request).map(({ id }, index) =>
      index === 0 ? { id, outcome: 'failed', status, error } : { id, outcome: 'skipped' }
    )
    return { status: 200, body: { results } }
  }
}

describe('a refused field edit', () => {
  test.each([
    [413, 'payload_too_large', 'This is too large for the agency’s server.'],
    [403, 'forbidden', 'You don’t have access to this inspection.'],
    [422, 'edited_by_other_user', 'The inspection was reassigned, and someone else has changed this since.'],
    [422, 'inspection_submitted', 'This inspection has already been submitted.'],
    [422, 'inspection_cancelled', 'The office cancelled this inspection.']
  ] as const)('%i %s shows as error with its content', async (status, code, reason) => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.api.enqueueResponses('POST /outbox', buildErrorResponse(status, code))

    await phone.runCycle()

    expect(await phone.listQueue()).toMatchObject([
      {
        syncState: 'error',
        siteName: 'Alder Plating Works',
        content: 'Gate code 4411',
        errorMessage: `${reason} Your change wasn’t accepted. It stays on this phone until you retry or discard it.`
      }
    ])
  })

  test.each([
    ['syncNow', 1],
    ['retryAll', 0]
  ] as const)('%s an hour later leaves %i items', async (trigger, expectedCount) => {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.api.enqueueResponses('POST /outbox', buildErrorResponse(422, 'edited_by_other_user'))
    await phone.runCycle()

    phone.advanceClock(HOUR_MS)
    await phone.runCycle(trigger)

    expect(await phone.listQueue()).toHaveLength(expectedCount)
  })

  test('a 413 from a proxy is a refusal too', async () => {
    const phone = await setUpSyncTest()
    await phone.addPhoto('photo-1')
    phone.api.enqueueResponses('POST /photos', { status: 413, body: '<h1>Too large</h1>', isFromApi: false })

    await phone.runCycle()

    expect(await phone.listQueue()).toMatchObject([{ isRefused: true }])
  })

  test('a refused photo is marked failed', async () => {
    const phone = await setUpSyncTest()
    await phone.addPhoto('photo-1')
    phone.api.enqueueResponses('POST /photos', buildErrorResponse(422, 'invalid_photo'))

    await phone.runCycle()

    expect((await phone.getInspection())?.photos.map(photo => getPhotoUploadState(photo, null))).toEqual(['failed'])
  })
})

describe('a refused status transition', () => {
  /** Queues Start, a note, Complete and Submit, and has Start refused because the office reassigned the inspection. */
  async function syncAfterOfficeReassignment(): Promise<SyncTest> {
    const phone = await setUpSyncTest()
    await startInspection(phone.dependencies, { inspectionId })
    await phone.addNote('Gate code 4411')
    await completeInspection(phone.dependencies, { inspectionId })
    await submitInspection(phone.dependencies, { inspectionId })
    const serverState = {
      status: 'assigned',
      assignedUserId: COLLEAGUE_ID,
      assignmentId: 'assignment-2',
      version: 2
    } as const
    phone.api.enqueueResponses(
      'POST /outbox/batch',
      refuseFirstItem(buildErrorResponse(422, 'assignment_changed', serverState))
    )
    await phone.runCycle()

    return phone
  }

  test('restores the server’s status and assignment', async () => {
    const phone = await syncAfterOfficeReassignment()

    expect(await phone.getInspection()).toMatchObject({
      status: 'assigned',
      assignedUserId: COLLEAGUE_ID,
      score: null,
      syncState: 'synced'
    })
  })

  test('removes the later transitions and still uploads the field edits', async () => {
    const phone = await syncAfterOfficeReassignment()

    expect(phone.api.listRequests('POST /outbox').flatMap(getOutboxItems)).toMatchObject([
      { kind: 'save_note', baseVersion: 2 }
    ])
  })

  test('leaves a message that names what was undone', async () => {
    const phone = await syncAfterOfficeReassignment()

    expect(await listMessages(phone.dependencies.database)).toMatchObject([
      {
        title: 'Start wasn’t accepted for Alder Plating Works',
        text: 'The assignment changed after this phone last synced. Start, Complete and Submit were undone. Any notes, photos or findings that the agency didn’t accept are on the Sync tab.'
      }
    ])
  })

  test('its message goes when dismissed', async () => {
    const phone = await syncAfterOfficeReassignment()

    await dismissMessage(phone.dependencies, { messageId: 1 })

    expect(await listMessages(phone.dependencies.database)).toEqual([])
  })

  test('a different score on the server makes the inspection editable again for review', async () => {
    const phone = await setUpSyncTest({ inspections: [buildInspection({ status: 'completed' })] })
    await submitInspection(phone.dependencies, { inspectionId })
    phone.api.enqueueResponses('POST /outbox', buildErrorResponse(422, 'score_mismatch', { status: 'completed' }))

    await phone.runCycle()

    expect(await phone.getInspection()).toMatchObject({ status: 'completed' })
    expect(await listMessages(phone.dependencies.database)).toMatchObject([
      {
        text: 'The agency’s score differs from the one this phone showed. Submit was undone. Your findings are kept. Review the inspection, then try again.'
      }
    ])
  })
})

describe('a reassignment', () => {
  const input = { inspectionId, toUserId: COLLEAGUE_ID, reason: 'Called to a spill' }

  test('is pending until the server confirms it', async () => {
    const phone = await setUpSyncTest()
    await reassignInspection(phone.dependencies, input)
    phone.api.enqueueResponses('POST /outbox', 'network_failure')

    await phone.runCycle()

    expect(await phone.getInspection()).toMatchObject({ status: 'reassigned', assignedUserId: USER_ID })
  })

  test('once confirmed, takes the inspection off an inspector’s phone', async () => {
    const phone = await setUpSyncTest()
    await reassignInspection(phone.dependencies, input)

    await phone.runCycle()

    expect(await phone.getInspection()).toBeUndefined()
  })

  test('once confirmed, shows the new assignee on a supervisor’s phone', async () => {
    const settings = buildSettings({ user: { ...buildSettings().user, id: 'user-priya', role: 'supervisor' } })
    const phone = await setUpSyncTest({ settings, inspections: [buildInspection({ status: 'in_progress' })] })
    await reassignInspection(phone.dependencies, input)

    await phone.runCycle()

    expect(await phone.getInspection()).toMatchObject({ status: 'in_progress', assignedUserId: COLLEAGUE_ID })
  })

  test('when refused, restores the previous status with a message', async () => {
    const phone = await setUpSyncTest({ inspections: [buildInspection({ status: 'in_progress' })] })
    await reassignInspection(phone.dependencies, input)
    phone.api.enqueueResponses('POST /outbox', buildErrorResponse(422, 'invalid_assignee'))

    await phone.runCycle()

    expect(await phone.getInspection()).toMatchObject({ status: 'in_progress', assignedUserId: USER_ID })
    expect(await listMessages(phone.dependencies.database)).toMatchObject([
      {
        title: 'Alder Plating Works wasn’t reassigned to Linh Tran',
        text: 'That inspector is no longer active in your agency. The previous assignment is restored.'
      }
    ])
  })
})
