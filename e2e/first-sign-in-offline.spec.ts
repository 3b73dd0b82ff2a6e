import { getInspectionCard } from './support/inspectionList'
import { expect, test } from './support/test'

test('a first sign-in waits for a connection, and later launches do not', async ({ scenario, phone }) => {
  const { page } = phone
  await phone.goOffline()
  await phone.reload()
  await expect(page.getByText('Connection needed for first sign-in.')).toBeVisible()

  await phone.goOnline()
  await expect(page.getByText('Connection needed for first sign-in.')).toBeHidden()
  await phone.signIn(scenario.inspector)

  await phone.goOffline()
  await phone.reload()
  await expect(getInspectionCard(page, 'Alder Plating Works')).toBeVisible()
  await expect(page.getByText(/^Offline\. Last synced/)).toBeVisible()
})
