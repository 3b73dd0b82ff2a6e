import { RADII } from '@placard/core'
import { useMutation } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { useRouter } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import Info from 'lucide-react-native/icons/info'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'

import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import type { QueueEntry } from '@/database/queries/queueEntries'
import { createStyles } from '@/hooks/useTheme'
import { useServices } from '@/services'
import { formatDate, formatTime, formatTimestamp, joinParts } from '@/utils/format'

import { describeDelay } from './queueEntryDisplay'

type QueueEntrySheetProps = { entry: QueueEntry; isQueued: boolean; onClose: () => void }

/** The whole content of one unsynced change, to read or share. */
export function QueueEntrySheet({ entry, isQueued, onClose }: QueueEntrySheetProps): ReactElement {
  const styles = useStyles()
  const router = useRouter()
  const { clock, fileStore, sharing } = useServices()
  const { title, siteName, content, createdAt, photoLocalUri } = entry
  const photoUri = photoLocalUri && fileStore.getUri(photoLocalUri)
  const hasFailed = entry.syncState === 'error'

  const share = useMutation({
    mutationFn: () => {
      const heading = joinParts(title, siteName, `${formatDate(createdAt)}, ${formatTime(createdAt)}`)
      return photoUri ? sharing.shareImage(photoUri, heading) : sharing.shareText(`${heading}\n\n${content}`, heading)
    }
  })

  function openInspection() {
    onClose()
    router.navigate(`/inspections/${entry.inspectionId}`)
  }

  return (
    <Sheet
      title={title}
      subtitle={joinParts(siteName, formatTimestamp(createdAt, clock.now()))}
      onClose={onClose}
      footer={
        <Row isWrapping>
          <Button label="Open inspection" variant="secondary" isExpanded onPress={openInspection} />
          {content || photoUri ? <Button label="Share" icon={Share} isExpanded onPress={share.mutate} /> : null}
        </Row>
      }
    >
      {isQueued ? (
        <Banner
          variant="card"
          tone={hasFailed ? 'danger' : 'neutral'}
          icon={hasFailed ? CircleAlert : Clock}
          title={hasFailed ? 'Not synced' : 'Waiting to sync'}
          message={describeDelay(entry, clock.now()) ?? 'It is safe on this phone.'}
        />
      ) : (
        <Banner
          variant="card"
          tone="neutral"
          icon={Info}
          title="No longer waiting"
          message="Open the inspection to see where it stands."
        />
      )}
      {photoUri ? (
        <Image source={photoUri} accessibilityLabel={content || 'Photo'} contentFit="contain" style={styles.photo} />
      ) : null}
      {content ? (
        <Card>
          <Text selectable>{content}</Text>
        </Card>
      ) : null}
      {share.isError ? (
        <Banner variant="card" tone="danger" icon={CircleAlert} title="Sharing didn’t work. Try again." />
      ) : null}
    </Sheet>
  )
}

const useStyles = createStyles(colors => ({
  photo: { backgroundColor: colors.surfaceMuted, borderRadius: RADII.control, height: 240 }
}))
