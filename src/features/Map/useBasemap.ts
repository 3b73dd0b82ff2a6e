import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import round from 'lodash/round'
import { create } from 'zustand'

import { getBasemapUri } from '@/domain/useCases/basemap/getBasemapUri'
import { type BasemapUpdateOutcome, updateBasemap } from '@/domain/useCases/basemap/updateBasemap'
import { useSettings } from '@/hooks/useSettings'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useUserDependencies } from '@/hooks/useUserDependencies'

const RETRY_INTERVAL_MS = 15 * 60_000
/** How often a waiting download checks again for Wi-Fi or free space, which takes no request. */
const RECHECK_INTERVAL_MS = 30_000

/** `progress` is null while nothing is downloading. `cellularKey` is the basemap that may use cellular data. */
const useDownloadStore = create<{ progress: number | null; cellularKey: string | null }>(() => ({
  progress: null,
  cellularKey: null
}))

/** The URI of the basemap on the phone: null without one, and undefined until that is known. */
export function useBasemapUri(): string | null | undefined {
  const dependencies = useUserDependencies()
  const { data, isError } = useQuery({
    queryKey: ['basemapUri', dependencies.userId],
    queryFn: () => getBasemapUri(dependencies),
    staleTime: Infinity
  })

  return isError ? null : data
}

export function useBasemapProgress(): number | null {
  return useDownloadStore(state => state.progress)
}

type BasemapDownload = {
  /** Undefined when the agency has no basemap, and until the first attempt ends. */
  outcome: BasemapUpdateOutcome | 'failed' | undefined
  byteCount: number
  retry: () => void
  allowCellular: () => void
}

/** While mounted and online, keeps the phone's basemap equal to the agency's. Its callers share one download. */
export function useBasemapDownload(): BasemapDownload {
  const dependencies = useUserDependencies()
  const queryClient = useQueryClient()
  const basemap = useSettings()?.agency.basemap
  const isOnline = useSyncStatus(status => status.isOnline)

  const { data, isError, refetch } = useQuery({
    queryKey: ['basemapDownload', dependencies.userId, basemap?.key],
    queryFn: basemap
      ? async ({ signal }) => {
          const outcome = await updateBasemap(dependencies, {
            basemap,
            isCellularAllowed: useDownloadStore.getState().cellularKey === basemap.key,
            onProgress: fraction => useDownloadStore.setState({ progress: round(fraction, 2) }),
            signal
          }).finally(() => useDownloadStore.setState({ progress: null }))
          await queryClient.invalidateQueries({ queryKey: ['basemapUri'] })

          return outcome
        }
      : skipToken,
    enabled: isOnline,
    // The notice mounts whenever a card closes, which must not restart a failed download.
    refetchOnMount: false,
    retryOnMount: false,
    staleTime: ({ state }) => (state.data === 'current' ? Infinity : 0),
    refetchInterval: ({ state }) => state.data !== 'current' && (state.error ? RETRY_INTERVAL_MS : RECHECK_INTERVAL_MS)
  })

  function retry() {
    void refetch({ cancelRefetch: false })
  }

  return {
    outcome: isError ? 'failed' : data,
    byteCount: basemap?.byteCount ?? 0,
    retry,
    allowCellular: () => {
      useDownloadStore.setState({ cellularKey: basemap?.key ?? null })
      retry()
    }
  }
}
