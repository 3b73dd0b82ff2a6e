import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite'

import type { SqliteConnection, SqliteDriver, SqliteValue } from '@/domain/ports/SqliteDriver'

export const sqliteDriver: SqliteDriver = {
  openDatabase: async name => createConnection(await openDatabaseAsync(name)),
  deleteDatabase: name => deleteDatabaseAsync(name)
}

/**
 * Preparing and finalizing each take a round trip to SQLite's thread, so a statement that recurs stays prepared. One that
 * runs once, such as a download's insert of a particular row count, is not kept.
 */
function createConnection(database: SQLiteDatabase): SqliteConnection {
  const usedSqlTexts = new Set<string>()
  const statementsBySql = new Map<string, SQLiteStatement>()

  async function query(sql: string, parameters: SqliteValue[]): Promise<SqliteValue[][]> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql))
    statementsBySql.delete(sql)
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters)
      const rows = await result.getAllAsync()
      if (usedSqlTexts.has(sql)) statementsBySql.set(sql, statement)
      usedSqlTexts.add(sql)

      return rows
    } finally {
      // finalizeAsync rejects only to repeat a failed step, and its error would replace the one that names the constraint.
      if (!statementsBySql.has(sql)) await statement.finalizeAsync().catch(() => {})
    }
  }

  async function close(): Promise<void> {
    for (const statement of statementsBySql.values()) await statement.finalizeAsync()
    statementsBySql.clear()
    await database.closeAsync()
  }

  return { query, execute: sql => database.execAsync(sql), close }
}
