import { users } from '../../server/src/database/schema'
import { insertUser } from '../../server/test/factories'
import { eq } from '../../server/test/operators'
import { getInspectionCard, reassignInspection } from '../support/inspectionList'
import { expect, test } from '../support/test'

const SITE_NAME = 'Alder Plating Works'

test('a reassignment to an inactive inspector is undone, with a message that stays until dismissed', async ({
  database,
  scenario,
  phone
}) => {
  const { page } = phone
  const target = await insertUser(database, scenario.agency, { displayName: 'Linh Tran' })
  await phone.signIn(scenario.inspector)
  await phone.goOffline()
  await database.update(users).set({ active: false }).where(eq(users.id, target.id))

  await reassignInspection(page, { siteName: SITE_NAME, inspectorName: 'Linh Tran' })
  await expect(getInspectionCard(page, SITE_NAME)).toContainText('Reassignment pending')
  await phone.goOnline()

  const message = page.getByRole('alert').filter({ hasText: 'Alder Plating Works wasn’t reassigned to Linh Tran' })
  await expect(message).toContainText('That inspector is no longer active in your agency.')
  await expect(getInspectionCard(page, SITE_NAME).getByText('Assigned', { exact: true })).toBeVisible()

  await phone.reload()
  await message.getByRole('button', { name: 'Dismiss' }).click()
  await expect(message).toBeHidden()
})
