import { openInspection } from '../support/inspectionDetail'
import { expect, test } from '../support/test'

test('Overview shows the site, its business name, its address and its CERS ID', async ({ scenario, phone }) => {
  const { page } = phone
  await phone.signIn(scenario.inspector)

  await openInspection(page, 'Alder Plating Works')

  const site = page.getByTestId('site-link')
  await expect(site.getByText('Alder Plating Works')).toBeVisible()
  await expect(site.getByText('Alder Metal Finishing LLC')).toBeVisible()
  await expect(site.getByText('418 Foundry St, Alder Falls')).toBeVisible()
  await expect(page.getByText('10482213')).toBeVisible()
})
