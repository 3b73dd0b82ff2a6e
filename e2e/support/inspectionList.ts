import type { Locator, Page } from '@playwright/test'

export function getInspectionCard(page: Page, siteName: string): Locator {
  return page.getByTestId('inspection-card').filter({ hasText: siteName })
}

/** The site names of the rendered cards, from top to bottom. The list recycles its rows, so their DOM order differs. */
export function getListedSiteNames(page: Page): Promise<string[]> {
  return page
    .getByTestId('inspection-card')
    .getByTestId('site-name')
    .evaluateAll(elements =>
      elements
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map(element => element.textContent)
    )
}

/** Opens the inspection from the list and queues its reassignment. */
export async function reassignInspection(
  page: Page,
  options: { siteName: string; inspectorName: string; reason?: string }
): Promise<void> {
  await getInspectionCard(page, options.siteName).click()
  await page.getByRole('button', { name: 'Reassign' }).click()
  await page.getByRole('radio', { name: options.inspectorName }).click()
  await page.getByLabel('Reason').fill(options.reason ?? '')
  await page.getByRole('button', { name: `Reassign to ${options.inspectorName}` }).click()
  await page.getByRole('button', { name: 'Back' }).click()
}

/** Opens the inspection from the list, starts it and returns to the list. */
export async function startInspection(page: Page, siteName: string): Promise<void> {
  await getInspectionCard(page, siteName).click()
  await page.getByRole('button', { name: /^Start/ }).click()
  await page.getByRole('button', { name: 'Complete' }).waitFor()
  await page.getByRole('button', { name: 'Back' }).click()
}
