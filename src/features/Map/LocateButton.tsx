import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import LocateOff from 'lucide-react-native/icons/locate-off'
import type { ReactElement } from 'react'

import { useConfirm } from '@/components/ConfirmDialog'
import { IconButton } from '@/components/IconButton'
import { showToast } from '@/components/Toast'
import type { Coordinates } from '@/domain/ports/LocationProvider'
import { useUserLocation } from '@/hooks/useUserLocation'
import { useServices } from '@/services'

export function LocateButton({ onLocate }: { onLocate: (position: Coordinates) => void }): ReactElement {
  const { externalLinks, location } = useServices()
  const { permission, position: knownPosition, requestPosition } = useUserLocation()
  const { confirm, confirmDialog } = useConfirm()

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: 'Location is off',
      message: 'Allow location for Placard in Settings to see where you are and sort by distance.',
      confirmLabel: 'Open Settings'
    })
    if (isConfirmed) await externalLinks.openSettings()
  }

  async function locateUser() {
    if (permission === 'blocked') return offerSettings()
    // A fix can take many seconds, so the known position is shown at once and the fix only moves the dot.
    if (knownPosition) onLocate(knownPosition)
    const position = await requestPosition()
    if (knownPosition) return
    if (position) return onLocate(position)
    const isGranted = (await location.getPermission()) === 'granted'
    showToast(
      isGranted ? 'Your location isn’t available. Try again outdoors.' : 'Location is off for Placard.',
      'error'
    )
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon={permission === 'denied' || permission === 'blocked' ? LocateOff : LocateFixed}
        label="My location"
        onPress={locateUser}
      />
      {confirmDialog}
    </>
  )
}
