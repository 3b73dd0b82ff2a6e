import { eq, sql } from 'drizzle-orm'
import type { PoolClient } from 'pg'
import { expect, onTestFinished, test } from 'vitest'
import { insertAgency } from '../../test/factories'
import { setUpTestServer } from '../../test/setUpTestServer'
import { connectDatabase, definePreparedQuery } from './connection'
import { agencies } from './schema'

const server = await setUpTestServer()

test('a transaction whose BEGIN fails releases its connection', async () => {
  const database = connectDatabase(server.config.databaseUrl)
  onTestFinished(() => database.$client.end())
  database.$client.once('acquire', (client: PoolClient) => void client.end())

  await expect(database.transaction(async () => {})).rejects.toThrow('begin')

  expect(database.$client.totalCount).toBe(0)
})

test('a prepared query runs inside its transaction', async () => {
  const { id } = await insertAgency(server.database, { name: 'Before' })
  const renameAgency = definePreparedQuery(connection =>
    connection
      .update(agencies)
      .set({ name: 'After' })
      .where(eq(agencies.id, sql.placeholder('id')))
      .prepare('rename_agency')
  )

  const rolledBack = server.database.transaction(async transaction => {
    await renameAgency(transaction).execute({ id })
    transaction.rollback()
  })

  await expect(rolledBack).rejects.toThrow('Rollback')
  expect(await server.database.query.agencies.findFirst({ where: eq(agencies.id, id) })).toMatchObject({
    name: 'Before'
  })
})
