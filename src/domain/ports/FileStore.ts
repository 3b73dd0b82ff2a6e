type DownloadProgress = {
  receivedBytes: number
  /** Null when the response has no `Content-Length`. */
  totalBytes: number | null
}

export type DownloadRequest = {
  url: string
  headers: Record<string, string>
  path: string
  onProgress?: (progress: DownloadProgress) => void
  signal?: AbortSignal
}

export class DownloadError extends Error {
  /** The API's HTTP status. Null for a network failure, an abort, or a response that is not from the API. */
  readonly status: number | null

  constructor(url: string, status: number | null, options?: ErrorOptions) {
    super(`Download of ${url} failed with ${status === null ? 'no API response' : `status ${status}`}`, options)
    this.name = 'DownloadError'
    this.status = status
  }
}

/**
 * The app's documents directory. Every `path` is relative to it, because iOS changes its absolute location between
 * launches. Writing a file creates its parent directories and replaces an existing file.
 */
export type FileStore = {
  /** Returns the URI from which an image or a map loads `path`. It is valid for this launch only: never store it. */
  getUri: (path: string) => string
  exists: (path: string) => Promise<boolean>
  /** Moves the temporary file at `sourceUri`, such as a compressed image, to `path`. */
  moveFile: (sourceUri: string, path: string) => Promise<void>
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  remove: (path: string) => Promise<void>
  /** Resolves to the names of the files directly in `directoryPath`, or to none when it is missing. */
  listFileNames: (directoryPath: string) => Promise<string[]>
  /** Resolves to the size of a file, or of a directory with its contents, or to 0 when `path` is missing. */
  getSizeInBytes: (path: string) => Promise<number>
  getFreeBytes: () => Promise<number>
  /** Writes `path` only after a complete 200 response from the API. Rejects with a `DownloadError` otherwise. */
  download: (request: DownloadRequest) => Promise<void>
  /** Appends the file at `path` to a multipart body. Rejects when the file is missing. */
  appendToForm: (form: FormData, fieldName: string, path: string, mimeType: string) => Promise<void>
}
