import { eq } from 'drizzle-orm'

import { describeUploadFailure, getEditContent, getEditTitle } from '@/domain/entities/describeOutboxItem'
import type { Edit } from '@/domain/entities/edits'
import { getNextAttemptAt, getSyncState, type SyncState } from '@/domain/entities/outbox'

import type { Database } from '../Database'
import { inspections, outboxItems, photoFiles, sites } from '../schema'

/** An outbox item in the inspector's words. */
export type QueueEntry = {
  id: string
  inspectionId: string
  kind: Edit['kind']
  title: string
  siteName: string
  /** What the inspector entered. It can be empty. */
  content: string
  /** The `FileStore` path of a photo upload. */
  photoLocalUri: string | null
  createdAt: string
  syncState: SyncState
  errorMessage: string | null
  isRefused: boolean
  /** Null for an item that is refused or not backing off. */
  nextAttemptAt: string | null
  /** True when an earlier item of the same inspection has failed and must go first. */
  isBlocked: boolean
}

export async function listQueueEntries(database: Database): Promise<QueueEntry[]> {
  const rows = await database
    .select({ item: outboxItems, siteName: sites.name, photoLocalUri: photoFiles.localUri })
    .from(outboxItems)
    .innerJoin(inspections, eq(inspections.id, outboxItems.inspectionId))
    .innerJoin(sites, eq(sites.id, inspections.siteId))
    .leftJoin(photoFiles, eq(photoFiles.photoId, outboxItems.id))
    .orderBy(outboxItems.sequence)
  const blockedInspectionIds = new Set<string>()

  return rows.map(({ item, siteName, photoLocalUri }) => {
    const isBlocked = blockedInspectionIds.has(item.inspectionId)
    if (item.errorCode !== null) blockedInspectionIds.add(item.inspectionId)

    return {
      id: item.id,
      inspectionId: item.inspectionId,
      kind: item.edit.kind,
      title: getEditTitle(item.edit),
      siteName,
      content: getEditContent(item.edit),
      photoLocalUri,
      createdAt: item.createdAt,
      syncState: getSyncState([item]),
      errorMessage: describeUploadFailure(item),
      isRefused: item.isRefused,
      nextAttemptAt: getNextAttemptAt(item)?.toISOString() ?? null,
      isBlocked
    }
  })
}
