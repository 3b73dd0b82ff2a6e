import { SAMPLE_IMAGE_URI } from '@dev/fakes/createFakeServices'
import { buildLibraryItem, buildPastInspection, buildSite } from '@dev/fakes/recordFactories'
import { renderApp } from '@dev/jest/render'
import { screen, waitFor } from '@testing-library/react-native'

import { getDraft } from '@/database/queries/drafts'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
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

test('"Cite again" keeps the earlier text when Android kills the app behind the camera', async () => {
  const { services, dependencies } = await renderInspection('/open-violations', RECORDS)
  services.device.setState({ isPickerStalled: true })
  await pressButton('Cite again')
  await pressButton('Camera: take a photo')
  await waitFor(async () => expect(await getDraft(dependencies.database, DRAFT_KEYS.photoTarget)).not.toBeNull())
  await screen.unmountAsync()
  services.device.setState({ isPickerStalled: false, pendingImageUris: [SAMPLE_IMAGE_URI] })

  renderApp(services)

  expect(await screen.findByDisplayValue('Two open drums.')).toBeOnTheScreen()
})

test('an item that the previous inspection also cited is flagged Repeat', async () => {
  await renderInspection('?tab=violations', RECORDS)

  await pressButton('Add violation')
  await pressButton(/Waste container left open/)
  await pressButton('Save violation')

  expect(await screen.findByTestId('violation-card')).toHaveTextContent(/Repeat/)
})

test('an item that left the library cannot be cited again', async () => {
  await renderInspection('/open-violations', { ...RECORDS, libraryItems: [buildLibraryItem({ active: false })] })

  await screen.findByRole('button', { name: 'Mark corrected' })

  expect(screen.queryByRole('button', { name: 'Cite again' })).toBeNull()
})
