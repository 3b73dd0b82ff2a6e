import { insertFieldDefinition } from '../../server/test/factories'
import { addViolation, openInspection, openTab } from '../support/inspectionDetail'
import { expect, test } from '../support/test'

test('adding a violation worth 4 points shows the score 96, without a connection', async ({
  database,
  scenario,
  phone
}) => {
  const { page } = phone
  await insertFieldDefinition(database, scenario.agency, {
    key: 'score',
    label: 'Score',
    formula: 'score = 100 − POINTS()'
  })
  await phone.signIn(scenario.inspector)
  await phone.goOffline()
  await openInspection(page, 'Alder Plating Works', 'Violations')
  await expect(page.getByRole('status', { name: 'Score 100' })).toBeVisible()

  await addViolation(page, 'HW-112')

  await expect(page.getByRole('status', { name: 'Score 96' })).toBeVisible()
  await openTab(page, 'Fields')
  await expect(page.getByTestId('formula-score').getByText('96')).toBeVisible()
})
