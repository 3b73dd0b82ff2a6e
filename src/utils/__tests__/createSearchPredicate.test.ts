import { createSearchPredicate } from '../createSearchPredicate'

describe('createSearchPredicate', () => {
  it('matches words in any order, across texts', () => {
    expect(createSearchPredicate('foundry alder')('Alder Plating', null, '418 Foundry St')).toBe(true)
  })

  it('requires every word', () => {
    expect(createSearchPredicate('alder market')('Alder Plating', '418 Foundry St')).toBe(false)
  })

  it('ignores case, accents and apostrophes', () => {
    expect(createSearchPredicate('rosa’s cafe')("Rosa's Café")).toBe(true)
  })

  it('matches everything for a blank query', () => {
    expect(createSearchPredicate('  ')('Alder Plating')).toBe(true)
  })
})
