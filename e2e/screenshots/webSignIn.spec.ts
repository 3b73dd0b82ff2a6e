import type { Page } from '@playwright/test'

import { insertUser } from '../../server/test/factories'
import { signInToBackOffice } from '../support/backOffice'
import { captureWebPage } from '../support/captureScreen'
import { expect, test, TEST_PASSWORD } from '../support/test'

async function submitCredentials(page: Page, email: string, password: string): Promise<void> {
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await page.getByRole('button', { name: 'Sign in' }).click()
}

async function submitNewPassword(page: Page, password: string, confirmation: string): Promise<void> {
  await page.getByLabel('New password').fill(password)
  await page.getByLabel('Confirm password').fill(confirmation)
  await page.getByRole('button', { name: 'Set password' }).click()
}

test('the app’s sign-in page', async ({ page, phone, scenario }) => {
  const popupEvent = phone.page.waitForEvent('popup')
  await phone.page.getByRole('button', { name: /^Sign in/ }).click()
  const popup = await popupEvent
  await popup.waitForURL(/code_challenge/)
  await page.goto(popup.url())
  await captureWebPage(page, 'sign-in')

  await submitCredentials(page, scenario.inspector.email, 'not-the-password')
  await expect(page.getByRole('alert')).toBeVisible()
  await captureWebPage(page, 'sign-in-error')

  await page.goto(new URL(popup.url()).pathname)
  await captureWebPage(page, 'sign-in-invalid-link')
})

test('the back office without permission', async ({ page, scenario }) => {
  await page.goto('/admin')
  await submitCredentials(page, scenario.inspector.email, TEST_PASSWORD)
  await expect(page.getByRole('alert')).toBeVisible()
  await captureWebPage(page, 'back-office-permission-denied')
})

test('the set-password page', async ({ database, inbox, page, scenario: { agency, inspector } }) => {
  await signInToBackOffice(page, await insertUser(database, agency, { role: 'administrator', password: TEST_PASSWORD }))
  await page.goto('/admin/unknown')
  await captureWebPage(page, 'back-office-not-found')

  await page.goto('/admin/people')
  await page.getByRole('row', { name: inspector.email }).getByRole('link', { name: inspector.displayName }).click()
  await page.getByRole('button', { name: 'Send a password reset link' }).click()
  await expect.poll(() => inbox.getMessagesTo(inspector.email)).toHaveLength(1)
  const [link = ''] = /http\S+set-password\S+/.exec(inbox.getMessagesTo(inspector.email)[0]?.text ?? '') ?? []
  await page.goto(link)
  await captureWebPage(page, 'set-password')

  await submitNewPassword(page, TEST_PASSWORD, 'another-long-password')
  await captureWebPage(page, 'set-password-error')

  await submitNewPassword(page, TEST_PASSWORD, TEST_PASSWORD)
  await captureWebPage(page, 'set-password-done')

  await page.goto(link)
  await captureWebPage(page, 'set-password-expired')
})
