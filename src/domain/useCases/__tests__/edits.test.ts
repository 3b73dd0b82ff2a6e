import {
  buildFieldDefinition,
  buildInspection,
  buildLibraryItem,
  buildPastInspection,
  buildSettings,
  buildSite,
  COLLEAGUE_ID,
  INSPECTION_ID,
  INSPECTION_TYPE_ID,
  LIBRARY_ITEM_ID,
  SITE_ID
} from '@dev/fakes/recordFactories'
import { setUpSyncTest, type SyncTest } from '@dev/jest/setUpSyncTest'
import type { InspectionStatus } from '@placard/core'
import { sql } from 'drizzle-orm'

import { listRecentLibraryItemIds, replaceLibrary } from '@/database/queries/libraryItems'

import { saveCorrection } from '../corrections/saveCorrection'
import { setFieldValue } from '../fields/setFieldValue'
import { completeInspection } from '../inspections/completeInspection'
import { createInspection } from '../inspections/createInspection'
import { reassignInspection } from '../inspections/reassignInspection'
import { startInspection } from '../inspections/startInspection'
import { submitInspection } from '../inspections/submitInspection'
import { saveNote } from '../notes/saveNote'
import { deletePhoto } from '../photos/deletePhoto'
import { setPhotoLocation } from '../photos/setPhotoLocation'
import { saveSignature } from '../signatures/saveSignature'
import { deleteViolation } from '../violations/deleteViolation'

const inspectionId = INSPECTION_ID
const SIGNATURE = {
  inspectionId,
  outcome: 'signed',
  signerName: 'Ruth Calloway',
  signerTitle: 'Owner',
  path: 'M0 0 L9 9'
} as const
const VISIT = { inspectionId: 'visit-1', siteId: SITE_ID, typeId: INSPECTION_TYPE_ID, purpose: 'complaint' } as const

function setUpInspection(status: InspectionStatus): Promise<SyncTest> {
  return setUpSyncTest({
    sites: [buildSite({ history: [buildPastInspection()] })],
    inspections: [buildInspection({ status })]
  })
}

async function listQueuedKinds(phone: SyncTest): Promise<string[]> {
  return (await phone.listQueue()).map(entry => entry.kind)
}

test.each<[string, InspectionStatus, (phone: SyncTest) => Promise<unknown>]>([
  ['create_inspection', 'assigned', ({ dependencies }) => createInspection(dependencies, VISIT)],
  ['start_inspection', 'assigned', ({ dependencies }) => startInspection(dependencies, { inspectionId })],
  ['complete_inspection', 'in_progress', ({ dependencies }) => completeInspection(dependencies, { inspectionId })],
  ['submit_inspection', 'completed', ({ dependencies }) => submitInspection(dependencies, { inspectionId })],
  [
    'reassign_inspection',
    'assigned',
    ({ dependencies }) => reassignInspection(dependencies, { inspectionId, toUserId: COLLEAGUE_ID, reason: null })
  ],
  [
    'save_note',
    'assigned',
    ({ dependencies }) => saveNote(dependencies, { inspectionId, noteId: 'note-1', text: 'Gate code' })
  ],
  ['save_violation', 'in_progress', phone => phone.addViolation()],
  [
    'set_field_value',
    'in_progress',
    ({ dependencies }) => setFieldValue(dependencies, { inspectionId, defId: 'field-drums', value: 0 })
  ],
  ['upload_photo', 'assigned', phone => phone.addPhoto('photo-1')],
  ['save_signature', 'completed', ({ dependencies }) => saveSignature(dependencies, SIGNATURE)],
  [
    'save_correction',
    'in_progress',
    ({ dependencies }) =>
      saveCorrection(dependencies, { inspectionId, violationId: `inspection-past:${LIBRARY_ITEM_ID}` })
  ]
])('a double tap queues one %s', async (kind, status, tap) => {
  const phone = await setUpInspection(status)

  await Promise.all([tap(phone), tap(phone)])

  expect(await listQueuedKinds(phone)).toEqual([kind])
})

test('an edit whose record cannot be written leaves no outbox item', async () => {
  const phone = await setUpSyncTest()
  await phone.dependencies.database.run(
    sql`create trigger fail before insert on inspections begin select raise(abort, 'disk full'); end`
  )

  await expect(phone.addNote('Gate code 4411')).rejects.toThrow('insert into "inspections"')

  expect(await phone.getInspection()).toMatchObject({ notes: [], syncState: 'synced' })
})

describe('status', () => {
  test('saving a violation starts the inspection first', async () => {
    const phone = await setUpInspection('assigned')

    await phone.addViolation()

    expect(await listQueuedKinds(phone)).toEqual(['start_inspection', 'save_violation'])
  })

  test('Complete returns an empty required field and changes nothing', async () => {
    const settings = buildSettings({ fieldDefinitions: [buildFieldDefinition({ required: true })] })
    const phone = await setUpSyncTest({ settings, inspections: [buildInspection({ status: 'in_progress' })] })

    const problems = await completeInspection(phone.dependencies, { inspectionId })

    expect(problems).toMatchObject([{ kind: 'required_field', definition: { label: 'Drums on site' } }])
    expect(await phone.listQueue()).toEqual([])
  })

  test('Submit repeats the completion check', async () => {
    const phone = await setUpInspection('completed')
    await phone.addViolation({ correctiveAction: '' })

    expect(await submitInspection(phone.dependencies, { inspectionId })).toMatchObject([{ kind: 'corrective_action' }])
  })

  test('Submit carries the score and the assignment that the phone saw', async () => {
    const phone = await setUpInspection('completed')
    await phone.addViolation()
    await submitInspection(phone.dependencies, { inspectionId, followUpDate: '2027-02-10' })

    await phone.runCycle()

    expect(phone.api.listSentItems().at(-1)?.payload).toEqual({
      assignmentId: 'assignment-1',
      score: 96,
      followUpDate: '2027-02-10'
    })
  })

  test.each([
    ['a submitted inspection', { status: 'submitted' as const }],
    ['a colleague’s inspection', { assignedUserId: COLLEAGUE_ID }]
  ])('%s refuses an edit', async (_name, overrides) => {
    const phone = await setUpSyncTest({ inspections: [buildInspection(overrides)] })

    await expect(phone.addNote('Gate code 4411')).rejects.toMatchObject({ code: 'inspection_read_only' })
  })

  test('a completed inspection cannot be reassigned', async () => {
    const phone = await setUpInspection('completed')

    await expect(
      reassignInspection(phone.dependencies, { inspectionId, toUserId: COLLEAGUE_ID, reason: null })
    ).rejects.toMatchObject({ code: 'inspection_read_only' })
  })

  test('an unscheduled visit is dated today in the agency’s time zone', async () => {
    const phone = await setUpSyncTest()
    phone.advanceClock(12 * 3_600_000)

    await createInspection(phone.dependencies, VISIT)

    expect(await phone.getInspection('visit-1')).toMatchObject({
      scheduledDate: '2027-01-11',
      updatedAt: '2027-01-12T05:00:00.000Z'
    })
  })
})

describe('records', () => {
  test.each([
    ['blank', '  ', 'empty_text'],
    ['4,001-character', 'x'.repeat(4001), 'text_too_long']
  ])('a %s note is refused', async (_name, text, code) => {
    const phone = await setUpSyncTest()

    await expect(phone.addNote(text)).rejects.toMatchObject({ code })
  })

  test('a violation keeps the points that it was recorded with', async () => {
    const phone = await setUpSyncTest()
    await phone.addViolation()
    await replaceLibrary(phone.dependencies.database, [buildLibraryItem({ points: 9 })])

    await phone.addViolation({ comment: 'Edited' })

    expect(await phone.getInspection()).toMatchObject({ violations: [{ comment: 'Edited', points: 4 }] })
  })

  test('recorded library items are listed as recent, newest first', async () => {
    const phone = await setUpSyncTest({
      libraryItems: [buildLibraryItem({ id: 'item-a' }), buildLibraryItem({ id: 'item-b' })]
    })

    for (const libraryItemId of ['item-a', 'item-b', 'item-a']) await phone.addViolation({ libraryItemId })

    expect(await listRecentLibraryItemIds(phone.dependencies.database)).toEqual(['item-a', 'item-b'])
  })

  test('deleting a violation deletes its field values', async () => {
    const phone = await setUpSyncTest()
    await phone.addViolation({ fieldValues: [{ defId: 'field-drums', value: 2 }] })

    await deleteViolation(phone.dependencies, { inspectionId, libraryItemId: LIBRARY_ITEM_ID })

    expect(await phone.getInspection()).toMatchObject({ violations: [], fieldValues: [] })
  })

  test('deleting a photo unlinks it from violations', async () => {
    const phone = await setUpSyncTest()
    await phone.addPhoto('photo-1')
    await phone.addViolation({ photoIds: ['photo-1'] })

    await deletePhoto(phone.dependencies, { inspectionId, photoId: 'photo-1' })

    expect(await phone.getInspection()).toMatchObject({ photos: [], violations: [{ photoIds: [] }] })
  })

  test('the 51st photo is refused and leaves no file', async () => {
    const phone = await setUpSyncTest()
    for (let index = 1; index <= 50; index++) await phone.addPhoto(`photo-${index}`)

    await expect(phone.addPhoto('photo-51')).rejects.toMatchObject({ code: 'photo_limit_reached' })

    expect(await phone.services.fileStore.listFileNames('users/user-dana/photos')).toHaveLength(50)
  })

  test('a GPS fix that arrives after Submit is dropped', async () => {
    const phone = await setUpInspection('completed')
    await phone.addPhoto('photo-1')
    await submitInspection(phone.dependencies, { inspectionId })

    await setPhotoLocation(phone.dependencies, {
      inspectionId,
      photoId: 'photo-1',
      coordinates: { lat: 38.5, lon: -121.5 }
    })

    expect(await listQueuedKinds(phone)).toEqual(['upload_photo', 'submit_inspection'])
  })

  test.each<[string, boolean, (phone: SyncTest) => Promise<void>]>([
    ['a changed violation removes', false, phone => phone.addViolation({ comment: 'Edited' })],
    ['an unchanged violation keeps', true, phone => phone.addViolation()],
    ['a note keeps', true, phone => phone.addNote('Gate code 4411')]
  ])('%s the signature', async (_name, isSignatureExpected, edit) => {
    const phone = await setUpInspection('completed')
    await phone.addViolation()
    await saveSignature(phone.dependencies, SIGNATURE)

    await edit(phone)

    expect((await phone.getInspection())?.signature !== null).toBe(isSignatureExpected)
  })
})
