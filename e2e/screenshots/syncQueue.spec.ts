import { appSessions, inspections } from '../../server/src/database/schema'
import { insertInspection, insertSite, insertUser } from '../../server/test/factories'
import { eq } from '../../server/test/operators'
import { captureAppScreen } from '../support/captureScreen'
import { addNote, openInspection } from '../support/inspectionDetail'
import { getInspectionCard, startInspection } from '../support/inspectionList'
import { expect, test } from '../support/test'

test('the Sync Queue', async ({ backend, database, scenario, phone }) => {
  const { page } = phone
  const { agency, inspector, references } = scenario
  const site = await insertSite(database, agency, { name: 'Northgate Fuel', address: '2200 Levee Rd', cersId: null })
  const cancelled = await insertInspection(database, agency, { ...references, siteId: site.id })
  await phone.signIn(inspector)
  await phone.goOffline()
  await openInspection(page, 'Northgate Fuel', 'Notes & Photos')
  await addNote(page, 'The spill bucket at the diesel fill port holds an inch of water.')
  await page.getByRole('button', { name: 'Back' }).click()
  await database.update(inspections).set({ cancelledAt: new Date() }).where(eq(inspections.id, cancelled.id))
  await phone.goOnline()
  await expect(getInspectionCard(page, 'Northgate Fuel')).toContainText('Not synced')

  await page.route(`${backend.serverUrl}/outbox`, route => route.abort())
  await startInspection(page, 'Alder Plating Works')
  await page.getByRole('tab', { name: /Sync/ }).click()
  await expect(page.getByText(/Next try at/)).toBeVisible()
  await captureAppScreen(page, 'sync')

  await page.getByRole('button', { name: 'Note · Northgate Fuel' }).click()
  await captureAppScreen(page, 'sync-change')
  await page.getByRole('button', { name: 'Close' }).click()

  await page.getByRole('button', { name: 'Discard', exact: true }).click()
  await expect(page.getByRole('button', { name: 'Keep' })).toBeVisible()
  await captureAppScreen(page, 'sync-discard')
  await page.getByRole('button', { name: 'Keep' }).click()

  await page.getByRole('button', { name: 'Sign out' }).click()
  await captureAppScreen(page, 'sync-sign-out')
})

test('reassignment', async ({ database, scenario, phone }) => {
  const { page } = phone
  const { agency, inspection, inspector } = scenario
  await insertUser(database, agency, { displayName: 'Linh Tran' })
  await insertUser(database, agency, { displayName: 'Mateo Ruiz' })
  await insertUser(database, agency, { displayName: 'Priya Shah', role: 'supervisor' })
  await phone.signIn(inspector)
  await phone.goOffline()
  await getInspectionCard(page, 'Alder Plating Works').click()
  await page.getByRole('button', { name: 'Reassign' }).click()
  await page.getByRole('radio', { name: 'Linh Tran' }).click()
  await page.getByLabel('Reason').fill('Called to a spill on Canal St.')
  await captureAppScreen(page, 'reassign')

  await page.getByRole('button', { name: 'Reassign to Linh Tran' }).click()
  await page.getByRole('button', { name: 'Back' }).click()
  await captureAppScreen(page, 'list-reassignment-pending')

  await database.update(inspections).set({ cancelledAt: new Date() }).where(eq(inspections.id, inspection.id))
  await phone.goOnline()
  await expect(page.getByText('No inspections assigned.')).toBeVisible()
  await database.delete(appSessions).where(eq(appSessions.userId, inspector.id))
  await phone.pullToSync()
  await expect(page.getByText('Session expired.')).toBeVisible()
  await captureAppScreen(page, 'list-message-and-expired-session')
})
