import { insertUser } from '../../server/test/factories'
import { openSection, signInToBackOffice } from '../support/backOffice'
import { findSeriousViolations } from '../support/accessibility'
import { expect, test, TEST_PASSWORD } from '../support/test'

test.beforeEach(async ({ database, page, scenario }) => {
  await signInToBackOffice(
    page,
    await insertUser(database, scenario.agency, {
      role: 'administrator',
      displayName: 'Glen Whitaker',
      password: TEST_PASSWORD
    })
  )
})

test('cancelling an inspection takes effect only after the confirmation', async ({ page }) => {
  await page.getByRole('link', { name: 'Alder Plating Works' }).click()
  await page.getByRole('button', { name: 'Cancel inspection' }).click()
  await page.getByRole('button', { name: 'Go back' }).click()
  await expect(page.getByText('Assigned', { exact: true })).toBeVisible()

  await page.getByRole('button', { name: 'Cancel inspection' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel inspection' }).click()
  await expect(page.getByText('Cancelled the inspection')).toBeVisible()
})

test('searching for a site keeps the other fields of the form', async ({ page }) => {
  await page.getByRole('link', { name: 'New inspection' }).click()
  await page.getByLabel('Date').fill('2040-01-05')
  await page.getByLabel('Find a site').fill('bakery')
  await page.getByLabel('Find a site').press('Enter')

  await expect(page.getByText('No active site matches.')).toBeVisible()
  await expect(page.getByLabel('Date')).toHaveValue('2040-01-05')
})

test('a formula is previewed and then saved', async ({ page }) => {
  await page.goto('/admin/fields/new')
  await page.getByLabel('Label').fill('Score')
  await page.getByLabel('Key').fill('score')
  await page.getByLabel('Type', { exact: true }).selectOption('Formula')
  await page.getByRole('textbox', { name: 'Formula' }).fill('100 − POINTS()')
  await page.getByRole('button', { name: 'Check and preview' }).click()
  await expect(page.getByRole('row', { name: 'One major violation' })).toContainText('96')

  await page.getByRole('button', { name: 'Save field' }).click()
  await expect(page.getByRole('status')).toHaveText('Saved Score.')
})

test('the navigation opens from a menu at phone width', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await page.getByRole('button', { name: 'Menu' }).click()
  await openSection(page, 'Agency settings')

  await expect(page.getByRole('heading', { name: 'Agency settings' })).toBeVisible()
})

test('the overview has no serious accessibility violation', async ({ page }) => {
  expect(await findSeriousViolations(page)).toEqual([])
})
