import { buildInspection, buildSyncPage, INSPECTION_ID } from '@dev/fakes/recordFactories'
import { renderWithServices } from '@dev/jest/render'
import { setUpSyncTest, type SyncTest } from '@dev/jest/setUpSyncTest'
import { fireEvent, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import { Text } from 'react-native'

import { getInspectionDetail } from '@/database/queries/inspectionDetail'
import { startInspection } from '@/domain/useCases/inspections/startInspection'
import { useLocalMutation } from '@/hooks/useLocalMutation'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { useSession } from '@/hooks/useSession'

import { SessionProvider } from '../SessionProvider'

const WAIT_OPTIONS = { timeout: 10_000 }

function InspectionState(): ReactElement {
  const { data } = useLocalQuery(['inspection'], database => getInspectionDetail(database, INSPECTION_ID))
  const { mutate } = useLocalMutation(startInspection)

  return (
    <Text
      onPress={() => mutate({ inspectionId: INSPECTION_ID })}
    >{`${data?.inspection.status}, ${data?.inspection.syncState}`}</Text>
  )
}

function SessionGate(): ReactElement | null {
  return useSession().status === 'ready' ? <InspectionState /> : null
}

function renderProvider({ services }: SyncTest): void {
  renderWithServices(
    <SessionProvider>
      <SessionGate />
    </SessionProvider>,
    services
  )
}

test('launch shows the stored records while the API does not answer', async () => {
  const phone = await setUpSyncTest()
  phone.api.enqueueResponses('GET /sync', () => new Promise(() => undefined))

  renderProvider(phone)

  expect(await screen.findByText('assigned, synced', {}, WAIT_OPTIONS)).toBeOnTheScreen()
})

test('a download refreshes the visible queries', async () => {
  const phone = await setUpSyncTest()
  phone.api.enqueueResponses('GET /sync', {
    status: 200,
    body: buildSyncPage({ inspections: [buildInspection({ status: 'completed' })] })
  })

  renderProvider(phone)

  expect(await screen.findByText('completed, synced', {}, WAIT_OPTIONS)).toBeOnTheScreen()
})

test('an edit is uploaded without any other trigger', async () => {
  const phone = await setUpSyncTest()
  renderProvider(phone)

  fireEvent.press(await screen.findByText('assigned, synced', {}, WAIT_OPTIONS))

  expect(await screen.findByText('in_progress, synced', {}, WAIT_OPTIONS)).toBeOnTheScreen()
  expect(phone.api.listSentItems()).toMatchObject([{ kind: 'start_inspection' }])
})
