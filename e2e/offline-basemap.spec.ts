import { TEST_LOGINS } from '../dev/seed/testLogins'
import { demoTest } from './support/demoTest'
import { getRenderedFeatures, MAP_LAYERS, moveMap, openMapTab } from './support/map'
import { expect } from './support/test'

demoTest('the basemap downloads after sign-in and shows street names after a relaunch offline', async ({ phone }) => {
  await phone.signIn(TEST_LOGINS.dana)
  await openMapTab(phone.page)
  await expect(phone.page.getByText('Alder County GIS')).toBeVisible()

  await phone.goOffline()
  await phone.reload()
  await moveMap(phone.page, { center: [-121.7, 39.046], zoom: 16 })

  await expect.poll(() => getRenderedFeatures(phone.page, MAP_LAYERS.streetLabels)).not.toHaveLength(0)
})
