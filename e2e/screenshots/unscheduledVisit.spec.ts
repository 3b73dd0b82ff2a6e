import { TEST_LOGINS } from '../../dev/seed/testLogins'
import { captureAppScreen } from '../support/captureScreen'
import { demoTest } from '../support/demoTest'
import { expect } from '../support/test'

demoTest('an unscheduled visit', async ({ phone }) => {
  const { page } = phone
  await phone.signIn(TEST_LOGINS.dana)
  await page.getByRole('button', { name: 'Unscheduled visit' }).click()
  await page.getByLabel('Search all sites').fill('foundry')
  await expect(page.getByText('Elsewhere in your agency')).toBeVisible()
  await captureAppScreen(page, 'site-search')

  await phone.goOffline()
  await page.getByLabel('Search all sites').fill('zeppelin')
  await captureAppScreen(page, 'site-search-offline-no-results')

  await page.getByLabel('Search all sites').fill('plating')
  await page.getByRole('button', { name: 'Alder Plating Works' }).click()
  await page.getByRole('button', { name: /unscheduled visit/i }).click()
  await captureAppScreen(page, 'unscheduled-visit')
})
