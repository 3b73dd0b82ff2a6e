import { inspections } from '../../server/src/database/schema'
import { insertUser } from '../../server/test/factories'
import { eq } from '../../server/test/operators'
import { getInspectionCard, reassignInspection } from '../support/inspectionList'
import { expect, test, TEST_PASSWORD } from '../support/test'

const SITE_NAME = 'Alder Plating Works'

test("a reassigned inspection leaves the sender's list and joins the target's after both sync", async ({
  database,
  scenario,
  phone,
  openPhone
}) => {
  await database
    .update(inspections)
    .set({ status: 'in_progress', startedAt: new Date() })
    .where(eq(inspections.id, scenario.inspection.id))
  const target = await insertUser(database, scenario.agency, { displayName: 'Linh Tran', password: TEST_PASSWORD })
  const targetPhone = await openPhone()
  await targetPhone.signIn(target)
  await expect(targetPhone.page.getByText('No inspections assigned.')).toBeVisible()
  await phone.signIn(scenario.inspector)
  await phone.goOffline()

  await reassignInspection(phone.page, {
    siteName: SITE_NAME,
    inspectorName: 'Linh Tran',
    reason: 'Called to a spill on Canal St.'
  })
  await expect(getInspectionCard(phone.page, SITE_NAME)).toContainText('Reassignment pending')

  await phone.goOnline()
  await expect(phone.page.getByText('No inspections assigned.')).toBeVisible()

  await targetPhone.pullToSync()
  await expect(getInspectionCard(targetPhone.page, SITE_NAME)).toContainText('In progress')
  await getInspectionCard(targetPhone.page, SITE_NAME).click()
  await expect(targetPhone.page.getByText('Called to a spill on Canal St.')).toBeVisible()
})
