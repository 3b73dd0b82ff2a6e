import { captureAppScreen } from '../support/captureScreen'
import { expect, test } from '../support/test'
import type { Scenario } from '../../server/test/factories'

/** Each screen that reads the phone's database, with the table that its content comes from. */
function listScreens({ inspection, libraryItem, site }: Scenario): { name: string; path: string; table: string }[] {
  const inspectionPath = `/inspections/${inspection.id}`

  return [
    { name: 'list', path: '/', table: 'inspections' },
    { name: 'map', path: '/map', table: 'inspections' },
    { name: 'sync', path: '/sync', table: 'outbox_items' },
    { name: 'detail', path: inspectionPath, table: 'inspections' },
    { name: 'library', path: `${inspectionPath}/library`, table: 'library_items' },
    { name: 'violation-edit', path: `${inspectionPath}/violations/${libraryItem.id}`, table: 'inspections' },
    { name: 'site', path: `/sites/${site.id}`, table: 'sites' }
  ]
}

test('loading states', async ({ scenario, phone }) => {
  await phone.signIn(scenario.inspector)
  await phone.goOffline()
  for (const { name, path, table } of listScreens(scenario)) {
    await phone.setDevice({ stalledTable: table })
    await phone.launch(path)
    await expect.soft(phone.page.getByRole('progressbar', { name: /^Loading/ })).toBeVisible()
    await captureAppScreen(phone.page, `${name}-loading`)
  }
})

test('read errors', async ({ scenario, phone }) => {
  await phone.signIn(scenario.inspector)
  await phone.goOffline()
  for (const { name, path, table } of listScreens(scenario)) {
    await phone.setDevice({ failingTable: table })
    await phone.launch(path)
    await expect.soft(phone.page.getByRole('button', { name: 'Try again' })).toBeVisible()
    await captureAppScreen(phone.page, `${name}-error`)
  }
})
