import path from 'node:path'

import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

import { REPOSITORY_ROOT } from '../../dev/scripts/paths'

type Viewport = { width: number; height: number }

const APP_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 820, height: 1180 }
]

const WEB_VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 390, height: 844 }
]

/** Saves the app's screen as `screenshots/app/NAME-WIDTH-SCHEME.png`, and fails on a serious axe violation. */
export function captureAppScreen(page: Page, name: string, waitUntilSettled?: () => Promise<void>): Promise<void> {
  return captureVariants(page, `app/${name}`, APP_VIEWPORTS, waitUntilSettled)
}

/** Saves a whole web page as `screenshots/web/NAME-WIDTH-SCHEME.png`, and fails on a serious axe violation. */
export function captureWebPage(page: Page, name: string): Promise<void> {
  return captureVariants(page, `web/${name}`, WEB_VIEWPORTS)
}

async function captureVariants(
  page: Page,
  name: string,
  viewports: Viewport[],
  waitUntilSettled?: () => Promise<void>
): Promise<void> {
  const originalViewport = page.viewportSize()

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    for (const viewport of viewports) {
      await page.setViewportSize(viewport)
      await waitUntilSettled?.()
      await saveStableScreenshot(
        page,
        path.join(REPOSITORY_ROOT, 'screenshots', `${name}-${viewport.width}-${colorScheme}.png`)
      )
    }
    expect.soft(await findSeriousViolations(page), `axe violations on ${name} (${colorScheme})`).toEqual([])
  }

  if (originalViewport) await page.setViewportSize(originalViewport)
}

const MAX_SCREENSHOT_ATTEMPT_COUNT = 8

/** Captures until two images in a row are equal, so that a sheet or a list has finished moving. */
async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previousImage: Buffer | undefined
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPT_COUNT; attempt++) {
    const image = await page.screenshot({ path: filePath, fullPage: true, animations: 'disabled' })
    if (previousImage?.equals(image)) return
    previousImage = image
  }
}

/** Describes each serious or critical axe violation as `rule: element`. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze()

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`))
}
