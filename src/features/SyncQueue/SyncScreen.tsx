import { formatCount } from '@placard/core'
import { useIsFocused } from 'expo-router'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { type ReactElement, useState } from 'react'

import { EmptyState, ErrorState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { Screen, ScreenScrollView } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SkeletonList } from '@/components/Skeleton'
import { listQueueEntries, type QueueEntry } from '@/database/queries/queueEntries'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { joinParts } from '@/utils/format'

import { PhoneSection } from './PhoneSection'
import { QueueEntrySheet } from './QueueEntrySheet'
import { QueueSections } from './QueueSections'
import { SyncBanner } from './SyncBanner'
import { useLastSyncedText } from './useLastSyncedText'
import { useManualSync } from './useManualSync'
import { useSyncRefreshControl } from './useSyncRefreshControl'

export function SyncScreen(): ReactElement {
  const {
    data: entries,
    isError,
    refetch
  } = useLocalQuery(['queueEntries'], listQueueEntries, { enabled: useIsFocused() })
  const isSyncing = useSyncStatus(status => status.isSyncing)
  const lastSyncedText = useLastSyncedText()
  const { isRefreshing, refresh } = useManualSync()
  const refreshControl = useSyncRefreshControl()
  // The sheet outlives its entry: iOS cannot dismiss a modal while the share sheet is presented on top of it.
  const [openedEntry, setOpenedEntry] = useState<QueueEntry | null>(null)
  const queuedEntry = entries?.find(entry => entry.id === openedEntry?.id)
  const waitingText = entries?.length ? `${formatCount(entries.length, 'change')} waiting` : null

  return (
    <Screen>
      <ScreenHeader
        title="Sync"
        subtitle={joinParts(waitingText, isSyncing ? 'Syncing…' : lastSyncedText)}
        trailing={
          <IconButton variant="header" icon={RefreshCw} label="Sync now" isDisabled={isRefreshing} onPress={refresh} />
        }
      />
      <SyncBanner />
      {entries ? (
        <ScreenScrollView refreshControl={refreshControl}>
          {entries.length > 0 ? (
            <QueueSections entries={entries} onOpenEntry={setOpenedEntry} />
          ) : (
            <EmptyState
              icon={CloudCheck}
              tone="success"
              title="Everything is synced"
              message="Changes you make without a signal wait here until you reconnect."
            />
          )}
          <PhoneSection unsyncedCount={entries.length} />
        </ScreenScrollView>
      ) : null}
      {!entries && isError ? <ErrorState title="Your changes didn’t load" onRetry={() => void refetch()} /> : null}
      {!entries && !isError ? <SkeletonList rowCount={3} /> : null}
      {openedEntry ? (
        <QueueEntrySheet
          entry={queuedEntry ?? openedEntry}
          isQueued={queuedEntry !== undefined}
          onClose={() => setOpenedEntry(null)}
        />
      ) : null}
    </Screen>
  )
}
