import type { Severity, ViolationStatus } from '../enums'
import { addDecimals, removeRoundingError } from './decimalArithmetic'
import type { BinaryOperator, FormulaNode } from './parseFormula'

export type FormulaResult =
  | { kind: 'value'; value: number }
  | { kind: 'blank'; missingKey: string }
  | { kind: 'division_by_zero' }
  | { kind: 'error'; message: string }

export type FormulaViolation = { severity: Severity; status: ViolationStatus; points: number }

/** `resultsByKey` holds every field that a formula may read, by lowercase key. */
export type FormulaScope = { resultsByKey: Map<string, FormulaResult>; violations: readonly FormulaViolation[] }

/** Out and Corrected on site count against a site; Not observed does not. */
export function isCitedViolation(violation: { status: ViolationStatus }): boolean {
  return violation.status !== 'not_observed'
}

export function getFieldResult(key: string, scope: FormulaScope): FormulaResult {
  return (
    scope.resultsByKey.get(key) ?? {
      kind: 'error',
      message: `No number, yes/no or formula field has the key "${key}".`
    }
  )
}

export function createValueResult(value: number): FormulaResult {
  return Number.isFinite(value) ? { kind: 'value', value } : { kind: 'error', message: 'The result is too large.' }
}

export function evaluateNode(node: FormulaNode, scope: FormulaScope): FormulaResult {
  switch (node.type) {
    case 'number':
      return createValueResult(node.value)
    case 'field':
      return getFieldResult(node.key, scope)
    case 'negate':
      return applyToValue(node.operand, scope, value => createValueResult(-value))
    case 'binary':
      return applyToValue(node.left, scope, left =>
        applyToValue(node.right, scope, right => applyOperator(node.operator, left, right))
      )
    case 'sum':
      return reduceOperands(node.operands, scope, addDecimals)
    case 'min':
      return reduceOperands(node.operands, scope, (left, right) => Math.min(left, right))
    case 'max':
      return reduceOperands(node.operands, scope, (left, right) => Math.max(left, right))
    case 'if':
      return applyToValue(node.condition, scope, value =>
        evaluateNode(value === 0 ? node.whenFalse : node.whenTrue, scope)
      )
    case 'count_violations':
      return createValueResult(
        scope.violations.filter(violation => isCitedViolation(violation) && violation.severity === node.severity).length
      )
    case 'points':
      return createValueResult(
        scope.violations.filter(isCitedViolation).reduce((total, violation) => addDecimals(total, violation.points), 0)
      )
  }
}

/** Passes the value of `node` to `apply`. A result without a value propagates unchanged. */
function applyToValue(node: FormulaNode, scope: FormulaScope, apply: (value: number) => FormulaResult): FormulaResult {
  const result = evaluateNode(node, scope)
  return result.kind === 'value' ? apply(result.value) : result
}

function reduceOperands(
  operands: FormulaNode[],
  scope: FormulaScope,
  combine: (left: number, right: number) => number
): FormulaResult {
  const values: number[] = []
  for (const operand of operands) {
    const result = evaluateNode(operand, scope)
    if (result.kind !== 'value') return result
    values.push(result.value)
  }
  return createValueResult(values.reduce(combine))
}

function applyOperator(operator: BinaryOperator, left: number, right: number): FormulaResult {
  switch (operator) {
    case '+':
      return createValueResult(addDecimals(left, right))
    case '-':
      return createValueResult(addDecimals(left, -right))
    case '*':
      return createValueResult(left * right)
    case '/':
      return right === 0 ? { kind: 'division_by_zero' } : createValueResult(left / right)
    default:
      return createValueResult(Number(COMPARATORS[operator](removeRoundingError(left), removeRoundingError(right))))
  }
}

const COMPARATORS = {
  '=': (left: number, right: number) => left === right,
  '<>': (left: number, right: number) => left !== right,
  '<': (left: number, right: number) => left < right,
  '<=': (left: number, right: number) => left <= right,
  '>': (left: number, right: number) => left > right,
  '>=': (left: number, right: number) => left >= right
}
