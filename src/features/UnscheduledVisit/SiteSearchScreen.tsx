import { useLocalSearchParams } from 'expo-router'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactElement, useState } from 'react'
import { ActivityIndicator } from 'react-native'

import { Banner } from '@/components/Banner'
import { EmptyState } from '@/components/EmptyState'
import { Screen, ScreenScrollView } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SearchField } from '@/components/SearchField'
import { Text } from '@/components/Text'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import { useGoBack } from '@/hooks/useGoBack'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useColors } from '@/hooks/useTheme'

import { SiteResults } from './SiteResults'
import { useSiteSearch } from './useSiteSearch'

export function SiteSearchScreen(): ReactElement {
  const colors = useColors()
  const goBack = useGoBack()
  const isOnline = useSyncStatus(status => status.isOnline)
  const [query, setQuery] = useState(useLocalSearchParams<{ query?: string }>().query ?? '')
  const { localSites, remoteSites, isTruncated, isQueryTooShort, isLoading, error, retry } = useSiteSearch(query.trim())
  const isEmpty = !isLoading && localSites.length + remoteSites.length === 0
  const searchedScope = isOnline && !error ? 'in your agency' : 'on this phone'

  return (
    <Screen>
      <ScreenHeader title="Find a site" subtitle="For a complaint or a follow-up visit" onBack={goBack}>
        <SearchField
          variant="header"
          placeholder="Search all sites"
          autoFocus={query === ''}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
      {isOnline ? null : (
        <Banner tone="warning" icon={CloudOff} title="Offline." message="Showing only the sites on this phone." />
      )}
      {error ? (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: retry }}
        />
      ) : null}
      <ScreenScrollView keyboardDismissMode="on-drag">
        <SiteResults label="On this phone" sites={localSites} />
        <SiteResults label="Elsewhere in your agency" sites={remoteSites} />
        {isLoading ? <ActivityIndicator aria-label="Searching" color={colors.accent} /> : null}
        {isTruncated ? (
          <Text variant="secondary" color="textSecondary" isCentered>
            There are more sites. Type more of the name or address.
          </Text>
        ) : null}
        {isEmpty && isQueryTooShort ? (
          <EmptyState icon={Search} title="Which site are you visiting?" message="Type its name, address or CERS ID." />
        ) : null}
        {isEmpty && !isQueryTooShort ? (
          <EmptyState
            icon={SearchX}
            title="No sites match"
            message={`No site ${searchedScope} matches “${query.trim()}”.`}
            action={{ label: 'Start over', onPress: () => setQuery('') }}
          />
        ) : null}
      </ScreenScrollView>
    </Screen>
  )
}
