import sumBy from 'lodash/sumBy'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { ProgressBar } from '@/components/ProgressBar'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { getErrorCodeMessage, getErrorMessage } from '@/domain/entities/errorMessages'
import { useSession } from '@/hooks/useSession'
import { useSyncActions, useSyncStatus } from '@/hooks/useSyncStatus'
import { formatNumber } from '@/utils/format'

const RECORD_KINDS = [
  { key: 'sites', label: 'Sites' },
  { key: 'inspections', label: 'Inspections' },
  { key: 'libraryItems', label: 'Library items' }
] as const

export function FirstSyncPanel(): ReactElement {
  const progress = useSyncStatus(status => status.downloadProgress)
  const failureMessage = useSyncStatus(({ isOnline, isSyncing, errorMessage }) => {
    if (!isOnline) return getErrorCodeMessage('first_sign_in_offline')
    return isSyncing ? null : errorMessage
  })
  const counts = progress ? RECORD_KINDS.map(({ key }) => progress[key]) : []

  return (
    <>
      <Text role="heading" variant="heading">
        Getting your work ready
      </Text>
      <ProgressBar label="First sync" progress={sumBy(counts, 'count') / Math.max(sumBy(counts, 'total'), 1)} />
      {RECORD_KINDS.map(({ key, label }) => (
        <ProgressRow key={key} label={label} progress={progress?.[key]} />
      ))}
      {failureMessage ? <FirstSyncFailure message={failureMessage} /> : null}
    </>
  )
}

function ProgressRow({
  label,
  progress
}: {
  label: string
  progress?: { count: number; total: number }
}): ReactElement {
  const isDone = progress !== undefined && progress.count >= progress.total
  return (
    <Row accessible gap="md">
      <Icon icon={isDone ? CircleCheck : CircleDashed} color={isDone ? 'success' : 'accent'} size={22} />
      <Text style={styles.label}>{label}</Text>
      <Text variant="secondary" weight={600} color="textSecondary" isTabular>
        {progress ? `${formatNumber(progress.count)} of ${formatNumber(progress.total)}` : 'Waiting'}
      </Text>
    </Row>
  )
}

function FirstSyncFailure({ message }: { message: string }): ReactElement {
  const { signOut } = useSession()
  const { syncNow } = useSyncActions()
  const cancelSignIn = () => signOut().catch((error: unknown) => showToast(getErrorMessage(error), 'error'))
  return (
    <>
      <Banner variant="card" tone="danger" icon={CircleAlert} title={message} />
      <Row isWrapping>
        <Button label="Sign out" variant="secondary" isExpandedWhenAlone onPress={() => void cancelSignIn()} />
        <Button label="Try again" isExpanded onPress={() => void syncNow()} />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({ label: { flex: 1 } })
