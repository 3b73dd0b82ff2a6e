import { getInspectionDetail, type LocalInspection } from '@/database/queries/inspectionDetail'
import { listQueueEntries, type QueueEntry } from '@/database/queries/queueEntries'
import type { SyncPage } from '@/domain/entities/records'
import { saveNote } from '@/domain/useCases/notes/saveNote'
import { addPhoto } from '@/domain/useCases/photos/addPhoto'
import { saveViolation, type SaveViolationInput } from '@/domain/useCases/violations/saveViolation'
import type { SyncActions } from '@/stores/syncStore'

import { createFakeServices, SAMPLE_IMAGE_URI } from '../fakes/createFakeServices'
import { createSignedInPhone, type SignedInPhone } from '../fakes/createSignedInPhone'
import { INSPECTION_ID, LIBRARY_ITEM_ID } from '../fakes/recordFactories'
import { createMockApi, type MockApi } from './createMockApi'

export type SyncTest = SignedInPhone & {
  api: MockApi
  addNote: (text: string, inspectionId?: string) => Promise<void>
  addPhoto: (photoId: string) => Promise<void>
  addViolation: (overrides?: Partial<SaveViolationInput>) => Promise<void>
  /** Moves the phone's clock, which otherwise stands still. */
  advanceClock: (durationMs: number) => void
  getInspection: (inspectionId?: string) => Promise<LocalInspection | undefined>
  listQueue: () => Promise<QueueEntry[]>
  /** Runs a whole cycle, photo files included. The default trigger respects the backoff. */
  runCycle: (trigger?: Exclude<keyof SyncActions, 'retryItem'>) => Promise<void>
}

const START_TIME = '2027-01-11T17:00:00.000Z'

/** An online phone that holds `records`, with real SQLite and the real API client on a mock transport. */
export async function setUpSyncTest(records: Partial<SyncPage> = {}): Promise<SyncTest> {
  const api = createMockApi()
  let nowMs = Date.parse(START_TIME)
  const services = createFakeServices({ clock: { now: () => new Date(nowMs) } })
  services.fileStore.download = jest.fn(({ path }) => services.fileStore.moveFile(SAMPLE_IMAGE_URI, path))
  const phone = await createSignedInPhone(records, services)
  const { dependencies, syncStore } = phone
  services.device.setState({ isOnline: true })

  return {
    ...phone,
    api,
    addNote: (text, inspectionId = INSPECTION_ID) =>
      saveNote(dependencies, { inspectionId, noteId: services.crypto.createUuid(), text }),
    addPhoto: photoId =>
      addPhoto(dependencies, {
        inspectionId: INSPECTION_ID,
        photoId,
        sourceUri: SAMPLE_IMAGE_URI,
        caption: null,
        coordinates: null
      }),
    addViolation: overrides =>
      saveViolation(dependencies, {
        inspectionId: INSPECTION_ID,
        libraryItemId: LIBRARY_ITEM_ID,
        severity: 'major',
        status: 'out',
        comment: 'Two open drums.',
        correctiveAction: 'Close them.',
        correctBy: null,
        photoIds: [],
        ...overrides
      }),
    advanceClock: durationMs => {
      nowMs += durationMs
    },
    getInspection: async (inspectionId = INSPECTION_ID) =>
      (await getInspectionDetail(dependencies.database, inspectionId))?.inspection,
    listQueue: () => listQueueEntries(dependencies.database),
    runCycle: async (trigger = 'sync') => {
      await syncStore.actions[trigger]()
      await syncStore.waitUntilIdle()
    }
  }
}
