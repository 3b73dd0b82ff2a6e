import { expect, type Locator, type Page } from '@playwright/test'

import { getInspectionCard } from './inspectionList'

type TabName = 'Overview' | 'Violations' | 'Notes & Photos' | 'Fields'

/** Opens an inspection from the list. */
export async function openInspection(page: Page, siteName: string, tabName: TabName = 'Overview'): Promise<void> {
  await getInspectionCard(page, siteName).first().click()
  await openTab(page, tabName)
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).click()
}

/** Screens lower in the stack stay in the document, and roles match only the visible one. */
export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true })
}

export function getLibraryRow(page: Page, code: string): Locator {
  return page.getByTestId(/library-row/).filter({ has: getButton(page, `Edit ${code}`) })
}

/** Records the library item with its defaults, from the Violations tab. */
export async function addViolation(page: Page, code: string): Promise<void> {
  await getButton(page, 'Add violation').click()
  await getLibraryRow(page, code).getByRole('button').first().click()
  await getButton(page, 'Save violation').click()
  await expect(page.getByRole('tab', { name: 'Violations' })).toBeVisible()
}

/** From the Notes & Photos tab. */
export async function addNote(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Add a note' }).fill(text)
  await getButton(page, 'Save note').click()
  await expect(page.getByTestId('note-card').filter({ hasText: text })).toBeVisible()
}

/** From the review screen. */
export async function signReport(page: Page, name: string, title: string): Promise<void> {
  await getButton(page, 'Sign').click()
  await page.getByRole('textbox', { name: 'Name' }).fill(name)
  await page.getByRole('textbox', { name: 'Title' }).fill(title)
  await drawSignature(page)
  await getButton(page, 'Save signature').click()
  await expect(page.getByText(`Signed by ${name}`)).toBeVisible()
}

export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByTestId('signature-pad')
  await pad.hover({ position: { x: 40, y: 70 } })
  const box = await pad.boundingBox()
  if (!box) throw new Error('The signature pad has no bounding box')

  await page.mouse.down()
  for (let step = 1; step <= 48; step++) {
    const angle = step * 0.6
    await page.mouse.move(
      box.x + 40 + step * 4 + 14 * Math.sin(angle),
      box.y + 70 + (32 - step / 2) * (Math.cos(angle) - 0.5)
    )
  }
  await page.mouse.up()
}

/** From the action bar of a completed inspection, or the review screen. */
export async function submitInspection(page: Page, { hasFollowUp = false } = {}): Promise<void> {
  await getButton(page, 'Submit').click()
  if (hasFollowUp) await page.getByRole('radio', { name: 'Schedule a follow-up' }).click()
  await getButton(page, 'Submit inspection').click()
  await expect(getButton(page, 'Submit inspection')).toBeHidden()
}
