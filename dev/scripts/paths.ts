import path from 'node:path'

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..')
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server')
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/preview')
export const PREVIEW_EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist')
