import { SPACING } from '@placard/core'
import { useRouter } from 'expo-router'
import Layers from 'lucide-react-native/icons/layers'
import { type ReactElement, useMemo, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/IconButton'
import { Row } from '@/components/Row'
import { SearchField } from '@/components/SearchField'
import type { MapSite } from '@/database/queries/mapSites'
import type { AddressMatch } from '@/domain/entities/geo'
import type { Agency } from '@/domain/entities/records'
import type { MapPressTarget, MapViewport } from '@/domain/ports/MapView'
import type { VisibleInspection } from '@/features/InspectionList/selectInspections'
import { useColorSchemeName } from '@/hooks/useTheme'
import { useUserLocation } from '@/hooks/useUserLocation'
import { useServices } from '@/services'

import { Attribution } from './Attribution'
import { BasemapNotice } from './BasemapNotice'
import { centerAboveCard, getInitialCamera, isBehindCard, LOCATION_ZOOM, STREET_ZOOM } from './camera'
import { createPins, toLonLat } from './createPins'
import { FilterButton } from './FilterButton'
import { LayersSheet } from './LayersSheet'
import { LocateButton } from './LocateButton'
import { LayerNotice, PinNotice } from './MapNotices'
import { SearchResults } from './SearchResults'
import { SelectionCard } from './SelectionCard'
import { useAndroidBack } from './useAndroidBack'
import { type LayerSwitches, useAreaLayers } from './useAreaLayers'
import { findPressedParcel, findSitePin, useMapSelection } from './useMapSelection'

/** On a tablet the search bar and the card keep a phone's width. */
const MAX_PANEL_WIDTH = 480

type Props = {
  inspections: VisibleInspection[]
  activeFilterCount: number
  sites: MapSite[]
  defaultBounds: Agency['defaultBounds']
  basemapUri: string | null
}

export function InspectionMap({
  inspections,
  activeFilterCount,
  sites,
  defaultBounds,
  basemapUri
}: Props): ReactElement {
  const { MapView } = useServices()
  const router = useRouter()
  const insets = useSafeAreaInsets()
  const colorScheme = useColorSchemeName()
  const { permission, position } = useUserLocation()
  const userCoordinates = useMemo(() => (position ? toLonLat(position) : undefined), [position])
  const inspectionPins = useMemo(() => createPins(inspections), [inspections])
  const pins = useMemo(() => inspectionPins.map(({ pin }) => pin), [inspectionPins])

  const [camera, setCamera] = useState(() =>
    getInitialCamera({
      hasLocationPermission: permission === 'granted',
      defaultBounds,
      pinCoordinates: pins.map(pin => pin.coordinates)
    })
  )
  const [viewport, setViewport] = useState<MapViewport>()
  const [switches, setSwitches] = useState<LayerSwitches>({ parcels: true, addressPoints: true })
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false)
  const [dismissedBasemapOutcome, setDismissedBasemapOutcome] = useState<string>()
  const [query, setQuery] = useState('')
  const { parcels, addressPoints } = useAreaLayers(viewport, switches, sites)
  const { selection, highlight, select } = useMapSelection(inspectionPins, sites)
  const isSearching = query.trim() !== ''

  function closeSearch() {
    setQuery('')
    Keyboard.dismiss()
  }

  useAndroidBack(isSearching || selection !== undefined, () => (isSearching ? closeSearch() : select(undefined)))

  function handlePress(target: MapPressTarget) {
    closeSearch()
    if (target.kind === 'pin') {
      select({ kind: 'site', siteId: target.id })
      const center = findSitePin(inspectionPins, target.id)?.pin.coordinates
      if (center && viewport && isBehindCard(center, viewport)) setCamera(centerAboveCard(center, viewport.zoom))
      return
    }
    const parcel = target.kind === 'parcel' && findPressedParcel(parcels.data?.features ?? [], target.id)
    select(parcel ? { kind: 'parcel', parcel } : undefined)
  }

  function showAddress(match: AddressMatch) {
    closeSearch()
    select({ kind: 'address', match })
    setCamera(centerAboveCard([match.lon, match.lat], STREET_ZOOM))
  }

  function showSite({ id, address, lat, lon }: MapSite) {
    if (lat === null || lon === null) {
      closeSearch()
      router.navigate(`/sites/${id}`)
      return
    }
    showAddress({ address, city: null, lat, lon })
    // A site has no pin while the filter hides its inspections.
    if (findSitePin(inspectionPins, id)) select({ kind: 'site', siteId: id })
  }

  function retryLayers() {
    for (const layer of [parcels, addressPoints]) if (layer.status === 'failed') layer.retry()
  }

  return (
    <>
      <MapView
        colorScheme={colorScheme}
        basemapUri={basemapUri}
        camera={camera}
        pins={pins}
        parcels={parcels.data}
        addressPoints={addressPoints.data}
        selection={highlight}
        userCoordinates={userCoordinates}
        isInteractive
        onViewportChange={setViewport}
        onPress={handlePress}
      />
      {basemapUri ? <Attribution /> : null}

      <View style={[styles.controls, { left: insets.left, right: insets.right, top: insets.top }]}>
        <View style={styles.panel}>
          <Row>
            <SearchField
              variant="floating"
              placeholder="Search an address"
              value={query}
              onChangeText={setQuery}
              style={styles.fill}
            />
            <FilterButton activeFilterCount={activeFilterCount} />
          </Row>
          {isSearching ? (
            <SearchResults query={query.trim()} sites={sites} onSelectSite={showSite} onSelectAddress={showAddress} />
          ) : (
            <>
              {selection ? null : (
                <BasemapNotice dismissedOutcome={dismissedBasemapOutcome} onDismiss={setDismissedBasemapOutcome} />
              )}
              <LayerNotice parcelStatus={parcels.status} addressStatus={addressPoints.status} onRetry={retryLayers} />
              {selection ? null : <PinNotice inspections={inspections} hasFilter={activeFilterCount > 0} />}
            </>
          )}
        </View>

        {isSearching ? null : (
          <>
            <View style={styles.buttons}>
              <IconButton
                variant="floating"
                icon={Layers}
                label="Map layers"
                onPress={() => setIsLayersSheetOpen(true)}
              />
              <LocateButton
                onLocate={({ lat, lon }) =>
                  setCamera({ center: [lon, lat], zoom: Math.max(viewport?.zoom ?? 0, LOCATION_ZOOM) })
                }
              />
            </View>
            {selection ? (
              <SelectionCard selection={selection} onClose={() => select(undefined)} style={styles.card} />
            ) : null}
          </>
        )}
      </View>

      {isLayersSheetOpen ? (
        <LayersSheet switches={switches} onChange={setSwitches} onClose={() => setIsLayersSheetOpen(false)} />
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({
  controls: { bottom: 0, gap: SPACING.md, padding: SPACING.lg, pointerEvents: 'box-none', position: 'absolute' },
  panel: { gap: SPACING.sm, maxHeight: '100%', maxWidth: MAX_PANEL_WIDTH, pointerEvents: 'box-none' },
  fill: { flex: 1 },
  buttons: { alignSelf: 'flex-end', gap: SPACING.sm, marginTop: 'auto' },
  card: { maxWidth: MAX_PANEL_WIDTH }
})
