import { AxeBuilder } from '@axe-core/playwright'
import { MIN_TOUCH_TARGET } from '@placard/core'
import type { Page } from '@playwright/test'

/** Describes each serious or critical axe violation as `rule: element`. Without `ruleIds`, every rule runs. */
export async function findSeriousViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // The builder evaluates axe's source on every call, unless it is given a substitute.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? '/* axe is already loaded */' : undefined
  // Legacy mode analyzes in the page itself instead of opening a second one. It only skips cross-origin frames.
  const builder = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] })
  const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze()

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`))
}

/** Describes each visible control of the app that lacks a role, a label or the minimum touch target. */
export function findControlDefects(page: Page): Promise<string[]> {
  // React Native Web gives every enabled Pressable a tab index. The map's canvas and focus traps are its own.
  const controls = page.locator('button, input, textarea, [tabindex="0"]:not(canvas, [role="none"])')

  return controls.filter({ visible: true }).evaluateAll(
    (elements, minSize) =>
      elements.flatMap(element => {
        const label = element.ariaLabel || element.textContent.trim()
        const { width, height } = element.getBoundingClientRect()
        const defects = [
          !element.matches('button, input, textarea, [role]') && 'no role',
          !label && 'no label',
          Math.round(Math.min(width, height)) < minSize && `target of ${width} × ${height}`
        ]

        return defects.filter(Boolean).map(defect => `${defect}: ${label || element.outerHTML.slice(0, 200)}`)
      }),
    MIN_TOUCH_TARGET
  )
}
