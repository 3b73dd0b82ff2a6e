import { formatCount, ROLE_LABELS } from '@placard/core'
import { useMutation } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Info from 'lucide-react-native/icons/info'
import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { RowGroup } from '@/components/Card'
import { useConfirm } from '@/components/ConfirmDialog'
import { ListRow } from '@/components/ListRow'
import { SectionLabel } from '@/components/SectionLabel'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import { getStorageUsage } from '@/domain/useCases/session/getStorageUsage'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { useSession } from '@/hooks/useSession'
import { useSettings } from '@/hooks/useSettings'
import { useUserDependencies } from '@/hooks/useUserDependencies'
import { useServices } from '@/services'
import { formatBytes, joinParts } from '@/utils/format'

export function PhoneSection({ unsyncedCount }: { unsyncedCount: number }): ReactElement {
  const { appInfo } = useServices()
  const settings = useSettings()
  return (
    <>
      <SectionLabel label="This phone" />
      <RowGroup>
        <StorageRow />
        {settings ? (
          <ListRow
            icon={User}
            title={settings.user.displayName}
            subtitle={joinParts(ROLE_LABELS[settings.user.role], settings.agency.name)}
            trailing={<SignOutButton unsyncedCount={unsyncedCount} />}
          />
        ) : null}
        <ListRow icon={Info} title="App version" trailing={<Text color="textSecondary">{appInfo.version}</Text>} />
      </RowGroup>
    </>
  )
}

function StorageRow(): ReactElement {
  const dependencies = useUserDependencies()
  const { data: usage } = useLocalQuery(['storageUsage'], () => getStorageUsage(dependencies), {
    enabled: useIsFocused()
  })
  if (!usage) return <ListRow icon={HardDrive} title="Storage used" subtitle="Calculating…" />

  const { photoBytes, mapBytes, dataBytes } = usage
  return (
    <ListRow
      icon={HardDrive}
      title="Storage used"
      subtitle={joinParts(
        describeUsage('Photos', photoBytes),
        describeUsage('Map', mapBytes),
        describeUsage('Data', dataBytes)
      )}
      trailing={<Text weight={600}>{formatBytes(photoBytes + mapBytes + dataBytes)}</Text>}
    />
  )
}

/** Null for an empty category. The spaces are non-breaking, so that a line breaks only between categories. */
function describeUsage(category: string, byteCount: number): string | null {
  return byteCount > 0 ? `${category} ${formatBytes(byteCount)}`.replaceAll(' ', '\u00A0') : null
}

function SignOutButton({ unsyncedCount }: { unsyncedCount: number }): ReactElement {
  const { signOut } = useSession()
  const { confirm, confirmDialog } = useConfirm()
  const { isPending, mutate } = useMutation({
    mutationFn: signOut,
    onError: error => showToast(getErrorMessage(error), 'error')
  })

  async function confirmSignOut() {
    const hasUnsyncedChanges = unsyncedCount > 0
    const isConfirmed = await confirm(
      hasUnsyncedChanges
        ? {
            title: `Discard ${formatCount(unsyncedCount, 'unsynced change')}?`,
            message:
              'Signing out deletes any notes, photos and findings that haven’t reached your agency. You can’t undo this.',
            confirmLabel: 'Discard and sign out',
            cancelLabel: 'Stay signed in',
            isDestructive: true
          }
        : {
            title: 'Sign out?',
            message:
              'Your inspections, your photos and any text you haven’t saved will be removed from this phone. You’ll need a connection to sign in again.',
            confirmLabel: 'Sign out'
          }
    )
    if (isConfirmed) mutate({ isDiscardConfirmed: hasUnsyncedChanges })
  }

  return (
    <>
      <Button
        label="Sign out"
        variant="dangerText"
        isCompact
        isLoading={isPending}
        onPress={() => void confirmSignOut()}
        style={{ marginVertical: -4 }}
      />
      {confirmDialog}
    </>
  )
}
