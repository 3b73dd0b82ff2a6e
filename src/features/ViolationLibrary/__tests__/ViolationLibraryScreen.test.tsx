import { buildLibraryItem } from '@dev/fakes/recordFactories'
import { fireEvent, screen } from '@testing-library/react-native'

import { pressButton, renderInspection } from '@/features/InspectionDetail/__tests__/renderInspection'

const libraryItems = [
  buildLibraryItem({ cersViolationType: '3030017' }),
  buildLibraryItem({ id: 'item-label', code: 'HW-201', title: 'Label missing', category: 'Labels' })
]

function listEditLabels(): string[] {
  return screen.getAllByRole('button', { name: /^Edit / }).map(button => button.props.accessibilityLabel)
}

test('a row shows the code, title, category and CERS violation type', async () => {
  await renderInspection('/library', { libraryItems })

  expect(await screen.findByRole('button', { name: /Waste container left open/ })).toHaveTextContent(
    /HW-112.*Containers · CERS 3030017/
  )
})

test('a category chip keeps the items of that category', async () => {
  await renderInspection('/library', { libraryItems })

  fireEvent.press(await screen.findByRole('radio', { name: 'Labels' }))

  expect(listEditLabels()).toEqual(['Edit HW-201'])
})

test('the Recent chip keeps the items that the inspector has recorded', async () => {
  await renderInspection('/library', { libraryItems })
  await pressButton('Edit HW-201')
  await pressButton('Save violation')
  await screen.findByText('Recorded')

  fireEvent.press(await screen.findByRole('radio', { name: 'Recent' }))

  expect(listEditLabels()).toEqual(['Edit HW-201'])
})
