import { createSignedInPhone } from '@dev/fakes/createSignedInPhone'
import { buildFieldDefinition, buildLibraryItem, buildSettings, LIBRARY_ITEM_ID } from '@dev/fakes/recordFactories'
import { fireEvent, screen } from '@testing-library/react-native'

import {
  launchApp,
  pressButton,
  readInspection,
  renderInspection,
  typeText
} from '@/features/InspectionDetail/__tests__/renderInspection'

const VIOLATIONS_TAB = '?tab=violations'
const EDITOR = `/violations/${LIBRARY_ITEM_ID}`

async function openEditor(): Promise<void> {
  await pressButton('Add violation')
  await pressButton(/Waste container left open/)
}

test("three taps record a violation with the library's severity and corrective action", async () => {
  const phone = await renderInspection(VIOLATIONS_TAB)

  await openEditor()
  await pressButton('Save violation')

  expect(await screen.findByTestId('violation-card')).toHaveTextContent(/HW-112/)
  expect((await readInspection(phone)).violations).toMatchObject([
    { status: 'out', severity: 'major', correctiveAction: 'Keep containers closed.' }
  ])
})

test.each([
  ['Corrected on site', 'corrected_on_site'],
  ['Not observed', 'not_observed']
])('choosing "%s" saves the status %s', async (label, status) => {
  const phone = await renderInspection(VIOLATIONS_TAB)
  await openEditor()

  fireEvent.press(await screen.findByRole('radio', { name: label }))
  await pressButton('Save violation')

  await screen.findByTestId('violation-card')
  expect((await readInspection(phone)).violations).toMatchObject([{ status }])
})

test('tapping Save twice records one violation and leaves one screen', async () => {
  const phone = await renderInspection(VIOLATIONS_TAB)
  await pressButton('Add violation')
  await pressButton('Edit HW-112')

  const saveButton = await screen.findByRole('button', { name: 'Save violation' })
  fireEvent.press(saveButton)
  fireEvent.press(saveButton)

  expect(await screen.findByText('Recorded')).toBeOnTheScreen()
  expect((await readInspection(phone)).violations).toHaveLength(1)
})

test('the library offers only active items for the inspection type', async () => {
  await renderInspection('/library', {
    libraryItems: [
      buildLibraryItem(),
      buildLibraryItem({ id: 'retired', code: 'HW-001', active: false }),
      buildLibraryItem({ id: 'pool', code: 'PL-001', inspectionTypeIds: ['type-pool'] })
    ]
  })

  expect(await screen.findAllByRole('button', { name: /^Edit / })).toHaveLength(1)
})

describe('leaving with changes', () => {
  test('asks first, and keeps the text on "Keep editing"', async () => {
    await renderInspection(VIOLATIONS_TAB)
    await openEditor()
    await typeText('Comment', 'Two open drums')

    await pressButton('Close')
    await pressButton('Keep editing')

    expect(await screen.findByDisplayValue('Two open drums')).toBeOnTheScreen()
  })

  test('drops the text on "Discard"', async () => {
    await renderInspection(VIOLATIONS_TAB)
    await openEditor()
    await typeText('Comment', 'Two open drums')

    await pressButton('Close')
    await pressButton('Discard')

    await pressButton('Edit HW-112')
    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('')
  })
})

test('after the app is killed, the Violations tab leads back to the unsaved text', async () => {
  const phone = await renderInspection(EDITOR)
  await typeText('Comment', 'Two open drums')
  await screen.unmountAsync()

  launchApp(phone, VIOLATIONS_TAB)
  await pressButton(/HW-112 isn’t saved yet/)

  expect(await screen.findByDisplayValue('Two open drums')).toBeOnTheScreen()
})

test('the Violations tab counts the cited violations by severity', async () => {
  await renderInspection(VIOLATIONS_TAB)
  await openEditor()

  fireEvent.press(await screen.findByRole('radio', { name: 'Critical' }))
  await pressButton('Save violation')

  await screen.findByTestId('violation-card')
  expect(screen.getByTestId('severity-counts')).toHaveTextContent('1Critical0Major0Minor')
})

test('a photo that the inspection already has can be linked', async () => {
  const phone = await renderInspection('?tab=notes')
  await pressButton('Take a photo')
  await screen.findByTestId('photo-card')
  fireEvent.press(screen.getByRole('tab', { name: 'Violations' }))
  await openEditor()

  await pressButton('Link or unlink photos')
  fireEvent.press(screen.getByRole('checkbox', { name: /Photo from/ }))
  await pressButton('Done')
  await pressButton('Save violation')

  await screen.findByTestId('violation-card')
  const { photos, violations } = await readInspection(phone)
  expect(violations).toMatchObject([{ photoIds: [photos[0]?.id] }])
})

test('deleting a violation restores the score', async () => {
  await renderInspection(VIOLATIONS_TAB)
  await openEditor()
  await pressButton('Save violation')
  fireEvent.press(await screen.findByTestId('violation-card'))

  await pressButton('Delete violation')
  await pressButton('Delete')

  expect(await screen.findByLabelText('Score 100')).toBeOnTheScreen()
})

test("a violation's custom field is saved with it", async () => {
  const fieldDefinitions = [buildFieldDefinition({ entity: 'violation', label: 'Gallons spilled' })]
  const phone = await renderInspection(EDITOR, { settings: buildSettings({ fieldDefinitions }) })

  await typeText('Gallons spilled', '2,5')
  await pressButton('Save violation')

  await screen.findByTestId('inspection-card')
  expect((await readInspection(phone)).fieldValues).toEqual([
    { defId: 'field-drums', recordId: 'inspection-1:item-open-container', value: 2.5 }
  ])
})

test.each([
  ['late in the evening in Honolulu', 'Pacific/Honolulu', '2027-01-12T09:30:00Z', '2027-01-18'],
  ['early in the morning in Guam', 'Pacific/Guam', '2027-01-10T14:30:00Z', '2027-01-18'],
  ['before daylight saving time starts', 'America/Los_Angeles', '2027-03-11T07:30:00Z', '2027-03-17'],
  ['before daylight saving time ends', 'America/Los_Angeles', '2027-11-04T07:30:00Z', '2027-11-11']
])('"7 days" %s counts calendar days in the agency’s time zone', async (_, timeZone, instant, correctBy) => {
  const phone = await createSignedInPhone({
    settings: buildSettings({ agency: { ...buildSettings().agency, timeZone } })
  })
  phone.services.clock.now = () => new Date(instant)
  launchApp(phone, EDITOR)

  await pressButton('7 days')
  await pressButton('Save violation')

  await screen.findByTestId('inspection-card')
  expect((await readInspection(phone)).violations).toMatchObject([{ correctBy }])
})
