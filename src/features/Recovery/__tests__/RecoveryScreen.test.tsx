import { createSignedInPhone } from '@dev/fakes/createSignedInPhone'
import { INSPECTION_ID } from '@dev/fakes/recordFactories'
import { renderApp } from '@dev/jest/render'
import { fireEvent, screen } from '@testing-library/react-native'

import { startInspection } from '@/domain/useCases/inspections/startInspection'

jest.mock('@/features/UnscheduledVisit/SiteSearchScreen', () => ({
  SiteSearchScreen: () => {
    throw new Error('Injected render error')
  }
}))

// React logs every error that a boundary catches.
beforeAll(() => void jest.spyOn(console, 'error').mockImplementation())

describe('RecoveryScreen', () => {
  it('reopens the app with the outbox intact after a render error', async () => {
    const { services, dependencies } = await createSignedInPhone()
    await startInspection(dependencies, { inspectionId: INSPECTION_ID })
    renderApp(services)
    fireEvent.press(await screen.findByRole('button', { name: 'Unscheduled visit' }))

    fireEvent.press(await screen.findByRole('button', { name: 'Reopen Placard' }))

    expect(await screen.findByRole('tab', { name: 'Sync, 1 change waiting' })).toBeOnTheScreen()
  })

  it('reopens on the list when the screen that a link opened keeps failing', async () => {
    renderApp((await createSignedInPhone()).services, '/sites/search')

    fireEvent.press(await screen.findByRole('button', { name: 'Reopen Placard' }))

    expect(await screen.findByRole('heading', { name: 'Inspections' })).toBeOnTheScreen()
  })

  it('reopens the app after the database failed to open', async () => {
    const { services } = await createSignedInPhone()
    jest.spyOn(services.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('Injected I/O error'))
    renderApp(services)

    fireEvent.press(await screen.findByRole('button', { name: 'Reopen Placard' }))

    expect(await screen.findByText('Alder Plating Works')).toBeOnTheScreen()
  })
})
