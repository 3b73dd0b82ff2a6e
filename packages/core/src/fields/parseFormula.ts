import { SEVERITIES, type Severity } from '../enums'
import { FormulaSyntaxError, tokenizeFormula, type FormulaToken } from './tokenizeFormula'

export const MAX_FORMULA_LENGTH = 1000
const MAX_FORMULA_DEPTH = 32

const COMPARISON_OPERATORS = ['=', '<>', '<', '<=', '>', '>='] as const
const ADDITIVE_OPERATORS = ['+', '-'] as const
const MULTIPLICATIVE_OPERATORS = ['*', '/'] as const

export type BinaryOperator =
  | (typeof COMPARISON_OPERATORS)[number]
  | (typeof ADDITIVE_OPERATORS)[number]
  | (typeof MULTIPLICATIVE_OPERATORS)[number]

export type FormulaNode =
  | { type: 'number'; value: number }
  | { type: 'field'; key: string }
  | { type: 'negate'; operand: FormulaNode }
  | { type: 'binary'; operator: BinaryOperator; left: FormulaNode; right: FormulaNode }
  | { type: 'sum' | 'min' | 'max'; operands: FormulaNode[] }
  | { type: 'if'; condition: FormulaNode; whenTrue: FormulaNode; whenFalse: FormulaNode }
  | { type: 'count_violations'; severity: Severity }
  | { type: 'points' }

/** `keys` lists the field keys that the formula reads, in lowercase. */
export type ParsedFormula = { kind: 'parsed'; root: FormulaNode; keys: string[] } | { kind: 'error'; message: string }

export function parseFormula(formula: string): ParsedFormula {
  if (formula.length > MAX_FORMULA_LENGTH) {
    return {
      kind: 'error',
      message: `The formula has ${formula.length} characters; the limit is ${MAX_FORMULA_LENGTH}.`
    }
  }
  try {
    return new FormulaParser(tokenizeFormula(formula)).parse()
  } catch (error) {
    if (error instanceof FormulaSyntaxError) return { kind: 'error', message: error.message }
    throw error
  }
}

/** A recursive descent parser with one method per precedence level, lowest first. */
class FormulaParser {
  private readonly tokens: FormulaToken[]
  private readonly keys = new Set<string>()
  private tokenIndex = 0
  private depth = 0

  constructor(tokens: FormulaToken[]) {
    this.tokens = tokens
  }

  parse(): ParsedFormula {
    const root = this.parseComparison()
    if (this.tokenIndex < this.tokens.length) throw this.createError('an operator')
    return { kind: 'parsed', root, keys: [...this.keys] }
  }

  private parseComparison(): FormulaNode {
    const left = this.parseSum()
    const operator = this.acceptSymbol(COMPARISON_OPERATORS)
    return operator ? { type: 'binary', operator, left, right: this.parseSum() } : left
  }

  private parseSum(): FormulaNode {
    return this.parseLeftAssociative(ADDITIVE_OPERATORS, () => this.parseProduct())
  }

  private parseProduct(): FormulaNode {
    return this.parseLeftAssociative(MULTIPLICATIVE_OPERATORS, () => this.parseUnary())
  }

  private parseLeftAssociative(operators: readonly BinaryOperator[], parseOperand: () => FormulaNode): FormulaNode {
    let left = parseOperand()
    for (let operator = this.acceptSymbol(operators); operator; operator = this.acceptSymbol(operators)) {
      left = { type: 'binary', operator, left, right: parseOperand() }
    }
    return left
  }

  private parseUnary(): FormulaNode {
    return this.acceptSymbol(['-']) ? { type: 'negate', operand: this.parseUnary() } : this.parsePrimary()
  }

  private parsePrimary(): FormulaNode {
    if (this.acceptSymbol(['('])) return this.parseUntilClosingParenthesis(() => this.parseComparison())

    const token = this.tokens[this.tokenIndex]
    if (token?.type !== 'number' && token?.type !== 'name')
      throw this.createError('a number, a field key or a function')
    this.tokenIndex += 1

    if (token.type === 'number') return { type: 'number', value: Number(token.text) }
    if (this.acceptSymbol(['('])) return this.parseUntilClosingParenthesis(() => this.parseCall(token.text))
    this.keys.add(token.text)
    return { type: 'field', key: token.text }
  }

  private parseUntilClosingParenthesis(parseContent: () => FormulaNode): FormulaNode {
    this.depth += 1
    if (this.depth > MAX_FORMULA_DEPTH) {
      throw new FormulaSyntaxError(`The formula nests deeper than ${MAX_FORMULA_DEPTH} levels.`)
    }
    const node = parseContent()
    if (!this.acceptSymbol([')'])) throw this.createError('")"')
    this.depth -= 1
    return node
  }

  private parseCall(name: string): FormulaNode {
    switch (name) {
      case 'sum':
      case 'min':
      case 'max':
        return { type: name, operands: this.parseArguments() }
      case 'if': {
        const [condition, whenTrue, whenFalse, surplusArgument] = this.parseArguments()
        if (!condition || !whenTrue || !whenFalse || surplusArgument) {
          throw new FormulaSyntaxError('IF takes 3 arguments: a condition, a value if true and a value if false.')
        }
        return { type: 'if', condition, whenTrue, whenFalse }
      }
      case 'count_violations':
        return { type: name, severity: this.parseSeverity() }
      case 'points':
        return { type: name }
      default:
        throw new FormulaSyntaxError(`Unknown function ${name.toUpperCase()}.`)
    }
  }

  private parseArguments(): FormulaNode[] {
    const nodes = [this.parseComparison()]
    while (this.acceptSymbol([','])) nodes.push(this.parseComparison())
    return nodes
  }

  private parseSeverity(): Severity {
    const severity = SEVERITIES.find(candidate => candidate === this.tokens[this.tokenIndex]?.text)
    if (!severity) throw this.createError(`a severity (${SEVERITIES.join(', ')})`)
    this.tokenIndex += 1
    return severity
  }

  /** Consumes and returns the next token's text if it is one of `symbols`. */
  private acceptSymbol<Text extends string>(symbols: readonly Text[]): Text | undefined {
    const symbol = symbols.find(candidate => candidate === this.tokens[this.tokenIndex]?.text)
    if (symbol) this.tokenIndex += 1
    return symbol
  }

  private createError(expected: string): FormulaSyntaxError {
    const token = this.tokens[this.tokenIndex]
    const actual = token ? `"${token.text}" at character ${token.index + 1}` : 'the end of the formula'
    return new FormulaSyntaxError(`Expected ${expected} but found ${actual}.`)
  }
}
