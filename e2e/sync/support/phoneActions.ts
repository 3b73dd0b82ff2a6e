import { randomUUID } from 'node:crypto'

import { SAMPLE_IMAGE_URI } from '@dev/fakes/createFakeServices'

import { completeInspection } from '@/domain/useCases/inspections/completeInspection'
import { startInspection } from '@/domain/useCases/inspections/startInspection'
import { submitInspection } from '@/domain/useCases/inspections/submitInspection'
import { saveNote } from '@/domain/useCases/notes/saveNote'
import { addPhoto } from '@/domain/useCases/photos/addPhoto'
import { saveViolation } from '@/domain/useCases/violations/saveViolation'

import type { Scenario } from '../../../server/test/factories'
import type { TestPhone } from './TestPhone'

export async function addNote({ dependencies }: TestPhone, { inspection }: Scenario, text: string): Promise<void> {
  await saveNote(dependencies, { inspectionId: inspection.id, noteId: randomUUID(), text })
}

export async function takePhoto({ dependencies }: TestPhone, { inspection }: Scenario): Promise<void> {
  await addPhoto(dependencies, {
    inspectionId: inspection.id,
    photoId: randomUUID(),
    sourceUri: SAMPLE_IMAGE_URI,
    caption: 'Open drums',
    coordinates: null
  })
}

export async function citeViolation(
  { dependencies }: TestPhone,
  { inspection, libraryItem }: Scenario,
  comment: string
): Promise<void> {
  await saveViolation(dependencies, {
    inspectionId: inspection.id,
    libraryItemId: libraryItem.id,
    severity: 'major',
    status: 'out',
    comment,
    correctiveAction: 'Close the containers.',
    correctBy: null,
    photoIds: []
  })
}

/** Takes the inspection from any open status to submitted, on the phone only. */
export async function finishInspection({ dependencies }: TestPhone, { inspection }: Scenario): Promise<void> {
  for (const advanceStatus of [startInspection, completeInspection, submitInspection]) {
    await advanceStatus(dependencies, { inspectionId: inspection.id })
  }
}
