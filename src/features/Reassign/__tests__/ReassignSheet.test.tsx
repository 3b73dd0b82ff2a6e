import { createSignedInPhone, type SignedInPhone } from '@dev/fakes/createSignedInPhone'
import { buildInspector, buildSettings, INSPECTION_ID, USER_ID } from '@dev/fakes/recordFactories'
import { createMockApi } from '@dev/jest/createMockApi'
import { renderApp } from '@dev/jest/render'
import { fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native'
import { Modal } from 'react-native'

import { listInspectionItems } from '@/database/queries/outbox'

const INSPECTORS = [
  buildInspector({ id: USER_ID, displayName: 'Dana Okafor' }),
  buildInspector({ id: 'user-priya', displayName: 'Priya Shah', role: 'supervisor', openInspectionCount: 2 }),
  buildInspector({ id: 'user-former', displayName: 'Glen Whitaker', active: false }),
  buildInspector()
]

async function openSheet({ isOnline = false, inspectors = INSPECTORS } = {}): Promise<SignedInPhone> {
  const phone = await createSignedInPhone({ settings: buildSettings({ inspectors }) })
  phone.services.device.setState({ isOnline })
  renderApp(phone.services, `/inspections/${INSPECTION_ID}`)
  fireEvent.press(await screen.findByRole('button', { name: 'Reassign' }))
  await screen.findByRole('heading', { name: 'Reassign inspection' })
  return phone
}

function getOptionLabels(): string[] {
  return screen.queryAllByRole('radio').map(option =>
    within(option)
      .getAllByText(/./)
      .map(text => text.props.children)
      .join(' · ')
  )
}

describe('ReassignSheet', () => {
  it('lists the other active inspectors by name, with their open counts, offline', async () => {
    await openSheet()

    expect(getOptionLabels()).toEqual(['Linh Tran · Inspector · 6 open', 'Priya Shah · Supervisor · 2 open'])
  })

  it('refreshes the inspectors while online', async () => {
    createMockApi().enqueueResponses('GET /inspectors', {
      status: 200,
      body: [buildInspector({ openInspectionCount: 9 })]
    })

    await openSheet({ isOnline: true })

    expect(await screen.findByText('Inspector · 9 open')).toBeOnTheScreen()
  })

  it('narrows the inspectors by name', async () => {
    await openSheet()

    fireEvent.changeText(screen.getByLabelText('Search inspectors'), 'sha')

    expect(getOptionLabels()).toEqual(['Priya Shah · Supervisor · 2 open'])
  })

  it('says so when there is no other inspector', async () => {
    await openSheet({ inspectors: INSPECTORS.slice(0, 1) })

    expect(screen.getByText('Your agency has no other active inspector.')).toBeOnTheScreen()
  })

  it('disables the confirmation until an inspector is chosen', async () => {
    await openSheet()

    expect(screen.getByRole('button', { name: 'Choose an inspector' })).toBeDisabled()
  })

  it("asks before Android's back drops a typed reason", async () => {
    await openSheet()
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Called to a spill.')

    await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose')
    await fireEventAsync.press(screen.getByRole('button', { name: 'Keep editing' }))

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Called to a spill.')
  })

  it('queues one reassignment with its reason after a double tap', async () => {
    const { dependencies } = await openSheet()
    fireEvent.press(screen.getByRole('radio', { name: /Linh Tran/ }))
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Called to a spill.')

    const button = screen.getByRole('button', { name: 'Reassign to Linh Tran' })
    fireEvent.press(button)
    fireEvent.press(button)
    await screen.findByText('Reassigning to Linh Tran')

    expect(await listInspectionItems(dependencies.database, INSPECTION_ID)).toMatchObject([
      { edit: { kind: 'reassign_inspection', payload: { toUserId: 'user-linh', reason: 'Called to a spill.' } } }
    ])
  })
})
