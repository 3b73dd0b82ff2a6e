// Only the legacy API reports a download's status and headers, which tell the API's response from a captive portal's.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy'

import { DownloadError, type DownloadRequest } from '@/domain/ports/FileStore'

/** Writes the response body to `targetUri`, whatever the response. Rejects unless it is the API's, with status 200. */
export async function downloadFile(
  { url, headers, onProgress, signal }: DownloadRequest,
  targetUri: string
): Promise<void> {
  if (signal?.aborted) throw new DownloadError(url, null)

  const task = createDownloadResumable(
    url,
    targetUri,
    // iOS's default background session waits for a connection indefinitely instead of failing.
    { headers, sessionType: FileSystemSessionType.FOREGROUND },
    ({ totalBytesWritten, totalBytesExpectedToWrite }) =>
      onProgress?.({
        receivedBytes: totalBytesWritten,
        totalBytes: totalBytesExpectedToWrite > 0 ? totalBytesExpectedToWrite : null
      })
  )
  const cancelTask = () => void task.cancelAsync()
  signal?.addEventListener('abort', cancelTask)

  const response = await task
    .downloadAsync()
    .catch((cause: unknown) => Promise.reject(new DownloadError(url, null, { cause })))
    .finally(() => signal?.removeEventListener('abort', cancelTask))

  const isFromApi = Object.keys(response?.headers ?? {}).some(name => name.toLowerCase() === 'x-request-id')
  if (!response || !isFromApi) throw new DownloadError(url, null)
  if (response.status !== 200) throw new DownloadError(url, response.status)
}
