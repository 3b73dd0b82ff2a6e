import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Client, DatabaseError } from 'pg'
import { SERVER_DIRECTORY } from './config'
import { installJobQueues } from './jobQueue'
import { StartupError } from './startupError'

const MIGRATION_CONFIG = { migrationsFolder: join(SERVER_DIRECTORY, 'migrations') }

export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    return client
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl)
    const reason = error instanceof DatabaseError ? error.message : 'no answer'
    throw new StartupError(
      `Cannot reach the database at ${host}${pathname} (${reason}). Start PostgreSQL, create the database, and check DATABASE_URL.`
    )
  }
}

async function assertPostgisAvailable(client: Client): Promise<void> {
  const { rows } = await client.query<{ installed_version: string | null; is_superuser: boolean }>(
    "select installed_version, current_setting('is_superuser')::boolean as is_superuser from pg_available_extensions where name = 'postgis'"
  )
  const [postgis] = rows
  if (!postgis)
    throw new StartupError('PostGIS is missing. Install PostGIS 3 on the PostgreSQL server, then try again.')
  if (!postgis.installed_version && !postgis.is_superuser) {
    throw new StartupError(
      'PostGIS is not enabled. Run "CREATE EXTENSION postgis" in this database as a superuser, then try again.'
    )
  }
}

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl)
  try {
    await assertPostgisAvailable(client)
    const database = drizzle({ client })
    // Held until the connection closes, so that two processes can run this at once.
    await database.execute(sql`select pg_advisory_lock(hashtext('placard.migrate'))`)
    await migrate(database, MIGRATION_CONFIG)
    await installJobQueues(databaseUrl)
  } finally {
    await client.end()
  }
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl)
  try {
    const table = await client.query("select from pg_tables where tablename = '__drizzle_migrations'")
    const appliedCount = table.rowCount && (await client.query('select from drizzle.__drizzle_migrations')).rowCount
    if ((appliedCount ?? 0) < readMigrationFiles(MIGRATION_CONFIG).length) {
      throw new StartupError('The database has pending migrations. Run the "migrate" command first.')
    }
  } finally {
    await client.end()
  }
}
