import { createSignedInPhone, type SignedInPhone } from '@dev/fakes/createSignedInPhone'
import {
  buildFieldDefinition,
  buildInspection,
  buildSettings,
  COLLEAGUE_ID,
  INSPECTION_ID,
  LIBRARY_ITEM_ID
} from '@dev/fakes/recordFactories'
import { setUpSyncTest, type SyncTest } from '@dev/jest/setUpSyncTest'

import { getInspectionDetail } from '@/database/queries/inspectionDetail'
import { DownloadError } from '@/domain/ports/FileStore'

import { saveNote } from '../../notes/saveNote'
import { capturePhotos } from '../../photos/capturePhotos'
import { saveViolation } from '../../violations/saveViolation'
import { handOverReport } from '../handOverReport'

const inspectionId = INSPECTION_ID

async function handOver(
  { dependencies, services }: SignedInPhone,
  method: 'print' | 'share' = 'print'
): Promise<string> {
  const detail = await getInspectionDetail(dependencies.database, inspectionId)
  if (!detail) throw new Error(`inspectionId ${inspectionId} is not in the database`)
  await handOverReport(dependencies, { detail, method })

  return services.device.getState().printedHtml.join('')
}

async function takePhoto({ dependencies }: SignedInPhone): Promise<string[]> {
  const result = await capturePhotos(dependencies, { inspectionId, source: 'camera' })

  return result.kind === 'finished' ? result.photoIds : []
}

describe('handOverReport', () => {
  test.each([
    ['completed', true],
    ['submitted', false]
  ] as const)('a %s inspection is marked as not yet final: %s', async (status, expected) => {
    const phone = await createSignedInPhone({ inspections: [buildInspection({ status })] })

    expect(/not yet final/i.test(await handOver(phone))).toBe(expected)
  })

  test('embeds the linked photo and no other', async () => {
    const phone = await createSignedInPhone()
    const photoIds = await takePhoto(phone)
    await takePhoto(phone)
    await saveViolation(phone.dependencies, {
      inspectionId,
      libraryItemId: LIBRARY_ITEM_ID,
      status: 'out',
      severity: 'major',
      comment: '',
      correctiveAction: 'Close it.',
      correctBy: null,
      photoIds
    })

    expect((await handOver(phone)).match(/src="data:image\/jpeg/g)).toHaveLength(1)
  })

  test('prints the fields that the server froze, although their definition has changed since', async () => {
    const phone = await createSignedInPhone({
      settings: buildSettings({
        fieldDefinitions: [buildFieldDefinition({ label: 'Totes on site', isOnReport: true })]
      }),
      inspections: [
        buildInspection({
          status: 'submitted',
          fieldValues: [{ defId: 'field-drums', recordId: inspectionId, value: 12 }],
          reportFields: [{ recordId: inspectionId, label: 'Drums on site', text: '12' }]
        })
      ]
    })

    expect((await handOver(phone)).match(/\w+ on site/g)).toEqual(['Drums on site'])
  })

  test('omits notes', async () => {
    const phone = await createSignedInPhone()
    await saveNote(phone.dependencies, { inspectionId, noteId: 'note-1', text: 'The complainant is a neighbor.' })

    expect(await handOver(phone)).not.toContain('complainant')
  })

  test("shares a PDF named after the site and the date in the agency's time zone", async () => {
    const phone = await createSignedInPhone({
      inspections: [buildInspection({ status: 'completed', startedAt: '2027-01-12T02:00:00.000Z' })]
    })

    await handOver(phone, 'share')

    expect(phone.services.device.getState().sharedUris).toEqual([
      'file:///cache/inspection-jan-11-2027-alder-plating-works.pdf'
    ])
  })
})

describe('a linked photo that is only on the server', () => {
  const MISSING_PHOTO_TEXT = 'This photo is on the online report only.'

  async function setUpLinkedPhoto(): Promise<SyncTest> {
    const photo = {
      id: 'photo-1',
      inspectionId,
      authorId: COLLEAGUE_ID,
      remoteKey: 'key',
      caption: null,
      takenAt: '2027-01-04T16:00:00.000Z',
      lat: null,
      lon: null
    }
    const phone = await setUpSyncTest({ inspections: [buildInspection({ photos: [photo] })] })
    await phone.addViolation({ photoIds: [photo.id] })

    return phone
  }

  test('is downloaded and embedded while online', async () => {
    const phone = await setUpLinkedPhoto()

    expect(await handOver(phone)).toContain('src="data:image/jpeg')
  })

  test('is marked as missing while offline', async () => {
    const phone = await setUpLinkedPhoto()
    phone.services.device.setState({ isOnline: false })

    expect(await handOver(phone)).toContain(MISSING_PHOTO_TEXT)
  })

  test('is marked as missing when its download fails', async () => {
    const phone = await setUpLinkedPhoto()
    jest.mocked(phone.services.fileStore.download).mockRejectedValue(new DownloadError('/photos/photo-1', null))

    expect(await handOver(phone)).toContain(MISSING_PHOTO_TEXT)
  })
})
