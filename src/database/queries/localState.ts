import { sql } from 'drizzle-orm'

import type { Settings } from '@/domain/entities/records'

import type { Database } from '../Database'
import { localState } from '../schema'

/** Rejects before the first sync, which every screen but sign-in waits for. */
export async function getSettings(database: Database): Promise<Settings> {
  const row = await database.select({ settings: localState.settings }).from(localState).get()
  if (!row?.settings) throw new Error('local_state.settings is null: the first sync has not run')

  return row.settings
}

export async function saveSettings(database: Database, settings: Settings): Promise<void> {
  await database.update(localState).set({ settings })
}

export async function getLastSyncedAt(database: Database): Promise<string | null> {
  const row = await database.select({ lastSyncedAt: localState.lastSyncedAt }).from(localState).get()

  return row?.lastSyncedAt ?? null
}

export async function saveLastSyncedAt(database: Database, lastSyncedAt: string): Promise<void> {
  await database.update(localState).set({ lastSyncedAt })
}

export async function getCursorId(database: Database): Promise<string> {
  const row = await database.select({ cursorId: localState.cursorId }).from(localState).get()
  if (!row) throw new Error('local_state has no row')

  return row.cursorId
}

/** Makes the next download a full one, even when a download in progress saves its cursor afterwards. */
export async function clearCursor(database: Database): Promise<void> {
  await database.update(localState).set({ cursorId: sql`lower(hex(randomblob(16)))` })
}

export async function getDatabaseSizeInBytes(database: Database): Promise<number> {
  const [byteCount] = await database.get<[number]>(
    sql`select page_count * page_size from pragma_page_count(), pragma_page_size()`
  )

  return byteCount
}
