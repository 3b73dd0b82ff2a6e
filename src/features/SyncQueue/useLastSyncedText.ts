import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useToday } from '@/hooks/useToday'
import { useServices } from '@/services'
import { formatTimestamp } from '@/utils/format'

/** "Last synced 8:42 AM" */
export function useLastSyncedText(): string {
  const { clock } = useServices()
  const lastSyncedAt = useSyncStatus(status => status.lastSyncedAt)
  // Renders again on the next day, when the text must gain a date.
  useToday()
  return lastSyncedAt ? `Last synced ${formatTimestamp(lastSyncedAt, clock.now())}` : 'Not synced yet'
}
