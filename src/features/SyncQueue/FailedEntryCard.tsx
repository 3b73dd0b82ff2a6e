import { formatCount, SPACING } from '@placard/core'
import { useMutation } from '@tanstack/react-query'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useConfirm } from '@/components/ConfirmDialog'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { Touchable } from '@/components/Touchable'
import { listDependentItems } from '@/database/queries/outbox'
import type { QueueEntry } from '@/database/queries/queueEntries'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import { discardOutboxItem } from '@/domain/useCases/outbox/discardOutboxItem'
import { useLocalMutation } from '@/hooks/useLocalMutation'
import { useSyncActions } from '@/hooks/useSyncStatus'
import { useUserDependencies } from '@/hooks/useUserDependencies'
import { joinParts } from '@/utils/format'

import { describeDelay } from './queueEntryDisplay'

export function FailedEntryCard({ entry, onOpen }: { entry: QueueEntry; onOpen: () => void }): ReactElement {
  const { clock, database } = useUserDependencies()
  const { retryItem } = useSyncActions()
  const { confirm, confirmDialog } = useConfirm()
  const retry = useMutation({ mutationFn: () => retryItem(entry.id) })
  const discard = useLocalMutation(discardOutboxItem)
  const title = joinParts(entry.title, entry.siteName)

  async function confirmDiscard() {
    const dependentCount = (await listDependentItems(database, entry.id)).length
    const dependentText =
      dependentCount > 0 ? `, with ${formatCount(dependentCount, 'later change')} that can’t be sent without it` : ''
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: `“${entry.title}” at ${entry.siteName} will be deleted from this phone${dependentText}. You can’t undo this.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true
    })
    if (!isConfirmed) return

    await discard.mutateAsync({ itemId: entry.id })
    showToast('Change discarded')
  }

  return (
    <Card testID="failed-entry">
      <Touchable accessibilityHint="Shows the change, to read or share" onPress={onOpen} style={styles.summary}>
        <Icon icon={CircleAlert} color="danger" size={22} />
        <View style={styles.texts}>
          <Text weight={600}>{title}</Text>
          {entry.content ? (
            <Text variant="secondary" numberOfLines={2}>
              {entry.content}
            </Text>
          ) : null}
          <Text variant="secondary" color="textSecondary">
            {describeDelay(entry, clock.now())}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Touchable>
      <Row isWrapping>
        <Button
          label="Discard"
          variant="secondary"
          isCompact
          isExpanded
          onPress={() => void confirmDiscard().catch((error: unknown) => showToast(getErrorMessage(error), 'error'))}
        />
        <Button
          label="Retry"
          icon={RefreshCw}
          isCompact
          isExpanded
          isLoading={retry.isPending}
          onPress={retry.mutate}
        />
      </Row>
      {confirmDialog}
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.xs },
  texts: { flex: 1, gap: 2 }
})
