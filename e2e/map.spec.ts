import { sites } from '../server/src/database/schema'
import { insertInspection, insertSite } from '../server/test/factories'
import { insertAddressPoints, insertParcels } from '../server/test/geoFactories'
import { eq } from '../server/test/operators'
import { clickRenderedFeature, getMapCenter, getRenderedFeatures, MAP_LAYERS, moveMap, openMapTab } from './support/map'
import { expect, test } from './support/test'

test("a pin's card opens its inspection", async ({ phone, scenario }) => {
  await phone.signIn(scenario.inspector)
  await openMapTab(phone.page)

  await clickRenderedFeature(phone.page, MAP_LAYERS.pins, { id: scenario.site.id })
  await phone.page.getByRole('button', { name: 'Open inspection' }).click()

  await expect(phone.page).toHaveURL(`/inspections/${scenario.inspection.id}`)
})

test('tapping a cluster zooms in until its pins separate', async ({ database, phone, scenario }) => {
  const neighbor = await insertSite(database, scenario.agency, { name: 'Foundry Cleaners', lon: -121.499 })
  await insertInspection(database, scenario.agency, { ...scenario.references, siteId: neighbor.id })
  await phone.signIn(scenario.inspector)
  await openMapTab(phone.page)
  await moveMap(phone.page, { center: [-121.5, 38.5], zoom: 11 })

  await clickRenderedFeature(phone.page, MAP_LAYERS.clusters, { inspectionCount: 2 })

  await expect.poll(() => getRenderedFeatures(phone.page, MAP_LAYERS.pins)).toHaveLength(2)
})

test('a search with a typo centers the map on the address', async ({ database, phone, scenario }) => {
  await insertAddressPoints(database, scenario.agency, [{ address: '77 Market St', lon: -121.45, lat: 38.55 }])
  await phone.signIn(scenario.inspector)
  await openMapTab(phone.page)

  await phone.page.getByRole('searchbox', { name: 'Search an address' }).fill('77 Markte Street')
  await phone.page.getByRole('button', { name: '77 Market St' }).click()

  await expect.poll(() => getMapCenter(phone.page)).toEqual([expect.closeTo(-121.45, 4), expect.closeTo(38.55, 2)])
  await expect
    .poll(() => getRenderedFeatures(phone.page, MAP_LAYERS.addressPoints))
    .toMatchObject([{ properties: { number: '77' } }])
})

test('the map first opened offline, with no basemap, shows pins and cached parcels', async ({
  database,
  phone,
  scenario
}) => {
  const [parcel] = await insertParcels(database, scenario.agency, [
    { apn: '012-340-07', address: '418 Foundry St', lon: -121.4995 }
  ])
  await database.update(sites).set({ parcelId: parcel?.id }).where(eq(sites.id, scenario.site.id))
  await phone.signIn(scenario.inspector)
  await phone.goOffline()

  await openMapTab(phone.page)

  await expect.poll(() => getRenderedFeatures(phone.page, MAP_LAYERS.pins)).toHaveLength(1)
  await clickRenderedFeature(phone.page, MAP_LAYERS.parcels)
  await expect(phone.page.getByText('Parcel 012-340-07')).toBeVisible()
})
