import type { AxiosRequestConfig } from 'axios'

import { ApiError, AppError } from '@/domain/entities/errors'
import type { Api, FileRequest, OutboxBatchEntry, PhotoUploadRequest } from '@/domain/ports/Api'
import type { AuthApi, TokenStore } from '@/domain/ports/AuthApi'
import { DownloadError, type FileStore } from '@/domain/ports/FileStore'

import { createAuthorizer } from './createAuthorizer'
import { createHttpClient } from './createHttpClient'

/** For photos and sync pages, the two large transfers. */
const TRANSFER_TIMEOUT_MS = 60_000

type Dependencies = {
  apiUrl: string
  authApi: AuthApi
  fileStore: FileStore
  tokenStore: TokenStore
  /** Aborts when the session closes. It cancels every request that brings no signal of its own. */
  sessionSignal: AbortSignal
}

export function createApi({ apiUrl, authApi, fileStore, tokenStore, sessionSignal }: Dependencies): Api {
  const sendRequest = createHttpClient(apiUrl)
  const authorize = createAuthorizer(authApi, tokenStore)

  function request<Body>(config: AxiosRequestConfig): Promise<Body> {
    return authorize(headers => sendRequest({ ...config, headers, signal: config.signal ?? sessionSignal }))
  }

  function downloadFile({ urlPath, signal = sessionSignal, ...options }: FileRequest): Promise<void> {
    return authorize(headers =>
      fileStore.download({ ...options, url: apiUrl + urlPath, headers, signal }).catch((error: unknown) => {
        throw error instanceof DownloadError ? toAppError(error, signal) : error
      })
    )
  }

  async function downloadPhoto(photoId: string, path: string): Promise<void> {
    const controller = new AbortController()
    const abort = (): void => controller.abort()
    const timer = setTimeout(abort, TRANSFER_TIMEOUT_MS)
    sessionSignal.addEventListener('abort', abort)
    if (sessionSignal.aborted) abort()

    try {
      await downloadFile({ urlPath: `/photos/${photoId}`, path, signal: controller.signal })
    } finally {
      clearTimeout(timer)
      sessionSignal.removeEventListener('abort', abort)
    }
  }

  async function uploadPhoto({ photoId, path, onProgress, ...fields }: PhotoUploadRequest): Promise<void> {
    const form = new FormData()
    form.append('id', photoId)
    for (const [name, value] of Object.entries(fields)) {
      if (value !== null) form.append(name, String(value))
    }
    await fileStore.appendToForm(form, 'file', path, 'image/jpeg')

    await request({
      method: 'POST',
      url: '/photos',
      data: form,
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0)
    })
  }

  return {
    downloadFile,
    downloadPhoto,
    uploadPhoto,
    getJson: ({ urlPath, params, signal }) => request({ url: urlPath, params, signal }),
    getSite: siteId => request({ url: `/sites/${siteId}` }),
    getSyncPage: cursor => request({ url: '/sync', params: { since: cursor }, timeout: TRANSFER_TIMEOUT_MS }),
    listActiveInspectors: () => request({ url: '/inspectors', params: { active: true } }),
    searchSites: (query, signal) => request({ url: '/sites', params: { q: query }, signal }),
    sendOutboxBatch: async items => {
      const body = await request<{ results: OutboxBatchEntry[] }>({
        method: 'POST',
        url: '/outbox/batch',
        data: { items }
      })
      return body.results
    },
    sendOutboxItem: item => request({ method: 'POST', url: '/outbox', data: item })
  }
}

/** The file store reports the status of a failed download but not its body, so the code follows from the status. */
function toAppError({ message, status }: DownloadError, signal: AbortSignal): AppError {
  if (status === null) return new AppError(signal.aborted ? 'request_cancelled' : 'network_failure', message)
  if (status === 401) return new ApiError(status, { code: 'unauthenticated', message })

  return new ApiError(status, { code: status === 403 || status === 404 ? 'not_found' : 'internal_error', message })
}
