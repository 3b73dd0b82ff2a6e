import { SAMPLE_IMAGE_URI } from '@dev/fakes/createFakeServices'
import { createSignedInPhone } from '@dev/fakes/createSignedInPhone'
import { buildInspection, INSPECTION_ID, LIBRARY_ITEM_ID, USER_ID } from '@dev/fakes/recordFactories'
import { renderApp } from '@dev/jest/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import { getDraft } from '@/database/queries/drafts'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'

import { launchApp, pressButton, readInspection, renderInspection, typeText } from './renderInspection'

const NOTES_TAB = '?tab=notes'

describe('a note', () => {
  test('shows its time and author', async () => {
    const createdAt = new Date(2027, 0, 4, 9, 12).toISOString()
    const note = { id: 'note-1', inspectionId: INSPECTION_ID, authorId: USER_ID, text: 'Gate code 4411', createdAt }

    await renderInspection(NOTES_TAB, { inspections: [buildInspection({ notes: [note] })] })

    expect(await screen.findByTestId('note-card')).toHaveTextContent(/9:12 AM · Dana Okafor/)
  })

  test('that is half typed survives the app being killed', async () => {
    const phone = await renderInspection(NOTES_TAB)
    await typeText('Add a note', 'Foreman gave cons')
    await screen.unmountAsync()

    launchApp(phone, NOTES_TAB)

    expect(await screen.findByDisplayValue('Foreman gave cons')).toBeOnTheScreen()
  })

  test('is saved once when Save is tapped twice before a render', async () => {
    const phone = await renderInspection(NOTES_TAB)
    await typeText('Add a note', 'Foreman gave consent.')

    const saveButton = screen.getByRole('button', { name: 'Save note' })
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)

    expect(await screen.findByTestId('note-card')).toHaveTextContent(/Foreman gave consent.*Dana Okafor.*Pending/)
    expect((await readInspection(phone)).notes).toHaveLength(1)
  })

  test('leaves the composer empty when closing the keyboard applies an autocorrection', async () => {
    await renderInspection(NOTES_TAB)
    await typeText('Add a note', 'Foreman gave consnet')
    const input = screen.getByLabelText('Add a note')
    jest.spyOn(Keyboard, 'dismiss').mockImplementationOnce(() => fireEvent.changeText(input, 'Foreman gave consent'))

    await pressButton('Save note')

    await screen.findByTestId('note-card')
    await waitFor(() => expect(input).toHaveDisplayValue(''))
  })

  test('reopens with its saved text after a change is discarded', async () => {
    await renderInspection(NOTES_TAB)
    await typeText('Add a note', 'Gate code 4411')
    await pressButton('Save note')
    fireEvent.press(await screen.findByTestId('note-card'))
    await typeText('Note', 'Gate')

    await pressButton('Close')
    await pressButton('Discard')

    fireEvent.press(screen.getByTestId('note-card'))
    await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gate code 4411'))
  })

  test('is deleted after a confirmation', async () => {
    await renderInspection(NOTES_TAB)
    await typeText('Add a note', 'Wrong site.')
    await pressButton('Save note')
    fireEvent.press(await screen.findByTestId('note-card'))

    await pressButton('Delete')
    await pressButton('Delete note')

    expect(await screen.findByText('No notes or photos')).toBeOnTheScreen()
  })
})

describe('a photo', () => {
  test('gets its caption in the viewer', async () => {
    const phone = await renderInspection(NOTES_TAB)
    await pressButton('Take a photo')
    fireEvent.press(await screen.findByTestId('photo-card'))

    await pressButton('Add a caption')
    await typeText('Caption', 'Open drums beside line 2')
    await pressButton('Save')

    await waitFor(async () =>
      expect((await readInspection(phone)).photos).toMatchObject([{ caption: 'Open drums beside line 2' }])
    )
  })

  test('is deleted in the viewer after a confirmation', async () => {
    await renderInspection(NOTES_TAB)
    await pressButton('Take a photo')
    fireEvent.press(await screen.findByTestId('photo-card'))

    await pressButton('Delete')
    await pressButton('Delete photo')

    expect(await screen.findByText('No notes or photos')).toBeOnTheScreen()
  })

  test('is refused with a warning under 200 MB of free space', async () => {
    const { services } = await renderInspection(NOTES_TAB)
    services.device.setState({ freeBytes: 150_000_000 })

    await pressButton('Take a photo')

    expect(
      await screen.findByText('This phone has less than 200 MB free. Free up space to add photos.')
    ).toBeOnTheScreen()
  })

  test('leads to Settings when camera access is off', async () => {
    const { services } = await renderInspection(NOTES_TAB)
    services.device.setState({ cameraPermission: 'blocked' })

    await pressButton('Take a photo')
    await pressButton('Open Settings')

    expect(services.device.getState().settingsOpenCount).toBe(1)
  })
})

test('a submitted inspection offers no way to add a note or a photo', async () => {
  await renderInspection(NOTES_TAB, { inspections: [buildInspection({ status: 'submitted' })] })

  await screen.findByText('No notes or photos')

  expect(screen.queryByLabelText('Add a note')).toBeNull()
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull()
})

test('when Android kills the app behind the camera, the violation reopens with its text and the photo', async () => {
  const phone = await createSignedInPhone({ inspections: [buildInspection({ id: 'other' }), buildInspection()] })
  phone.services.device.setState({ isPickerStalled: true })
  launchApp(phone, `/violations/${LIBRARY_ITEM_ID}`)
  await typeText('Comment', 'Two open drums')
  await pressButton('Camera: take a photo')
  await waitFor(async () => expect(await getDraft(phone.dependencies.database, DRAFT_KEYS.photoTarget)).not.toBeNull())
  await screen.unmountAsync()
  phone.services.device.setState({ isPickerStalled: false, pendingImageUris: [SAMPLE_IMAGE_URI] })

  renderApp(phone.services)
  await pressButton('Save violation')

  await screen.findByTestId('violation-card')
  const { photos, violations } = await readInspection(phone)
  expect(photos).toMatchObject([{ inspectionId: INSPECTION_ID }])
  expect(violations).toMatchObject([{ comment: 'Two open drums', photoIds: [photos[0]?.id] }])
})
