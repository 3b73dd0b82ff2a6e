import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { pipeline } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { type Options, parse } from 'csv-parse'
import { parse as parseText } from 'csv-parse/sync'
import { chardet } from 'jschardet'
import { createFileError } from '../importErrors'
import { convertParserErrors, measureStream, type Source } from './source'
import { findHeader, MAX_HEADER_ROW_NUMBER, type NameCounter, splitTable } from './tableHeader'

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'windows-1252']
const ENCODING_SAMPLE_BYTES = 64_000_000
const HEADER_SAMPLE_BYTES = 100_000
const DELIMITERS = [',', ';', '\t', '|']

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 1_000_000
}

/** The delimiter that yields the best header. csv-parse's own `delimiter_auto` throws on text that is not ASCII. */
function findDelimiter(sampleText: string, countKnownNames: NameCounter): string | undefined {
  const options = { ...PARSER_OPTIONS, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true }
  const scores = DELIMITERS.map(
    delimiter => findHeader(parseText(sampleText, { ...options, delimiter }), countKnownNames).score
  )
  return DELIMITERS[scores.indexOf(Math.max(...scores))]
}

export async function openCsv(filePath: string, countKnownNames: NameCounter): Promise<Source> {
  const sample = await buffer(createReadStream(filePath, { end: ENCODING_SAMPLE_BYTES - 1 }))
  const { encoding } = chardet.detect(sample, { includeEncodings: ENCODINGS, maxBytes: ENCODING_SAMPLE_BYTES })
  if (!encoding) throw createFileError('The file is not text. Save it again as CSV.')
  const encodingLabel = encoding.replace('-SIG', '')
  const sampleText = new TextDecoder(encodingLabel).decode(sample.subarray(0, HEADER_SAMPLE_BYTES))

  const file = createReadStream(filePath)
  const { stream, getReadFraction } = measureStream(file, (await stat(filePath)).size)
  const decoder = new TextDecoder(encodingLabel, { fatal: true })
  async function* decodeChunks(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true })
  }
  const parser = parse({ ...PARSER_OPTIONS, delimiter: findDelimiter(sampleText, countKnownNames) })
  // An error in any stage reaches the reader through `parser`.
  pipeline(stream, decodeChunks, parser, () => file.destroy())

  const table = await splitTable(convertParserErrors<string[]>('CSV', parser), countKnownNames)
  return { ...table, getReadFraction, close: () => parser.destroy() }
}
