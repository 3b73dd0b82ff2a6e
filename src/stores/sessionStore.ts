import { createStore, type StoreApi } from 'zustand/vanilla'

import { countOutboxItems } from '@/database/queries/outbox'
import { AppError } from '@/domain/entities/errors'
import { deleteUserData } from '@/domain/useCases/session/deleteUserData'
import { signIn } from '@/domain/useCases/session/signIn'
import { readSession, type StoredSession } from '@/domain/useCases/session/storedSession'
import { createAuthApi } from '@/infrastructure/api/createAuthApi'
import type { Services } from '@/services'

import { openUserSession, type UserSession } from './openUserSession'

export type SessionState = {
  isRestoring: boolean
  userSession: UserSession | null
  /** True when the server refused the refresh token. Work continues, and uploads wait for `signIn`. */
  isExpired: boolean
  hasSynced: boolean
  /** Opens the stored session without the network. */
  restore: () => Promise<void>
  /** Resolves also when the user cancels. Another user's sign-in leaves the current user's data on the phone. */
  signIn: () => Promise<void>
  /** Deletes the user's data. Rejects with `unsynced_changes` unless the outbox is empty or `isDiscardConfirmed`. */
  signOut: (options?: { isDiscardConfirmed?: boolean }) => Promise<void>
}

export type SessionStatus = 'restoring' | 'signed_out' | 'first_sync' | 'ready'

export function getSessionStatus({ isRestoring, userSession, isExpired, hasSynced }: SessionState): SessionStatus {
  if (isRestoring) return 'restoring'
  if (userSession && hasSynced) return 'ready'

  return userSession && !isExpired ? 'first_sync' : 'signed_out'
}

/** `onDataChange` is called whenever a sync cycle writes to the database. */
export function createSessionStore(services: Services, onDataChange: () => void): StoreApi<SessionState> {
  const authApi = createAuthApi(services.apiUrl)
  let lastSignOut: Promise<void> = Promise.resolve()

  return createStore<SessionState>((set, get) => {
    async function open(session: StoredSession): Promise<void> {
      const previousSession = get().userSession
      const userSession = await openUserSession(services, {
        ...session,
        authApi,
        onDataChange,
        onExpire: () => set({ isExpired: true })
      })
      const { syncStore } = userSession

      syncStore.subscribe((status, previousStatus) => {
        if (previousStatus.lastSyncedAt === null && status.lastSyncedAt !== null) set({ hasSynced: true })
      })
      set({ userSession, isExpired: session.tokens === null, hasSynced: syncStore.getState().lastSyncedAt !== null })
      await previousSession?.close()
    }

    return {
      isRestoring: true,
      userSession: null,
      isExpired: false,
      hasSynced: false,

      restore: async () => {
        const session = await readSession(services)
        if (session) await open(session)
        set({ isRestoring: false })
      },

      signIn: async () => {
        // A sign-out that is still deleting data would delete the new session's too.
        await Promise.allSettled([lastSignOut])
        const session = await signIn({ ...services, authApi }, { isFirstSignIn: !get().hasSynced })
        if (!session) return

        const { userSession } = get()
        if (userSession?.dependencies.userId !== session.userId) return open(session)

        await userSession.tokenStore.saveTokens(session.tokens)
        set({ isExpired: false })
      },

      signOut: async ({ isDiscardConfirmed = false } = {}) => {
        const { userSession } = get()
        if (!userSession) return

        const { database, userId } = userSession.dependencies
        const itemCount = await countOutboxItems(database)
        if (itemCount > 0 && !isDiscardConfirmed) {
          throw new AppError('unsynced_changes', `The outbox has ${itemCount} items and isDiscardConfirmed is false`)
        }
        // A second tap arrives here after the first has removed the session.
        if (get().userSession !== userSession) return

        set({ userSession: null, isExpired: false, hasSynced: false })
        const tokens = userSession.tokenStore.getTokens()
        // Not awaited: sign-out works offline, and the tokens are deleted from the phone either way.
        if (tokens) authApi.revokeTokens(tokens).catch(() => undefined)
        lastSignOut = userSession.close().then(() => deleteUserData(services, userId))
        await lastSignOut
      }
    }
  })
}
