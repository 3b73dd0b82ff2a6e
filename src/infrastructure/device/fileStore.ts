import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

import type { DownloadRequest, FileStore } from '@/domain/ports/FileStore'

import { downloadFile } from './downloadFile'

export const fileStore: FileStore = {
  getUri: path => getFile(path).uri,
  exists: async path => getEntry(path).exists,
  moveFile,
  remove: async path => deleteIfExists(getEntry(path)),
  listFileNames: async directoryPath => {
    const directory = new Directory(Paths.document, directoryPath)
    const entries = directory.exists ? directory.list() : []

    return entries.filter(entry => entry instanceof File).map(file => file.name)
  },
  getSizeInBytes: async path => {
    const entry = getEntry(path)

    return entry.exists ? (entry.size ?? 0) : 0
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  download,
  appendToForm: async (form, fieldName, path, mimeType) => {
    const file = getFile(path)
    // XMLHttpRequest would report a missing file as a network failure.
    if (!file.exists) throw new Error(`File ${path} does not exist`)
    // React Native's XMLHttpRequest reads a `{ uri }` part from disk. Expo's `fetch` does not accept one.
    form.append(fieldName, { uri: file.uri, name: file.name, type: mimeType })
  }
}

function getFile(path: string): File {
  return new File(Paths.document, path)
}

function getEntry(path: string): File | Directory {
  const uri = Paths.join(Paths.document, path)

  return Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri)
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

async function moveFile(sourceUri: string, path: string): Promise<void> {
  const target = getFile(path)
  target.parentDirectory.create({ intermediates: true, idempotent: true })
  await new File(sourceUri).move(target, { overwrite: true })
}

async function download(request: DownloadRequest): Promise<void> {
  const temporaryFile = new File(Paths.cache, `download-${randomUUID()}`)
  try {
    await downloadFile(request, temporaryFile.uri)
    await moveFile(temporaryFile.uri, request.path)
  } finally {
    deleteIfExists(temporaryFile)
  }
}
