import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { ErrorState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { listMapSites } from '@/database/queries/mapSites'
import { useVisibleInspections } from '@/features/InspectionList/useVisibleInspections'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { useSettings } from '@/hooks/useSettings'
import { useColors } from '@/hooks/useTheme'
import { useUserLocation } from '@/hooks/useUserLocation'

import { InspectionMap } from './InspectionMap'
import { useBasemapUri } from './useBasemap'

/** Reads what the first camera position depends on, all from the phone, before it shows the map. */
export function MapScreen(): ReactElement {
  const colors = useColors()
  const isFocused = useIsFocused()
  const { inspections, activeFilterCount, error, refetch } = useVisibleInspections()
  const sites = useLocalQuery(['mapSites'], listMapSites, { enabled: isFocused })
  const settings = useSettings()
  const { permission } = useUserLocation()
  const basemapUri = useBasemapUri()

  function renderContent(): ReactElement {
    if (inspections && sites.data && settings && permission && basemapUri !== undefined) {
      return (
        <InspectionMap
          inspections={inspections}
          activeFilterCount={activeFilterCount}
          sites={sites.data}
          defaultBounds={settings.agency.defaultBounds}
          basemapUri={basemapUri}
        />
      )
    }
    if (error || sites.error) {
      return (
        <ErrorState
          title="The map couldn’t be opened"
          onRetry={() => {
            refetch()
            void sites.refetch()
          }}
        />
      )
    }

    return <ActivityIndicator aria-label="Loading the map" color={colors.accent} size="large" style={styles.loading} />
  }

  return (
    <Screen>
      {/* The other screens have a dark header behind the status bar. */}
      {isFocused ? <StatusBar style="auto" /> : null}
      {renderContent()}
    </Screen>
  )
}

const styles = StyleSheet.create({ loading: { flex: 1 } })
