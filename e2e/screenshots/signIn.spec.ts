import { captureAppScreen } from '../support/captureScreen'
import { expect, test } from '../support/test'

test('sign-in', async ({ phone }) => {
  await expect(phone.page.getByRole('button', { name: 'Sign in with your agency' })).toBeVisible()
  await captureAppScreen(phone.page, 'sign-in')

  await phone.goOffline()
  await captureAppScreen(phone.page, 'sign-in-offline')
})

test('first sync', async ({ backend, scenario, phone }) => {
  const { page } = phone
  // The first page announces a second one, which never arrives.
  await page.route(`${backend.serverUrl}/sync?since=*`, () => undefined)
  await page.route(`${backend.serverUrl}/sync`, async route => {
    const response = await route.fetch()
    const totals = { siteCount: 1, inspectionCount: 2, libraryItemCount: 1 }
    await route.fulfill({ response, json: { ...(await response.json()), hasMore: true, totals } })
  })
  await phone.submitSignInPage(scenario.inspector)
  await expect(page.getByText('1 of 2')).toBeVisible()
  await captureAppScreen(page, 'first-sync')

  await page.route(`${backend.serverUrl}/sync*`, route => route.abort())
  await phone.reload()
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible()
  await captureAppScreen(page, 'first-sync-error')
})

test('recovery', async ({ scenario, phone }) => {
  await phone.signIn(scenario.inspector)
  await phone.launch('/unknown')
  await expect(phone.page.getByRole('button', { name: 'Go to inspections' })).toBeVisible()
  await captureAppScreen(phone.page, 'unknown-link')

  // An invalid clock makes the list throw while it renders.
  await phone.setDevice({ clockOffsetMs: Number.MAX_SAFE_INTEGER })
  await phone.launch()
  await expect(phone.page.getByRole('button', { name: 'Reopen Placard' })).toBeVisible()
  await captureAppScreen(phone.page, 'recovery')
})
