import type { Page } from '@playwright/test'

import { DEMO_AGENCY_SLUG, TEST_LOGINS } from '../../dev/seed/testLogins'
import { sites } from '../../server/src/database/schema'
import { createJpeg, insertUser } from '../../server/test/factories'
import { eq } from '../../server/test/operators'
import { insertSubmittedScenario } from '../../server/test/submittedScenario'
import { openSection, signInToBackOffice } from '../support/backOffice'
import { captureWebPage } from '../support/captureScreen'
import { demoTest } from '../support/demoTest'
import { expect, test, TEST_PASSWORD } from '../support/test'

async function searchPortal(page: Page, query: string): Promise<void> {
  await page.goto(`/portal/${DEMO_AGENCY_SLUG}`)
  await page.getByLabel('Name or address').fill(query)
  await page.getByRole('button', { name: 'Search' }).click()
}

demoTest('public portal', async ({ page }) => {
  await page.goto(`/portal/${DEMO_AGENCY_SLUG}`)
  await captureWebPage(page, 'portal-recent')

  await searchPortal(page, 'Zanzibar')
  await captureWebPage(page, 'portal-no-results')

  await searchPortal(page, 'Juniper')
  await page.getByRole('link', { name: 'Juniper Noodle House' }).click()
  await captureWebPage(page, 'portal-site')

  await searchPortal(page, 'Unified School District Transportation')
  await page.getByRole('link', { name: 'Unified School District' }).click()
  await captureWebPage(page, 'portal-site-long-name')
})

demoTest('results in the back office', async ({ database, page }) => {
  await signInToBackOffice(page, TEST_LOGINS.glen)
  await openSection(page, 'Notifications')
  await captureWebPage(page, 'notifications')

  await openSection(page, 'Export')
  await captureWebPage(page, 'export')
  await database.update(sites).set({ cersId: null }).where(eq(sites.name, 'Alder Plating Works'))
  await page.getByLabel('First day').fill('2000-01-01')
  await page.getByRole('button', { name: 'Export' }).click()
  await captureWebPage(page, 'export-cers-problems')

  await openSection(page, 'Open violations')
  await captureWebPage(page, 'violations')
  await page.getByRole('link', { name: 'Proofs to review' }).click()
  await captureWebPage(page, 'proofs')
  await page.getByRole('row', { name: 'Waiting for review' }).getByRole('link').click()
  await captureWebPage(page, 'proof-review')
})

demoTest('owner’s report', async ({ page }) => {
  await signInToBackOffice(page, TEST_LOGINS.glen)
  await page.goto('/admin/violations?q=Alder+Plating')
  await page.getByRole('cell', { name: 'Cited' }).getByRole('link').first().click()
  await captureWebPage(page, 'owner-link-panel')

  const ownerLink = await page.getByLabel('Private link').inputValue()
  await page.goto(ownerLink)
  await captureWebPage(page, 'owner-report')

  await page.getByRole('link', { name: 'Send proof of correction' }).first().click()
  await captureWebPage(page, 'owner-proof')
  await page.getByRole('button', { name: 'Send proof' }).click()
  await captureWebPage(page, 'owner-proof-error')

  await page.getByLabel('What did you do').fill('We replaced the labels on every drum.')
  await page
    .getByLabel('Photos')
    .setInputFiles({ name: 'drums.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() })
  await page.getByRole('button', { name: 'Send proof' }).click()
  await expect(page.getByRole('status')).toContainText('waiting for review')
  await captureWebPage(page, 'owner-report-proof-sent')

  await page.getByRole('link', { name: 'Printable report' }).click()
  await captureWebPage(page, 'owner-report-print')

  await page.goto(`${ownerLink}x`)
  await captureWebPage(page, 'owner-report-invalid-link')
})

test('results of a new agency', async ({ database, page, scenario }) => {
  await page.goto(`/portal/${scenario.agency.slug}`)
  await captureWebPage(page, 'portal-empty')
  await page.goto(`/portal/${scenario.agency.slug}/sites/${scenario.site.id}`)
  await captureWebPage(page, 'portal-site-not-found')

  await signInToBackOffice(
    page,
    await insertUser(database, scenario.agency, { role: 'administrator', password: TEST_PASSWORD })
  )
  await openSection(page, 'Notifications')
  await captureWebPage(page, 'notifications-empty')
  await openSection(page, 'Open violations')
  await captureWebPage(page, 'violations-empty')
  await openSection(page, 'Export')
  await page.getByRole('button', { name: 'Export' }).click()
  await captureWebPage(page, 'export-cers-empty')
})

test('owner’s email', async ({ database, inbox, page }) => {
  const { agency, contact, inspection } = await insertSubmittedScenario(database)
  await signInToBackOffice(page, await insertUser(database, agency, { role: 'administrator', password: TEST_PASSWORD }))
  await page.goto(`/admin/inspections/${inspection.id}`)
  await page.getByRole('button', { name: 'Email owner' }).click()
  await expect.poll(() => inbox.getMessagesTo(contact.email!)).toHaveLength(1)

  await page.goto('about:blank')
  await page.setContent(String(inbox.getMessagesTo(contact.email!)[0]?.html))
  await captureWebPage(page, 'owner-email')
})
