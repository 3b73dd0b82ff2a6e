import { DatabaseSync } from 'node:sqlite'

import type { SqliteDriver, SqliteValue } from '@/domain/ports/SqliteDriver'

/** Real SQLite in memory. A database keeps its contents when it is closed and opened again, like a file. */
export function createFakeSqliteDriver(): SqliteDriver {
  const databases = new Map<string, DatabaseSync>()

  return {
    openDatabase: async name => {
      const database = databases.get(name) ?? new DatabaseSync(':memory:')
      databases.set(name, database)
      let isClosed = false

      function getOpenDatabase(): DatabaseSync {
        if (isClosed) throw new Error(`The connection to ${name} is closed`)

        return database
      }

      return {
        query: async (sql, parameters) => {
          const statement = getOpenDatabase().prepare(sql)
          statement.setReturnArrays(true)

          // Copies each row into this realm's Array, which Jest's strict equality requires.
          return Array.from(statement.all(...parameters), row => Object.values(row) as SqliteValue[])
        },
        execute: async sql => getOpenDatabase().exec(sql),
        close: async () => {
          if (getOpenDatabase().isTransaction) database.exec('ROLLBACK')
          isClosed = true
        }
      }
    },
    deleteDatabase: async name => {
      if (!databases.delete(name)) throw new Error(`Database ${name} does not exist`)
    }
  }
}
