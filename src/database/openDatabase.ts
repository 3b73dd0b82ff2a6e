import { sql } from 'drizzle-orm'
import { drizzle, type RemoteCallback } from 'drizzle-orm/sqlite-proxy'

import type { SqliteConnection, SqliteDriver } from '@/domain/ports/SqliteDriver'

import type { Database, OpenDatabase } from './Database'
import bundledMigrations from './migrations/bundle.json'
import { clearCursor } from './queries/localState'
import { localState } from './schema'

/**
 * Opens and migrates the file `name`. Statements and transactions run one at a time, because on a single connection a
 * concurrent write would join an open transaction and be lost on its rollback. Inside a transaction, use its handle:
 * the database would wait for that transaction forever.
 */
export async function openDatabase(
  sqlite: SqliteDriver,
  name: string,
  migrations: string[] = bundledMigrations
): Promise<OpenDatabase> {
  const connection = await sqlite.openDatabase(name)
  const runStatement: RemoteCallback = async (statement, parameters, method) => {
    const rows = await connection.query(statement, parameters)
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
  }
  const directDatabase = createDrizzle(runStatement)

  // FULL makes a commit survive a power loss, which NORMAL does not in WAL mode.
  await connection.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY')
  await applyMigrations(connection, directDatabase, migrations)

  const enqueue = createTaskQueue()
  const transaction: Database['transaction'] = run => enqueue(() => directDatabase.transaction(run))

  return Object.assign(
    createDrizzle((...statement) => enqueue(() => runStatement(...statement))),
    { transaction, close: () => enqueue(() => connection.close()) }
  )
}

function createDrizzle(runStatement: RemoteCallback): Database {
  return drizzle(runStatement, undefined, { casing: 'snake_case' })
}

function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve()

  return task => {
    const result = lastTask.then(task)
    lastTask = result.catch(() => undefined)
    return result
  }
}

async function applyMigrations(connection: SqliteConnection, database: Database, migrations: string[]): Promise<void> {
  const [appliedCount] = await database.get<[number]>(sql`PRAGMA user_version`)
  if (appliedCount >= migrations.length) return

  await database.transaction(async transaction => {
    await connection.execute(migrations.slice(appliedCount).join('\n'))
    await connection.execute(`PRAGMA user_version = ${migrations.length}`)
    await transaction.insert(localState).values({ id: 1 }).onConflictDoNothing()
    // The new schema may store fields that earlier downloads ignored.
    await clearCursor(transaction)
  })
}
