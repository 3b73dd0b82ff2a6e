import { parseFieldInput } from '../fieldInput'

const NUMBER_FIELD = { type: 'number', choices: null } as const

describe('parseFieldInput', () => {
  test.each([
    ['12', 12],
    ['-4', -4],
    ['−4', -4],
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['0,500', 0.5],
    ['.5', 0.5],
    ['1,500.25', 1500.25],
    ['1,500,000', 1_500_000],
    [' 0 ', 0],
    ['', null]
  ])('reads the number "%s" as %p', (text, value) => {
    expect(parseFieldInput(NUMBER_FIELD, text)).toEqual({ value, error: null })
  })

  test('asks what 1,500 means instead of guessing', () => {
    expect(parseFieldInput(NUMBER_FIELD, '1,500')).toEqual({
      value: null,
      error: 'Type 1500 or 1.5, without the comma.'
    })
  })

  test.each(['-', '1 5', '1.2.3', '1,5,0', '1e3', '0x10', '12 drums'])('refuses the number "%s"', text => {
    expect(parseFieldInput(NUMBER_FIELD, text)).toEqual({ value: null, error: 'Enter a number, such as 12 or 1.5.' })
  })

  test('refuses more digits than a number holds exactly', () => {
    expect(parseFieldInput(NUMBER_FIELD, '1234567890123456').error).toBe('Use at most 15 digits.')
  })

  test('refuses a choice that the definition no longer has', () => {
    expect(parseFieldInput({ type: 'choice', choices: ['Pass'] }, 'Fail').error).toBe(
      'The office changed this field. Enter it again.'
    )
  })
})
