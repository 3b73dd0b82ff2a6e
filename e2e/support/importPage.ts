import { expect, type Page } from '@playwright/test'

/** A preview or an import is a background job, which waits for a worker. */
const JOB_TIMEOUT_MS = 30_000

export async function uploadImportFile(
  page: Page,
  kindLabel: string,
  fileName: string,
  content: string
): Promise<void> {
  await page.goto('/admin/import')
  await page.getByRole('radio', { name: new RegExp(`^${kindLabel}`) }).check()
  await page
    .getByLabel('File', { exact: true })
    .setInputFiles({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from(content) })
  await page.getByRole('button', { name: 'Upload and preview' }).click()
}

export async function waitForImportStep(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible({ timeout: JOB_TIMEOUT_MS })
}
