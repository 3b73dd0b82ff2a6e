import type { SqliteDriver } from '@/domain/ports/SqliteDriver'

import type { FakeDevice } from '../../fakes/fakeDevice'

/** Wraps `driver` so that reads of the device's `stalledTable` never finish, and reads of its `failingTable` reject. */
export function createFaultySqliteDriver(driver: SqliteDriver, device: FakeDevice): SqliteDriver {
  return {
    ...driver,
    openDatabase: async name => {
      const connection = await driver.openDatabase(name)

      return {
        ...connection,
        query: async (sql, parameters) => {
          const { stalledTable, failingTable } = device.getState()
          if (stalledTable && sql.includes(`from "${stalledTable}"`)) return new Promise(() => {})
          if (failingTable && sql.includes(`from "${failingTable}"`)) throw new Error('disk I/O error')

          return connection.query(sql, parameters)
        }
      }
    }
  }
}
