import { eq } from 'drizzle-orm'

import type { Database } from '../Database'
import { drafts } from '../schema'

/** `Value` is the type that `saveDraft` stored under `key`. */
export async function getDraft<Value>(database: Database, key: string): Promise<Value | null> {
  const row = await database.select().from(drafts).where(eq(drafts.key, key)).get()

  return row ? (row.value as Value) : null
}

export async function getDraftsByKey(database: Database): Promise<Map<string, unknown>> {
  const rows = await database.select().from(drafts)

  return new Map(rows.map(row => [row.key, row.value]))
}

/** `value` must be serializable as JSON. */
export async function saveDraft(database: Database, key: string, value: unknown): Promise<void> {
  await database.insert(drafts).values({ key, value }).onConflictDoUpdate({ target: drafts.key, set: { value } })
}

export async function deleteDraft(database: Database, key: string): Promise<void> {
  await database.delete(drafts).where(eq(drafts.key, key))
}
