import { insertFieldDefinition } from '../../server/test/factories'
import { getButton, openInspection } from '../support/inspectionDetail'
import { expect, test } from '../support/test'

test('an empty required field blocks Complete, and is scrolled to and highlighted', async ({
  database,
  scenario,
  phone
}) => {
  const { page } = phone
  for (let index = 0; index < 12; index++) {
    await insertFieldDefinition(database, scenario.agency, { key: `optional_${index}`, sortIndex: index })
  }
  await insertFieldDefinition(database, scenario.agency, {
    key: 'person_in_charge',
    label: 'Person in charge',
    required: true,
    sortIndex: 12
  })
  await phone.signIn(scenario.inspector)
  await openInspection(page, 'Alder Plating Works')
  await getButton(page, 'Start').click()

  await getButton(page, 'Complete').click()

  const field = page.getByRole('textbox', { name: 'Person in charge' })
  await expect(page.getByText('Fill in 1 required field to complete')).toBeVisible()
  await expect(page.getByText('Hazardous waste · In progress')).toBeVisible()
  await expect(field).toBeInViewport()
  await expect(field).toHaveCSS('border-top-color', 'rgb(179, 38, 30)')

  await field.fill('Ruth Calloway')
  await getButton(page, 'Complete').click()

  await expect(page.getByText('Hazardous waste · Completed')).toBeVisible()
})
