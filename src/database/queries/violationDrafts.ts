import { eq, like, sql } from 'drizzle-orm'

import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import type { LibraryItem } from '@/domain/entities/records'

import type { Database } from '../Database'
import { drafts, libraryItems } from '../schema'

/** Lists the library items that have an unsaved violation draft on the inspection. */
export async function listDraftedLibraryItems(
  database: Database,
  inspectionId: string
): Promise<Pick<LibraryItem, 'id' | 'code' | 'title'>[]> {
  const keyPrefix = DRAFT_KEYS.violation(inspectionId, '')

  return database
    .select({ id: libraryItems.id, code: libraryItems.code, title: libraryItems.title })
    .from(drafts)
    .innerJoin(libraryItems, eq(libraryItems.id, sql`substr(${drafts.key}, ${keyPrefix.length + 1})`))
    .where(like(drafts.key, `${keyPrefix}%`))
}
