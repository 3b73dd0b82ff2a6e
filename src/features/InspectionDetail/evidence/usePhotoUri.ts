import { useQuery, useQueryClient } from '@tanstack/react-query'

import type { LocalPhoto } from '@/database/queries/inspectionDetail'
import { downloadPhotoFile } from '@/domain/useCases/photos/downloadPhotoFile'
import { refreshLocalQueries } from '@/hooks/useLocalQuery'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useUserDependencies } from '@/hooks/useUserDependencies'

/** Returns the URI of the photo's file, and downloads a file that is only on the server. */
export function usePhotoUri({ id, inspectionId, localUri }: LocalPhoto): {
  uri: string | null
  isDownloading: boolean
} {
  const dependencies = useUserDependencies()
  const queryClient = useQueryClient()
  const isOnline = useSyncStatus(status => status.isOnline)
  // A query, so that two views of one photo share a download.
  const { isFetching } = useQuery({
    queryKey: ['photoDownload', id],
    queryFn: async () => {
      await downloadPhotoFile(dependencies, { inspectionId, photoId: id })
      await refreshLocalQueries(queryClient)

      return null
    },
    enabled: localUri === null && isOnline,
    gcTime: 0
  })

  return { uri: localUri && dependencies.fileStore.getUri(localUri), isDownloading: isFetching }
}
