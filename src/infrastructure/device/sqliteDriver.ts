import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

import type { SqliteDriver, SqliteValue } from '@/domain/ports/SqliteDriver'

export const sqliteDriver: SqliteDriver = {
  openDatabase: async name => {
    const database = await openDatabaseAsync(name)

    return {
      query: (sql, parameters) => queryRows(database, sql, parameters),
      execute: sql => database.execAsync(sql),
      close: () => database.closeAsync()
    }
  },
  deleteDatabase: name => deleteDatabaseAsync(name)
}

async function queryRows(database: SQLiteDatabase, sql: string, parameters: SqliteValue[]): Promise<SqliteValue[][]> {
  const statement = await database.prepareAsync(sql)
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters)

    return await result.getAllAsync()
  } finally {
    // finalizeAsync rejects only to repeat a failed step, and its error would replace the one that names the constraint.
    await statement.finalizeAsync().catch(() => {})
  }
}
