import { eq, inArray } from 'drizzle-orm'

import type { Inspection } from '@/domain/entities/records'

import type { Database } from '../Database'
import { serverCopies } from '../schema'

export type ServerCopy = typeof serverCopies.$inferSelect

/** The inspection must have outbox items. */
export async function getServerCopy(database: Database, inspectionId: string): Promise<ServerCopy> {
  const serverCopy = await database.select().from(serverCopies).where(eq(serverCopies.inspectionId, inspectionId)).get()
  if (!serverCopy) throw new Error(`inspectionId ${inspectionId} has no row in server_copies`)

  return serverCopy
}

/** Lists the ids of the inspections that have outbox items. */
export async function listEditedInspectionIds(database: Database): Promise<string[]> {
  const rows = await database.select({ inspectionId: serverCopies.inspectionId }).from(serverCopies)

  return rows.map(row => row.inspectionId)
}

/** Does nothing when the inspection already has a copy. */
export async function insertServerCopy(database: Database, inspection: Inspection): Promise<void> {
  await database.insert(serverCopies).values({ inspectionId: inspection.id, inspection }).onConflictDoNothing()
}

export async function updateServerCopy(database: Database, inspection: Inspection): Promise<void> {
  await database.update(serverCopies).set({ inspection }).where(eq(serverCopies.inspectionId, inspection.id))
}

export async function markServerCopiesOutdated(database: Database, inspectionIds: string[]): Promise<void> {
  await database.update(serverCopies).set({ isOutdated: true }).where(inArray(serverCopies.inspectionId, inspectionIds))
}

export async function deleteServerCopy(database: Database, inspectionId: string): Promise<void> {
  await database.delete(serverCopies).where(eq(serverCopies.inspectionId, inspectionId))
}
