import { createContext, useContext } from 'react'
import { useStore, type StoreApi } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { UserSession } from '@/stores/openUserSession'
import { getSessionStatus, type SessionState, type SessionStatus } from '@/stores/sessionStore'

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null)

export type Session = Pick<SessionState, 'isExpired' | 'signIn' | 'signOut'> & { status: SessionStatus }

export function useSession(): Session {
  return useStore(
    useSessionStore(),
    useShallow(state => ({
      status: getSessionStatus(state),
      isExpired: state.isExpired,
      signIn: state.signIn,
      signOut: state.signOut
    }))
  )
}

/** For components that render only while the status is `first_sync` or `ready`. */
export function useUserSession(): UserSession {
  const userSession = useStore(useSessionStore(), state => state.userSession)
  if (!userSession) throw new Error('useUserSession was called while nobody is signed in')

  return userSession
}

function useSessionStore(): StoreApi<SessionState> {
  const store = useContext(SessionStoreContext)
  if (!store) throw new Error('useSessionStore was called outside SessionProvider')

  return store
}
