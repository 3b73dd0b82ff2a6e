import { buildSyncPage, INSPECTION_ID, LIBRARY_ITEM_ID } from '@dev/fakes/recordFactories'
import { setUpSyncTest } from '@dev/jest/setUpSyncTest'

import { getDraft, saveDraft } from '@/database/queries/drafts'
import { listMessages } from '@/database/queries/messages'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'

const NOTE_KEY = DRAFT_KEYS.newNote(INSPECTION_ID)

test.each([
  ['note', NOTE_KEY, { noteId: 'note-1', text: 'Two drums open.' }],
  ['violation', DRAFT_KEYS.violation(INSPECTION_ID, LIBRARY_ITEM_ID), { comment: 'Two drums open.' }]
])('an unsaved %s becomes one message when its inspection leaves the phone', async (_name, key, draft) => {
  const phone = await setUpSyncTest()
  const { database } = phone.dependencies
  await saveDraft(database, key, draft)
  phone.api.enqueueResponses('GET /sync', { status: 200, body: buildSyncPage({ inspectionIds: [] }) })

  await phone.runCycle()
  await phone.runCycle()

  expect(await listMessages(database)).toMatchObject([
    { text: 'An inspection left your list before this was saved, so it wasn’t sent:\nTwo drums open.' }
  ])
})

test('a sync keeps the draft of an inspection that stays', async () => {
  const phone = await setUpSyncTest()
  const { database } = phone.dependencies
  await saveDraft(database, NOTE_KEY, { noteId: 'note-1', text: 'Two drums open.' })

  await phone.runCycle()

  expect(await getDraft(database, NOTE_KEY)).toEqual({ noteId: 'note-1', text: 'Two drums open.' })
})
