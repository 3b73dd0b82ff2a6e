import { randomBytes } from 'node:crypto'
import { Client } from 'pg'
import { loadConfig } from '../src/config'
import { migrateDatabase } from '../src/migrate'

export type TestDatabase = { name: string; url: string; drop(): Promise<void> }

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client(databaseUrl)
  await client.connect()
  try {
    await client.query(statement)
  } finally {
    await client.end()
  }
}

/** Creates a migrated database beside DATABASE_URL. Copying `templateName` is faster than migrating. */
export async function createTestDatabase(templateName?: string): Promise<TestDatabase> {
  const { databaseUrl } = loadConfig({ DATABASE_URL: process.env.DATABASE_URL })
  const name = `placard_test_${randomBytes(8).toString('hex')}`
  const url = new URL(databaseUrl)
  url.pathname = name

  await runStatement(databaseUrl, `create database ${name} template ${templateName ?? 'template1'}`)
  if (!templateName) await migrateDatabase(url.href)
  return { name, url: url.href, drop: () => runStatement(databaseUrl, `drop database ${name} with (force)`) }
}
