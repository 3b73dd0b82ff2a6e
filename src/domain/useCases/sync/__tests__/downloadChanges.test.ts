import {
  buildFirstSyncPage,
  buildInspection,
  buildSite,
  buildSyncPage,
  INSPECTION_ID,
  SITE_ID,
  USER_ID
} from '@dev/fakes/recordFactories'
import { buildErrorResponse, CAPTIVE_PORTAL_RESPONSE } from '@dev/jest/createMockApi'
import { setUpSyncTest, type SyncTest } from '@dev/jest/setUpSyncTest'
import { sql } from 'drizzle-orm'

import { listInspectionIds } from '@/database/queries/inspections'
import { getSite } from '@/database/queries/sites'
import type { SyncPage } from '@/domain/entities/records'

import { discardOutboxItem } from '../../outbox/discardOutboxItem'
import { applySyncPage } from '../applySyncPage'
import { downloadChanges } from '../downloadChanges'
import { downloadSite } from '../downloadSite'

const DAY_MS = 86_400_000

function enqueuePages(phone: SyncTest, ...pages: Partial<SyncPage>[]): void {
  phone.api.enqueueResponses('GET /sync', ...pages.map(page => ({ status: 200, body: buildSyncPage(page) })))
}

function listSentCursors(phone: SyncTest): (string | null)[] {
  return phone.api.listRequests('GET /sync').map(({ config }) => config.params.since)
}

describe('the cursor', () => {
  test('follows the pages and is kept after the last one', async () => {
    const phone = await setUpSyncTest()
    enqueuePages(phone, { cursor: 'page-2', hasMore: true }, { cursor: 'end' })

    await phone.runCycle()
    await phone.runCycle()

    expect(listSentCursors(phone)).toEqual([null, 'page-2', 'end'])
  })

  test('is unchanged by a Wi-Fi login page', async () => {
    const phone = await setUpSyncTest()
    await phone.runCycle()
    phone.api.enqueueResponses('GET /sync', CAPTIVE_PORTAL_RESPONSE)

    await phone.runCycle()
    await phone.runCycle()

    expect(listSentCursors(phone)).toEqual([null, 'cursor-1', 'cursor-1'])
  })

  test('is cleared by a download that stops after applying a page', async () => {
    const phone = await setUpSyncTest()
    await phone.runCycle()
    enqueuePages(phone, { cursor: 'page-2', hasMore: true, inspections: [buildInspection({ id: 'inspection-2' })] })
    phone.api.enqueueResponses('GET /sync', 'network_failure')

    await phone.runCycle()
    await phone.runCycle()

    expect(listSentCursors(phone).at(-1)).toBeNull()
  })

  test('is cleared when the scope lists an inspection that the phone lacks', async () => {
    const phone = await setUpSyncTest()
    await phone.runCycle()
    enqueuePages(phone, { inspectionIds: [INSPECTION_ID, 'inspection-2'] })

    await phone.runCycle()

    expect(listSentCursors(phone)).toEqual([null, 'cursor-1', null])
  })

  test('stays cleared when a Discard happens during a download', async () => {
    const phone = await setUpSyncTest()
    await phone.addPhoto('photo-1')
    phone.api.enqueueResponses('POST /photos', buildErrorResponse(422, 'invalid_photo'))
    await phone.runCycle()
    phone.api.enqueueResponses('GET /sync', async () => {
      await discardOutboxItem(phone.dependencies, { itemId: 'photo-1' })
      return { status: 200, body: buildSyncPage({ cursor: 'cursor-2' }) }
    })

    await phone.runCycle()

    expect(listSentCursors(phone)).toEqual([null, 'cursor-1', null])
  })
})

describe('an inspection with outbox items', () => {
  async function downloadBehindWaitingNote(page: Partial<SyncPage>): Promise<SyncTest> {
    const phone = await setUpSyncTest()
    await phone.addNote('Gate code 4411')
    phone.api.enqueueResponses('POST /outbox', 'timeout')
    enqueuePages(phone, page)
    await phone.runCycle()

    return phone
  }

  test.each([
    ['overwritten', { inspections: [buildInspection({ scheduledDate: '2027-02-01' })] }],
    ['removed', { inspectionIds: [] }]
  ])('is not %s', async (_name, page) => {
    const phone = await downloadBehindWaitingNote(page)

    expect(await phone.getInspection()).toMatchObject({
      scheduledDate: '2027-01-11',
      notes: [{ text: 'Gate code 4411' }]
    })
  })

  test('is downloaded in full once its last item leaves the outbox', async () => {
    const phone = await downloadBehindWaitingNote({ inspections: [buildInspection()] })

    await phone.runCycle('syncNow')

    expect(listSentCursors(phone)).toEqual([null, null])
  })
})

test('a downloaded inspection replaces its child records', async () => {
  const note = {
    id: 'note-1',
    inspectionId: INSPECTION_ID,
    authorId: USER_ID,
    text: 'Old',
    createdAt: '2027-01-04T16:00:00.000Z'
  }
  const phone = await setUpSyncTest({ inspections: [buildInspection({ notes: [note] })] })
  enqueuePages(phone, { inspections: [buildInspection({ notes: [{ ...note, id: 'note-2', text: 'New' }] })] })

  await phone.runCycle()

  expect(await phone.getInspection()).toMatchObject({ notes: [{ text: 'New' }] })
})

test('an inspection that leaves the scope takes its site with it', async () => {
  const phone = await setUpSyncTest()
  enqueuePages(phone, { inspectionIds: [] })

  await phone.runCycle()

  expect(await getSite(phone.dependencies.database, SITE_ID)).toBeNull()
})

test.each([
  [0, 'Northgate Fuel'],
  [2, undefined]
])('a site opened from a search, %i days later, is %s', async (dayCount, expectedName) => {
  const phone = await setUpSyncTest()
  phone.api.enqueueResponses('GET /sites/site-fuel', {
    status: 200,
    body: buildSite({ id: 'site-fuel', name: 'Northgate Fuel' })
  })
  await downloadSite(phone.dependencies, { siteId: 'site-fuel' })

  phone.advanceClock(dayCount * DAY_MS)
  await phone.runCycle()

  expect((await getSite(phone.dependencies.database, 'site-fuel'))?.name).toBe(expectedName)
})

test('applying a page of 600 inspections twice stores each once', async () => {
  const { database } = (await setUpSyncTest({ inspections: [] })).dependencies
  const page = buildFirstSyncPage({
    inspections: Array.from({ length: 600 }, (_, index) => buildInspection({ id: `inspection-${index}` }))
  })

  await applySyncPage(database, page)
  await applySyncPage(database, page)

  expect(await listInspectionIds(database)).toHaveLength(600)
})

test('a response field that the app does not know is ignored', async () => {
  const phone = await setUpSyncTest()
  const inspection = { ...buildInspection({ scheduledDate: '2027-02-01' }), riskCategory: 'high' }
  enqueuePages(phone, { inspections: [inspection] })

  await phone.runCycle()

  expect(await phone.getInspection()).toMatchObject({ scheduledDate: '2027-02-01' })
})

test('a note saved during a download that rolls back persists', async () => {
  const phone = await setUpSyncTest()
  const { database } = phone.dependencies
  await database.run(
    sql`create trigger fail before insert on inspections when new.id = 'broken' begin select raise(abort, 'disk full'); end`
  )

  const download = applySyncPage(database, buildFirstSyncPage({ inspections: [buildInspection({ id: 'broken' })] }))
  const save = phone.addNote('Gate code 4411')

  await expect(download).rejects.toThrow('insert into "inspections"')
  await save
  expect(await phone.getInspection()).toMatchObject({ notes: [{ text: 'Gate code 4411' }] })
})

test('progress counts a site once although two pages carry it', async () => {
  const phone = await setUpSyncTest()
  const totals = { siteCount: 1, inspectionCount: 2, libraryItemCount: 1 }
  enqueuePages(phone, buildFirstSyncPage({ totals, hasMore: true }), {
    totals,
    sites: [buildSite()],
    inspections: [buildInspection({ id: 'inspection-2' })]
  })
  const onDownloadProgress = jest.fn()

  await downloadChanges(phone.dependencies, { onDownloadProgress, onDataChange: jest.fn() })

  expect(onDownloadProgress).toHaveBeenLastCalledWith({
    sites: { count: 1, total: 1 },
    inspections: { count: 2, total: 2 },
    libraryItems: { count: 1, total: 1 }
  })
})
