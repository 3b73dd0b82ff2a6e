import { appSessions, inspections } from '../server/src/database/schema'
import { eq } from '../server/test/operators'
import { getInspectionCard, startInspection } from './support/inspectionList'
import { expect, test } from './support/test'

const SITE_NAME = 'Alder Plating Works'

test('work continues after the session expires, and uploads after the next sign-in', async ({
  database,
  scenario,
  phone
}) => {
  const { page } = phone
  const readStatuses = () =>
    database.select({ status: inspections.status }).from(inspections).where(eq(inspections.id, scenario.inspection.id))
  await phone.signIn(scenario.inspector)
  await database.delete(appSessions).where(eq(appSessions.userId, scenario.inspector.id))
  await phone.pullToSync()
  await expect(page.getByText('Session expired.')).toBeVisible()

  await startInspection(page, SITE_NAME)
  await phone.reload()
  await expect(getInspectionCard(page, SITE_NAME)).toContainText('Pending')
  expect(await readStatuses()).toEqual([{ status: 'assigned' }])

  await phone.submitSignInPage(scenario.inspector)

  await expect(page.getByText('Session expired.')).toBeHidden()
  await expect(getInspectionCard(page, SITE_NAME)).not.toContainText('Pending')
  expect(await readStatuses()).toEqual([{ status: 'in_progress' }])
})
