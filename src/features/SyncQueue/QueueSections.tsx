import { useMutation } from '@tanstack/react-query'
import partition from 'lodash/partition'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { RowGroup } from '@/components/Card'
import { SectionLabel } from '@/components/SectionLabel'
import type { QueueEntry } from '@/database/queries/queueEntries'
import { useSyncActions } from '@/hooks/useSyncStatus'
import { formatNumber } from '@/utils/format'

import { FailedEntryCard } from './FailedEntryCard'
import { WaitingEntryRow } from './WaitingEntryRow'

/** A long backlog is shown in pages, which keeps the settings below it within reach. */
const PAGE_SIZE = 20

type QueueSectionsProps = { entries: QueueEntry[]; onOpenEntry: (entry: QueueEntry) => void }

export function QueueSections({ entries, onOpenEntry }: QueueSectionsProps): ReactElement {
  const { retryAll } = useSyncActions()
  const retry = useMutation({ mutationFn: retryAll })
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)

  const [failedEntries, waitingEntries] = partition(entries, entry => entry.syncState === 'error')
  const visibleFailedEntries = failedEntries.slice(0, visibleCount)
  const visibleWaitingEntries = waitingEntries.slice(0, visibleCount - visibleFailedEntries.length)
  const hiddenCount = entries.length - visibleCount

  return (
    <>
      {failedEntries.length > 0 ? (
        <SectionLabel
          label="Needs attention"
          color="danger"
          trailing={
            <Button
              label="Retry all"
              variant="text"
              isCompact
              isLoading={retry.isPending}
              onPress={retry.mutate}
              style={styles.sectionAction}
            />
          }
        />
      ) : null}
      {visibleFailedEntries.map(entry => (
        <FailedEntryCard key={entry.id} entry={entry} onOpen={() => onOpenEntry(entry)} />
      ))}
      {visibleWaitingEntries.length > 0 ? (
        <>
          <SectionLabel label="Waiting" />
          <RowGroup>
            {visibleWaitingEntries.map(entry => (
              <WaitingEntryRow key={entry.id} entry={entry} onOpen={() => onOpenEntry(entry)} />
            ))}
          </RowGroup>
        </>
      ) : null}
      {hiddenCount > 0 ? (
        <Button
          label={`Show more (${formatNumber(hiddenCount)} left)`}
          variant="secondary"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({ sectionAction: { marginVertical: -12 } })
