import { and, count, eq, inArray, notInArray, type SQL } from 'drizzle-orm'
import chunk from 'lodash/chunk'

import { getDependentItems, type OutboxItem, type UploadStatus } from '@/domain/entities/outbox'

import type { Database } from '../Database'
import { inspections, outboxItems } from '../schema'
import { getInspectionWithSite } from './inspections'
import { ROWS_PER_STATEMENT } from './replaceRows'

export type VersionedOutboxItem = OutboxItem & { baseVersion: number }

export async function countOutboxItems(database: Database): Promise<number> {
  const row = await database.select({ itemCount: count() }).from(outboxItems).get()

  return row?.itemCount ?? 0
}

export async function getOutboxItem(database: Database, id: string): Promise<OutboxItem | null> {
  return (await database.select().from(outboxItems).where(eq(outboxItems.id, id)).get()) ?? null
}

export async function listInspectionItems(database: Database, inspectionId: string): Promise<OutboxItem[]> {
  return database
    .select()
    .from(outboxItems)
    .where(eq(outboxItems.inspectionId, inspectionId))
    .orderBy(outboxItems.sequence)
}

/** Lists the later items that Discard removes together with `itemId`. */
export async function listDependentItems(database: Database, itemId: string): Promise<OutboxItem[]> {
  const item = await getOutboxItem(database, itemId)
  const row = item && (await getInspectionWithSite(database, item.inspectionId))
  if (!item || !row) return []

  return getDependentItems(item, await listInspectionItems(database, item.inspectionId), row.inspection)
}

export async function listUploadStatuses(database: Database): Promise<(UploadStatus & { inspectionId: string })[]> {
  const { inspectionId, attemptCount, lastAttemptAt, errorCode, isRefused } = outboxItems

  return database.select({ inspectionId, attemptCount, lastAttemptAt, errorCode, isRefused }).from(outboxItems)
}

/** Lists items in creation order, each with the current version of its inspection. */
export async function listItemsToUpload(
  database: Database,
  { excludedInspectionIds, limit }: { excludedInspectionIds: string[]; limit: number }
): Promise<VersionedOutboxItem[]> {
  const rows = await database
    .select({ item: outboxItems, baseVersion: inspections.version })
    .from(outboxItems)
    .innerJoin(inspections, eq(inspections.id, outboxItems.inspectionId))
    .where(notInArray(outboxItems.inspectionId, excludedInspectionIds))
    .orderBy(outboxItems.sequence)
    .limit(limit)

  return rows.map(({ item, baseVersion }) => ({ ...item, baseVersion }))
}

export async function insertOutboxItem(
  database: Database,
  item: Omit<OutboxItem, 'sequence' | keyof UploadStatus>
): Promise<void> {
  await database.insert(outboxItems).values(item)
}

export async function updateUploadStatus(database: Database, id: string, status: Partial<UploadStatus>): Promise<void> {
  await database.update(outboxItems).set(status).where(eq(outboxItems.id, id))
}

/** Ends the backoff of the item `id`, or of every item when `id` is omitted. */
export async function clearBackoff(database: Database, id?: string): Promise<void> {
  await database.update(outboxItems).set({ lastAttemptAt: null }).where(matchOptionalId(id))
}

/** Lets the refused item `id` upload again, or every refused item when `id` is omitted. */
export async function clearRefusal(database: Database, id?: string): Promise<void> {
  await database
    .update(outboxItems)
    .set({ attemptCount: 0, errorCode: null, isRefused: false })
    .where(and(eq(outboxItems.isRefused, true), matchOptionalId(id)))
}

export async function deleteOutboxItems(database: Database, items: Pick<OutboxItem, 'id'>[]): Promise<void> {
  for (const itemChunk of chunk(items, ROWS_PER_STATEMENT)) {
    const ids = itemChunk.map(item => item.id)
    await database.delete(outboxItems).where(inArray(outboxItems.id, ids))
  }
}

function matchOptionalId(id: string | undefined): SQL | undefined {
  return id === undefined ? undefined : eq(outboxItems.id, id)
}
