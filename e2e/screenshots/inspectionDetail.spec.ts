import { TEST_LOGINS } from '../../dev/seed/testLogins'
import { captureAppScreen } from '../support/captureScreen'
import { demoTest } from '../support/demoTest'
import { drawSignature, getButton, openInspection, openTab } from '../support/inspectionDetail'
import { expect, test } from '../support/test'

demoTest('the four tabs', async ({ phone }) => {
  const { page } = phone
  await phone.signIn(TEST_LOGINS.dana)
  await openInspection(page, 'Alder Plating Works')
  await captureAppScreen(page, 'detail-overview')

  await openTab(page, 'Violations')
  await captureAppScreen(page, 'detail-violations')

  await getButton(page, 'Complete').click()
  await captureAppScreen(page, 'detail-fields-blocked')
  await page.getByRole('textbox', { name: 'Person in charge' }).fill('Ruth Calloway')
  await page
    .getByTestId(/^formula-/)
    .last()
    .scrollIntoViewIfNeeded()
  await captureAppScreen(page, 'detail-fields-formulas')

  await openTab(page, 'Notes & Photos')
  await captureAppScreen(page, 'detail-notes')

  await page.getByTestId('photo-card').first().click()
  await expect(getButton(page, 'Next photo')).toBeVisible()
  await captureAppScreen(page, 'photo-viewer')
  await getButton(page, 'Close').click()

  await phone.setDevice({ cameraPermission: 'blocked' })
  await page.getByRole('textbox', { name: 'Add a note' }).fill('Manifests for last year were not on site.')
  await getButton(page, 'Take a photo').click()
  await captureAppScreen(page, 'detail-camera-denied')

  await page.getByTestId('note-card').first().click()
  await captureAppScreen(page, 'detail-edit-note')
})

demoTest('the library and the editor', async ({ phone }) => {
  const { page } = phone
  await phone.signIn(TEST_LOGINS.dana)
  await openInspection(page, 'Alder Plating Works')
  await page.getByRole('button', { name: /still open/ }).click()
  await expect(page.getByTestId('violation-card')).toBeVisible()
  await captureAppScreen(page, 'open-violations')
  await getButton(page, 'Back').click()

  await openTab(page, 'Violations')
  await getButton(page, 'Add violation').click()
  await getButton(page, 'Edit HW-112').click()
  await expect(getButton(page, 'Save violation')).toBeVisible()
  await captureAppScreen(page, 'violation-edit')

  await getButton(page, 'Link or unlink photos').click()
  await captureAppScreen(page, 'violation-link-photos')
  await getButton(page, 'Done').click()

  await page.getByRole('radio', { name: 'Critical' }).click()
  await getButton(page, 'Close').click()
  await captureAppScreen(page, 'violation-discard')
  await getButton(page, 'Discard').click()
  await captureAppScreen(page, 'library')

  await page.getByRole('searchbox').fill('zeppelin')
  await captureAppScreen(page, 'library-no-results')
})

demoTest('review, signing and submission', async ({ phone }) => {
  const { page } = phone
  await phone.signIn(TEST_LOGINS.dana)
  await openInspection(page, 'Courthouse Café')
  await captureAppScreen(page, 'detail-completed')

  await getButton(page, 'Review and sign').click()
  await expect(page.getByText('Not yet final.')).toBeVisible()
  await captureAppScreen(page, 'review')

  await getButton(page, 'Sign').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Ruth Calloway')
  await drawSignature(page)
  await captureAppScreen(page, 'review-signing')
  await getButton(page, 'Save signature').click()
  await page.getByText('Signed by Ruth Calloway').scrollIntoViewIfNeeded()
  await captureAppScreen(page, 'review-signed')

  await getButton(page, 'Submit').click()
  await page.getByRole('radio', { name: 'Schedule a follow-up' }).click()
  await captureAppScreen(page, 'submit')
  await getButton(page, 'Submit inspection').click()
  await expect(page.getByText('Final report.')).toBeVisible()

  await getButton(page, 'Back').click()
  await openTab(page, 'Violations')
  await captureAppScreen(page, 'detail-submitted-violations')
  await openTab(page, 'Fields')
  await captureAppScreen(page, 'detail-submitted-fields')
})

demoTest("a colleague's inspection with a long name", async ({ phone }) => {
  const { page } = phone
  await phone.signIn(TEST_LOGINS.priya)
  await page.getByRole('searchbox').fill('transportation')
  await openInspection(page, 'Transportation Center')
  await captureAppScreen(page, 'detail-read-only')
})

test('an inspection with nothing recorded', async ({ scenario, phone }) => {
  const { page } = phone
  await phone.signIn(scenario.inspector)
  await openInspection(page, 'Alder Plating Works', 'Violations')
  await captureAppScreen(page, 'detail-violations-empty')
  await openTab(page, 'Notes & Photos')
  await captureAppScreen(page, 'detail-notes-empty')

  await phone.launch('/inspections/unknown')
  await expect(page.getByText('No longer on this phone')).toBeVisible()
  await captureAppScreen(page, 'detail-not-found')
})
