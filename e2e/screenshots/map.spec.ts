import { TEST_LOGINS } from '../../dev/seed/testLogins'
import { agencies } from '../../server/src/database/schema'
import { eq } from '../../server/test/operators'
import { captureAppScreen } from '../support/captureScreen'
import { demoTest } from '../support/demoTest'
import { clickRenderedFeature, getRenderedFeatures, MAP_LAYERS, openMapTab, waitForMapIdle } from '../support/map'
import { expect, test } from '../support/test'

demoTest('the map', async ({ phone }) => {
  demoTest.slow()
  const { page } = phone
  const searchBox = page.getByRole('searchbox', { name: 'Search an address' })
  async function captureMap(name: string) {
    await captureAppScreen(page, name, async () => {
      await waitForMapIdle(page)
      await expect(page.getByText('Loading parcels…')).toBeHidden()
      await waitForMapIdle(page)
    })
  }
  async function selectSite(name: string) {
    await searchBox.fill(name)
    await page.getByTestId('search-results').getByRole('button').first().click()
    await waitForMapIdle(page)
  }

  await phone.signIn(TEST_LOGINS.dana)
  await openMapTab(page)
  await expect(page.getByText('Alder County GIS')).toBeVisible()
  await captureMap('map')

  await selectSite('Alder Plating Works')
  await captureMap('map-pin')

  await selectSite('Corporation Yard')
  await captureMap('map-pin-several-inspections')

  await page.getByRole('button', { name: 'Close' }).click()
  await expect.poll(() => getRenderedFeatures(page, MAP_LAYERS.parcels)).not.toHaveLength(0)
  await page.getByTestId('map').click({ position: { x: 140, y: 310 } })
  await captureMap('map-parcel')

  await searchBox.fill('foundry')
  await expect(page.getByTestId('search-results').getByText('Alder Falls').first()).toBeVisible()
  await captureMap('map-search')

  await searchBox.fill('')
  await page.getByRole('button', { name: 'Map layers' }).click()
  await captureAppScreen(page, 'map-layers')
})

test('the map without a basemap', async ({ database, phone, scenario }) => {
  const { page } = phone
  const basemap = { basemapKey: 'basemaps/county.pmtiles', basemapByteCount: 62_000_000 }
  await database.update(agencies).set(basemap).where(eq(agencies.id, scenario.agency.id))
  await phone.setDevice({ isCellular: true })
  await phone.signIn(scenario.inspector)
  await openMapTab(page)
  await expect(page.getByText('Street map, 62 MB')).toBeVisible()
  await captureAppScreen(page, 'map-cellular', () => waitForMapIdle(page))

  await phone.goOffline()
  await clickRenderedFeature(page, MAP_LAYERS.pins)
  await captureAppScreen(page, 'map-offline', () => waitForMapIdle(page))

  await page.getByRole('searchbox', { name: 'Search an address' }).fill('zeppelin')
  await captureAppScreen(page, 'map-search-no-results')

  await phone.setDevice({ locationPermission: 'blocked' })
  await phone.reload()
  await page.getByRole('button', { name: 'My location' }).click()
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible()
  await captureAppScreen(page, 'map-location-denied')
})
