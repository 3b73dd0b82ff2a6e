import type { components } from '@/types/api'

import type { ApiOutboxItem, PhotoUpload } from '../entities/edits'
import type { Inspector, Site, SiteSummary, SyncPage } from '../entities/records'
import type { DownloadRequest } from './FileStore'

export type OutboxBatchEntry = components['schemas']['OutboxBatchEntry']

type JsonRequest = {
  /** Starts with a slash. */
  urlPath: string
  params?: Record<string, string | number | boolean | undefined>
  signal?: AbortSignal
}

export type FileRequest = { urlPath: string } & Pick<DownloadRequest, 'path' | 'onProgress' | 'signal'>

export type PhotoUploadRequest = PhotoUpload & {
  inspectionId: string
  path: string
  onProgress: (fraction: number) => void
}

/** The API as one signed-in user. Every method refreshes the tokens once on a 401 and rejects with an `AppError`. */
export type Api = {
  getJson: <Body>(request: JsonRequest) => Promise<Body>
  downloadFile: (request: FileRequest) => Promise<void>
  downloadPhoto: (photoId: string, path: string) => Promise<void>
  getSite: (siteId: string) => Promise<Site>
  getSyncPage: (cursor: string | null) => Promise<SyncPage>
  listActiveInspectors: () => Promise<Inspector[]>
  searchSites: (query: string, signal?: AbortSignal) => Promise<SiteSummary[]>
  sendOutboxBatch: (items: ApiOutboxItem[]) => Promise<OutboxBatchEntry[]>
  sendOutboxItem: (item: ApiOutboxItem) => Promise<{ version: number }>
  uploadPhoto: (request: PhotoUploadRequest) => Promise<void>
}
