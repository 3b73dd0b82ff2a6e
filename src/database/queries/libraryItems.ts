import { desc, eq } from 'drizzle-orm'

import type { LibraryItem } from '@/domain/entities/records'

import type { Database } from '../Database'
import { libraryItems, recentLibraryItems } from '../schema'
import { replaceRows } from './replaceRows'

const MAX_RECENT_ITEM_COUNT = 30

/** Lists the whole library by code, inactive items included. */
export async function listLibraryItems(database: Database): Promise<LibraryItem[]> {
  return database.select().from(libraryItems).orderBy(libraryItems.code)
}

export async function getLibraryItem(database: Database, id: string): Promise<LibraryItem | null> {
  return (await database.select().from(libraryItems).where(eq(libraryItems.id, id)).get()) ?? null
}

export async function replaceLibrary(database: Database, items: LibraryItem[]): Promise<void> {
  await database.delete(libraryItems)
  await replaceRows(database, libraryItems, items)
}

/** Lists the items that this user recorded last, newest first. */
export async function listRecentLibraryItemIds(database: Database): Promise<string[]> {
  const rows = await database
    .select()
    .from(recentLibraryItems)
    .orderBy(desc(recentLibraryItems.sequence))
    .limit(MAX_RECENT_ITEM_COUNT)

  return rows.map(row => row.libraryItemId)
}

export async function markLibraryItemRecent(database: Database, libraryItemId: string): Promise<void> {
  await database.delete(recentLibraryItems).where(eq(recentLibraryItems.libraryItemId, libraryItemId))
  await database.insert(recentLibraryItems).values({ libraryItemId })
}
