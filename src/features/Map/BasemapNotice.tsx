import Download from 'lucide-react-native/icons/download'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ComponentProps, type ReactElement, useState } from 'react'

import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { Text } from '@/components/Text'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { formatBytes } from '@/utils/format'

import { useBasemapDownload, useBasemapProgress } from './useBasemap'

/** The street map's download: its progress, or what stands in its way. */
export function BasemapNotice(): ReactElement | null {
  const { outcome, byteCount, retry, allowCellular } = useBasemapDownload()
  const progress = useBasemapProgress()
  const isOnline = useSyncStatus(status => status.isOnline)
  const [dismissedOutcome, setDismissedOutcome] = useState<typeof outcome>()
  const size = formatBytes(byteCount)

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
  if (!isOnline || !outcome || outcome === 'current' || outcome === dismissedOutcome) return null

  const banners: Record<typeof outcome, ComponentProps<typeof Banner>> = {
    needs_cellular_consent: {
      tone: 'accent',
      icon: Download,
      title: `Street map, ${size}`,
      message: 'Download it on cellular data, or wait for Wi-Fi.',
      action: { label: 'Download', onPress: allowCellular }
    },
    insufficient_storage: {
      tone: 'warning',
      icon: HardDrive,
      title: 'No room for the street map',
      message: `It needs ${size}. Free up space on this phone.`,
      action: { label: 'Retry', onPress: retry }
    },
    failed: {
      tone: 'warning',
      icon: TriangleAlert,
      title: 'The street map didn’t download',
      message: 'Pins and parcels still work.',
      action: { label: 'Retry', onPress: retry }
    }
  }

  return <Banner variant="card" {...banners[outcome]} onDismiss={() => setDismissedOutcome(outcome)} />
}
