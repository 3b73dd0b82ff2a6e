import { Camera, type CameraRef, Map, type MapRef } from '@maplibre/maplibre-react-native'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react'

import type { MapCamera, MapPressTarget, MapViewProps } from '@/domain/ports/MapView'

import { installMapAssets } from './installMapAssets'
import { NativeOverlay } from './NativeOverlay'
import { CAMERA_ANIMATION_MS, createMapStyle, MAX_ZOOM } from './style/createMapStyle'
import { createOverlays } from './style/overlays'
import { useOverlayData } from './useOverlayData'

function MapWithAssets(props: MapViewProps & { resourceDirectoryUrl: string }): ReactElement {
  const { colorScheme, basemapUri, resourceDirectoryUrl, camera, isInteractive, onViewportChange, onPress } = props
  const mapRef = useRef<MapRef>(null)
  const cameraRef = useRef<CameraRef>(null)
  const [initialCamera] = useState(camera)
  const [isLoaded, setIsLoaded] = useState(false)
  const overlayData = useOverlayData(props)
  const overlays = useMemo(() => createOverlays(colorScheme), [colorScheme])
  const mapStyle = useMemo(
    () => JSON.stringify(createMapStyle({ colorScheme, basemapUri, resourceDirectoryUrl })),
    [colorScheme, basemapUri, resourceDirectoryUrl]
  )

  // A stable handler keeps the overlays from rendering, and serializing their data, whenever the screen does.
  const onPressRef = useRef(onPress)
  useEffect(() => {
    onPressRef.current = onPress
  })
  const reportPress = useCallback((target: MapPressTarget) => onPressRef.current?.(target), [])

  const moveCamera = useCallback((target: MapCamera) => {
    void cameraRef.current?.setStop({ ...target, duration: CAMERA_ANIMATION_MS, easing: 'ease' })
  }, [])

  useEffect(() => {
    if (isLoaded && camera !== initialCamera) {
      moveCamera(camera)
    }
  }, [isLoaded, camera, initialCamera, moveCamera])

  // The initial camera does not always emit `onRegionDidChange`.
  async function handleStyleLoad() {
    setIsLoaded(true)
    const viewState = await mapRef.current?.getViewState()
    if (viewState) {
      onViewportChange?.({ bounds: viewState.bounds, zoom: viewState.zoom })
    }
  }

  return (
    <Map
      ref={mapRef}
      testID="map"
      mapStyle={mapStyle}
      // Android's SurfaceView neither clips to a card nor follows a scroll view.
      androidView={isInteractive ? 'surface' : 'texture'}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onRegionDidChange={({ nativeEvent }) =>
        onViewportChange?.({ bounds: nativeEvent.bounds, zoom: nativeEvent.zoom })
      }
      onPress={() => reportPress({ kind: 'background' })}
    >
      <Camera ref={cameraRef} initialViewState={initialCamera} maxZoom={MAX_ZOOM} />
      {overlays.map(overlay => (
        <NativeOverlay
          key={overlay.id}
          overlay={overlay}
          data={overlayData[overlay.id]}
          onPress={reportPress}
          moveCamera={moveCamera}
        />
      ))}
    </Map>
  )
}

export function NativeMapView(props: MapViewProps): ReactElement | null {
  const assets = useQuery({
    queryKey: ['mapAssets'],
    queryFn: installMapAssets,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
    retry: false
  })

  // If the copy fails, as on a full disk, the map opens without labels and still draws pins and parcels.
  return assets.isPending ? null : <MapWithAssets {...props} resourceDirectoryUrl={assets.data ?? 'file:///missing'} />
}
