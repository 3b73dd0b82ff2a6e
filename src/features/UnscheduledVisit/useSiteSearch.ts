import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import differenceBy from 'lodash/differenceBy'
import { useMemo } from 'react'

import { listSiteSummaries } from '@/database/queries/sites'
import type { SiteSummary } from '@/domain/entities/records'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useUserDependencies } from '@/hooks/useUserDependencies'
import { createSearchPredicate } from '@/utils/createSearchPredicate'

/** The limits of `GET /sites`. The sites on the phone are cut at the same count. */
const MIN_QUERY_LENGTH = 2
const MAX_RESULT_COUNT = 50

const TYPING_PAUSE_MS = 300

type SiteSearch = {
  localSites: SiteSummary[]
  /** The agency's other matching sites. */
  remoteSites: SiteSummary[]
  isTruncated: boolean
  isQueryTooShort: boolean
  isLoading: boolean
  error: Error | null
  retry: () => void
}

/** Searches the sites on the phone and, while online, all of the agency's. */
export function useSiteSearch(query: string): SiteSearch {
  const { api, userId } = useUserDependencies()
  const isOnline = useSyncStatus(status => status.isOnline)
  const { data: sites } = useLocalQuery(['siteSummaries'], listSiteSummaries, { enabled: useIsFocused() })
  const debouncedQuery = useDebouncedValue(query, TYPING_PAUSE_MS)
  const isQueryTooShort = query.length < MIN_QUERY_LENGTH
  const isRemoteEnabled = isOnline && !isQueryTooShort

  const remoteSearch = useQuery({
    queryKey: ['siteSearch', userId, query],
    queryFn: ({ signal }) => api.searchSites(query, signal),
    enabled: isRemoteEnabled && query === debouncedQuery
  })

  const localMatches = useMemo(() => {
    const matchesQuery = createSearchPredicate(query)
    return sites?.filter(site => matchesQuery(site.name, site.businessName, site.address, site.city, site.cersId)) ?? []
  }, [sites, query])
  const localSites = localMatches.slice(0, MAX_RESULT_COUNT)
  const remoteMatches = (isRemoteEnabled && remoteSearch.data) || []

  return {
    localSites,
    remoteSites: differenceBy(remoteMatches, localSites, 'id'),
    isTruncated: localMatches.length > MAX_RESULT_COUNT || remoteMatches.length >= MAX_RESULT_COUNT,
    isQueryTooShort,
    isLoading: !sites || (isRemoteEnabled && remoteSearch.isPending),
    error: isRemoteEnabled ? remoteSearch.error : null,
    retry: () => void remoteSearch.refetch()
  }
}
