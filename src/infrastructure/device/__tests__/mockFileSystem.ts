/** The part of expo-file-system that the adapters use. Like the native module, it throws on a missing file or parent. */
export const mockDisk = {
  documentsUri: '',
  contentsByUri: new Map<string, string>(),
  directoryUris: new Set<string>()
}

export function resetMockDisk(): void {
  mockDisk.documentsUri = 'file:///container-1/Documents'
  mockDisk.contentsByUri = new Map()
  mockDisk.directoryUris = new Set([mockDisk.documentsUri, 'file:///cache'])
}

type Segment = string | { uri: string }

function joinSegments(...segments: Segment[]): string {
  return segments.map(segment => (typeof segment === 'string' ? segment : segment.uri)).join('/')
}

class Entry {
  uri: string

  constructor(...segments: Segment[]) {
    this.uri = joinSegments(...segments)
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1)
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')))
  }
}

export class File extends Entry {
  get exists(): boolean {
    return mockDisk.contentsByUri.has(this.uri)
  }

  get size(): number {
    return this.readContents().length
  }

  delete(): void {
    if (!mockDisk.contentsByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`)
  }

  async move(target: File, options: { overwrite?: boolean } = {}): Promise<void> {
    if (!target.parentDirectory.exists) throw new Error(`${target.parentDirectory.uri} does not exist`)
    if (target.exists && !options.overwrite) throw new Error(`${target.uri} already exists`)
    mockDisk.contentsByUri.set(target.uri, this.readContents())
    this.delete()
    this.uri = target.uri
  }

  private readContents(): string {
    const contents = mockDisk.contentsByUri.get(this.uri)
    if (contents === undefined) throw new Error(`${this.uri} does not exist`)

    return contents
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return mockDisk.directoryUris.has(this.uri)
  }

  get size(): number {
    return this.list().reduce((sum, file) => sum + file.size, 0)
  }

  create(options: { idempotent?: boolean } = {}): void {
    if (this.exists && !options.idempotent) throw new Error(`${this.uri} already exists`)
    mockDisk.directoryUris.add(this.uri)
  }

  list(): File[] {
    if (!this.exists) throw new Error(`${this.uri} does not exist`)

    return [...mockDisk.contentsByUri.keys()].filter(uri => uri.startsWith(`${this.uri}/`)).map(uri => new File(uri))
  }

  delete(): void {
    for (const file of this.list()) file.delete()
    mockDisk.directoryUris.delete(this.uri)
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(mockDisk.documentsUri)
  },
  cache: new Directory('file:///cache'),
  join: joinSegments,
  info: (uri: string): { isDirectory: boolean } => ({ isDirectory: mockDisk.directoryUris.has(uri) })
}
