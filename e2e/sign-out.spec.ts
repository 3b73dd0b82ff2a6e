import { getInspectionCard, startInspection } from './support/inspectionList'
import { expect, test } from './support/test'

const SITE_NAME = 'Alder Plating Works'

test('signing out with an unsynced change needs confirmation, and then deletes the change', async ({
  scenario,
  phone
}) => {
  const { page } = phone
  await phone.signIn(scenario.inspector)
  await phone.goOffline()
  await startInspection(page, SITE_NAME)
  await page.getByRole('tab', { name: /Sync/ }).click()

  await page.getByRole('button', { name: 'Sign out' }).click()
  await page
    .getByRole('dialog', { name: 'Discard 1 unsynced change?' })
    .getByRole('button', { name: 'Stay signed in' })
    .click()
  await expect(page.getByText('1 change waiting')).toBeVisible()

  await page.getByRole('button', { name: 'Sign out' }).click()
  await page.getByRole('button', { name: 'Discard and sign out' }).click()
  await expect(page.getByText('Connection needed for first sign-in.')).toBeVisible()

  await phone.goOnline()
  await phone.signIn(scenario.inspector)
  await expect(getInspectionCard(page, SITE_NAME).getByText('Assigned', { exact: true })).toBeVisible()
})
