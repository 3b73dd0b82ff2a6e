import { readFile } from 'node:fs/promises'

import { insertUser } from '../../server/test/factories'
import { insertSubmittedScenario } from '../../server/test/submittedScenario'
import { openSection, signInToBackOffice } from '../support/backOffice'
import { findSeriousViolations } from '../support/accessibility'
import { expect, test, TEST_PASSWORD } from '../support/test'

test.describe('on a small phone without JavaScript', () => {
  test.use({ javaScriptEnabled: false, viewport: { width: 320, height: 568 } })

  test('a visitor finds a site by its address and reads its violation', async ({ database, page }) => {
    const { portalPath } = await insertSubmittedScenario(database)
    await page.goto(portalPath)

    await page.getByLabel('Name or address').fill('418 foundry')
    await page.getByRole('button', { name: 'Search' }).click()
    await page.getByRole('link', { name: 'Alder Plating Works' }).click()

    await expect(page.getByText('Waste containers kept closed')).toBeVisible()
  })

  test('an owner sends a statement without choosing a photo', async ({ database, page }) => {
    const { reportPath } = await insertSubmittedScenario(database)
    await page.goto(reportPath)

    await page.getByRole('link', { name: 'Send proof of correction' }).click()
    await page.getByLabel('What did you do').fill('Both drums are closed.')
    await page.getByRole('button', { name: 'Send proof' }).click()

    await expect(page.getByRole('status')).toContainText('It is waiting for review.')
  })
})

test('the pages without sign-in have no serious accessibility violation', async ({ database, page }) => {
  const { portalPath, portalSitePath, proofPath, reportPath } = await insertSubmittedScenario(database)

  for (const path of [portalPath, portalSitePath, reportPath, `${reportPath}/print`, proofPath]) {
    await page.goto(path)
    expect(await findSeriousViolations(page), path).toEqual([])
  }
})

test('an administrator downloads a spreadsheet of a date range', async ({ database, page }) => {
  const { agency } = await insertSubmittedScenario(database)
  await signInToBackOffice(page, await insertUser(database, agency, { role: 'administrator', password: TEST_PASSWORD }))
  await openSection(page, 'Export')

  await page.getByRole('radio', { name: 'Spreadsheet' }).check()
  await page.getByLabel('First day').fill('2027-01-01')
  await page.getByLabel('Last day').fill('2027-01-31')
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export' }).click()
  ])

  expect(await readFile(await download.path(), 'utf8')).toContain('HW-112,Waste containers kept closed,Major,Out')
})
