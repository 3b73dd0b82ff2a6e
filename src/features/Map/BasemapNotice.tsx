import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { formatBytes } from '@/utils/format'

import { Notice } from './Notice'
import { useBasemapDownload, useBasemapProgress, useBasemapUri } from './useBasemap'

type Props = { dismissedOutcome: string | undefined; onDismiss: (outcome: string) => void }

/** The street map's download: its progress, or what prevents it. */
export function BasemapNotice({ dismissedOutcome, onDismiss }: Props): ReactElement | null {
  const { outcome, byteCount, retry, allowCellular } = useBasemapDownload()
  const progress = useBasemapProgress()
  const hasBasemap = Boolean(useBasemapUri())
  const isOnline = useSyncStatus(status => status.isOnline)
  const size = formatBytes(byteCount)

  if (!isOnline) {
    return byteCount > 0 && !hasBasemap ? (
      <Notice icon={Download} text="The street map downloads when you’re online" />
    ) : null
  }
  if (progress !== null) {
    return (
      <Card isFloating>
        <Text variant="secondary" weight={600} isTabular>
          Downloading the street map · {Math.round(progress * 100)}% of {size}
        </Text>
        <ProgressBar label="Street map download" progress={progress} />
      </Card>
    )
  }
  if (!outcome || outcome === 'current' || outcome === dismissedOutcome) return null

  const { title, message, action } = {
    needs_cellular_consent: {
      title: `${hasBasemap ? 'New street map' : 'Street map'}, ${size}`,
      message: 'Download it on cellular data, or wait for Wi-Fi.',
      action: { label: 'Download', onPress: allowCellular }
    },
    insufficient_storage: {
      title: 'No room for the street map',
      message: `It needs ${size}. Free up space on this phone.`,
      action: { label: 'Retry', onPress: retry }
    },
    failed: {
      title: 'The street map didn’t download',
      message: hasBasemap ? 'The previous one is still in use.' : 'Pins and parcels still work.',
      action: { label: 'Retry', onPress: retry }
    }
  }[outcome]

  return (
    <Card isFloating>
      <View role="status">
        <Text weight={600}>{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
      </View>
      <Row isWrapping>
        <Button label="Not now" variant="secondary" isCompact isExpanded onPress={() => onDismiss(outcome)} />
        <Button {...action} isCompact isExpanded />
      </Row>
    </Card>
  )
}
