export type FormulaToken = { type: 'number' | 'name' | 'string' | 'symbol'; text: string; index: number }

export class FormulaSyntaxError extends Error {}

const TOKEN_PATTERN = /(\d+\.?\d*|\.\d+)|([a-z_]\w*)|["'“‘](\w*)["'”’]|(<=|>=|<>|!=|==|\S)/gi

const CANONICAL_SYMBOLS = new Map([
  ['−', '-'],
  ['×', '*'],
  ['÷', '/'],
  ['≤', '<='],
  ['≥', '>='],
  ['≠', '<>'],
  ['!=', '<>'],
  ['==', '=']
])

/** Splits `formula` into lowercase tokens and drops a leading `score =`. Any other character becomes a symbol. */
export function tokenizeFormula(formula: string): FormulaToken[] {
  const tokens = [...formula.matchAll(TOKEN_PATTERN)].map(createToken)
  const hasScorePrefix = tokens[0]?.text === 'score' && tokens[1]?.text === '='
  return hasScorePrefix ? tokens.slice(2) : tokens
}

function createToken(match: RegExpMatchArray): FormulaToken {
  const [text, number, name, quotedText] = match
  const index = match.index ?? 0
  if (number !== undefined) return { type: 'number', text, index }
  if (name !== undefined) return { type: 'name', text: name.toLowerCase(), index }
  if (quotedText !== undefined) return { type: 'string', text: quotedText.toLowerCase(), index }
  return { type: 'symbol', text: CANONICAL_SYMBOLS.get(text) ?? text, index }
}
