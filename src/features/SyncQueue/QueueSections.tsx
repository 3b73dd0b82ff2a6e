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
import { QueueEntrySheet } from './QueueEntrySheet'
import { WaitingEntryRow } from './WaitingEntryRow'

/** A long backlog is shown in pages, which keeps the settings below it within reach. */
const PAGE_SIZE = 20

export function QueueSections({ entries }: { entries: QueueEntry[] }): ReactElement {
  const { retryAll } = useSyncActions()
  const retry = useMutation({ mutationFn: retryAll })
  const [openEntryId, setOpenEntryId] = useState<string | null>(null)
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)

  const [failedEntries, waitingEntries] = partition(entries, entry => entry.syncState === 'error')
  const visibleFailedEntries = failedEntries.slice(0, visibleCount)
  const visibleWaitingEntries = waitingEntries.slice(0, visibleCount - visibleFailedEntries.length)
  const hiddenCount = entries.length - visibleCount
  const openEntry = entries.find(entry => entry.id === openEntryId)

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
        <FailedEntryCard key={entry.id} entry={entry} onOpen={() => setOpenEntryId(entry.id)} />
      ))}
      {visibleWaitingEntries.length > 0 ? (
        <>
          <SectionLabel label="Waiting" />
          <RowGroup>
            {visibleWaitingEntries.map(entry => (
              <WaitingEntryRow key={entry.id} entry={entry} onOpen={() => setOpenEntryId(entry.id)} />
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
      {openEntry ? <QueueEntrySheet entry={openEntry} onClose={() => setOpenEntryId(null)} /> : null}
    </>
  )
}

const styles = StyleSheet.create({ sectionAction: { marginVertical: -12 } })
