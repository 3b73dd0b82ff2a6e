import { mockMapLibre } from './mockMapLibreModules'

import { renderWithServices } from '@dev/jest/render'
import { act, fireEvent, screen } from '@testing-library/react-native'
import type { Feature } from 'geojson'
import type { ReactTestInstance } from 'react-test-renderer'

import type { MapPin, MapViewProps, ParcelGeometry } from '@/domain/ports/MapView'

import { installMapAssets } from '../installMapAssets'
import { NativeMapView } from '../NativeMapView'

jest.mock('../installMapAssets', () => ({ installMapAssets: jest.fn(async () => 'file:///documents/map-assets') }))

const PIN: MapPin = { id: 'site-1', coordinates: [-121.5, 38.5], status: 'in_progress', inspectionCount: 2 }
const PARCEL_GEOMETRY: ParcelGeometry = {
  type: 'Polygon',
  coordinates: [
    [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 0]
    ]
  ]
}
const DEFAULT_PROPS: MapViewProps = {
  colorScheme: 'light',
  basemapUri: null,
  camera: { center: [-121.5, 38.5], zoom: 12 },
  isInteractive: true
}

async function renderMap(props: Partial<MapViewProps> = {}) {
  renderWithServices(<NativeMapView {...DEFAULT_PROPS} {...props} />)
  // The library mounts its native view after the first layout.
  fireEvent(await screen.findByTestId('map-view'), 'layout')
  await act(() => screen.getByTestId('map').props.onDidFinishLoadingStyle())
}

function findNativeViews(name: string): ReactTestInstance[] {
  return screen.root.findAll(node => node.type === name)
}

function getSource(id: string): ReactTestInstance {
  return screen.root.find(node => String(node.type) === 'MLRNGeoJSONSource' && node.props.id === id)
}

function getFeatures(sourceId: string): Feature[] {
  return JSON.parse(getSource(sourceId).props.data).features
}

function getStyle() {
  return JSON.parse(screen.getByTestId('map').props.mapStyle)
}

function buildPoint(coordinates: number[], properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties }
}

async function pressSource(id: string, features: Feature[]) {
  const event = { nativeEvent: { features, lngLat: [-121.5, 38.5], point: [10, 10] }, stopPropagation: jest.fn() }
  await act(() => getSource(id).props.onPress(event))

  return event
}

describe('NativeMapView style', () => {
  test('loads the basemap, glyphs and sprite from local files', async () => {
    await renderMap({ basemapUri: 'file:///documents/a.pmtiles' })

    expect(getStyle()).toMatchObject({
      glyphs: 'file:///documents/map-assets/{fontstack}/{range}.pbf',
      sprite: 'file:///documents/map-assets/sprite',
      sources: { basemap: { type: 'vector', url: 'pmtiles://file:///documents/a.pmtiles' } }
    })
  })

  test('has no tile source without a basemap', async () => {
    await renderMap()

    expect(getStyle().sources).toEqual({})
  })

  test('uses only the fonts that the app ships', async () => {
    await renderMap({ basemapUri: 'file:///documents/a.pmtiles' })

    expect(screen.getByTestId('map').props.mapStyle).not.toContain('Noto')
  })

  test('still draws pins when the glyphs cannot be installed', async () => {
    jest.mocked(installMapAssets).mockRejectedValueOnce(new Error('ENOSPC'))

    await renderMap({ pins: [PIN] })

    expect(getFeatures('pins')).toHaveLength(1)
  })
})

describe('NativeMapView sources and layers', () => {
  test('passes each pin as a point with its status and count', async () => {
    await renderMap({ pins: [PIN] })

    expect(getFeatures('pins')).toEqual([
      buildPoint([-121.5, 38.5], { id: 'site-1', status: 'in_progress', inspectionCount: 2 })
    ])
  })

  test('clusters the pins and no other source', async () => {
    await renderMap()

    const clusteredSources = findNativeViews('MLRNGeoJSONSource').filter(source => source.props.cluster)
    expect(clusteredSources.map(source => source.props.id)).toEqual(['pins'])
  })

  test("gives the selected parcel its pin's status", async () => {
    await renderMap({ selection: { pin: PIN, parcelGeometry: PARCEL_GEOMETRY } })

    expect(getFeatures('selectedParcel')).toEqual([
      { type: 'Feature', geometry: PARCEL_GEOMETRY, properties: { status: 'in_progress' } }
    ])
  })

  test("draws the user's position from its own source", async () => {
    await renderMap({ userCoordinates: [-121.4, 38.4] })

    expect(getFeatures('markers')).toEqual([buildPoint([-121.4, 38.4], { kind: 'user' })])
  })

  test('draws a pin with a circle layer, which needs no glyph or sprite', async () => {
    await renderMap()

    const layer = findNativeViews('MLRNLayer').find(({ props }) => props.id === 'pins-circle')
    expect(layer?.props).toMatchObject({ layerType: 'circle', source: 'pins' })
  })

  test.each([null, 'file:///documents/a.pmtiles'])(
    'inserts every layer before a layer of the style with basemapUri %s',
    async basemapUri => {
      await renderMap({ basemapUri })

      const beforeIds = findNativeViews('MLRNLayer').map(layer => layer.props.beforeId)
      expect(beforeIds).toContain('pins-anchor')
      expect(getStyle().layers.map(({ id }: { id: string }) => id)).toEqual(expect.arrayContaining(beforeIds))
    }
  )
})

describe('NativeMapView presses', () => {
  test('reports the nearest of two overlapping pins', async () => {
    const onPress = jest.fn()
    await renderMap({ onPress })

    await pressSource('pins', [
      buildPoint([-121.502, 38.5], { id: 'far' }),
      buildPoint([-121.501, 38.5], { id: 'near' })
    ])

    expect(onPress.mock.calls).toEqual([[{ kind: 'pin', id: 'near' }]])
  })

  test('reports a parcel', async () => {
    const onPress = jest.fn()
    await renderMap({ onPress })

    await pressSource('parcels', [{ type: 'Feature', geometry: PARCEL_GEOMETRY, properties: { id: 'parcel-1' } }])

    expect(onPress.mock.calls).toEqual([[{ kind: 'parcel', id: 'parcel-1' }]])
  })

  test("stops a feature's press from also reaching the map", async () => {
    await renderMap()

    const event = await pressSource('pins', [buildPoint([-121.5, 38.5], { id: 'site-1' })])

    expect(event.stopPropagation).toHaveBeenCalled()
  })

  test('reports a press on the background', async () => {
    const onPress = jest.fn()
    await renderMap({ onPress })

    screen.getByTestId('map').props.onPress()

    expect(onPress.mock.calls).toEqual([[{ kind: 'background' }]])
  })

  test('zooms in on a cluster until it splits', async () => {
    await renderMap()

    await pressSource('pins', [buildPoint([-121.6, 38.6], { cluster_id: 7, point_count: 3 })])

    expect(mockMapLibre.setStop).toHaveBeenCalledWith(1, expect.objectContaining({ center: [-121.6, 38.6], zoom: 14 }))
  })
})

describe('NativeMapView camera', () => {
  test('opens at the camera without an animation', async () => {
    await renderMap()

    expect(findNativeViews('MLRNCamera')[0]?.props.initialViewState).toEqual({ center: [-121.5, 38.5], zoom: 12 })
    expect(mockMapLibre.setStop).not.toHaveBeenCalled()
  })

  test('moves to a new camera', async () => {
    await renderMap()

    screen.rerender(<NativeMapView {...DEFAULT_PROPS} camera={{ center: [-120, 37], zoom: 17 }} />)

    expect(mockMapLibre.setStop).toHaveBeenCalledWith(1, expect.objectContaining({ center: [-120, 37], zoom: 17 }))
  })

  test('reports the viewport once loaded and after each movement', async () => {
    const onViewportChange = jest.fn()
    await renderMap({ onViewportChange })

    fireEvent(screen.getByTestId('map'), 'regionDidChange', { nativeEvent: { bounds: [1, 2, 3, 4], zoom: 16 } })

    expect(onViewportChange.mock.calls).toEqual([
      [{ bounds: [-122, 38, -121, 39], zoom: 9 }],
      [{ bounds: [1, 2, 3, 4], zoom: 16 }]
    ])
  })

  test('turns gestures off when it is not interactive', async () => {
    await renderMap({ isInteractive: false })

    expect(screen.getByTestId('map').props).toMatchObject({ dragPan: false, touchZoom: false, doubleTapZoom: false })
  })
})
