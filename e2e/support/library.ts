import type { Locator, Page } from '@playwright/test'

import { expect } from './test'

/** Scrolls the library a screen at a time, as a user does, until `row` has been rendered, then brings it into view. */
export async function scrollLibraryTo(page: Page, row: Locator): Promise<void> {
  await page.getByTestId('library-list').hover()
  await expect
    .poll(
      async () => {
        if ((await row.count()) === 0) await page.mouse.wheel(0, 500)

        return row.count()
      },
      { intervals: [50], timeout: 30_000 }
    )
    .toBe(1)
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }))
}

/** The row's distance from the top of the screen, once it has stopped moving. */
export async function getRowTop(row: Locator): Promise<number> {
  await row.hover()

  return Math.round((await row.boundingBox())?.y ?? Number.NaN)
}
