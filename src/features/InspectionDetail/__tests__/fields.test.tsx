import { createSignedInPhone } from '@dev/fakes/createSignedInPhone'
import { buildFieldDefinition, buildInspection, buildSettings, INSPECTION_ID } from '@dev/fakes/recordFactories'
import type { FieldDefinition, FieldValue } from '@placard/core'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { router } from 'expo-router'

import { getDraft, saveDraft } from '@/database/queries/drafts'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'

import { launchApp, pressButton, readInspection, renderInspection, typeText } from './renderInspection'

const DRUMS = buildFieldDefinition()

function renderFields(fieldDefinitions: FieldDefinition[], drumValue: FieldValue = null) {
  const fieldValues = drumValue === null ? [] : [{ defId: DRUMS.id, recordId: INSPECTION_ID, value: drumValue }]

  return renderInspection('?tab=fields', {
    settings: buildSettings({ fieldDefinitions }),
    inspections: [buildInspection({ status: 'in_progress', fieldValues })]
  })
}

async function renderFormula(formula: string, drumValue: FieldValue = null) {
  await renderFields(
    [DRUMS, buildFieldDefinition({ id: 'total', key: 'total', label: 'Total', type: 'formula', formula })],
    drumValue
  )

  return within(await screen.findByTestId('formula-total'))
}

describe('a formula field', () => {
  test('recomputes on a keystroke', async () => {
    const row = await renderFormula('drum_count * 55')

    await typeText('Drums on site', '12')

    expect(row.getByText('660')).toBeOnTheScreen()
  })

  test('is blank and names its missing input', async () => {
    await renderFormula('drum_count * 55')

    expect(screen.getByTestId('formula-total')).toHaveTextContent('TotalWaiting for Drums on site')
  })

  test('shows a dash for division by zero', async () => {
    expect((await renderFormula('100 / drum_count', 0)).getByText('—')).toBeOnTheScreen()
  })

  test('shows "Formula error" when it cannot be parsed', async () => {
    expect((await renderFormula('100 *')).getByText('Formula error')).toBeOnTheScreen()
  })

  test('does not block completion with an error', async () => {
    await renderFormula('100 *')

    await pressButton('Complete')

    expect(await screen.findByText('Hazardous waste · Completed')).toBeOnTheScreen()
  })
})

describe('typed input', () => {
  test('is stored as a draft before the typing pause', async () => {
    const { dependencies } = await renderFields([DRUMS])

    await typeText('Drums on site', '1,5')

    await waitFor(async () =>
      expect(await getDraft(dependencies.database, DRAFT_KEYS.fields(INSPECTION_ID))).toEqual({ [DRUMS.id]: '1,5' })
    )
  })

  test('that a killed app left as a draft is saved when the inspection opens', async () => {
    const phone = await createSignedInPhone()
    await saveDraft(phone.dependencies.database, DRAFT_KEYS.fields(INSPECTION_ID), { [DRUMS.id]: '1,5' })

    launchApp(phone, '')

    await waitFor(async () => expect((await readInspection(phone)).fieldValues).toMatchObject([{ value: 1.5 }]))
  })

  test('is saved when the app leaves the foreground', async () => {
    const phone = await renderFields([DRUMS])
    await typeText('Drums on site', '-4')

    await act(async () => phone.services.device.setState({ isInForeground: false }))

    expect((await readInspection(phone)).fieldValues).toMatchObject([{ value: -4 }])
  })

  test('survives switching tabs', async () => {
    await renderFields([DRUMS])
    await typeText('Drums on site', '1,500')

    fireEvent.press(screen.getByRole('tab', { name: 'Violations' }))
    await screen.findByText('No violations recorded')
    fireEvent.press(screen.getByRole('tab', { name: 'Fields' }))

    expect(await screen.findByLabelText('Drums on site')).toHaveDisplayValue('1,500')
  })

  test('gives way to a value that was entered on a screen on top', async () => {
    await renderFields([DRUMS])
    await typeText('Drums on site', '12')
    act(() => router.push(`/inspections/${INSPECTION_ID}?tab=fields`))
    await typeText('Drums on site', '15')

    await pressButton('Back')

    await waitFor(() => expect(screen.getByLabelText('Drums on site')).toHaveDisplayValue('15'))
  })

  test('that is no number replaces the number typed before it with nothing', async () => {
    const phone = await renderFields([DRUMS], 1)

    await typeText('Drums on site', '1,500')

    await waitFor(async () => expect((await readInspection(phone)).fieldValues).toMatchObject([{ value: null }]))
  })

  test('that is no number blocks completion with a message', async () => {
    await renderFields([DRUMS])
    await typeText('Drums on site', '1,500')

    await pressButton('Complete')

    expect(await screen.findByText('Type 1500 or 1.5, without the comma.')).toBeOnTheScreen()
    expect(screen.getByText('Hazardous waste · In progress')).toBeOnTheScreen()
  })
})

describe('a control', () => {
  test('for yes or no saves No as false', async () => {
    const phone = await renderFields([{ ...DRUMS, type: 'bool' }])

    fireEvent.press(await screen.findByRole('radio', { name: 'No' }))

    await waitFor(async () => expect((await readInspection(phone)).fieldValues).toMatchObject([{ value: false }]))
  })

  test('with many choices saves the one chosen in its sheet', async () => {
    const phone = await renderFields([{ ...DRUMS, type: 'choice', choices: ['0', '1', '2 to 5', '6 to 20', 'More'] }])

    await pressButton('Drums on site, Choose one')
    fireEvent.press(screen.getByRole('radio', { name: '6 to 20' }))

    await waitFor(async () => expect((await readInspection(phone)).fieldValues).toMatchObject([{ value: '6 to 20' }]))
  })

  test('for a date can be cleared', async () => {
    const phone = await renderFields([{ ...DRUMS, type: 'date', label: 'Last pickup' }], '2027-01-04')

    await pressButton('Clear Last pickup')

    await waitFor(async () => expect((await readInspection(phone)).fieldValues).toMatchObject([{ value: null }]))
  })

  test('for a CERS field is marked, and grouped after the others', async () => {
    await renderFields([buildFieldDefinition({ id: 'tons', key: 'tons', label: 'Tons a year', isCers: true }), DRUMS])

    const labels = await screen.findAllByText(/^(Drums on site|Tons a year|CERS.*)$/)

    expect(labels.map(label => [label.props.children].flat()[0])).toEqual([
      'Drums on site',
      'CERS reporting',
      'Tons a year',
      'CERS'
    ])
  })
})

describe('a required field whose definition changed after it was filled', () => {
  const choiceField = { ...DRUMS, type: 'choice' as const, choices: ['None', 'Some'], required: true }

  test('shows the earlier value', async () => {
    await renderFields([choiceField], 12)

    expect(await screen.findByText('Recorded as “12” before the office changed this field.')).toBeOnTheScreen()
  })

  test('does not block completion', async () => {
    await renderFields([choiceField], 12)

    await pressButton('Complete')

    expect(await screen.findByText('Hazardous waste · Completed')).toBeOnTheScreen()
  })
})

describe('a submitted inspection', () => {
  const records = { inspections: [buildInspection({ status: 'submitted', score: 88 })] }

  test('has no inputs', async () => {
    await renderInspection('?tab=fields', records)

    expect(await screen.findByText('Not recorded')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Drums on site')).toBeNull()
  })

  test('shows the score that it was submitted with', async () => {
    await renderInspection('', records)

    expect(await screen.findByLabelText('Score 88')).toBeOnTheScreen()
  })
})
