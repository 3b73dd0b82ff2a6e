import { Readable } from 'node:stream'
import { ApiError } from '../../../errors'
import { createFileError } from '../importErrors'

export type SourceRow = {
  rowNumber: number
  /** In the order of the source's columns. */
  cells: unknown[]
  /** A layer's unvalidated GeoJSON geometry, in the layer's own coordinates. */
  geometry?: unknown
}

export type Projection = (position: [x: number, y: number]) => [lon: number, lat: number]

/** An open table or map layer. `rows` can be read once. */
export type Source = {
  columns: string[]
  rows: AsyncIterable<SourceRow>
  /** Undefined when the coordinates are longitude and latitude already. */
  projection?: Projection
  /** Tells the administrator how the file was read. */
  note?: string
  getReadFraction(): number
  close(): void
}

/** One trimmed line of text. Empty for a cell that holds no text, number, boolean or date. */
export function getCellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? ''
  if (typeof cell === 'number' || typeof cell === 'boolean') return String(cell)
  if (typeof cell !== 'string') return ''
  // PostgreSQL can store neither NUL nor a lone surrogate.
  return cell
    .replaceAll(/[\u200B\uFEFF]/g, '')
    .replaceAll(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toWellFormed()
    .normalize()
}

/** Reads up to `count` items ahead. `items` still yields every item. */
export async function peekItems<Item>(
  iterable: AsyncIterable<Item>,
  count: number
): Promise<{ firstItems: Item[]; items: AsyncIterable<Item> }> {
  const iterator = iterable[Symbol.asyncIterator]()
  const firstItems: Item[] = []
  while (firstItems.length < count) {
    const next = await iterator.next()
    if (next.done) break
    firstItems.push(next.value)
  }
  async function* readAll() {
    yield* firstItems
    yield* { [Symbol.asyncIterator]: () => iterator }
  }
  return { firstItems, items: readAll() }
}

/** Wraps what a parser throws, so that a damaged file is reported as such and not as a server fault. */
export function convertParserError(formatName: string, error: unknown): ApiError {
  if (error instanceof ApiError) return error
  const detail = error instanceof Error ? error.message : String(error)
  return createFileError(
    `The file cannot be read as ${formatName}: ${getCellText(detail).slice(0, 200).toWellFormed()}`
  )
}

export async function* convertParserErrors<Item>(formatName: string, items: AsyncIterable<Item>): AsyncIterable<Item> {
  try {
    yield* items
  } catch (error) {
    throw convertParserError(formatName, error)
  }
}

export type MeasuredStream = { stream: Readable; getReadFraction: () => number }

/** Passes `input` through, and measures how much of its `byteCount` has been read. */
export function measureStream(input: AsyncIterable<Buffer>, byteCount: number): MeasuredStream {
  let readByteCount = 0
  async function* countBytes() {
    for await (const chunk of input) {
      readByteCount += chunk.length
      yield chunk
    }
  }
  const stream = Readable.from(countBytes(), { objectMode: false })
  return { stream, getReadFraction: () => readByteCount / Math.max(byteCount, 1) }
}
