import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'

import { Banner } from '@/components/Banner'
import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import { getUserName } from '@/domain/entities/describeInspection'

/** Says why the inspection cannot be edited. */
export function ReadOnlyBanner({ detail }: { detail: InspectionDetail }): ReactElement {
  const { inspection, settings, pendingAssigneeName } = detail

  if (inspection.status === 'reassigned') {
    return (
      <Banner
        tone="neutral"
        icon={ArrowLeftRight}
        title="Read-only."
        message={`It goes to ${pendingAssigneeName} at the next sync.`}
      />
    )
  }
  if (inspection.status !== 'submitted') {
    return (
      <Banner
        tone="neutral"
        icon={Lock}
        title="Read-only."
        message={`${getUserName(settings, inspection.assignedUserId)} has this inspection.`}
      />
    )
  }

  return inspection.syncState === 'synced' ? (
    <Banner tone="success" icon={Lock} title="Read-only." message="The agency has this report." />
  ) : (
    <Banner tone="neutral" icon={CloudUpload} title="Read-only." message="Waiting to be sent to the agency." />
  )
}
