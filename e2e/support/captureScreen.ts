import path from 'node:path'

import { expect, type Page, type ViewportSize } from '@playwright/test'

import { REPOSITORY_ROOT } from '../../dev/scripts/paths'
import { findControlDefects, findSeriousViolations } from './accessibility'
import { setAppFontScale, setWebFontScale } from './fontScale'

const PHONE = { width: 390, height: 844 }
const SMALL_PHONE = { width: 320, height: 568 }
/** Shows the content that large text pushes off the phone's screen. */
const TALL_PHONE = { width: 390, height: 1800 }
const TABLET = { width: 820, height: 1180 }
const DESKTOP = { width: 1280, height: 800 }

const LARGE_FONT_SCALE = 2

/** Below this height a page only repeats its rows. */
const MAX_WEB_CAPTURE_HEIGHT = 3000

/**
 * Saves the app's screen as `screenshots/app/NAME-WIDTH-VARIANT.png`: light and dark at three widths, and with 200%
 * text. Fails on a serious axe violation, and on a control without a role, a label or the minimum touch target.
 */
export async function captureAppScreen(page: Page, name: string, prepare?: () => Promise<void>): Promise<void> {
  async function saveVariant(variant: string): Promise<void> {
    await prepare?.()
    await waitForStableDom(page)
    await page.screenshot({ path: getScreenshotPath(page, `app/${name}`, variant) })
  }

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    for (const viewport of [TABLET, SMALL_PHONE, PHONE]) {
      await page.setViewportSize(viewport)
      await saveVariant(colorScheme)
      expect.soft(await findControlDefects(page), `controls of ${name} at ${viewport.width} pt`).toEqual([])
    }
    await expectNoViolations(page, name, colorScheme)
  }

  await setAppFontScale(page, LARGE_FONT_SCALE)
  await saveVariant('large-text')
  await page.setViewportSize(TALL_PHONE)
  await waitForStableDom(page)
  await setAppFontScale(page, LARGE_FONT_SCALE)
  await saveVariant('large-text-tall')

  await setAppFontScale(page, 1)
  await page.setViewportSize(PHONE)
  await waitForStableDom(page)
}

/**
 * Saves a web page as `screenshots/web/NAME-WIDTH-VARIANT.png`: light and dark at two widths, and with 200%
 * text. Fails on a serious axe violation, and on a page that is wider than its window.
 */
export async function captureWebPage(page: Page, name: string): Promise<void> {
  async function saveVariant(viewport: ViewportSize, variant: string): Promise<void> {
    await page.setViewportSize(viewport)
    const { width, height } = await page
      .locator('html')
      .evaluate(root => ({ width: root.scrollWidth, height: root.scrollHeight }))
    expect.soft(width, `width of ${name} (${variant})`).toBeLessThanOrEqual(viewport.width)

    // The window grows to the page, because the `fullPage` option resets the browser's text size.
    await page.setViewportSize({ width: viewport.width, height: Math.min(height, MAX_WEB_CAPTURE_HEIGHT) })
    await page.screenshot({ path: getScreenshotPath(page, `web/${name}`, variant) })
  }

  await page.waitForLoadState()
  await setWebFontScale(page, LARGE_FONT_SCALE)
  await saveVariant(PHONE, 'large-text')
  await setWebFontScale(page, 1)

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await saveVariant(PHONE, colorScheme)
    await saveVariant(DESKTOP, colorScheme)
    await expectNoViolations(page, name, colorScheme)
  }
}

function getScreenshotPath(page: Page, name: string, variant: string): string {
  return path.join(REPOSITORY_ROOT, 'screenshots', `${name}-${page.viewportSize()?.width}-${variant}.png`)
}

/** The two schemes differ only in color, so the dark one runs only the color rules. */
async function expectNoViolations(page: Page, name: string, colorScheme: 'dark' | 'light'): Promise<void> {
  const ruleIds = colorScheme === 'dark' ? ['color-contrast', 'link-in-text-block'] : undefined
  expect.soft(await findSeriousViolations(page, ruleIds), `axe violations on ${name} (${colorScheme})`).toEqual([])
}

const STABLE_FRAME_COUNT = 6

/** Resolves when the DOM is unchanged for several frames, so that a sheet or a list has finished moving. */
async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async stableFrameCount => {
    let remainingFrameCount = stableFrameCount
    const observer = new MutationObserver(() => (remainingFrameCount = stableFrameCount))
    observer.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true })
    while (remainingFrameCount-- > 0) await new Promise(requestAnimationFrame)
    observer.disconnect()
  }, STABLE_FRAME_COUNT)
}
