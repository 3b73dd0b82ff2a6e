import { randomBytes } from 'node:crypto'
import { loadConfig } from '../src/config'
import { connectClient, applyMigrations } from '../src/migrate'

export type TestDatabase = { name: string; url: string; drop(): Promise<void> }

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(databaseUrl)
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
  const drop = () => runStatement(databaseUrl, `drop database ${name} with (force)`)
  try {
    if (!templateName) await applyMigrations(url.href)
  } catch (error) {
    await drop()
    throw error
  }
  return { name, url: url.href, drop }
}
