import { sqliteDriver } from '../sqliteDriver'

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() }

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }) }))

async function runQuery(): Promise<unknown> {
  const connection = await sqliteDriver.openDatabase('test.db')

  return connection.query('select id, text from notes where id = ?', ['a'])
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

  test('rejects with the constraint error when finalizing fails too', async () => {
    mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed: notes.id'))
    mockStatement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'))

    await expect(runQuery()).rejects.toThrow('UNIQUE constraint failed: notes.id')
  })
})
