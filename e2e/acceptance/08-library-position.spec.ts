import { libraryItems } from '../../server/src/database/schema'
import { getButton, getLibraryRow, openInspection } from '../support/inspectionDetail'
import { getRowTop, scrollLibraryTo } from '../support/library'
import { expect, test } from '../support/test'

const ITEM_COUNT = 2000

test.beforeEach(async ({ database, scenario, phone }) => {
  // Titles of different lengths give rows of different heights.
  const items = Array.from({ length: ITEM_COUNT }, (_, index) => ({
    agencyId: scenario.agency.id,
    code: `A-${index + 1}`,
    title: `${index % 2 === 0 ? 'Label' : 'Drum'} requirement${' that applies in every storage area'.repeat(index % 3)}`,
    category: 'Storage',
    defaultSeverity: 'minor' as const,
    points: 2
  }))
  await database.insert(libraryItems).values(items)
  await phone.signIn(scenario.inspector)
  await openInspection(phone.page, 'Alder Plating Works', 'Violations')
  await getButton(phone.page, 'Add violation').click()
})

test('going back from Edit returns to item 40, highlighted', async ({ phone: { page } }) => {
  const row = getLibraryRow(page, 'A-40')
  const rowTop = await scrollLibraryTo(page, row)

  await getButton(page, 'Edit A-40').click()
  await getButton(page, 'Close').click()

  await expect(page.getByTestId('highlighted-library-row')).toContainText('A-40')
  await expect.poll(() => getRowTop(row)).toBe(rowTop)
})

test('saving from Edit returns to the same search and offset among 2,000 items', async ({ phone: { page } }) => {
  await page.getByRole('searchbox').fill('drum')
  await expect(getLibraryRow(page, 'A-1')).toBeHidden()
  const row = getLibraryRow(page, 'A-124')
  const rowTop = await scrollLibraryTo(page, row)

  await getButton(page, 'Edit A-124').click()
  await getButton(page, 'Save violation').click()

  await expect(page.getByRole('searchbox')).toHaveValue('drum')
  await expect(page.getByTestId('highlighted-library-row')).toContainText(/A-124.*Recorded/)
  await expect.poll(() => getRowTop(row)).toBe(rowTop)
})

test('reopening the library returns to the item that was selected last', async ({ phone: { page } }) => {
  const row = getLibraryRow(page, 'A-40')
  const rowTop = await scrollLibraryTo(page, row)
  await row.getByRole('button').first().click()
  await getButton(page, 'Save violation').click()

  await getButton(page, 'Add violation').click()

  await expect(page.getByTestId('highlighted-library-row')).toContainText('A-40')
  await expect.poll(() => getRowTop(row)).toBe(rowTop)
})

test('covering the library with Edit leaves the rows below the screen unmounted', async ({ phone: { page } }) => {
  await getButton(page, 'Edit A-1').click()
  await getButton(page, 'Close').click()

  await expect(page.getByTestId('highlighted-library-row')).toBeVisible()
  expect(await page.getByTestId('library-row').count()).toBeLessThan(50)
})
