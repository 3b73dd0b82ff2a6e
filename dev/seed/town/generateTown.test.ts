import { describe, expect, it } from 'vitest'
import { generateTown } from './generateTown'

describe('generateTown', () => {
  const town = generateTown(['418 Foundry St'])

  it('returns the same town on every call', () => {
    expect(generateTown(['418 Foundry St'])).toEqual(town)
  })

  it('gives each of the 2,726 lots its own address', () => {
    expect(new Set(town.lots.map(lot => lot.address)).size).toBe(2726)
  })

  it('gives a required address to a lot', () => {
    expect(town.lots.map(lot => lot.address)).toContain('418 Foundry St')
  })
})
