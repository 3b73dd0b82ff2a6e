import { describe, expect, test } from 'vitest'

import { describeFormula, formatFieldValue, formatFormulaResult } from './formatFields'

describe('formatFieldValue', () => {
  test.each([
    ['number', 12500.125, '12,500.125'],
    ['number', 0.00005, '0.00005'],
    ['bool', false, 'No'],
    ['date', '2027-02-10', 'Feb 10, 2027'],
    ['date', 'last spring', 'last spring'],
    ['text', null, '']
  ] as const)('formats the %s value %j as "%s"', (type, value, expected) => {
    expect(formatFieldValue({ type }, value)).toBe(expected)
  })
})

describe('formatFormulaResult', () => {
  test.each([
    [{ kind: 'value', value: 93.33333 }, '93.33'],
    [{ kind: 'value', value: 0.000123456 }, '0.000123'],
    [{ kind: 'blank', missingKey: 'days' }, ''],
    [{ kind: 'division_by_zero' }, '—'],
    [{ kind: 'error', message: 'Unknown function AVERAGE.' }, 'Formula error']
  ] as const)('formats %j as "%s"', (result, expected) => {
    expect(formatFormulaResult(result)).toBe(expected)
  })
})

describe('describeFormula', () => {
  test.each([
    ['drum_count*55', 'Drums on site × 55'],
    ['score = 100-points()', '100 − POINTS()'],
    ['if(drum_count>=2,-1,count_violations("major"))', 'IF(Drums on site ≥ 2, −1, major violations)']
  ])('describes %s as %s', (formula, expected) => {
    expect(describeFormula(formula, [{ key: 'drum_count', label: 'Drums on site' }])).toBe(expected)
  })
})
