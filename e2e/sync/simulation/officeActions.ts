import sortBy from 'lodash/sortBy'

import {
  fieldDefinitions,
  inspections,
  libraryItems,
  sites,
  users,
  type Inspection
} from '../../../server/src/database/schema'
import { ApiError } from '../../../server/src/errors'
import { cancelInspection, rescheduleInspection } from '../../../server/src/modules/inspections/changeInspection'
import { isOpenInspection } from '../../../server/src/modules/inspections/conditions'
import { insertInspection } from '../../../server/test/factories'
import { and, eq } from '../../../server/test/operators'
import { changeInOffice, reassignInOffice } from '../support/serverActions'
import { pickOption, type World } from './World'

type Target = { userId: string; siteId: string; inspection: Inspection | undefined; choice: number }

const OFFICE_ACTIONS = {
  assign: ({ server, agency, typeId }, { userId, siteId, choice }) =>
    insertInspection(server.database, agency, {
      siteId,
      typeId,
      assignedUserId: userId,
      scheduledDate: `${2100 + choice}-01-01`
    }),
  reassign: async ({ server }, { userId, inspection }) => inspection && reassignInOffice(server, inspection, userId),
  reassign_by_sql: async ({ server }, { userId, inspection }) =>
    inspection &&
    server.database.update(inspections).set({ assignedUserId: userId }).where(eq(inspections.id, inspection.id)),
  reschedule: async ({ server }, { inspection, choice }) =>
    inspection &&
    changeInOffice(server, inspection, (transaction, locked) =>
      rescheduleInspection(transaction, locked, `${2100 + choice}-02-01`)
    ),
  cancel: async ({ server }, { inspection }) =>
    inspection &&
    changeInOffice(server, inspection, (transaction, locked) => cancelInspection(transaction, locked, new Date())),
  change_points: async ({ server, libraryItemIds }, { choice }) =>
    server.database
      .update(libraryItems)
      .set({ points: choice % 9 })
      .where(eq(libraryItems.id, pickOption(libraryItemIds, choice) ?? '')),
  require_field: async ({ server, fieldIds }, { choice }) =>
    server.database
      .update(fieldDefinitions)
      .set({ required: choice % 3 > 0 })
      .where(eq(fieldDefinitions.id, fieldIds.number)),
  change_site: async ({ server }, { siteId, choice }) =>
    server.database
      .update(sites)
      .set({ address: `${choice} Foundry St` })
      .where(eq(sites.id, siteId)),
  set_user_active: async ({ server }, { userId, choice }) =>
    server.database
      .update(users)
      .set({ active: choice % 2 === 0 })
      .where(eq(users.id, userId))
} satisfies Record<string, (world: World, target: Target) => Promise<unknown>>

export type OfficeStep = { action: keyof typeof OFFICE_ACTIONS; targetIndex: number; choice: number }

export const OFFICE_ACTION_NAMES = Object.keys(OFFICE_ACTIONS) as OfficeStep['action'][]

export async function runOfficeAction(
  world: World,
  userId: string,
  { action, targetIndex, choice }: OfficeStep
): Promise<void> {
  const openInspections = await world.server.database
    .select()
    .from(inspections)
    .where(and(eq(inspections.agencyId, world.agency.id), isOpenInspection))
  const sortedInspections = sortBy(
    openInspections,
    row => world.siteIds.indexOf(row.siteId),
    'purpose',
    'scheduledDate',
    'version'
  )
  const target = {
    userId,
    siteId: pickOption(world.siteIds, targetIndex) ?? '',
    inspection: pickOption(sortedInspections, targetIndex),
    choice
  }

  try {
    await OFFICE_ACTIONS[action](world, target)
  } catch (error) {
    // The office is refused too, for example when it reassigns a completed inspection.
    if (!(error instanceof ApiError)) throw error
  }
}
