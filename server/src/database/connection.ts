import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import { Pool, type PoolClient } from 'pg'
import * as schema from './schema'

type Connection = NodePgDatabase<typeof schema>

export type Database = Connection & { $client: Pool }
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0]
/** What a query runs on. */
export type Executor = Database | Transaction

const DRIZZLE_OPTIONS = { schema, casing: 'snake_case' } as const

/**
 * JIT compilation takes longer than the queries that trigger it. The default `random_page_cost` describes a spinning
 * disk, and makes a lookup of 2,000 ids read the whole table.
 */
const PLANNER_SETTINGS = 'set jit = off; set random_page_cost = 1.1'

const connectionsByClient = new WeakMap<PoolClient, Connection>()
const connectionsByTransaction = new WeakMap<Executor, Connection>()

function getOrCreate<Key extends object, Value>(map: WeakMap<Key, Value>, key: Key, create: () => Value): Value {
  const value = map.get(key) ?? create()
  map.set(key, value)
  return value
}

/**
 * Replaces Drizzle's pooled transaction, which never releases its client when BEGIN fails. Restarts of PostgreSQL under
 * load would use up the pool.
 */
function createTransactionRunner(pool: Pool): Database['transaction'] {
  return async (run, config) => {
    const client = await pool.connect()
    const connection = getOrCreate(connectionsByClient, client, () => drizzle({ client, ...DRIZZLE_OPTIONS }))
    try {
      return await connection.transaction(transaction => {
        connectionsByTransaction.set(transaction, connection)
        return run(transaction)
      }, config)
    } finally {
      client.release()
    }
  }
}

/** Close it with `database.$client.end()`. */
export function connectDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: 20,
    connectionTimeoutMillis: 10_000,
    onConnect: client => client.query(PLANNER_SETTINGS)
  })
  // When PostgreSQL restarts, connections emit `error`, which would end the process if nothing listened. The pool
  // replaces them, and a query that was running rejects with the same error.
  pool.on('error', () => {})
  pool.on('connect', client => client.on('error', () => {}))
  return Object.assign(drizzle({ client: pool, ...DRIZZLE_OPTIONS }), { transaction: createTransactionRunner(pool) })
}

/**
 * For a query on a hot path. Drizzle binds a prepared query to one connection, so `prepare` runs once for each, and the
 * returned function picks the query that runs inside `executor`.
 */
export function definePreparedQuery<Query>(prepare: (connection: Connection) => Query): (executor: Executor) => Query {
  const queriesByConnection = new WeakMap<Connection, Query>()
  return executor => {
    const connection = connectionsByTransaction.get(executor) ?? executor
    return getOrCreate(queriesByConnection, connection, () => prepare(connection))
  }
}
