import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { useStore } from 'zustand'

import { refreshLocalQueries } from '@/hooks/useLocalQuery'
import { SessionStoreContext } from '@/hooks/useSession'
import { useServices } from '@/services'
import { createSessionStore } from '@/stores/sessionStore'
import { startSyncTriggers } from '@/stores/startSyncTriggers'

/** Restores the session, provides it with the query client, and runs sync cycles while it is valid. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices()
  const [queryClient] = useState(createQueryClient)
  const [sessionStore] = useState(() => createSessionStore(services, () => void refreshLocalQueries(queryClient)))
  const userSession = useStore(sessionStore, state => state.userSession)
  const isExpired = useStore(sessionStore, state => state.isExpired)
  const [restoreError, setRestoreError] = useState<Error | null>(null)

  useEffect(() => {
    const restoration = sessionStore.getState().restore().catch(setRestoreError)

    // The recovery screen mounts a new provider, which must be the only one with the database open.
    return () => void restoration.then(() => sessionStore.getState().userSession?.close())
  }, [sessionStore])

  // Signing in again changes `isExpired`, which restarts the triggers and so resumes the uploads.
  useEffect(
    () => (userSession ? startSyncTriggers(services, userSession.syncStore) : undefined),
    [services, userSession, isExpired]
  )

  // Cached results belong to one user.
  useEffect(() => () => queryClient.removeQueries({ type: 'inactive' }), [queryClient, userSession])

  // A database that cannot be opened goes to the error boundary, which never deletes it.
  if (restoreError) throw restoreError

  return (
    <QueryClientProvider client={queryClient}>
      <SessionStoreContext value={sessionStore}>{children}</SessionStoreContext>
    </QueryClientProvider>
  )
}

function createQueryClient(): QueryClient {
  // The default network mode would pause queries and mutations offline, although they use only SQLite.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  })
}
