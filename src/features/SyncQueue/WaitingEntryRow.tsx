import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { ListRow } from '@/components/ListRow'
import { SyncBadge } from '@/components/StatusBadges'
import { Text } from '@/components/Text'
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
  const delayText = describeDelay(entry, now)
  return (
    <>
      <ListRow
        icon={ENTRY_ICONS[entry.kind]}
        title={entry.title}
        subtitle={joinParts(entry.siteName, formatTimestamp(entry.createdAt, now))}
        trailing={<SyncBadge state={progress === undefined ? entry.syncState : 'uploading'} progress={progress} />}
        onPress={onOpen}
      />
      {delayText ? (
        <Text variant="secondary" color="textSecondary" style={styles.delay}>
          {delayText}
        </Text>
      ) : null}
    </>
  )
}

// The left padding lines the text up with the row's title.
const styles = StyleSheet.create({ delay: { marginTop: -6, paddingBottom: 12, paddingLeft: 46, paddingRight: 14 } })
