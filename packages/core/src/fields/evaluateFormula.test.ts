import * as fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { evaluateFormula, type FormulaContext } from './evaluateFormula'
import type { FormulaResult } from './evaluateNode'
import { buildViolation } from './testFactories'

function evaluate(formula: string, context: Partial<FormulaContext> = {}): FormulaResult {
  return evaluateFormula(formula, { values: {}, formulas: {}, violations: [], ...context })
}

describe('evaluateFormula', () => {
  test.each([
    ['2 + 3 * 4', 14],
    ['(2 + 3) * 4', 20],
    ['10 - 4 - 3', 3],
    ['24 / 4 / 2', 3],
    ['10 − 6 ÷ 3 × 2', 6],
    ['-3 * -(1 + 1)', 6],
    ['-0', 0],
    ['.5 + 1.', 1.5],
    ['score = 100 − 4', 96],
    ['SUM(1, 2, 3)', 6],
    ['min(4, 2, 3)', 2],
    ['Max(4, 9, 3)', 9],
    ['IF(2 > 1, 10, 20)', 10],
    ['IF(2 < 1, 10, 20)', 20],
    ['IF(2 >= 2, 10, 20)', 10],
    ['IF(3 ≤ 2, 10, 20)', 20],
    ['IF(2 <> 2, 10, 20)', 20],
    ['IF(2 = 2, 10, 20)', 10]
  ])('evaluates %s to %d', (formula, value) => {
    expect(evaluate(formula)).toEqual({ kind: 'value', value })
  })

  test.each([
    ['0.1 + 0.2', 0.3],
    ['IF(0.1 + 0.2 = 0.3, 1, 0)', 1],
    ['IF(0.1 * 3 = 0.3, 1, 0)', 1],
    ['0.1 + 0.2 - 0.3', 0],
    ['1000000.1 - 1000000', 0.1],
    ['1 / 3 * 3', 1],
    ['0.000000000001 * 2', 0.000000000002],
    ['123456789012345 + 1', 123456789012346]
  ])('has no binary rounding error in %s', (formula, value) => {
    expect(evaluate(formula)).toEqual({ kind: 'value', value })
  })

  test('reads field keys in any letter case', () => {
    expect(evaluate('DRUMCOUNT * 55', { values: { drumCount: 12 } })).toEqual({ kind: 'value', value: 660 })
  })

  test('reads true as 1 and false as 0', () => {
    expect(evaluate('yes * 10 + no', { values: { yes: true, no: false } })).toEqual({ kind: 'value', value: 10 })
  })

  describe('with violations', () => {
    const violations = [
      buildViolation({ severity: 'major', status: 'out', points: 4 }),
      buildViolation({ severity: 'major', status: 'corrected_on_site', points: 2 }),
      buildViolation({ severity: 'major', status: 'not_observed', points: 7 }),
      buildViolation({ severity: 'minor', status: 'out', points: 1 })
    ]

    test('POINTS adds Out and Corrected on site, but not Not observed', () => {
      expect(evaluate('POINTS()', { violations })).toEqual({ kind: 'value', value: 7 })
    })

    test.each(['major', '"major"', "'Major'", '“MAJOR”'])('COUNT_VIOLATIONS(%s) counts cited majors', severity => {
      expect(evaluate(`COUNT_VIOLATIONS(${severity})`, { violations })).toEqual({ kind: 'value', value: 2 })
    })
  })

  test.each(['days + 1', '0 * days', 'SUM(1, days)', 'MIN(1, days)', 'MAX(1, days)', 'IF(days > 1, 1, 2)'])(
    'returns blank for %s when the input is missing',
    formula => {
      expect(evaluate(formula, { values: { days: null } })).toEqual({ kind: 'blank', missingKey: 'days' })
    }
  )

  test.each(['1 / 0', '0 / 0', '1 / (0.1 + 0.2 - 0.3)'])('returns division_by_zero for %s', formula => {
    expect(evaluate(formula)).toEqual({ kind: 'division_by_zero' })
  })

  test.each(['IF(1, 5, 1 / 0)', 'IF(0, days, 5)'])('evaluates only the chosen branch of %s', formula => {
    expect(evaluate(formula, { values: { days: null } })).toEqual({ kind: 'value', value: 5 })
  })

  test.each([
    ['', 'Expected a number, a field key or a function but found the end of the formula.'],
    ['1 + * 2', 'Expected a number, a field key or a function but found "*" at character 5.'],
    ['(1 + 2', 'Expected ")" but found the end of the formula.'],
    ['1,5', 'Expected an operator but found "," at character 2.'],
    ['POINTS(1)', 'Expected ")" but found "1" at character 8.'],
    ['AVERAGE(1)', 'Unknown function AVERAGE.'],
    ['IF(1, 2)', 'IF takes 3 arguments: a condition, a value if true and a value if false.'],
    ['COUNT_VIOLATIONS(grave)', 'Expected a severity (minor, major, critical) but found "grave" at character 18.'],
    ['constructor', 'No number, yes/no or formula field has the key "constructor".'],
    ['IF(1, 5, typo)', 'No number, yes/no or formula field has the key "typo".']
  ])('returns an error for "%s"', (formula, message) => {
    expect(evaluate(formula)).toEqual({ kind: 'error', message })
  })

  test('returns an error when the result overflows', () => {
    expect(evaluate('big * big', { values: { big: 1e200 } })).toEqual({
      kind: 'error',
      message: 'The result is too large.'
    })
  })

  test.each([
    [1000, 'value'],
    [1001, 'error']
  ])('a formula of %d characters has the result kind %s', (length, kind) => {
    expect(evaluate('1'.padStart(length, '-')).kind).toBe(kind)
  })

  test.each([
    [32, 'value'],
    [33, 'error']
  ])('a formula nested %d levels deep has the result kind %s', (depth, kind) => {
    expect(evaluate(`${'('.repeat(depth)}1${')'.repeat(depth)}`).kind).toBe(kind)
  })

  test('uses the unrounded result of another formula', () => {
    expect(evaluate('third * 3', { formulas: { third: '1 / 3' } })).toEqual({ kind: 'value', value: 1 })
  })

  test('names the missing input of another formula', () => {
    const context = { values: { drums: null }, formulas: { gallons: 'drums * 55' } }

    expect(evaluate('gallons / 2', context)).toEqual({ kind: 'blank', missingKey: 'drums' })
  })

  test('returns an error for a cycle', () => {
    expect(evaluate('a', { formulas: { a: 'b + 1', b: 'a + 1' } })).toEqual({
      kind: 'error',
      message: 'The formula "a" depends on a circular reference.'
    })
  })

  test('ignores a cycle that the formula does not use', () => {
    expect(evaluate('c', { formulas: { a: 'a', c: '7' } })).toEqual({ kind: 'value', value: 7 })
  })

  test('evaluates a chain of 10,000 formulas that each use the next one twice', () => {
    const formulas = Object.fromEntries(
      Array.from({ length: 10_000 }, (_, index) => [`f${index}`, `MAX(f${index + 1}, f${index + 1}) + 1`])
    )

    expect(evaluate('f0', { formulas, values: { f10000: 0 } })).toEqual({ kind: 'value', value: 10_000 })
  })

  test('returns a result without throwing for any input string', () => {
    const fragments =
      'SUM( MIN( MAX( IF( POINTS() COUNT_VIOLATIONS( major " ( ) , + - * / − × ÷ < >= = score a b c 0 1.5 1e999 __proto__'
    const anyFormula = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1100, size: 'max' }),
      fc.array(fc.constantFrom(...fragments.split(' ')), { maxLength: 12 }).map(tokens => tokens.join(' '))
    )

    fc.assert(
      fc.property(anyFormula, anyFormula, fc.option(fc.double()), (formula, otherFormula, value) => {
        const result = evaluate(formula, { values: { a: value }, formulas: { b: otherFormula, c: formula } })

        return result.kind !== 'value' || Number.isFinite(result.value)
      }),
      { seed: 1, numRuns: 2000 }
    )
  })

  test('adds any two amounts in cents exactly', () => {
    const anyCents = fc.integer({ min: -1e9, max: 1e9 })

    fc.assert(
      fc.property(anyCents, anyCents, (leftCents, rightCents) => {
        const result = evaluate('a + b', { values: { a: leftCents / 100, b: rightCents / 100 } })

        expect(result).toEqual({ kind: 'value', value: (leftCents + rightCents) / 100 })
      }),
      { seed: 1, numRuns: 1000 }
    )
  })
})
