import type { ReactElement } from 'react'
import type { RefreshControlProps } from 'react-native'

import { useColors } from '@/hooks/useTheme'
import { useServices } from '@/services'

import { useManualSync } from './useManualSync'

/** Returns the `refreshControl` of a list whose pull gesture syncs. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { RefreshControl } = useServices()
  const colors = useColors()
  const { isRefreshing, refresh } = useManualSync()
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  )
}
