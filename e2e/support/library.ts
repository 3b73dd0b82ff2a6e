import { expect, type Locator, type Page } from '@playwright/test'

/** Scrolls the library down a screen at a time until `row` is in the middle, and resolves to the row's top. */
export async function scrollLibraryTo(page: Page, row: Locator): Promise<number> {
  const list = page.getByTestId('library-list')
  await list.hover()
  await expect(async () => {
    if ((await row.count()) === 0) await page.mouse.wheel(0, 600)
    // The list recycles rows, so the element can become another item's while it is being scrolled to.
    await row.evaluateAll(elements => elements[0]?.scrollIntoView({ block: 'center' }))
    await expect(row).toBeInViewport({ ratio: 1, timeout: 100 })
  }).toPass({ intervals: [0], timeout: 45_000 })
  await row.hover()

  return getRowTop(row)
}

/** The row's distance from the top of the screen. */
export async function getRowTop(row: Locator): Promise<number> {
  return Math.round((await row.boundingBox())?.y ?? Number.NaN)
}
