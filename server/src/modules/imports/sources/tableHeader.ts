import { createFileError } from '../importErrors'
import { getCellText, peekItems, type Source, type SourceRow } from './source'

/** Reports often have a title and blank rows above the header. */
export const MAX_HEADER_ROW_NUMBER = 30
const MAX_COLUMN_COUNT = 1000

/** Returns how many of `names` the import would use as columns. */
export type NameCounter = (names: string[]) => number

/** The header is the row with the most known column names, and among those the first with the most values. */
export function findHeader(rows: unknown[][], countKnownNames: NameCounter): { index: number; score: number } {
  const scores = rows.map(cells => {
    const names = cells.slice(0, MAX_COLUMN_COUNT).map(getCellText).filter(Boolean)
    // One known name can be a coincidence in a data row.
    const knownNameCount = countKnownNames(names)
    return (knownNameCount > 1 ? knownNameCount : 0) * MAX_COLUMN_COUNT + names.length
  })
  const score = Math.max(0, ...scores)
  return { index: scores.indexOf(score), score }
}

/** Gives every column a name of its own. */
function getColumnNames(headerCells: unknown[]): string[] {
  const names = headerCells.map((cell, index) => getCellText(cell) || `Column ${index + 1}`)
  return names.map((name, index) => (names.indexOf(name) === index ? name : `${name} (column ${index + 1})`))
}

/** Splits `records`, which include the blank rows, into the header's columns and the data rows below it. */
export async function splitTable(
  records: AsyncIterable<unknown[]>,
  countKnownNames: NameCounter
): Promise<Pick<Source, 'columns' | 'rows'>> {
  const { firstItems, items } = await peekItems(records, MAX_HEADER_ROW_NUMBER)
  const header = findHeader(firstItems, countKnownNames)
  const headerCells = firstItems[header.index]
  if (!headerCells || header.score === 0) throw createFileError('The file is empty.')
  if (headerCells.length > MAX_COLUMN_COUNT) throw createFileError('The file has more than 1,000 columns.')
  const headerTexts = headerCells.map(getCellText)

  async function* readRows(): AsyncIterable<SourceRow> {
    let rowNumber = 0
    for await (const cells of items) {
      rowNumber += 1
      const isBlank = cells.every(cell => getCellText(cell) === '')
      const isHeader = headerTexts.every((text, index) => getCellText(cells[index]) === text)
      if (rowNumber > header.index && !isBlank && !isHeader) yield { rowNumber, cells }
    }
  }
  return { columns: getColumnNames(headerCells), rows: readRows() }
}
