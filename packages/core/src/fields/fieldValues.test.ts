import { describe, expect, test } from 'vitest'

import { isValidFieldValue } from './fieldValues'

describe('isValidFieldValue', () => {
  test.each([
    ['text', 'Rear door', true],
    ['text', 4, false],
    ['number', -4.5, true],
    ['number', '4', false],
    ['number', Number.NaN, false],
    ['number', null, true],
    ['date', '2028-02-29', true],
    ['date', '2027-02-29', false],
    ['bool', false, true],
    ['bool', 0, false],
    ['choice', 'Pass', true],
    ['choice', 'Maybe', false],
    ['formula', 96, false],
    ['formula', null, false]
  ] as const)('a %s field with %j returns %s', (type, value, expected) => {
    expect(isValidFieldValue({ type, choices: ['Pass', 'Fail'] }, value)).toBe(expected)
  })

  test('refuses text over 4,000 characters', () => {
    expect(isValidFieldValue({ type: 'text', choices: null }, 'x'.repeat(4001))).toBe(false)
  })
})
