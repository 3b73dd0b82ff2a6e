import { buildInspection, buildLibraryItem, COLLEAGUE_ID, INSPECTION_ID, USER_ID } from '@dev/fakes/recordFactories'
import { fireEvent, screen } from '@testing-library/react-native'

import { listInspectionItems } from '@/database/queries/outbox'

import { pressButton, renderInspection, typeText } from './renderInspection'

async function recordViolation(): Promise<void> {
  await pressButton('Add violation')
  await pressButton('Edit HW-112')
  await pressButton('Save violation')
  await screen.findByText('Recorded')
  await pressButton('Back')
  await screen.findByTestId('violation-card')
}

test('the second tap of a double tap on Start does not complete the inspection', async () => {
  await renderInspection('')

  await pressButton('Start')

  expect(await screen.findByRole('button', { name: 'Complete' })).toBeDisabled()
})

test('Complete opens a violation that is Out without a corrective action', async () => {
  await renderInspection('?tab=violations', {
    inspections: [buildInspection({ status: 'in_progress' })],
    libraryItems: [buildLibraryItem({ defaultCorrectiveAction: '' })]
  })
  await recordViolation()

  await pressButton('Complete')

  expect(await screen.findByText('Say what the owner must do.')).toBeOnTheScreen()
})

describe('Submit', () => {
  const records = { inspections: [buildInspection({ status: 'completed' })] }

  test('sends the follow-up on the due date of the violation that is Out', async () => {
    const { dependencies } = await renderInspection('?tab=violations', records)
    jest.setSystemTime(new Date('2027-01-11T18:00:00Z'))
    await recordViolation()

    await pressButton('Submit')
    fireEvent.press(await screen.findByRole('radio', { name: 'Schedule a follow-up' }))
    await pressButton('Submit inspection')

    await screen.findByText('Hazardous waste · Submitted')
    const items = await listInspectionItems(dependencies.database, INSPECTION_ID)
    expect(items.at(-1)?.edit).toMatchObject({
      kind: 'submit_inspection',
      payload: { score: 96, followUpDate: '2027-02-10' }
    })
  })

  test('offers no follow-up when no violation is Out', async () => {
    await renderInspection('', records)

    await pressButton('Submit')

    await screen.findByRole('button', { name: 'Submit inspection' })
    expect(screen.queryByRole('radio', { name: 'Schedule a follow-up' })).toBeNull()
  })

  test('warns of a note that was typed but not saved', async () => {
    await renderInspection('?tab=notes', records)
    await typeText('Add a note', 'Call the owner')
    fireEvent.press(screen.getByRole('tab', { name: 'Overview' }))

    await pressButton('Submit')

    expect(await screen.findByText(/The note you started/)).toBeOnTheScreen()
  })

  test('warns of a change to a note that was typed but not saved', async () => {
    await renderInspection('?tab=notes', records)
    await typeText('Add a note', 'Call the owner')
    await pressButton('Save note')
    fireEvent.press(await screen.findByTestId('note-card'))
    await typeText('Note', 'Call the owner on Friday')
    fireEvent.press(screen.getByRole('tab', { name: 'Overview' }))

    await pressButton('Submit')

    expect(await screen.findByText(/Your changes to the note from/)).toBeOnTheScreen()
  })
})

test('Reassign warns of a note that was typed but not saved', async () => {
  await renderInspection('?tab=notes')
  await typeText('Add a note', 'Call the owner')
  fireEvent.press(screen.getByRole('tab', { name: 'Overview' }))

  await pressButton('Reassign')

  expect(await screen.findByText(/The note you started/)).toBeOnTheScreen()
})

test('Overview says who had a reassigned inspection and why it moved', async () => {
  const assignment = {
    id: 'assignment-1',
    inspectionId: INSPECTION_ID,
    fromUserId: COLLEAGUE_ID,
    toUserId: USER_ID,
    reason: 'Called to a spill.',
    source: 'manual' as const,
    createdAt: '2027-01-11T16:00:00.000Z'
  }

  await renderInspection('', { inspections: [buildInspection({ assignments: [assignment] })] })

  expect(await screen.findByText('Reassigned from Linh Tran Called to a spill.')).toBeOnTheScreen()
})
