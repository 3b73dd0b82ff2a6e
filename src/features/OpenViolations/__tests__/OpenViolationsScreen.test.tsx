import { buildLibraryItem, buildPastInspection, buildSite } from '@dev/fakes/recordFactories'
import { screen } from '@testing-library/react-native'

import { pressButton, readInspection, renderInspection } from '@/features/InspectionDetail/__tests__/renderInspection'

const RECORDS = { sites: [buildSite({ history: [buildPastInspection()] })] }

test('Overview leads to the open violations with their due dates', async () => {
  await renderInspection('', RECORDS)

  await pressButton(/1 violation still open/)

  expect(await screen.findByText(/^Overdue since Jul 1/)).toBeOnTheScreen()
})

test('"Mark corrected" records a correction on the current inspection', async () => {
  const phone = await renderInspection('/open-violations', RECORDS)

  await pressButton('Mark corrected')

  await screen.findByRole('button', { name: 'Undo' })
  expect((await readInspection(phone)).corrections).toMatchObject([
    { violationId: 'inspection-past:item-open-container' }
  ])
})

test('"Cite again" records the violation with the earlier text', async () => {
  await renderInspection('', RECORDS)
  await pressButton(/1 violation still open/)

  await pressButton('Cite again')
  await pressButton('Save violation')

  await pressButton('Cited again · Edit')
  expect(await screen.findByDisplayValue('Two open drums.')).toBeOnTheScreen()
})

test('an item that left the library cannot be cited again', async () => {
  await renderInspection('/open-violations', { ...RECORDS, libraryItems: [buildLibraryItem({ active: false })] })

  await screen.findByRole('button', { name: 'Mark corrected' })

  expect(screen.queryByRole('button', { name: 'Cite again' })).toBeNull()
})
