import { isCalendarDate } from '../calendarDates'
import type { FieldDefinition, FieldValue } from '../records'
import type { FormulaResult } from './evaluateNode'
import { tokenizeFormula } from './tokenizeFormula'

const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'short',
  day: 'numeric'
})
const ENTERED_NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 15 })
const RESULT_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 })
const FRACTIONAL_RESULT_FORMAT = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 3 })

/** Formats by the value's own type, because a definition's type may have changed since the value was entered. */
export function formatFieldValue(definition: Pick<FieldDefinition, 'type'>, value: FieldValue): string {
  if (value === null) return ''
  if (typeof value === 'boolean') return value ? 'Yes' : 'No'
  if (typeof value === 'number') return ENTERED_NUMBER_FORMAT.format(value)
  return definition.type === 'date' && isCalendarDate(value) ? DATE_FORMAT.format(new Date(value)) : value
}

export function formatFormulaResult(result: FormulaResult): string {
  switch (result.kind) {
    case 'value':
      return (Math.abs(result.value) < 1 ? FRACTIONAL_RESULT_FORMAT : RESULT_FORMAT).format(result.value)
    case 'blank':
      return ''
    case 'division_by_zero':
      return '—'
    case 'error':
      return 'Formula error'
  }
}

const DISPLAY_SYMBOLS = new Map([
  ['-', '−'],
  ['*', '×'],
  ['/', '÷'],
  ['<=', '≤'],
  ['>=', '≥'],
  ['<>', '≠']
])

/** Rewrites `formula` for reading: `drum_count*55` becomes `Drums on site × 55`. */
export function describeFormula(
  formula: string,
  definitions: readonly Pick<FieldDefinition, 'key' | 'label'>[]
): string {
  const labelsByKey = new Map(definitions.map(definition => [definition.key.toLowerCase(), definition.label]))
  const tokens = tokenizeFormula(formula)
  return tokens
    .map((token, index) => {
      const previousToken = tokens[index - 1]
      const isFunctionName = token.type === 'name' && tokens[index + 1]?.text === '('
      if (isFunctionName) return token.text.toUpperCase()
      if (token.type !== 'symbol') return labelsByKey.get(token.text) ?? token.text
      if (token.text === ',') return ', '
      const symbol = DISPLAY_SYMBOLS.get(token.text) ?? token.text
      const followsOperand =
        previousToken !== undefined && (previousToken.type !== 'symbol' || previousToken.text === ')')
      return followsOperand && !'()'.includes(symbol) ? ` ${symbol} ` : symbol
    })
    .join('')
    .replaceAll(/COUNT_VIOLATIONS\((\w+)\)/g, '$1 violations')
}
