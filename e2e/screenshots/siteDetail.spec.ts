import { TEST_LOGINS } from '../../dev/seed/testLogins'
import { captureAppScreen } from '../support/captureScreen'
import { demoTest } from '../support/demoTest'
import { openInspection } from '../support/inspectionDetail'
import { waitForMapIdle } from '../support/map'
import { expect } from '../support/test'

demoTest('site detail', async ({ phone }) => {
  const { page } = phone
  await phone.signIn(TEST_LOGINS.dana)
  await openInspection(page, 'Alder Plating Works')
  await expect(page.getByText('Alder County GIS')).toBeVisible()
  await page.getByTestId('site-link').click()
  await expect(page.getByText('Site details')).toBeVisible()
  await captureAppScreen(page, 'site', () => waitForMapIdle(page, 'static-map'))

  const pastInspection = page.getByRole('button', { name: /violation.*Score/s })
  await captureAppScreen(page, 'site-history', () => pastInspection.last().scrollIntoViewIfNeeded())

  await pastInspection.first().click()
  await expect(page.getByText('Past inspection')).toBeVisible()
  await captureAppScreen(page, 'past-inspection')

  await phone.goOffline()
  await phone.launch('/sites/00000000-0000-4000-8000-000000000000')
  await expect(page.getByText('This site isn’t on your phone')).toBeVisible()
  await captureAppScreen(page, 'site-offline')
})
