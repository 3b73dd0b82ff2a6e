import groupBy from 'lodash/groupBy'
import omit from 'lodash/omit'
import sortBy from 'lodash/sortBy'
import uniq from 'lodash/uniq'
import { expect } from 'vitest'

import { listMessages } from '@/database/queries/messages'
import { countOutboxItems } from '@/database/queries/outbox'
import { listQueueEntries } from '@/database/queries/queueEntries'
import { applyEdit } from '@/domain/entities/applyEdit'
import { isStatusTransition } from '@/domain/entities/edits'
import type { Inspection } from '@/domain/entities/records'

import { inspections, notifications } from '../../../server/src/database/schema'
import { loadInspectionBodies } from '../../../server/src/modules/sync/loadInspectionBodies'
import { eq, inArray } from '../../../server/test/operators'
import { expectPhoneToMatchServer } from '../support/expectPhoneToMatchServer'
import { listAcknowledgements, type Acknowledgement } from './acknowledgements'
import type { World } from './World'

const NO_FINDINGS = { corrections: [], fieldValues: [], notes: [], photos: [], signature: null, violations: [] }

/** Asserts the delivery guarantee on a world whose network has recovered. */
export async function expectDeliveryGuarantee(world: World): Promise<void> {
  const acknowledgements = await listAcknowledgements(world.exchanges)

  expect(
    world.exchanges.filter(exchange => exchange.status >= 500).map(exchange => exchange.route),
    'real server errors'
  ).toEqual([])
  expectNoItemAppliedTwice(acknowledgements)
  await expectNoItemLost(world, acknowledgements)
  await expectServerToHoldAppliedEdits(world, acknowledgements)
  await expectOneNotificationPerSubmission(world, acknowledgements)
  for (const phone of world.phones) {
    if ((await countOutboxItems(phone.database)) === 0) await expectPhoneToMatchServer(world.server, phone)
  }
}

/** Applying an item again would produce another version or another file. */
function expectNoItemAppliedTwice(acknowledgements: Acknowledgement[]): void {
  for (const [itemId, itemAcknowledgements] of Object.entries(groupBy(acknowledgements, 'itemId'))) {
    expect(uniq(itemAcknowledgements.map(({ result }) => result)), `applications of item ${itemId}`).toHaveLength(1)
  }
}

async function expectNoItemLost(
  { phones, savedItems, discardedItemIds }: World,
  acknowledgements: Acknowledgement[]
): Promise<void> {
  for (const phone of phones) {
    const entries = await listQueueEntries(phone.database)
    const messages = await listMessages(phone.database)
    const lostItems = savedItems
      .filter(item => item.authorId === phone.userId && !discardedItemIds.has(item.id))
      .filter(item => !acknowledgements.some(({ itemId }) => itemId === item.id))
      .filter(item => !entries.some(entry => entry.id === item.id))
      .filter(
        item => !(isStatusTransition(item.edit) && messages.some(message => message.inspectionId === item.inspectionId))
      )

    expect(lostItems, 'items neither applied nor visible').toEqual([])
    expect(
      entries.filter(entry => !entry.isRefused && !entry.isBlocked),
      'items waiting for no reason'
    ).toEqual([])
  }
}

/** The server's records must be the result of each acknowledged edit, applied once in the order of first acknowledgement. */
async function expectServerToHoldAppliedEdits(
  { server, savedItems }: World,
  acknowledgements: Acknowledgement[]
): Promise<void> {
  const appliedItems = uniq(acknowledgements.map(({ itemId }) => itemId)).flatMap(id =>
    savedItems.filter(item => item.id === id)
  )
  const rows = await server.database
    .select()
    .from(inspections)
    .where(
      inArray(
        inspections.id,
        savedItems.map(item => item.inspectionId)
      )
    )

  for (const inspection of await loadInspectionBodies(server.database, rows)) {
    const expectedInspection = appliedItems
      .filter(item => item.inspectionId === inspection.id)
      .reduce<Inspection>(applyEdit, { ...inspection, ...NO_FINDINGS })
    expect(getEnteredContent(inspection)).toEqual(getEnteredContent(expectedInspection))
  }
}

/** Leaves out what the server fills in itself. */
function getEnteredContent({ corrections, fieldValues, notes, photos, signature, violations }: Inspection): object {
  return {
    corrections: sortBy(corrections, 'violationId').map(({ violationId }) => violationId),
    fieldValues: sortBy(fieldValues, 'recordId', 'defId'),
    notes: sortBy(notes, 'id').map(note => omit(note, 'createdAt')),
    photos: sortBy(photos, 'id').map(photo => omit(photo, 'remoteKey', 'takenAt')),
    signature: signature && omit(signature, 'signedAt'),
    violations: sortBy(violations, 'id').map(violation => omit(violation, 'createdAt', 'isRepeat', 'points'))
  }
}

async function expectOneNotificationPerSubmission(
  { server, agency, savedItems }: World,
  acknowledgements: Acknowledgement[]
): Promise<void> {
  const submittedIds = savedItems
    .filter(item => item.edit.kind === 'submit_inspection' && acknowledgements.some(({ itemId }) => itemId === item.id))
    .map(item => item.inspectionId)
  const rows = await server.database
    .select({ inspectionId: notifications.inspectionId })
    .from(notifications)
    .where(eq(notifications.agencyId, agency.id))

  expect(sortBy(rows.map(row => row.inspectionId)), 'notified inspections').toEqual(sortBy(uniq(submittedIds)))
}
