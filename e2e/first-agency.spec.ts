import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { promisify } from 'node:util'

import type { Page } from '@playwright/test'

import { SERVER_DIRECTORY } from '../dev/scripts/paths'
import { openSection, scheduleSite, signInToBackOffice } from './support/backOffice'
import type { Backend } from './support/startBackend'
import { expect, test, TEST_PASSWORD } from './support/test'

async function runCli({ environment }: Backend, commandArguments: string[]): Promise<string> {
  const options = { cwd: SERVER_DIRECTORY, env: environment }
  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', 'cli', '--', ...commandArguments], options)

  return stdout
}

/** Follows the set-password link in `text`. */
async function choosePassword(page: Page, text = ''): Promise<void> {
  const [link = ''] = /http\S+set-password\S+/.exec(text) ?? []
  await page.goto(link)
  await page.getByLabel('New password').fill(TEST_PASSWORD)
  await page.getByLabel('Confirm password').fill(TEST_PASSWORD)
  await page.getByRole('button', { name: 'Set password' }).click()
  await expect(page.getByRole('heading', { name: 'Your password is set' })).toBeVisible()
}

test('an administrator takes a new agency to an inspection on the phone', async ({ backend, inbox, page, phone }) => {
  test.slow()
  const slug = `birch-${randomUUID().slice(0, 8)}`
  const administrator = { email: `glen@${slug}.example.com` }
  const inspector = { email: `mateo@${slug}.example.com` }

  await test.step('create the agency and its administrator', async () => {
    await runCli(backend, [
      'create-agency',
      '--slug',
      slug,
      '--name',
      'Birch County',
      '--time-zone',
      'America/Los_Angeles'
    ])
    await choosePassword(
      page,
      await runCli(backend, [
        'create-user',
        '--agency',
        slug,
        '--email',
        administrator.email,
        '--name',
        'Glen Whitaker',
        '--role',
        'administrator'
      ])
    )
    await signInToBackOffice(page, administrator)
  })

  await test.step('add an inspection type', async () => {
    await page.getByRole('link', { name: 'Add type' }).click()
    await page.getByLabel('Name').fill('Retail food')
    await page.getByRole('button', { name: 'Save type' }).click()
    await expect(page.getByRole('status')).toHaveText('Saved Retail food.')
  })

  await test.step('add a site', async () => {
    await openSection(page, 'Sites')
    await page.getByRole('link', { name: 'New site' }).click()
    await page.getByLabel('Site name').fill('Courthouse Café')
    await page.getByLabel('Street address').fill('12 Mill St')
    await page.getByRole('button', { name: 'Save site' }).click()
    await expect(page.getByRole('heading', { name: 'Courthouse Café' })).toBeVisible()
  })

  await test.step('invite an inspector', async () => {
    await openSection(page, 'People')
    await page.getByRole('link', { name: 'Invite person' }).click()
    await page.getByLabel('Name').fill('Mateo Ruiz')
    await page.getByLabel('Email').fill(inspector.email)
    await page.getByRole('button', { name: 'Send invitation' }).click()
    await expect(page.getByRole('status')).toContainText(`Sent ${inspector.email} a link`)
  })

  await scheduleSite(page, { site: 'Courthouse Café', type: 'Retail food', inspector: 'Mateo Ruiz' })
  await choosePassword(page, inbox.getMessagesTo(inspector.email)[0]?.text)
  await phone.signIn(inspector)

  await expect(phone.page.getByText('Courthouse Café')).toBeVisible()
})
