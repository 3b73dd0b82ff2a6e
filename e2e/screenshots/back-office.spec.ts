import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { TEST_LOGINS } from '../../dev/seed/testLogins'
import { editRecords } from '../../server/src/database/schema'
import { insertAgency, insertUser } from '../../server/test/factories'
import { openSection, signInToBackOffice } from '../support/backOffice'
import { captureWebPage } from '../support/captureScreen'
import { demoTest } from '../support/demoTest'
import { test, TEST_PASSWORD } from '../support/test'

const SECTIONS = {
  overview: 'Overview',
  inspections: 'Inspections',
  schedules: 'Schedules',
  sites: 'Sites',
  library: 'Violation library',
  types: 'Inspection types',
  fields: 'Custom fields',
  map: 'Parcels and map',
  people: 'People',
  settings: 'Agency settings'
}

test.describe.configure({ timeout: 600_000 })

function capture(page: Page, name: string): Promise<void> {
  return captureWebPage(page, `back-office-${name}`)
}

async function openRecord(page: Page, listPath: string, name: string): Promise<void> {
  await page.goto(listPath)
  await page.getByRole('table').getByRole('link', { name }).first().click()
}

demoTest('lists', async ({ page }) => {
  await signInToBackOffice(page, TEST_LOGINS.glen)
  for (const [name, label] of Object.entries(SECTIONS)) {
    await openSection(page, label)
    await capture(page, name)
  }
  await page.goto('/admin/sites?q=aquarium')
  await capture(page, 'no-results')
})

demoTest('records and forms', async ({ page }) => {
  await signInToBackOffice(page, TEST_LOGINS.glen)

  await openRecord(page, '/admin/inspections?status=in_progress', 'Alder Plating Works')
  await capture(page, 'inspection')
  await page.getByRole('button', { name: 'Cancel inspection' }).click()
  await capture(page, 'inspection-cancel')
  await openRecord(page, '/admin/inspections?status=submitted&q=Juniper', 'Juniper Noodle House')
  await capture(page, 'inspection-submitted')
  await page.goto('/admin/inspections/new')
  await page.getByRole('button', { name: 'Create inspection' }).click()
  await capture(page, 'inspection-form-errors')

  await openRecord(page, '/admin/sites?q=Plating', 'Alder Plating Works')
  await capture(page, 'site')
  await page.getByRole('link', { name: 'Edit site' }).click()
  await capture(page, 'site-form')
  await openRecord(page, '/admin/sites?q=Unified', 'Transportation Center')
  await capture(page, 'site-long-name')

  await page.goto('/admin/schedules/new')
  await capture(page, 'schedule-form')
  await openRecord(page, '/admin/fields?q=score', 'Score')
  await page.getByRole('button', { name: 'Check and preview' }).click()
  await capture(page, 'formula-preview')
  await page.goto('/admin/library/new')
  await capture(page, 'library-form')
  await openRecord(page, '/admin/people', 'Dana Okafor')
  await capture(page, 'person')
  await openRecord(page, '/admin/map?q=foundry', '-')
  await capture(page, 'parcel')
})

test('an audit trail with a refused edit', async ({ database, page, scenario }) => {
  const { agency, inspection, inspector, libraryItem } = scenario
  const edit = { inspectionId: inspection.id, userId: inspector.id, version: 2 }
  const violation = { libraryItemId: libraryItem.id, status: 'out', severity: 'major', comment: 'Two drums are open.' }
  await database.insert(editRecords).values([
    { ...edit, itemId: randomUUID(), kind: 'start_inspection', payload: {}, outcome: 'applied' },
    {
      ...edit,
      itemId: randomUUID(),
      kind: 'save_violation',
      payload: violation,
      outcome: 'refused',
      errorCode: 'edited_by_other_user'
    }
  ])
  await signInToBackOffice(page, await insertUser(database, agency, { role: 'administrator', password: TEST_PASSWORD }))
  await page.goto(`/admin/inspections/${inspection.id}`)
  await capture(page, 'inspection-refused-edit')
})

test('a new agency', async ({ database, page }) => {
  await page.goto('/admin')
  await capture(page, 'sign-in')
  const agency = await insertAgency(database)
  await signInToBackOffice(page, await insertUser(database, agency, { role: 'administrator', password: TEST_PASSWORD }))
  for (const name of ['overview', 'schedules', 'sites', 'map'] as const) {
    await openSection(page, SECTIONS[name])
    await capture(page, `${name}-empty`)
  }
})
