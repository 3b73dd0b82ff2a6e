import { formatCount } from '@placard/core'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Info from 'lucide-react-native/icons/info'
import LoaderCircle from 'lucide-react-native/icons/loader-circle'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import type { ReactElement } from 'react'

import { Banner } from '@/components/Banner'
import type { VisibleInspection } from '@/features/InspectionList/selectInspections'
import { useSyncStatus } from '@/hooks/useSyncStatus'

import { toLonLat } from './createPins'
import { Notice } from './Notice'
import type { LayerStatus } from './useAreaLayers'

type LayerNoticeProps = { parcelStatus: LayerStatus; addressStatus: LayerStatus; onRetry: () => void }

/** Says why the parcel or address layer is incomplete, whenever it is. */
export function LayerNotice({ parcelStatus, addressStatus, onRetry }: LayerNoticeProps): ReactElement | null {
  const isOnline = useSyncStatus(status => status.isOnline)

  if (!isOnline) {
    const details = { offline: ' Showing your sites’ parcels only.', too_large: ' Zoom in to see parcels.' }
    const detail = parcelStatus === 'offline' || parcelStatus === 'too_large' ? details[parcelStatus] : ''

    return <Notice icon={CloudOff} text={`Offline.${detail}`} isWarning />
  }
  if (parcelStatus === 'failed' || addressStatus === 'failed') {
    const title = parcelStatus === 'failed' ? 'Parcels didn’t load' : 'Addresses didn’t load'

    return (
      <Banner
        variant="card"
        tone="warning"
        icon={TriangleAlert}
        title={title}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    )
  }
  if (parcelStatus === 'too_large') return <Notice icon={ZoomIn} text="Zoom in to see parcels" />
  if (parcelStatus === 'loading') return <Notice icon={LoaderCircle} text="Loading parcels…" />
  if (parcelStatus === 'hidden' && addressStatus === 'too_large') {
    return <Notice icon={ZoomIn} text="Zoom in to see addresses" />
  }

  return null
}

type PinNoticeProps = { inspections: VisibleInspection[]; hasFilter: boolean }

/** Says why the map has no pins, or fewer than the list has cards. */
export function PinNotice({ inspections, hasFilter }: PinNoticeProps): ReactElement | null {
  if (inspections.length === 0) {
    return <Notice icon={Info} text={hasFilter ? 'No inspections match your filters' : 'No inspections assigned'} />
  }
  const unmappedCount = inspections.filter(({ site }) => !toLonLat(site)).length

  return unmappedCount > 0 ? (
    <Notice icon={MapPinOff} text={`${formatCount(unmappedCount, 'inspection')} not on the map`} />
  ) : null
}
