import type { ReactElement } from 'react'

import { ListRow } from '@/components/ListRow'
import { SyncBadge } from '@/components/StatusBadges'
import type { QueueEntry } from '@/database/queries/queueEntries'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useServices } from '@/services'
import { formatTimestamp, joinParts } from '@/utils/format'

import { describeDelay, ENTRY_ICONS } from './queueEntryDisplay'

export function WaitingEntryRow({ entry, onOpen }: { entry: QueueEntry; onOpen: () => void }): ReactElement {
  const now = useServices().clock.now()
  const progress = useSyncStatus(({ activeUpload }) =>
    activeUpload?.itemId === entry.id ? activeUpload.fraction : undefined
  )
  const lines = [joinParts(entry.siteName, formatTimestamp(entry.createdAt, now)), describeDelay(entry, now)]
  return (
    <ListRow
      icon={ENTRY_ICONS[entry.kind]}
      title={entry.title}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={<SyncBadge state={progress === undefined ? entry.syncState : 'uploading'} progress={progress} />}
      onPress={onOpen}
    />
  )
}
