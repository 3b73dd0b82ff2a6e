import { describe, expect, it } from 'vitest'

import { normalizeAddress } from './normalizeAddress'

describe('normalizeAddress', () => {
  it.each([
    ['abbreviates street types and directions', '418 North Foundry Street', '418 n foundry st'],
    ['removes punctuation and repeated spaces', " 12  O'Farrell St., #4 ", '12 ofarrell st 4'],
    ['removes accents', '9 Cañada Rd', '9 canada rd'],
    ['removes leading zeros', '0100 03RD AV', '100 3rd ave'],
    ['keeps a word that names an Object property', '1 Constructor Way', '1 constructor way'],
    ['returns an empty string for text without a letter or digit', '%_\\', '']
  ])('%s', (_title, address, expected) => {
    expect(normalizeAddress(address)).toBe(expected)
  })
})
