import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core'
import type { SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy'

/** The database or one of its transactions. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>

export type OpenDatabase = Database & { close: () => Promise<void> }
