import { insertSite, insertUser } from '../../server/test/factories'
import { scheduleSite, signInToBackOffice } from '../support/backOffice'
import { countMappedInspections, openMapTab } from '../support/map'
import { expect, test, TEST_PASSWORD } from '../support/test'

test('a scheduled assignment appears in the list and on the map after a pull to sync', async ({
  database,
  page,
  phone,
  scenario
}) => {
  const { agency, inspector } = scenario
  await insertSite(database, agency, { name: 'Northgate Fuel', address: '2200 Levee Rd', lat: 38.503, lon: -121.497 })
  await phone.signIn(inspector)
  await expect(phone.page.getByText('Alder Plating Works')).toBeVisible()
  await expect(phone.page.getByText('Northgate Fuel')).toBeHidden()

  await signInToBackOffice(
    page,
    await insertUser(database, agency, { role: 'administrator', displayName: 'Glen Whitaker', password: TEST_PASSWORD })
  )
  await scheduleSite(page, { site: 'Northgate Fuel', type: 'Hazardous waste', inspector: 'Dana Okafor' })
  await phone.pullToSync()

  await expect(phone.page.getByText('Northgate Fuel')).toBeVisible()
  await openMapTab(phone.page)
  await expect.poll(() => countMappedInspections(phone.page)).toBe(2)
})
