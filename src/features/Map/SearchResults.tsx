import { normalizeAddress } from '@placard/core'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import Building from 'lucide-react-native/icons/building'
import MapPin from 'lucide-react-native/icons/map-pin'
import { type ReactElement, useMemo } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Text } from '@/components/Text'
import type { MapSite } from '@/database/queries/mapSites'
import type { AddressMatch } from '@/domain/entities/geo'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useUserDependencies } from '@/hooks/useUserDependencies'
import { joinParts } from '@/utils/format'

import { fetchAddressMatches } from './geoApi'

const MIN_ADDRESS_QUERY_LENGTH = 3
const MAX_SITE_RESULT_COUNT = 5
const SEARCH_DELAY_MS = 250

/** Matches names and addresses as the server does: "Street" finds "St". */
function useSiteMatches(sites: MapSite[], query: string): MapSite[] {
  const searchTexts = useMemo(
    () => sites.map(site => normalizeAddress(joinParts(site.name, site.businessName, site.address))),
    [sites]
  )
  const words = normalizeAddress(query).split(' ')

  return sites
    .filter((_site, index) => words.every(word => word && searchTexts[index]?.includes(word)))
    .slice(0, MAX_SITE_RESULT_COUNT)
}

type Props = {
  query: string
  sites: MapSite[]
  onSelectSite: (site: MapSite) => void
  onSelectAddress: (match: AddressMatch) => void
}

/** The sites on the phone that match `query` and, online, the agency's addresses. */
export function SearchResults({ query, sites, onSelectSite, onSelectAddress }: Props): ReactElement {
  const { api, userId } = useUserDependencies()
  const isOnline = useSyncStatus(status => status.isOnline)
  const siteMatches = useSiteMatches(sites, query)
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS)
  const canSearch = isOnline && query.length >= MIN_ADDRESS_QUERY_LENGTH
  const addresses = useQuery({
    queryKey: ['addressSearch', userId, debouncedQuery],
    queryFn: ({ signal }) => fetchAddressMatches(api, debouncedQuery, signal),
    enabled: canSearch && debouncedQuery.length >= MIN_ADDRESS_QUERY_LENGTH,
    placeholderData: keepPreviousData
  })
  const addressMatches = (canSearch && addresses.data) || []

  function getStatusText(): string | undefined {
    if (!isOnline) {
      return siteMatches.length > 0
        ? 'Offline. Showing your sites only.'
        : 'None of your sites match. Searching other addresses needs a connection.'
    }
    if (!canSearch) return 'Keep typing to search addresses.'
    if (addresses.isError) return 'Address search isn’t available right now. Showing your sites only.'
    if (addressMatches.length > 0) return undefined
    if (addresses.isFetching || debouncedQuery !== query) return 'Searching addresses…'
    return siteMatches.length > 0 ? undefined : 'No address matches. Try the number and street name only.'
  }
  const statusText = getStatusText()

  return (
    <Card isFloating testID="search-results" style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {siteMatches.map(site => (
          <ListRow
            key={site.id}
            icon={Building}
            title={site.name}
            subtitle={joinParts(site.address, site.lat === null && 'Not on the map')}
            onPress={() => onSelectSite(site)}
          />
        ))}
        {addressMatches.map(match => (
          <ListRow
            key={joinParts(match.address, match.city)}
            icon={MapPin}
            title={match.address}
            subtitle={match.city}
            onPress={() => onSelectAddress(match)}
          />
        ))}
        {statusText ? (
          <Text role="status" variant="secondary" color="textSecondary" style={styles.status}>
            {statusText}
          </Text>
        ) : null}
      </ScrollView>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { flexShrink: 1, padding: 0 }, status: { padding: 14 } })
