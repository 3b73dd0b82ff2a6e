import { inspections } from '../server/src/database/schema'
import { insertSite } from '../server/test/factories'
import { eq } from '../server/test/operators'
import { getInspectionCard } from './support/inspectionList'
import { expect, test } from './support/test'

test('an inspector finds a site online, starts a complaint visit there offline, and syncs it', async ({
  database,
  scenario,
  phone
}) => {
  const { page } = phone
  const site = await insertSite(database, scenario.agency, {
    name: 'Canal Street Auto Body',
    businessName: null,
    cersId: null
  })
  await phone.signIn(scenario.inspector)

  await page.getByRole('button', { name: 'Unscheduled visit' }).click()
  await page.getByLabel('Search all sites').fill('canal')
  await page.getByRole('button', { name: 'Canal Street Auto Body' }).click()
  await page.getByRole('button', { name: /unscheduled visit/i }).click()
  await phone.goOffline()
  await page.getByRole('radio', { name: 'Complaint' }).click()
  await page.getByRole('button', { name: 'Start visit' }).click()
  await expect(page.getByRole('button', { name: 'Complete' })).toBeVisible()

  await phone.launch()
  const card = getInspectionCard(page, 'Canal Street Auto Body')
  await expect(card).toContainText('Hazardous waste · Complaint')
  await expect(card).toContainText('Pending')

  await phone.goOnline()
  await expect(card).not.toContainText('Pending')
  expect(await database.select().from(inspections).where(eq(inspections.siteId, site.id))).toMatchObject([
    { assignedUserId: scenario.inspector.id, purpose: 'complaint', status: 'in_progress' }
  ])
})
