import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import { Pool } from 'pg'
import * as schema from './schema'

export type Database = NodePgDatabase<typeof schema> & { $client: Pool }
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0]
/** What a query runs on. */
export type Executor = Database | Transaction

/** Close it with `database.$client.end()`. */
export function connectDatabase(databaseUrl: string): Database {
  const pool = new Pool({ connectionString: databaseUrl, max: 20, connectionTimeoutMillis: 10_000 })
  // When PostgreSQL restarts, connections emit `error`, which would end the process if nothing listened. The pool
  // replaces them, and a query that was running rejects with the same error.
  pool.on('error', () => {})
  pool.on('connect', client => client.on('error', () => {}))
  return drizzle({ client: pool, schema, casing: 'snake_case' })
}
