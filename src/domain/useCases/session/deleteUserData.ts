import { getDatabaseName, getUserDirectory } from '../../entities/userFiles'
import type { FileStore } from '../../ports/FileStore'
import type { SqliteDriver } from '../../ports/SqliteDriver'
import { removeCursor } from '../sync/storedCursor'
import { removeSession, type SessionStorage } from './storedSession'

type Dependencies = SessionStorage & { fileStore: FileStore; sqlite: SqliteDriver }

/** Removes a user's records, photos and session from the phone. Their database must be closed. */
export async function deleteUserData(dependencies: Dependencies, userId: string): Promise<void> {
  const { fileStore, keyValueStore, sqlite } = dependencies

  await sqlite.deleteDatabase(getDatabaseName(userId))
  await fileStore.remove(getUserDirectory(userId))
  removeCursor({ userId, keyValueStore })
  await removeSession(dependencies, userId)
}
