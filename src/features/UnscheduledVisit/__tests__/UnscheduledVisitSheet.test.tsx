import { createSignedInPhone, type SignedInPhone } from '@dev/fakes/createSignedInPhone'
import { buildInspection, buildSettings, INSPECTION_TYPE_ID, SITE_ID } from '@dev/fakes/recordFactories'
import { renderApp } from '@dev/jest/render'
import { fireEvent, screen } from '@testing-library/react-native'

import { listQueueEntries } from '@/database/queries/queueEntries'
import type { InspectionType, SyncPage } from '@/domain/entities/records'

const TYPES: InspectionType[] = [
  { id: 'type-food', name: 'Food', icon: 'food', cersProgramElement: null, active: true },
  { id: 'type-retired', name: 'Body art', icon: 'general', cersProgramElement: null, active: false },
  { id: INSPECTION_TYPE_ID, name: 'Hazardous waste', icon: 'chemical', cersProgramElement: 'e', active: true }
]

async function openSheet(records: Partial<SyncPage> = {}): Promise<SignedInPhone> {
  const phone = await createSignedInPhone({ settings: buildSettings({ inspectionTypes: TYPES }), ...records })
  renderApp(phone.services, `/sites/${SITE_ID}`)
  fireEvent.press(await screen.findByRole('button', { name: /unscheduled visit/i }))
  await screen.findByRole('radio', { name: 'Complaint' })
  return phone
}

describe('UnscheduledVisitSheet', () => {
  it('preselects the only type that the site has used', async () => {
    await openSheet()

    expect(screen.getByRole('radio', { name: /Hazardous waste/ })).toBeChecked()
  })

  it('requires a choice when the site has used several types', async () => {
    await openSheet({ inspections: [buildInspection(), buildInspection({ id: 'second', typeId: 'type-food' })] })

    expect(screen.getByRole('button', { name: 'Choose a type' })).toBeDisabled()
  })

  it('omits inactive types', async () => {
    await openSheet()

    expect(screen.queryByRole('radio', { name: /Body art/ })).toBeNull()
  })

  it('creates and starts one inspection after a double tap, offline', async () => {
    const { dependencies } = await openSheet()

    const button = screen.getByRole('button', { name: 'Start visit' })
    fireEvent.press(button)
    fireEvent.press(button)
    await screen.findByRole('button', { name: 'Complete' })

    expect((await listQueueEntries(dependencies.database)).map(({ kind }) => kind)).toEqual([
      'create_inspection',
      'start_inspection'
    ])
  })
})
