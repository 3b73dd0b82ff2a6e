import { createFakeServices } from '@dev/fakes/createFakeServices'
import { createSignedInPhone } from '@dev/fakes/createSignedInPhone'
import type { FakeDeviceState } from '@dev/fakes/fakeDevice'
import { buildInspection, buildSettings, buildSite, SITE_ID } from '@dev/fakes/recordFactories'
import { buildErrorResponse, createMockApi } from '@dev/jest/createMockApi'
import { renderApp } from '@dev/jest/render'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { View } from 'react-native'

import type { Agency, SyncPage } from '@/domain/entities/records'
import type { MapViewProps } from '@/domain/ports/MapView'

const STREET_VIEWPORT = { bounds: [-121.5025, 38.4975, -121.4975, 38.5025], zoom: 16 }
const PARCEL = {
  id: 'parcel-1',
  apn: '012-340-07',
  address: '410 Foundry St',
  geometry: {
    type: 'MultiPolygon' as const,
    coordinates: [
      [
        [
          [0, 0],
          [1, 0],
          [1, 1],
          [0, 0]
        ]
      ]
    ]
  }
}

function MockMapView(_props: MapViewProps) {
  return <View testID="mock-map" />
}

function getMapProps(): MapViewProps {
  return screen.UNSAFE_getByType(MockMapView).props as MapViewProps
}

function emitMapEvent(name: 'press' | 'viewportChange', value: object) {
  fireEvent(screen.getByTestId('mock-map'), name, value)
}

function buildAgencySettings(overrides: Partial<Agency>) {
  return buildSettings({ agency: { ...buildSettings().agency, ...overrides } })
}

async function openMap(records: Partial<SyncPage> = {}, deviceState: Partial<FakeDeviceState> = {}) {
  const api = createMockApi()
  const { services } = await createSignedInPhone(records, createFakeServices({ MapView: MockMapView }))
  services.device.setState(deviceState)
  renderApp(services, '/map')
  await screen.findByTestId('mock-map')

  return { api, device: services.device, fileStore: services.fileStore }
}

describe('MapScreen pins', () => {
  test('draws the inspections at one site as one pin, with the status of the one under way', async () => {
    await openMap({ inspections: [buildInspection({ id: 'a' }), buildInspection({ id: 'b', status: 'in_progress' })] })

    expect(getMapProps().pins).toEqual([
      { id: SITE_ID, coordinates: [-121.5, 38.5], status: 'in_progress', inspectionCount: 2 }
    ])
  })

  test('reaches the second of two sites at one position from the card', async () => {
    await openMap({
      sites: [buildSite(), buildSite({ id: 'site-deli', name: 'Zephyr Deli' })],
      inspections: [buildInspection(), buildInspection({ id: 'b', siteId: 'site-deli' })]
    })
    emitMapEvent('press', { kind: 'pin', id: SITE_ID })

    fireEvent.press(screen.getByRole('button', { name: 'Next inspection' }))

    expect(screen.getByText('Zephyr Deli')).toBeOnTheScreen()
  })

  test('says how many inspections have no position', async () => {
    await openMap({ sites: [buildSite({ lat: null, lon: null })] })

    expect(screen.getByText('1 inspection not on the map')).toBeOnTheScreen()
  })

  test("opens directions to the pin's site", async () => {
    const { device } = await openMap()
    emitMapEvent('press', { kind: 'pin', id: SITE_ID })

    fireEvent.press(screen.getByRole('button', { name: 'Directions' }))

    expect(device.getState().openedDestinations).toEqual([
      { address: '410 Foundry St, Alder', coordinates: { lat: 38.5, lon: -121.5 } }
    ])
  })

  test('closes the card on a press on the background', async () => {
    await openMap()
    emitMapEvent('press', { kind: 'pin', id: SITE_ID })

    emitMapEvent('press', { kind: 'background' })

    expect(screen.queryByTestId('map-card')).toBeNull()
  })
})

describe('MapScreen camera', () => {
  const settings = buildAgencySettings({ defaultBounds: { west: -122, south: 38, east: -121, north: 39 } })

  test("opens on the agency's default area without location permission", async () => {
    await openMap({ settings }, { locationPermission: 'denied' })

    expect(getMapProps().camera).toMatchObject({ bounds: [-122, 38, -121, 39] })
  })

  test('opens on the pins with permission, although no fix arrives', async () => {
    await openMap({ settings }, { isPositionStalled: true })

    expect(getMapProps().camera).toMatchObject({ bounds: [-121.501, 38.499, -121.499, 38.501] })
  })

  test('asks for permission and centers on the user from My location', async () => {
    await openMap({}, { locationPermission: 'undetermined', position: { lat: 38.6, lon: -121.6 } })

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'My location' })))

    expect(getMapProps().camera).toEqual({ center: [-121.6, 38.6], zoom: 16 })
  })

  test('offers Settings from My location when permission is blocked', async () => {
    await openMap({}, { locationPermission: 'blocked' })

    fireEvent.press(screen.getByRole('button', { name: 'My location' }))

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })
})

describe('MapScreen parcels', () => {
  const sites = [buildSite({ parcel: PARCEL })]

  test('asks to zoom in, and requests nothing, at a low zoom', async () => {
    const { api } = await openMap({}, { isOnline: true })

    emitMapEvent('viewportChange', { bounds: [-122, 38, -121, 39], zoom: 9 })

    expect(screen.getByText('Zoom in to see parcels')).toBeOnTheScreen()
    expect(api.listRequests('GET /parcels')).toEqual([])
  })

  test('asks to zoom in, and draws no parcel, when the server refuses the area', async () => {
    const { api } = await openMap({ sites }, { isOnline: true })
    api.enqueueResponses('GET /parcels', buildErrorResponse(422, 'area_too_large'))

    emitMapEvent('viewportChange', STREET_VIEWPORT)

    expect(await screen.findByText('Zoom in to see parcels')).toBeOnTheScreen()
    expect(getMapProps().parcels).toBeUndefined()
  })

  test('says so, and keeps the cached parcel, when the request fails', async () => {
    const { api } = await openMap({ sites }, { isOnline: true })
    api.enqueueResponses('GET /parcels', 'network_failure')

    emitMapEvent('viewportChange', STREET_VIEWPORT)

    expect(await screen.findByText('Parcels didn’t load')).toBeOnTheScreen()
    expect(getMapProps().parcels?.features).toHaveLength(1)
  })

  test('shows, of two condominium lots with one outline, the one that has a site', async () => {
    const { api } = await openMap({ sites }, { isOnline: true })
    const { geometry } = PARCEL
    const emptyLot = {
      type: 'Feature',
      geometry,
      properties: { id: 'lot-2', apn: '012-340-08', address: '', sites: [] }
    }
    api.enqueueResponses('GET /parcels', { status: 200, body: { type: 'FeatureCollection', features: [emptyLot] } })
    emitMapEvent('viewportChange', STREET_VIEWPORT)
    await waitFor(() => expect(getMapProps().parcels?.features).toHaveLength(2))

    emitMapEvent('press', { kind: 'parcel', id: 'lot-2' })

    expect(screen.getByText('Parcel 012-340-07')).toBeOnTheScreen()
  })

  test('draws the address points of the visible area at a high zoom', async () => {
    const { api } = await openMap({ sites }, { isOnline: true })
    const point = {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [-121.5, 38.5] },
      properties: { number: '410' }
    }
    api.enqueueResponses('GET /address-points', { status: 200, body: { type: 'FeatureCollection', features: [point] } })

    emitMapEvent('viewportChange', { ...STREET_VIEWPORT, zoom: 18 })

    await waitFor(() => expect(getMapProps().addressPoints?.features).toEqual([point]))
  })

  test('removes the parcels when their switch is turned off', async () => {
    await openMap({ sites })
    emitMapEvent('viewportChange', STREET_VIEWPORT)
    fireEvent.press(screen.getByRole('button', { name: 'Map layers' }))

    fireEvent.press(screen.getByRole('switch', { name: /Parcels/ }))

    expect(getMapProps().parcels).toBeUndefined()
  })
})

describe('MapScreen search', () => {
  test('finds a loaded site offline by its address, with "Street" for "St"', async () => {
    await openMap()
    fireEvent.changeText(screen.getByLabelText('Search an address'), '410 foundry street')

    fireEvent.press(screen.getByText('Alder Plating Works'))

    expect(getMapProps()).toMatchObject({
      camera: { center: [-121.5, expect.closeTo(38.5, 2)] },
      selection: { pin: { id: SITE_ID } }
    })
  })

  test('says offline that other addresses need a connection', async () => {
    await openMap()

    fireEvent.changeText(screen.getByLabelText('Search an address'), '77 market')

    expect(screen.getByText(/Searching other addresses needs a connection/)).toBeOnTheScreen()
  })
})

describe('MapScreen basemap', () => {
  const settings = buildAgencySettings({ basemap: { key: 'a.pmtiles', byteCount: 62_000_000 } })

  test('says offline that the street map is still to be downloaded', async () => {
    await openMap({ settings })

    expect(screen.getByText('The street map downloads when you’re online')).toBeOnTheScreen()
  })

  test('starts the download when the phone moves from cellular to Wi-Fi', async () => {
    const { device, fileStore } = await openMap({ settings }, { isOnline: true, isCellular: true })
    jest
      .spyOn(fileStore, 'download')
      .mockImplementation(
        ({ onProgress }) => new Promise(() => onProgress?.({ receivedBytes: 31_000_000, totalBytes: null }))
      )
    await screen.findByText(/Street map, 62 MB/)

    device.setState({ isCellular: false })
    await act(() => jest.advanceTimersByTimeAsync(30_000))

    expect(await screen.findByText('Downloading the street map · 50% of 62 MB')).toBeOnTheScreen()
  })

  test('does not ask again after Not now when a card opens and closes', async () => {
    await openMap({ settings }, { isOnline: true, isCellular: true })
    fireEvent.press(await screen.findByRole('button', { name: 'Not now' }))

    emitMapEvent('press', { kind: 'pin', id: SITE_ID })
    emitMapEvent('press', { kind: 'background' })

    expect(screen.queryByText(/Street map, 62 MB/)).toBeNull()
  })

  test('asks before downloading a large basemap on cellular', async () => {
    await openMap({ settings }, { isOnline: true, isCellular: true })

    expect(await screen.findByText(/Street map, 62 MB/)).toBeOnTheScreen()
  })
})
