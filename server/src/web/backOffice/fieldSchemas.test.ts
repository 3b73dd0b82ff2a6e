import { describe, expect, it } from 'vitest'
import { createDateSchema, createNumberSchema } from './fieldSchemas'

describe('createNumberSchema', () => {
  it.each([
    ['1,500', 1500],
    ['-4', -4],
    [' .5 ', 0.5],
    ['0', 0]
  ])('reads %j as %d', (text, expectedNumber) => {
    expect(createNumberSchema('the volume').parse(text)).toBe(expectedNumber)
  })

  it.each(['1,5', '0,500', '', '1e3', '12 gallons', '9'.repeat(400)])('refuses %j', text => {
    expect(createNumberSchema('the volume').safeParse(text).error?.issues[0]?.message).toBe(
      'Enter the volume as a number, such as 1500 or 1.5.'
    )
  })
})

describe('createDateSchema', () => {
  it.each(['2027-02-30', '01/11/2027', '0027-01-11', '9999-12-31', ''])('refuses %j', text => {
    expect(createDateSchema('the due date').safeParse(text).success).toBe(false)
  })
})
