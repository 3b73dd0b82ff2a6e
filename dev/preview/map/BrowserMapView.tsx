import 'maplibre-gl/dist/maplibre-gl.css'

import type { FeatureCollection } from 'geojson'
import { type GeoJSONSource, Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl'
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'

import type { MapCamera, MapViewProps } from '@/domain/ports/MapView'
import { resolvePress } from '@/infrastructure/map/resolvePress'
import {
  CAMERA_ANIMATION_MS,
  createMapStyle,
  getAnchorLayerId,
  MAX_ZOOM
} from '@/infrastructure/map/style/createMapStyle'
import { createOverlays, type Overlay } from '@/infrastructure/map/style/overlays'
import { useOverlayData } from '@/infrastructure/map/useOverlayData'

import { registerBasemap, RESOURCE_DIRECTORY_URL } from './loadMapLibre'

function moveCamera(map: MapLibreMap, camera: MapCamera, duration: number): void {
  if ('bounds' in camera) {
    map.fitBounds(camera.bounds, { padding: camera.padding, duration, linear: true })
  } else {
    map.easeTo({ ...camera, duration })
  }
}

/** Like MapLibre Native, reports the highest pressable overlay that has a feature within its press radius. */
async function handleClick(event: MapMouseEvent, overlays: Overlay[], onPress: MapViewProps['onPress']): Promise<void> {
  const { target: map, point, lngLat } = event
  for (const { id, pressRadius, layers } of [...overlays].reverse()) {
    if (pressRadius === undefined) {
      continue
    }
    const features = map.queryRenderedFeatures(
      [
        [point.x - pressRadius, point.y - pressRadius],
        [point.x + pressRadius, point.y + pressRadius]
      ],
      { layers: layers.map(layer => layer.id) }
    )
    const press = resolvePress(id, features, lngLat.toArray())
    if (press.kind === 'cluster') {
      const zoom = await map.getSource<GeoJSONSource>(id)?.getClusterExpansionZoom(press.clusterId)

      return moveCamera(map, { center: press.center, zoom: zoom ?? map.getZoom() }, CAMERA_ANIMATION_MS)
    }
    if (press.kind !== 'background') {
      return onPress?.(press)
    }
  }
  onPress?.({ kind: 'background' })
}

function OverlayData({ map, id, data }: { map: MapLibreMap; id: string; data: FeatureCollection }): null {
  useEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(data)
  }, [map, id, data])

  return null
}

/** The map port on maplibre-gl. Its container exposes the map as `maplibreMap`, for the browser tests. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const { colorScheme, basemapUri, camera, isInteractive, onViewportChange, onPress } = props
  const containerRef = useRef<HTMLDivElement>(null)
  const lastViewRef = useRef<MapCamera>(undefined)
  const appliedCameraRef = useRef(camera)
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>()
  const overlays = useMemo(() => createOverlays(colorScheme), [colorScheme])
  const overlayData = useOverlayData(props)

  const reportViewport = useEffectEvent((map: MapLibreMap) => {
    const bounds = map.getBounds()
    lastViewRef.current = { center: map.getCenter().toArray(), zoom: map.getZoom() }
    onViewportChange?.({
      bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      zoom: map.getZoom()
    })
  })
  const reportClick = useEffectEvent((event: MapMouseEvent) => handleClick(event, overlays, onPress))

  // A new style gets a new map, which opens where the previous one was.
  useEffect(() => {
    const container = containerRef.current
    if (!container) {
      return undefined
    }
    if (basemapUri) {
      registerBasemap(basemapUri)
    }
    const map = new MapLibreMap({
      container,
      style: createMapStyle({ colorScheme, basemapUri, resourceDirectoryUrl: RESOURCE_DIRECTORY_URL }),
      interactive: isInteractive,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false
    })
    moveCamera(map, lastViewRef.current ?? appliedCameraRef.current, 0)
    map.once('style.load', () => {
      for (const { id, sourceOptions, layers } of overlays) {
        map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] }, ...sourceOptions })
        layers.forEach(layer => map.addLayer(layer, getAnchorLayerId(id)))
      }
      map.on('moveend', () => reportViewport(map))
      map.on('click', event => void reportClick(event))
      reportViewport(map)
      setLoadedMap(map)
      Object.assign(container, { maplibreMap: map })
    })

    return () => {
      Object.assign(container, { maplibreMap: undefined })
      setLoadedMap(undefined)
      map.remove()
    }
  }, [colorScheme, basemapUri, isInteractive, overlays])

  useEffect(() => {
    if (loadedMap && camera !== appliedCameraRef.current) {
      appliedCameraRef.current = camera
      moveCamera(loadedMap, camera, CAMERA_ANIMATION_MS)
      lastViewRef.current = camera
    }
  }, [loadedMap, camera])

  return (
    <div ref={containerRef} data-testid={isInteractive ? 'map' : 'static-map'} style={{ flex: 1 }}>
      {loadedMap && overlays.map(({ id }) => <OverlayData key={id} map={loadedMap} id={id} data={overlayData[id]} />)}
    </div>
  )
}
