import type { ReactElement } from 'react'

import { SyncBadge } from '@/components/StatusBadges'
import type { LocalPhoto } from '@/database/queries/inspectionDetail'
import { getPhotoUploadState } from '@/domain/entities/outbox'
import { useSyncStatus } from '@/hooks/useSyncStatus'

export function PhotoUploadBadge({ photo }: { photo: LocalPhoto }): ReactElement {
  const upload = useSyncStatus(({ activeUpload }) => (activeUpload?.itemId === photo.id ? activeUpload : null))

  return <SyncBadge state={getPhotoUploadState(photo, upload)} progress={upload?.fraction} />
}
