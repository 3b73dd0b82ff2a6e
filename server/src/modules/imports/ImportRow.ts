import { MAX_SHORT_TEXT_LENGTH } from '@placard/core'
import { normalizeName } from './columnMapping'
import { quoteValue, RowError } from './importErrors'
import { getCellText, type Projection, type SourceRow } from './sources/source'

/** What databases and spreadsheets write for a missing value. */
const MISSING_VALUE_PATTERN = /^(NULL|null|<Null>|NaN|NA|None|#?N\/A|n\/a|\\N|[-–—]+)$/
const ROUNDED_NUMBER_PATTERN = /^\d[.,]\d+E\+\d+$/i

const BOOLEAN_WORDS: [boolean, string[]][] = [
  [true, ['yes', 'y', 'true', 't', '1', 'active']],
  [false, ['no', 'n', 'false', 'f', '0', 'inactive']]
]

/** A house number or an ID from a numeric column can arrive as "1216.0" or "1,216". */
function removeNumberFormat(text: string): string {
  return text.replace(/^(\d+)\.0$|^(\d{1,3})[, ](\d{3})$/, '$1$2$3')
}

/** What all rows of a file share. */
export type RowLayout = {
  fields: Map<string, { label: string; columnIndexes: number[] }>
  projection: Projection | undefined
}

/**
 * Reads one row's values by field key. A getter returns undefined for a field that is blank or has no column, and throws
 * a RowError for an invalid value.
 */
export class ImportRow {
  readonly rowNumber: number
  readonly geometry: unknown
  readonly projection: Projection | undefined
  private readonly cells: unknown[]
  private readonly fields: RowLayout['fields']

  constructor({ rowNumber, cells, geometry }: SourceRow, { fields, projection }: RowLayout) {
    this.rowNumber = rowNumber
    this.cells = cells
    this.geometry = geometry
    this.fields = fields
    this.projection = projection
  }

  /** Unvalidated, and empty when blank. */
  getRawText(key: string): string {
    const texts = (this.fields.get(key)?.columnIndexes ?? [])
      .map(index => getCellText(this.cells[index]))
      .filter(text => text !== '' && !MISSING_VALUE_PATTERN.test(text))
    return (texts.length > 1 ? texts.map(removeNumberFormat) : texts).join(' ')
  }

  /** `problem` completes a sentence that starts with the field's label and value. */
  createError(key: string, problem: string): RowError {
    const text = this.getRawText(key)
    return new RowError([this.fields.get(key)?.label, text && quoteValue(text), problem].filter(Boolean).join(' '))
  }

  requireValue<Value>(key: string, value: Value | undefined): Value {
    if (value === undefined) throw this.createError(key, 'is missing.')
    return value
  }

  getText(key: string, maxLength = MAX_SHORT_TEXT_LENGTH): string | undefined {
    const text = this.getRawText(key)
    if (text.length > maxLength) throw this.createError(key, `is longer than ${maxLength} characters.`)
    return text || undefined
  }

  /** Keeps the punctuation, because "3.0" and "3" can be different codes. */
  getCode(key: string): string | undefined {
    const text = this.getText(key)
    if (text && ROUNDED_NUMBER_PATTERN.test(text)) {
      throw this.createError(key, 'was rounded by a spreadsheet. Format the column as text, and export it again.')
    }
    // Spreadsheet exports protect leading zeros as ="007" or '007.
    return text?.replace(/^="(.*)"$|^'(\d.*)$/, '$1$2')
  }

  getIdentifier(key: string): string | undefined {
    return this.getCode(key)?.replace(/^(\d+)\.0$/, '$1')
  }

  getInteger(key: string, min: number, max: number): number | undefined {
    const text = this.getText(key)
    if (text === undefined) return undefined
    // Three digits after the separator could be thousands.
    const isNumber = /^\+?\d+([.,]\d{1,2})?(e\+?\d+)?$/i.test(text)
    const value = isNumber ? Number(text.replace(',', '.')) : Number.NaN
    if (Number.isInteger(value) && value >= min && value <= max) return value
    throw this.createError(key, `is not a whole number from ${min} to ${max}.`)
  }

  /** Degrees never reach 1,000, so a comma can only be the decimal separator. */
  getDegrees(key: string, limit: number): number | undefined {
    const text = this.getText(key)?.replace(',', '.').replace('−', '-')
    if (text === undefined) return undefined
    const value = /^[-+]?[\d.]+(e[-+]?\d+)?$/i.test(text) ? Number(text) : Number.NaN
    if (Math.abs(value) <= limit) return value
    throw this.createError(key, `is not a number of degrees from -${limit} to ${limit}.`)
  }

  /** `wordsByValue` holds normalized words, and `expectation` lists the usual ones for the error message. */
  getChoice<Value>(key: string, wordsByValue: [Value, string[]][], expectation: string): Value | undefined {
    const text = this.getText(key)
    if (text === undefined) return undefined
    const word = normalizeName(text)
    const match = wordsByValue.find(([, words]) => words.includes(word))
    if (!match) throw this.createError(key, `is not ${expectation}.`)
    return match[0]
  }

  getBoolean(key: string): boolean | undefined {
    return this.getChoice(key, BOOLEAN_WORDS, 'yes or no')
  }
}
