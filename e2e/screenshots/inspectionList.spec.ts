import { TEST_LOGINS } from '../../dev/seed/testLogins'
import { insertUser } from '../../server/test/factories'
import { captureAppScreen } from '../support/captureScreen'
import { demoTest } from '../support/demoTest'
import { getInspectionCard } from '../support/inspectionList'
import { expect, test, TEST_PASSWORD } from '../support/test'

demoTest("an inspector's list", async ({ phone }) => {
  const { page } = phone
  await phone.signIn(TEST_LOGINS.dana)
  await expect(getInspectionCard(page, 'Northgate Fuel')).toBeVisible()
  await captureAppScreen(page, 'list')

  await phone.goOffline()
  await page.getByRole('button', { name: 'Filters' }).click()
  await page.getByRole('radio', { name: 'This week' }).click()
  await captureAppScreen(page, 'list-filters')
  await page.getByRole('button', { name: /^Show/ }).click()
  await captureAppScreen(page, 'list-offline')

  await page.getByRole('button', { name: 'Remove filter This week' }).click()
  await page.getByLabel('Search site, address or CERS ID').fill('zeppelin')
  await captureAppScreen(page, 'list-no-results')

  await phone.setDevice({ locationPermission: 'blocked' })
  await phone.reload()
  await page.getByRole('button', { name: 'Sort by Date' }).click()
  await captureAppScreen(page, 'list-sort-without-location')
})

demoTest("a supervisor's list", async ({ phone }) => {
  const { page } = phone
  await phone.signIn(TEST_LOGINS.priya)
  await page.getByLabel('Search site, address or CERS ID').fill('school')
  await expect(page.getByTestId('inspection-card').filter({ visible: true })).toHaveCount(1)
  await captureAppScreen(page, 'list-supervisor')

  await page.getByRole('button', { name: 'Filters' }).click()
  await page.getByRole('radio', { name: 'Choose dates' }).click()
  await captureAppScreen(page, 'list-filters-supervisor')
})

test('an empty list', async ({ database, scenario, phone }) => {
  await phone.signIn(await insertUser(database, scenario.agency, { password: TEST_PASSWORD }))
  await captureAppScreen(phone.page, 'list-empty')

  await phone.page.getByRole('tab', { name: 'Sync' }).click()
  await captureAppScreen(phone.page, 'sync-empty')
})
