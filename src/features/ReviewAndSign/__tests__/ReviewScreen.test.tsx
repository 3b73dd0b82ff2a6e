import { buildInspection, LIBRARY_ITEM_ID } from '@dev/fakes/recordFactories'
import { screen } from '@testing-library/react-native'

import {
  pressButton,
  readInspection,
  renderInspection,
  typeText
} from '@/features/InspectionDetail/__tests__/renderInspection'

const COMPLETED = { inspections: [buildInspection({ status: 'completed' })] }

test('a signature needs a name and a drawing', async () => {
  await renderInspection('/review', COMPLETED)

  await pressButton('Sign')
  await pressButton('Save signature')

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen()
  expect(screen.getByText('Sign in the box.')).toBeOnTheScreen()
})

test('the inspector can record that the person in charge declined', async () => {
  await renderInspection('/review', COMPLETED)

  await pressButton('Declined to sign')
  await typeText('Name', 'Ruth Calloway')
  await pressButton('Record as declined')

  expect(await screen.findByText('Declined to sign · Ruth Calloway')).toBeOnTheScreen()
})

describe('on a signed inspection', () => {
  const signature = {
    outcome: 'signed' as const,
    signerName: 'Ruth Calloway',
    signerTitle: 'Owner',
    path: 'M1 1L9 9',
    signedAt: '2027-01-11T18:00:00.000Z'
  }
  const records = { inspections: [buildInspection({ status: 'completed', signature })] }

  test('saving a violation removes the signature after a warning', async () => {
    const phone = await renderInspection(`/violations/${LIBRARY_ITEM_ID}`, records)

    await pressButton('Save violation')
    expect(await screen.findByText(/This removes the signature of Ruth Calloway/)).toBeOnTheScreen()
    await pressButton('Change report')

    await screen.findByTestId('inspection-card')
    expect((await readInspection(phone)).signature).toBeNull()
  })

  test('cancelling the warning keeps the field as it was', async () => {
    await renderInspection('?tab=fields', records)

    await typeText('Drums on site', '7')
    await pressButton('Cancel')

    expect(screen.getByLabelText('Drums on site')).toHaveDisplayValue('')
  })
})
