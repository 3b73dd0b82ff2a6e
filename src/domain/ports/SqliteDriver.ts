export type SqliteValue = string | number | null

/** One connection. It does not queue: the caller serializes statements and transactions. */
export type SqliteConnection = {
  /** Runs one statement and resolves to its rows, each an array in column order. */
  query: (sql: string, parameters: SqliteValue[]) => Promise<SqliteValue[][]>
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>
  close: () => Promise<void>
}

export type SqliteDriver = {
  /** Opens the database file `name`, and creates it when it is missing. */
  openDatabase: (name: string) => Promise<SqliteConnection>
  /** Deletes the existing database file `name`. Its connection must be closed first. */
  deleteDatabase: (name: string) => Promise<void>
}
