import type { Page } from '@playwright/test'

const DEFAULT_FONT_SIZE = 16

/** Sets the browser's text size setting. Unlike a root font size in CSS, it also applies to media queries. */
export async function setWebFontScale(page: Page, fontScale: number): Promise<void> {
  const session = await page.context().newCDPSession(page)
  await session.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale } })
}

type Fiber = {
  return: Fiber | null
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null
}

/**
 * Scales the app's rendered text as the phone's text size setting does, which React Native Web does not implement.
 * Text that mounts later needs another call.
 */
export async function setAppFontScale(page: Page, fontScale: number): Promise<void> {
  await page.locator('[dir="auto"], [dir="auto"] span, input, textarea').evaluateAll((elements, scale) => {
    // React Native Web passes neither scaling prop to the DOM, so they are read from the element's React fiber.
    function getMaxScale(element: Element): number {
      let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1]
      for (; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier
      }

      return Infinity
    }

    // An animation overrides the inline style without changing it, and cancelling it restores the original size.
    const animationId = 'font-scale'
    for (const animation of document.getAnimations()) if (animation.id === animationId) animation.cancel()
    if (scale === 1) return

    const keyframes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      const factor = Math.min(scale, getMaxScale(element))

      return { fontSize: `calc(${fontSize} * ${factor})`, lineHeight: `calc(${lineHeight} * ${factor})` }
    })
    elements.forEach((element, index) => element.animate(keyframes[index]!, { id: animationId, fill: 'forwards' }))
  }, fontScale)
}
