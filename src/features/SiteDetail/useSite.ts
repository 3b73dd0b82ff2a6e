import { useQuery, useQueryClient } from '@tanstack/react-query'

import { getSite } from '@/database/queries/sites'
import type { Settings, Site } from '@/domain/entities/records'
import { downloadSite } from '@/domain/useCases/sync/downloadSite'
import { refreshLocalQueries, useLocalQuery } from '@/hooks/useLocalQuery'
import { useSettings } from '@/hooks/useSettings'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useUserDependencies } from '@/hooks/useUserDependencies'

export type SiteState =
  | { kind: 'loaded'; site: Site; settings: Settings }
  | { kind: 'loading' }
  | { kind: 'offline' }
  | { kind: 'failed'; error: Error; retry: () => void }

/** Reads the site from the phone. A site that is not there, such as one found on the map, is downloaded first. */
export function useSite(siteId: string): SiteState {
  const dependencies = useUserDependencies()
  const queryClient = useQueryClient()
  const isOnline = useSyncStatus(status => status.isOnline)
  const settings = useSettings()
  const local = useLocalQuery(['site', siteId], database => getSite(database, siteId))
  const download = useQuery({
    queryKey: ['siteDownload', dependencies.userId, siteId],
    queryFn: async () => {
      await downloadSite(dependencies, { siteId })
      await refreshLocalQueries(queryClient)

      return null
    },
    enabled: isOnline && local.data === null,
    gcTime: 0
  })

  if (local.data && settings) return { kind: 'loaded', site: local.data, settings }
  if (local.error) return { kind: 'failed', error: local.error, retry: () => void local.refetch() }
  if (local.data === null && !isOnline) return { kind: 'offline' }
  if (download.error) return { kind: 'failed', error: download.error, retry: () => void download.refetch() }

  return { kind: 'loading' }
}
