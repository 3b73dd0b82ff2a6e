import { insertUser } from '../../server/test/factories'
import { signInToBackOffice } from '../support/backOffice'
import { uploadImportFile, waitForImportStep } from '../support/importPage'
import { expect, test, TEST_PASSWORD } from '../support/test'

const CSV = `Permitted facilities
Trading as;Nr;Road
Café Niño;12;Mill St
;9;Cedar Ave`

test('an administrator maps the columns of a facility list, previews it and imports it', async ({
  page,
  database,
  scenario
}) => {
  const administrator = await insertUser(database, scenario.agency, { role: 'administrator', password: TEST_PASSWORD })
  await signInToBackOffice(page, administrator)

  await uploadImportFile(page, 'Sites', 'facilities.csv', CSV)
  await page.getByLabel('Site name').selectOption('Trading as')
  await page.getByLabel('Address', { exact: true }).selectOption('Nr')
  await page.getByLabel('Address, part 2').selectOption('Road')
  await page.getByRole('button', { name: 'Preview' }).click()

  await waitForImportStep(page, 'Preview')
  await expect(page.getByRole('row', { name: '4 Site name is missing.' })).toBeVisible()
  await page.getByRole('button', { name: 'Import 1 site' }).click()

  await waitForImportStep(page, 'Import finished')
  await page.getByRole('link', { name: 'View sites' }).click()
  await expect(page.getByRole('row', { name: 'Café Niño' })).toContainText('12 Mill St')
})
