import { createFakeSqliteDriver } from '@dev/fakes/createFakeSqliteDriver'
import { readMigrationFiles } from 'drizzle-orm/migrator'

import migrations from '../migrations/bundle.json'
import { openDatabase } from '../openDatabase'
import { getDraft, saveDraft } from '../queries/drafts'
import { getCursorId } from '../queries/localState'

test('bundle.json holds every generated migration', () => {
  const migrationFiles = readMigrationFiles({ migrationsFolder: 'src/database/migrations' })

  expect(migrations).toEqual(migrationFiles.map(migration => migration.sql.join('--> statement-breakpoint')))
})

test('reopening a database keeps its data and its cursor id', async () => {
  const sqlite = createFakeSqliteDriver()
  const database = await openDatabase(sqlite, 'test.db')
  await saveDraft(database, 'note', 'Gate code')
  const cursorId = await getCursorId(database)
  await database.close()

  const reopenedDatabase = await openDatabase(sqlite, 'test.db')

  expect(await getDraft(reopenedDatabase, 'note')).toBe('Gate code')
  expect(await getCursorId(reopenedDatabase)).toBe(cursorId)
})

test('a new migration keeps the data and clears the cursor', async () => {
  const sqlite = createFakeSqliteDriver()
  const database = await openDatabase(sqlite, 'test.db')
  await saveDraft(database, 'note', 'Gate code')
  const cursorId = await getCursorId(database)
  await database.close()

  const migratedDatabase = await openDatabase(sqlite, 'test.db', [...migrations, 'alter table sites add risk text;'])

  expect(await getDraft(migratedDatabase, 'note')).toBe('Gate code')
  expect(await getCursorId(migratedDatabase)).not.toBe(cursorId)
})

test('a write made during a transaction survives its rollback', async () => {
  const database = await openDatabase(createFakeSqliteDriver(), 'test.db')
  let concurrentWrite: Promise<void> | undefined

  const transaction = database.transaction(async handle => {
    concurrentWrite = saveDraft(database, 'outside', 'Kept')
    await saveDraft(handle, 'inside', 'Rolled back')
    throw new Error('Rollback')
  })

  await expect(transaction).rejects.toThrow('Rollback')
  await concurrentWrite
  expect([await getDraft(database, 'outside'), await getDraft(database, 'inside')]).toEqual(['Kept', null])
})
