import { insertSite } from '../../server/test/factories'
import { insertParcels } from '../../server/test/geoFactories'
import { clickRenderedFeature, MAP_LAYERS, openMapTab } from '../support/map'
import { expect, test } from '../support/test'

test('tapping a parcel online shows its number, address and linked site', async ({ database, phone, scenario }) => {
  const [parcel] = await insertParcels(database, scenario.agency, [
    { apn: '012-340-08', address: '432 Foundry St', lon: -121.4995 },
    { apn: '012-340-09', address: '446 Foundry St', lon: -121.499 }
  ])
  await insertSite(database, scenario.agency, { name: 'Foundry Cleaners', parcelId: parcel?.id })
  await phone.signIn(scenario.inspector)
  await openMapTab(phone.page)

  await clickRenderedFeature(phone.page, MAP_LAYERS.parcels, { apn: '012-340-08' })

  const card = phone.page.getByTestId('map-card')
  await expect(card.getByText('Parcel 012-340-08')).toBeVisible()
  await expect(card.getByText('432 Foundry St')).toBeVisible()
  await expect(card.getByRole('button', { name: 'Foundry Cleaners' })).toBeVisible()
})
