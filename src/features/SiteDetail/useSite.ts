import { useQuery } from '@tanstack/react-query'

import { getSite } from '@/database/queries/sites'
import type { Settings, Site } from '@/domain/entities/records'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { useSettings } from '@/hooks/useSettings'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useUserDependencies } from '@/hooks/useUserDependencies'

export type SiteState =
  | { kind: 'loaded'; site: Site; settings: Settings }
  | { kind: 'loading' }
  | { kind: 'offline' }
  | { kind: 'failed'; error: Error; retry: () => void }

/** Reads the site from the phone. A site that is not there, such as one found on the map, comes from the API. */
export function useSite(siteId: string): SiteState {
  const { api, userId } = useUserDependencies()
  const isOnline = useSyncStatus(status => status.isOnline)
  const settings = useSettings()
  const local = useLocalQuery(['site', siteId], database => getSite(database, siteId))
  const remote = useQuery({
    queryKey: ['remoteSite', userId, siteId],
    queryFn: () => api.getSite(siteId),
    enabled: isOnline && local.data === null
  })

  const site = local.data ?? remote.data
  if (site && settings) return { kind: 'loaded', site, settings }
  if (local.error) return { kind: 'failed', error: local.error, retry: () => void local.refetch() }
  if (local.data === null && !isOnline) return { kind: 'offline' }
  if (remote.error) return { kind: 'failed', error: remote.error, retry: () => void remote.refetch() }

  return { kind: 'loading' }
}
