import { expect, type Page } from '@playwright/test'

import { type Credentials, TEST_PASSWORD } from './Phone'

export async function signInToBackOffice(page: Page, { email, password = TEST_PASSWORD }: Credentials): Promise<void> {
  await page.goto('/admin')
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password').fill(password)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible()
}

export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation', { name: 'Back office' }).getByRole('link', { name, exact: true }).click()
}

/** Creates a schedule that is due today, then runs it. */
export async function scheduleSite(
  page: Page,
  names: { site: string; type: string; inspector: string }
): Promise<void> {
  await openSection(page, 'Schedules')
  await page.getByRole('link', { name: 'New schedule' }).click()
  await page.getByLabel('Find a site').fill(names.site)
  await page.getByRole('button', { name: 'Search' }).click()
  await page.getByRole('checkbox', { name: names.site }).check()
  await page.getByLabel('Inspection type').selectOption(names.type)
  await page.getByLabel('Inspector').selectOption(names.inspector)
  await page.getByRole('button', { name: 'Create schedule' }).click()
  await expect(page.getByRole('status')).toHaveText('Created 1 schedule.')

  await page.getByRole('button', { name: 'Run schedule now' }).click()
  // The daily job may have assigned it a moment earlier.
  await expect(page.getByRole('status')).toHaveText(/Assigned 1 inspection|already assigned/)
}
