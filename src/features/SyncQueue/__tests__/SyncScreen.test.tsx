import { createFakeServices, SAMPLE_IMAGE_URI } from '@dev/fakes/createFakeServices'
import { createSignedInPhone, type SignedInPhone } from '@dev/fakes/createSignedInPhone'
import { INSPECTION_ID } from '@dev/fakes/recordFactories'
import { buildErrorResponse, buildSuccessResponse, createMockApi } from '@dev/jest/createMockApi'
import { renderApp } from '@dev/jest/render'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { countOutboxItems, listInspectionItems, updateUploadStatus } from '@/database/queries/outbox'
import type { UploadStatus } from '@/domain/entities/outbox'
import { saveNote } from '@/domain/useCases/notes/saveNote'
import { addPhoto } from '@/domain/useCases/photos/addPhoto'

const NOW = new Date(2027, 0, 11, 9, 12)
const NOTE = { inspectionId: INSPECTION_ID, noteId: 'note-1', text: 'Ask about the new clarifier.' }
const REFUSED: Partial<UploadStatus> = { errorCode: 'inspection_cancelled', isRefused: true }

function createPhone(): Promise<SignedInPhone> {
  return createSignedInPhone({}, createFakeServices({ clock: { now: () => NOW } }))
}

async function createPhoneWithNote(uploadStatus?: Partial<UploadStatus>): Promise<SignedInPhone> {
  const phone = await createPhone()
  const { database } = phone.dependencies
  await saveNote(phone.dependencies, NOTE)
  for (const item of await listInspectionItems(database, INSPECTION_ID)) {
    if (uploadStatus) await updateUploadStatus(database, item.id, uploadStatus)
  }
  return phone
}

async function createPhoneWithPhoto(): Promise<SignedInPhone> {
  const phone = await createPhone()
  await addPhoto(phone.dependencies, {
    inspectionId: INSPECTION_ID,
    photoId: 'photo-1',
    sourceUri: SAMPLE_IMAGE_URI,
    caption: null,
    coordinates: null
  })
  return phone
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }))
}

/** Presses the button of an open dialog, which comes after the button of the same name that opened it. */
async function confirmDialog(title: string, buttonName: string): Promise<void> {
  await screen.findByRole('heading', { name: title })
  const [button] = screen.getAllByRole('button', { name: buttonName }).reverse()
  if (button) fireEvent.press(button)
}

describe('the Sync Queue', () => {
  it('lists a waiting change with its site and time', async () => {
    renderApp((await createPhoneWithNote()).services, '/sync')

    expect(await screen.findByRole('button', { name: /Note/ })).toHaveTextContent(
      'NoteAlder Plating Works · 9:12 AMPending'
    )
  })

  it('keeps an opened change on screen when it uploads', async () => {
    const { services } = await createPhoneWithNote()
    createMockApi()
    renderApp(services, '/sync')
    await pressButton(/Note/)

    await act(async () => services.device.setState({ isOnline: true }))

    expect(await screen.findByText('No longer waiting')).toBeOnTheScreen()
    expect(screen.getByText(NOTE.text)).toBeOnTheScreen()
  })

  it('counts the waiting changes on the tab', async () => {
    renderApp((await createPhoneWithNote()).services)

    expect(await screen.findByRole('tab', { name: 'Sync, 1 change waiting' })).toBeOnTheScreen()
  })

  it('shows the error and the next try of a change that failed five times', async () => {
    const { services } = await createPhoneWithNote({ attemptCount: 4, errorCode: 'timeout' })
    createMockApi().enqueueResponses('POST /outbox', 'timeout')
    services.device.setState({ isOnline: true })
    renderApp(services, '/sync')

    expect(await screen.findByTestId('failed-entry')).toHaveTextContent(
      /The connection timed out\. Tried 5 times\..* Next try at 10:12 AM\./
    )
  })

  it('shows the progress of a photo upload', async () => {
    createMockApi().enqueueResponses('POST /photos', async request => {
      request.config.onUploadProgress?.({ loaded: 62, total: 100, progress: 0.62, bytes: 62, lengthComputable: true })
      await new Promise(resolve => request.config.signal?.addEventListener?.('abort', resolve))
      return buildSuccessResponse(request)
    })
    const { services } = await createPhoneWithPhoto()
    services.device.setState({ isOnline: true })
    renderApp(services, '/sync')

    expect(await screen.findByText('62%')).toBeOnTheScreen()
  })

  it.each(['Retry', 'Retry all'])('sends a refused change again on %s', async buttonName => {
    createMockApi()
    const { services } = await createPhoneWithNote(REFUSED)
    services.device.setState({ isOnline: true })
    renderApp(services, '/sync')

    await pressButton(buttonName)

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen()
  })

  it('shares the content of a refused change', async () => {
    const { services } = await createPhoneWithNote(REFUSED)
    renderApp(services, '/sync')

    await pressButton(/Note · Alder Plating Works/)
    await pressButton('Share')

    await waitFor(() =>
      expect(services.device.getState().sharedTexts).toEqual([
        'Note · Alder Plating Works · Jan 11, 2027, 9:12 AM\n\nAsk about the new clarifier.'
      ])
    )
  })

  it('shares the file of an unsynced photo', async () => {
    const { services } = await createPhoneWithPhoto()
    renderApp(services, '/sync')

    await pressButton(/^Photo/)
    await pressButton('Share')

    await waitFor(() =>
      expect(services.device.getState().sharedUris).toEqual(['file:///documents/users/user-dana/photos/photo-1.jpg'])
    )
  })

  it('discards a refused change after confirmation', async () => {
    renderApp((await createPhoneWithNote(REFUSED)).services, '/sync')

    await pressButton('Discard')
    await confirmDialog('Discard this change?', 'Discard')

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen()
  })

  it('names the later changes that a discard removes', async () => {
    const { services, dependencies } = await createPhoneWithNote(REFUSED)
    await saveNote(dependencies, { ...NOTE, text: 'Ask about the old clarifier.' })
    renderApp(services, '/sync')

    await pressButton('Discard')

    expect(await screen.findByText(/with 1 later change that can’t be sent without it/)).toBeOnTheScreen()
  })

  it('shows a long backlog twenty changes at a time', async () => {
    const { services, dependencies } = await createPhone()
    for (let index = 0; index < 23; index++) await saveNote(dependencies, { ...NOTE, noteId: `note-${index}` })
    renderApp(services, '/sync')

    await pressButton('Show more (3 left)')

    expect(screen.getAllByText('Pending')).toHaveLength(23)
  })

  it('names the cause of a failed cycle in a banner', async () => {
    createMockApi().enqueueResponses('GET /sync', buildErrorResponse(500, 'internal_error'))
    const { services } = await createPhone()
    services.device.setState({ isOnline: true })
    renderApp(services, '/sync')

    expect(await screen.findByText('The agency’s server had a problem.')).toBeOnTheScreen()
  })
})

describe('the settings', () => {
  it('show the storage that photos use', async () => {
    renderApp((await createPhoneWithPhoto()).services, '/sync')

    expect(await screen.findByText(/^Photos 1 KB · Data \d+ KB$/)).toBeOnTheScreen()
  })

  it('keep an unsynced change when the user declines to discard it at sign-out', async () => {
    const { services, dependencies } = await createPhoneWithNote()
    renderApp(services, '/sync')

    await pressButton('Sign out')
    await confirmDialog('Discard 1 unsynced change?', 'Stay signed in')

    await waitFor(() => expect(screen.queryByText('Discard 1 unsynced change?')).toBeNull())
    expect(await countOutboxItems(dependencies.database)).toBe(1)
  })

  it('return to sign-in after a confirmed sign-out', async () => {
    createMockApi()
    renderApp((await createPhone()).services, '/sync')

    await pressButton('Sign out')
    await confirmDialog('Sign out?', 'Sign out')

    expect(await screen.findByRole('button', { name: 'Sign in with your agency' })).toBeOnTheScreen()
  })
})
