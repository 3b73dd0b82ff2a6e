import { SPACING } from '@placard/core'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/Banner'
import { CONTENT_COLUMN } from '@/constants/theme'
import { listMessages } from '@/database/queries/messages'
import { dismissMessage } from '@/domain/useCases/outbox/dismissMessage'
import { useAction } from '@/hooks/useAction'
import { useLocalQuery } from '@/hooks/useLocalQuery'

/** The changes that the server undid, on one inspection or on all. Each stays until the user dismisses it. */
export function MessageList({ inspectionId }: { inspectionId?: string }): ReactElement {
  const { data: messages = [] } = useLocalQuery(['messages'], listMessages)
  const dismissal = useAction(dismissMessage, { isEdit: false })
  const visibleMessages = messages.filter(message => !inspectionId || message.inspectionId === inspectionId)

  return (
    <View style={styles.list}>
      {visibleMessages.map(({ id, title, text }) => (
        <View key={id} style={styles.message}>
          <Banner
            variant="card"
            tone="danger"
            icon={CircleAlert}
            title={title}
            message={text}
            onDismiss={() => dismissal.run({ messageId: id })}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  message: { paddingVertical: SPACING.xs }
})
