import { randomUUID } from 'node:crypto'

import { SAMPLE_IMAGE_URI } from '@dev/fakes/createFakeServices'
import { SEVERITIES, VIOLATION_STATUSES } from '@placard/core'
import differenceBy from 'lodash/differenceBy'
import sortBy from 'lodash/sortBy'

import { getInspectionDetail, type InspectionDetail } from '@/database/queries/inspectionDetail'
import { listInspectionSummaries } from '@/database/queries/inspectionSummaries'
import { getSettings } from '@/database/queries/localState'
import { listQueueEntries } from '@/database/queries/queueEntries'
import { outboxItems } from '@/database/schema'
import { canEditInspection, canReassignInspection } from '@/domain/entities/inspectionRules'
import { deleteCorrection } from '@/domain/useCases/corrections/deleteCorrection'
import { saveCorrection } from '@/domain/useCases/corrections/saveCorrection'
import type { UserDependencies } from '@/domain/useCases/dependencies'
import { setFieldValue } from '@/domain/useCases/fields/setFieldValue'
import { completeInspection } from '@/domain/useCases/inspections/completeInspection'
import { createInspection } from '@/domain/useCases/inspections/createInspection'
import { reassignInspection } from '@/domain/useCases/inspections/reassignInspection'
import { startInspection } from '@/domain/useCases/inspections/startInspection'
import { submitInspection } from '@/domain/useCases/inspections/submitInspection'
import { deleteNote } from '@/domain/useCases/notes/deleteNote'
import { saveNote } from '@/domain/useCases/notes/saveNote'
import { discardOutboxItem } from '@/domain/useCases/outbox/discardOutboxItem'
import { addPhoto } from '@/domain/useCases/photos/addPhoto'
import { deletePhoto } from '@/domain/useCases/photos/deletePhoto'
import { setPhotoCaption } from '@/domain/useCases/photos/setPhotoCaption'
import { setPhotoLocation } from '@/domain/useCases/photos/setPhotoLocation'
import { deleteSignature } from '@/domain/useCases/signatures/deleteSignature'
import { saveSignature } from '@/domain/useCases/signatures/saveSignature'
import { deleteViolation } from '@/domain/useCases/violations/deleteViolation'
import { saveViolation } from '@/domain/useCases/violations/saveViolation'

import type { TestPhone } from '../support/TestPhone'
import { pickOption, type World } from './World'

type EditAction = (
  dependencies: UserDependencies,
  context: InspectionDetail & { inspectionId: string; world: World; choice: number }
) => Promise<unknown>

/** What an inspector can do on an inspection that they may edit. */
const EDIT_ACTIONS = {
  advance_status: async (dependencies, { inspection, inspectionId, choice }) => {
    if (inspection.status === 'assigned') return startInspection(dependencies, { inspectionId })
    if (inspection.status === 'in_progress') return completeInspection(dependencies, { inspectionId })
    return submitInspection(dependencies, { inspectionId, followUpDate: choice % 2 === 0 ? '2099-01-01' : null })
  },
  add_note: (dependencies, { inspectionId, choice }) =>
    saveNote(dependencies, { inspectionId, noteId: randomUUID(), text: `Note ${choice}` }),
  change_note: async (dependencies, { inspection, inspectionId, choice }) => {
    const noteId = pickOption(sortBy(inspection.notes, 'text'), choice)?.id
    if (!noteId) return
    if (choice % 3 === 0) await deleteNote(dependencies, { inspectionId, noteId })
    else await saveNote(dependencies, { inspectionId, noteId, text: `Edited ${choice}` })
  },
  save_violation: async (dependencies, { inspection, inspectionId, world, choice }) =>
    saveViolation(dependencies, {
      inspectionId,
      libraryItemId: pickOption(world.libraryItemIds, choice) ?? '',
      severity: pickOption(SEVERITIES, choice) ?? 'minor',
      status: pickOption(['out', ...VIOLATION_STATUSES] as const, choice >> 1) ?? 'out',
      comment: `Comment ${choice}`,
      correctiveAction: 'Close the container.',
      correctBy: '2099-01-01',
      photoIds: inspection.photos.map(photo => photo.id),
      fieldValues: choice % 5 < 2 ? [{ defId: world.fieldIds.violation, value: `Line ${choice}` }] : []
    }),
  delete_violation: async (dependencies, { inspection, inspectionId, choice }) => {
    const violation = pickOption(sortBy(inspection.violations, 'code'), choice)
    if (violation) await deleteViolation(dependencies, { inspectionId, libraryItemId: violation.libraryItemId })
  },
  set_value: (dependencies, { inspectionId, world, choice }) =>
    choice % 3 === 0
      ? setFieldValue(dependencies, {
          inspectionId,
          defId: world.fieldIds.text,
          value: choice % 2 === 0 ? null : String(choice)
        })
      : setFieldValue(dependencies, { inspectionId, defId: world.fieldIds.number, value: choice }),
  add_photo: (dependencies, { inspectionId, choice }) =>
    addPhoto(dependencies, {
      inspectionId,
      photoId: randomUUID(),
      sourceUri: SAMPLE_IMAGE_URI,
      caption: `Photo ${choice}`,
      coordinates: choice % 2 === 0 ? null : { lat: 38.5, lon: -121.5 }
    }),
  change_photo: async (dependencies, { inspection, inspectionId, choice }) => {
    const photoId = pickOption(sortBy(inspection.photos, 'caption'), choice)?.id
    if (!photoId) return
    if (choice % 3 === 0) await deletePhoto(dependencies, { inspectionId, photoId })
    else if (choice % 3 === 1)
      await setPhotoCaption(dependencies, { inspectionId, photoId, caption: `Caption ${choice}` })
    else await setPhotoLocation(dependencies, { inspectionId, photoId, coordinates: { lat: choice % 90, lon: 0 } })
  },
  toggle_signature: async (dependencies, { inspection, inspectionId, choice }) => {
    if (inspection.signature) await deleteSignature(dependencies, { inspectionId })
    else if (inspection.status === 'completed') {
      const outcome = choice % 3 === 0 ? 'declined' : 'signed'
      await saveSignature(dependencies, {
        inspectionId,
        outcome,
        signerName: 'Ruth Calloway',
        signerTitle: 'Owner',
        path: `M0 0 L${choice} 9`
      })
    }
  },
  toggle_correction: async (dependencies, { inspection, inspectionId, site, choice }) => {
    const openViolations = site.history
      .flatMap(past => past.violations)
      .filter(({ status, correctedOn }) => status === 'out' && !correctedOn)
    const violationId = pickOption(sortBy(openViolations, 'code', 'comment'), choice)?.id
    if (!violationId) return
    const isMarked = inspection.corrections.some(correction => correction.violationId === violationId)
    await (isMarked ? deleteCorrection : saveCorrection)(dependencies, { inspectionId, violationId })
  },
  create_visit: (dependencies, { site, world }) =>
    createInspection(dependencies, {
      inspectionId: randomUUID(),
      siteId: site.id,
      typeId: world.typeId,
      purpose: 'complaint'
    })
} satisfies Record<string, EditAction>

export type UserAction = keyof typeof EDIT_ACTIONS | 'reassign' | 'discard'

export type UserStep = { action: UserAction; targetIndex: number; choice: number }

/** Runs the action if the phone offers it, and records the items that it saved or discarded. */
export async function runUserAction(world: World, phone: TestPhone, step: UserStep): Promise<void> {
  const itemsBefore = await phone.database.select().from(outboxItems)
  if (step.action === 'discard') await discardFailedItem(phone, step)
  else if (step.action === 'reassign') await reassignToColleague(phone, step)
  else await editOwnInspection(world, phone, EDIT_ACTIONS[step.action], step)
  const itemsAfter = await phone.database.select().from(outboxItems)

  world.savedItems.push(...differenceBy(itemsAfter, itemsBefore, 'id'))
  if (step.action !== 'discard') return
  for (const item of differenceBy(itemsBefore, itemsAfter, 'id')) world.discardedItemIds.add(item.id)
}

/** Sorted by content, because ids are random and a seed must replay the same run. */
async function listSortedInspections({ database }: TestPhone): ReturnType<typeof listInspectionSummaries> {
  return sortBy(
    await listInspectionSummaries(database),
    'site.name',
    'purpose',
    'scheduledDate',
    'status',
    'assigneeName'
  )
}

async function editOwnInspection(
  world: World,
  phone: TestPhone,
  edit: EditAction,
  { targetIndex, choice }: UserStep
): Promise<void> {
  const editableInspections = (await listSortedInspections(phone)).filter(inspection =>
    canEditInspection(inspection, phone.userId)
  )
  const inspectionId = pickOption(editableInspections, targetIndex)?.id
  const detail = inspectionId && (await getInspectionDetail(phone.database, inspectionId))
  if (detail) await edit(phone.dependencies, { ...detail, inspectionId, world, choice })
}

async function reassignToColleague(phone: TestPhone, { targetIndex, choice }: UserStep): Promise<void> {
  const { user, inspectors } = await getSettings(phone.database)
  const inspection = pickOption(
    (await listSortedInspections(phone)).filter(candidate => canReassignInspection(candidate, user)),
    targetIndex
  )
  const toUser = pickOption(
    inspectors.filter(({ id, active }) => active && id !== inspection?.assignedUserId),
    choice
  )
  if (inspection && toUser)
    await reassignInspection(phone.dependencies, { inspectionId: inspection.id, toUserId: toUser.id, reason: null })
}

async function discardFailedItem(phone: TestPhone, { choice }: UserStep): Promise<void> {
  const failedEntries = (await listQueueEntries(phone.database)).filter(entry => entry.errorMessage !== null)
  const entry = pickOption(failedEntries, choice)
  if (entry) await discardOutboxItem(phone.dependencies, { itemId: entry.id })
}
