import { addDays } from '../../packages/core/src'
import { insertInspection, insertSite, insertUser } from '../../server/test/factories'
import { getListedSiteNames } from '../support/inspectionList'
import { getRenderedFeatures, MAP_LAYERS } from '../support/map'
import { expect, test, TEST_PASSWORD } from '../support/test'

const WORKLOAD = [
  { name: 'Alder Bakery', status: 'assigned', dayOffset: 6 },
  { name: 'Bridge Street Gas', status: 'in_progress', dayOffset: 0 },
  { name: 'Cedar Pool', status: 'assigned', dayOffset: 0 },
  { name: 'Depot Diner', status: 'completed', dayOffset: -1 },
  { name: 'Elm Cleaners', status: 'in_progress', dayOffset: 2 },
  { name: 'Foundry Metals', status: 'assigned', dayOffset: -3 },
  { name: 'Grove Market', status: 'completed', dayOffset: 0 },
  { name: 'Harbor Fuel', status: 'assigned', dayOffset: 2 },
  { name: 'Iris Cafe', status: 'in_progress', dayOffset: -2 },
  { name: 'Juniper Noodles', status: 'in_progress', dayOffset: 4 }
] as const

const ASSIGNED_BY_DATE = ['Foundry Metals', 'Cedar Pool', 'Harbor Fuel', 'Alder Bakery']

test('the list order and the map pins follow one sort and filter, also after a relaunch', async ({
  database,
  scenario,
  phone
}) => {
  const { page } = phone
  const { agency, inspection, inspectionType } = scenario
  const inspector = await insertUser(database, agency, { password: TEST_PASSWORD })
  const siteNamesById = new Map<unknown, string>()
  for (const [index, { name, status, dayOffset }] of WORKLOAD.entries()) {
    const site = await insertSite(database, agency, {
      name,
      cersId: null,
      lat: 39.04 + index * 0.002,
      lon: -121.7 + (index % 3) * 0.004
    })
    const scheduledDate = addDays(inspection.scheduledDate, dayOffset)
    await insertInspection(database, agency, {
      siteId: site.id,
      typeId: inspectionType.id,
      assignedUserId: inspector.id,
      status,
      scheduledDate
    })
    siteNamesById.set(site.id, name)
  }
  await phone.signIn(inspector)

  await page.getByRole('button', { name: 'Sort by Date' }).click()
  await page.getByRole('radio', { name: 'Site name' }).click()
  await page.getByRole('button', { name: 'Filters' }).click()
  await expect(page.getByRole('button', { name: 'Show 10 inspections' })).toBeVisible()
  await page.getByRole('checkbox', { name: 'Assigned' }).click()
  await page.getByRole('button', { name: 'Show 4 inspections' }).click()
  await expect
    .poll(() => getListedSiteNames(page))
    .toEqual(['Alder Bakery', 'Cedar Pool', 'Foundry Metals', 'Harbor Fuel'])

  await page.getByRole('button', { name: 'Sort by Site name' }).click()
  await page.getByRole('radio', { name: 'Date' }).click()
  await expect.poll(() => getListedSiteNames(page)).toEqual(ASSIGNED_BY_DATE)

  await phone.reload()
  await expect.poll(() => getListedSiteNames(page)).toEqual(ASSIGNED_BY_DATE)

  await page.getByRole('tab', { name: 'Map' }).click()
  await expect
    .poll(
      async () =>
        new Set((await getRenderedFeatures(page, MAP_LAYERS.pins)).map(pin => siteNamesById.get(pin.properties.id)))
    )
    .toEqual(new Set(ASSIGNED_BY_DATE))
})
