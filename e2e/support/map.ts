import { expect, type Locator, type Page } from '@playwright/test'
import type { Map as MapLibreMap } from 'maplibre-gl'

type MapContainer = HTMLElement & { maplibreMap?: MapLibreMap }

/** `x` and `y` locate the middle of the feature, relative to the map's top left corner. */
export type RenderedFeature = { properties: Record<string, unknown>; x: number; y: number }

export const MAP_LAYERS = {
  pins: 'pins-circle',
  clusters: 'pins-cluster',
  parcels: 'parcels-fill',
  addressPoints: 'addressPoints-dot',
  streetLabels: 'roads_labels_minor'
} as const

function getMap(page: Page): Locator {
  return page.getByTestId('map')
}

/** Waits until the map has stopped moving and has drawn all its data. A site's small map is the `static-map`. */
export async function waitForMapIdle(page: Page, testId: 'map' | 'static-map' = 'map'): Promise<void> {
  await expect
    .poll(
      () =>
        page
          .getByTestId(testId)
          .last()
          .evaluate(({ maplibreMap: map }: MapContainer) => map?.loaded() && !map.isMoving()),
      {
        timeout: 20_000
      }
    )
    .toBe(true)
}

/** The features that a layer has drawn on screen. Data can arrive later, so assert on it with `expect.poll`. */
export async function getRenderedFeatures(page: Page, layerId: string): Promise<RenderedFeature[]> {
  await waitForMapIdle(page)

  return getMap(page).evaluate(({ maplibreMap: map }: MapContainer, id) => {
    if (!map?.getLayer(id)) {
      return []
    }

    return map.queryRenderedFeatures({ layers: [id] }).map(({ properties, geometry }) => {
      const numbers = 'coordinates' in geometry ? [geometry.coordinates].flat(4) : []
      const getMiddle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2
      const { x, y } = map.project([
        getMiddle(numbers.filter((_value, index) => index % 2 === 0)),
        getMiddle(numbers.filter((_value, index) => index % 2 === 1))
      ])

      return { properties, x, y }
    })
  }, layerId)
}

/** The number of inspections on screen, in pins and clusters together. */
export async function countMappedInspections(page: Page): Promise<number> {
  const pins = await getRenderedFeatures(page, MAP_LAYERS.pins)
  const clusters = await getRenderedFeatures(page, MAP_LAYERS.clusters)

  return [...pins, ...clusters].reduce((count, { properties }) => count + Number(properties.inspectionCount), 0)
}

/** Waits for a feature with these properties, then clicks the canvas where it is drawn. */
export async function clickRenderedFeature(
  page: Page,
  layerId: string,
  properties: Record<string, unknown> = {}
): Promise<void> {
  await expect(async () => {
    const features = await getRenderedFeatures(page, layerId)
    const feature = features.find(candidate =>
      Object.entries(properties).every(([name, value]) => candidate.properties[name] === value)
    )
    if (!feature) {
      throw new Error(`Layer ${layerId} has no rendered feature with properties ${JSON.stringify(properties)}`)
    }
    await getMap(page).click({ position: { x: feature.x, y: feature.y }, timeout: 5000 })
  }).toPass({ timeout: 20_000 })
}

export async function moveMap(page: Page, view: { center: [number, number]; zoom: number }): Promise<void> {
  await waitForMapIdle(page)
  await getMap(page).evaluate(({ maplibreMap: map }: MapContainer, options) => void map?.jumpTo(options), view)
}

export async function getMapCenter(page: Page): Promise<number[] | undefined> {
  await waitForMapIdle(page)

  return getMap(page).evaluate(({ maplibreMap: map }: MapContainer) => map?.getCenter().toArray())
}

export async function openMapTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Map' }).click()
  await waitForMapIdle(page)
}
