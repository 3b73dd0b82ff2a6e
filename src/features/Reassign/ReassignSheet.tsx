import { MAX_SHORT_TEXT_LENGTH } from '@placard/core'
import sortBy from 'lodash/sortBy'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ReactElement, useEffect, useState } from 'react'
import { Keyboard } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { TextField } from '@/components/TextField'
import { showToast } from '@/components/Toast'
import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import type { Inspector } from '@/domain/entities/records'
import { reassignInspection } from '@/domain/useCases/inspections/reassignInspection'
import { refreshInspectors } from '@/domain/useCases/sync/refreshInspectors'
import { UnsavedInputBanner } from '@/features/InspectionDetail/actions/UnsavedInputBanner'
import { useAction } from '@/hooks/useAction'
import { useLocalMutation } from '@/hooks/useLocalMutation'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useServices } from '@/services'

import { InspectorPicker } from './InspectorPicker'

export function ReassignSheet({ detail, onClose }: { detail: InspectionDetail; onClose: () => void }): ReactElement {
  const { haptics } = useServices()
  const isOnline = useSyncStatus(status => status.isOnline)
  const { mutate: refresh } = useLocalMutation(refreshInspectors, { isEdit: false })
  const reassignment = useAction(reassignInspection)
  const [targetId, setTargetId] = useState<string | null>(null)
  const [reason, setReason] = useState('')
  const [lastFocusedInput, setLastFocusedInput] = useState<'search' | 'reason' | null>(null)
  // The keyboard and the footer together would leave no room for the search results.
  const isSearching = useKeyboardState(state => state.isVisible) && lastFocusedInput === 'search'

  // A failure needs no message: the list from the last sync stays, and the server checks the choice.
  useEffect(() => {
    if (isOnline) refresh()
  }, [isOnline, refresh])

  const { inspection, settings } = detail
  const candidates = sortBy(
    settings.inspectors.filter(({ id, active }) => active && id !== inspection.assignedUserId),
    'displayName'
  )
  const target = candidates.find(({ id }) => id === targetId)
  const isOwnInspection = inspection.assignedUserId === settings.user.id

  function selectTarget(id: string) {
    Keyboard.dismiss()
    setTargetId(id)
  }

  function reassignTo({ id, displayName }: Inspector) {
    reassignment.run({ inspectionId: inspection.id, toUserId: id, reason }, () => {
      haptics.play('success')
      showToast(`Reassigning to ${displayName}`)
      onClose()
    })
  }

  return (
    <Sheet
      title="Reassign inspection"
      subtitle={`${isOwnInspection ? 'Your' : 'Its'} notes, photos and violations go with it.`}
      hasUnsavedInput={reason !== ''}
      onClose={onClose}
      footer={
        isSearching ? null : (
          <>
            {reassignment.errorMessage ? (
              <Banner variant="card" tone="danger" icon={CircleAlert} title={reassignment.errorMessage} />
            ) : null}
            <TextField
              label="Reason"
              placeholder="Optional"
              value={reason}
              maxLength={MAX_SHORT_TEXT_LENGTH}
              enterKeyHint="done"
              onChangeText={setReason}
              onFocus={() => setLastFocusedInput('reason')}
            />
            <Button
              label={target ? `Reassign to ${target.displayName}` : 'Choose an inspector'}
              isDisabled={!target}
              isLoading={reassignment.isPending}
              onPress={() => target && reassignTo(target)}
            />
          </>
        )
      }
    >
      {isSearching ? null : <UnsavedInputBanner inspection={inspection} />}
      <InspectorPicker
        inspectors={candidates}
        selectedId={targetId}
        onSelect={selectTarget}
        onSearchFocus={() => setLastFocusedInput('search')}
      />
    </Sheet>
  )
}
