import { readFile } from 'node:fs/promises'

import { getCalendarDate } from '@placard/core'

import { agencies } from '../server/src/database/schema'
import { createJpeg, insertUser } from '../server/test/factories'
import { eq } from '../server/test/operators'
import { openSection, signInToBackOffice } from './support/backOffice'
import {
  addViolation,
  getButton,
  openInspection,
  openTab,
  signReport,
  submitInspection
} from './support/inspectionDetail'
import { getInspectionCard } from './support/inspectionList'
import { expect, test, TEST_PASSWORD } from './support/test'

test('a violation goes from its citation offline to its return to compliance in CERS', async ({
  database,
  inbox,
  page,
  phone,
  scenario
}) => {
  test.slow()
  const { agency, contact, inspector, site } = scenario
  const today = getCalendarDate(new Date(), agency.timeZone)
  const readOwnerEmails = () => inbox.getMessagesTo(contact.email!)
  const portalSitePath = `/portal/${agency.slug}/sites/${site.id}`
  const administrator = await insertUser(database, agency, { role: 'administrator', password: TEST_PASSWORD })
  await database.update(agencies).set({ cersRegulatorCode: '1042' }).where(eq(agencies.id, agency.id))
  await phone.signIn(inspector)

  await test.step('the inspector cites it offline', async () => {
    await phone.goOffline()
    await openInspection(phone.page, site.name, 'Violations')
    await addViolation(phone.page, 'HW-112')
    await openTab(phone.page, 'Overview')
    await getButton(phone.page, 'Complete').click()
  })

  await test.step('the person in charge signs, and gets a printed copy', async () => {
    await getButton(phone.page, 'Review and sign').click()
    await signReport(phone.page, 'Ray Castellano', 'Operator')
    await getButton(phone.page, 'Print').click()

    await expect
      .poll(async () => (await phone.readDevice()).printedHtml[0])
      .toMatch(/Not yet final.*Waste containers kept closed.*Ray Castellano, Operator/s)
  })

  await test.step('the inspector submits, and the follow-up arrives after reconnecting', async () => {
    await submitInspection(phone.page, { hasFollowUp: true })
    await phone.goOnline()
    await expect.poll(readOwnerEmails, { timeout: 60_000 }).toHaveLength(1)
    await phone.launch()

    await expect(getInspectionCard(phone.page, site.name).filter({ hasText: 'Follow-up' })).toBeVisible()
  })

  await test.step('the portal shows it as not yet corrected', async () => {
    await page.goto(portalSitePath)

    await expect(page.getByRole('listitem').getByText('Out', { exact: true })).toBeVisible()
  })

  await test.step('the owner opens the signed report and sends proof', async () => {
    await page.goto(readOwnerEmails()[0]!.text!.match(/http\S+/)![0])
    await expect(page.getByRole('img', { name: 'Signature of Ray Castellano' })).toBeVisible()

    await page.getByRole('link', { name: 'Send proof of correction' }).click()
    await page.getByLabel('What did you do').fill('Both drums have new lids.')
    await page
      .getByLabel('Photos')
      .setInputFiles({ name: 'lids.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() })
    await page.getByRole('button', { name: 'Send proof' }).click()

    await expect(page.getByRole('status')).toContainText('It is waiting for review.')
  })

  await test.step('an administrator accepts the proof, and the owner is told', async () => {
    await signInToBackOffice(page, administrator)
    await openSection(page, 'Open violations')
    await page.getByRole('link', { name: 'Review', exact: true }).click()
    await expect(page.getByText('Both drums have new lids.')).toBeVisible()

    await getButton(page, 'Accept proof').click()
    await getButton(page, 'Accept').click()

    await expect.poll(() => readOwnerEmails()[1]?.subject).toBe('Proof of correction accepted: Alder Plating Works')
  })

  await test.step('the portal shows it as corrected', async () => {
    await page.goto(portalSitePath)

    await expect(page.getByRole('listitem').getByText('Corrected', { exact: true })).toBeVisible()
  })

  await test.step('the follow-up lists it as open until the next sync', async () => {
    const openViolations = phone.page.getByRole('button', { name: /still open/ })
    await getInspectionCard(phone.page, site.name).filter({ hasText: 'Follow-up' }).click()
    await expect(openViolations).toBeVisible()

    await phone.goOffline()
    await phone.goOnline()

    await expect(openViolations).toBeHidden()
  })

  await test.step('the CERS export has its return-to-compliance date', async () => {
    await page.goto('/admin/export')
    await page.getByLabel('First day').fill(today)
    await page.getByLabel('Last day').fill(today)
    await getButton(page, 'Export').click()
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('link', { name: 'Download XML' }).click()
    ])

    expect(await readFile(await download.path(), 'utf8')).toContain(
      `<ActualRTCOn>${today}</ActualRTCOn><ActualRTCQualifier>1</ActualRTCQualifier>`
    )
  })
})
