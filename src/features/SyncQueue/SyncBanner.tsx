import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'

import { Banner } from '@/components/Banner'
import { showToast } from '@/components/Toast'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import { useSession } from '@/hooks/useSession'
import { useSyncStatus } from '@/hooks/useSyncStatus'

import { useLastSyncedText } from './useLastSyncedText'
import { useManualSync } from './useManualSync'

/** Names the first obstacle to syncing: no connection, an expired session, or a failed cycle. */
export function SyncBanner(): ReactElement | null {
  const { isExpired, signIn } = useSession()
  const isOnline = useSyncStatus(status => status.isOnline)
  const errorMessage = useSyncStatus(status => status.errorMessage)
  const lastSyncedText = useLastSyncedText()
  const { isRefreshing, refresh } = useManualSync()

  if (!isOnline) return <Banner tone="warning" icon={CloudOff} title="Offline." message={lastSyncedText} />
  if (isExpired) {
    const onPress = () => void signIn().catch((error: unknown) => showToast(getErrorMessage(error), 'error'))
    return (
      <Banner
        tone="warning"
        icon={KeyRound}
        title="Session expired."
        message="Keep working. Sign in again to sync."
        action={{ label: 'Sign in', onPress }}
      />
    )
  }
  if (errorMessage) {
    const action = { label: isRefreshing ? 'Syncing…' : 'Try again', onPress: refresh }
    return <Banner tone="warning" icon={CloudAlert} title={errorMessage} message={lastSyncedText} action={action} />
  }
  return null
}
