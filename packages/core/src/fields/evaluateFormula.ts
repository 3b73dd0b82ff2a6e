import { removeRoundingError } from './decimalArithmetic'
import {
  createValueResult,
  evaluateNode,
  getFieldResult,
  type FormulaResult,
  type FormulaScope,
  type FormulaViolation
} from './evaluateNode'
import { parseFormula, type ParsedFormula } from './parseFormula'

export type FormulaFields = {
  values: Record<string, number | boolean | null>
  formulas: Record<string, string>
}

export type FormulaContext = FormulaFields & { violations: readonly FormulaViolation[] }

export function evaluateFormula(formula: string, context: FormulaContext): FormulaResult {
  const scope = extendScope({ resultsByKey: new Map(), violations: context.violations }, context)
  return roundResult(evaluateParsedFormula(parseFormula(formula), scope))
}

/** A scope holds unrounded results, so that `third × 3` is 1. Only what leaves the evaluator is rounded. */
export function roundResult(result: FormulaResult): FormulaResult {
  return result.kind === 'value' ? createValueResult(removeRoundingError(result.value)) : result
}

/** Returns `parentScope` plus the results of `fields`, which shadow parent fields with the same key. */
export function extendScope(parentScope: FormulaScope, fields: FormulaFields): FormulaScope {
  const scope = { ...parentScope, resultsByKey: new Map(parentScope.resultsByKey) }
  for (const [key, value] of Object.entries(fields.values)) {
    const result: FormulaResult = value === null ? { kind: 'blank', missingKey: key } : createValueResult(Number(value))
    scope.resultsByKey.set(key.toLowerCase(), result)
  }

  const formulasByKey = new Map(
    Object.entries(fields.formulas).map(([key, text]) => [key.toLowerCase(), parseFormula(text)])
  )
  // Evaluation in dependency order overwrites these entries, except for formulas that depend on a cycle.
  for (const key of formulasByKey.keys()) {
    scope.resultsByKey.set(key, { kind: 'error', message: `The formula "${key}" depends on a circular reference.` })
  }
  for (const [key, formula] of sortByDependencies(formulasByKey)) {
    scope.resultsByKey.set(key, evaluateParsedFormula(formula, scope))
  }
  return scope
}

/** An invalid reference is an error in either branch of an IF, so that it does not wait for a rare input to show. */
function evaluateParsedFormula(formula: ParsedFormula, scope: FormulaScope): FormulaResult {
  if (formula.kind === 'error') return formula
  const invalidReference = formula.keys.map(key => getFieldResult(key, scope)).find(result => result.kind === 'error')
  return invalidReference ?? evaluateNode(formula.root, scope)
}

type DependencyNode = { key: string; formula: ParsedFormula; unresolvedCount: number; dependents: DependencyNode[] }

/** Kahn's topological sort: linear and without recursion, however long a chain is. Omits what depends on a cycle. */
function sortByDependencies(formulasByKey: Map<string, ParsedFormula>): [string, ParsedFormula][] {
  const nodesByKey = new Map<string, DependencyNode>()
  for (const [key, formula] of formulasByKey) nodesByKey.set(key, { key, formula, unresolvedCount: 0, dependents: [] })

  for (const node of nodesByKey.values()) {
    const referencedKeys = node.formula.kind === 'parsed' ? node.formula.keys : []
    for (const dependency of referencedKeys.flatMap(key => nodesByKey.get(key) ?? [])) {
      dependency.dependents.push(node)
      node.unresolvedCount += 1
    }
  }

  const queue = [...nodesByKey.values()].filter(node => node.unresolvedCount === 0)
  for (const node of queue) {
    for (const dependent of node.dependents) {
      dependent.unresolvedCount -= 1
      if (dependent.unresolvedCount === 0) queue.push(dependent)
    }
  }
  return queue.map(node => [node.key, node.formula])
}
