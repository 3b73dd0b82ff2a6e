import type { SqliteConnection } from '@/domain/ports/SqliteDriver'

import { sqliteDriver } from '../sqliteDriver'

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() }

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement, closeAsync: async () => {} })
}))

async function runQuery(): Promise<unknown> {
  const connection = await sqliteDriver.openDatabase('test.db')

  return connection.query('select id, text from notes where id = ?', ['a'])
}

/** Runs `select 1` twice, and forgets the calls to `finalizeAsync` so far. */
async function openWithRecurringStatement(): Promise<SqliteConnection> {
  const connection = await sqliteDriver.openDatabase('test.db')
  await connection.query('select 1', [])
  await connection.query('select 1', [])
  mockStatement.finalizeAsync.mockClear()

  return connection
}

describe('sqliteDriver', () => {
  beforeEach(() => {
    mockStatement.executeForRawResultAsync.mockImplementation(async ([id]) => ({
      getAllAsync: async () => [[id, null]]
    }))
    mockStatement.finalizeAsync.mockResolvedValue(undefined)
  })

  test('returns the rows of a query as arrays', async () => {
    expect(await runQuery()).toEqual([['a', null]])
  })

  test('finalizes the statement', async () => {
    await runQuery()

    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1)
  })

  test('keeps a recurring statement prepared', async () => {
    const connection = await openWithRecurringStatement()

    await connection.query('select 1', [])

    expect(mockStatement.finalizeAsync).not.toHaveBeenCalled()
  })

  test('finalizes a recurring statement that fails', async () => {
    const connection = await openWithRecurringStatement()
    mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'))

    await expect(connection.query('select 1', [])).rejects.toThrow('database or disk is full')

    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1)
  })

  test('finalizes a recurring statement on close', async () => {
    const connection = await openWithRecurringStatement()

    await connection.close()

    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1)
  })

  test('rejects with the constraint error when finalizing fails too', async () => {
    mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed: notes.id'))
    mockStatement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'))

    await expect(runQuery()).rejects.toThrow('UNIQUE constraint failed: notes.id')
  })
})
