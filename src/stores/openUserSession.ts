import once from 'lodash/once'

import { openDatabase } from '@/database/openDatabase'
import { getDatabaseName } from '@/domain/entities/userFiles'
import type { AuthApi, TokenStore } from '@/domain/ports/AuthApi'
import type { UserDependencies } from '@/domain/useCases/dependencies'
import { saveTokens, type StoredSession } from '@/domain/useCases/session/storedSession'
import { createApi } from '@/infrastructure/api/createApi'
import type { Services } from '@/services'

import { createSyncStore, type SyncStore } from './syncStore'

/** One user's open database, API client and sync cycles. */
export type UserSession = {
  dependencies: Services & UserDependencies
  syncStore: SyncStore
  tokenStore: TokenStore
  /** Cancels the running cycle and closes the database. It deletes nothing. */
  close: () => Promise<void>
}

type Options = StoredSession & { authApi: AuthApi; onDataChange: () => void; onExpire: () => void }

export async function openUserSession(services: Services, options: Options): Promise<UserSession> {
  const { userId, authApi, onDataChange, onExpire } = options
  const controller = new AbortController()
  let { tokens } = options

  const tokenStore: TokenStore = {
    getTokens: () => tokens,
    saveTokens: async nextTokens => {
      if (controller.signal.aborted) return

      // Stored before use: using new tokens revokes the old refresh token, which the next launch would otherwise read.
      await saveTokens(services, { userId, tokens: nextTokens })
      tokens = nextTokens
      if (!tokens) onExpire()
    }
  }
  const database = await openDatabase(services.sqlite, getDatabaseName(userId))
  const api = createApi({ ...services, authApi, tokenStore, sessionSignal: controller.signal })
  const dependencies = { ...services, userId, api, database }
  const syncStore = await createSyncStore(dependencies, onDataChange)

  async function close(): Promise<void> {
    controller.abort()
    await syncStore.waitUntilIdle()
    await database.close()
  }

  return { dependencies, syncStore, tokenStore, close: once(close) }
}
